// Package expopush is the client of Expo's push notification service.
package expopush

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"lopin/internal/provider"
)

const (
	DefaultURL = "https://exp.host/--/api/v2"

	// MaxMessageCount and MaxReceiptCount are Expo's limits for one call.
	MaxMessageCount = 100
	MaxReceiptCount = 1000

	// Expo accepts 600 notifications a second.
	requestsPerSecond = 5
)

// ErrRejected reports a batch that Expo refuses for its content, such as tokens of several projects.
var ErrRejected = errors.New("expo push: batch rejected")

type Message struct {
	To    string            `json:"to"`
	Title string            `json:"title"`
	Body  string            `json:"body"`
	Data  map[string]string `json:"data"`
	Sound string            `json:"sound,omitempty"`
}

// Result is a ticket, which is returned with the send, or a receipt, which tells its later outcome.
type Result struct {
	Status string `json:"status"`
	// ID is set on an accepted ticket.
	ID      string `json:"id,omitempty"`
	Details struct {
		Error string `json:"error"`
	} `json:"details,omitzero"`
}

func (r Result) IsOK() bool { return r.Status == "ok" }

func (r Result) IsUnregistered() bool { return r.Details.Error == "DeviceNotRegistered" }

func (r Result) IsRateLimited() bool { return r.Details.Error == "MessageRateExceeded" }

type Client struct {
	http *provider.Client
}

// NewClient takes an accessToken when the Expo project has push security enabled, and "" otherwise.
func NewClient(baseURL string, transport http.RoundTripper, accessToken string) *Client {
	header := http.Header{}
	if accessToken != "" {
		header.Set("Authorization", "Bearer "+accessToken)
	}
	return &Client{http: provider.NewClient(provider.Config{
		Name:              "expo push",
		BaseURL:           baseURL,
		Transport:         transport,
		RequestsPerSecond: requestsPerSecond,
		Header:            header,
	})}
}

// Send returns one ticket per message, in the same order.
func (c *Client) Send(ctx context.Context, messages []Message) ([]Result, error) {
	var response struct {
		Data []Result `json:"data"`
	}
	err := c.http.PostJSON(ctx, "/push/send", messages, &response)
	if status, ok := errors.AsType[*provider.StatusError](err); ok && status.StatusCode == http.StatusBadRequest {
		return nil, ErrRejected
	}
	if err != nil {
		return nil, err
	}
	if len(response.Data) != len(messages) {
		return nil, c.http.WrapFailure(fmt.Errorf("received %d tickets for %d messages", len(response.Data), len(messages)))
	}
	return response.Data, nil
}

// GetReceipts returns receipts by ticket ID. A ticket whose receipt is not ready is absent.
func (c *Client) GetReceipts(ctx context.Context, ticketIDs []string) (map[string]Result, error) {
	var response struct {
		Data map[string]Result `json:"data"`
	}
	if err := c.http.PostJSON(ctx, "/push/getReceipts", map[string][]string{"ids": ticketIDs}, &response); err != nil {
		return nil, err
	}
	if response.Data == nil {
		return nil, c.http.WrapFailure(errors.New("response has no data member"))
	}
	return response.Data, nil
}
