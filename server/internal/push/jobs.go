package push

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"lopin/internal/job"
)

const (
	// sendPriority is River's lowest, so that a burst of alerts delays no email.
	sendPriority = 4
	// With River's backoff, the attempts span about messageLifetime.
	maxSendAttempts = 14
	sendTimeout     = time.Minute
	receiptsTimeout = 10 * time.Minute
)

// sendArgs sends one batch. Every message has such a job, so none stays unsent; in a burst most find an empty batch.
type sendArgs struct{}

func (sendArgs) Kind() string { return "push_send" }

type receiptsArgs struct{}

func (receiptsArgs) Kind() string { return "push_receipts" }

func (s *Service) RegisterJobs(registry *job.Registry) {
	job.Register(registry, sendTimeout, func(ctx context.Context, _ *river.Job[sendArgs]) error {
		return s.SendBatch(ctx)
	})
	job.Register(registry, receiptsTimeout, func(ctx context.Context, _ *river.Job[receiptsArgs]) error {
		return s.CheckReceipts(ctx)
	})
	registry.Schedule(receiptDelay, receiptsArgs{})
}
