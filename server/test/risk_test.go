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

func TestRisksGiveALevelWithItsScopeAndBasis(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser(accountEmail)

	risks := apptest.Decode[api.RiskSet](user.Get("/parcels/33063000AB0123/risks"))

	assert.Equal(t, api.Risk{Level: "none", Scope: "parcel", Basis: "nothing_recorded"}, risks.Flood)
	assert.Equal(t, api.Risk{Level: "medium", Scope: "parcel", Basis: "clay_exposure_map"}, risks.Clay)
	assert.Equal(t, api.Risk{Level: "low", Scope: "parcel", Basis: "pollution_nearby_site"}, risks.Pollution)
}

func TestRisksOfAnArrondissementIncludeThoseOfItsCity(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser(accountEmail)

	risks := apptest.Decode[api.RiskSet](user.Get("/parcels/69384000AV0059/risks"))

	assert.Equal(t, api.Risk{Level: "low", Scope: "commune", Basis: "flood_outside_mapped_zones"}, risks.Flood)
}

func TestRisksAreUnavailableWhileTheirProviderFails(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	require.NoError(t, server.StandIns.SetFailure("risks", standin.Garbage))

	server.CreateUser(accountEmail).Get("/parcels/33063000AB0123/risks").RequireRefusal(http.StatusServiceUnavailable, "provider_unavailable")
}
