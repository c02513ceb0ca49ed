// Package geometrytest builds shapes and parcels from coordinates in metres.
package geometrytest

import (
	"context"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"lopin/internal/parcel"
)

// NewPoint returns the point that lies east and north of a fixed origin, in metres.
func NewPoint(east, north float64) orb.Point {
	origin := orb.Point{2.9641, 48.3853}
	return orb.Point{geo.PointAtBearingAndDistance(origin, 90, east).Lon(), geo.PointAtBearingAndDistance(origin, 0, north).Lat()}
}

func NewRectangle(west, south, east, north float64) orb.MultiPolygon {
	return orb.MultiPolygon{orb.Bound{Min: NewPoint(west, south), Max: NewPoint(east, north)}.ToPolygon()}
}

// Cadastre is a parcel.Getter that gives every ID the same outline.
type Cadastre struct {
	Outline orb.MultiPolygon
}

func (c Cadastre) Get(_ context.Context, id parcel.ID) (parcel.Parcel, error) {
	return parcel.New(id, "Exempleville", nil, c.Outline.Clone()), nil
}
