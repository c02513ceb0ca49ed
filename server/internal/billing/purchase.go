package billing

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lopin/internal/account"
	"lopin/internal/apperror"
	"lopin/internal/credit"
)

var ErrReceiptAlreadyUsed = apperror.New(apperror.Conflict, "receipt_already_used")

type Purchase struct {
	ID                    uuid.UUID
	UserID                uuid.UUID
	TransactionID         string
	OriginalTransactionID string
	ProductID             ProductID
	PurchasedAt           time.Time
	ExpiresAt             *time.Time
}

type receipt struct {
	TransactionID string
}

// RedeemReceipt grants what a verified receipt bought. For a receipt that this user already redeemed,
// it returns the first purchase, so the app can safely retry.
func (s *Service) RedeemReceipt(ctx context.Context, userID uuid.UUID, receiptData string) (Purchase, error) {
	transaction, err := s.ReceiptVerifier.VerifyReceipt(ctx, receiptData)
	if err != nil {
		return Purchase{}, err
	}
	var purchase Purchase
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		var related []Purchase
		if err := tx.Find(&related, "original_transaction_id = ?", transaction.OriginalID).Error; err != nil {
			return fmt.Errorf("load related purchases: %w", err)
		}
		if slices.ContainsFunc(related, func(other Purchase) bool { return other.UserID != userID }) {
			return ErrReceiptAlreadyUsed
		}
		if index := slices.IndexFunc(related, func(other Purchase) bool { return other.TransactionID == transaction.ID }); index >= 0 {
			purchase = related[index]
			return nil
		}
		if purchase, err = createPurchase(tx, userID, transaction); err != nil {
			return err
		}
		if purchase.ProductID == ProductWatchMonthly {
			return extendEntitlement(tx, userID, purchase.ExpiresAt)
		}
		return credit.Grant(tx, userID, credit.SourcePurchase, s.Clock.Now())
	})
	return purchase, err
}

// ListPurchases returns one page, newest first, and the total count.
func (s *Service) ListPurchases(ctx context.Context, userID uuid.UUID, offset, limit int) ([]Purchase, int, error) {
	var purchases []Purchase
	var totalCount int64
	err := s.DB.WithContext(ctx).Model(&Purchase{}).Where("user_id = ?", userID).Count(&totalCount).
		Order("purchased_at DESC, id").Offset(offset).Limit(limit).Find(&purchases).Error
	if err != nil {
		return nil, 0, fmt.Errorf("list purchases: %w", err)
	}
	return purchases, int(totalCount), nil
}

func createPurchase(tx *gorm.DB, userID uuid.UUID, transaction Transaction) (Purchase, error) {
	err := tx.Create(&receipt{TransactionID: transaction.ID}).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Purchase{}, ErrReceiptAlreadyUsed
	}
	if err != nil {
		return Purchase{}, fmt.Errorf("store receipt: %w", err)
	}
	purchase := Purchase{
		ID:                    uuid.New(),
		UserID:                userID,
		TransactionID:         transaction.ID,
		OriginalTransactionID: transaction.OriginalID,
		ProductID:             transaction.ProductID,
		PurchasedAt:           transaction.PurchasedAt,
		ExpiresAt:             transaction.ExpiresAt,
	}
	if err := tx.Create(&purchase).Error; err != nil {
		return Purchase{}, fmt.Errorf("store purchase: %w", err)
	}
	return purchase, nil
}
