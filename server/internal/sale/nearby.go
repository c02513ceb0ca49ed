package sale

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"lopin/internal/clock"
	"lopin/internal/database"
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
		coalesce(price_per_m2, 0), unit_count, parcel_id, location
	FROM (
		SELECT * FROM sold_parcels WHERE location <@ box(point($1, $2), point($3, $4))
		UNION ALL
		SELECT * FROM sold_parcels WHERE parcel_id = $5
	) AS candidates
	WHERE date BETWEEN $6 AND $7`

const selectCoveringRelease = `
	SELECT id, version, sale_count, imported_at, greatest(period_start, $2), least(period_end, $3)
	FROM sale_releases, sale_coverages
	WHERE department_code = $1 AND period_end >= $2 AND period_start <= $3
	ORDER BY id DESC LIMIT 1`

// nearbySales is a consistent view of one release.
type nearbySales struct {
	// sales has the newest first. Thousands of pointers are appended and sorted much faster than as many values.
	sales   []*Sale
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
	return copySales(listParcelSalesFirst(nearby.sales)), nearby.release, err
}

func (s *Service) loadNearby(ctx context.Context, target parcel.Parcel) (nearbySales, error) {
	year, month, day := s.Clock.Now().In(clock.Paris).Date()
	today := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	period := Period{Start: today.AddDate(-yearCount, 0, 0), End: today}
	bound := geo.NewBoundAroundPoint(target.Center, radiusM/meanRadiusRatio)

	// A batch is one transaction. The table lock of its first query keeps an import from committing before the second.
	var nearby nearbySales
	batch := &pgx.Batch{}
	batch.Queue(selectSoldParcels, bound.Left(), bound.Bottom(), bound.Right(), bound.Top(), target.ID, period.Start, period.End).
		Query(func(rows pgx.Rows) (err error) {
			nearby.sales, err = collectSales(rows, target)
			return err
		})
	var isCovered bool
	batch.Queue(selectCoveringRelease, target.ID.DepartmentCode(), period.Start, period.End).Query(func(rows pgx.Rows) error {
		if isCovered = rows.Next(); !isCovered {
			return rows.Err()
		}
		release := &nearby.release
		return rows.Scan(&release.ID, &release.Version, &release.SaleCount, &release.ImportedAt, &nearby.period.Start, &nearby.period.End)
	})
	// In a dense city, scanning thousands of rows through database/sql takes several times longer.
	err := database.WithPgxConn(ctx, s.DB, func(conn *pgx.Conn) error { return conn.SendBatch(ctx, batch).Close() })
	if err != nil {
		return nearbySales{}, fmt.Errorf("query sales near parcel %s: %w", target.ID, err)
	}
	if !isCovered {
		return nearbySales{}, ErrUnavailable
	}
	slices.SortFunc(nearby.sales, compareNewestFirst)
	return nearby, nil
}

// collectSales keeps, for each sale in range, the row of its nearest parcel.
func collectSales(rows pgx.Rows, target parcel.Parcel) ([]*Sale, error) {
	var sales []*Sale
	salesByID := map[ID]*Sale{}
	var sale Sale
	var location pgtype.Point
	columns := []any{
		(*int64)(&sale.ID), &sale.Date, (*string)(&sale.Type), &sale.PriceEur, &sale.BuiltAreaM2, &sale.LandAreaM2,
		&sale.PricePerM2, &sale.UnitCount, (*string)(&sale.ParcelID), &location,
	}
	_, err := pgx.ForEachRow(rows, columns, func() error {
		sale.IsOnParcel, sale.DistanceM = sale.ParcelID == target.ID, nil
		if location.Valid {
			distance := geo.DistanceHaversine(target.Center, orb.Point{location.P.X, location.P.Y}) * meanRadiusRatio
			if distance > radiusM && !sale.IsOnParcel {
				return nil
			}
			sale.DistanceM = new(int(math.Round(distance)))
		}
		if known := salesByID[sale.ID]; known == nil {
			added := new(sale)
			salesByID[sale.ID] = added
			sales = append(sales, added)
		} else if isNearer(&sale, known) {
			*known = sale
		}
		return nil
	})
	return sales, err
}

// isNearer compares two parcels of one sale.
func isNearer(a, b *Sale) bool {
	if a.IsOnParcel || b.IsOnParcel {
		return a.IsOnParcel
	}
	return cmp.Or(cmp.Compare(*a.DistanceM, *b.DistanceM), cmp.Compare(a.ParcelID, b.ParcelID)) < 0
}

// compareNewestFirst is a total order, so that pages neither repeat nor skip a sale.
func compareNewestFirst(a, b *Sale) int {
	return cmp.Or(cmp.Compare(b.Date.Unix(), a.Date.Unix()), cmp.Compare(a.ID, b.ID))
}

// listParcelSalesFirst keeps the order of sales within each of the two groups.
func listParcelSalesFirst(sales []*Sale) []*Sale {
	var onParcel []*Sale
	others := make([]*Sale, 0, len(sales))
	for _, sale := range sales {
		if sale.IsOnParcel {
			onParcel = append(onParcel, sale)
		} else {
			others = append(others, sale)
		}
	}
	return append(onParcel, others...)
}

func copySales(sales []*Sale) []Sale {
	copies := make([]Sale, len(sales))
	for index, sale := range sales {
		copies[index] = *sale
	}
	return copies
}
