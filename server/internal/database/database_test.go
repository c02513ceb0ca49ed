package database_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/database"
	"lopin/internal/database/databasetest"
)

func TestTwoInstancesMigrateAnEmptyDatabaseTogether(t *testing.T) {
	databaseURL := databasetest.NewURL(t)
	db := databasetest.Open(t, databaseURL)
	require.NoError(t, db.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)

	var instances sync.WaitGroup
	for range 2 {
		pool, err := databasetest.Open(t, databaseURL).DB()
		require.NoError(t, err)
		instances.Go(func() { assert.NoError(t, database.Migrate(t.Context(), pool)) })
	}
	instances.Wait()

	assert.True(t, db.Migrator().HasTable("requests"))
}

func TestMalformedURLIsRefusedWithoutItsPassword(t *testing.T) {
	_, err := database.Open(t.Context(), "postgres://lopin:hunter2@host:port/lopin", 1)
	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}
