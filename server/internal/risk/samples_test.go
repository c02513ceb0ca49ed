package risk_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/parcel"
	"lopin/internal/provider/providertest"
	"lopin/internal/risk"
	"lopin/internal/sampletest"
)

const samplesDirectory = "public-data/samples/georisques/"

func respondSample(t *testing.T, name string) http.HandlerFunc {
	return providertest.Respond(sampletest.Read(t, samplesDirectory+name))
}

func TestRecordedParcelsHaveTheirFloodAndClayLevels(t *testing.T) {
	t.Parallel()
	outsideMappedZones := newCommuneRisk(risk.Low, "flood_outside_mapped_zones")
	for id, expected := range map[parcel.ID]struct {
		clayFile string
		clay     risk.Level
		flood    risk.Risk
	}{
		"33281000CR0045": {"v1-rga-33281.json", risk.Medium, nothingRecorded},
		"31069000AW0443": {"v1-rga-31069.json", risk.High, newParcelRisk(risk.Medium, "flood_medium_scenario")},
		"480920000A1315": {"v1-rga-48092.json", risk.Low, outsideMappedZones},
		"230550000A0600": {"v1-rga-23055.empty", risk.None, nothingRecorded},
		"67482000640001": {"v1-rga-67482.json", risk.Low, outsideMappedZones},
	} {
		t.Run(string(id), func(t *testing.T) {
			t.Parallel()
			suffix := id.InseeCode() + ".json"

			set := newFixture(t, routes{
				"/rga":            respondSample(t, expected.clayFile),
				"/tri_zonage":     respondSample(t, "v1-tri-zonage-"+suffix),
				"/gaspar/tri":     respondSample(t, "v1-gaspar-tri-"+suffix),
				"/gaspar/risques": respondSample(t, "v1-gaspar-risques-"+suffix),
			}).getRisks(t, id)

			assert.Equal(t, expected.flood, set.Flood)
			assert.Equal(t, expected.clay, set.Clay.Level)
		})
	}
}

func TestRecordedCoastalPlansRateTheirParcel(t *testing.T) {
	t.Parallel()
	for inseeCode, expected := range map[string]risk.Risk{
		"17094": newParcelRisk(risk.High, "flood_plan_prohibition"),
		"17300": newParcelRisk(risk.Unknown, "flood_plan_without_zones"),
	} {
		t.Run(inseeCode, func(t *testing.T) {
			t.Parallel()
			var bundle struct {
				Plans struct{ Body json.RawMessage } `json:"v2_pprn_parcelle_formatApp"`
			}
			require.NoError(t, json.Unmarshal(sampletest.Read(t, samplesDirectory+"reduced/bundle-v2-pprn-rga-"+inseeCode+".json"), &bundle))

			assert.Equal(t, expected, newFixture(t, routes{"/gaspar/pprn": providertest.Respond(bundle.Plans.Body)}).getRisks(t, parcelID).Flood)
		})
	}
}

func TestRecordedCommunePlansRateOnlyTheCommune(t *testing.T) {
	t.Parallel()
	for inseeCode, expected := range map[string]risk.Risk{
		"13004": newCommuneRisk(risk.Low, "flood_outside_mapped_zones"),
		// The only digitized plan of Menton is for landslides and earthquakes.
		"06083": newCommuneRisk(risk.Unknown, "flood_commune_without_map"),
	} {
		t.Run(inseeCode, func(t *testing.T) {
			t.Parallel()
			communePlans := respondSample(t, "reduced/v1-gaspar-pprn-commune-"+inseeCode+".json")
			f := newFixture(t, routes{"/gaspar/pprn": respondByParameter("codeInsee", communePlans, respondPlans(nil, nil))})

			assert.Equal(t, expected, f.getRisks(t, parcelID).Flood)
		})
	}
}

func TestRecordedSoilSectorRatesParcelsByDistance(t *testing.T) {
	t.Parallel()
	// The north border of the sector is at latitude 49.1076.
	for expected, latitude := range map[risk.Level]float64{risk.High: 49.107, risk.Low: 49.108, risk.None: 49.109} {
		t.Run(string(expected), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, routes{
				"/ssp/conclusions_sis": respondSample(t, "v1-ssp-conclusions-sis-57463.json"),
				"/ssp/conclusions_sup": respondSample(t, "v1-ssp-conclusions-sup-57463.json"),
				"/ssp/instructions":    respondSample(t, "v1-ssp-instructions-57463.json"),
			})
			f.cadastre.Outline = orb.MultiPolygon{orb.Point{6.241, latitude}.Bound().Pad(0.0001).ToPolygon()}

			assert.Equal(t, expected, f.getRisks(t, "57463000AB0001").Pollution.Level)
		})
	}
}
