package fakedvf

import (
	"crypto/sha256"
	"math"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/paulmach/orb/geo"

	"lopin/dev/town"
	"lopin/internal/parcel"
	"lopin/internal/provider/dvf"
	"lopin/internal/provider/dvf/dvftest"
)

type market struct {
	// housePricePerM2 is the typical price in referenceYear.
	housePricePerM2 float64
	salesPerYear    float64
	flatShare       float64
}

const (
	referenceYear = 2025
	yearlyGrowth  = 1.03
	gapInseeCode  = "05061"

	showcaseParcelID parcel.ID = "33063000AB0123"
)

// markets is keyed by INSEE code. Strasbourg has none, as in the real dataset.
var markets = map[string]market{
	"33063":      {5100, 33, 0.52},
	"33522":      {4500, 9, 0.4},
	"01053":      {2200, 12, 0.45},
	"01290":      {2900, 2, 0},
	"02408":      {1450, 9, 0.3},
	gapInseeCode: {2800, 3, 0.3},
	"48092":      {1500, 3, 0.15},
	"69384":      {6200, 30, 0.88},
	"49228":      {1200, 2, 0},
	"2A004":      {4300, 14, 0.75},
	"13100":      {5900, 7, 0.2},
	"13001":      {6400, 20, 0.7},
}

func generateSales(cadastre *town.Town, now time.Time) []dvftest.Sale {
	currentMonth := time.Date(now.Year(), now.Month(), 1, 0, 0, 0, 0, time.UTC)
	sales := generateShowcaseSales(cadastre, now.Year())
	for _, commune := range cadastre.Communes() {
		parcels := listParcelsForSale(cadastre, commune)
		for month := currentMonth.AddDate(-5, 0, 0); month.Before(currentMonth); month = month.AddDate(0, 1, 0) {
			generator := newGenerator(commune.InseeCode, month)
			for range int(markets[commune.InseeCode].salesPerYear/12 + generator.Float64()) {
				sold := parcels[generator.IntN(len(parcels))]
				sales = append(sales, generator.sellParcel(sold, month.AddDate(0, 0, generator.IntN(28))))
			}
		}
	}
	slices.SortStableFunc(sales, func(a, b dvftest.Sale) int { return a.Date.Compare(b.Date) })
	return sales
}

// listParcelsForSale keeps only the west of Gap, so that its eastern outskirts have no sale in range.
func listParcelsForSale(cadastre *town.Town, commune town.Commune) []parcel.Parcel {
	westernLimit := geo.PointAtBearingAndDistance(commune.Center, 270, 250).Lon()
	return slices.DeleteFunc(slices.Clone(cadastre.Parcels(commune.InseeCode)), func(candidate parcel.Parcel) bool {
		return candidate.ID == showcaseParcelID || commune.InseeCode == gapInseeCode && candidate.Center.Lon() > westernLimit
	})
}

// generateShowcaseSales returns one sale of each unusual kind, around the showcase parcel.
func generateShowcaseSales(cadastre *town.Town, year int) []dvftest.Sale {
	parcels := cadastre.Parcels(showcaseParcelID.InseeCode())
	index := slices.IndexFunc(parcels, func(candidate parcel.Parcel) bool { return candidate.ID == showcaseParcelID })
	newDate := func(yearsAgo int, month time.Month) time.Time {
		return time.Date(year-yearsAgo, month, 12, 0, 0, 0, 0, time.UTC)
	}
	generator := newGenerator(string(showcaseParcelID), newDate(0, time.January))

	unpriced := generator.sellHouse(parcels[index+1], newDate(1, time.September))
	unpriced.PriceEur = 0
	bulk := generator.sellFlat(parcels[index+2], newDate(1, time.October))
	for range 5 {
		flat := generator.sellFlat(parcels[index+2], bulk.Date)
		bulk.PriceEur += flat.PriceEur
		bulk.Rows = append(bulk.Rows, flat.Rows...)
	}
	acrossCommunes := generator.sellHouse(parcels[index+3], newDate(2, time.March))
	acrossCommunes.Rows = append(acrossCommunes.Rows, newLandRow(cadastre.Parcels("33522")[0], "AG"))
	return []dvftest.Sale{generator.sellHouse(parcels[index], newDate(3, time.May)), unpriced, bulk, acrossCommunes}
}

type generator struct {
	*rand.Rand
}

func newGenerator(key string, date time.Time) generator {
	return generator{rand.New(rand.NewChaCha8(sha256.Sum256([]byte(key + date.Format(time.DateOnly)))))}
}

func (g generator) sellParcel(sold parcel.Parcel, date time.Time) dvftest.Sale {
	switch {
	case g.Float64() < 0.06:
		row := newLandRow(sold, "AB")
		return dvftest.Sale{Date: date, PriceEur: g.drawPrice(sold, date, 0.09*float64(min(row.LandAreaM2, 1200))), Rows: []dvftest.Row{row}}
	case g.Float64() < markets[sold.ID.InseeCode()].flatShare:
		return g.sellFlat(sold, date)
	default:
		return g.sellHouse(sold, date)
	}
}

// sellHouse repeats the house on the row of each land use, as the dataset does.
func (g generator) sellHouse(sold parcel.Parcel, date time.Time) dvftest.Sale {
	house := newLandRow(sold, "S")
	house.PremisesType, house.BuiltAreaM2 = dvf.House, 65+g.IntN(90)
	rows := []dvftest.Row{house}
	if house.LandAreaM2 > 500 {
		rows = append(rows, house)
		rows[0].LandAreaM2 = 500
		rows[1].LandUse, rows[1].LandAreaM2 = "AG", house.LandAreaM2-500
	}
	return dvftest.Sale{Date: date, PriceEur: g.drawPrice(sold, date, float64(house.BuiltAreaM2)), Rows: rows}
}

func (g generator) sellFlat(sold parcel.Parcel, date time.Time) dvftest.Sale {
	flat := dvftest.Row{ParcelID: sold.ID, Location: sold.Center, Lot: 1 + g.IntN(40), PremisesType: dvf.Apartment, BuiltAreaM2: 24 + g.IntN(70)}
	cellar := dvftest.Row{ParcelID: sold.ID, Location: sold.Center, Lot: 100 + flat.Lot, PremisesType: dvf.Outbuilding}
	return dvftest.Sale{Date: date, PriceEur: g.drawPrice(sold, date, 0.88*float64(flat.BuiltAreaM2)), Rows: []dvftest.Row{flat, cellar}}
}

// drawPrice returns a round price for the equivalent of houseAreaM2 of house.
func (g generator) drawPrice(sold parcel.Parcel, date time.Time, houseAreaM2 float64) float64 {
	trend := math.Pow(yearlyGrowth, float64(date.Year()-referenceYear)+float64(date.YearDay())/365)
	price := markets[sold.ID.InseeCode()].housePricePerM2 * houseAreaM2 * trend * math.Exp(0.1*g.NormFloat64())
	return 500 * math.Ceil(price/500)
}

func newLandRow(sold parcel.Parcel, landUse string) dvftest.Row {
	row := dvftest.Row{ParcelID: sold.ID, Location: sold.Center, LandUse: landUse}
	if sold.AreaM2 != nil {
		row.LandAreaM2 = *sold.AreaM2
	}
	return row
}
