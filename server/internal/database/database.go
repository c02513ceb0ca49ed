// Package database opens and migrates PostgreSQL.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const connectTimeout = 5 * time.Second

// ParseURL parses the value of DATABASE_URL.
func ParseURL(url string) (*pgx.ConnConfig, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		// The parser's error can quote the password.
		return nil, errors.New("DATABASE_URL is not a PostgreSQL URL: expected postgres://user:password@host:port/database")
	}
	config.ConnectTimeout = connectTimeout
	return config, nil
}

// Open connects to the database at url, with a pool of at most maxConnections.
func Open(ctx context.Context, url string, maxConnections int) (*gorm.DB, error) {
	config, err := ParseURL(url)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*config)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(time.Minute)

	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(WrapConnectError(err), pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints query arguments, which hold personal data.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
		DisableAutomaticPing:   true,
	})
}

func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// WithPgxConn calls use with a connection of the pool, for the features that database/sql lacks, such as COPY.
func WithPgxConn(ctx context.Context, db *gorm.DB, use func(*pgx.Conn) error) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	connection, err := pool.Conn(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	defer connection.Close()
	return connection.Raw(func(driverConnection any) error {
		return use(driverConnection.(*stdlib.Conn).Conn())
	})
}
