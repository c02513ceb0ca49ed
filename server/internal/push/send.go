package push

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"

	"lopin/internal/provider/expopush"
)

var errRateLimited = errors.New("expo push: device rate limit exceeded")

// SendBatch sends the oldest waiting messages in one call. After an error, those not sent wait for the next batch.
func (s *Service) SendBatch(ctx context.Context) error {
	messages, err := s.claimBatch(ctx)
	if err != nil || len(messages) == 0 {
		return err
	}
	if err := s.sendMessages(ctx, messages); err != nil {
		return errors.Join(err, s.releaseBatch(context.WithoutCancel(ctx), messages))
	}
	return nil
}

// claimBatch hides messages from other workers with a lease, since no transaction stays open during the call to Expo.
func (s *Service) claimBatch(ctx context.Context) ([]message, error) {
	now := s.Clock.Now()
	var messages []message
	err := s.DB.WithContext(ctx).Raw(`
		WITH batch AS (
			SELECT id FROM push_messages
			WHERE sent_at IS NULL AND (claimed_until IS NULL OR claimed_until <= ?)
			ORDER BY id LIMIT ? FOR UPDATE SKIP LOCKED
		), claimed AS (
			UPDATE push_messages SET claimed_until = ? WHERE id IN (SELECT id FROM batch) RETURNING *
		)
		SELECT * FROM claimed ORDER BY id`,
		now, expopush.MaxMessageCount, now.Add(sendTimeout),
	).Scan(&messages).Error
	if err != nil {
		return nil, fmt.Errorf("claim push messages: %w", err)
	}
	return messages, nil
}

func (s *Service) releaseBatch(ctx context.Context, messages []message) error {
	return s.DB.WithContext(ctx).Model(&messages).Update("claimed_until", nil).Error
}

func (s *Service) sendMessages(ctx context.Context, messages []message) error {
	payload := make([]expopush.Message, len(messages))
	for index, item := range messages {
		payload[index] = expopush.Message{
			To: item.Token, Title: item.Title, Body: item.Body, Data: map[string]string{"url": item.URL}, Sound: "default",
		}
	}
	tickets, err := s.Expo.Send(ctx, payload)
	switch {
	case errors.Is(err, expopush.ErrRejected) && len(messages) > 1:
		// One token of another Expo project gets the whole batch rejected, so bisect to isolate it.
		middle := len(messages) / 2
		return errors.Join(s.sendMessages(ctx, messages[:middle]), s.sendMessages(ctx, messages[middle:]))
	case errors.Is(err, expopush.ErrRejected):
		slog.WarnContext(ctx, "push message rejected")
		return s.DB.WithContext(ctx).Delete(&messages).Error
	case err != nil:
		return err
	}
	return s.storeTickets(context.WithoutCancel(ctx), messages, tickets)
}

func (s *Service) storeTickets(ctx context.Context, messages []message, tickets []expopush.Result) error {
	ticketIDByMessageID := map[int64]string{}
	var errs []error
	for index, ticket := range tickets {
		switch {
		case ticket.IsOK():
			ticketIDByMessageID[messages[index].ID] = ticket.ID
		case ticket.IsRateLimited():
			errs = append(errs, errRateLimited)
		default:
			errs = append(errs, s.discardFailed(ctx, messages[index], ticket))
		}
	}
	accepted, err := json.Marshal(ticketIDByMessageID)
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Exec(`
		UPDATE push_messages SET ticket_id = ticket.value, sent_at = ?
		FROM jsonb_each_text(?::jsonb) AS ticket WHERE id = ticket.key::bigint`,
		s.Clock.Now(), string(accepted),
	).Error
	return errors.Join(append(errs, err)...)
}

// discardFailed deletes a message that Expo could not deliver, and its device if the app was uninstalled.
func (s *Service) discardFailed(ctx context.Context, failed message, result expopush.Result) error {
	db := s.DB.WithContext(ctx)
	if result.IsUnregistered() {
		return db.Delete(&device{}, "token = ?", failed.Token).Error
	}
	slog.WarnContext(ctx, "push message not delivered", "code", result.Details.Error)
	return db.Delete(&failed).Error
}
