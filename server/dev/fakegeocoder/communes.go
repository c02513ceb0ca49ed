package fakegeocoder

import (
	"net/http"
	"slices"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/geojson"

	"lopin/dev/town"
)

// communeRadiusM stands for the outline of a commune.
const communeRadiusM = 900

// NewCommuneHandler serves GET /communes.
func NewCommuneHandler(source *town.Town) http.Handler {
	var communes []town.Commune
	for _, commune := range source.Communes() {
		if commune.CityCode != "" {
			communes = append(communes, town.Commune{InseeCode: commune.CityCode, Name: commune.CityName, Postcode: commune.Postcode, Center: commune.Center})
		}
		communes = append(communes, commune)
	}
	router := gin.New()
	router.GET("/communes", func(c *gin.Context) {
		limit, err := strconv.Atoi(c.DefaultQuery("limit", strconv.Itoa(len(communes))))
		if err != nil || limit < 0 {
			c.String(http.StatusBadRequest, "Bad Request")
			return
		}
		records := []gin.H{}
		for _, commune := range communes {
			if len(records) < limit && matchesCommune(c, commune) {
				records = append(records, gin.H{
					"nom": commune.Name, "code": commune.InseeCode,
					"codesPostaux": []string{commune.Postcode}, "centre": geojson.NewGeometry(commune.Center),
				})
			}
		}
		c.JSON(http.StatusOK, records)
	})
	return router
}

func matchesCommune(c *gin.Context, commune town.Commune) bool {
	communeType := "commune-actuelle"
	if commune.CityCode != "" {
		communeType = "arrondissement-municipal"
	}
	point, hasPoint := readPoint(c)
	return slices.Contains(strings.Split(c.DefaultQuery("type", "commune-actuelle"), ","), communeType) &&
		c.DefaultQuery("code", commune.InseeCode) == commune.InseeCode &&
		c.DefaultQuery("codePostal", commune.Postcode) == commune.Postcode &&
		strings.HasPrefix(commune.InseeCode, c.Query("codeDepartement")) &&
		matchesQuery(splitWords(commune.Name), splitWords(c.DefaultQuery("nom", commune.Name))) &&
		(!hasPoint || geo.Distance(point, commune.Center) < communeRadiusM)
}
