package api

import (
	"context"

	"github.com/paulmach/orb"

	"lopin/internal/cache"
	"lopin/internal/parcel"
)

type ParcelHandlers struct {
	Parcels *parcel.Service
}

func (h ParcelHandlers) FindParcels(ctx context.Context, input FindParcelsRequestObject) (FindParcelsResponseObject, error) {
	reference, err := parcel.NewReference(input.Params.Insee, input.Params.Section, input.Params.Number)
	if err != nil {
		return nil, err
	}
	entries, err := h.Parcels.Find(ctx, reference)
	if err != nil {
		return nil, err
	}
	return FindParcels200JSONResponse{Parcels: convertAll(entries, toDatedParcel)}, nil
}

func (h ParcelHandlers) FindNearbyParcels(ctx context.Context, input FindNearbyParcelsRequestObject) (FindNearbyParcelsResponseObject, error) {
	nearby, err := h.Parcels.FindNearby(ctx, orb.Point{input.Params.Lon, input.Params.Lat})
	if err != nil {
		return nil, err
	}
	return FindNearbyParcels200JSONResponse{Parcels: convertAll(nearby.Parcels, toDatedParcel), ContainsPoint: nearby.ContainsPoint}, nil
}

func (h ParcelHandlers) GetParcel(ctx context.Context, input GetParcelRequestObject) (GetParcelResponseObject, error) {
	entry, err := h.Parcels.GetEntry(ctx, parcel.ID(input.ParcelIDParameter))
	if err != nil {
		return nil, err
	}
	return GetParcel200JSONResponse(toDatedParcel(entry)), nil
}

func (h ParcelHandlers) GetParcelAddress(ctx context.Context, input GetParcelAddressRequestObject) (GetParcelAddressResponseObject, error) {
	address, err := h.Parcels.GetNearestAddress(ctx, parcel.ID(input.ParcelIDParameter))
	if err != nil {
		return nil, err
	}
	return GetParcelAddress200JSONResponse{NearestAddress: omitZero(address)}, nil
}

func toDatedParcel(entry cache.Entry[parcel.Parcel]) Parcel {
	converted := toParcel(entry.Value)
	if entry.IsStale {
		converted.AsOf = &entry.FetchedAt
	}
	return converted
}
