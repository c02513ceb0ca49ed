package request

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"lopin/internal/account"
	"lopin/internal/apperror"
	"lopin/internal/job"
)

const (
	mailTimeout      = time.Minute
	reminderInterval = 10 * time.Minute
)

type mailArgs struct {
	UserID    uuid.UUID `json:"userId"`
	RequestID uuid.UUID `json:"requestId"`
}

func (mailArgs) Kind() string { return "request_mail" }

type remindersArgs struct{}

func (remindersArgs) Kind() string { return "request_reminders" }

func (s *Service) RegisterJobs(registry *job.Registry) {
	job.Register(registry, mailTimeout, func(ctx context.Context, mailJob *river.Job[mailArgs]) error {
		retryDelay, err := s.SendMail(ctx, mailJob.Args.UserID, mailJob.Args.RequestID)
		if err == nil && retryDelay > 0 {
			return river.JobSnooze(retryDelay)
		}
		return err
	})
	job.Register(registry, reminderInterval, func(ctx context.Context, _ *river.Job[remindersArgs]) error {
		return s.SendReminders(ctx)
	})
	registry.Schedule(reminderInterval, remindersArgs{})
}

// ignoreDeleted drops the error of background work on a request whose account was deleted.
func ignoreDeleted(err error) error {
	if errors.Is(err, account.ErrUnauthorized) || errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	return err
}
