package request_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/mail"
	"lopin/internal/request"
)

func TestWeeklyLimitEndsSevenDaysAfterTheOldestOfFiveRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	start := f.clock.Now()
	f.submitMany(1)
	f.clock.Advance(2 * day)
	f.submitMany(4)

	f.clock.Set(start.Add(7*day - time.Second))
	_, err := f.trySubmit(newInput(postalParcelID))
	require.ErrorIs(t, err, request.ErrWeeklyLimit)
	assert.WithinDuration(t, start.Add(7*day), f.getQuota().NextRequestAt, 0)

	f.clock.Advance(time.Second)
	assert.Equal(t, request.Quota{WeekCount: 4, MonthCount: 5}, f.getQuota())
}

func TestMonthlyLimitEndsAtMidnightInParisAndKeepsTheCredits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, dayOfMonth := range []int{1, 10} {
		f.clock.Set(newParisTime(2027, time.March, dayOfMonth, 0))
		f.submitMany(5)
	}
	monthEnd := newParisTime(2027, time.April, 1, 0)

	f.clock.Set(monthEnd.Add(-time.Second))
	_, err := f.trySubmit(newInput(postalParcelID))
	require.ErrorIs(t, err, request.ErrMonthlyLimit)
	assert.Equal(t, 1, f.countCredits())
	assert.WithinDuration(t, monthEnd, f.getQuota().NextRequestAt, 0)

	f.clock.Set(monthEnd)
	assert.Zero(t, f.getQuota())
}

func TestBothLimitsGiveTheMonthlyCodeAndTheLaterDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitMany(5)
	f.clock.Set(newParisTime(2027, time.January, 30, 12))
	f.submitMany(5)

	quota := f.getQuota()

	assert.Equal(t, request.ErrMonthlyLimit, quota.LimitError)
	assert.WithinDuration(t, newParisTime(2027, time.February, 6, 12), quota.NextRequestAt, 0)
}

func TestWeeklyLimitSpansTwoMonths(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.clock.Set(newParisTime(2027, time.January, 30, 12))
	f.submitMany(5)
	f.clock.Advance(3 * day)

	assert.Equal(t, request.ErrWeeklyLimit, f.getQuota().LimitError)
}

func TestFailedRequestCountsNeitherInTheQuotaNorAsARepeat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.applyReport(f.submitAndSend(), mail.Failed)

	assert.Zero(t, f.getQuota())
	submittedAt, err := f.service.GetRecentSubmission(f.ctx, f.user.ID, emailParcelID)
	require.NoError(t, err)
	assert.Nil(t, submittedAt)
}

func TestQuotaCountsTheRequestsOfADeletedAccountWithTheSameEmail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.db.Exec(
		"INSERT INTO retained_usage (kind, email_hash, occurred_at, expires_at) VALUES ('submission', ?, ?, 'infinity')",
		f.user.EmailHash, f.clock.Now().Add(-day),
	).Error)

	assert.Equal(t, request.Quota{WeekCount: 1, MonthCount: 1}, f.getQuota())
}
