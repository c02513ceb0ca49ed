package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/fakegpu"
	"lopin/dev/standin"
	"lopin/internal/api"
	"lopin/internal/parcel"
	"lopin/test/apptest"
)

func getZoning(user *apptest.Client, id parcel.ID) api.Zoning {
	return apptest.Decode[api.Zoning](user.Get("/parcels/" + string(id) + "/zoning"))
}

func TestZoningDescribesTheZoneOfAParcel(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser(accountEmail)

	assert.Equal(t, []api.Zone{{
		Code:          "UM6",
		Label:         "Zone urbaine, maisons de ville",
		Category:      "urban",
		Buildability:  "buildable",
		SharePercent:  new(100),
		RegulationURL: new("https://urbanisme.example/reglement.pdf"),
	}}, getZoning(user, "33063000AB0123").Zones)
}

func TestZoningNamesTheDocumentAndTheBuildability(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser(accountEmail)
	for id, expected := range map[parcel.ID]struct {
		document     api.ZoningDocument
		buildability api.Buildability
	}{
		fakegpu.SplitParcelID: {"local_plan", "mixed"},
		"012900000B0712":      {"local_plan", "not_buildable"},
		"480920000A0315":      {"communal_map", "buildable"},
		"05061000AB0012":      {"national_rules", "unknown"},
		"49228000AL0104":      {"none", "unknown"},
	} {
		zoning := getZoning(user, id)

		assert.Equal(t, expected.document, zoning.Document, id)
		assert.Equal(t, expected.buildability, zoning.Buildability, id)
	}
}

func TestPointOnlyZoningHasNoShare(t *testing.T) {
	t.Parallel()

	zoning := getZoning(apptest.Start(t).CreateUser(accountEmail), fakegpu.RefusedOutlineParcelID)

	assert.True(t, zoning.IsPointOnly)
	assert.Nil(t, zoning.Zones[0].SharePercent)
}

func TestZoningIsUnavailableWhileItsProviderFails(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	require.NoError(t, server.StandIns.SetFailure("zoning", standin.Garbage))

	server.CreateUser(accountEmail).Get("/parcels/33063000AB0123/zoning").RequireRefusal(http.StatusServiceUnavailable, "provider_unavailable")
}
