package watch_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/clock"
	"lopin/internal/job"
	"lopin/internal/parcel"
	"lopin/internal/provider"
	"lopin/internal/watch"
)

func TestParcelIsCheckedOnceForAllItsWatchers(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.createWatch(f.createSubscriber(), parcelID)
	f.setZones("N/N")
	f.refreshCount = 0

	assert.Equal(t, watch.Report{ParcelCount: 1, AlertCount: 2}, f.checkAll())
	assert.Equal(t, 1, f.refreshCount)
}

func TestSalesAreNotQueriedUntilTheReleaseChanges(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.saleQueryCount = 0

	f.checkAll()

	assert.Zero(t, f.saleQueryCount)
}

func TestCheckIsDueOnceADayFromSixInParis(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)

	f.clock.Set(time.Date(2027, time.January, 16, 5, 59, 0, 0, clock.Paris))
	assert.Zero(t, f.checkDue().ParcelCount)
	f.clock.Advance(time.Minute)
	assert.Equal(t, 1, f.checkDue().ParcelCount)
	f.clock.Advance(23 * time.Hour)
	assert.Zero(t, f.checkDue().ParcelCount)
}

func TestScheduledJobChecksTheDueParcels(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.clock.Advance(24 * time.Hour)
	registry := job.NewRegistry()
	f.RegisterJobs(registry)
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	f.onRefresh = func(parcel.ID) error {
		cancel()
		return nil
	}

	waitForStop, err := job.StartWorkers(ctx, f.DB, f.databaseURL, registry)
	require.NoError(t, err)
	waitForStop()

	assert.WithinDuration(t, f.clock.Now(), f.listWatches()[0].LastCheckedAt, 0)
}

func TestOnlyASuccessfulCheckMovesTheLastCheckTime(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.clock.Advance(time.Hour)
	f.checkAll()
	checkedAt := f.clock.Now()
	f.zoningErr = provider.ErrUnavailable
	f.clock.Advance(time.Hour)

	f.checkAll()

	assert.WithinDuration(t, checkedAt, f.listWatches()[0].LastCheckedAt, 0)
}

func TestFailedParcelDoesNotStopTheOthers(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.createWatch(f.userID, otherParcelID)
	f.setZones("N/N")
	f.onRefresh = func(id parcel.ID) error {
		if id == parcelID {
			return provider.ErrUnavailable
		}
		return nil
	}

	assert.Equal(t, watch.Report{ParcelCount: 2, FailedCount: 1, AlertCount: 1}, f.checkAll())
}

func TestFailedParcelIsDueAgainAfterThreeHours(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.zoningErr = provider.ErrUnavailable
	f.checkAll()

	assert.Zero(t, f.checkDue().ParcelCount)
	f.clock.Advance(3 * time.Hour)
	assert.Equal(t, 1, f.checkDue().ParcelCount)
}

func TestInterruptedRunResumesWithTheParcelsLeft(t *testing.T) {
	t.Parallel()
	const parcelCount = 20
	f := newFixture(t)
	for number := range parcelCount {
		f.createWatch(f.userID, newParcelID(number))
	}
	f.setZones("N/N")
	f.clock.Advance(24 * time.Hour)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	f.onRefresh = func(id parcel.ID) error {
		if id == newParcelID(10) {
			cancel()
		}
		return nil
	}
	_, err := f.CheckDue(ctx)
	require.ErrorIs(t, err, context.Canceled)

	assert.Less(t, f.checkDue().ParcelCount, parcelCount)
	assert.Equal(t, parcelCount, f.listAlerts(f.userID).TotalCount)
}

func TestTwoServersCreateEachAlertOnce(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.setZones("N/N")
	f.publishRelease(newParcelSale(1, "2026-05-12"))
	// Both servers see the change before either records it.
	var refreshes sync.WaitGroup
	refreshes.Add(2)
	f.onRefresh = func(parcel.ID) error {
		refreshes.Done()
		refreshes.Wait()
		return nil
	}

	var runs sync.WaitGroup
	for _, server := range []watch.Service{*f.Service, *f.Service} {
		runs.Go(func() {
			report, err := server.CheckAll(t.Context())
			assert.NoError(t, err)
			assert.Zero(t, report.FailedCount)
		})
	}
	runs.Wait()

	assert.Equal(t, 2, f.listAlerts(f.userID).TotalCount)
	assert.Len(t, f.listPushMessages(), 2)
}

func TestSlowCheckDoesNotRevertTheChangeThatAnotherServerRecorded(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.setZones("N/N")
	f.onRefresh = func(parcel.ID) error {
		f.onRefresh = nil
		f.setZones("UB/U")
		_, err := f.CheckAll(t.Context())
		return err
	}

	assert.Equal(t, []string{"A devient UB"}, f.checkAndSummarize())
}

func TestWatchCreatedDuringACheckIsNotComparedWithTheOlderResponse(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	lateUserID := f.createSubscriber()
	f.onRefresh = func(parcel.ID) error {
		f.onRefresh = nil
		f.setZones("N/N")
		_, err := f.Create(t.Context(), lateUserID, parcelID)
		return err
	}

	assert.Equal(t, watch.Report{ParcelCount: 1}, f.checkAll())
}

func TestUserDeletedDuringACheckIsSkipped(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.setZones("N/N")
	f.onRefresh = func(parcel.ID) error { return f.DB.Exec("DELETE FROM users").Error }

	assert.Equal(t, watch.Report{ParcelCount: 1}, f.checkAll())
}

func TestChangeIsKeptForTheNextRunWhenItsPushCannotBeQueued(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.setZones("N/N")
	f.executeSQL("ALTER TABLE push_messages ADD CONSTRAINT refuse_all CHECK (false)")
	require.Empty(t, f.checkAndSummarize())

	f.executeSQL("ALTER TABLE push_messages DROP CONSTRAINT refuse_all")

	assert.Equal(t, []string{"A devient N"}, f.checkAndSummarize())
}

func TestRunCoversMoreParcelsThanOneBatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.seedWatches(1020, 510)

	assert.Equal(t, watch.Report{ParcelCount: 510}, f.checkAll())
}
