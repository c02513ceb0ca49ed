// Package billing turns verified store receipts and rewarded videos into credits and subscriptions.
package billing

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lopin/internal/apperror"
	"lopin/internal/clock"
)

var (
	ErrReceiptRejected    = apperror.New(apperror.Conflict, "receipt_rejected")
	ErrRewardNotConfirmed = apperror.New(apperror.Conflict, "reward_not_confirmed")
)

type Service struct {
	DB              *gorm.DB
	Clock           clock.Clock
	ReceiptVerifier ReceiptVerifier
	RewardVerifier  RewardVerifier
}

type ProductID string

const (
	ProductSingleRequest ProductID = "single_request"
	ProductWatchMonthly  ProductID = "watch_monthly"
)

// Transaction is one payment, as the store reports it.
type Transaction struct {
	ID string
	// OriginalID is shared by the renewals of a subscription. Otherwise it equals ID.
	OriginalID  string
	ProductID   ProductID
	PurchasedAt time.Time
	// ExpiresAt is set for a subscription.
	ExpiresAt *time.Time
}

// ReceiptVerifier asks the store about a receipt, and returns ErrReceiptRejected unless it is genuine.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Transaction, error)
}

// RewardVerifier returns ErrRewardNotConfirmed unless the ad provider saw the video of rewardID completed.
type RewardVerifier interface {
	VerifyReward(ctx context.Context, rewardID uuid.UUID) error
}

// NoVendor refuses every receipt and reward.
type NoVendor struct{}

func (NoVendor) VerifyReceipt(context.Context, string) (Transaction, error) {
	return Transaction{}, ErrReceiptRejected
}

func (NoVendor) VerifyReward(context.Context, uuid.UUID) error {
	return ErrRewardNotConfirmed
}
