package api

import (
	"github.com/paulmach/orb"

	"lopin/internal/parcel"
)

const defaultPageSize = 50

// getValueOrZero reads an optional input.
func getValueOrZero[T any](pointer *T) (value T) {
	if pointer != nil {
		value = *pointer
	}
	return value
}

// omitZero leaves a zero value out of a response.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// convertAll never returns nil, which JSON would encode as null.
func convertAll[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

func getPageSize(limit *Limit) int {
	if limit == nil {
		return defaultPageSize
	}
	return *limit
}

// toOptionalPoint returns nil unless both coordinates are given.
func toOptionalPoint(longitude, latitude *float64) *orb.Point {
	if longitude == nil || latitude == nil {
		return nil
	}
	return &orb.Point{*longitude, *latitude}
}

func toParcel(source parcel.Parcel) Parcel {
	return Parcel{
		ID:             string(source.ID),
		InseeCode:      source.ID.InseeCode(),
		Prefix:         source.ID.Prefix(),
		Section:        source.ID.Section(),
		Number:         source.ID.Number(),
		CommuneName:    source.CommuneName,
		DepartmentName: source.DepartmentName,
		AreaM2:         source.AreaM2,
		Center:         source.Center,
		Geometry:       Geometry{Type: GeometryTypeMultiPolygon, Coordinates: source.Geometry},
	}
}
