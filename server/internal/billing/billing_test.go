package billing_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/fakestore"
	"lopin/internal/account"
	"lopin/internal/account/accounttest"
	"lopin/internal/apperror"
	"lopin/internal/billing"
	"lopin/internal/clock/clocktest"
	"lopin/internal/credit"
	"lopin/internal/database/databasetest"
)

const day = 24 * time.Hour

type fixture struct {
	*billing.Service
	t           *testing.T
	clock       *clocktest.Clock
	store       *fakestore.Store
	buyerID     uuid.UUID
	otherUserID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	db, clock := databasetest.New(t), clocktest.New()
	store := fakestore.New(clock)
	return fixture{
		Service:     &billing.Service{DB: db, Clock: clock, ReceiptVerifier: store, RewardVerifier: store},
		t:           t,
		clock:       clock,
		store:       store,
		buyerID:     accounttest.CreateUser(t, db).ID,
		otherUserID: accounttest.CreateUser(t, db).ID,
	}
}

func (f fixture) redeemReceipt(userID uuid.UUID, receipt string) error {
	_, err := f.RedeemReceipt(f.t.Context(), userID, receipt)
	return err
}

func (f fixture) createReward() uuid.UUID {
	id, err := f.CreateReward(f.t.Context(), f.buyerID)
	require.NoError(f.t, err)
	return id
}

func (f fixture) countCredits(userID uuid.UUID) int {
	balance, err := credit.GetBalance(f.DB, userID, f.clock.Now())
	require.NoError(f.t, err)
	return balance.Count
}

func (f fixture) isSubscribed(userID uuid.UUID) bool {
	entitlement, err := billing.GetEntitlement(f.DB, userID)
	require.NoError(f.t, err)
	return entitlement.IsActive(f.clock.Now())
}

func TestReceiptGrantsOneCreditHoweverOftenItIsSent(t *testing.T) {
	f := newFixture(t)
	receipt := f.store.Buy(billing.ProductSingleRequest)
	var calls sync.WaitGroup
	for range 5 {
		calls.Go(func() { assert.NoError(t, f.redeemReceipt(f.buyerID, receipt)) })
	}
	calls.Wait()
	assert.Equal(t, 1, f.countCredits(f.buyerID))
}

func TestUnverifiedReceiptGrantsNothing(t *testing.T) {
	f := newFixture(t)
	assert.ErrorIs(t, f.redeemReceipt(f.buyerID, "made-up"), billing.ErrReceiptRejected)
	assert.Equal(t, 0, f.countCredits(f.buyerID))
}

func TestReceiptOfAnotherAccountGrantsNothing(t *testing.T) {
	f := newFixture(t)
	receipt := f.store.Buy(billing.ProductSingleRequest)
	require.NoError(t, f.redeemReceipt(f.buyerID, receipt))
	assert.ErrorIs(t, f.redeemReceipt(f.otherUserID, receipt), billing.ErrReceiptAlreadyUsed)
	assert.Equal(t, 0, f.countCredits(f.otherUserID))
}

func TestReceiptStaysUsedAfterItsBuyerIsDeleted(t *testing.T) {
	f := newFixture(t)
	receipt := f.store.Buy(billing.ProductSingleRequest)
	require.NoError(t, f.redeemReceipt(f.buyerID, receipt))
	require.NoError(t, f.DB.Delete(&account.User{ID: f.buyerID}).Error)
	assert.ErrorIs(t, f.redeemReceipt(f.otherUserID, receipt), billing.ErrReceiptAlreadyUsed)
}

func TestRenewalOfAnotherAccountGrantsNothing(t *testing.T) {
	f := newFixture(t)
	receipt := f.store.Buy(billing.ProductWatchMonthly)
	require.NoError(t, f.redeemReceipt(f.buyerID, receipt))
	assert.ErrorIs(t, f.redeemReceipt(f.otherUserID, f.store.Renew(receipt)), billing.ErrReceiptAlreadyUsed)
	assert.False(t, f.isSubscribed(f.otherUserID))
}

func TestSubscriptionLapsesAfterAMonth(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.redeemReceipt(f.buyerID, f.store.Buy(billing.ProductWatchMonthly)))
	f.clock.Advance(30 * day)
	assert.True(t, f.isSubscribed(f.buyerID))
	f.clock.Advance(day)
	assert.False(t, f.isSubscribed(f.buyerID))
}

func TestOlderReceiptDoesNotShortenASubscription(t *testing.T) {
	f := newFixture(t)
	olderReceipt := f.store.Buy(billing.ProductWatchMonthly)
	f.clock.Advance(40 * day)
	require.NoError(t, f.redeemReceipt(f.buyerID, f.store.Renew(olderReceipt)))
	require.NoError(t, f.redeemReceipt(f.buyerID, olderReceipt))
	assert.True(t, f.isSubscribed(f.buyerID))
}

func TestPurchasesAreListedNewestFirst(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.redeemReceipt(f.buyerID, f.store.Buy(billing.ProductSingleRequest)))
	f.clock.Advance(day)
	require.NoError(t, f.redeemReceipt(f.buyerID, f.store.Buy(billing.ProductWatchMonthly)))

	purchases, totalCount, err := f.ListPurchases(t.Context(), f.buyerID, 0, 1)

	require.NoError(t, err)
	assert.Equal(t, 2, totalCount)
	require.Len(t, purchases, 1)
	assert.Equal(t, billing.ProductWatchMonthly, purchases[0].ProductID)
}

func TestCompletedVideoGrantsOneCreditHoweverOftenItIsClaimed(t *testing.T) {
	f := newFixture(t)
	rewardID := f.createReward()
	f.store.CompleteVideo(rewardID)
	for range 2 {
		require.NoError(t, f.ClaimReward(t.Context(), f.buyerID, rewardID))
	}
	assert.Equal(t, 1, f.countCredits(f.buyerID))
}

func TestUnconfirmedVideoGrantsNothing(t *testing.T) {
	f := newFixture(t)
	assert.ErrorIs(t, f.ClaimReward(t.Context(), f.buyerID, f.createReward()), billing.ErrRewardNotConfirmed)
	assert.Equal(t, 0, f.countCredits(f.buyerID))
}

func TestRewardExpiresAfterADay(t *testing.T) {
	f := newFixture(t)
	rewardID := f.createReward()
	f.store.CompleteVideo(rewardID)

	f.clock.Advance(day)

	assert.ErrorIs(t, f.ClaimReward(t.Context(), f.buyerID, rewardID), apperror.ErrNotFound)
}

func TestRewardOfAnotherAccountIsNotFound(t *testing.T) {
	f := newFixture(t)
	rewardID := f.createReward()
	f.store.CompleteVideo(rewardID)
	assert.ErrorIs(t, f.ClaimReward(t.Context(), f.otherUserID, rewardID), apperror.ErrNotFound)
}
