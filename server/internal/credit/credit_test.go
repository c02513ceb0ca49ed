package credit_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lopin/internal/account"
	"lopin/internal/account/accounttest"
	"lopin/internal/credit"
	"lopin/internal/database/databasetest"
)

var (
	january = time.Date(2027, time.January, 15, 12, 0, 0, 0, time.UTC)
	// In Paris this is already 1 February.
	february = time.Date(2027, time.January, 31, 23, 30, 0, 0, time.UTC)
	march    = time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)
)

func createUserWithJanuaryCredit(t *testing.T) (*gorm.DB, account.User) {
	t.Parallel()
	db := databasetest.New(t)
	user := accounttest.CreateUser(t, db)
	require.NoError(t, credit.GrantMonthly(db, user, january))
	return db, user
}

func countCredits(t *testing.T, db *gorm.DB, user account.User, now time.Time) int {
	balance, err := credit.GetBalance(db, user.ID, now)
	require.NoError(t, err)
	return balance.Count
}

func TestMonthlyCreditIsGrantedOnceAMonth(t *testing.T) {
	db, user := createUserWithJanuaryCredit(t)
	require.NoError(t, credit.GrantMonthly(db, user, january.Add(time.Hour)))
	assert.Equal(t, 1, countCredits(t, db, user, january))
}

func TestMonthlyCreditExpiresAtMidnightInParis(t *testing.T) {
	db, user := createUserWithJanuaryCredit(t)
	assert.Equal(t, 0, countCredits(t, db, user, february))
}

func TestCreditThatExpiresFirstIsSpentFirst(t *testing.T) {
	db, user := createUserWithJanuaryCredit(t)
	require.NoError(t, credit.Grant(db, user.ID, credit.SourcePurchase, january.Add(-time.Hour)))
	source, err := credit.Spend(db, user.ID, uuid.New(), january)
	require.NoError(t, err)
	assert.Equal(t, credit.SourceMonthlyFree, source)
}

func TestExpiredCreditCannotBeSpent(t *testing.T) {
	db, user := createUserWithJanuaryCredit(t)
	_, err := credit.Spend(db, user.ID, uuid.New(), february)
	assert.ErrorIs(t, err, credit.ErrNoCredit)
}

func TestRefundedMonthlyCreditLastsThroughTheMonthOfTheRefund(t *testing.T) {
	db, user := createUserWithJanuaryCredit(t)
	requestID := uuid.New()
	_, err := credit.Spend(db, user.ID, requestID, january)
	require.NoError(t, err)

	require.NoError(t, credit.Refund(db, requestID, february))

	assert.Equal(t, 1, countCredits(t, db, user, february))
	assert.Equal(t, 0, countCredits(t, db, user, march))
}

func TestRefundedPurchaseNeverExpires(t *testing.T) {
	db, user := createUserWithJanuaryCredit(t)
	requestID := uuid.New()
	require.NoError(t, credit.Grant(db, user.ID, credit.SourcePurchase, february))
	_, err := credit.Spend(db, user.ID, requestID, february)
	require.NoError(t, err)

	require.NoError(t, credit.Refund(db, requestID, february))

	assert.Equal(t, 1, countCredits(t, db, user, march))
}
