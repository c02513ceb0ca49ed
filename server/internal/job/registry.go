package job

import (
	"context"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"
)

// batchQueue takes imports and other long jobs, so that they never delay an email.
const batchQueue = "batch"

// Registry collects the workers and schedules of the domain packages.
type Registry struct {
	workers      *river.Workers
	periodicJobs []*river.PeriodicJob
}

func NewRegistry() *Registry {
	return &Registry{workers: river.NewWorkers()}
}

// Register makes work the worker of jobs with arguments T. Its context is cancelled after timeout.
func Register[T river.JobArgs](registry *Registry, timeout time.Duration, work func(context.Context, *river.Job[T]) error) {
	river.AddWorker(registry.workers, &worker[T]{timeout: timeout, work: work})
}

// Schedule enqueues args on batchQueue at start-up and then at every interval, unless such a job is unfinished.
// River's timer restarts with the process, so the worker itself decides whether its work is due.
func (r *Registry) Schedule(interval time.Duration, args river.JobArgs) {
	options := &river.InsertOpts{
		Queue:       batchQueue,
		MaxAttempts: 5,
		UniqueOpts: river.UniqueOpts{ByState: []rivertype.JobState{
			rivertype.JobStateAvailable, rivertype.JobStatePending, rivertype.JobStateRetryable,
			rivertype.JobStateRunning, rivertype.JobStateScheduled,
		}},
	}
	r.periodicJobs = append(r.periodicJobs, river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return args, options },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

type worker[T river.JobArgs] struct {
	river.WorkerDefaults[T]
	timeout time.Duration
	work    func(context.Context, *river.Job[T]) error
}

func (w *worker[T]) Timeout(*river.Job[T]) time.Duration { return w.timeout }

func (w *worker[T]) Work(ctx context.Context, job *river.Job[T]) error { return w.work(ctx, job) }
