package directory

import (
	"cmp"
	"encoding/json"
	"net/mail"
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
)

type Office struct {
	ID            string
	Name          string
	SeatInseeCode string
	// Email is empty when the directory gives no valid address.
	Email string
	// PostalAddress has one line of the envelope per line.
	PostalAddress string
	Phone         string
	Location      *orb.Point
}

// encodedList is a JSON array that the directory sends inside a JSON string.
type encodedList[T any] []T

func (l *encodedList[T]) UnmarshalJSON(data []byte) error {
	var encoded string
	if err := json.Unmarshal(data, &encoded); err != nil || encoded == "" {
		return err
	}
	return json.Unmarshal([]byte(encoded), (*[]T)(l))
}

type competenceRecord struct {
	InseeCode   string              `json:"code_insee_commune"`
	ServiceType string              `json:"code_type_service_local"`
	OfficeIDs   encodedList[string] `json:"id_service_local"`
}

type officeRecord struct {
	ID            string                     `json:"id"`
	Name          string                     `json:"nom"`
	SeatInseeCode string                     `json:"code_insee_commune"`
	Email         string                     `json:"adresse_courriel"`
	Pivots        encodedList[pivotRecord]   `json:"pivot"`
	Addresses     encodedList[addressRecord] `json:"adresse"`
	Phones        encodedList[phoneRecord]   `json:"telephone"`
}

type pivotRecord struct {
	ServiceType string `json:"type_service_local"`
}

type phoneRecord struct {
	Number string `json:"valeur"`
}

type addressRecord struct {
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

func (r officeRecord) isLandTaxOffice() bool {
	return slices.Contains(r.Pivots, pivotRecord{ServiceType: serviceType})
}

func (r officeRecord) toOffice() Office {
	office := Office{ID: r.ID, Name: r.Name, SeatInseeCode: r.SeatInseeCode}
	firstEmail, _, _ := strings.Cut(r.Email, ";")
	if address, err := mail.ParseAddress(firstEmail); err == nil {
		office.Email = strings.ToLower(address.Address)
	}
	if len(r.Phones) > 0 {
		office.Phone = r.Phones[0].Number
	}
	// Backward, so that the first address of each kind wins.
	var streetAddress, postalAddress string
	for _, address := range slices.Backward(r.Addresses) {
		if address.Type == "Adresse postale" {
			postalAddress = address.formatLines()
		} else {
			streetAddress = address.formatLines()
		}
		office.Location = cmp.Or(address.parseLocation(), office.Location)
	}
	office.PostalAddress = cmp.Or(postalAddress, streetAddress)
	return office
}

func (a addressRecord) formatLines() string {
	var lines []string
	for _, line := range []string{a.Complement1, a.Complement2, a.Street, a.PostBox, a.Postcode + " " + a.City} {
		if line = strings.TrimSpace(line); line != "" {
			lines = append(lines, line)
		}
	}
	return strings.Join(lines, "\n")
}

func (a addressRecord) parseLocation() *orb.Point {
	longitude, longitudeErr := strconv.ParseFloat(a.Longitude, 64)
	latitude, latitudeErr := strconv.ParseFloat(a.Latitude, 64)
	if longitudeErr != nil || latitudeErr != nil {
		return nil
	}
	return &orb.Point{longitude, latitude}
}
