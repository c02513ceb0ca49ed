// Package fakegeorisques responds as version 1 of the Géorisques API does, with synthetic risks over the dev town.
package fakegeorisques

import (
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/geojson"

	"lopin/dev/town"
	"lopin/internal/geometry"
)

// Server is an http.Handler, with routes relative to the client's base URL.
type Server struct {
	http.Handler
	town *town.Town
}

func New(cadastre *town.Town) *Server {
	router := gin.New()
	server := &Server{Handler: router, town: cadastre}
	router.Use(resetCompressedRequests)
	router.GET("/rga", server.getClay)
	router.GET("/tri_zonage", server.listFloodAreas)
	router.GET("/gaspar/pprn", server.listPlans)
	router.GET("/gaspar/tri", listTerritories)
	router.GET("/gaspar/risques", listHazards)
	router.GET("/ssp/:register", server.listSites)
	return server
}

// resetCompressedRequests drops the connections that ask for compression, as the real service does.
func resetCompressedRequests(c *gin.Context) {
	if c.GetHeader("Accept-Encoding") != "identity" {
		panic(http.ErrAbortHandler)
	}
}

// getClay returns 200 with no body outside every exposure zone.
func (s *Server) getClay(c *gin.Context) {
	if code := profiles[s.findCommune(parsePoint(c.Query("latlon")))].clayCode; code != "" {
		label := map[string]string{"1": "faible", "2": "moyenne", "3": "forte"}[code]
		c.JSON(http.StatusOK, gin.H{"codeExposition": code, "exposition": "Exposition " + label})
	}
}

func (s *Server) listFloodAreas(c *gin.Context) {
	point := parsePoint(c.Query("latlon"))
	areas := []gin.H{}
	for _, code := range listScenarioCodes(s.findCommune(point), point) {
		areas = append(areas, gin.H{"cours_deau": "GARONNE", "scenario": gin.H{"code": code}, "typeInondation": gin.H{"code": "01"}})
	}
	c.JSON(http.StatusOK, gin.H{"results": len(areas), "data": areas, "response_code": 200, "message": nil})
}

func (s *Server) listPlans(c *gin.Context) {
	inseeCode := c.Query("codeInsee")
	if inseeCode == "" {
		inseeCode = s.findCommune(parsePoint(c.Query("longitude") + "," + c.Query("latitude")))
	}
	plans := []gin.H{}
	if commune := profiles[inseeCode]; commune.planModel != "" {
		zones := []gin.H{}
		if commune.planZoneCode != "" {
			zones = append(zones, gin.H{"code": commune.planZoneCode, "codeZone": "Z" + commune.planZoneCode})
		}
		plans = append(plans, gin.H{
			"libPpr": commune.planModel + " " + inseeCode, "modeleProcedure": commune.planModel,
			"zonageReglementaire": gin.H{"zoneRegExists": len(zones) > 0, "listTypeReg": zones},
		})
	}
	c.JSON(http.StatusOK, gin.H{"totalElements": len(plans), "totalPages": len(plans), "pageNumber": 0, "pageSize": 10, "content": plans})
}

func listTerritories(c *gin.Context) {
	territories := []gin.H{}
	for _, inseeCode := range listInseeCodes(c) {
		if profiles[inseeCode].hasTerritory {
			territories = append(territories, gin.H{"code_insee": inseeCode, "libelle_tri": "TRI " + inseeCode})
		}
	}
	writePage(c, territories)
}

func listHazards(c *gin.Context) {
	communes := []gin.H{}
	for _, inseeCode := range listInseeCodes(c) {
		hazards := []gin.H{{"num_risque": "13", "libelle_risque_long": "Séisme"}}
		if profiles[inseeCode].listsFlood {
			hazards = append(hazards, gin.H{"num_risque": "11", "libelle_risque_long": "Inondation"})
		}
		communes = append(communes, gin.H{"code_insee": inseeCode, "risques_detail": hazards})
	}
	writePage(c, communes)
}

func (s *Server) listSites(c *gin.Context) {
	center := parsePoint(c.Query("latlon"))
	radius, _ := strconv.ParseFloat(c.Query("rayon"), 64)
	records := []gin.H{}
	for _, site := range sites {
		host, err := s.town.Get(c.Request.Context(), site.parcelID)
		if err != nil || site.register != c.Param("register") {
			continue
		}
		var shape orb.Geometry = host.Geometry
		if site.isPoint {
			shape = host.Center
		}
		distance, err := geometry.MeasureDistance(center, shape)
		// The real service finds an investigation that has only a point by commune, and not by position.
		isInRange := err == nil && distance <= radius && (!site.isPoint || site.register != "instructions")
		if isInRange || slices.Contains(listInseeCodes(c), host.ID.InseeCode()) {
			records = append(records, gin.H{
				"nom_etablissement": "Ancien atelier", "code_insee": host.ID.InseeCode(), "statut": site.status, "geom": geojson.NewGeometry(shape),
			})
		}
	}
	writePage(c, records)
}

// findCommune returns the INSEE code of the commune that has the nearest parcel.
func (s *Server) findCommune(point orb.Point) string {
	inseeCode, nearestMetres := "", 1000.0
	for _, candidate := range s.town.ListParcelsInBound(geo.NewBoundAroundPoint(point, nearestMetres)) {
		if distance := geo.Distance(point, candidate.Center); distance < nearestMetres {
			inseeCode, nearestMetres = candidate.ID.InseeCode(), distance
		}
	}
	return inseeCode
}

// parsePoint reads "longitude,latitude". Anything else is the zero point, where nothing is recorded.
func parsePoint(text string) (point orb.Point) {
	if _, err := fmt.Sscanf(text, "%g,%g", &point[0], &point[1]); err != nil {
		return orb.Point{}
	}
	return point
}

func listInseeCodes(c *gin.Context) []string {
	return strings.Split(c.Query("code_insee"), ",")
}

func writePage(c *gin.Context, records []gin.H) {
	c.JSON(http.StatusOK, gin.H{
		"results": len(records), "page": 1, "total_pages": min(1, len(records)), "data": records,
		"response_code": 200, "message": nil, "next": nil, "previous": nil,
	})
}
