// Package fakedirectory serves land-tax offices in the wire format of the national directory.
package fakedirectory

import (
	"encoding/json"
	"log/slog"
	"net/http"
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

type record = map[string]any

// NewHandler serves the exports of both datasets at its root.
func NewHandler(offices []Office) http.Handler {
	officeRecords := []record{}
	officeIDsByCommune := map[string][]string{}
	for _, office := range offices {
		officeRecords = append(officeRecords, newOfficeRecord(office))
		for _, inseeCode := range office.InseeCodes {
			officeIDsByCommune[inseeCode] = append(officeIDsByCommune[inseeCode], office.ID)
		}
	}
	competenceRecords := []record{}
	for inseeCode, officeIDs := range officeIDsByCommune {
		competenceRecords = append(competenceRecords, record{
			"code_insee_commune":      inseeCode,
			"code_type_service_local": serviceType,
			"id_service_local":        mustEncodeJSON(officeIDs),
		})
	}
	mux := http.NewServeMux()
	mux.Handle("GET /api-lannuaire-administration/exports/json", newExportHandler(officeRecords))
	mux.Handle("GET /api-lannuaire-administration-locale-competence-geographique/exports/json", newExportHandler(competenceRecords))
	return mux
}

func newOfficeRecord(office Office) record {
	result := record{
		"id":                 office.ID,
		"nom":                office.Name,
		"code_insee_commune": office.SeatInseeCode,
		"pivot":              mustEncodeJSON([]record{{"type_service_local": serviceType, "code_insee_commune": []string{office.SeatInseeCode}}}),
		"adresse":            mustEncodeJSON(office.Addresses),
		"telephone":          nil,
		"adresse_courriel":   nil,
	}
	if office.Phone != "" {
		result["telephone"] = mustEncodeJSON([]record{{"valeur": office.Phone}})
	}
	if office.Email != "" {
		result["adresse_courriel"] = office.Email
	}
	return result
}

func newExportHandler(records []record) http.HandlerFunc {
	body := []byte(mustEncodeJSON(records))
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		if _, err := writer.Write(body); err != nil {
			slog.Warn("write directory export", "error", err)
		}
	}
}

func mustEncodeJSON(value any) string {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return string(encoded)
}
