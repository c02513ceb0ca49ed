package search

import (
	"regexp"
	"strconv"
	"strings"

	"lopin/internal/parcel"
	"lopin/internal/provider/commune"
)

var (
	codePattern = regexp.MustCompile(`\b(?:` + codeExpression + `)\b`)
	// formerCorsicanCodePattern matches the INSEE codes from before 1976 that are not postcodes: 20001 to 20099, except 20090.
	formerCorsicanCodePattern = regexp.MustCompile(`^200(0[1-9]|[1-8]\d|9[1-9])$`)
	arrondissementPattern     = regexp.MustCompile(`^([a-z]+) ?(\d{1,2}) ?(?:e|er|eme)?(?: arr[a-z]*)?$`)
)

// communeQuery is a postcode or an INSEE code, a normalized name, or both.
type communeQuery struct {
	code string
	name string
}

// parseCommuneQuery refuses a code that can only be a former Corsican INSEE code.
func parseCommuneQuery(text string) (communeQuery, error) {
	text = normalizeText(text)
	if match := arrondissementPattern.FindStringSubmatch(text); match != nil {
		number, _ := strconv.Atoi(match[2])
		if code, ok := commune.FindArrondissementCode(match[1], number); ok {
			return communeQuery{code: code, name: match[1]}, nil
		}
	}
	// A postcode is often written "33 000".
	if compact := strings.ReplaceAll(text, " ", ""); codePattern.FindString(compact) == compact {
		text = compact
	}
	code := codePattern.FindString(text)
	query := communeQuery{code: strings.ToUpper(code), name: normalizeText(strings.Replace(text, code, "", 1))}
	if query.name == "" && formerCorsicanCodePattern.MatchString(code) {
		return query, parcel.NewCorsicanCodeError(code)
	}
	return query, nil
}

func (q communeQuery) matchesName(found commune.Commune) bool {
	return hasWordPrefix(normalizeText(found.Name), q.name)
}

// getDirectInseeCode returns the code when the cadastre can take it as it is, without waiting for the list of communes.
func (q communeQuery) getDirectInseeCode() string {
	if q.name != "" || parcel.GetDepartmentName(q.code) == "" {
		return ""
	}
	return q.code
}
