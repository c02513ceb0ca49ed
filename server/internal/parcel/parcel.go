// Package parcel finds cadastral parcels by reference, position and map tile.
package parcel

import (
	"context"

	"github.com/paulmach/orb"

	"lopin/internal/geometry"
)

// coordinateFactor keeps 7 decimals, about 1 cm.
const coordinateFactor = 10_000_000

// Parcel is stored as JSON with requests and watches, so its field tags are a stored format.
type Parcel struct {
	ID             ID     `json:"id"`
	CommuneName    string `json:"communeName"`
	DepartmentName string `json:"departmentName"`
	// AreaM2 is nil when the cadastre gives no area.
	AreaM2 *int `json:"areaM2,omitempty"`
	// Center lies inside the parcel, which a centroid may not.
	Center   orb.Point        `json:"center"`
	Geometry orb.MultiPolygon `json:"geometry"`
}

// Getter loads a parcel, or fails with a NotFound refusal.
type Getter interface {
	Get(ctx context.Context, id ID) (Parcel, error)
}

// New derives the department name and the center. It rounds outline, which must not be empty, in place.
func New(id ID, communeName string, areaM2 *int, outline orb.MultiPolygon) Parcel {
	orb.Round(outline, coordinateFactor)
	return Parcel{
		ID:             id,
		CommuneName:    communeName,
		DepartmentName: GetDepartmentName(id.InseeCode()),
		AreaM2:         areaM2,
		Center:         orb.Round(geometry.FindInteriorPoint(outline), coordinateFactor).(orb.Point),
		Geometry:       outline,
	}
}
