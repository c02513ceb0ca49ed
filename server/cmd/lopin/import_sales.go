package main

import (
	"github.com/spf13/cobra"

	"lopin/internal/app"
	"lopin/internal/sale"
)

func newImportSalesCommand() *cobra.Command {
	var options sale.ImportOptions
	command := &cobra.Command{
		Use:   "import-sales [FILE...]",
		Short: "Replace all sales with those of the published release, or of local .csv or .csv.gz files",
		RunE: withDataServices(func(command *cobra.Command, paths []string, services *app.DataServices) (err error) {
			options.OnProgress = func(progress sale.Progress) { printProgress(command, progress) }
			var release sale.Release
			if len(paths) == 0 {
				release, err = services.Sales.ImportLatest(command.Context(), options)
			} else {
				release, err = services.Sales.ImportFiles(command.Context(), paths, options)
			}
			if err != nil {
				return err
			}
			command.Printf("Release %d is current, with %d sales.\n", release.ID, release.SaleCount)
			return nil
		}),
	}
	command.Flags().BoolVar(&options.Force, "force", false, "import a release that is much smaller than the current one, or is the current one")
	return command
}

func printProgress(command *cobra.Command, progress sale.Progress) {
	if progress.FileName == "" {
		command.PrintErrf("Indexing %d sales\n", progress.SaleCount)
	} else {
		command.PrintErrf("%s: %d sales read in total\n", progress.FileName, progress.SaleCount)
	}
}
