package office

import (
	"context"
	"errors"
	"fmt"
	"net/mail"
	"strings"
)

// Override is an operator's correction of the directory. A nil field keeps its current value.
type Override struct {
	OfficeID string
	// Email set to the empty string sends the office's requests by post.
	Email         *string
	PostalAddress *string
}

// SetOverride corrects an office until DeleteOverride, whatever later imports say.
func (s *Service) SetOverride(ctx context.Context, override Override) error {
	if override.Email == nil && override.PostalAddress == nil {
		return errors.New("override has neither an email address nor a postal address")
	}
	if override.Email != nil && *override.Email != "" {
		address, err := mail.ParseAddress(*override.Email)
		if err != nil {
			return fmt.Errorf("email address %q is invalid: %w", *override.Email, err)
		}
		override.Email = new(strings.ToLower(address.Address))
	}
	if override.PostalAddress != nil && strings.TrimSpace(*override.PostalAddress) == "" {
		return errors.New("postal address is empty")
	}
	result := s.DB.WithContext(ctx).Exec(`
		INSERT INTO office_overrides (office_id, email, postal_address)
		SELECT id, ?, ? FROM offices WHERE id = ?
		ON CONFLICT (office_id) DO UPDATE SET
			email = coalesce(excluded.email, office_overrides.email),
			postal_address = coalesce(excluded.postal_address, office_overrides.postal_address)`,
		override.Email, override.PostalAddress, override.OfficeID)
	if result.Error != nil {
		return fmt.Errorf("store override of office %s: %w", override.OfficeID, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("no office has ID %q", override.OfficeID)
	}
	return nil
}

func (s *Service) DeleteOverride(ctx context.Context, officeID string) error {
	result := s.DB.WithContext(ctx).Exec("DELETE FROM office_overrides WHERE office_id = ?", officeID)
	if result.Error != nil {
		return fmt.Errorf("delete override of office %s: %w", officeID, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("office %q has no override", officeID)
	}
	return nil
}

func (s *Service) ListOverrides(ctx context.Context) ([]Override, error) {
	var overrides []Override
	if err := s.DB.WithContext(ctx).Table("office_overrides").Order("office_id").Find(&overrides).Error; err != nil {
		return nil, fmt.Errorf("list office overrides: %w", err)
	}
	return overrides, nil
}
