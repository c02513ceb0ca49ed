package main

import (
	"errors"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"lopin/internal/app"
	"lopin/internal/config"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Migrate the database, then serve the API and work jobs",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadServer(env.ToMap(os.Environ()))
			if err != nil {
				return err
			}
			logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
			slog.SetDefault(logger)
			server, err := app.Open(command.Context(), settings, app.NewProductionDependencies(logger))
			if err != nil {
				return err
			}
			return errors.Join(server.Run(command.Context()), server.Close())
		},
	}
}
