package request

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"lopin/internal/account"
	"lopin/internal/apperror"
	"lopin/internal/clock"
)

// The limits of article R*107 A-3 of the Livre des procédures fiscales.
const (
	WeekLimit  = 5
	MonthLimit = 10

	week = 7 * 24 * time.Hour
)

var (
	ErrWeeklyLimit  = apperror.New(apperror.LimitReached, "weekly_limit").WithLimit(WeekLimit)
	ErrMonthlyLimit = apperror.New(apperror.LimitReached, "monthly_limit").WithLimit(MonthLimit)
)

type Quota struct {
	WeekCount  int
	MonthCount int
	// LimitError is the refusal that a new request would get, or nil.
	LimitError *apperror.Error
	// NextRequestAt is the first instant at which both limits allow a request. It is zero without LimitError.
	NextRequestAt time.Time
}

func (s *Service) GetQuota(ctx context.Context, user account.User) (Quota, error) {
	return loadQuota(s.DB.WithContext(ctx), user, s.Clock.Now())
}

// checkLimits refuses one more request. tx must hold account.LockUser.
func checkLimits(tx *gorm.DB, user account.User, now time.Time) error {
	quota, err := loadQuota(tx, user, now)
	if err != nil {
		return err
	}
	if quota.LimitError != nil {
		return quota.LimitError
	}
	return nil
}

func loadQuota(db *gorm.DB, user account.User, now time.Time) (Quota, error) {
	since := clock.GetStartOfMonth(now).Add(-week)
	var dates []time.Time
	err := db.Raw(`
		SELECT counted_at FROM requests WHERE user_id = ? AND status <> 'failed' AND counted_at > ?
		UNION ALL
		SELECT occurred_at FROM retained_usage WHERE email_hash = ? AND kind = 'submission' AND occurred_at > ?
		ORDER BY 1 DESC`,
		user.ID, since, user.EmailHash, since,
	).Scan(&dates).Error
	if err != nil {
		return Quota{}, fmt.Errorf("load quota: %w", err)
	}
	return computeQuota(dates, now), nil
}

// computeQuota takes the dates of the counted requests, newest first.
func computeQuota(dates []time.Time, now time.Time) Quota {
	var quota Quota
	for _, date := range dates {
		if now.Sub(date) < week {
			quota.WeekCount++
		}
		if !date.Before(clock.GetStartOfMonth(now)) {
			quota.MonthCount++
		}
	}
	if quota.WeekCount >= WeekLimit {
		quota.LimitError = ErrWeeklyLimit
		quota.NextRequestAt = dates[WeekLimit-1].Add(week)
	}
	if quota.MonthCount >= MonthLimit {
		quota.LimitError = ErrMonthlyLimit
		if monthEnd := clock.GetEndOfMonth(now); monthEnd.After(quota.NextRequestAt) {
			quota.NextRequestAt = monthEnd
		}
	}
	return quota
}
