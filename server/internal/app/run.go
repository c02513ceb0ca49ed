package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"lopin/internal/job"
	"lopin/internal/purge"
)

// shutdownTimeout lets the slowest request finish.
const shutdownTimeout = 15 * time.Second

// Run serves the API and the metrics, and works jobs, until ctx is cancelled. It then lets the work in progress finish.
func (a *App) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	// A database failure during this step ends the process, so the instance must not report ready before it.
	waitForWorkers, err := a.StartWorkers(ctx)
	if err != nil {
		return err
	}
	defer waitForWorkers()

	group.Go(func() error { return Serve(ctx, "HTTP_ADDR", a.settings.HTTPAddr, a.Handler) })
	group.Go(func() error { return Serve(ctx, "METRICS_ADDR", a.settings.MetricsAddr, a.Metrics.Handler()) })
	group.Go(func() error {
		// Everything but submitting works without the template, and the next submit tries again.
		if err := a.Forms.Prepare(ctx); err != nil && ctx.Err() == nil {
			slog.Error("prepare the form template: check FORM_TEMPLATE_URL or set FORM_TEMPLATE_PATH", "error", err)
		}
		return nil
	})
	return group.Wait()
}

// StartWorkers calls job.StartWorkers with every job of the server.
func (a *App) StartWorkers(ctx context.Context) (waitForStop func(), err error) {
	registry := job.NewRegistry()
	a.Requests.RegisterJobs(registry)
	a.Push.RegisterJobs(registry)
	a.Offices.RegisterJobs(registry)
	a.Sales.RegisterJobs(registry)
	a.Watches.RegisterJobs(registry)
	(&purge.Service{DB: a.DB, Clock: a.clock}).RegisterJobs(registry)
	return job.StartWorkers(ctx, a.DB, a.settings.DatabaseURL, registry)
}

// Serve listens on address until ctx is cancelled. settingName tells the operator what to change on failure.
func Serve(ctx context.Context, settingName, address string, handler http.Handler) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("cannot listen: free the port or change %s: %w", settingName, err)
	}
	slog.Info("listening", "setting", settingName, "address", listener.Addr().String())
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 5 * time.Second,
		ReadTimeout:       15 * time.Second,
		WriteTimeout:      time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()

	select {
	case err := <-failure:
		return err
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return errors.Join(server.Shutdown(shutdownCtx), server.Close())
	}
}
