package api

import (
	"crypto/subtle"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"lopin/internal/account"
	"lopin/internal/apperror"
	"lopin/internal/auth"
)

// guard checks a request as its operation in openapi.yaml demands, so that no handler can forget a check.
type guard struct {
	routes       map[string]*routers.Route
	auth         *auth.Service
	reportSecret string
	limiter      *rateLimiter
}

func (g guard) handleRequest(c *gin.Context) {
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
