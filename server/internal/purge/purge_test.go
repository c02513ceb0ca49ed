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
	accounttest.CreateSession(t, db, userID, clock.Now())
	validID := accounttest.CreateSession(t, db, userID, clock.Now().Add(time.Second))

	require.NoError(t, (&purge.Service{DB: db, Clock: clock}).DeleteExpiredRows(t.Context()))

	var remainingIDs []uuid.UUID
	require.NoError(t, db.Model(&auth.Session{}).Pluck("id", &remainingIDs).Error)
	assert.Equal(t, []uuid.UUID{validID}, remainingIDs)
}
