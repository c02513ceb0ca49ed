//go:build longfault && unix

package fault

import (
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/relay"
	"lopin/test/apptest"
)

// postgres is a PostgreSQL server that belongs to one test.
type postgres struct {
	address       string
	binDirectory  string
	dataDirectory string
	t             *testing.T
}

func startPostgres(t *testing.T) postgres {
	binDirectory, err := exec.Command("pg_config", "--bindir").Output()
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	// The postgres user cannot enter t.TempDir.
	dataDirectory, err := os.MkdirTemp("", "lopin-postgres")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, os.RemoveAll(dataDirectory)) })
	if os.Geteuid() == 0 {
		require.NoError(t, exec.Command("chown", "postgres", dataDirectory).Run())
	}

	p := postgres{address: listener.Addr().String(), binDirectory: strings.TrimSpace(string(binDirectory)), dataDirectory: dataDirectory, t: t}
	p.runProgram("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync")
	p.start()
	t.Cleanup(func() {
		if _, err := os.Stat(filepath.Join(dataDirectory, "postmaster.pid")); err == nil {
			p.stop("immediate")
		}
	})
	return p
}

func (p postgres) getURL() string {
	return "postgres://postgres@" + p.address + "/postgres?sslmode=disable"
}

func (p postgres) start() {
	host, port, _ := net.SplitHostPort(p.address)
	p.runProgram("pg_ctl", "start", "--log=server.log", "--options=-h "+host+" -p "+port+" -c unix_socket_directories= -c fsync=off")
}

// stop takes a shutdown mode of pg_ctl: "fast" is a clean restart and "immediate" is a crash.
func (p postgres) stop(mode string) {
	p.runProgram("pg_ctl", "stop", "--mode="+mode)
}

func (p postgres) runProgram(name string, args ...string) {
	line := append([]string{filepath.Join(p.binDirectory, name), "--pgdata=" + p.dataDirectory}, args...)
	// PostgreSQL refuses to run as root.
	if os.Geteuid() == 0 {
		line = append([]string{"runuser", "-u", "postgres", "--"}, line...)
	}
	command := exec.Command(line[0], line[1:]...)
	command.Dir = p.dataDirectory
	output, err := command.CombinedOutput()
	require.NoError(p.t, err, string(output))
}

func (c *cluster) waitForReadiness(expectedStatus int) {
	for _, running := range c.instances {
		waitForStatus(c.t, running.apiURL+"/readyz", expectedStatus)
	}
}

func TestReadinessFollowsTheDatabase(t *testing.T) {
	t.Parallel()
	server := startPostgres(t)
	c := newCluster(t, server.getURL(), relay.Config{}).start()
	c.waitForReadiness(http.StatusNoContent)

	server.stop("fast")

	c.waitForReadiness(http.StatusServiceUnavailable)
	assert.Equal(t, http.StatusNoContent, c.newClient(0).Get("/healthz").Status)
	// A 401 would sign the user out.
	c.newClient(0).Get("/me").RequireRefusal(http.StatusServiceUnavailable, "service_unavailable")
	server.start()
	c.waitForReadiness(http.StatusNoContent)
}

func TestSubmitInterruptedByADatabaseCrashCanBeRepeated(t *testing.T) {
	t.Parallel()
	server := startPostgres(t)
	c := newCluster(t, server.getURL(), relay.Config{}).start()
	body := newSubmitBody()
	c.lockTable("request_forms")
	status := c.submitInBackground(body)
	c.waitForBlockedInstance("request_forms")

	server.stop("immediate")
	assert.Equal(t, http.StatusServiceUnavailable, <-status)
	server.start()

	c.waitForReadiness(http.StatusNoContent)
	c.assertOutcome(outcome{CreditCount: 1})
	c.waitUntilSent(submit(c.newClient(1), body), apptest.WaitTimeout)
	c.assertOutcome(outcome{Statuses: []string{"submitted"}, EmailCount: 1})
}

func TestSendInterruptedByADatabaseRestartIsNotRepeated(t *testing.T) {
	t.Parallel()
	server := startPostgres(t)
	c, path, _ := startWithUnrecordedSend(t, server.getURL())
	c.waitForBlockedInstance("requests")

	server.stop("immediate")
	c.waitForReadiness(http.StatusServiceUnavailable)
	server.start()

	c.waitForReadiness(http.StatusNoContent)
	c.waitUntilSent(path, rescueTimeout)
	c.assertOutcome(outcome{Statuses: []string{"submitted"}, EmailCount: 1})
}
