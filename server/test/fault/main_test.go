// Package fault checks two instances behind one database while a process, PostgreSQL, SMTP or a provider fails.
//
// The build tag longfault adds the tests that wait for real timeouts or restart PostgreSQL.
package fault

import (
	"flag"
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
	// These tests mostly wait, so the core count is no useful default. Each holds up to 17 of PostgreSQL's 100 connections.
	if err := flag.Set("test.parallel", "4"); err != nil {
		log.Fatal(err)
	}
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
