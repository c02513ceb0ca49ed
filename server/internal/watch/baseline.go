package watch

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"golang.org/x/sync/errgroup"

	"lopin/internal/parcel"
	"lopin/internal/sale"
	"lopin/internal/zoning"
)

// knownSaleIDsColumn can hold thousands of IDs, so only the comparison with a new release reads it.
const knownSaleIDsColumn = "known_sale_ids"

// baseline is the last recorded state of a watched parcel. A part is nil until its source has responded.
type baseline struct {
	Zoning        *zoningBaseline `gorm:"column:zoning_baseline;serializer:json"`
	SaleReleaseID *int64
	// KnownSaleIDs only grows, so a sale that one release omits is not new in the next.
	KnownSaleIDs []sale.ID `gorm:"column:known_sale_ids;serializer:json"`
}

// zoningBaseline is a stored format. It leaves out shares and labels, which change without a change of rules.
type zoningBaseline struct {
	// Zones is sorted, and empty when no plan is online.
	Zones       []zoneKey `json:"zones"`
	IsPointOnly bool      `json:"isPointOnly,omitempty"`
}

type zoneKey struct {
	Code string `json:"code"`
	Type string `json:"type"`
}

// observation is the current state of a parcel. A part is nil when its source failed or was not asked.
type observation struct {
	zoning        *zoningBaseline
	saleReleaseID *int64
	sales         []sale.Sale
}

// observeParcel returns what it could read, with the error of a failed source.
func (s *Service) observeParcel(ctx context.Context, target parcel.Parcel, includeSales bool) (observation, error) {
	var observed observation
	var sources errgroup.Group
	sources.Go(func() error {
		current, err := s.Zoning.Refresh(ctx, target)
		if err == nil {
			observed.zoning = toZoningBaseline(current)
		}
		return err
	})
	if includeSales {
		sources.Go(func() error {
			sales, release, err := s.Sales.ListNearby(ctx, target)
			if err == nil {
				observed.sales, observed.saleReleaseID = sales, &release.ID
			}
			return ignoreMissingSales(err)
		})
	}
	err := sources.Wait()
	return observed, err
}

// ignoreMissingSales drops the error that only an import can clear, and that a retry cannot.
func ignoreMissingSales(err error) error {
	if errors.Is(err, sale.ErrUnavailable) {
		return nil
	}
	return err
}

func toZoningBaseline(current zoning.Zoning) *zoningBaseline {
	keys := make([]zoneKey, len(current.Zones))
	for index, zone := range current.Zones {
		keys[index] = zoneKey{Code: zone.Code, Type: zone.Type}
	}
	slices.SortFunc(keys, func(a, b zoneKey) int { return cmp.Or(cmp.Compare(a.Code, b.Code), cmp.Compare(a.Type, b.Type)) })
	return &zoningBaseline{Zones: keys, IsPointOnly: current.IsPointOnly}
}

// applyObservation returns the baseline that follows observed, and the changes to alert on.
// The first response of a source sets its part of the baseline, and is no change.
func (b baseline) applyObservation(observed observation) (baseline, []Change) {
	var changes []Change
	if b.isZoningOutdated(observed.zoning) {
		if b.Zoning != nil && !b.Zoning.isCompatibleWith(observed.zoning) {
			changes = append(changes, Change{Zoning: &ZoningChange{From: b.Zoning.listCodes(), To: observed.zoning.listCodes()}})
		}
		b.Zoning = observed.zoning
	}
	if b.areSalesOutdated(observed.saleReleaseID) {
		added := filterUnknownSales(observed.sales, b.KnownSaleIDs)
		if b.SaleReleaseID != nil {
			changes = append(changes, listSaleChanges(added)...)
		}
		b.SaleReleaseID = observed.saleReleaseID
		for _, addedSale := range added {
			b.KnownSaleIDs = append(b.KnownSaleIDs, addedSale.ID)
		}
	}
	return b, changes
}

func (b baseline) isZoningOutdated(current *zoningBaseline) bool {
	switch {
	case current == nil:
		return false
	case b.Zoning == nil:
		return true
	case len(current.Zones) == 0:
		// The portal returns no zone while a plan is being replaced.
		return false
	default:
		return !b.Zoning.isCompatibleWith(current) || (b.Zoning.IsPointOnly && !current.IsPointOnly)
	}
}

func (b baseline) areSalesOutdated(releaseID *int64) bool {
	return releaseID != nil && (b.SaleReleaseID == nil || *b.SaleReleaseID < *releaseID)
}

// isCompatibleWith allows for a point lying in only one of the zones of a split parcel.
func (z *zoningBaseline) isCompatibleWith(other *zoningBaseline) bool {
	if z.IsPointOnly || other.IsPointOnly {
		return slices.ContainsFunc(z.Zones, func(key zoneKey) bool { return slices.Contains(other.Zones, key) })
	}
	return slices.Equal(z.Zones, other.Zones)
}

func (z *zoningBaseline) listCodes() []string {
	codes := make([]string, len(z.Zones))
	for index, key := range z.Zones {
		codes[index] = key.Code
	}
	return codes
}

// filterUnknownSales compares IDs and not dates, because a release also adds sales to past periods.
func filterUnknownSales(sales []sale.Sale, knownIDs []sale.ID) []sale.Sale {
	isKnown := make(map[sale.ID]bool, len(knownIDs))
	for _, id := range knownIDs {
		isKnown[id] = true
	}
	return slices.DeleteFunc(slices.Clone(sales), func(candidate sale.Sale) bool { return isKnown[candidate.ID] })
}
