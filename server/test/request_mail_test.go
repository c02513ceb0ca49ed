package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/fakepush"
	"lopin/dev/relay"
	"lopin/dev/standin"
	"lopin/internal/api"
	"lopin/test/apptest"
)

const requesterPushToken = "ExponentPushToken[requester]"

// submitAndWaitForEmail works the jobs until the relay has accepted the email, and returns the request's path.
func (r requester) submitAndWaitForEmail(parcelID string) string {
	r.Header.Set("Accept-Language", "en")
	require.Equal(r.t, http.StatusNoContent, r.Send(http.MethodPut, "/me/push-token", map[string]string{"token": requesterPushToken}).Status)
	path := r.submit(parcelID)
	r.server.StartJobs()
	apptest.WaitUntil(r.t, apptest.WaitTimeout, "the email is recorded as sent", func() bool { return r.getRequest(path).SentAt != nil })
	return path
}

func (r requester) waitForPush() fakepush.Message {
	expo := r.server.StandIns.Push
	apptest.WaitUntil(r.t, apptest.WaitTimeout, "a push is sent", func() bool { return len(expo.Messages(requesterPushToken)) > 0 })
	return expo.Messages(requesterPushToken)[0]
}

func (r requester) getOfficeEmail() relay.Message {
	messages := r.server.StandIns.Relay.Messages("")
	return messages[len(messages)-1]
}

func TestOfficeReceivesTheStoredForm(t *testing.T) {
	user := startRequester(t)

	path := user.submitAndWaitForEmail(emailOfficeParcelID)

	assert.Equal(t, user.Get(path+"/pdf").Body, user.getOfficeEmail().Attachments[0].Content)
}

func TestDeliveryReportMarksTheRequestDelivered(t *testing.T) {
	user := startRequester(t)
	path := user.submitAndWaitForEmail(emailOfficeParcelID)

	user.server.SendReports()

	delivered := user.getRequest(path)
	assert.EqualValues(t, "delivered", delivered.Status)
	assert.False(t, delivered.Deadline.IsEstimate)
	assert.Zero(t, user.getAccount().CreditCount)
}

func TestReportIsPushedWithALinkToTheRequest(t *testing.T) {
	user := startRequester(t)
	path := user.submitAndWaitForEmail(bouncingOfficeParcelID)

	user.server.SendReports()

	message := user.waitForPush()
	assert.Equal(t, "Request not delivered", message.Title)
	assert.Equal(t, "lopin:/"+path, message.Data["url"])
}

func TestBounceRefundsTheCreditAndOffersThePostalRoute(t *testing.T) {
	user := startRequester(t)
	path := user.submitAndWaitForEmail(bouncingOfficeParcelID)

	user.server.SendReports()

	failed := user.getRequest(path)
	assert.EqualValues(t, "failed", failed.Status)
	assert.Equal(t, []api.RequestStatus{"ready_to_post"}, failed.AllowedStatuses)
	assert.EqualValues(t, "post", user.setStatus(path, "ready_to_post").Channel)
	assert.Equal(t, 1, user.getAccount().CreditCount)
}

func TestAutomaticReplyToTheBounceAddressIsDiscarded(t *testing.T) {
	user := startRequester(t)
	path := user.submitAndWaitForEmail(emailOfficeParcelID)
	mailServer := user.server.NewClient()
	mailServer.Header.Set("Authorization", "Bearer "+standin.ReportSecret)
	mailServer.Header.Set("Content-Type", "message/rfc822")
	mailServer.Header.Set("X-Envelope-Recipient", user.getOfficeEmail().Envelope.Sender)

	response := mailServer.Post("/mail/reports", []byte("From: sdif@office.example\r\nAuto-Submitted: auto-replied\r\n\r\nBien reçu.\r\n"))

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.EqualValues(t, "submitted", user.getRequest(path).Status)
}
