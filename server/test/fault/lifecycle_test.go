package fault

import (
	"io"
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/relay"
	"lopin/internal/database/databasetest"
	"lopin/test/apptest"
)

// fetchURL returns a status of 0 when no response comes.
func fetchURL(url string) (status int, body string) {
	response, err := http.Get(url)
	if err != nil {
		return 0, ""
	}
	defer response.Body.Close()
	content, _ := io.ReadAll(response.Body)
	return response.StatusCode, string(content)
}

func waitForStatus(t *testing.T, url string, expected int) {
	apptest.WaitUntil(t, apptest.WaitTimeout, url+" has the expected status", func() bool {
		status, _ := fetchURL(url)
		return status == expected
	})
}

func TestTwoInstancesStartTogetherOnAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.NewURL(t)
	require.NoError(t, databasetest.Open(t, databaseURL).Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)

	instances := startInstances(t, apptest.NewEnvironment(startStandIns(t, relay.Config{}), databaseURL))

	for _, started := range instances {
		response := apptest.NewClient(t, started.apiURL).Post("/auth/code", map[string]string{"email": userEmail})
		assert.Equal(t, http.StatusNoContent, response.Status)
	}
}

func TestSIGTERMLetsARequestInFlightFinish(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	body := newSubmitBody()
	unlock := c.lockTable("request_forms")
	status := c.submitInBackground(body)
	stopping := c.instances[c.waitForBlockedInstance("request_forms")]

	require.NoError(t, stopping.command.Process.Signal(syscall.SIGTERM))
	waitForStatus(t, stopping.apiURL+"/healthz", 0)
	unlock()

	assert.Equal(t, http.StatusCreated, <-status)
	assert.NoError(t, stopping.command.Wait())
	c.instances = c.instances[1:]
	// The replay returns the stored request.
	c.waitUntilSent(submit(c.newClient(0), body), apptest.WaitTimeout)
	c.assertOutcome(outcome{Statuses: []string{"submitted"}, EmailCount: 1})
}

func TestMetrics(t *testing.T) {
	t.Parallel()
	first := startCluster(t).instances[0]

	apiStatus, _ := fetchURL(first.apiURL + "/metrics")
	_, metrics := fetchURL(first.metricsURL + "/metrics")

	t.Run("are not served on the API's address", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, apiStatus)
	})
	t.Run("count a request by route and status", func(t *testing.T) {
		assert.Contains(t, metrics, `lopin_http_request_duration_seconds_count{route="unknown",status="404"} 1`)
	})
	t.Run("give the age of each import, or NaN before the first", func(t *testing.T) {
		assert.Regexp(t, `lopin_office_import_age_seconds \d`, metrics)
		assert.Contains(t, metrics, "lopin_sales_import_age_seconds NaN")
	})
}

func TestCommandPrintsItsResultOnStandardOutput(t *testing.T) {
	t.Parallel()

	output, err := newCommand(map[string]string{"DATABASE_URL": databasetest.NewURL(t)}, "migrate").Output()

	require.NoError(t, err)
	assert.Equal(t, "The database is up to date.\n", string(output))
}
