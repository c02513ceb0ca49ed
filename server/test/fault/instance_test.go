package fault

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/test/apptest"
)

// instance is a process that runs `lopin serve`.
type instance struct {
	// name is the application_name of its database connections.
	name       string
	apiURL     string
	metricsURL string
	command    *exec.Cmd
	logPath    string
	t          *testing.T
}

// newCommand inherits no variable, so the process reaches only what settings name.
func newCommand(settings map[string]string, args ...string) *exec.Cmd {
	command := exec.Command(binaryPath, args...)
	for name, value := range settings {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// startInstances starts two processes together, and returns once both listen.
func startInstances(t *testing.T, settings map[string]string) []*instance {
	instances := []*instance{startInstance(t, "first", settings), startInstance(t, "second", settings)}
	for _, started := range instances {
		started.apiURL = started.waitForURL("HTTP_ADDR")
		started.metricsURL = started.waitForURL("METRICS_ADDR")
	}
	return instances
}

func startInstance(t *testing.T, name string, settings map[string]string) *instance {
	logFile, err := os.Create(filepath.Join(t.TempDir(), name+".log"))
	require.NoError(t, err)
	command := newCommand(settings, "serve")
	command.Env = append(command.Env, "HTTP_ADDR=127.0.0.1:0", "LOG_LEVEL=debug", "PGAPPNAME="+name)
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(t, command.Start())

	started := &instance{name: name, command: command, logPath: logFile.Name(), t: t}
	t.Cleanup(func() {
		if command.ProcessState == nil {
			started.kill()
		}
		assert.NoError(t, logFile.Close())
		assert.NotContains(t, started.readLog(), "DATA RACE")
		if t.Failed() {
			t.Logf("log of the %s instance:\n%s", name, started.readLog())
		}
	})
	return started
}

func (i *instance) waitForURL(settingName string) string {
	pattern := regexp.MustCompile(`"setting":"` + settingName + `","address":"([^"]+)"`)
	var match []string
	apptest.WaitUntil(i.t, apptest.WaitTimeout, settingName+" is listening", func() bool {
		match = pattern.FindStringSubmatch(i.readLog())
		return match != nil
	})
	return "http://" + match[1]
}

func (i *instance) readLog() string {
	content, err := os.ReadFile(i.logPath)
	require.NoError(i.t, err)
	return string(content)
}

// kill sends SIGKILL, and fails the test if the process had already exited.
func (i *instance) kill() {
	assert.NoError(i.t, i.command.Process.Kill())
	assert.EqualError(i.t, i.command.Wait(), "signal: killed")
}
