package parcel

import (
	"regexp"
	"strings"

	"lopin/internal/apperror"
	"lopin/internal/provider/cadastre"
)

var (
	ErrInvalidInseeCode = apperror.New(apperror.Invalid, "invalid_insee_code")
	ErrCorsicanCode     = apperror.New(apperror.Invalid, "corsican_insee_code")
	ErrInvalidSection   = apperror.New(apperror.Invalid, "invalid_section")
	ErrInvalidNumber    = apperror.New(apperror.Invalid, "invalid_parcel_number")
)

var (
	separatorPattern = regexp.MustCompile(`[\s\p{Z}\p{Pd}./_]+`)
	inseeCodePattern = regexp.MustCompile(`^(\d{2}|2[AB])\d{3}$`)
	sectionPattern   = regexp.MustCompile(`^(?:SECTION)?(\d{3})?([0-9A-Z]{1,2})$`)
	numberPattern    = regexp.MustCompile(`^(?i:n[°ºo]?)?[\s\p{Z}]*0*([1-9]\d{0,3})$`)
)

// Reference identifies a parcel by its parts, with or without the prefix.
type Reference = cadastre.Reference

// NewReference validates and pads the parts as a user typed them. The section may start with a prefix, as in "073 AL".
func NewReference(inseeCode, section, number string) (Reference, error) {
	inseeCode = removeSeparators(inseeCode)
	sectionMatch := sectionPattern.FindStringSubmatch(removeSeparators(section))
	numberMatch := numberPattern.FindStringSubmatch(strings.TrimSpace(number))
	switch {
	case !inseeCodePattern.MatchString(inseeCode):
		return Reference{}, ErrInvalidInseeCode.WithField("insee")
	case strings.HasPrefix(inseeCode, "20"):
		return Reference{}, NewCorsicanCodeError(inseeCode).WithField("insee")
	case sectionMatch == nil:
		return Reference{}, ErrInvalidSection.WithField("section")
	case numberMatch == nil:
		return Reference{}, ErrInvalidNumber.WithField("number")
	}
	return Reference{
		InseeCode: inseeCode,
		Prefix:    sectionMatch[1],
		Section:   padWithZeros(sectionMatch[2], 2),
		Number:    padWithZeros(numberMatch[1], 4),
	}, nil
}

// NewCorsicanCodeError refuses a five-digit code that starts with 20, and suggests its 2A and 2B forms.
func NewCorsicanCodeError(code string) *apperror.Error {
	return ErrCorsicanCode.WithData(map[string]any{"Suffix": code[2:]})
}

func removeSeparators(text string) string {
	return separatorPattern.ReplaceAllString(strings.ToUpper(text), "")
}

func padWithZeros(text string, length int) string {
	return strings.Repeat("0", length-len(text)) + text
}
