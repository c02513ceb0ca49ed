package sale

import (
	"math"

	"lopin/internal/provider/dvf"
)

// maxPricePerM2 is the bound from which the official statistics discard a price per m².
const maxPricePerM2 = 100_000

// premisesKey identifies premises, which repeat on the row of each land use.
// The official statistics ignore lots and rooms, and so take two equal flats for one at twice the price per m².
type premisesKey struct {
	parcelID     string
	premisesType dvf.PremisesType
	builtAreaM2  int
	roomCount    int
	volume, lot  string
}

// landKey identifies a piece of land, which repeats on the row of each of its premises.
type landKey struct {
	parcelID, use, specialUse string
	areaM2                    int
}

var unitTypes = map[dvf.PremisesType]Type{dvf.House: House, dvf.Apartment: Apartment, dvf.Commercial: Commercial}

// summarizeRows returns the date, type and figures of the sale that rows describe.
func summarizeRows(rows []dvf.Row) Sale {
	sale := Sale{Date: rows[0].Date, PriceEur: (rows[0].PriceCents + 50) / 100}
	seenPremises, seenLand := map[premisesKey]bool{}, map[landKey]bool{}
	var unit *dvf.Row
	var hasOutbuilding bool
	for index := range rows {
		row := &rows[index]
		if land := (landKey{row.ParcelID, row.LandUse, row.SpecialLandUse, row.LandAreaM2}); !seenLand[land] {
			seenLand[land] = true
			sale.LandAreaM2 += row.LandAreaM2
		}
		hasOutbuilding = hasOutbuilding || row.PremisesType == dvf.Outbuilding

		unitType, isUnit := unitTypes[row.PremisesType]
		premises := premisesKey{row.ParcelID, row.PremisesType, row.BuiltAreaM2, row.RoomCount, row.Volume, row.Lots[0]}
		if !isUnit || seenPremises[premises] {
			continue
		}
		seenPremises[premises] = true
		if unit != nil && unitType != sale.Type {
			unitType = Mixed
		}
		unit, sale.Type = row, unitType
		sale.UnitCount++
		sale.BuiltAreaM2 += row.BuiltAreaM2
	}

	switch {
	case sale.UnitCount == 1:
		sale.PricePerM2 = computePricePerM2(unit)
	case sale.UnitCount > 1:
	case hasOutbuilding:
		sale.Type = Outbuilding
	case sale.LandAreaM2 > 0 && rows[0].Nature != dvf.NatureOffPlan:
		sale.Type = Land
	default:
		sale.Type = Other
	}
	return sale
}

// computePricePerM2 applies the official rule to the only unit of a sale. It returns zero when the rule gives no figure.
func computePricePerM2(unit *dvf.Row) int {
	isMarketPrice := unit.Nature == dvf.NatureSale || unit.Nature == dvf.NatureOffPlan || unit.Nature == dvf.NatureAuction
	if !isMarketPrice || unit.BuiltAreaM2 == 0 {
		return 0
	}
	pricePerM2 := float64(unit.PriceCents) / 100 / float64(unit.BuiltAreaM2)
	if pricePerM2 >= maxPricePerM2 {
		return 0
	}
	return int(math.Round(pricePerM2))
}
