package apptest

import (
	"testing"
	"time"
)

const (
	// WaitTimeout exceeds the duration of any job that is due at once.
	WaitTimeout  = time.Minute
	pollInterval = 50 * time.Millisecond
)

// WaitUntil polls on the test's goroutine, unlike require.Eventually, so condition may call require.
func WaitUntil(t testing.TB, timeout time.Duration, description string, condition func() bool) {
	t.Helper()
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for deadline := time.Now().Add(timeout); !condition(); <-ticker.C {
		if time.Now().After(deadline) {
			t.Fatalf("timed out after %s waiting until %s", timeout, description)
		}
	}
}
