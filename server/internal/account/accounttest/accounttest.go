// Package accounttest creates users for tests.
package accounttest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lopin/internal/account"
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
