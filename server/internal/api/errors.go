package api

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"lopin/internal/apperror"
	"lopin/internal/database"
)

var (
	errInternal           = apperror.New(apperror.Internal, "internal_error")
	errServiceUnavailable = apperror.New(apperror.Unavailable, "service_unavailable")
)

// statusClientClosedRequest is the status that nginx logs for a client that has disconnected.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:      http.StatusBadRequest,
	apperror.Unauthorized: http.StatusUnauthorized,
	apperror.NotFound:     http.StatusNotFound,
	apperror.Conflict:     http.StatusConflict,
	apperror.TooLarge:     http.StatusRequestEntityTooLarge,
	apperror.LimitReached: http.StatusTooManyRequests,
	apperror.Unavailable:  http.StatusServiceUnavailable,
	apperror.Internal:     http.StatusInternalServerError,
}

// writeError responds with the user's text for err, and keeps its technical cause for the request log.
func writeError(c *gin.Context, err error) {
	// The app cancels searches and tiles all the time, which must not count as server errors.
	if errors.Is(c.Request.Context().Err(), context.Canceled) && errors.Is(err, context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	refusal := toRefusal(err)
	status := statusByKind[refusal.Kind]
	c.Set(errorCodeKey, refusal.Code)
	// The cause of a 4xx can quote the user's input.
	if status >= http.StatusInternalServerError {
		c.Set(errorCauseKey, err.Error())
	}
	c.AbortWithStatusJSON(status, Error{
		Code:    refusal.Code,
		Message: getLanguage(c).Translate(refusal.Code, refusal.Data),
		Field:   omitZero(refusal.Field),
	})
}

func toRefusal(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	if database.IsConnectionError(err) || errors.Is(err, context.DeadlineExceeded) {
		return errServiceUnavailable
	}
	return errInternal
}
