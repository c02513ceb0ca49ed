package api

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"lopin/internal/parcel"
	"lopin/internal/sale"
)

type SaleHandlers struct {
	Parcels parcel.Getter
	Sales   *sale.Service
}

func (h SaleHandlers) GetSales(ctx context.Context, input GetSalesRequestObject) (GetSalesResponseObject, error) {
	target, err := h.Parcels.Get(ctx, parcel.ID(input.ParcelIDParameter))
	if err != nil {
		return nil, err
	}
	page, err := h.Sales.GetPage(ctx, target, sale.PageQuery{
		Type:   sale.Type(getValueOrZero(input.Params.Type)),
		Offset: getValueOrZero(input.Params.Offset),
		Limit:  getPageSize(input.Params.Limit),
	})
	if err != nil {
		return nil, err
	}
	response := GetSales200JSONResponse{
		Coverage:   SalesPageCoverageNotCovered,
		TotalCount: page.TotalCount,
		Sales:      convertAll(page.Sales, toSale),
		Statistics: convertAll(page.Statistics, toSaleStatistics),
	}
	if page.IsCovered {
		response.Coverage = SalesPageCoverageCovered
		response.PeriodStart = &types.Date{Time: page.Period.Start}
		response.PeriodEnd = &types.Date{Time: page.Period.End}
	}
	return response, nil
}

func toSale(source sale.Sale) Sale {
	return Sale{
		ID:          source.ID.String(),
		Date:        types.Date{Time: source.Date},
		Type:        PropertyType(source.Type),
		PriceEur:    omitZero(source.PriceEur),
		BuiltAreaM2: omitZero(source.BuiltAreaM2),
		LandAreaM2:  omitZero(source.LandAreaM2),
		PricePerM2:  omitZero(source.PricePerM2),
		ParcelID:    string(source.ParcelID),
		DistanceM:   source.DistanceM,
		IsOnParcel:  source.IsOnParcel,
		IsBulk:      source.IsBulk(),
		UnitCount:   source.UnitCount,
	}
}

func toSaleStatistics(source sale.Statistics) SaleStatistics {
	return SaleStatistics{
		Type:             PropertyType(source.Type),
		SaleCount:        source.SaleCount,
		PricedCount:      source.PricedCount,
		MedianPricePerM2: omitZero(source.MedianPricePerM2),
		Years:            convertAll(source.Years, toYearMedian),
		Points:           convertAll(source.Points, toPricePoint),
	}
}

func toYearMedian(source sale.YearMedian) YearMedian {
	return YearMedian{Year: source.Year, MedianPricePerM2: source.MedianPricePerM2, PricedCount: source.PricedCount}
}

func toPricePoint(source sale.Sale) PricePoint {
	return PricePoint{
		Date:        types.Date{Time: source.Date},
		PricePerM2:  source.PricePerM2,
		PriceEur:    source.PriceEur,
		BuiltAreaM2: source.BuiltAreaM2,
	}
}
