package api

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lopin/internal/locale"
)

const (
	userIDKey     = "userID"
	sessionIDKey  = "sessionID"
	errorCodeKey  = "errorCode"
	errorCauseKey = "errorCause"
)

// getGinContext returns the Gin context, which the generated code passes to handlers as ctx.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getGinContext(ctx).MustGet(userIDKey).(uuid.UUID)
}

func getSessionID(ctx context.Context) uuid.UUID {
	return getGinContext(ctx).MustGet(sessionIDKey).(uuid.UUID)
}

func getLanguage(ctx context.Context) locale.Language {
	return locale.Match(getGinContext(ctx).GetHeader("Accept-Language"))
}
