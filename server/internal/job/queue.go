// Package job runs background work on River, whose queue is a PostgreSQL table shared by all instances.
//
// Arguments hold IDs only. A job about a user has a "userId" argument, which account deletion matches.
package job

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"gorm.io/gorm"
)

// Queue inserts jobs. It works none, so services can hold it before their workers are registered.
type Queue struct {
	client *river.Client[*sql.Tx]
}

func NewQueue(db *gorm.DB) (*Queue, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	client, err := river.NewClient(riverdatabasesql.New(pool), &river.Config{})
	if err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}
	return &Queue{client: client}, nil
}

// Enqueue inserts a job in the GORM transaction tx, so the job exists only if tx commits. options may be nil.
func (q *Queue) Enqueue(ctx context.Context, tx *gorm.DB, args river.JobArgs, options *river.InsertOpts) error {
	sqlTx, ok := tx.Statement.ConnPool.(*sql.Tx)
	if !ok {
		return fmt.Errorf("enqueue %s job: tx is not a transaction", args.Kind())
	}
	if _, err := q.client.InsertTx(ctx, sqlTx, args, options); err != nil {
		return fmt.Errorf("enqueue %s job: %w", args.Kind(), err)
	}
	return nil
}
