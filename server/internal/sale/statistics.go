package sale

import (
	"cmp"
	"maps"
	"slices"
)

const maxPointCount = 120

// Statistics describe the sales of one type. Priced sales are those with a price per m².
type Statistics struct {
	Type        Type
	SaleCount   int
	PricedCount int
	// MedianPricePerM2 is zero when PricedCount is.
	MedianPricePerM2 int
	Years            []YearMedian
	// Points are at most 120 priced sales, evenly sampled, oldest first.
	Points []Sale
}

type YearMedian struct {
	Year             int
	MedianPricePerM2 int
	PricedCount      int
}

// computeStatistics takes the newest sales first. It returns one item for each type, largest PricedCount first.
func computeStatistics(sales []*Sale) []Statistics {
	saleCounts := map[Type]int{}
	pricedSales := map[Type][]*Sale{}
	for _, sale := range sales {
		saleCounts[sale.Type]++
		if sale.PricePerM2 > 0 {
			pricedSales[sale.Type] = append(pricedSales[sale.Type], sale)
		}
	}

	var statistics []Statistics
	for saleType, saleCount := range saleCounts {
		priced := pricedSales[saleType]
		statistics = append(statistics, Statistics{
			Type:             saleType,
			SaleCount:        saleCount,
			PricedCount:      len(priced),
			MedianPricePerM2: computeMedian(priced),
			Years:            computeYearMedians(priced),
			Points:           samplePoints(priced),
		})
	}
	slices.SortFunc(statistics, func(a, b Statistics) int {
		return cmp.Or(b.PricedCount-a.PricedCount, b.SaleCount-a.SaleCount, cmp.Compare(a.Type, b.Type))
	})
	return statistics
}

func computeYearMedians(priced []*Sale) []YearMedian {
	salesByYear := map[int][]*Sale{}
	for _, sale := range priced {
		year := sale.Date.Year()
		salesByYear[year] = append(salesByYear[year], sale)
	}
	var medians []YearMedian
	for _, year := range slices.Sorted(maps.Keys(salesByYear)) {
		sales := salesByYear[year]
		medians = append(medians, YearMedian{Year: year, MedianPricePerM2: computeMedian(sales), PricedCount: len(sales)})
	}
	return medians
}

func computeMedian(priced []*Sale) int {
	if len(priced) == 0 {
		return 0
	}
	prices := make([]int, len(priced))
	for index, sale := range priced {
		prices[index] = sale.PricePerM2
	}
	slices.Sort(prices)
	lower, upper := prices[(len(prices)-1)/2], prices[len(prices)/2]
	return (lower + upper + 1) / 2
}

// samplePoints reverses the order of priced, and keeps its first and last sales among the points.
func samplePoints(priced []*Sale) []Sale {
	points := make([]Sale, min(len(priced), maxPointCount))
	lastIndex := len(priced) - 1
	for index := range points {
		points[index] = *priced[lastIndex-index*lastIndex/max(1, len(points)-1)]
	}
	return points
}
