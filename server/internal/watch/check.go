package watch

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lopin/internal/account"
	"lopin/internal/parcel"
)

// checkParcel asks each source once for all the active watches of a parcel, and returns the number of alerts created.
// A source that fails leaves its baseline as it is, and does not hold back the other's alerts.
func (s *Service) checkParcel(ctx context.Context, parcelID parcel.ID) (int, error) {
	// The watches are read before the sources, so no baseline is compared with a response older than itself.
	var watches []Watch
	err := s.queryActiveWatches(ctx).Omit(knownSaleIDsColumn).Order("created_at DESC").Find(&watches, "parcel_id = ?", parcelID).Error
	if err != nil || len(watches) == 0 {
		return 0, err
	}
	release, releaseErr := s.Sales.GetRelease(ctx)
	hasNewRelease := releaseErr == nil &&
		slices.ContainsFunc(watches, func(watch Watch) bool { return watch.Baseline.areSalesOutdated(&release.ID) })
	observed, err := s.observeParcel(ctx, watches[0].Parcel, hasNewRelease)
	err = errors.Join(err, ignoreMissingSales(releaseErr))

	totalAlertCount := 0
	for _, watch := range watches {
		if watch.Baseline.isZoningOutdated(observed.zoning) || watch.Baseline.areSalesOutdated(observed.saleReleaseID) {
			alertCount, recordErr := s.recordChanges(ctx, watch, observed)
			totalAlertCount, err = totalAlertCount+alertCount, errors.Join(err, recordErr)
		}
	}
	return totalAlertCount, errors.Join(err, s.scheduleNextCheck(ctx, watches, err))
}

// recordChanges stores the new baseline, the alerts and their notifications in one transaction.
func (s *Service) recordChanges(ctx context.Context, snapshot Watch, observed observation) (int, error) {
	var changes []Change
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, snapshot.UserID); err != nil {
			return err
		}
		var watch Watch
		if err := tx.Take(&watch, "id = ? AND baseline_version = ?", snapshot.ID, snapshot.BaselineVersion).Error; err != nil {
			return err
		}
		watch.Baseline, changes = watch.Baseline.applyObservation(observed)
		watch.BaselineVersion++
		result := tx.Select("zoning_baseline", "sale_release_id", knownSaleIDsColumn, "baseline_version").Updates(&watch)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return gorm.ErrRecordNotFound
		}
		return s.createAlerts(ctx, tx, watch, changes)
	})
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, account.ErrUnauthorized):
		// Another server has recorded the change, or the watch or its user is deleted.
		return 0, nil
	case err != nil:
		return 0, fmt.Errorf("record changes of watch %s: %w", snapshot.ID, err)
	default:
		return len(changes), nil
	}
}

func (s *Service) createAlerts(ctx context.Context, tx *gorm.DB, watch Watch, changes []Change) error {
	for _, change := range changes {
		alert := Alert{ID: newID(), WatchID: watch.ID, Kind: change.getKind(), Change: change, CreatedAt: s.Clock.Now()}
		if err := tx.Create(&alert).Error; err != nil {
			return err
		}
		if err := s.Push.Enqueue(ctx, tx, watch.UserID, change.buildNotification(watch.Parcel)); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) scheduleNextCheck(ctx context.Context, watches []Watch, checkErr error) error {
	ids := make([]uuid.UUID, len(watches))
	for index, watch := range watches {
		ids[index] = watch.ID
	}
	now := s.Clock.Now()
	columns := map[string]any{"next_check_at": getNextCheckTime(now, checkErr)}
	if checkErr == nil {
		columns["last_checked_at"] = now
	}
	if err := s.DB.WithContext(ctx).Model(&Watch{}).Where("id IN ?", ids).Updates(columns).Error; err != nil {
		return fmt.Errorf("schedule next check: %w", err)
	}
	return nil
}

func (s *Service) queryActiveWatches(ctx context.Context) *gorm.DB {
	// Unlike a join, a scalar subquery keeps PostgreSQL from scanning every entitlement for each batch.
	return s.DB.WithContext(ctx).Model(&Watch{}).
		Where("(SELECT expires_at FROM entitlements WHERE user_id = watches.user_id) > ?", s.Clock.Now())
}
