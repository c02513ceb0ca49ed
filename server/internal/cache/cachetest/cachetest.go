// Package cachetest gives a test its own cache table, which is much faster to create than a database.
package cachetest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lopin/internal/database"
	"lopin/internal/database/databasetest"
	"lopin/migrations"
)

// NewDB returns a connection whose only table is an empty cache_entries.
// The table is temporary, so the pool has one connection, and closing it drops the table.
func NewDB(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databasetest.GetServerURL(), 1)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })

	migration, err := migrations.Files.ReadFile("002_cache.sql")
	require.NoError(t, err)
	require.NoError(t, db.Exec("SET search_path = pg_temp; SET synchronous_commit = off").Error)
	require.NoError(t, db.Exec(string(migration)).Error)
	return db
}
