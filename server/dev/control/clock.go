package control

import (
	"sync/atomic"
	"time"

	"lopin/internal/clock"
)

// Clock runs at the system's pace, from a date that a control can move.
type Clock struct {
	offset atomic.Int64
}

func (c *Clock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offset.Load()))
}

func (c *Clock) set(now time.Time) {
	c.offset.Store(int64(time.Until(now).Truncate(time.Microsecond)))
}
