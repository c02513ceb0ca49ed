package api

import (
	"errors"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"lopin/internal/apperror"
)

const (
	maxJSONBytes   = 256 << 10
	maxReportBytes = 10 << 20
)

var (
	errInvalidInput    = apperror.New(apperror.Invalid, "invalid_input")
	errTextTooLong     = apperror.New(apperror.Invalid, "text_too_long")
	errTooManyItems    = apperror.New(apperror.Invalid, "too_many_items")
	errValueOutOfRange = apperror.New(apperror.Invalid, "value_out_of_range")
	errBodyTooLarge    = apperror.New(apperror.TooLarge, "body_too_large")
)

// validateRequest checks the size of the body, then the parameters and body against openapi.yaml.
func validateRequest(c *gin.Context, route *routers.Route) error {
	// A mail report is a stream that its handler parses.
	isReport := getSecurityScheme(route) == reportScheme
	maxBytes := int64(maxJSONBytes)
	if isReport {
		maxBytes = maxReportBytes
	}
	if c.Request.ContentLength > maxBytes {
		return newBodyTooLargeError(maxBytes)
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)

	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      route,
		Options: &openapi3filter.Options{
			AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody:  isReport,
			SkipSettingDefaults: true,
		},
	})
	if err != nil {
		return describeInvalidRequest(err)
	}
	return nil
}

// describeInvalidRequest names the refused field, and the limit that it exceeds.
func describeInvalidRequest(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newBodyTooLargeError(tooLarge.Limit)
	}
	refusal, field := errInvalidInput, ""
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		refusal = describeSchemaError(schemaError)
		if path := schemaError.JSONPointer(); len(path) > 0 {
			field = path[0]
		}
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	return refusal.WithField(field)
}

func describeSchemaError(err *openapi3.SchemaError) *apperror.Error {
	switch err.SchemaField {
	case "maxLength":
		return errTextTooLong.WithLimit(int(*err.Schema.MaxLength))
	case "maxItems":
		return errTooManyItems.WithLimit(int(*err.Schema.MaxItems))
	case "minimum", "maximum":
		return errValueOutOfRange.WithData(map[string]any{"Minimum": getValueOrZero(err.Schema.Min), "Maximum": getValueOrZero(err.Schema.Max)})
	default:
		return errInvalidInput
	}
}

func newBodyTooLargeError(maxBytes int64) error {
	return errBodyTooLarge.WithData(map[string]any{"LimitKB": maxBytes >> 10})
}
