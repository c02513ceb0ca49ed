// Package fakecadastre serves the synthetic towns in the wire format of API Carto's cadastre module.
package fakecadastre

import (
	"cmp"
	"net/http"
	"regexp"
	"strconv"
	"sync"
	"sync/atomic"

	"github.com/gin-gonic/gin"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/geojson"

	"lopin/dev/town"
)

const maxPageSize = 1000

// filterPatterns validates the parameters, which are named after the properties that they filter.
var filterPatterns = map[string]*regexp.Regexp{
	"code_insee": regexp.MustCompile(`^([013-9]\d|2[1-9AB])\d{3}$`),
	"code_arr":   regexp.MustCompile(`^\d{3}$`),
	"com_abs":    regexp.MustCompile(`^\d{3}$`),
	"section":    regexp.MustCompile(`^.{2}$`),
	"numero":     regexp.MustCompile(`^\w{4}$`),
}

// Server serves GET /cadastre/parcelle.
type Server struct {
	http.Handler
	pageSize atomic.Int64
}

func New() *Server {
	router := gin.New()
	server := &Server{Handler: router}
	router.GET("/cadastre/parcelle", server.listParcels)
	return server
}

// getFeatures shares one read-only list, because building it takes longer than most tests.
var getFeatures = sync.OnceValue(func() []*geojson.Feature { return buildFeatures(town.New()) })

func buildFeatures(source *town.Town) []*geojson.Feature {
	var features []*geojson.Feature
	for _, commune := range source.Communes() {
		cityCode, arrondissement := commune.InseeCode, "000"
		if commune.CityCode != "" {
			cityCode, arrondissement = commune.CityCode, commune.InseeCode[2:]
		}
		for _, parcel := range source.Parcels(commune.InseeCode) {
			feature := geojson.NewFeature(parcel.Geometry)
			feature.ID = "parcelle." + strconv.Itoa(len(features)+1)
			feature.Properties = geojson.Properties{
				"idu": parcel.ID, "contenance": parcel.AreaM2, "feuille": 1, "nom_com": cmp.Or(commune.CityName, commune.Name),
				"code_insee": cityCode, "code_dep": cityCode[:2], "code_com": cityCode[2:], "code_arr": arrondissement,
				"com_abs": parcel.ID.Prefix(), "section": parcel.ID.Section(), "numero": parcel.ID.Number(),
			}
			features = append(features, feature)
		}
	}
	return features
}

// SetPageSize lowers the size at which responses are truncated.
func (s *Server) SetPageSize(featureCount int) { s.pageSize.Store(int64(featureCount)) }

func (s *Server) listParcels(c *gin.Context) {
	query := c.Request.URL.Query()
	filters := map[string]string{}
	for name, pattern := range filterPatterns {
		if !query.Has(name) {
			continue
		}
		if filters[name] = query.Get(name); !pattern.MatchString(filters[name]) {
			refuseParameter(c, name)
			return
		}
	}
	var bound *orb.Bound
	if query.Has("geom") {
		geometry, err := geojson.UnmarshalGeometry([]byte(query.Get("geom")))
		if err != nil {
			refuseParameter(c, "geom")
			return
		}
		bound = new(geometry.Geometry().Bound())
	}

	matches := []*geojson.Feature{}
	for _, feature := range getFeatures() {
		if matchesFilters(feature, filters) && (bound == nil || intersectsBound(feature, *bound)) {
			matches = append(matches, feature)
		}
	}
	start, _ := strconv.Atoi(query.Get("_start"))
	page := matches[min(max(start, 0), len(matches)):]
	page = page[:min(len(page), cmp.Or(int(s.pageSize.Load()), maxPageSize))]
	c.JSON(http.StatusOK, gin.H{
		"type": "FeatureCollection", "features": page,
		"totalFeatures": len(matches), "numberMatched": len(matches), "numberReturned": len(page),
	})
}

func matchesFilters(feature *geojson.Feature, filters map[string]string) bool {
	for name, value := range filters {
		if feature.Properties[name] != value {
			return false
		}
	}
	return true
}

// intersectsBound stands for an intersection with any geometry, and is exact for a rectangle.
func intersectsBound(feature *geojson.Feature, bound orb.Bound) bool {
	return feature.Geometry.Bound().Intersects(bound) && clip.Geometry(bound, orb.Clone(feature.Geometry)) != nil
}

func refuseParameter(c *gin.Context, name string) {
	detail := gin.H{"type": "field", "value": c.Query(name), "msg": "Invalid value", "path": name, "location": "query"}
	c.JSON(http.StatusBadRequest, gin.H{"code": http.StatusBadRequest, "message": gin.H{name: detail}})
}
