package main

import (
	"encoding/json"

	"github.com/spf13/cobra"

	"lopin/internal/app"
	"lopin/internal/office"
)

func newImportOfficesCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "import-offices",
		Short: "Import the land-tax offices from the national directory",
		Args:  cobra.NoArgs,
		RunE: withDataServices(func(command *cobra.Command, _ []string, services *app.DataServices) error {
			if err := services.Offices.Import(command.Context()); err != nil {
				return err
			}
			command.Println("The offices are imported.")
			return nil
		}),
	}
}

func newOfficeOverrideCommand() *cobra.Command {
	command := &cobra.Command{Use: "office-override", Short: "Correct the directory's entry for an office"}
	command.AddCommand(
		newSetOverrideCommand(),
		&cobra.Command{
			Use:   "delete OFFICE_ID",
			Short: "Use the directory's values again",
			Args:  cobra.ExactArgs(1),
			RunE: withDataServices(func(command *cobra.Command, args []string, services *app.DataServices) error {
				return services.Offices.DeleteOverride(command.Context(), args[0])
			}),
		},
		&cobra.Command{
			Use:   "list",
			Short: "Print the overrides as JSON",
			Args:  cobra.NoArgs,
			RunE: withDataServices(func(command *cobra.Command, _ []string, services *app.DataServices) error {
				overrides, err := services.Offices.ListOverrides(command.Context())
				if err != nil {
					return err
				}
				return json.NewEncoder(command.OutOrStdout()).Encode(overrides)
			}),
		},
	)
	return command
}

func newSetOverrideCommand() *cobra.Command {
	var email, postalAddress string
	command := &cobra.Command{
		Use:   "set OFFICE_ID",
		Short: "Replace the email or postal address of an office",
		Args:  cobra.ExactArgs(1),
		RunE: withDataServices(func(command *cobra.Command, args []string, services *app.DataServices) error {
			override := office.Override{OfficeID: args[0]}
			if command.Flags().Changed("email") {
				override.Email = &email
			}
			if command.Flags().Changed("postal-address") {
				override.PostalAddress = &postalAddress
			}
			return services.Offices.SetOverride(command.Context(), override)
		}),
	}
	command.Flags().StringVar(&email, "email", "", "email address; an empty value sends the office's requests by post")
	command.Flags().StringVar(&postalAddress, "postal-address", "", "envelope lines, separated by line feeds")
	command.MarkFlagsOneRequired("email", "postal-address")
	return command
}
