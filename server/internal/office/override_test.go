package office_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/office"
)

func getOffice(t *testing.T, service *office.Service) office.Office {
	t.Helper()
	offices, err := service.List(t.Context(), "01053", nil)
	require.NoError(t, err)
	require.Len(t, offices, 1)
	return offices[0]
}

func TestOverrideSurvivesAnImport(t *testing.T) {
	t.Parallel()
	service := importOffices(t, oldOffice)
	require.NoError(t, service.SetOverride(t.Context(), office.Override{OfficeID: "old", Email: new(" Cadastre@impots.example")}))

	require.NoError(t, service.Import(t.Context()))

	assert.Equal(t, "cadastre@impots.example", getOffice(t, service).Email)
}

func TestOverrideWithAnEmptyEmailMakesTheOfficePostal(t *testing.T) {
	t.Parallel()
	service := importOffices(t, oldOffice)

	require.NoError(t, service.SetOverride(t.Context(), office.Override{OfficeID: "old", Email: new("")}))

	assert.Empty(t, getOffice(t, service).Email)
}

func TestOverrideOfOneFieldKeepsTheOther(t *testing.T) {
	t.Parallel()
	service := importOffices(t, oldOffice)
	require.NoError(t, service.SetOverride(t.Context(), office.Override{OfficeID: "old", Email: new("cadastre@impots.example")}))

	require.NoError(t, service.SetOverride(t.Context(), office.Override{OfficeID: "old", PostalAddress: new("BP 1\n01000 Bourg")}))

	overrides, err := service.ListOverrides(t.Context())
	require.NoError(t, err)
	assert.Equal(t, []office.Override{{OfficeID: "old", Email: new("cadastre@impots.example"), PostalAddress: new("BP 1\n01000 Bourg")}}, overrides)
}

func TestDeleteOverrideRestoresTheDirectoryValue(t *testing.T) {
	t.Parallel()
	service := importOffices(t, oldOffice)
	require.NoError(t, service.SetOverride(t.Context(), office.Override{OfficeID: "old", Email: new("")}))

	require.NoError(t, service.DeleteOverride(t.Context(), "old"))

	assert.Equal(t, "old@impots.example", getOffice(t, service).Email)
}

func TestSetOverrideNamesTheInvalidInput(t *testing.T) {
	t.Parallel()
	service := importOffices(t, oldOffice)

	for expected, override := range map[string]office.Override{
		`no office has ID "missing"`: {OfficeID: "missing", Email: new("")},
		`"cadastre" is invalid`:      {OfficeID: "old", Email: new("cadastre")},
		"postal address is empty":    {OfficeID: "old", PostalAddress: new(" ")},
		"neither":                    {OfficeID: "old"},
	} {
		assert.ErrorContains(t, service.SetOverride(t.Context(), override), expected)
	}
}
