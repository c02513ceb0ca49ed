package main

import (
	"github.com/spf13/cobra"

	"lopin/internal/app"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the database migrations, as every other command does first",
		Args:  cobra.NoArgs,
		RunE: withDataServices(func(command *cobra.Command, _ []string, _ *app.DataServices) error {
			command.Println("The database is up to date.")
			return nil
		}),
	}
}
