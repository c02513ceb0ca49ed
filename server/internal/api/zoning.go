package api

import (
	"context"

	"lopin/internal/parcel"
	"lopin/internal/zoning"
)

type ZoningHandlers struct {
	Zoning *zoning.Service
}

func (h ZoningHandlers) GetZoning(ctx context.Context, input GetZoningRequestObject) (GetZoningResponseObject, error) {
	entry, err := h.Zoning.Get(ctx, parcel.ID(input.ParcelIDParameter))
	if err != nil {
		return nil, err
	}
	return GetZoning200JSONResponse{
		Document:     ZoningDocument(entry.Value.Document),
		Buildability: Buildability(entry.Value.GetBuildability()),
		Zones:        convertAll(entry.Value.Zones, toZone),
		IsPointOnly:  entry.Value.IsPointOnly,
		FetchedAt:    entry.FetchedAt,
		IsStale:      entry.IsStale,
	}, nil
}

func toZone(zone zoning.Zone) Zone {
	category, buildability := zone.Classify()
	return Zone{
		Code:          zone.Code,
		Label:         zone.Label,
		Category:      ZoneCategory(category),
		Buildability:  Buildability(buildability),
		SharePercent:  omitZero(zone.SharePercent),
		RegulationURL: omitZero(zone.RegulationURL),
	}
}
