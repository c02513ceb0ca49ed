package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/account"
	"lopin/internal/auth"
)

const day = 24 * time.Hour

func TestTokenIdentifiesItsUser(t *testing.T) {
	f := newFixture(t)
	credentials := f.signIn(email)
	session, err := f.Authenticate(t.Context(), credentials.Token)
	require.NoError(t, err)
	assert.Equal(t, credentials.UserID, session.UserID)
}

func TestTokenIsStoredHashed(t *testing.T) {
	f := newFixture(t)
	token := f.signIn(email).Token
	var stored auth.Session
	require.NoError(t, f.DB.Take(&stored).Error)
	assert.NotContains(t, string(stored.TokenHash), token)
}

func TestUnusedSessionExpires(t *testing.T) {
	f := newFixture(t)
	token := f.signIn(email).Token
	f.clock.Advance(180 * day)
	_, err := f.Authenticate(t.Context(), token)
	assert.ErrorIs(t, err, account.ErrUnauthorized)
}

func TestUsedSessionIsExtended(t *testing.T) {
	f := newFixture(t)
	token := f.signIn(email).Token
	for range 3 {
		f.clock.Advance(100 * day)
		_, err := f.Authenticate(t.Context(), token)
		require.NoError(t, err)
	}
}

func TestRevocationKeepsOtherSessions(t *testing.T) {
	f := newFixture(t)
	revokedToken, otherToken := f.signIn(email).Token, f.signIn(email).Token
	session, err := f.Authenticate(t.Context(), revokedToken)
	require.NoError(t, err)

	require.NoError(t, f.RevokeSession(t.Context(), session.ID))

	_, err = f.Authenticate(t.Context(), revokedToken)
	assert.ErrorIs(t, err, account.ErrUnauthorized)
	_, err = f.Authenticate(t.Context(), otherToken)
	assert.NoError(t, err)
}
