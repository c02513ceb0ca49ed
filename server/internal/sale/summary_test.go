package sale

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lopin/internal/provider/dvf"
)

func newRow(premisesType dvf.PremisesType, builtAreaM2 int, lot string) dvf.Row {
	return dvf.Row{
		Nature: dvf.NatureSale, PriceCents: 135_000_00, ParcelID: "33063000AB0123",
		PremisesType: premisesType, BuiltAreaM2: builtAreaM2, Lots: [5]string{lot},
	}
}

func TestRowsOfASaleGiveItsTypeAndFigures(t *testing.T) {
	t.Parallel()
	editRow := func(row dvf.Row, change func(*dvf.Row)) dvf.Row {
		change(&row)
		return row
	}
	addLand := func(row dvf.Row, use string, areaM2 int) dvf.Row {
		return editRow(row, func(row *dvf.Row) { row.LandUse, row.LandAreaM2 = use, areaM2 })
	}
	setNature := func(row dvf.Row, nature string) dvf.Row {
		return editRow(row, func(row *dvf.Row) { row.Nature = nature })
	}
	setPrice := func(row dvf.Row, cents int64) dvf.Row {
		return editRow(row, func(row *dvf.Row) { row.PriceCents = cents })
	}
	house, outbuilding, noPremises := newRow(dvf.House, 70, ""), newRow(dvf.Outbuilding, 0, ""), newRow(dvf.NoPremises, 0, "")

	for name, test := range map[string]struct {
		rows     []dvf.Row
		expected Sale
	}{
		"a house repeated for each land use counts once": {
			[]dvf.Row{addLand(house, "S", 991), addLand(house, "AG", 392)},
			Sale{Type: House, PriceEur: 135_000, UnitCount: 1, BuiltAreaM2: 70, LandAreaM2: 1383, PricePerM2: 1929},
		},
		"land repeated for each building counts once": {
			[]dvf.Row{addLand(outbuilding, "S", 300), addLand(house, "S", 300)},
			Sale{Type: House, PriceEur: 135_000, UnitCount: 1, BuiltAreaM2: 70, LandAreaM2: 300, PricePerM2: 1929},
		},
		"a block price gives no price per m²": {
			[]dvf.Row{newRow(dvf.Apartment, 30, "1"), newRow(dvf.Apartment, 45, "2")},
			Sale{Type: Apartment, PriceEur: 135_000, UnitCount: 2, BuiltAreaM2: 75},
		},
		"equal flats with different lots are two units": {
			[]dvf.Row{newRow(dvf.Apartment, 18, "1"), newRow(dvf.Apartment, 18, "2")},
			Sale{Type: Apartment, PriceEur: 135_000, UnitCount: 2, BuiltAreaM2: 36},
		},
		"units of different types make a mixed sale": {
			[]dvf.Row{newRow(dvf.Apartment, 30, "1"), newRow(dvf.Commercial, 50, "2"), newRow(dvf.Commercial, 20, "3")},
			Sale{Type: Mixed, PriceEur: 135_000, UnitCount: 3, BuiltAreaM2: 100},
		},
		"a missing price gives no price per m²": {
			[]dvf.Row{setPrice(house, 0)},
			Sale{Type: House, UnitCount: 1, BuiltAreaM2: 70},
		},
		"a missing built area gives no price per m²": {
			[]dvf.Row{newRow(dvf.Commercial, 0, "1")},
			Sale{Type: Commercial, PriceEur: 135_000, UnitCount: 1},
		},
		"an exchange gives no price per m²": {
			[]dvf.Row{setNature(house, "Echange")},
			Sale{Type: House, PriceEur: 135_000, UnitCount: 1, BuiltAreaM2: 70},
		},
		"an auction gives a price per m²": {
			[]dvf.Row{setNature(house, dvf.NatureAuction)},
			Sale{Type: House, PriceEur: 135_000, UnitCount: 1, BuiltAreaM2: 70, PricePerM2: 1929},
		},
		"100,000 € per m² is discarded": {
			[]dvf.Row{setPrice(house, 7_000_000_00)},
			Sale{Type: House, PriceEur: 7_000_000, UnitCount: 1, BuiltAreaM2: 70},
		},
		"cents are rounded":         {[]dvf.Row{setPrice(outbuilding, 9_999_50)}, Sale{Type: Outbuilding, PriceEur: 10_000}},
		"land alone is a land sale": {[]dvf.Row{addLand(noPremises, "T", 4000)}, Sale{Type: Land, PriceEur: 135_000, LandAreaM2: 4000}},
		"an off-plan sale without premises is not a land sale": {
			[]dvf.Row{setNature(addLand(noPremises, "S", 250), dvf.NatureOffPlan)},
			Sale{Type: Other, PriceEur: 135_000, LandAreaM2: 250},
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, summarizeRows(test.rows))
		})
	}
}
