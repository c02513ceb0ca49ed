package directory_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/provider"
	"lopin/internal/provider/directory"
	"lopin/internal/provider/providertest"
)

const landTaxPivot = `"pivot": "[{\"type_service_local\": \"centre_impots_fonciers\"}]"`

func newClient(t *testing.T, body string) *directory.Client {
	t.Helper()
	return directory.NewClient(providertest.ServeBody(t, body).URL, nil)
}

func decodeOffice(t *testing.T, fields string) directory.Office {
	t.Helper()
	offices, err := newClient(t, "[{"+landTaxPivot+", "+fields+"}]").ListOffices(t.Context())
	require.NoError(t, err)
	require.Len(t, offices, 1)
	return offices[0]
}

func TestListOfficesTakesThePostalAddressAndTheStreetLocation(t *testing.T) {
	office := decodeOffice(t, `"adresse": "[`+
		`{\"type_adresse\": \"Adresse\", \"numero_voie\": \"1 rue Haute\", \"longitude\": \"5.2\", \"latitude\": \"46.2\"},`+
		`{\"type_adresse\": \"Adresse postale\", \"service_distribution\": \"BP 1\", \"code_postal\": \"01012\", \"nom_commune\": \"Bourg Cedex\"}]"`)

	assert.Equal(t, directory.Office{PostalAddress: "BP 1\n01012 Bourg Cedex", Location: &orb.Point{5.2, 46.2}}, office)
}

func TestListOfficesAcceptsNullAndEmptyLists(t *testing.T) {
	assert.Zero(t, decodeOffice(t, `"adresse": null, "telephone": "", "adresse_courriel": null`))
}

func TestListOfficesKeepsTheFirstEmailAddressIfValid(t *testing.T) {
	for published, expected := range map[string]string{
		" SDIF@impots.example ; other@impots.example": "sdif@impots.example",
		"https://impots.example/contact":              "",
	} {
		assert.Equal(t, expected, decodeOffice(t, `"adresse_courriel": "`+published+`"`).Email)
	}
}

func TestListOfficesSkipsOtherServices(t *testing.T) {
	offices, err := newClient(t, `[{"pivot": "[{\"type_service_local\": \"sip\"}]"}]`).ListOffices(t.Context())

	require.NoError(t, err)
	assert.Empty(t, offices)
}

func TestListOfficeIDsByCommuneMergesTheRowsOfACommune(t *testing.T) {
	officeIDs, err := newClient(t, `[
		{"code_insee_commune": "01053", "code_type_service_local": "centre_impots_fonciers", "id_service_local": "[\"a\", \"b\"]"},
		{"code_insee_commune": "01053", "code_type_service_local": "centre_impots_fonciers", "id_service_local": "[\"c\"]"}
	]`).ListOfficeIDsByCommune(t.Context())

	require.NoError(t, err)
	assert.Equal(t, map[string][]string{"01053": {"a", "b", "c"}}, officeIDs)
}

func TestListOfficesFailsOnAnUnreadableResponse(t *testing.T) {
	for _, body := range []string{"<p>Maintenance</p>", `[{"adresse": "[{"}]`} {
		_, err := newClient(t, body).ListOffices(t.Context())

		assert.ErrorIs(t, err, provider.ErrUnavailable)
	}
}
