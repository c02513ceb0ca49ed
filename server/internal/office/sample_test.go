package office_test

import (
	"bytes"
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/fakedirectory"
	"lopin/internal/office"
	"lopin/internal/sampletest"
)

type sampleOffice struct {
	Name        string   `json:"nom_officiel"`
	Territories []string `json:"territoires"`
	Identifiers struct {
		ID string `json:"dila_local_id"`
	} `json:"identifiants"`
	Contacts []struct {
		fakedirectory.Address
		Kind  string `json:"type"`
		Value string `json:"valeur"`
	} `json:"coordonnees"`
}

type sampleRouting struct {
	Offices []struct {
		ID, Name, Email, Phone string
		Address                struct {
			Lines          []string
			Postcode, City string
		} `json:"postal_address"`
	}
	IDsByDepartment map[string][]string `json:"office_ids_by_department"`
	IDsByCommune    map[string][]string `json:"office_ids_by_commune"`
}

func (s sampleOffice) toDirectoryOffice(idsByCommune map[string][]string) fakedirectory.Office {
	converted := fakedirectory.Office{ID: s.Identifiers.ID, Name: s.Name, SeatInseeCode: s.Territories[0]}
	for _, contact := range s.Contacts {
		switch {
		case contact.Kind == "ADRESSE":
			converted.Addresses = append(converted.Addresses, contact.Address)
		case contact.Kind == "COURRIEL":
			converted.Email = contact.Value
		case contact.Kind == "TELEPHONE" && converted.Phone == "":
			converted.Phone = contact.Value
		}
	}
	for inseeCode, ids := range idsByCommune {
		if slices.Contains(ids, converted.ID) {
			converted.InseeCodes = append(converted.InseeCodes, inseeCode)
		}
	}
	return converted
}

func (r sampleRouting) listOffices(ids []string) (offices []office.Office, emails map[string]bool) {
	emails = map[string]bool{}
	for _, sample := range r.Offices {
		if slices.Contains(ids, sample.ID) {
			lines := append(sample.Address.Lines, sample.Address.Postcode+" "+sample.Address.City)
			offices = append(offices, office.Office{
				ID: sample.ID, Name: sample.Name, Email: sample.Email, Phone: sample.Phone, PostalAddress: strings.Join(lines, "\n"),
			})
			emails[sample.Email] = true
		}
	}
	return offices, emails
}

func TestListRoutesTheRealOffices(t *testing.T) {
	t.Parallel()
	var routing sampleRouting
	require.NoError(t, json.Unmarshal(sampletest.Read(t, "request/generated/office-routing.json"), &routing))
	idsByCommune := routing.IDsByCommune
	for departmentCode, ids := range routing.IDsByDepartment {
		idsByCommune[(departmentCode + "000")[:5]] = ids
	}
	var offices []fakedirectory.Office
	for line := range bytes.Lines(sampletest.Read(t, "request/samples/offices/land-tax-offices-2026-12-21.jsonl")) {
		var sample sampleOffice
		require.NoError(t, json.Unmarshal(line, &sample))
		offices = append(offices, sample.toDirectoryOffice(idsByCommune))
	}
	require.Len(t, offices, 135)
	service := importOffices(t, offices...)
	// These communes are absent from the imported directory.
	for departmentCode, ids := range routing.IDsByDepartment {
		idsByCommune[(departmentCode + "999")[:5]] = ids
	}
	idsByCommune["05061"], idsByCommune["55029"] = nil, nil

	for inseeCode, ids := range idsByCommune {
		expected, emails := routing.listOffices(ids)

		actual, err := service.List(t.Context(), inseeCode, nil)

		require.NoError(t, err)
		if len(emails) == 1 && !emails[""] {
			assert.Len(t, actual, 1, inseeCode)
			assert.Subset(t, expected, actual, inseeCode)
		} else {
			assert.ElementsMatch(t, expected, actual, inseeCode)
		}
	}
}
