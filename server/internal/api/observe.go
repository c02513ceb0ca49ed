package api

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"lopin/internal/metrics"
)

// observeRequests logs and measures each request. It records the route pattern and never the URL,
// the IP address or the user, which together would tell who looked at which parcel.
func observeRequests(logger *slog.Logger, recorder *metrics.Metrics) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := rand.Text()
		c.Header("X-Request-Id", requestID)

		c.Next()

		route, status, duration := "unknown", c.Writer.Status(), time.Since(startedAt)
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		recorder.ObserveRequest(route, status, duration)

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("request_id", requestID),
			slog.String("route", route),
			slog.Int("status", status),
			slog.Float64("duration_ms", float64(duration.Microseconds())/1000),
		}
		if code := c.GetString(errorCodeKey); code != "" {
			attributes = append(attributes, slog.String("code", code))
		}
		if status >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", c.GetString(errorCauseKey)))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}
