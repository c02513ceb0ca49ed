package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/standin"
	"lopin/internal/api"
	"lopin/test/apptest"
)

const watchedParcelID = "012900000B0712"

var watchBody = api.CreateWatchJSONBody{ParcelID: watchedParcelID}

// startWithRezonedWatch returns a subscriber whose parcel went from zone A to AUc after the watch was created.
func startWithRezonedWatch(t *testing.T) (*apptest.Server, *apptest.Client) {
	server := apptest.Start(t)
	user := server.CreateUser(accountEmail)
	require.NoError(t, server.Seeder.Subscribe(t.Context(), user.UserID))
	require.Equal(t, http.StatusCreated, user.Post("/watches", watchBody).Status)
	server.StandIns.Zoning.SetZone(watchedParcelID, "AUc", "AUc")
	return server, user
}

func checkWatches(t *testing.T, server *apptest.Server) {
	_, err := server.Watches.CheckAll(t.Context())
	require.NoError(t, err)
}

func listAlerts(user *apptest.Client) api.ListAlerts200JSONResponse {
	return apptest.Decode[api.ListAlerts200JSONResponse](user.Get("/alerts"))
}

func listWatches(user *apptest.Client) []api.Watch {
	return apptest.Decode[api.ListWatches200JSONResponse](user.Get("/watches")).Watches
}

func TestWatchIsRefusedWithoutASubscription(t *testing.T) {
	t.Parallel()

	apptest.Start(t).CreateUser(accountEmail).Post("/watches", watchBody).RequireRefusal(http.StatusConflict, "subscription_required")
}

func TestWatchOfAnUnknownParcelIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startWithRezonedWatch(t)

	assert.Equal(t, http.StatusNotFound, user.Post("/watches", api.CreateWatchJSONBody{ParcelID: "012900000Z9999"}).Status)
}

func TestWatchTurnsInactiveWhenTheSubscriptionLapses(t *testing.T) {
	t.Parallel()
	server, user := startWithRezonedWatch(t)
	require.True(t, listWatches(user)[0].Active)

	server.Clock.Set(server.Clock.Now().AddDate(0, 1, 1))

	assert.False(t, listWatches(user)[0].Active)
}

func TestDeletedWatchIsNotListed(t *testing.T) {
	t.Parallel()
	_, user := startWithRezonedWatch(t)

	require.Equal(t, http.StatusNoContent, user.Send(http.MethodDelete, "/watches/"+listWatches(user)[0].ID.String(), nil).Status)

	assert.Empty(t, listWatches(user))
}

func TestZoningChangeReachesThePhone(t *testing.T) {
	t.Parallel()
	const token = "ExponentPushToken[watcher]"
	server, user := startWithRezonedWatch(t)
	require.Equal(t, http.StatusNoContent, user.Send(http.MethodPut, "/me/push-token", map[string]string{"token": token}).Status)

	checkWatches(t, server)
	require.NoError(t, server.Push.SendBatch(t.Context()))

	messages := server.StandIns.Push.Messages(token)
	require.Len(t, messages, 1)
	assert.Equal(t, "A devient AUc", messages[0].Body)
	assert.Equal(t, "lopin://parcels/"+watchedParcelID, messages[0].Data["url"])
}

func TestAlertSummaryFollowsTheLanguageOfTheReader(t *testing.T) {
	t.Parallel()
	server, user := startWithRezonedWatch(t)
	checkWatches(t, server)

	user.Header.Set("Accept-Language", "en")

	assert.Equal(t, "A becomes AUc", listAlerts(user).Alerts[0].Summary)
}

func TestSheetShowsTheZoneThatAnAlertAnnounces(t *testing.T) {
	t.Parallel()
	server, user := startWithRezonedWatch(t)
	require.Equal(t, "A", getZoning(user, watchedParcelID).Zones[0].Code)

	checkWatches(t, server)

	assert.Equal(t, "AUc", getZoning(user, watchedParcelID).Zones[0].Code)
}

func TestProviderFailureCreatesNoAlert(t *testing.T) {
	t.Parallel()
	server, user := startWithRezonedWatch(t)
	require.NoError(t, server.StandIns.SetFailure("zoning", standin.Garbage))

	checkWatches(t, server)

	assert.Empty(t, listAlerts(user).Alerts)
}

func TestReadAlertIsNotCountedAsUnread(t *testing.T) {
	t.Parallel()
	server, user := startWithRezonedWatch(t)
	checkWatches(t, server)
	page := listAlerts(user)
	require.Equal(t, 1, page.UnreadCount)

	require.Equal(t, http.StatusNoContent, user.Post("/alerts/"+page.Alerts[0].ID.String()+"/read", nil).Status)

	assert.Zero(t, listAlerts(user).UnreadCount)
}
