// Package accounttest creates users and sessions for tests.
package accounttest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lopin/internal/account"
	"lopin/internal/auth"
)

// CreateUser inserts a user with a complete profile and no credit.
func CreateUser(t testing.TB, db *gorm.DB) account.User {
	t.Helper()
	id := uuid.New()
	createdAt := time.Date(2026, time.June, 1, 0, 0, 0, 0, time.UTC)
	user := account.User{
		ID:              id,
		Email:           id.String() + "@lopin.example",
		EmailHash:       id[:],
		Profile:         account.Profile{FullName: "Camille Exemple", Address: "3 rue des Lilas", Postcode: "33000", City: "Bordeaux"},
		AcceptedTermsAt: &createdAt,
		CreatedAt:       createdAt,
	}
	require.NoError(t, db.Create(&user).Error)
	return user
}

// CreateSession inserts a session that expires at expiresAt, and returns its ID.
func CreateSession(t testing.TB, db *gorm.DB, userID uuid.UUID, expiresAt time.Time) uuid.UUID {
	t.Helper()
	id := uuid.New()
	require.NoError(t, db.Create(&auth.Session{ID: id, UserID: userID, TokenHash: id[:], ExpiresAt: expiresAt}).Error)
	return id
}
