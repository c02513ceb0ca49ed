package account

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lopin/internal/apperror"
)

// ErrUnauthorized refuses a missing, expired or revoked session, and a deleted user.
var ErrUnauthorized = apperror.New(apperror.Unauthorized, "unauthorized")

type User struct {
	ID    uuid.UUID
	Email string
	// EmailHash links the user to the retained_usage rows of a deleted account with the same email.
	EmailHash []byte
	Profile
	// AcceptedTermsAt is nil until the profile is filled in.
	AcceptedTermsAt *time.Time
	CreatedAt       time.Time
}

// Profile is the name and postal address printed on the form.
type Profile struct {
	FullName string
	Address  string
	Postcode string
	City     string
}

func LoadUser(db *gorm.DB, id uuid.UUID) (User, error) {
	var user User
	err := db.Take(&user, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, ErrUnauthorized
	}
	if err != nil {
		return user, fmt.Errorf("load user: %w", err)
	}
	return user, nil
}

// LockUser loads a user and serializes, until tx ends, every change to their credits, limits and watches.
func LockUser(tx *gorm.DB, id uuid.UUID) (User, error) {
	return LoadUser(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), id)
}
