package push

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"lopin/internal/provider/expopush"
)

const (
	receiptDelay = 15 * time.Minute
	// messageLifetime is how long Expo keeps a receipt. A message still unsent by then is out of date.
	messageLifetime = 24 * time.Hour
)

// CheckReceipts reads the outcome of the messages sent at least receiptDelay ago, and deletes expired messages.
func (s *Service) CheckReceipts(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	now := s.Clock.Now()
	if err := db.Delete(&message{}, "coalesce(sent_at, created_at) < ?", now.Add(-messageLifetime)).Error; err != nil {
		return fmt.Errorf("delete expired push messages: %w", err)
	}
	var messages []message
	err := db.Where("sent_at <= ?", now.Add(-receiptDelay)).
		FindInBatches(&messages, expopush.MaxReceiptCount, func(*gorm.DB, int) error { return s.applyReceipts(ctx, messages) }).Error
	if err != nil {
		return fmt.Errorf("check push receipts: %w", err)
	}
	return nil
}

func (s *Service) applyReceipts(ctx context.Context, messages []message) error {
	ticketIDs := make([]string, len(messages))
	for index, sent := range messages {
		ticketIDs[index] = *sent.TicketID
	}
	receipts, err := s.Expo.GetReceipts(ctx, ticketIDs)
	if err != nil {
		return err
	}
	var deliveredIDs []int64
	for _, sent := range messages {
		receipt, isReady := receipts[*sent.TicketID]
		if !isReady {
			continue
		}
		if receipt.IsOK() {
			deliveredIDs = append(deliveredIDs, sent.ID)
		} else if err := s.discardFailed(ctx, sent, receipt); err != nil {
			return err
		}
	}
	return s.DB.WithContext(ctx).Delete(&message{}, "id IN ?", deliveredIDs).Error
}
