package api

import (
	"context"
	"crypto/subtle"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"lopin/internal/account"
	"lopin/internal/apperror"
	"lopin/internal/auth"
)

// The security schemes of openapi.yaml.
const (
	publicScheme = ""
	reportScheme = "reportSecret"
)

// guard checks a request as its operation in openapi.yaml demands, so that no handler can forget a check.
type guard struct {
	// routes are keyed by method and Gin path, such as "GET /parcels/:id".
	routes       map[string]*routers.Route
	auth         *auth.Service
	reportSecret string
	limiter      *rateLimiter
}

func (g guard) handle(c *gin.Context) {
	if err := g.checkRequest(c); err != nil {
		writeError(c, err)
	}
}

func (g guard) checkRequest(c *gin.Context) error {
	route, ok := g.routes[c.Request.Method+" "+c.FullPath()]
	if !ok {
		return apperror.ErrNotFound
	}
	if err := g.authorize(c, getSecurityScheme(route)); err != nil {
		return err
	}
	return validateRequest(c, route)
}

func (g guard) authorize(c *gin.Context, scheme string) error {
	token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	switch scheme {
	case publicScheme:
		return g.limiter.takeToken(auth.GetNetwork(c.ClientIP()))
	case reportScheme:
		if subtle.ConstantTimeCompare([]byte(token), []byte(g.reportSecret)) != 1 {
			return account.ErrUnauthorized
		}
		return nil
	default:
		session, err := g.auth.Authenticate(c.Request.Context(), token)
		if err != nil {
			return err
		}
		c.Set(userIDKey, session.UserID)
		c.Set(sessionIDKey, session.ID)
		return g.limiter.takeToken(session.UserID.String())
	}
}

func loadRoutes(ctx context.Context) (map[string]*routers.Route, error) {
	spec, err := GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	// Validation also compiles the patterns, once.
	if err := spec.Validate(ctx); err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]*routers.Route{}
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			routes[method+" "+toGinPath.Replace(path)] = &routers.Route{Spec: spec, Path: path, PathItem: item, Method: method, Operation: operation}
		}
	}
	return routes, nil
}

func getSecurityScheme(route *routers.Route) string {
	requirements := route.Spec.Security
	if route.Operation.Security != nil {
		requirements = *route.Operation.Security
	}
	for _, requirement := range requirements {
		for scheme := range requirement {
			return scheme
		}
	}
	return publicScheme
}
