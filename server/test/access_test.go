package test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/seed"
	"lopin/internal/api"
	"lopin/test/apptest"
)

var publicOperations = []string{"GET /healthz", "GET /readyz", "POST /auth/code", "POST /auth/verify"}

// operation is a route of openapi.yaml. A new route joins these tests without being listed.
type operation struct {
	method, path string
	*openapi3.Operation
}

func (o operation) String() string { return o.method + " " + o.path }

// owner holds the IDs of one resource of each kind, by the path of its collection.
type owner struct {
	*apptest.Client
	ids map[string]string
}

func listOperations(t *testing.T) (protected []operation, public []string) {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	for path, item := range spec.Paths.Map() {
		for method, definition := range item.Operations() {
			listed := operation{method, path, definition}
			if definition.Security != nil && len(*definition.Security) == 0 {
				public = append(public, listed.String())
			} else {
				protected = append(protected, listed)
			}
		}
	}
	return protected, public
}

func startWithOwner(t *testing.T) (*apptest.Server, owner) {
	server, client := startWithFilledAccount(t)
	rewardID := apptest.Decode[api.CreateReward201JSONResponse](client.Post("/rewards", nil)).ID
	server.StandIns.Store.CompleteVideo(rewardID)
	client.Get("/me")
	return server, owner{Client: client, ids: map[string]string{
		"requests": apptest.Decode[api.ListRequests200JSONResponse](client.Get("/requests")).Requests[0].ID.String(),
		"watches":  apptest.Decode[api.ListWatches200JSONResponse](client.Get("/watches")).Watches[0].ID.String(),
		"alerts":   apptest.Decode[api.ListAlerts200JSONResponse](client.Get("/alerts")).Alerts[0].ID.String(),
		"rewards":  rewardID.String(),
	}}
}

// getResourceID returns the owner's resource that the path of target names, if it names one.
func (o owner) getResourceID(target operation) (string, bool) {
	id, ok := o.ids[strings.Split(target.path, "/")[1]]
	return id, ok && strings.Contains(target.path, "{id}")
}

// callAs sends a valid request for the owner's resources.
func (o owner) callAs(t *testing.T, caller *apptest.Client, target operation) apptest.Response {
	id, isOwned := o.getResourceID(target)
	if !isOwned {
		id = "33063000AB0057"
	}
	path := strings.NewReplacer("{id}", id, "{z}/{x}/{y}", "17/65325/47235").Replace(target.path)
	submitBody := newSubmitBody(postalOfficeParcelID)
	submitBody["id"] = o.ids["requests"]
	body, hasBody := map[string]any{
		"PUT /me":                    api.ProfileInput{FullName: "Autre Nom", Address: "1 rue Basse", Postcode: "02000", City: "Laon", AcceptedTerms: true},
		"PUT /me/push-token":         map[string]string{"token": "ExponentPushToken[b]"},
		"POST /requests":             submitBody,
		"POST /requests/preview":     submitBody,
		"POST /requests/{id}/status": map[string]string{"status": "ready_to_post"},
		"POST /purchases":            map[string]string{"receipt": "receipt"},
		"POST /watches":              map[string]string{"parcelId": postalOfficeParcelID},
		"POST /mail/reports":         []byte("Subject: report"),
	}[target.String()]
	require.Equal(t, target.RequestBody != nil, hasBody, "give %s a valid body in this test", target)
	return caller.Send(target.method, path+"?q=Bordeaux&insee=33063&section=AB&number=57&lon=-0.5792&lat=44.8378", body)
}

func (o owner) exportData() map[string]any {
	return apptest.Decode[map[string]any](o.Get("/me/export"))
}

func TestOnlyHealthAndSignInRoutesArePublic(t *testing.T) {
	_, public := listOperations(t)
	assert.ElementsMatch(t, publicOperations, public)
}

func TestEveryProtectedRouteRefusesAMissingOrRevokedToken(t *testing.T) {
	server, owner := startWithOwner(t)
	revoked := server.CreateUser(seed.FilledAccountEmail)
	require.Equal(t, http.StatusNoContent, revoked.Post("/auth/logout", nil).Status)

	protected, _ := listOperations(t)
	for _, target := range protected {
		assert.Equal(t, http.StatusUnauthorized, owner.callAs(t, server.NewClient(), target).Status, "%s without a token", target)
		assert.Equal(t, http.StatusUnauthorized, owner.callAs(t, revoked, target).Status, "%s with a revoked token", target)
	}
}

func TestNoRouteReturnsOrChangesAnotherUsersData(t *testing.T) {
	server, owner := startWithOwner(t)
	expectedData := owner.exportData()
	privateValues := []string{owner.UserID.String(), seed.FilledAccountEmail, "submittedAt", "watch_monthly"}
	for _, id := range owner.ids {
		privateValues = append(privateValues, id)
	}

	protected, _ := listOperations(t)
	for index, target := range protected {
		// Some routes end the caller's session, so each has its own caller.
		response := owner.callAs(t, server.CreateUser(fmt.Sprintf("other%d@lopin.example", index)), target)

		assert.NotEqual(t, http.StatusBadRequest, response.Status, "%s: %s", target, response.Body)
		if _, isOwned := owner.getResourceID(target); isOwned {
			assert.Equal(t, http.StatusNotFound, response.Status, target.String())
		}
		for _, value := range privateValues {
			assert.NotContains(t, string(response.Body), value, target.String())
		}
	}
	assert.Equal(t, expectedData, owner.exportData())
}
