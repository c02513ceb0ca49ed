// Package metrics exposes the server's Prometheus metrics.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"gorm.io/gorm"
)

type Metrics struct {
	registry         *prometheus.Registry
	requestDuration  *prometheus.HistogramVec
	providerRequests *prometheus.CounterVec
}

func New(db *gorm.DB) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	registerAgeGauges(registry, db)
	factory := promauto.With(registry)
	return &Metrics{
		registry: registry,
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "lopin_http_request_duration_seconds",
			Help: "Duration of API requests.",
		}, []string{"route", "status"}),
		providerRequests: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "lopin_provider_requests_total",
			Help: `Attempts to call an outside service. The status is "error" when no response came.`,
		}, []string{"provider", "status"}),
	}
}

func (m *Metrics) Handler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{})
}

func (m *Metrics) ObserveRequest(route string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// InstrumentTransport counts the calls that next makes to provider.
func (m *Metrics) InstrumentTransport(provider string, next http.RoundTripper) http.RoundTripper {
	return promhttp.RoundTripperFunc(func(request *http.Request) (*http.Response, error) {
		response, err := next.RoundTrip(request)
		status := "error"
		if err == nil {
			status = strconv.Itoa(response.StatusCode)
		}
		m.providerRequests.WithLabelValues(provider, status).Inc()
		return response, err
	})
}
