package api

import (
	"context"

	"lopin/internal/parcel"
	"lopin/internal/risk"
)

type RiskHandlers struct {
	Risks *risk.Service
}

func (h RiskHandlers) GetRisks(ctx context.Context, input GetRisksRequestObject) (GetRisksResponseObject, error) {
	entry, err := h.Risks.Get(ctx, parcel.ID(input.ParcelIDParameter))
	if err != nil {
		return nil, err
	}
	return GetRisks200JSONResponse{
		Flood:     toRisk(entry.Value.Flood),
		Clay:      toRisk(entry.Value.Clay),
		Pollution: toRisk(entry.Value.Pollution),
		FetchedAt: entry.FetchedAt,
		IsStale:   entry.IsStale,
	}, nil
}

func toRisk(source risk.Risk) Risk {
	return Risk{Level: RiskLevel(source.Level), Scope: RiskScope(source.Scope), Basis: RiskBasis(source.Basis)}
}
