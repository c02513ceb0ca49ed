package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"lopin/internal/app"
)

func newCheckWatchesCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "check-watches",
		Short: "Check every watched parcel now. A running server sends the notifications",
		Args:  cobra.NoArgs,
		RunE: withDataServices(func(command *cobra.Command, _ []string, services *app.DataServices) error {
			report, err := services.Watches.CheckAll(command.Context())
			if err != nil {
				return err
			}
			command.Printf("Checked %d parcels and created %d alerts.\n", report.ParcelCount, report.AlertCount)
			if report.FailedCount > 0 {
				return fmt.Errorf("the check of %d parcels failed", report.FailedCount)
			}
			return nil
		}),
	}
}
