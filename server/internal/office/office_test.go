package office_test

import (
	"net/http"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/fakedirectory"
	"lopin/internal/clock/clocktest"
	"lopin/internal/database/databasetest"
	"lopin/internal/office"
	"lopin/internal/provider/directory"
	"lopin/internal/provider/providertest"
)

func newDirectory(t testing.TB, handler http.Handler) *directory.Client {
	return directory.NewClient(providertest.NewServer(t, handler).URL, nil)
}

// newService returns a service that has imported nothing yet from a directory of offices.
func newService(t testing.TB, offices ...fakedirectory.Office) *office.Service {
	t.Helper()
	return &office.Service{
		DB:              databasetest.New(t),
		Clock:           clocktest.New(),
		Directory:       newDirectory(t, fakedirectory.NewHandler(offices)),
		MinOfficeCount:  1,
		MinCommuneCount: 1,
	}
}

func importOffices(t testing.TB, offices ...fakedirectory.Office) *office.Service {
	t.Helper()
	service := newService(t, offices...)
	require.NoError(t, service.Import(t.Context()))
	return service
}

// newOffice returns an office whose seat is in its first commune, on the 45th parallel.
func newOffice(id, email, longitude string, inseeCodes ...string) fakedirectory.Office {
	return fakedirectory.Office{
		ID: id, Name: "SDIF " + id, Email: email, SeatInseeCode: inseeCodes[0], InseeCodes: inseeCodes,
		Addresses: []fakedirectory.Address{{Street: "1 rue Haute", Postcode: "01000", City: "Bourg", Longitude: longitude, Latitude: "45"}},
	}
}

func listIDs(t testing.TB, service *office.Service, inseeCode string, near *orb.Point) []string {
	t.Helper()
	offices, err := service.List(t.Context(), inseeCode, near)
	require.NoError(t, err)
	var ids []string
	for _, listed := range offices {
		ids = append(ids, listed.ID)
	}
	return ids
}

func TestListReturnsTheContactDetails(t *testing.T) {
	t.Parallel()
	service := importOffices(t, fakedirectory.ListDevOffices()...)

	offices, err := service.List(t.Context(), "01290", nil)

	require.NoError(t, err)
	assert.Equal(t, []office.Office{{
		ID:            fakedirectory.ListDevOffices()[0].ID,
		Name:          "Service départemental des impôts fonciers (SDIF) Ain - Bourg-en-Bresse",
		Email:         "sdif.ain@impots.example",
		PostalAddress: "18 rue des Arpenteurs\nCS 40210\n01012 Bourg-en-Bresse Cedex",
		Phone:         "04 65 71 20 01",
	}}, offices)
}

func TestListSelectsOffices(t *testing.T) {
	t.Parallel()
	service := importOffices(t,
		newOffice("far", "far@impots.example", "1", "06001"),
		newOffice("near", "", "4", "06001"),
		newOffice("at-no-position", "", "", "06001"),
		newOffice("shared-far", "shared@impots.example", "1", "13001"),
		newOffice("shared-near", "Shared@impots.example", "4", "13001"),
		newOffice("postal-far", "", "1", "14001"),
		newOffice("postal-near", "", "4", "14001"),
		newOffice("paris-1", "", "2", "75101"),
		newOffice("paris-2", "", "2", "75108"),
		newOffice("lyon", "", "4", "69123"),
		newOffice("marne", "", "4", "51108", "02285"),
		newOffice("aisne", "", "3", "02408"),
		newOffice("guadeloupe", "", "-61", "97105"),
	)
	for _, test := range []struct {
		name, inseeCode string
		expected        []string
	}{
		{"nearest first, and last without a position", "06001", []string{"near", "far", "at-no-position"}},
		{"the nearest alone when all share an email address", "13001", []string{"shared-near"}},
		{"all when none has an email address", "14001", []string{"postal-near", "postal-far"}},
		{"the office of a Paris arrondissement", "75108", []string{"paris-2"}},
		{"the department's office for an unlisted arrondissement", "69384", []string{"lyon"}},
		{"another department's office when the directory assigns it", "02285", []string{"marne"}},
		{"none in a department without an office", "05061", nil},
		{"none from another overseas department", "97411", nil},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, listIDs(t, service, test.inseeCode, &orb.Point{5, 45}))
		})
	}
}

func TestListIsUnavailableBeforeTheFirstImport(t *testing.T) {
	t.Parallel()

	_, err := newService(t).List(t.Context(), "05061", nil)

	assert.ErrorIs(t, err, office.ErrNotImported)
}
