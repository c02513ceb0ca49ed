package watch

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/riverqueue/river"

	"lopin/internal/job"
)

const (
	pollInterval = 10 * time.Minute
	// A long run is a series of short jobs, because River waits out the timeout before it resumes a killed job.
	jobDuration = 10 * time.Minute
)

type checkArgs struct{}

func (checkArgs) Kind() string { return "check_watches" }

func (s *Service) RegisterJobs(registry *job.Registry) {
	job.Register(registry, jobDuration+time.Minute, func(ctx context.Context, _ *river.Job[checkArgs]) error {
		runCtx, cancel := context.WithTimeout(ctx, jobDuration)
		defer cancel()
		report, err := s.CheckDue(runCtx)
		if report.ParcelCount > 0 {
			slog.InfoContext(ctx, "checked watches", "parcels", report.ParcelCount, "failed", report.FailedCount, "alerts", report.AlertCount)
		}
		if errors.Is(runCtx.Err(), context.DeadlineExceeded) {
			return river.JobSnooze(0)
		}
		return err
	})
	registry.Schedule(pollInterval, checkArgs{})
}
