package request

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"lopin/internal/clock"
	"lopin/internal/mail"
)

const (
	// The delay doubles from minRetryDelay to maxRetryDelay, so the attempts span about a day.
	maxSendAttempts = 100
	minRetryDelay   = 2 * time.Second
	maxRetryDelay   = 15 * time.Minute

	// The attempts to record a sent email fit in mailTimeout.
	maxRecordAttempts = 45
	recordRetryDelay  = time.Second
)

var (
	errNotQueued      = errors.New("request is not queued")
	errDailyMailLimit = errors.New("office reached DailyMailLimit")
)

// SendMail makes one attempt to email a queued request. A positive retryDelay asks for another call after that delay.
func (s *Service) SendMail(ctx context.Context, userID, id uuid.UUID) (retryDelay time.Duration, err error) {
	message, err := s.startAttempt(ctx, userID, id)
	switch {
	case errors.Is(err, errNotQueued):
		return 0, nil
	case errors.Is(err, errDailyMailLimit):
		now := s.Clock.Now()
		return clock.GetStartOfDay(now).AddDate(0, 0, 1).Sub(now), nil
	case err != nil:
		return 0, ignoreDeleted(err)
	}

	sendErr := s.Mail.Send(ctx, message)
	if sendErr != nil {
		slog.WarnContext(ctx, "send request email", "requestId", id, "error", sendErr)
	}
	for attempt := 1; ; attempt++ {
		// An unrecorded success would be sent twice, so this update ignores a shutdown and is retried during a database restart.
		retryDelay, err = s.recordAttempt(context.WithoutCancel(ctx), userID, id, sendErr)
		if err == nil || sendErr != nil || ctx.Err() != nil || attempt == maxRecordAttempts {
			return retryDelay, err
		}
		time.Sleep(recordRetryDelay)
	}
}

// recordAttempt stores the result of Send, and returns the delay before the next attempt if there is one.
func (s *Service) recordAttempt(ctx context.Context, userID, id uuid.UUID, sendErr error) (retryDelay time.Duration, err error) {
	_, err = s.updateRequest(ctx, userID, id, func(u update) error {
		switch request := u.request; {
		case !request.isQueued():
			// A report arrived during this attempt.
		case sendErr == nil:
			request.SentAt = &u.now
			request.UpdatedAt = u.now
		case errors.Is(sendErr, mail.ErrRejected) || request.SendAttemptCount >= maxSendAttempts:
			return s.applyTransition(ctx, u, StatusFailed, SourceSystem)
		default:
			retryDelay = computeRetryDelay(request.SendAttemptCount)
		}
		return nil
	})
	return retryDelay, ignoreDeleted(err)
}

// startAttempt counts an attempt and returns the message to send.
func (s *Service) startAttempt(ctx context.Context, userID, id uuid.UUID) (mail.Message, error) {
	pdf, err := s.GetForm(ctx, userID, id)
	if err != nil {
		return mail.Message{}, err
	}
	var message mail.Message
	_, err = s.updateRequest(ctx, userID, id, func(u update) (err error) {
		if !u.request.isQueued() {
			return errNotQueued
		}
		if err := s.countOfficeMail(u); err != nil {
			return err
		}
		u.request.SendAttemptCount++
		u.request.LastAttemptAt = &u.now
		message, err = buildMessage(u.request, u.user.Email, pdf)
		return err
	})
	return message, err
}

// countOfficeMail counts the request against today's limit of its office, once however many attempts it takes.
func (s *Service) countOfficeMail(u update) error {
	today := clock.GetStartOfDay(u.now)
	if lastAttemptAt := u.request.LastAttemptAt; lastAttemptAt != nil && !lastAttemptAt.Before(today) {
		return nil
	}
	result := u.tx.Exec(`
		INSERT INTO office_mail_counts AS stored (address, day_start, message_count) VALUES (lower(?), ?, 1)
		ON CONFLICT (address) DO UPDATE SET
			day_start = greatest(stored.day_start, excluded.day_start),
			message_count = CASE WHEN stored.day_start < excluded.day_start THEN 1 ELSE stored.message_count + 1 END
		WHERE stored.day_start < excluded.day_start OR stored.message_count < ?`,
		u.request.Office.Email, today, s.DailyMailLimit,
	)
	if result.Error != nil {
		return fmt.Errorf("count mail to office %s: %w", u.request.Office.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errDailyMailLimit
	}
	return nil
}

func computeRetryDelay(attemptCount int) time.Duration {
	const maxShift = 16
	return min(minRetryDelay<<min(attemptCount-1, maxShift), maxRetryDelay)
}

func (r *Request) isQueued() bool {
	return r.Status == StatusSubmitted && r.SentAt == nil
}
