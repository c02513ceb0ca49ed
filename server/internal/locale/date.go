package locale

import (
	"fmt"
	"strconv"
	"time"
)

var frenchMonthNames = [...]string{
	"janvier", "février", "mars", "avril", "mai", "juin", "juillet", "août", "septembre", "octobre", "novembre", "décembre",
}

// FormatDate returns the day of date in its own time zone, such as "1er mars 2027" or "1 March 2027".
func (l Language) FormatDate(date time.Time) string {
	if l == English {
		return date.Format("2 January 2006")
	}
	day := strconv.Itoa(date.Day())
	if date.Day() == 1 {
		day = "1er"
	}
	return fmt.Sprintf("%s %s %d", day, frenchMonthNames[date.Month()-1], date.Year())
}
