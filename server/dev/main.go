// Command dev runs the production wiring with stand-ins for every outside service. It can never email an office.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"lopin/dev/control"
	"lopin/dev/relay"
	"lopin/dev/seed"
	"lopin/dev/standin"
	"lopin/dev/town"
	"lopin/internal/app"
)

// reportDelay leaves "Sent by email" on screen for a moment.
const reportDelay = 2 * time.Second

func main() {
	shouldReset := flag.Bool("reset", false, "empty the dev database first")
	flag.Parse()
	app.Main(func(ctx context.Context) error { return run(ctx, *shouldReset) })
}

func run(ctx context.Context, shouldReset bool) (err error) {
	dev, err := loadDevSettings()
	if err != nil {
		return err
	}
	if err := claimDatabase(ctx, dev.DatabaseURL, dev.ProviderMode); err != nil {
		return err
	}
	if shouldReset {
		if err := clearDatabase(ctx, dev.DatabaseURL, dev.ProviderMode); err != nil {
			return err
		}
	}

	clock := &control.Clock{}
	standIns, err := startStandIns(dev, clock)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, standIns.Close()) }()

	settings, err := dev.loadServerSettings(standIns)
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})))
	server, err := app.Open(ctx, settings, standIns.GetDependencies(slog.Default()))
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	server.Handler = allowBrowserPreview(server.Handler)

	seeder := seed.Seeder{App: server, StandIns: standIns, Clock: clock}
	if dev.ProviderMode == fakeMode {
		if err := seedOnce(ctx, seeder); err != nil {
			return fmt.Errorf("seed the database (run with -reset to start again): %w", err)
		}
		fmt.Printf("Test logins: %s (new account), %s (requests, watches and alerts)\n", seed.NewAccountEmail, seed.FilledAccountEmail)
	}
	fmt.Println("Sign-in codes are printed here.")

	controls := allowBrowserPreview(control.Controls{Seeder: seeder, Clock: clock}.NewHandler())
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Run(ctx) })
	group.Go(func() error { return app.Serve(ctx, "DEV_ADDR", dev.DevAddr, controls) })
	return group.Wait()
}

func startStandIns(dev devSettings, clock *control.Clock) (*standin.StandIns, error) {
	reportURL, err := dev.getReportURL()
	if err != nil {
		return nil, err
	}
	return standin.Start(clock, town.New(), relay.Config{
		ReportURL:   reportURL,
		ReportDelay: reportDelay,
		OnMessage:   func(message relay.Message) { fmt.Printf("Email to %s: %s\n", message.To, message.Subject) },
	})
}

func seedOnce(ctx context.Context, seeder seed.Seeder) error {
	_, err := seeder.FindUserID(ctx, seed.FilledAccountEmail)
	if err == nil {
		return seeder.ApplySeededChanges()
	}
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return err
	}
	if err := seeder.ImportData(ctx); err != nil {
		return err
	}
	return seeder.CreateFilledAccount(ctx)
}
