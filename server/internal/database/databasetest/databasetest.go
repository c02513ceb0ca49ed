// Package databasetest gives each test its own migrated PostgreSQL database.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lopin/internal/database"
	"lopin/migrations"
)

const (
	defaultURL = "postgres://postgres:postgres@127.0.0.1:5432/postgres?sslmode=disable"
	// Parallel tests share PostgreSQL's default of 100 connections.
	maxConnections = 5
)

// New returns a connection to a new database, which is dropped when the test passes.
func New(t testing.TB) *gorm.DB {
	t.Helper()
	return Open(t, NewURL(t))
}

// Open connects to databaseURL until the end of the test.
func Open(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL, maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}

// GetServerURL returns TEST_DATABASE_URL, or the URL of a local server.
func GetServerURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultURL)
}

// NewURL creates a database on the server at GetServerURL and returns its URL.
func NewURL(t testing.TB) string {
	t.Helper()
	server, err := url.Parse(GetServerURL())
	require.NoError(t, err, "TEST_DATABASE_URL is not a URL")
	password, _ := server.User.Password()
	options := server.Query()
	// A test database need not survive a crash, so a commit does not wait for the disk.
	options.Set("synchronous_commit", "off")
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Hostname(),
		Port:                      cmp.Or(server.Port(), "5432"),
		User:                      server.User.Username(),
		Password:                  password,
		Database:                  strings.TrimPrefix(server.Path, "/"),
		Options:                   options.Encode(),
		TestRole:                  &pgtestdb.Role{Username: server.User.Username(), Password: password},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
