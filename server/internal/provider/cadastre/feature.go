package cadastre

import (
	"fmt"
	"regexp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/planar"

	"lopin/internal/geometry"
	"lopin/internal/provider"
	"lopin/internal/provider/commune"
)

var idPattern = regexp.MustCompile(`^(\d{5}|2[AB]\d{3})\d{3}[0-9A-Z]{2}\d{4}$`)

// Feature is a parcel with a well-formed ID and at least one polygon.
type Feature struct {
	ID          string
	CommuneName string
	AreaM2      *int
	Geometry    orb.MultiPolygon
}

// IsValidID reports whether id has the form of a 14-character parcel ID.
func IsValidID(id string) bool { return idPattern.MatchString(id) }

func decodeFeature(encoded []byte) (Feature, error) {
	var record struct {
		Geometry   geojson.Geometry `json:"geometry"`
		Properties struct {
			ID          string `json:"idu"`
			CommuneName string `json:"nom_com"`
			AreaM2      *int   `json:"contenance"`
		} `json:"properties"`
	}
	if err := provider.DecodeJSON(encoded, &record); err != nil {
		return Feature{}, err
	}
	feature := Feature{
		ID:          record.Properties.ID,
		CommuneName: record.Properties.CommuneName,
		AreaM2:      record.Properties.AreaM2,
		Geometry:    getDrawablePolygons(record.Geometry.Coordinates),
	}
	if !IsValidID(feature.ID) {
		return Feature{}, fmt.Errorf("idu %q is malformed", feature.ID)
	}
	if len(feature.Geometry) == 0 {
		return Feature{}, fmt.Errorf("parcel %s has no polygon", feature.ID)
	}
	// nom_com names the whole city; only idu holds the arrondissement.
	if arrondissement, ok := commune.FindArrondissement(feature.ID[:5]); ok {
		feature.CommuneName = arrondissement.Name
	}
	return feature, nil
}

// getDrawablePolygons drops the polygons and holes that enclose nothing.
func getDrawablePolygons(shape orb.Geometry) orb.MultiPolygon {
	var drawable orb.MultiPolygon
	for _, polygon := range geometry.ToMultiPolygon(shape) {
		if !isDegenerate(polygon[0]) {
			drawable = append(drawable, slices.DeleteFunc(polygon, isDegenerate))
		}
	}
	return drawable
}

func isDegenerate(ring orb.Ring) bool {
	return len(ring) < 4 || planar.Area(ring) == 0
}
