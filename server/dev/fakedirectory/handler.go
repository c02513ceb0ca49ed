// Package fakedirectory serves land-tax offices in the wire format of the national directory.
package fakedirectory

import (
	"encoding/json"
	"net/http"

	"github.com/gin-gonic/gin"
)

const serviceType = "centre_impots_fonciers"

type Office struct {
	ID, Name, SeatInseeCode, Email, Phone string

	Addresses []Address
	// InseeCodes lists the communes for which the office is competent.
	InseeCodes []string
}

type Address struct {
	Type        string `json:"type_adresse"`
	Complement1 string `json:"complement1"`
	Complement2 string `json:"complement2"`
	Street      string `json:"numero_voie"`
	PostBox     string `json:"service_distribution"`
	Postcode    string `json:"code_postal"`
	City        string `json:"nom_commune"`
	Longitude   string `json:"longitude"`
	Latitude    string `json:"latitude"`
}

// NewHandler serves the exports of both datasets at its root.
func NewHandler(offices []Office) http.Handler {
	officeRecords := []gin.H{}
	officeIDsByCommune := map[string][]string{}
	for _, office := range offices {
		officeRecords = append(officeRecords, newOfficeRecord(office))
		for _, inseeCode := range office.InseeCodes {
			officeIDsByCommune[inseeCode] = append(officeIDsByCommune[inseeCode], office.ID)
		}
	}
	competenceRecords := []gin.H{}
	for inseeCode, officeIDs := range officeIDsByCommune {
		competenceRecords = append(competenceRecords, gin.H{
			"code_insee_commune":      inseeCode,
			"code_type_service_local": serviceType,
			"id_service_local":        mustEncodeJSON(officeIDs),
		})
	}
	router := gin.New()
	router.GET("/api-lannuaire-administration/exports/json", func(c *gin.Context) {
		c.JSON(http.StatusOK, officeRecords)
	})
	router.GET("/api-lannuaire-administration-locale-competence-geographique/exports/json", func(c *gin.Context) {
		c.JSON(http.StatusOK, competenceRecords)
	})
	return router
}

func newOfficeRecord(office Office) gin.H {
	result := gin.H{
		"id":                 office.ID,
		"nom":                office.Name,
		"code_insee_commune": office.SeatInseeCode,
		"pivot":              mustEncodeJSON([]gin.H{{"type_service_local": serviceType, "code_insee_commune": []string{office.SeatInseeCode}}}),
		"adresse":            mustEncodeJSON(office.Addresses),
		"telephone":          nil,
		"adresse_courriel":   nil,
	}
	if office.Phone != "" {
		result["telephone"] = mustEncodeJSON([]gin.H{{"valeur": office.Phone}})
	}
	if office.Email != "" {
		result["adresse_courriel"] = office.Email
	}
	return result
}

func mustEncodeJSON(value any) string {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return string(encoded)
}
