// Package push sends notifications to the phones on which a user is signed in.
//
// Enqueue writes messages to an outbox table, which jobs empty in batches that span users.
package push

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"lopin/internal/clock"
	"lopin/internal/job"
	"lopin/internal/locale"
	"lopin/internal/provider/expopush"
)

type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Queue *job.Queue
	Expo  *expopush.Client
}

// Notification holds locale keys, because each device has its own language.
type Notification struct {
	TitleKey string
	BodyKey  string
	// Data fills the placeholders of both texts.
	Data map[string]any
	// URL is the deep link that a tap opens.
	URL string
}

type device struct {
	Token    string
	Language locale.Language
}

func (device) TableName() string { return "push_devices" }

type message struct {
	ID        int64
	Token     string
	Title     string
	Body      string
	URL       string
	CreatedAt time.Time
	TicketID  *string
}

func (message) TableName() string { return "push_messages" }

// SetToken makes token the only one of the session, and takes it from any other session.
func (s *Service) SetToken(ctx context.Context, sessionID uuid.UUID, token string, language locale.Language) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Deleting the row also deletes the messages that wait for the phone's previous user.
		err := tx.Exec(`
			DELETE FROM push_devices
			WHERE (token = @token AND session_id <> @session) OR (token <> @token AND session_id = @session)`,
			map[string]any{"token": token, "session": sessionID},
		).Error
		if err != nil {
			return err
		}
		return tx.Exec(`
			INSERT INTO push_devices (token, session_id, language) VALUES (?, ?, ?)
			ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id, language = excluded.language`,
			token, sessionID, language,
		).Error
	})
	if err != nil {
		return fmt.Errorf("store push token: %w", err)
	}
	return nil
}

// Enqueue queues notification for each device of the user. Nothing is sent unless the transaction tx commits.
func (s *Service) Enqueue(ctx context.Context, tx *gorm.DB, userID uuid.UUID, notification Notification) error {
	now := s.Clock.Now()
	var devices []device
	// The lock keeps a concurrent sign-out from failing the insert below, and with it the caller's transaction.
	err := tx.Raw(`
		SELECT token, language FROM push_devices JOIN sessions ON sessions.id = session_id
		WHERE user_id = ? AND expires_at > ?
		FOR KEY SHARE OF push_devices`,
		userID, now,
	).Scan(&devices).Error
	if err != nil {
		return fmt.Errorf("load push devices: %w", err)
	}
	for _, recipient := range devices {
		err := tx.Create(&message{
			Token:     recipient.Token,
			Title:     recipient.Language.Translate(notification.TitleKey, notification.Data),
			Body:      recipient.Language.Translate(notification.BodyKey, notification.Data),
			URL:       notification.URL,
			CreatedAt: now,
		}).Error
		if err != nil {
			return fmt.Errorf("store push message: %w", err)
		}
		if err := s.Queue.Enqueue(ctx, tx, sendArgs{}, &river.InsertOpts{Priority: sendPriority, MaxAttempts: maxSendAttempts}); err != nil {
			return err
		}
	}
	return nil
}
