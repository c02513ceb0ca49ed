package watch

import (
	"strings"
	"time"

	"lopin/internal/locale"
)

// formatDates writes date in each language, because one notification can go to phones in both.
// As in the app, a no-break space keeps the day with its month.
func formatDates(date time.Time) map[string]string {
	dates := map[string]string{}
	for _, language := range []locale.Language{locale.French, locale.English} {
		dates[string(language)] = strings.Replace(language.FormatDate(date), " ", "\u00a0", 1)
	}
	return dates
}
