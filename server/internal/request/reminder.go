package request

import (
	"context"
	"errors"
	"fmt"

	"lopin/internal/clock"
)

// Reminders are sent between these hours, Paris time.
const (
	reminderStartHour = 10
	reminderEndHour   = 20
)

// SendReminders notifies, once, the users whose request has reached its response date. It does nothing at night.
func (s *Service) SendReminders(ctx context.Context) error {
	now := s.Clock.Now()
	if hour := now.In(clock.Paris).Hour(); hour < reminderStartHour || hour >= reminderEndHour {
		return nil
	}
	var dueRequests []Request
	if err := s.DB.WithContext(ctx).Select("id", "user_id").Find(&dueRequests, "reminder_due_at <= ?", now).Error; err != nil {
		return fmt.Errorf("list due reminders: %w", err)
	}
	var errs []error
	for _, due := range dueRequests {
		_, err := s.updateRequest(ctx, due.UserID, due.ID, func(u update) error {
			// The user or another instance may have changed the request since the list was read.
			if dueAt := u.request.ReminderDueAt; dueAt == nil || dueAt.After(u.now) {
				return nil
			}
			u.request.RemindedAt = &u.now
			return s.notifyUser(ctx, u, "push_request_due")
		})
		errs = append(errs, ignoreDeleted(err))
	}
	return errors.Join(errs...)
}

func (r *Request) scheduleReminder() {
	r.ReminderDueAt = nil
	if deadline := r.GetDeadline(); deadline != nil && r.RemindedAt == nil {
		r.ReminderDueAt = &deadline.ResponseDueOn
	}
}
