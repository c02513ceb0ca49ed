package relay_test

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/relay"
	"lopin/internal/mail"
)

const reportSecret = "secret"

// startReportServer stands for POST /mail/reports.
func startReportServer(t *testing.T) (url string, reports chan mail.Report) {
	t.Helper()
	reports = make(chan mail.Report, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "Bearer "+reportSecret, request.Header.Get("Authorization"))
		report, isReport := mail.ParseReport(request.Header.Get("X-Envelope-Recipient"), request.Body)
		assert.True(t, isReport)
		reports <- report
		writer.WriteHeader(http.StatusNoContent)
	}))
	t.Cleanup(server.Close)
	return server.URL, reports
}

func startWithSender(t *testing.T, config relay.Config) (*relay.Relay, mail.Sender) {
	t.Helper()
	config.ReportSecret = reportSecret
	server, err := relay.Start(config)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	sender, err := mail.NewSMTPSender(server.GetMailConfig())
	require.NoError(t, err)
	return server, sender
}

func TestRelayReportsAFailureForABounceAddress(t *testing.T) {
	url, reports := startReportServer(t)
	_, sender := startWithSender(t, relay.Config{ReportURL: url})

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "bounce@impots.example", ReportToken: "abc"}))

	assert.Equal(t, mail.Report{Token: "abc", Outcome: mail.Failed, StatusCode: "5.1.1"}, <-reports)
}

func TestRelayWithoutAReportURLHoldsReportsUntilSendReports(t *testing.T) {
	url, reports := startReportServer(t)
	server, sender := startWithSender(t, relay.Config{})
	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "sdif@impots.example", ReportToken: "abc"}))

	require.NoError(t, server.SendReports(t.Context(), url))

	require.Len(t, reports, 1)
	assert.Equal(t, mail.Report{Token: "abc", Outcome: mail.Delivered, StatusCode: "2.0.0"}, <-reports)
}

func TestRelayPassesEachMessageToTheHook(t *testing.T) {
	subjects := make(chan string, 1)
	_, sender := startWithSender(t, relay.Config{OnMessage: func(message relay.Message) { subjects <- message.Subject }})

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "zoe@lopin.example", Subject: "123456"}))

	assert.Equal(t, "123456", <-subjects)
}

func TestMessagesFiltersByRecipient(t *testing.T) {
	server, sender := startWithSender(t, relay.Config{})

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "zoe@lopin.example"}))

	assert.Len(t, server.Messages("Zoe@lopin.example"), 1)
	assert.Empty(t, server.Messages("other@lopin.example"))
}

func TestRelayRefusesOnDemand(t *testing.T) {
	server, sender := startWithSender(t, relay.Config{})

	for refusal, isRejected := range map[relay.Refusal]bool{relay.TemporaryRefusal: false, relay.PermanentRefusal: true} {
		server.SetRefusal(refusal)

		err := sender.Send(t.Context(), mail.Message{To: "zoe@lopin.example"})

		require.Error(t, err)
		assert.Equal(t, isRejected, errors.Is(err, mail.ErrRejected))
	}
}
