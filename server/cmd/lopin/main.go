// Command lopin is the production server and its maintenance commands.
package main

import (
	"errors"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"lopin/internal/app"
	"lopin/internal/clock"
	"lopin/internal/config"
)

func main() {
	root := &cobra.Command{
		Use:               "lopin",
		Short:             "Lopin's server. Settings come from the environment.",
		SilenceUsage:      true,
		SilenceErrors:     true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	// Cobra prints to standard error by default.
	root.SetOut(os.Stdout)
	root.AddCommand(
		newServeCommand(),
		newMigrateCommand(),
		newImportOfficesCommand(),
		newImportSalesCommand(),
		newOfficeOverrideCommand(),
		newCheckWatchesCommand(),
	)
	app.Main(root.ExecuteContext)
}

// withDataServices builds the RunE of a maintenance command, which needs only DATABASE_URL.
func withDataServices(run func(command *cobra.Command, args []string, services *app.DataServices) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, args []string) error {
		settings, err := config.LoadData(env.ToMap(os.Environ()))
		if err != nil {
			return err
		}
		services, err := app.OpenDataServices(command.Context(), settings, clock.System{})
		if err != nil {
			return err
		}
		return errors.Join(run(command, args, services), services.Close())
	}
}
