// Package credit keeps the ledger of request credits. One credit pays for one request.
package credit

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lopin/internal/account"
	"lopin/internal/apperror"
	"lopin/internal/clock"
)

var ErrNoCredit = apperror.New(apperror.Conflict, "no_credit")

type Source string

const (
	SourceMonthlyFree Source = "monthly_free"
	SourceRewarded    Source = "rewarded"
	SourcePurchase    Source = "purchase"
)

type Credit struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Source Source
	// Period is the Paris month of the grant, as YYYY-MM.
	Period    string
	GrantedAt time.Time
	// ExpiresAt is set only on monthly credits.
	ExpiresAt       *time.Time
	UsedByRequestID *uuid.UUID
}

type Balance struct {
	Count int
	// MonthlyExpiresAt is set while a monthly credit is unspent.
	MonthlyExpiresAt *time.Time
}

// Grant adds a credit that never expires.
func Grant(db *gorm.DB, userID uuid.UUID, source Source, now time.Time) error {
	err := db.Create(&Credit{ID: uuid.New(), UserID: userID, Source: source, Period: formatPeriod(now), GrantedAt: now}).Error
	if err != nil {
		return fmt.Errorf("grant %s credit: %w", source, err)
	}
	return nil
}

// GrantMonthly adds this month's free credit, unless the user or their deleted account already received it.
func GrantMonthly(db *gorm.DB, user account.User, now time.Time) error {
	err := db.Exec(`
		INSERT INTO credits (id, user_id, source, period, granted_at, expires_at)
		SELECT ?, ?, 'monthly_free', ?, ?, ?
		WHERE NOT EXISTS (
			SELECT FROM retained_usage WHERE email_hash = ? AND kind = 'monthly_grant' AND occurred_at >= ?
		)
		ON CONFLICT DO NOTHING`,
		uuid.New(), user.ID, formatPeriod(now), now, clock.GetEndOfMonth(now), user.EmailHash, clock.GetStartOfMonth(now),
	).Error
	if err != nil {
		return fmt.Errorf("grant monthly credit: %w", err)
	}
	return nil
}

func GetBalance(db *gorm.DB, userID uuid.UUID, now time.Time) (Balance, error) {
	var balance Balance
	err := selectSpendable(db, userID, now).Select("count(*) AS count, min(expires_at) AS monthly_expires_at").Scan(&balance).Error
	if err != nil {
		return balance, fmt.Errorf("load credit balance: %w", err)
	}
	return balance, nil
}

// Spend uses the credit that expires first. tx must hold account.LockUser.
func Spend(tx *gorm.DB, userID, requestID uuid.UUID, now time.Time) (Source, error) {
	var spent Credit
	err := selectSpendable(tx, userID, now).Order("expires_at NULLS LAST, granted_at").Take(&spent).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return "", ErrNoCredit
	}
	if err != nil {
		return "", fmt.Errorf("select credit: %w", err)
	}
	if err := tx.Model(&spent).Update("used_by_request_id", requestID).Error; err != nil {
		return "", fmt.Errorf("spend credit %s: %w", spent.ID, err)
	}
	return spent.Source, nil
}

// Refund frees the credit of a request, if it still has one. A monthly credit then lasts to the end of the current month.
func Refund(tx *gorm.DB, requestID uuid.UUID, now time.Time) error {
	err := tx.Model(&Credit{}).Where("used_by_request_id = ?", requestID).Updates(map[string]any{
		"used_by_request_id": nil,
		"expires_at":         gorm.Expr("CASE WHEN source = 'monthly_free' THEN ?::timestamptz END", clock.GetEndOfMonth(now)),
	}).Error
	if err != nil {
		return fmt.Errorf("refund credit of request %s: %w", requestID, err)
	}
	return nil
}

func selectSpendable(db *gorm.DB, userID uuid.UUID, now time.Time) *gorm.DB {
	return db.Model(&Credit{}).Where("user_id = ? AND used_by_request_id IS NULL AND (expires_at IS NULL OR expires_at > ?)", userID, now)
}

func formatPeriod(t time.Time) string {
	return t.In(clock.Paris).Format("2006-01")
}
