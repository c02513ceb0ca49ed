// Package fakegeorisques answers as version 1 of the Géorisques API does, with synthetic risks over the dev town.
package fakegeorisques

import (
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/geojson"

	"lopin/dev/town"
	"lopin/internal/geometry"
)

type object = map[string]any

// Server is an http.Handler, with routes relative to the client's base URL.
type Server struct {
	town   *town.Town
	routes *http.ServeMux
}

func New(cadastre *town.Town) *Server {
	server := &Server{town: cadastre, routes: http.NewServeMux()}
	for pattern, respond := range map[string]func(*http.Request) object{
		"GET /rga":            server.getClay,
		"GET /tri_zonage":     server.listFloodAreas,
		"GET /gaspar/pprn":    server.listPlans,
		"GET /gaspar/tri":     listTerritories,
		"GET /gaspar/risques": listHazards,
		"GET /ssp/{register}": server.listSites,
	} {
		server.routes.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
			if body := respond(request); body != nil {
				writer.Header().Set("Content-Type", "application/json")
				if err := json.NewEncoder(writer).Encode(body); err != nil {
					slog.Warn("write fake risk response", "error", err)
				}
			}
		})
	}
	return server
}

func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	// The real service drops the connections that ask for compression.
	if request.Header.Get("Accept-Encoding") != "identity" {
		panic(http.ErrAbortHandler)
	}
	s.routes.ServeHTTP(writer, request)
}

func (s *Server) getClay(request *http.Request) object {
	code := profiles[s.findCommune(parsePoint(request.FormValue("latlon")))].clayCode
	if code == "" {
		return nil
	}
	return object{"codeExposition": code, "exposition": "Exposition " + map[string]string{"1": "faible", "2": "moyenne", "3": "forte"}[code]}
}

func (s *Server) listFloodAreas(request *http.Request) object {
	point := parsePoint(request.FormValue("latlon"))
	areas := []object{}
	for _, code := range listScenarioCodes(s.findCommune(point), point) {
		areas = append(areas, object{"cours_deau": "GARONNE", "scenario": object{"code": code}, "typeInondation": object{"code": "01"}})
	}
	return object{"results": len(areas), "data": areas, "response_code": 200, "message": nil}
}

func (s *Server) listPlans(request *http.Request) object {
	inseeCode := request.FormValue("codeInsee")
	if inseeCode == "" {
		inseeCode = s.findCommune(parsePoint(request.FormValue("longitude") + "," + request.FormValue("latitude")))
	}
	plans := []object{}
	if commune := profiles[inseeCode]; commune.planModel != "" {
		zones := []object{}
		if commune.planZoneCode != "" {
			zones = append(zones, object{"code": commune.planZoneCode, "codeZone": "Z" + commune.planZoneCode})
		}
		plans = append(plans, object{
			"libPpr": commune.planModel + " " + inseeCode, "modeleProcedure": commune.planModel,
			"zonageReglementaire": object{"zoneRegExists": len(zones) > 0, "listTypeReg": zones},
		})
	}
	return object{"totalElements": len(plans), "totalPages": len(plans), "pageNumber": 0, "pageSize": 10, "content": plans}
}

func listTerritories(request *http.Request) object {
	territories := []object{}
	for _, inseeCode := range listInseeCodes(request) {
		if profiles[inseeCode].hasTerritory {
			territories = append(territories, object{"code_insee": inseeCode, "libelle_tri": "TRI " + inseeCode})
		}
	}
	return buildPage(territories)
}

func listHazards(request *http.Request) object {
	communes := []object{}
	for _, inseeCode := range listInseeCodes(request) {
		hazards := []object{{"num_risque": "13", "libelle_risque_long": "Séisme"}}
		if profiles[inseeCode].listsFlood {
			hazards = append(hazards, object{"num_risque": "11", "libelle_risque_long": "Inondation"})
		}
		communes = append(communes, object{"code_insee": inseeCode, "risques_detail": hazards})
	}
	return buildPage(communes)
}

func (s *Server) listSites(request *http.Request) object {
	center := parsePoint(request.FormValue("latlon"))
	radius, _ := strconv.ParseFloat(request.FormValue("rayon"), 64)
	records := []object{}
	for _, site := range sites {
		host, err := s.town.Get(request.Context(), site.parcelID)
		if err != nil || site.register != request.PathValue("register") {
			continue
		}
		var shape orb.Geometry = host.Geometry
		if site.isPoint {
			shape = host.Center
		}
		distance, err := geometry.MeasureDistance(center, shape)
		// The real service finds an investigation that has only a point by commune, and not by position.
		isInRange := err == nil && distance <= radius && (!site.isPoint || site.register != "instructions")
		if isInRange || slices.Contains(listInseeCodes(request), host.ID.InseeCode()) {
			records = append(records, object{
				"nom_etablissement": "Ancien atelier", "code_insee": host.ID.InseeCode(), "statut": site.status, "geom": geojson.NewGeometry(shape),
			})
		}
	}
	return buildPage(records)
}

// findCommune returns the INSEE code of the commune that has the nearest parcel.
func (s *Server) findCommune(point orb.Point) string {
	inseeCode, nearestMetres := "", 1000.0
	for _, commune := range s.town.Communes() {
		for _, candidate := range s.town.Parcels(commune.InseeCode) {
			if distance := geo.Distance(point, candidate.Center); distance < nearestMetres {
				inseeCode, nearestMetres = commune.InseeCode, distance
			}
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

func listInseeCodes(request *http.Request) []string {
	return strings.Split(request.FormValue("code_insee"), ",")
}

func buildPage(records []object) object {
	return object{
		"results": len(records), "page": 1, "total_pages": min(1, len(records)), "data": records,
		"response_code": 200, "message": nil, "next": nil, "previous": nil,
	}
}
