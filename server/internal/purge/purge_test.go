package purge_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/account/accounttest"
	"lopin/internal/auth"
	"lopin/internal/clock/clocktest"
	"lopin/internal/database/databasetest"
	"lopin/internal/purge"
)

func TestOnlyExpiredRowsAreDeleted(t *testing.T) {
	db, clock := databasetest.New(t), clocktest.New()
	userID := accounttest.CreateUser(t, db).ID
	expired := auth.Session{ID: uuid.New(), UserID: userID, TokenHash: []byte{1}, ExpiresAt: clock.Now()}
	valid := auth.Session{ID: uuid.New(), UserID: userID, TokenHash: []byte{2}, ExpiresAt: clock.Now().Add(time.Second)}
	require.NoError(t, db.Create([]auth.Session{expired, valid}).Error)

	require.NoError(t, (&purge.Service{DB: db, Clock: clock}).DeleteExpiredRows(t.Context()))

	var remainingIDs []uuid.UUID
	require.NoError(t, db.Model(&auth.Session{}).Pluck("id", &remainingIDs).Error)
	assert.Equal(t, []uuid.UUID{valid.ID}, remainingIDs)
}
