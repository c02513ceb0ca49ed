package fault

import (
	"bytes"
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/relay"
	"lopin/dev/seed"
	"lopin/internal/api"
	"lopin/internal/database/databasetest"
	"lopin/test/apptest"
)

const reasonText = "Je dois passer par ce terrain pour refaire mon mur."

func newSubmitBody() map[string]any {
	return map[string]any{"id": uuid.New(), "parcelId": parcelID, "reason": "works", "reasonText": reasonText, "signature": seed.DrawSignature()}
}

// submit returns the path of the request.
func submit(client *apptest.Client, body map[string]any) string {
	return "/requests/" + apptest.Decode[api.Request](client.Post("/requests", body)).ID.String()
}

// submitInBackground calls the first instance, and yields the HTTP status, or 0 when no response comes.
func (c *cluster) submitInBackground(body map[string]any) <-chan int {
	payload, err := json.Marshal(body)
	require.NoError(c.t, err)
	request, err := http.NewRequestWithContext(c.t.Context(), http.MethodPost, c.instances[0].apiURL+"/requests", bytes.NewReader(payload))
	require.NoError(c.t, err)
	request.Header = c.newClient(0).Header

	statuses := make(chan int, 1)
	go func() {
		defer close(statuses)
		if response, err := http.DefaultClient.Do(request); err == nil {
			defer response.Body.Close()
			statuses <- response.StatusCode
		}
	}()
	return statuses
}

// startWithUnrecordedSend stops an instance between the relay's 250 and its write to the requests table.
func startWithUnrecordedSend(t *testing.T, databaseURL string) (c *cluster, path string, unlock func()) {
	received, resume := make(chan struct{}, 2), make(chan struct{})
	defer close(resume)
	c = newCluster(t, databaseURL, relay.Config{OnMessage: func(relay.Message) {
		received <- struct{}{}
		<-resume
	}}).start()
	path = submit(c.newClient(0), newSubmitBody())
	apptest.WaitUntil(t, apptest.WaitTimeout, "the relay has the email", func() bool { return len(received) > 0 })
	return c, path, c.lockTable("requests")
}

func startWithInstanceKilledAfterSend(t *testing.T) (c *cluster, path string) {
	c, path, unlock := startWithUnrecordedSend(t, databasetest.NewURL(t))
	c.killBlockedInstance("requests")
	unlock()
	return c, path
}

func (c *cluster) getRequest(path string) api.Request {
	return apptest.Decode[api.Request](c.newClient(0).Get(path))
}

func (c *cluster) waitUntilSent(path string, timeout time.Duration) {
	apptest.WaitUntil(c.t, timeout, "the email is recorded as sent", func() bool { return c.getRequest(path).SentAt != nil })
}

// outcome is what a fault must leave consistent.
type outcome struct {
	Statuses    []string
	CreditCount int
	EmailCount  int
}

func (c *cluster) assertOutcome(expected outcome) {
	c.t.Helper()
	client := c.newClient(0)
	actual := outcome{
		CreditCount: apptest.Decode[api.Account](client.Get("/me")).CreditCount,
		EmailCount:  len(c.standIns.Relay.Messages(officeEmail)),
	}
	for _, listed := range apptest.Decode[api.ListRequests200JSONResponse](client.Get("/requests")).Requests {
		actual.Statuses = append(actual.Statuses, string(listed.Status))
	}
	assert.Equal(c.t, expected, actual)
}
