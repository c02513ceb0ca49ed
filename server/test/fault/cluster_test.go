package fault

import (
	"log/slog"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/relay"
	"lopin/dev/seed"
	"lopin/dev/standin"
	"lopin/dev/town"
	"lopin/internal/app"
	"lopin/internal/clock"
	"lopin/internal/config"
	"lopin/internal/database/databasetest"
	"lopin/test/apptest"
)

const (
	userEmail   = "requester@lopin.example"
	officeEmail = "sdif.ain@impots.example"
	// parcelID is in a commune whose office has officeEmail.
	parcelID = "01053000AD0048"
)

// cluster is two processes behind one database, and one user who has one credit.
type cluster struct {
	instances []*instance
	standIns  *standin.StandIns
	settings  map[string]string
	// services runs in the test's process to seed and inspect the database. It works no job.
	services *app.App
	token    string
	t        *testing.T
}

func startCluster(t *testing.T) *cluster {
	return newCluster(t, databasetest.NewURL(t), relay.Config{}).start()
}

func newCluster(t *testing.T, databaseURL string, relayConfig relay.Config) *cluster {
	standIns := startStandIns(t, relayConfig)
	c := &cluster{standIns: standIns, settings: apptest.NewEnvironment(standIns, databaseURL), t: t}
	c.services = openApp(t, c.settings, standIns)
	require.NoError(t, c.services.Offices.Import(t.Context()))

	seeder := seed.Seeder{App: c.services, StandIns: standIns, Clock: clock.System{}}
	credentials, err := seeder.CreateAccount(t.Context(), userEmail)
	require.NoError(t, err)
	c.token = credentials.Token
	return c
}

// startStandIns withholds the sales dataset, which the instances would otherwise import in every test.
func startStandIns(t *testing.T, relayConfig relay.Config) *standin.StandIns {
	standIns, err := standin.Start(clock.System{}, town.New(), relayConfig)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, standIns.Close()) })
	require.NoError(t, standIns.SetFailure("sales", standin.ServerError))
	return standIns
}

func openApp(t *testing.T, environment map[string]string, standIns *standin.StandIns) *app.App {
	settings, err := config.LoadServer(environment)
	require.NoError(t, err)
	opened, err := app.Open(t.Context(), settings, standIns.GetDependencies(slog.New(slog.DiscardHandler)))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, opened.Close()) })
	return opened
}

func (c *cluster) start() *cluster {
	c.instances = startInstances(c.t, c.settings)
	return c
}

// newClient returns the user's client of the instance at index.
func (c *cluster) newClient(index int) *apptest.Client {
	client := apptest.NewClient(c.t, c.instances[index].apiURL)
	client.Header.Set("Authorization", "Bearer "+c.token)
	return client
}

// lockTable blocks writes to table until unlock, which stops an instance at a known statement.
func (c *cluster) lockTable(table string) (unlock func()) {
	tx := c.services.DB.Begin()
	// The rollback fails when the test has stopped PostgreSQL, which also releases the lock.
	unlock = sync.OnceFunc(func() { tx.Rollback() })
	c.t.Cleanup(unlock)
	require.NoError(c.t, tx.Exec("LOCK TABLE "+table+" IN SHARE MODE").Error)
	return unlock
}

// waitForBlockedInstance returns the index of the instance that waits for the lock of lockTable.
func (c *cluster) waitForBlockedInstance(table string) int {
	var name string
	apptest.WaitUntil(c.t, apptest.WaitTimeout, "an instance writes to "+table, func() bool {
		require.NoError(c.t, c.services.DB.Raw(`
			SELECT application_name FROM pg_locks JOIN pg_stat_activity USING (pid)
			WHERE NOT granted AND datname = current_database() AND relation = to_regclass(?) LIMIT 1`, table,
		).Scan(&name).Error)
		return name != ""
	})
	return slices.IndexFunc(c.instances, func(candidate *instance) bool { return candidate.name == name })
}

// killBlockedInstance leaves the surviving instance at index 0.
func (c *cluster) killBlockedInstance(table string) {
	index := c.waitForBlockedInstance(table)
	c.instances[index].kill()
	c.instances = slices.Delete(c.instances, index, index+1)
}

func (c *cluster) sendReports() error {
	return c.standIns.Relay.SendReports(c.t.Context(), c.instances[0].apiURL+"/mail/reports")
}

func (c *cluster) hasLogged(text string) bool {
	return slices.ContainsFunc(c.instances, func(candidate *instance) bool { return strings.Contains(candidate.readLog(), text) })
}
