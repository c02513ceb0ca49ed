package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/api"
)

// AppTimeout is how long the app waits for a response.
const AppTimeout = 15 * time.Second

var httpClient = &http.Client{Timeout: AppTimeout}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// Client calls the API as the app does, and fails the test when a response does not match openapi.yaml.
type Client struct {
	UserID uuid.UUID
	Header http.Header

	t       testing.TB
	baseURL string
}

type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

func NewClient(t testing.TB, baseURL string) *Client {
	return &Client{Header: http.Header{"Content-Type": {"application/json"}}, t: t, baseURL: baseURL}
}

// CloneFor returns a client of the same user that reports its failures to subtest.
func (c *Client) CloneFor(subtest testing.TB) *Client {
	return &Client{UserID: c.UserID, Header: c.Header.Clone(), t: subtest, baseURL: c.baseURL}
}

func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Send encodes body as JSON, unless it is nil or already a []byte.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	payload, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		payload, err = json.Marshal(body)
		require.NoError(c.t, err)
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(payload))
	require.NoError(c.t, err)
	request.Header = c.Header.Clone()

	httpResponse, err := httpClient.Do(request)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: content, t: c.t}
	c.validate(request, response)
	return response
}

func (c *Client) validate(request *http.Request, response Response) {
	c.t.Helper()
	router, err := loadSpecRouter()
	require.NoError(c.t, err)
	route, pathParams, err := router.FindRoute(request)
	require.NoError(c.t, err)
	assert.NoError(c.t, openapi3filter.ValidateResponse(c.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParams},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: response.Header.Get("Content-Type") == "application/pdf"},
	}))
}

// Decode returns the body of a response that must be a success.
func Decode[T any](response Response) (result T) {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, string(response.Body))
	require.NoError(response.t, json.Unmarshal(response.Body, &result))
	return result
}

// RequireRefusal stops the test unless the response is a refusal with this status and code.
func (r Response) RequireRefusal(status int, code string) api.Error {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, string(r.Body))
	var refusal api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &refusal))
	require.Equal(r.t, code, refusal.Code)
	return refusal
}
