package job

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"gorm.io/gorm"
)

// StartWorkers works the jobs of registry until ctx is cancelled. waitForStop blocks until the last one has then finished.
func StartWorkers(ctx context.Context, db *gorm.DB, databaseURL string, registry *Registry) (waitForStop func(), err error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	// database/sql cannot LISTEN, and without it a new job waits for the next poll.
	listenerPool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("create listener pool: %w", err)
	}

	client, err := river.NewClient(riverdatabasesql.NewWithPgxListener(pool, listenerPool), &river.Config{
		Logger:       slog.Default(),
		Workers:      registry.workers,
		PeriodicJobs: registry.periodicJobs,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: 8},
			batchQueue:         {MaxWorkers: 3},
		},
		// A job of a killed instance runs again after this delay, or after its own timeout if that is longer.
		RescueStuckJobsAfter: 2 * time.Minute,
		SoftStopTimeout:      10 * time.Second,
	})
	if err != nil {
		listenerPool.Close()
		return nil, fmt.Errorf("create job client: %w", err)
	}
	if err := client.Start(ctx); err != nil {
		listenerPool.Close()
		return nil, fmt.Errorf("start job client: %w", err)
	}
	return func() {
		<-client.Stopped()
		listenerPool.Close()
	}, nil
}
