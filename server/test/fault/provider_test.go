package fault

import (
	"context"
	"fmt"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/town"
	"lopin/internal/api"
	"lopin/internal/provider"
	"lopin/internal/push"
	"lopin/internal/sale"
	"lopin/test/apptest"
)

const (
	parcelPath    = "/parcels/" + parcelID
	otherParcelID = "33063000AB0123"
	// cacheExpiry exceeds the TTL of every cache.
	cacheExpiry = 31 * 24 * time.Hour
)

// listCachedPaths returns the routes whose provider responses are cached.
func listCachedPaths(t *testing.T) []string {
	other, err := town.New().Get(t.Context(), otherParcelID)
	require.NoError(t, err)
	tile := maptile.At(other.Center, 17)
	return []string{
		parcelPath + "/address", parcelPath + "/zoning", parcelPath + "/risks",
		"/parcels/" + otherParcelID,
		fmt.Sprintf("/parcels/nearby?lon=%f&lat=%f", other.Center.Lon(), other.Center.Lat()),
		fmt.Sprintf("/tiles/parcels/17/%d/%d", tile.X, tile.Y),
	}
}

func getBodies(t *testing.T, client *apptest.Client, paths ...string) map[string]string {
	bodies := map[string]string{}
	for _, path := range paths {
		response := client.Get(path)
		require.Equal(t, http.StatusOK, response.Status, path)
		bodies[path] = string(response.Body)
	}
	return bodies
}

func TestFailingProviderGivesA503AndCachesNothing(t *testing.T) {
	p := startPair(t)
	paths := append(listCachedPaths(t), "/search?q=Bordeaux", "/communes?q=Laon")
	expected := getBodies(t, apptest.Start(t).CreateUser(userEmail), paths...)
	// With the parcel known, its routes reach their own providers.
	getBodies(t, p.user, parcelPath)

	p.runUnderEachFailure(func(t *testing.T) {
		p.checkPaths(t, p.URL, paths, func(_ *testing.T, _ string, response apptest.Response) {
			response.RequireRefusal(http.StatusServiceUnavailable, "provider_unavailable")
		})
	})

	assert.Equal(t, expected, getBodies(t, p.user, paths...))
}

func TestFailingProviderGivesTheStaleResponseWithItsDate(t *testing.T) {
	p := startPair(t)
	paths := listCachedPaths(t)
	getBodies(t, p.user, paths...)
	fresh := getBodies(t, p.newUserClient(t, p.secondURL), paths...)
	fetchDate := p.Clock.Now().Format(time.DateOnly)
	staleMarks := regexp.MustCompile(`"asOf":"` + fetchDate + `[^"]+",|"isStale":\w+`)
	p.Clock.Advance(cacheExpiry)

	p.runUnderEachFailure(func(t *testing.T) {
		p.checkPaths(t, p.secondURL, paths, func(t *testing.T, path string, response apptest.Response) {
			body := string(response.Body)
			assert.Equal(t, staleMarks.ReplaceAllString(fresh[path], ""), staleMarks.ReplaceAllString(body, ""))
			assert.NotContains(t, body, `"isStale":false`)
			// An address is only a label, and has no date.
			if path != parcelPath+"/address" {
				assert.Contains(t, body, fetchDate)
			}
		})
	})

	assert.False(t, apptest.Decode[api.Zoning](p.newUserClient(t, p.secondURL).Get(parcelPath+"/zoning")).IsStale)
}

func TestFailingProviderRaisesNoAlertAndHidesNoChange(t *testing.T) {
	p := startPair(t)
	require.NoError(t, p.Seeder.Subscribe(t.Context(), p.user.UserID))
	require.Equal(t, http.StatusCreated, p.user.Post("/watches", map[string]string{"parcelId": parcelID}).Status)
	p.StandIns.Zoning.SetZone(parcelID, "AUc", "AUc")

	p.runUnderEachFailure(func(t *testing.T) {
		report, err := p.Watches.CheckAll(t.Context())
		require.NoError(t, err)
		assert.Equal(t, 1, report.FailedCount)
		assert.Zero(t, report.AlertCount)
	})

	_, err := p.second.Watches.CheckAll(t.Context())
	require.NoError(t, err)
	assert.Len(t, apptest.Decode[api.ListAlerts200JSONResponse](p.user.Get("/alerts")).Alerts, 1)
}

func TestFailingProviderLeavesTheImportedDataInPlace(t *testing.T) {
	p := startPair(t)
	_, err := p.Sales.ImportLatest(t.Context(), sale.ImportOptions{})
	require.NoError(t, err)
	paths := []string{parcelPath + "/sales", "/offices?insee=01053"}
	expected := getBodies(t, p.user, paths...)

	p.runUnderEachFailure(func(t *testing.T) {
		// An import waits minutes for a slow provider.
		ctx, cancel := context.WithTimeout(t.Context(), apptest.AppTimeout)
		defer cancel()
		_, err := p.Sales.ImportLatest(ctx, sale.ImportOptions{Force: true})
		assert.ErrorIs(t, err, provider.ErrUnavailable)
		assert.ErrorIs(t, p.Offices.Import(ctx), provider.ErrUnavailable)
	})

	assert.Equal(t, expected, getBodies(t, p.newUserClient(t, p.secondURL), paths...))
}

func TestFailingFormDownloadRefusesASubmitAndSpendsNothing(t *testing.T) {
	p := startPair(t)
	getBodies(t, p.user, parcelPath)
	body := newSubmitBody()

	p.runUnderEachFailure(func(t *testing.T) {
		p.newUserClient(t, p.URL).Post("/requests", body).RequireRefusal(http.StatusServiceUnavailable, "form_unavailable")
	})

	assert.Equal(t, 1, apptest.Decode[api.Account](p.user.Get("/me")).CreditCount)
	assert.Equal(t, http.StatusCreated, p.newUserClient(t, p.secondURL).Post("/requests", body).Status)
}

func TestPushIsSentOnceAfterAFailureOfItsProvider(t *testing.T) {
	const token = "ExponentPushToken[requester]"
	p := startPair(t)
	require.Equal(t, http.StatusNoContent, p.user.Send(http.MethodPut, "/me/push-token", map[string]string{"token": token}).Status)
	tx := p.DB.Begin()
	notification := push.Notification{TitleKey: "push_request_failed_title", BodyKey: "push_request_failed_body"}
	require.NoError(t, p.Push.Enqueue(t.Context(), tx, p.user.UserID, notification))
	require.NoError(t, tx.Commit().Error)

	p.runUnderEachFailure(func(t *testing.T) {
		assert.ErrorIs(t, p.Push.SendBatch(t.Context()), provider.ErrUnavailable)
	})

	require.NoError(t, p.second.Push.SendBatch(t.Context()))
	require.NoError(t, p.Push.SendBatch(t.Context()))
	assert.Len(t, p.StandIns.Push.Messages(token), 1)
}
