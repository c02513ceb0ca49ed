package request

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lopin/internal/apperror"
	"lopin/internal/credit"
	"lopin/internal/push"
)

var ErrInvalidTransition = apperror.New(apperror.Conflict, "invalid_transition")

// SetStatus records a step that the user took.
func (s *Service) SetStatus(ctx context.Context, userID, id uuid.UUID, status Status) (Request, error) {
	return s.updateRequest(ctx, userID, id, func(u update) error {
		return s.applyTransition(ctx, u, status, SourceUser)
	})
}

// Undo reverts the user's latest step. It grants and spends no credit.
func (s *Service) Undo(ctx context.Context, userID, id uuid.UUID) (Request, error) {
	return s.updateRequest(ctx, userID, id, func(u update) error {
		request := u.request
		if !request.CanUndo {
			return ErrInvalidTransition
		}
		lastIndex := len(request.Events) - 1
		undone := request.Events[lastIndex]
		if err := u.tx.Delete(&undone).Error; err != nil {
			return fmt.Errorf("delete status event %d: %w", undone.ID, err)
		}
		request.Events = request.Events[:lastIndex]
		request.CanUndo = false
		request.setStatus(undone.FromStatus, u.now)
		// A report that arrived after the undone step has not moved the request yet.
		return s.applyRecordedReports(ctx, u)
	})
}

// applyTransition changes the status, with its effects on the limits, the credit and the user's phones.
func (s *Service) applyTransition(ctx context.Context, u update, status Status, source Source) error {
	request := u.request
	if !request.canTransitionTo(status, source, u.now) {
		return ErrInvalidTransition
	}
	event := StatusEvent{RequestID: request.ID, FromStatus: request.Status, ToStatus: status, Source: source, OccurredAt: u.now}
	if err := u.tx.Create(&event).Error; err != nil {
		return fmt.Errorf("store status event of request %s: %w", request.ID, err)
	}
	request.Events = append(request.Events, event)
	request.CanUndo = source == SourceUser
	request.setStatus(status, u.now)

	switch status {
	case StatusReadyToPost:
		// The stored row is still failed, so checkLimits does not count it.
		request.CountedAt = u.now
		return checkLimits(u.tx, u.user, u.now)
	case StatusDelivered:
		return s.notifyUser(ctx, u, "push_request_delivered")
	case StatusFailed:
		// A posted copy gets its own deadline and reminder.
		request.RemindedAt = nil
		if err := credit.Refund(u.tx, request.ID, u.now); err != nil {
			return err
		}
		return s.notifyUser(ctx, u, "push_request_failed")
	default:
		return nil
	}
}

func (s *Service) notifyUser(ctx context.Context, u update, keyPrefix string) error {
	return s.Push.Enqueue(ctx, u.tx, u.user.ID, push.Notification{
		TitleKey: keyPrefix + "_title",
		BodyKey:  keyPrefix + "_body",
		Data:     map[string]any{"Reference": u.request.ParcelID.FormatReference(), "Commune": u.request.Parcel.CommuneName},
		URL:      "lopin://requests/" + u.request.ID.String(),
	})
}
