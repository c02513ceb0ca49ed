package sale

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/riverqueue/river"

	"lopin/internal/job"
)

type importArgs struct{}

func (importArgs) Kind() string { return "import_sales" }

func (s *Service) RegisterJobs(registry *job.Registry) {
	job.Register(registry, 2*time.Hour, func(ctx context.Context, _ *river.Job[importArgs]) error {
		release, err := s.ImportLatest(ctx, ImportOptions{})
		if errors.Is(err, ErrReleaseTooSmall) {
			// A retry would download the same files again.
			slog.ErrorContext(ctx, "sales release refused", "error", err)
			return river.JobCancel(err)
		}
		if err != nil {
			return fmt.Errorf("import sales: %w", err)
		}
		slog.InfoContext(ctx, "sales release is current", "releaseId", release.ID, "saleCount", release.SaleCount)
		return nil
	})
	registry.Schedule(24*time.Hour, importArgs{})
}
