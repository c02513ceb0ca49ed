package sale

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"gorm.io/gorm"

	"lopin/internal/clock"
	"lopin/internal/parcel"
)

const (
	radiusM   = 500
	yearCount = 5
	// orb computes with the Earth's equatorial radius; the mean radius is more accurate in France.
	meanRadiusRatio = 6_371_008.8 / orb.EarthRadius
)

// The first branch is an index-only scan. The second finds the parcel's own sales, which may have no location.
const selectSoldParcels = `
	SELECT sale_id, date, type, coalesce(price_eur, 0), coalesce(built_area_m2, 0), coalesce(land_area_m2, 0),
		coalesce(price_per_m2, 0), unit_count, parcel_id, location[0], location[1]
	FROM (
		SELECT * FROM sold_parcels WHERE location <@ box(point(?, ?), point(?, ?))
		UNION ALL
		SELECT * FROM sold_parcels WHERE parcel_id = ?
	) AS candidates
	WHERE date BETWEEN ? AND ?`

// nearbySales is a consistent view of one release.
type nearbySales struct {
	sales   []Sale
	release Release
	period  Period
}

// ListNearby returns the sales of the last five years within 500 m of the centre of target:
// those of target first, then the newest. It returns no sale when IsCovered is false.
func (s *Service) ListNearby(ctx context.Context, target parcel.Parcel) ([]Sale, Release, error) {
	if !IsCovered(target.ID) {
		release, err := s.GetRelease(ctx)
		return nil, release, err
	}
	nearby, err := s.loadNearby(ctx, target)
	return nearby.sales, nearby.release, err
}

func (s *Service) loadNearby(ctx context.Context, target parcel.Parcel) (nearbySales, error) {
	year, month, day := s.Clock.Now().In(clock.Paris).Date()
	today := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	period := Period{Start: today.AddDate(-yearCount, 0, 0), End: today}

	var nearby nearbySales
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// This query comes first: its table lock keeps an import from committing until the transaction ends.
		if nearby.sales, err = querySales(tx, target, period); err != nil {
			return fmt.Errorf("query sales near parcel %s: %w", target.ID, err)
		}
		if nearby.release, err = loadRelease(tx); err != nil {
			return err
		}
		nearby.period, err = loadCoveredPeriod(tx, target.ID.DepartmentCode(), period)
		return err
	})
	if err != nil {
		return nearbySales{}, err
	}
	slices.SortFunc(nearby.sales, compareSales)
	return nearby, nil
}

func querySales(tx *gorm.DB, target parcel.Parcel, period Period) ([]Sale, error) {
	bound := geo.NewBoundAroundPoint(target.Center, radiusM/meanRadiusRatio)
	rows, err := tx.Raw(selectSoldParcels, bound.Left(), bound.Bottom(), bound.Right(), bound.Top(), target.ID, period.Start, period.End).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var sales []Sale
	indexByID := map[ID]int{}
	for rows.Next() {
		sale, err := scanSale(rows, target)
		if err != nil {
			return nil, err
		}
		if !sale.IsOnParcel && sale.DistanceM == nil {
			continue
		}
		if index, isKnown := indexByID[sale.ID]; !isKnown {
			indexByID[sale.ID] = len(sales)
			sales = append(sales, sale)
		} else if isNearer(sale, sales[index]) {
			sales[index] = sale
		}
	}
	return sales, rows.Err()
}

func scanSale(rows *sql.Rows, target parcel.Parcel) (Sale, error) {
	var sale Sale
	var longitude, latitude sql.NullFloat64
	err := rows.Scan(&sale.ID, &sale.Date, &sale.Type, &sale.PriceEur, &sale.BuiltAreaM2, &sale.LandAreaM2,
		&sale.PricePerM2, &sale.UnitCount, &sale.ParcelID, &longitude, &latitude)
	sale.IsOnParcel = sale.ParcelID == target.ID
	distance := geo.DistanceHaversine(target.Center, orb.Point{longitude.Float64, latitude.Float64}) * meanRadiusRatio
	if longitude.Valid && (sale.IsOnParcel || distance <= radiusM) {
		sale.DistanceM = new(int(math.Round(distance)))
	}
	return sale, err
}

// isNearer compares two parcels of one sale.
func isNearer(a, b Sale) bool {
	if a.IsOnParcel || b.IsOnParcel {
		return a.IsOnParcel
	}
	return cmp.Or(cmp.Compare(*a.DistanceM, *b.DistanceM), cmp.Compare(a.ParcelID, b.ParcelID)) < 0
}

// compareSales is a total order, so that pages neither repeat nor skip a sale.
func compareSales(a, b Sale) int {
	switch {
	case a.IsOnParcel == b.IsOnParcel:
		return cmp.Or(b.Date.Compare(a.Date), cmp.Compare(a.ID, b.ID))
	case a.IsOnParcel:
		return -1
	default:
		return 1
	}
}
