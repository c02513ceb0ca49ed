package request

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"lopin/internal/mail"
)

// ApplyReport records a delivery report. It ignores delays, duplicates and unknown tokens.
func (s *Service) ApplyReport(ctx context.Context, report mail.Report) error {
	if report.Outcome == mail.Delayed {
		return nil
	}
	var target Request
	err := s.DB.WithContext(ctx).Select("id", "user_id").Take(&target, "report_token = ?", report.Token).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load request by report token: %w", err)
	}
	_, err = s.updateRequest(ctx, target.UserID, target.ID, func(u update) error {
		request := u.request
		switch {
		case request.BouncedAt != nil:
			// A bounce is final, whatever the order in which the reports arrive.
			return nil
		case report.Outcome == mail.Failed:
			request.BouncedAt = &u.now
		default:
			request.DeliveredAt = cmp.Or(request.DeliveredAt, &u.now)
		}
		request.ReportStatusCode = report.StatusCode
		// A report can arrive before SendMail has recorded its success.
		request.SentAt = cmp.Or(request.SentAt, &u.now)
		return s.applyRecordedReports(ctx, u)
	})
	return ignoreDeleted(err)
}

// applyRecordedReports moves the request to the outcome of its reports, unless the user has moved it further.
func (s *Service) applyRecordedReports(ctx context.Context, u update) error {
	var outcome Status
	switch {
	case u.request.BouncedAt != nil:
		outcome = StatusFailed
	case u.request.DeliveredAt != nil:
		outcome = StatusDelivered
	}
	if !u.request.canTransitionTo(outcome, SourceEmailProvider, u.now) {
		return nil
	}
	return s.applyTransition(ctx, u, outcome, SourceEmailProvider)
}
