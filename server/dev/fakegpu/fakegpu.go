// Package fakegpu responds as the planning routes of API Carto do, with synthetic zones over the dev town.
package fakegpu

import (
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"

	"lopin/dev/town"
	"lopin/internal/geometry"
	"lopin/internal/parcel"
)

// Server is an http.Handler, with routes relative to the client's base URL.
type Server struct {
	http.Handler
	town *town.Town
	// changedZones maps a parcel.ID to a zone.
	changedZones sync.Map
}

func New(cadastre *town.Town) *Server {
	router := gin.New()
	server := &Server{Handler: router, town: cadastre}
	router.POST("/zone-urba", handleQuery(func(shape orb.Geometry) ([]*geojson.Feature, bool) {
		return server.listZones(shape, "typezone")
	}))
	router.POST("/secteur-cc", handleQuery(func(shape orb.Geometry) ([]*geojson.Feature, bool) {
		return server.listZones(shape, "typesect")
	}))
	router.POST("/municipality", handleQuery(server.listMunicipalities))
	return server
}

// SetZone puts a whole parcel in one zone. zoneType is "U", "AUc", "AUs", "A" or "N", or "01" to "03" for a communal map.
func (s *Server) SetZone(id parcel.ID, code, zoneType string) {
	s.changedZones.Store(id, zone{code: code, label: "Zone " + code, zoneType: zoneType})
}

// listZones returns the zones whose type goes in typeProperty. It returns false to refuse shape.
func (s *Server) listZones(shape orb.Geometry, typeProperty string) ([]*geojson.Feature, bool) {
	var features []*geojson.Feature
	for _, target := range s.listParcels(shape) {
		if target.ID == RefusedOutlineParcelID && orb.Equal(shape, target.Geometry) {
			return nil, false
		}
		for _, area := range s.listAreas(target) {
			isSector := strings.HasPrefix(area.zoneType, "0")
			if isSector != (typeProperty == "typesect") || !intersects(shape, area.shape) {
				continue
			}
			feature := geojson.NewFeature(area.shape)
			feature.Properties = geojson.Properties{
				"libelle": area.code, "libelong": area.label, typeProperty: area.zoneType,
				"partition": "DU_" + target.ID.InseeCode(), "datvalid": "20260505", "urlfic": "", "insee": nil,
			}
			if target.ID.DepartmentCode() == "33" {
				feature.Properties["urlfic"] = regulationURL
			}
			features = append(features, feature)
		}
	}
	return features, true
}

func (s *Server) listMunicipalities(shape orb.Geometry) ([]*geojson.Feature, bool) {
	parcels := s.listParcels(shape)
	if len(parcels) == 0 {
		return nil, true
	}
	inseeCode := parcels[0].ID.InseeCode()
	feature := geojson.NewFeature(shape.Bound().Pad(0.01).ToPolygon())
	feature.Properties = geojson.Properties{
		"insee": inseeCode, "name": strings.ToUpper(parcels[0].CommuneName),
		"is_rnu": inseeCode == nationalRulesCommune, "is_deleted": false, "is_coastline": false,
	}
	return []*geojson.Feature{feature}, true
}

func (s *Server) listParcels(shape orb.Geometry) []parcel.Parcel {
	return slices.DeleteFunc(s.town.ListParcelsInBound(shape.Bound()), func(candidate parcel.Parcel) bool {
		return !intersects(shape, candidate.Geometry)
	})
}

// intersects allows for the rounding of the vertices that neighbours share.
func intersects(first, second orb.Geometry) bool {
	const toleranceMetres = 0.05
	distance, err := geometry.MeasureDistance(first, second)
	return err == nil && distance < toleranceMetres
}

func handleQuery(listFeatures func(orb.Geometry) ([]*geojson.Feature, bool)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var query struct{ Geom *geojson.Geometry }
		if err := c.ShouldBindJSON(&query); err != nil || query.Geom == nil {
			c.JSON(http.StatusBadRequest, gin.H{"code": 400, "message": "geom is not a GeoJSON geometry"})
			return
		}
		features, ok := listFeatures(query.Geom.Geometry())
		if !ok {
			c.JSON(http.StatusInternalServerError, gin.H{"type": "error", "message": "<ows:ExceptionReport/>"})
			return
		}
		c.JSON(http.StatusOK, &geojson.FeatureCollection{Features: features, ExtraMembers: geojson.Properties{
			"totalFeatures": len(features), "numberMatched": len(features), "numberReturned": len(features),
		}})
	}
}
