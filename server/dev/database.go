package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"lopin/internal/database"
)

// claimDatabase creates the database at url if it is missing, and marks it as this provider mode's when it is empty.
// It refuses any other database: the fakes would overwrite its data, and the relay would discard its queued emails.
func claimDatabase(ctx context.Context, url, providerMode string) error {
	config, err := database.ParseURL(url)
	if err != nil {
		return err
	}
	if err := createDatabaseIfMissing(ctx, config); err != nil {
		return err
	}
	return withConnection(ctx, config, func(connection *pgx.Conn) error {
		expectedMark := "Lopin dev, PROVIDER_MODE=" + providerMode
		var mark string
		var hasTables bool
		err := connection.QueryRow(ctx, `SELECT
			coalesce(obj_description(to_regclass('dev_marker')), ''),
			EXISTS (SELECT FROM pg_tables WHERE schemaname = 'public')`).Scan(&mark, &hasTables)
		switch {
		case err != nil || mark == expectedMark:
			return err
		case hasTables:
			return fmt.Errorf("database %s was not initialized by the dev server with PROVIDER_MODE=%s: point DATABASE_URL at a new or empty one", config.Database, providerMode)
		}
		_, err = connection.Exec(ctx, "CREATE TABLE dev_marker (); COMMENT ON TABLE dev_marker IS '"+expectedMark+"'")
		return err
	})
}

// clearDatabase empties a claimed database.
func clearDatabase(ctx context.Context, url, providerMode string) error {
	config, err := database.ParseURL(url)
	if err != nil {
		return err
	}
	err = withConnection(ctx, config, func(connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
		return err
	})
	if err != nil {
		return fmt.Errorf("clear database %s: %w", config.Database, err)
	}
	return claimDatabase(ctx, url, providerMode)
}

func createDatabaseIfMissing(ctx context.Context, config *pgx.ConnConfig) error {
	maintenanceConfig := config.Copy()
	maintenanceConfig.Database = "postgres"
	return withConnection(ctx, maintenanceConfig, func(connection *pgx.Conn) error {
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", config.Database).Scan(&exists)
		if err != nil || exists {
			return err
		}
		if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize()); err != nil {
			return fmt.Errorf("create database %s, or give DATABASE_URL a role that may: %w", config.Database, err)
		}
		return nil
	})
}

func withConnection(ctx context.Context, config *pgx.ConnConfig, use func(*pgx.Conn) error) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return database.WrapConnectError(err)
	}
	return errors.Join(use(connection), connection.Close(ctx))
}
