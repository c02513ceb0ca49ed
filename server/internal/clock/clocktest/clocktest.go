// Package clocktest provides a clock that only moves when a test moves it.
package clocktest

import (
	"sync"
	"time"

	"lopin/internal/clock"
)

type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// New returns a clock set to noon on 15 January 2027, in Paris.
func New() *Clock {
	return &Clock{now: time.Date(2027, time.January, 15, 12, 0, 0, 0, clock.Paris)}
}

func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}
