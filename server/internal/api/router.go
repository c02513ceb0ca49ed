package api

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"lopin/internal/auth"
	"lopin/internal/metrics"
)

// requestTimeout leaves time to send an error before the app times out, after 15 s.
const requestTimeout = 14 * time.Second

// Handlers implements every operation of openapi.yaml.
type Handlers struct {
	HealthHandlers
	AuthHandlers
	AccountHandlers
	BillingHandlers
	ParcelHandlers
	SearchHandlers
	SaleHandlers
	ZoningHandlers
	RiskHandlers
	OfficeHandlers
	RequestHandlers
	PushHandlers
	WatchHandlers
}

type RouterConfig struct {
	Auth              *auth.Service
	ReportSecret      string
	RequestsPerSecond int
	// TrustedProxies are the only peers whose X-Forwarded-For is trusted.
	TrustedProxies []string
	Logger         *slog.Logger
	Metrics        *metrics.Metrics
}

func NewRouter(ctx context.Context, handlers Handlers, config RouterConfig) (http.Handler, error) {
	routes, err := loadRoutes(ctx)
	if err != nil {
		return nil, err
	}
	limiter, err := newRateLimiter(config.RequestsPerSecond)
	if err != nil {
		return nil, err
	}
	compress, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{"application/json"}), gzhttp.CompressionLevel(1))
	if err != nil {
		return nil, err
	}

	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges: %w", err)
	}
	engine.Use(
		observeRequests(config.Logger, config.Metrics),
		gin.CustomRecoveryWithWriter(io.Discard, writePanic),
		setResponseHeaders,
		applyTimeout,
		guard{routes: routes, auth: config.Auth, reportSecret: config.ReportSecret, limiter: limiter}.handleRequest,
	)

	server := NewStrictHandlerWithOptions(handlers, []StrictMiddlewareFunc{copyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  func(c *gin.Context, _ error) { writeError(c, errInvalidInput) },
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	RegisterHandlersWithOptions(engine, server, GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) { writeError(c, errInvalidInput) },
	})
	return compress(engine), nil
}

func setResponseHeaders(c *gin.Context) {
	// The app keeps its own cache, for each account. The phone's HTTP cache would outlive a sign-out.
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func applyTimeout(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// copyContext passes handlers a copy, because Gin reuses its context while goroutines may still read it.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, input any) (any, error) {
		return next(c.Copy(), input)
	}
}

func writePanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
