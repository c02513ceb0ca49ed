// Package sampletest locates the recorded provider responses and official files that some tests read.
package sampletest

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// GetPath returns the path of name under SAMPLES_DIR, and skips the test when that variable is unset.
func GetPath(t testing.TB, name string) string {
	t.Helper()
	directory := os.Getenv("SAMPLES_DIR")
	if directory == "" {
		t.Skip("SAMPLES_DIR is unset")
	}
	return filepath.Join(directory, name)
}

// Read returns the content of the file at GetPath.
func Read(t testing.TB, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(GetPath(t, name))
	require.NoError(t, err)
	return content
}
