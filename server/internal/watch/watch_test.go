package watch_test

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/account/accounttest"
	"lopin/internal/apperror"
	"lopin/internal/parcel"
	"lopin/internal/watch"
)

func newParcelID(number int) parcel.ID {
	return parcel.ID(fmt.Sprintf("012900000C%04d", number))
}

func TestWatchNeedsASubscription(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	_, err := f.Create(t.Context(), accounttest.CreateUser(t, f.DB).ID, parcelID)

	assert.ErrorIs(t, err, watch.ErrSubscriptionRequired)
	assert.Zero(t, f.refreshCount)
}

func TestRepeatedCreationReturnsTheSameWatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, f.createWatch(f.userID, parcelID).ID, f.createWatch(f.userID, parcelID).ID)
}

func TestConcurrentCreationsStopAtTheLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for number := range watch.Limit - 1 {
		f.createWatch(f.userID, newParcelID(number))
	}

	var creations sync.WaitGroup
	for number := range 4 {
		creations.Go(func() {
			if _, err := f.Create(t.Context(), f.userID, newParcelID(100+number)); err != nil {
				assert.ErrorIs(t, err, watch.ErrLimitReached)
			}
		})
	}
	creations.Wait()

	assert.Len(t, f.listWatches(), watch.Limit)
}

func TestWatchesAreListedNewestFirstWithTheirParcel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second := f.createWatch(f.userID, parcelID), f.createWatch(f.userID, otherParcelID)
	f.createWatch(f.createSubscriber(), parcelID)

	watches := f.listWatches()

	require.Len(t, watches, 2)
	assert.Equal(t, []parcel.Parcel{second.Parcel, first.Parcel}, []parcel.Parcel{watches[0].Parcel, watches[1].Parcel})
}

func TestLapsedWatchIsListedAsInactive(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)

	f.setSubscriptionEnd(f.userID, f.clock.Now())

	assert.False(t, f.listWatches()[0].IsActive)
}

func TestLapsedWatchIsNotChecked(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)

	f.setSubscriptionEnd(f.userID, f.clock.Now())

	assert.Zero(t, f.checkAll().ParcelCount)
}

func TestRenewedWatchAlertsOnWhatChangedMeanwhile(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.createWatch(f.createSubscriber(), parcelID)
	f.setSubscriptionEnd(f.userID, f.clock.Now())
	f.setZones("AUc/AUC")
	require.Empty(t, f.checkAndSummarize())

	f.setSubscriptionEnd(f.userID, f.clock.Now().Add(time.Hour))

	assert.True(t, f.listWatches()[0].IsActive)
	assert.Equal(t, []string{"A devient AUc"}, f.checkAndSummarize())
}

// newAlertedFixture has the alerts "A devient AUc" and then "AUc devient UB".
func newAlertedFixture(t *testing.T) *fixture {
	f := newWatchingFixture(t)
	for _, zone := range []string{"AUc/AUC", "UB/U"} {
		f.setZones(zone)
		f.checkAll()
	}
	return f
}

func TestDeletingAWatchDeletesItsAlerts(t *testing.T) {
	t.Parallel()
	f := newAlertedFixture(t)

	require.NoError(t, f.Delete(t.Context(), f.userID, f.listWatches()[0].ID))

	assert.Empty(t, f.listWatches())
	assert.Zero(t, f.listAlerts(f.userID).TotalCount)
}

func TestAlertPageCountsEveryAlert(t *testing.T) {
	t.Parallel()
	f := newAlertedFixture(t)

	page, err := f.ListAlerts(t.Context(), f.userID, 1, 1)

	require.NoError(t, err)
	assert.Equal(t, 2, page.TotalCount)
	require.Len(t, page.Alerts, 1)
	assert.Equal(t, []string{"AUc"}, page.Alerts[0].Change.Zoning.To)
}

func TestAlertNamesItsParcel(t *testing.T) {
	t.Parallel()
	f := newAlertedFixture(t)

	alert := f.listAlerts(f.userID).Alerts[0]

	assert.Equal(t, parcelID, alert.ParcelID)
	assert.Equal(t, "Exempleville", alert.CommuneName)
}

func TestReadingAnAlertLeavesTheOthersUnread(t *testing.T) {
	t.Parallel()
	f := newAlertedFixture(t)

	require.NoError(t, f.MarkAlertRead(t.Context(), f.userID, f.listAlerts(f.userID).Alerts[0].ID))

	page := f.listAlerts(f.userID)
	assert.True(t, page.Alerts[0].IsRead)
	assert.Equal(t, 1, page.UnreadCount)
}

func TestReadingAllAlertsLeavesNoneUnread(t *testing.T) {
	t.Parallel()
	f := newAlertedFixture(t)

	require.NoError(t, f.MarkAllAlertsRead(t.Context(), f.userID))

	assert.Zero(t, f.listAlerts(f.userID).UnreadCount)
}

func TestAnotherUserCannotListAlerts(t *testing.T) {
	t.Parallel()
	f := newAlertedFixture(t)

	assert.Empty(t, f.listAlerts(f.createSubscriber()).Alerts)
}

func TestAnotherUserCannotDeleteAWatch(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)

	assert.ErrorIs(t, f.Delete(t.Context(), f.createSubscriber(), f.listWatches()[0].ID), apperror.ErrNotFound)
	assert.Len(t, f.listWatches(), 1)
}

func TestAnotherUserCannotMarkAlertsRead(t *testing.T) {
	t.Parallel()
	f := newAlertedFixture(t)
	otherUserID, alert := f.createSubscriber(), f.listAlerts(f.userID).Alerts[0]

	assert.ErrorIs(t, f.MarkAlertRead(t.Context(), otherUserID, alert.ID), apperror.ErrNotFound)
	assert.NoError(t, f.MarkAllAlertsRead(t.Context(), otherUserID))
	assert.Equal(t, 2, f.listAlerts(f.userID).UnreadCount)
}
