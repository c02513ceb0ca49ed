package sale

import (
	"context"
	"slices"

	"lopin/internal/parcel"
)

type PageQuery struct {
	// Type is empty for all types.
	Type          Type
	Offset, Limit int
}

// Page is empty when IsCovered is false.
type Page struct {
	IsCovered bool
	// Period is the part of the last five years that the release covers.
	Period Period
	// TotalCount counts the sales that match PageQuery.Type.
	TotalCount int
	Sales      []Sale
	// Statistics ignore PageQuery.
	Statistics []Statistics
}

// GetPage returns one page of the sales that ListNearby lists.
func (s *Service) GetPage(ctx context.Context, target parcel.Parcel, query PageQuery) (Page, error) {
	if !IsCovered(target.ID) {
		return Page{}, nil
	}
	nearby, err := s.loadNearby(ctx, target)
	if err != nil {
		return Page{}, err
	}
	page := Page{IsCovered: true, Period: nearby.period, Statistics: computeStatistics(nearby.sales)}

	matches := listParcelSalesFirst(nearby.sales)
	if query.Type != "" {
		matches = slices.DeleteFunc(matches, func(sale *Sale) bool { return sale.Type != query.Type })
	}
	page.TotalCount = len(matches)
	matches = matches[min(query.Offset, len(matches)):]
	page.Sales = copySales(matches[:min(query.Limit, len(matches))])
	return page, nil
}
