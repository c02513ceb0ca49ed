package watch

import (
	"fmt"
	"strconv"
	"time"

	"lopin/internal/locale"
)

var frenchMonthNames = [...]string{
	"janvier", "février", "mars", "avril", "mai", "juin", "juillet", "août", "septembre", "octobre", "novembre", "décembre",
}

// formatDates writes date as the app does, in each language, because one notification can go to phones in both.
func formatDates(date time.Time) map[string]string {
	frenchDay := strconv.Itoa(date.Day())
	if date.Day() == 1 {
		frenchDay = "1er"
	}
	return map[string]string{
		string(locale.French):  fmt.Sprintf("%s\u00a0%s %d", frenchDay, frenchMonthNames[date.Month()-1], date.Year()),
		string(locale.English): date.Format("2\u00a0January 2006"),
	}
}
