// Package fakestore stands in for an app store and an ad provider.
package fakestore

import (
	"context"
	"crypto/rand"
	"sync"

	"github.com/google/uuid"

	"lopin/internal/billing"
	"lopin/internal/clock"
)

// Store verifies only the receipts that it issued and the videos that it saw completed.
type Store struct {
	clock           clock.Clock
	transactions    sync.Map
	completedVideos sync.Map
}

func New(clock clock.Clock) *Store {
	return &Store{clock: clock}
}

// Buy records a payment and returns its receipt.
func (s *Store) Buy(productID billing.ProductID) string {
	id := rand.Text()
	return s.issueReceipt(id, id, productID)
}

// Renew records the next payment of the subscription that receipt started.
func (s *Store) Renew(receipt string) string {
	return s.issueReceipt(rand.Text(), receipt, billing.ProductWatchMonthly)
}

func (s *Store) CompleteVideo(rewardID uuid.UUID) {
	s.completedVideos.Store(rewardID, true)
}

func (s *Store) VerifyReceipt(_ context.Context, receipt string) (billing.Transaction, error) {
	transaction, ok := s.transactions.Load(receipt)
	if !ok {
		return billing.Transaction{}, billing.ErrReceiptRejected
	}
	return transaction.(billing.Transaction), nil
}

func (s *Store) VerifyReward(_ context.Context, rewardID uuid.UUID) error {
	if _, ok := s.completedVideos.Load(rewardID); !ok {
		return billing.ErrRewardNotConfirmed
	}
	return nil
}

// issueReceipt uses the transaction ID as the receipt.
func (s *Store) issueReceipt(id, originalID string, productID billing.ProductID) string {
	transaction := billing.Transaction{ID: id, OriginalID: originalID, ProductID: productID, PurchasedAt: s.clock.Now()}
	if productID == billing.ProductWatchMonthly {
		transaction.ExpiresAt = new(transaction.PurchasedAt.AddDate(0, 1, 0))
	}
	s.transactions.Store(id, transaction)
	return id
}
