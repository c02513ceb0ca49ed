package sale

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"golang.org/x/sync/errgroup"

	"lopin/internal/database"
)

const (
	// minSizePercent refuses a release that lacks one of its five yearly files.
	minSizePercent = 85
	// lockRetryDelay lets readers through between two attempts to swap the tables.
	lockRetryDelay       = 2 * time.Second
	lockNotAvailableCode = "55P03"
)

// The connection check, which PostgreSQL lacks on Windows, aborts the index build of a killed import.
// The next import waits just long enough for that.
const acquireImportLock = `
	DO $$ BEGIN
		SET LOCAL client_connection_check_interval = '500ms';
	EXCEPTION WHEN invalid_parameter_value THEN NULL;
	END $$;
	SET LOCAL lock_timeout = '2s';
	SELECT pg_advisory_xact_lock(hashtext('import_sales'))`

// The files are in date order, which scatters a neighbourhood over thousands of table pages.
// The GiST index is built in spatial order and includes every column, so a search reads a few dozen pages.
const createIndexes = `
	SET LOCAL maintenance_work_mem = '128MB';
	CREATE INDEX ON sold_parcels_next USING gist (location)
		INCLUDE (sale_id, price_eur, date, built_area_m2, land_area_m2, price_per_m2, unit_count, type, parcel_id)
		WITH (fillfactor = 100);
	CREATE INDEX ON sold_parcels_next (parcel_id) WITH (fillfactor = 100);
	ANALYZE sold_parcels_next`

// Readers queue behind a waiting DROP, so it has a short lock timeout in case something, such as a backup, holds the table.
const swapTables = `
	SET LOCAL lock_timeout = '500ms';
	DROP TABLE sold_parcels;
	ALTER TABLE sold_parcels_next RENAME TO sold_parcels`

// importRelease does everything in one transaction, so a failed or killed import leaves nothing behind.
func (s *Service) importRelease(ctx context.Context, version string, files []file, options ImportOptions) (release Release, err error) {
	if options.OnProgress == nil {
		options.OnProgress = func(Progress) {}
	}
	err = database.WithPgxConn(ctx, s.DB, func(conn *pgx.Conn) error {
		return pgx.BeginFunc(ctx, conn, func(tx pgx.Tx) error {
			current, err := lockCurrentRelease(ctx, tx)
			if err != nil {
				return err
			}
			if version != "" && version == current.Version && !options.Force {
				release = current
				return nil
			}

			encoded, err := copyFiles(ctx, tx, files, options.OnProgress)
			if err != nil {
				return err
			}
			if encoded.saleCount*100 < current.SaleCount*minSizePercent && !options.Force {
				return fmt.Errorf("%w (%d sales against %d): run import-sales with --force to accept it",
					ErrReleaseTooSmall, encoded.saleCount, current.SaleCount)
			}
			options.OnProgress(Progress{SaleCount: encoded.saleCount})
			if _, err := tx.Exec(ctx, createIndexes); err != nil {
				return fmt.Errorf("index sales: %w", err)
			}
			release = Release{Version: version, SaleCount: encoded.saleCount, ImportedAt: s.Clock.Now()}
			if err := insertRelease(ctx, tx, &release, encoded.computeCoverage()); err != nil {
				return fmt.Errorf("record sales release: %w", err)
			}
			return swapInNextTable(ctx, tx)
		})
	})
	switch {
	case err == nil:
		return release, nil
	case ctx.Err() != nil:
		// err is only a consequence, such as a closed pipe.
		return Release{}, fmt.Errorf("sales import interrupted: %w", ctx.Err())
	default:
		return Release{}, err
	}
}

// lockCurrentRelease excludes other imports. It returns the zero Release before the first import.
func lockCurrentRelease(ctx context.Context, tx pgx.Tx) (Release, error) {
	_, err := tx.Exec(ctx, acquireImportLock)
	if isLockTimeout(err) {
		return Release{}, ErrImportRunning
	}
	if err != nil {
		return Release{}, fmt.Errorf("acquire sales import lock: %w", err)
	}
	var release Release
	err = tx.QueryRow(ctx, "SELECT id, version, sale_count, imported_at FROM sale_releases ORDER BY id DESC LIMIT 1").
		Scan(&release.ID, &release.Version, &release.SaleCount, &release.ImportedAt)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return Release{}, fmt.Errorf("load sales release: %w", err)
	}
	return release, nil
}

// copyFiles streams files into the new table sold_parcels_next.
func copyFiles(ctx context.Context, tx pgx.Tx, files []file, onProgress func(Progress)) (*encoder, error) {
	if _, err := tx.Exec(ctx, "CREATE TABLE sold_parcels_next (LIKE sold_parcels)"); err != nil {
		return nil, fmt.Errorf("create sales table: %w", err)
	}
	reader, writer := io.Pipe()
	encoded := &encoder{output: bufio.NewWriterSize(writer, 64<<10), onProgress: onProgress, extents: map[string][]extent{}}

	// The side that fails first gives the error; closing the pipe then stops the other side.
	group, groupCtx := errgroup.WithContext(ctx)
	stop := context.AfterFunc(groupCtx, func() { writer.CloseWithError(groupCtx.Err()) })
	defer stop()
	group.Go(func() error {
		if err := encoded.encodeFiles(files); err != nil {
			return err
		}
		return writer.Close()
	})
	group.Go(func() error {
		// FREEZE marks the pages as visible to all, which an index-only scan needs. pgx's own CopyFrom lacks it.
		if _, err := tx.Conn().PgConn().CopyFrom(ctx, reader, "COPY sold_parcels_next ("+copyColumns+") FROM STDIN (FREEZE)"); err != nil {
			return fmt.Errorf("copy sales: %w", err)
		}
		return nil
	})
	return encoded, group.Wait()
}

func insertRelease(ctx context.Context, tx pgx.Tx, release *Release, coverage map[string]Period) error {
	batch := &pgx.Batch{}
	batch.Queue("INSERT INTO sale_releases (version, sale_count, imported_at) VALUES ($1, $2, $3) RETURNING id",
		release.Version, release.SaleCount, release.ImportedAt,
	).QueryRow(func(row pgx.Row) error { return row.Scan(&release.ID) })
	batch.Queue("DELETE FROM sale_coverages")
	for departmentCode, period := range coverage {
		batch.Queue("INSERT INTO sale_coverages VALUES ($1, $2, $3)", departmentCode, period.Start, period.End)
	}
	return tx.SendBatch(ctx, batch).Close()
}

func swapInNextTable(ctx context.Context, tx pgx.Tx) error {
	for {
		err := pgx.BeginFunc(ctx, tx, func(savepoint pgx.Tx) error {
			_, err := savepoint.Exec(ctx, swapTables)
			return err
		})
		if err == nil {
			return nil
		}
		if !isLockTimeout(err) {
			return fmt.Errorf("swap sales tables: %w", err)
		}
		select {
		case <-time.After(lockRetryDelay):
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}

func isLockTimeout(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == lockNotAvailableCode
}
