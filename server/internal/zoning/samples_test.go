package zoning_test

import (
	"encoding/json"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/geometry"
	"lopin/internal/parcel"
	"lopin/internal/provider/providertest"
	"lopin/internal/sampletest"
	"lopin/internal/zoning"
)

const samplesDirectory = "public-data/samples/"

func TestRecordedParcelsHaveTheirPublishedZone(t *testing.T) {
	t.Parallel()
	for inseeCode, expected := range map[string]string{"33281": "UM6", "31069": "UM7", "48092": "Uc", "67482": "US1"} {
		t.Run(inseeCode, func(t *testing.T) {
			t.Parallel()
			parcels, err := geojson.UnmarshalFeatureCollection(sampletest.Read(t, samplesDirectory+"apicarto-cadastre/parcelle-by-id-"+inseeCode+".json"))
			require.NoError(t, err)
			f := newFixture(t)
			f.cadastre.Outline = geometry.ToMultiPolygon(parcels.Features[0].Geometry)
			f.portal.Handle("/zone-urba", providertest.Respond(sampletest.Read(t, samplesDirectory+"apicarto-gpu/zone-urba-point-"+inseeCode+".json")))

			result := f.getZoning(t)

			assert.Equal(t, map[string]int{expected: 100}, getShares(result))
			assert.Equal(t, zoning.Buildable, result.GetBuildability())
		})
	}
}

func TestRecordedCommuneWithoutAPlanHasNationalRules(t *testing.T) {
	t.Parallel()
	municipalities := sampletest.Read(t, samplesDirectory+"apicarto-gpu/municipality-23055.json")
	f := newFixture(t)
	f.portal.Handle("/municipality", providertest.Respond(municipalities))

	entry, err := f.service.Get(t.Context(), "230550000A0600")

	require.NoError(t, err)
	assert.Equal(t, zoning.NationalRules, entry.Value.Document)
}

// The first two each have an invalid zone, which an exact overlay finds to cover the whole parcel.
func TestRecordedBundlesGiveTheirDocumentAndShares(t *testing.T) {
	t.Parallel()
	for name, expected := range map[string]struct {
		document zoning.Document
		shares   map[string]int
	}{
		"adjacent-zone-69384": {zoning.LocalPlan, map[string]int{"UCe1a": 100}},
		"two-zones-33281":     {zoning.LocalPlan, map[string]int{"US7": 62, "US9": 38}},
		"rnu-23055":           {zoning.NationalRules, map[string]int{}},
		"no-document-48071":   {zoning.NoDocument, map[string]int{}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			var bundle struct {
				Parcel struct {
					Properties struct{ IDU parcel.ID }
					Geometry   struct{ Coordinates orb.MultiPolygon }
				} `json:"parcelle"`
				Municipality json.RawMessage
				Zone         json.RawMessage
			}
			require.NoError(t, json.Unmarshal(sampletest.Read(t, samplesDirectory+"apicarto-gpu/reduced/bundle-"+name+".json"), &bundle))
			f := newFixture(t)
			f.cadastre.Outline = bundle.Parcel.Geometry.Coordinates
			f.portal.Handle("/zone-urba", providertest.Respond(bundle.Zone))
			f.portal.Handle("/municipality", providertest.Respond(bundle.Municipality))

			entry, err := f.service.Get(t.Context(), bundle.Parcel.Properties.IDU)

			require.NoError(t, err)
			assert.Equal(t, expected.document, entry.Value.Document)
			assert.Equal(t, expected.shares, getShares(entry.Value))
		})
	}
}
