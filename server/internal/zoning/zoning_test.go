package zoning_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/zoning"
)

func TestBuildabilityFollowsTheNationalClassAndNotTheCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for zoneType, expected := range map[string]zoning.Buildability{
		"U": zoning.Buildable, "AUc": zoning.Conditional, "AU": zoning.Conditional, "AUs": zoning.NotBuildable,
		"A": zoning.NotBuildable, "N": zoning.NotBuildable, "Ah": zoning.Conditional, "Nh": zoning.Conditional, "Nd": zoning.Conditional,
		"01": zoning.Buildable, "02": zoning.Conditional, "03": zoning.NotBuildable, "99": zoning.Unknown, "": zoning.Unknown,
	} {
		f.portal.Handle("/zone-urba", respondFeatures(newWholeZone("UA", zoneType)))

		result, err := f.refreshZoning(t)

		require.NoError(t, err)
		assert.Equal(t, expected, result.GetBuildability(), "type %q", zoneType)
	}
}

func TestSplitParcelListsTheLargestShareFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.portal.Handle("/zone-urba", respondFeatures(newZone("N", "N", -500, 30), newZone("UB", "U", 30, 500)))

	assert.Equal(t, []zoning.Zone{
		{Code: "UB", Label: "Zone UB", Type: "U", SharePercent: 70},
		{Code: "N", Label: "Zone N", Type: "N", SharePercent: 30},
	}, f.getZoning(t).Zones)
}

func TestZonesOfDifferentBuildabilityAreMixed(t *testing.T) {
	assert.Equal(t, zoning.Mixed, zoning.Zoning{Zones: []zoning.Zone{{Type: "U"}, {Type: "N"}}}.GetBuildability())
}

func TestZonesOfEqualBuildabilityAreNotMixed(t *testing.T) {
	assert.Equal(t, zoning.NotBuildable, zoning.Zoning{Zones: []zoning.Zone{{Type: "A"}, {Type: "N"}}}.GetBuildability())
}

func TestZoneThatOnlyTouchesTheParcelIsIgnored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.portal.Handle("/zone-urba", respondFeatures(newZone("A", "A", -500, 0), newZone("UB", "U", 0, 98.5), newZone("N", "N", 98.5, 500)))

	assert.Equal(t, map[string]int{"UB": 100}, getShares(f.getZoning(t)))
}

func TestFeaturesOfOneZoneCountOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.portal.Handle("/zone-urba", respondFeatures(newZone("UB", "U", -500, 40), newZone("UB", "U", 20, 60), newZone("N", "N", 60, 500)))

	assert.Equal(t, map[string]int{"UB": 60, "N": 40}, getShares(f.getZoning(t)))
}

func TestPlanOfANeighbouringCommuneDoesNotApply(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.portal.Handle("/zone-urba", respondFeatures(newZone("UB", "U", -500, 6)))
	f.portal.Handle("/municipality", respondFeatures(newMunicipality("77305", true)))

	assert.Equal(t, zoning.Zoning{Document: zoning.NationalRules}, f.getZoning(t))
}

func TestCommunalMapAppliesWithoutALocalPlan(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sector := newWholeZone("", "")
	sector.Properties = object{"libelle": "ZnC", "libelong": "Secteur inconstructible", "typesect": "03"}
	f.portal.Handle("/secteur-cc", respondFeatures(sector))

	assert.Equal(t, zoning.Zoning{
		Document: zoning.CommunalMap,
		Zones:    []zoning.Zone{{Code: "ZnC", Label: "Secteur inconstructible", Type: "03", SharePercent: 100}},
	}, f.getZoning(t))
}

func TestNationalRulesOfANeighbouringCommuneDoNotApply(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.portal.Handle("/municipality", respondFeatures(newMunicipality("77001", true), newMunicipality("77305", false)))

	assert.Equal(t, zoning.NoDocument, f.getZoning(t).Document)
}

func TestParcelWithoutAPlanHasUnknownBuildability(t *testing.T) {
	t.Parallel()

	assert.Equal(t, zoning.Unknown, newFixture(t).getZoning(t).GetBuildability())
}

func TestRegulationLinkIsKeptOnlyWhenItIsAWebURL(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for published, expected := range map[string]string{
		" https://plu.example/r.pdf#page=12 ": "https://plu.example/r.pdf#page=12",
		"http://plu.example/r.zip":            "http://plu.example/r.zip",
		"77305_reglement.pdf":                 "",
		"javascript:alert(1)":                 "",
		"file:///C:/plu/r.pdf":                "",
		"https://":                            "",
	} {
		zone := newWholeZone("UB", "U")
		zone.Properties["urlfic"] = published
		f.portal.Handle("/zone-urba", respondFeatures(zone))

		result, err := f.refreshZoning(t)

		require.NoError(t, err)
		assert.Equal(t, expected, result.Zones[0].RegulationURL)
	}
}
