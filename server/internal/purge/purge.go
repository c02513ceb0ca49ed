// Package purge deletes expired rows.
package purge

import (
	"context"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"lopin/internal/clock"
	"lopin/internal/job"
)

// expiringTables hold rows that are of no use after their expires_at.
var expiringTables = []string{"sign_in_codes", "sessions", "rate_limits", "cache_entries", "retained_usage", "rewards"}

type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

type purgeArgs struct{}

func (purgeArgs) Kind() string { return "purge_expired_rows" }

func (s *Service) RegisterJobs(registry *job.Registry) {
	job.Register(registry, 10*time.Minute, func(ctx context.Context, _ *river.Job[purgeArgs]) error {
		return s.DeleteExpiredRows(ctx)
	})
	registry.Schedule(time.Hour, purgeArgs{})
}

func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	for _, table := range expiringTables {
		if err := s.DB.WithContext(ctx).Table(table).Where("expires_at <= ?", s.Clock.Now()).Delete(nil).Error; err != nil {
			return fmt.Errorf("purge %s: %w", table, err)
		}
	}
	return nil
}
