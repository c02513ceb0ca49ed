package watch

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
	"golang.org/x/time/rate"

	"lopin/internal/clock"
	"lopin/internal/parcel"
)

const (
	// dailyCheckHour is in Paris time.
	dailyCheckHour = 6
	// retryDelay follows a check in which a source failed.
	retryDelay = 3 * time.Hour
	// A check makes one to three planning calls, which leaves users at least 8 of the client's 20 a second.
	defaultChecksPerSecond = 4
	concurrentCheckCount   = 4
	batchSize              = 500
)

// Report counts the work of one run.
type Report struct {
	ParcelCount int
	// FailedCount counts the parcels, among ParcelCount, that are checked again after retryDelay.
	FailedCount int
	AlertCount  int
}

// CheckDue checks the parcels that have had no check since 06:00. After an interruption, it resumes with those left.
func (s *Service) CheckDue(ctx context.Context) (Report, error) {
	return s.checkParcels(ctx, true)
}

// CheckAll checks every actively watched parcel, due or not. A parcel that fails is counted, and is not an error.
func (s *Service) CheckAll(ctx context.Context) (Report, error) {
	return s.checkParcels(ctx, false)
}

func (s *Service) checkParcels(ctx context.Context, isDueOnly bool) (Report, error) {
	var report Report
	var reportMutex sync.Mutex
	var checks errgroup.Group
	checks.SetLimit(concurrentCheckCount)
	limiter := rate.NewLimiter(rate.Limit(cmp.Or(s.ChecksPerSecond, defaultChecksPerSecond)), concurrentCheckCount)

	err := s.visitParcels(ctx, isDueOnly, func(parcelID parcel.ID) error {
		// limiter.Wait would fail ahead of the deadline of ctx, which would read as a failed run.
		select {
		case <-time.After(limiter.Reserve().Delay()):
		case <-ctx.Done():
			return ctx.Err()
		}
		checks.Go(func() error {
			alertCount, err := s.checkParcel(ctx, parcelID)
			reportMutex.Lock()
			defer reportMutex.Unlock()
			report.AlertCount += alertCount
			if ctx.Err() != nil {
				return ctx.Err()
			}
			report.ParcelCount++
			if err != nil {
				report.FailedCount++
				slog.WarnContext(ctx, "check watched parcel", "parcel", parcelID, "error", err)
			}
			return nil
		})
		return nil
	})
	err = cmp.Or(err, checks.Wait())
	return report, err
}

// visitParcels calls visit once for each actively watched parcel, and holds one batch of IDs at a time.
func (s *Service) visitParcels(ctx context.Context, isDueOnly bool, visit func(parcel.ID) error) error {
	var lastID parcel.ID
	for {
		query := s.queryActiveWatches(ctx).Where("parcel_id > ?", lastID)
		if isDueOnly {
			query = query.Where("next_check_at <= ?", s.Clock.Now())
		}
		var batch []parcel.ID
		if err := query.Distinct().Order("parcel_id").Limit(batchSize).Pluck("parcel_id", &batch).Error; err != nil {
			return fmt.Errorf("list watched parcels: %w", err)
		}
		for _, lastID = range batch {
			if err := visit(lastID); err != nil {
				return err
			}
		}
		if len(batch) < batchSize {
			return nil
		}
	}
}

func getNextCheckTime(now time.Time, checkErr error) time.Time {
	year, month, day := now.In(clock.Paris).Date()
	next := time.Date(year, month, day, dailyCheckHour, 0, 0, 0, clock.Paris)
	if !next.After(now) {
		next = next.AddDate(0, 0, 1)
	}
	if retryAt := now.Add(retryDelay); checkErr != nil && retryAt.Before(next) {
		return retryAt
	}
	return next
}
