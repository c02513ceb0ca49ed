// Package fault checks two instances behind one database while a process, PostgreSQL, SMTP or a provider fails.
//
// The build tag longfault adds the tests that wait for real timeouts or restart PostgreSQL.
package fault

import (
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"runtime/debug"
	"slices"
	"testing"
)

// binaryPath is the production binary, which TestMain builds.
var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "lopin-fault")
	if err != nil {
		log.Fatal(err)
	}
	defer func() { _ = os.RemoveAll(outputDirectory) }()

	binaryPath = filepath.Join(outputDirectory, "lopin")
	build := exec.Command("go", "build", fmt.Sprintf("-race=%t", hasRaceDetector()), "-ldflags=-s -w", "-o", binaryPath, "lopin/cmd/lopin")
	if output, err := build.CombinedOutput(); err != nil {
		log.Panicf("build cmd/lopin: %v\n%s", err, output)
	}
	m.Run()
}

func hasRaceDetector() bool {
	info, ok := debug.ReadBuildInfo()
	return ok && slices.Contains(info.Settings, debug.BuildSetting{Key: "-race", Value: "true"})
}
