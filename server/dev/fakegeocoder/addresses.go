// Package fakegeocoder serves the synthetic towns in the wire formats of the Géoplateforme geocoder and geo.api.gouv.fr.
package fakegeocoder

import (
	"cmp"
	"fmt"
	"maps"
	"math"
	"net/http"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/geojson"

	"lopin/dev/town"
)

const (
	defaultLimit   = 10
	maxLimit       = 20
	reverseRadiusM = 500
)

var queryPattern = regexp.MustCompile(`^[\pL\pN].{2,199}$`)

type location struct {
	point       orb.Point
	words       []string
	houseNumber string
	properties  geojson.Properties
}

type geocoder struct {
	locations []location
}

// NewAddressHandler serves GET /search and GET /reverse.
func NewAddressHandler() http.Handler {
	router := gin.New()
	router.GET("/search", getGeocoder().handleSearch)
	router.GET("/reverse", getGeocoder().handleReverse)
	return router
}

// getGeocoder shares one read-only index, because building it takes longer than most tests.
var getGeocoder = sync.OnceValue(func() *geocoder { return newGeocoder(town.New()) })

func newGeocoder(source *town.Town) *geocoder {
	g := &geocoder{}
	for _, commune := range source.Communes() {
		g.addLocation(commune, commune.Center, geojson.Properties{"type": "municipality", "id": commune.InseeCode, "name": commune.Name})
		streetIDs := map[string]string{}
		for _, address := range source.Addresses(commune.InseeCode) {
			if streetIDs[address.Street] == "" {
				streetIDs[address.Street] = fmt.Sprintf("%s_%04d", commune.InseeCode, len(streetIDs)+1)
				g.addLocation(commune, address.Point, geojson.Properties{
					"type": "street", "id": streetIDs[address.Street], "name": address.Street, "street": address.Street,
				})
			}
			houseNumber := strconv.Itoa(address.HouseNumber)
			g.addLocation(commune, address.Point, geojson.Properties{
				"type": "housenumber", "id": fmt.Sprintf("%s_%05d", streetIDs[address.Street], address.HouseNumber),
				"name": houseNumber + " " + address.Street, "street": address.Street, "housenumber": houseNumber,
			})
		}
	}
	return g
}

func (g *geocoder) addLocation(commune town.Commune, point orb.Point, properties geojson.Properties) {
	label := properties.MustString("name") + " " + commune.Postcode + " " + commune.Name
	maps.Copy(properties, geojson.Properties{
		"label": label, "postcode": commune.Postcode, "citycode": commune.InseeCode,
		"city": cmp.Or(commune.CityName, commune.Name), "_type": "address",
	})
	houseNumber, _ := properties["housenumber"].(string)
	g.locations = append(g.locations, location{point: point, words: splitWords(label), houseNumber: houseNumber, properties: properties})
}

func (g *geocoder) handleSearch(c *gin.Context) {
	text := strings.TrimSpace(c.Query("q"))
	if !queryPattern.MatchString(text) {
		refuseQuery(c, "q: must contain between 3 and 200 chars and start with a number or a letter")
		return
	}
	queryWords := splitWords(text)
	var matches []location
	for _, candidate := range g.locations {
		if (candidate.houseNumber == "" || slices.Contains(queryWords, candidate.houseNumber)) && matchesQuery(candidate.words, queryWords) {
			matches = append(matches, candidate)
		}
	}
	writeLocations(c, matches)
}

func (g *geocoder) handleReverse(c *gin.Context) {
	point, ok := readPoint(c)
	if !ok {
		refuseQuery(c, "lon and lat are required")
		return
	}
	bound := geo.NewBoundAroundPoint(point, reverseRadiusM)
	var matches []location
	for _, candidate := range g.locations {
		if candidate.houseNumber != "" && bound.Contains(candidate.point) {
			candidate.properties = candidate.properties.Clone()
			candidate.properties["distance"] = math.Round(geo.Distance(point, candidate.point))
			matches = append(matches, candidate)
		}
	}
	writeLocations(c, matches)
}

// writeLocations writes the first matches, nearest first when the request has a position.
func writeLocations(c *gin.Context, matches []location) {
	limit, err := strconv.Atoi(c.DefaultQuery("limit", strconv.Itoa(defaultLimit)))
	if err != nil || limit < 1 || limit > maxLimit {
		refuseQuery(c, "limit: must be an integer between 1 and 20")
		return
	}
	if point, ok := readPoint(c); ok {
		slices.SortStableFunc(matches, func(a, b location) int {
			return cmp.Compare(geo.Distance(point, a.point), geo.Distance(point, b.point))
		})
	}
	collection := geojson.NewFeatureCollection()
	for _, match := range matches[:min(len(matches), limit)] {
		collection.Append(&geojson.Feature{Type: "Feature", Geometry: match.point, Properties: match.properties})
	}
	c.JSON(http.StatusOK, collection)
}

func readPoint(c *gin.Context) (orb.Point, bool) {
	longitude, longitudeErr := strconv.ParseFloat(c.Query("lon"), 64)
	latitude, latitudeErr := strconv.ParseFloat(c.Query("lat"), 64)
	return orb.Point{longitude, latitude}, longitudeErr == nil && latitudeErr == nil
}

func refuseQuery(c *gin.Context, detail string) {
	c.JSON(http.StatusBadRequest, gin.H{"code": http.StatusBadRequest, "message": "Failed parsing query", "detail": []string{detail}})
}
