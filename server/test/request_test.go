package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/seed"
	"lopin/dev/standin"
	"lopin/internal/api"
	"lopin/test/apptest"
)

const (
	emailOfficeParcelID    = "01053000AD0048"
	bouncingOfficeParcelID = "02408000AC0007"
	postalOfficeParcelID   = "33063000AB0123"
)

// requester is a signed-in user, with the calls that the request tests repeat.
type requester struct {
	*apptest.Client
	t      *testing.T
	server *apptest.Server
}

func startRequester(t *testing.T) requester {
	t.Parallel()
	server := apptest.Start(t)
	return requester{Client: server.CreateUser("requester@lopin.example"), t: t, server: server}
}

func newSubmitBody(parcelID string) map[string]any {
	return map[string]any{
		"id":               uuid.New(),
		"parcelId":         parcelID,
		"reason":           "works",
		"reasonText":       "Je dois passer par ce terrain pour refaire mon mur.",
		"signature":        seed.DrawSignature(),
		"confirmDuplicate": true,
	}
}

// submit returns the path of the new request.
func (r requester) submit(parcelID string) string {
	return "/requests/" + apptest.Decode[api.Request](r.Post("/requests", newSubmitBody(parcelID))).ID.String()
}

func (r requester) submitWithPurchasedCredits(count int) {
	require.NoError(r.t, r.server.Seeder.GrantCredits(r.t.Context(), r.UserID, count))
	for range count {
		r.submit(postalOfficeParcelID)
	}
}

func (r requester) getRequest(path string) api.Request {
	return apptest.Decode[api.Request](r.Get(path))
}

func (r requester) setStatus(path, status string) api.Request {
	return apptest.Decode[api.Request](r.Post(path+"/status", map[string]string{"status": status}))
}

func (r requester) getAccount() api.Account {
	return apptest.Decode[api.Account](r.Get("/me"))
}

func assertPDFResponse(t *testing.T, response apptest.Response) {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Status, string(response.Body))
	assert.Equal(t, "application/pdf", http.DetectContentType(response.Body))
}

func TestPostalRequestIsReadyToPostWithItsForm(t *testing.T) {
	user := startRequester(t)

	path := user.submit(postalOfficeParcelID)

	ready := user.getRequest(path)
	assert.EqualValues(t, "ready_to_post", ready.Status)
	assert.False(t, ready.Office.AcceptsEmail)
	assert.Equal(t, []api.RequestStatus{"posted"}, ready.AllowedStatuses)
	assertPDFResponse(t, user.Get(path+"/pdf"))
}

func TestPostingARequestStartsItsDeadline(t *testing.T) {
	user := startRequester(t)

	posted := user.setStatus(user.submit(postalOfficeParcelID), "posted")

	assert.Equal(t, "2027-02-15", posted.Deadline.ResponseDueOn.String())
}

func TestSecondUndoIsAnInvalidTransition(t *testing.T) {
	user := startRequester(t)
	path := user.submit(postalOfficeParcelID)
	user.setStatus(path, "posted")
	require.True(t, user.setStatus(path, "taken_in_charge").CanUndo)

	assert.EqualValues(t, "posted", apptest.Decode[api.Request](user.Post(path+"/undo", nil)).Status)

	user.Post(path+"/undo", nil).RequireRefusal(http.StatusConflict, "invalid_transition")
}

func TestOverdueRequestHasAFollowUpLetter(t *testing.T) {
	user := startRequester(t)
	path := user.submit(postalOfficeParcelID)
	user.setStatus(path, "posted")
	user.Get(path+"/follow-up").RequireRefusal(http.StatusConflict, "not_overdue")

	user.server.Clock.Advance(32 * 24 * time.Hour)

	assert.True(t, user.getRequest(path).Deadline.IsOverdue)
	assertPDFResponse(t, user.Get(path+"/follow-up"))
}

func TestPreviewReturnsAPDFAndKeepsTheCredit(t *testing.T) {
	user := startRequester(t)

	assertPDFResponse(t, user.Post("/requests/preview", newSubmitBody(emailOfficeParcelID)))

	assert.Equal(t, 1, user.getAccount().CreditCount)
}

func TestCanvassingIsRefusedWithItsMessage(t *testing.T) {
	user := startRequester(t)
	user.Header.Set("Accept-Language", "en")
	body := newSubmitBody(emailOfficeParcelID)
	body["reasonText"] = "DÉMARCHAGE des propriétaires voisins"

	refusal := user.Post("/requests", body).RequireRefusal(http.StatusConflict, "canvassing")

	assert.Equal(t, "Canvassing is not a lawful reason.", refusal.Message)
}

func TestRecentRequestOfAParcelHasItsDate(t *testing.T) {
	user := startRequester(t)
	const path = "/parcels/" + postalOfficeParcelID + "/recent-request"
	require.JSONEq(t, "{}", string(user.Get(path).Body))

	user.submit(postalOfficeParcelID)

	assert.WithinDuration(t, user.server.Clock.Now(), apptest.Decode[map[string]time.Time](user.Get(path))["submittedAt"], 0)
}

func TestUnconfirmedDuplicateIsRefused(t *testing.T) {
	user := startRequester(t)
	user.submit(postalOfficeParcelID)
	body := newSubmitBody(postalOfficeParcelID)
	delete(body, "confirmDuplicate")

	user.Post("/requests", body).RequireRefusal(http.StatusConflict, "duplicate_request")
}

func TestSixthRequestOfAWeekIsRefused(t *testing.T) {
	user := startRequester(t)
	user.submitWithPurchasedCredits(5)

	refusal := user.Post("/requests", newSubmitBody(emailOfficeParcelID)).RequireRefusal(http.StatusTooManyRequests, "weekly_limit")

	assert.Equal(t, refusal.Message, user.getAccount().Quota.ReachedLimit.Message)
}

func TestEleventhRequestOfAMonthIsRefusedAndKeepsTheCredit(t *testing.T) {
	user := startRequester(t)
	for range 2 {
		user.submitWithPurchasedCredits(5)
		user.server.Clock.Advance(7 * 24 * time.Hour)
	}

	user.Post("/requests", newSubmitBody(emailOfficeParcelID)).RequireRefusal(http.StatusTooManyRequests, "monthly_limit")

	assert.Equal(t, 1, user.getAccount().CreditCount)
}

func TestRetryAfterALostResponseShowsOneRequestAndOneSpentCredit(t *testing.T) {
	user := startRequester(t)
	require.NoError(t, user.server.Seeder.GrantCredits(t.Context(), user.UserID, 1))
	body := newSubmitBody(emailOfficeParcelID)
	user.Post("/requests", body)
	for _, provider := range user.server.StandIns.ListProviders() {
		require.NoError(t, user.server.StandIns.SetFailure(provider, standin.ServerError))
	}

	retried := apptest.Decode[api.Request](user.Post("/requests", body))

	assert.Equal(t, []api.Request{retried}, apptest.Decode[api.ListRequests200JSONResponse](user.Get("/requests")).Requests)
	assert.Equal(t, 1, user.getAccount().CreditCount)
}

func TestReusedRequestIDWithAnotherBodyIsAConflict(t *testing.T) {
	user := startRequester(t)
	body := newSubmitBody(emailOfficeParcelID)
	user.Post("/requests", body)
	body["reason"] = "access"

	user.Post("/requests", body).RequireRefusal(http.StatusConflict, "idempotency_conflict")
}
