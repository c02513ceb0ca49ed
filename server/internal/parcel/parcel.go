// Package parcel finds cadastral parcels by reference, position and map tile.
package parcel

import (
	"context"

	"github.com/paulmach/orb"
)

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
