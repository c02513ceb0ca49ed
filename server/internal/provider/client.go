// Package provider holds the HTTP client that the client of every outside service is built on.
package provider

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"time"

	"github.com/hashicorp/go-retryablehttp"
	"golang.org/x/sync/singleflight"

	"lopin/internal/apperror"
)

// ErrUnavailable is wrapped by every failure of an outside service, an unreadable response included.
var ErrUnavailable = apperror.New(apperror.Unavailable, "provider_unavailable")

// StatusError is a response outside the 2xx range.
type StatusError struct {
	StatusCode int
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("HTTP status %d", e.StatusCode)
}

// Config describes one outside service.
type Config struct {
	// Name identifies the service in errors.
	Name    string
	BaseURL string
	// Transport defaults to http.DefaultTransport.
	Transport         http.RoundTripper
	RequestsPerSecond float64
	// Burst defaults to RequestsPerSecond.
	Burst int
	// Timeout covers one call with its retries. The default leaves time to respond within the app's 15 s.
	Timeout          time.Duration
	MaxResponseBytes int64
	Header           http.Header
}

type Client struct {
	config Config
	http   *retryablehttp.Client
	calls  singleflight.Group
}

func NewClient(config Config) *Client {
	config.Timeout = cmp.Or(config.Timeout, 10*time.Second)
	config.MaxResponseBytes = cmp.Or(config.MaxResponseBytes, 16<<20)
	return &Client{config: config, http: &retryablehttp.Client{
		HTTPClient:   &http.Client{Transport: newThrottledTransport(config)},
		RetryMax:     2,
		RetryWaitMin: 100 * time.Millisecond,
		RetryWaitMax: time.Second,
		CheckRetry:   retryablehttp.DefaultRetryPolicy,
		Backoff:      retryablehttp.DefaultBackoff,
		ErrorHandler: retryablehttp.PassthroughErrorHandler,
	}}
}

// Get returns the body at path. Concurrent identical calls share one request and must not modify its result.
func (c *Client) Get(ctx context.Context, path string, query url.Values) ([]byte, error) {
	if len(query) > 0 {
		path += "?" + query.Encode()
	}
	return c.fetchMerged(ctx, http.MethodGet, path, nil)
}

// GetJSON decodes the body at path into result.
func (c *Client) GetJSON(ctx context.Context, path string, query url.Values, result any) error {
	body, err := c.Get(ctx, path, query)
	if err != nil {
		return err
	}
	return c.WrapFailure(DecodeJSON(body, result))
}

// PostJSON sends payload to path and decodes the response into result. It merges and retries calls as Get does.
func (c *Client) PostJSON(ctx context.Context, path string, payload, result any) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode %s request: %w", c.config.Name, err)
	}
	body, err := c.fetchMerged(ctx, http.MethodPost, path, encoded)
	if err != nil {
		return err
	}
	return c.WrapFailure(DecodeJSON(body, result))
}

// Download streams the file at an absolute URL. Only ctx bounds its duration, and nothing bounds its size.
func (c *Client) Download(ctx context.Context, fileURL string) (io.ReadCloser, error) {
	body, err := c.sendRequest(ctx, http.MethodGet, fileURL, nil)
	return body, c.WrapFailure(err)
}

// WrapFailure marks cause as a failure of this service. It returns nil for a nil cause.
func (c *Client) WrapFailure(cause error) error {
	if cause == nil {
		return nil
	}
	// A URL can hold a user's search text.
	if urlError, ok := errors.AsType[*url.Error](cause); ok {
		cause = urlError.Err
	}
	return fmt.Errorf("%s: %w: %w", c.config.Name, ErrUnavailable, cause)
}

func (c *Client) fetchMerged(ctx context.Context, method, path string, payload []byte) ([]byte, error) {
	results := c.calls.DoChan(method+path+string(payload), func() (any, error) {
		// Other callers may share this request, so the first caller cannot cancel it.
		sharedCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), c.config.Timeout)
		defer cancel()
		return c.fetchBody(sharedCtx, method, path, payload)
	})
	select {
	case result := <-results:
		return result.Val.([]byte), c.WrapFailure(result.Err)
	case <-ctx.Done():
		return nil, c.WrapFailure(ctx.Err())
	}
}

func (c *Client) fetchBody(ctx context.Context, method, path string, payload []byte) ([]byte, error) {
	body, err := c.sendRequest(ctx, method, c.config.BaseURL+path, payload)
	if err != nil {
		return nil, err
	}
	defer body.Close()
	return io.ReadAll(http.MaxBytesReader(nil, body, c.config.MaxResponseBytes))
}

func (c *Client) sendRequest(ctx context.Context, method, requestURL string, payload []byte) (io.ReadCloser, error) {
	request, err := retryablehttp.NewRequestWithContext(ctx, method, requestURL, nil)
	if err != nil {
		return nil, err
	}
	maps.Copy(request.Header, c.config.Header)
	request.Header.Set("User-Agent", "Lopin")
	// retryablehttp would send a nil payload as an empty body.
	if payload != nil {
		request.Header.Set("Content-Type", "application/json")
		if err := request.SetBody(payload); err != nil {
			return nil, err
		}
	}
	response, err := c.http.Do(request)
	if err != nil {
		return nil, err
	}
	if response.StatusCode < 200 || response.StatusCode > 299 {
		return nil, errors.Join(&StatusError{StatusCode: response.StatusCode}, response.Body.Close())
	}
	return response.Body, nil
}

// DecodeJSON is json.Unmarshal with recovery: the GeoJSON decoder panics on a null member of a collection,
// and callers decode in goroutines, where a panic would end the process.
func DecodeJSON(body []byte, result any) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("decode response: panic: %v", recovered)
		}
	}()
	return json.Unmarshal(body, result)
}
