package account

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lopin/internal/apperror"
	"lopin/internal/cerfa"
)

var (
	errValueRequired    = apperror.New(apperror.Invalid, "value_required")
	errInvalidPostcode  = apperror.New(apperror.Invalid, "invalid_postcode").WithField("postcode")
	ErrTermsNotAccepted = apperror.New(apperror.Invalid, "terms_not_accepted").WithField("acceptedTerms")

	postcodePattern = regexp.MustCompile(`^[0-9]{5}$`)
)

// UpdateProfile stores the profile, and the date of the first acceptance of the terms.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, input Profile, acceptedTerms bool) error {
	profile := Profile{
		FullName: cerfa.NormalizeLine(input.FullName),
		Address:  cerfa.NormalizeLine(input.Address),
		Postcode: strings.ReplaceAll(cerfa.NormalizeLine(input.Postcode), " ", ""),
		City:     cerfa.NormalizeLine(input.City),
	}
	if err := validateProfile(profile); err != nil {
		return err
	}
	if !acceptedTerms {
		return ErrTermsNotAccepted
	}
	err := s.DB.WithContext(ctx).Model(&User{ID: userID}).Updates(map[string]any{
		"full_name":         profile.FullName,
		"address":           profile.Address,
		"postcode":          profile.Postcode,
		"city":              profile.City,
		"accepted_terms_at": gorm.Expr("coalesce(accepted_terms_at, ?)", s.Clock.Now()),
	}).Error
	if err != nil {
		return fmt.Errorf("update profile: %w", err)
	}
	return nil
}

func validateProfile(profile Profile) error {
	lines := []struct{ field, text string }{{"fullName", profile.FullName}, {"address", profile.Address}, {"city", profile.City}}
	for _, line := range lines {
		if line.text == "" {
			return errValueRequired.WithField(line.field)
		}
		if err := cerfa.CheckText(line.field, line.text); err != nil {
			return err
		}
	}
	if !postcodePattern.MatchString(profile.Postcode) {
		return errInvalidPostcode
	}
	return nil
}
