// Package clock provides the injected time source and the French calendar.
package clock

import (
	"time"
	_ "time/tzdata" // Minimal container images have no time zone database.
)

type Clock interface {
	Now() time.Time
}

type System struct{}

// Now has the microsecond precision of PostgreSQL, so a time is equal to its stored copy.
func (System) Now() time.Time {
	return time.Now().Truncate(time.Microsecond)
}

// Paris is the time zone of calendar months, deadlines and printed dates.
var Paris = mustLoadLocation("Europe/Paris")

// GetStartOfDay returns the first instant of the Paris day that contains t.
func GetStartOfDay(t time.Time) time.Time {
	year, month, day := t.In(Paris).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Paris)
}

// GetStartOfMonth returns the first instant of the Paris month that contains t.
func GetStartOfMonth(t time.Time) time.Time {
	year, month, _ := t.In(Paris).Date()
	return time.Date(year, month, 1, 0, 0, 0, 0, Paris)
}

// GetEndOfMonth returns the first instant after the Paris month that contains t.
func GetEndOfMonth(t time.Time) time.Time {
	return GetStartOfMonth(t).AddDate(0, 1, 0)
}

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}
