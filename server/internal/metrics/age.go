package metrics

import (
	"context"
	"log/slog"
	"math"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"
)

const ageQueryTimeout = 2 * time.Second

// Each query returns one date, or NULL.
var ageGauges = []struct{ name, help, query string }{
	{
		"lopin_job_queue_age_seconds", "Time since the oldest waiting job became due.",
		"SELECT coalesce(min(scheduled_at), now()) FROM river_job WHERE state = 'available'",
	},
	{
		"lopin_unsent_request_age_seconds", "Age of the oldest request whose email is not sent yet.",
		"SELECT coalesce(min(created_at), now()) FROM requests WHERE status = 'submitted' AND sent_at IS NULL",
	},
	{
		"lopin_office_import_age_seconds", "Time since the last import of the office directory. NaN before the first.",
		"SELECT max(imported_at) FROM offices",
	},
	{
		"lopin_sales_import_age_seconds", "Time since the last import of the sales dataset. NaN before the first.",
		"SELECT max(imported_at) FROM sale_releases",
	},
}

func registerAgeGauges(registry *prometheus.Registry, db *gorm.DB) {
	for _, gauge := range ageGauges {
		registry.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: gauge.name, Help: gauge.help}, func() float64 {
			ctx, cancel := context.WithTimeout(context.Background(), ageQueryTimeout)
			defer cancel()
			var date *time.Time
			if err := db.ConnPool.QueryRowContext(ctx, gauge.query).Scan(&date); err != nil {
				slog.Error("read gauge", "gauge", gauge.name, "error", err)
			}
			if date == nil {
				return math.NaN()
			}
			return time.Since(*date).Seconds()
		}))
	}
}
