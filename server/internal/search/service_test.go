package search_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/fakecadastre/parceltest"
	"lopin/internal/parcel"
	"lopin/internal/provider"
	"lopin/internal/provider/providertest"
	"lopin/internal/search"
)

func searchTitles(t *testing.T, fixture *parceltest.Fixture, text string, near *orb.Point) []string {
	response, err := fixture.Search.Search(t.Context(), text, near)
	require.NoError(t, err, text)
	var titles []string
	for _, result := range response.Results {
		titles = append(titles, result.Title)
	}
	return titles
}

func findCommuneNames(t *testing.T, fixture *parceltest.Fixture, text string) []string {
	communes, err := fixture.Search.FindCommunes(t.Context(), text)
	require.NoError(t, err, text)
	var names []string
	for _, found := range communes {
		names = append(names, found.Name)
	}
	return names
}

func TestEverySpellingOfAReferenceFindsTheSameParcel(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	for _, text := range []string{
		"33063 AB 123", "33063000ab0123", "33063-000-AB-0123", "Bordeaux AB 123", "bordeaux ab123",
		"Bordeaux section AB n° 123", "33000 AB 123", "33000 Bordeaux AB 123", "AB 123 Bordeaux",
	} {
		assert.Equal(t, []string{"Bordeaux · AB 123"}, searchTitles(t, fixture, text, nil), text)
	}
}

func TestOneLetterFindsThePaddedSection(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"Pérouges · B 712"}, searchTitles(t, parceltest.New(t), "PEROUGES b 712", nil))
}

func TestReferenceWithoutACommuneUsesTheMapPosition(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"Gap · AB 12"}, searchTitles(t, parceltest.New(t), "AB 12", &orb.Point{6.0794, 44.5594}))
}

func TestCityLeadsToTheParcelOfItsArrondissement(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	for _, text := range []string{"69384 AV 59", "69123 AV 59", "69004 AV 59", "Lyon AV 59", "Lyon 4ème AV 59", "lyon 4 av 59"} {
		assert.Equal(t, []string{"Lyon 4e Arrondissement · AV 59"}, searchTitles(t, fixture, text, nil), text)
	}
}

func TestCityIsListedAsItsArrondissements(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	for _, text := range []string{"69123", "Lyon", "69004", "Lyon 4"} {
		assert.Equal(t, []string{"Lyon 4e Arrondissement"}, findCommuneNames(t, fixture, text), text)
	}
}

func TestFormerCorsicanCodeIsRefusedBeforeAnyCall(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	for _, text := range []string{"20004", "20004 A 1162", "200040000A1162"} {
		_, err := fixture.Search.Search(t.Context(), text, nil)
		assert.ErrorIs(t, err, parcel.ErrCorsicanCode, text)
	}
	assert.Empty(t, fixture.Cadastre.GetQueries())
	assert.Empty(t, fixture.Communes.GetQueries())
	assert.Empty(t, fixture.Geocoder.GetQueries())
}

func TestUnknownCorsicanPostcodeIsExplained(t *testing.T) {
	t.Parallel()
	_, err := parceltest.New(t).Search.FindCommunes(t.Context(), "20362")
	assert.ErrorIs(t, err, parcel.ErrCorsicanCode)
}

func TestCorsicanPostcodeAndInseeCodeFindTheParcel(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	for _, text := range []string{"20000 A 1162", "2a004 a 1162", "Ajaccio A 1162"} {
		assert.Equal(t, []string{"Ajaccio · A 1162"}, searchTitles(t, fixture, text, nil), text)
	}
}

func TestCodeThatIsAlsoAPostcodeOffersBothParcels(t *testing.T) {
	t.Parallel()
	expected := []string{"Saint-Rémy-de-Provence · BI 78", "Aix-en-Provence · BI 78"}
	assert.Equal(t, expected, searchTitles(t, parceltest.New(t), "13100 BI 78", nil))
}

func TestCodeThatIsAlsoAPostcodeOffersBothCommunes(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"Saint-Rémy-de-Provence", "Aix-en-Provence"}, findCommuneNames(t, parceltest.New(t), "13100"))
}

func TestFullIDIsNeverReadAsAPostcode(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"Saint-Rémy-de-Provence · BI 78"}, searchTitles(t, parceltest.New(t), "13100000BI0078", nil))
}

func TestNameResolvesAnAmbiguousCode(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"Aix-en-Provence · BI 78"}, searchTitles(t, parceltest.New(t), "13100 Aix BI 78", nil))
}

func TestEachPrefixIsAResult(t *testing.T) {
	t.Parallel()
	expected := []string{"Noyant-Villages · AL 104", "Noyant-Villages · 073 AL 104"}
	assert.Equal(t, expected, searchTitles(t, parceltest.New(t), "Noyant-Villages AL 104", nil))
}

func TestAddressThatLooksLikeAReferenceIsFound(t *testing.T) {
	t.Parallel()
	assert.Contains(t, searchTitles(t, parceltest.New(t), "Bordeaux rue des Tilleuls à 12", nil), "12 Rue des Tilleuls")
}

func TestAddressesNearTheMapComeFirst(t *testing.T) {
	t.Parallel()
	laon := orb.Point{3.6244, 49.5641}
	response, err := parceltest.New(t).Search.Search(t.Context(), "12 rue des tilleuls", &laon)
	require.NoError(t, err)
	first := response.Results[0]
	assert.Equal(t, search.Result{Kind: search.KindAddress, ID: first.ID, Title: "12 Rue des Tilleuls", Subtitle: "02000 Laon", Center: laon}, first)
}

func TestCommuneComesFirstAndOnce(t *testing.T) {
	t.Parallel()
	titles := searchTitles(t, parceltest.New(t), "bourg en br", nil)
	assert.Equal(t, "Bourg-en-Bresse", titles[0])
	assert.NotContains(t, titles[1:], "Bourg-en-Bresse")
}

func TestShortTextGivesAnEmptyList(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	for _, text := range []string{"", " ", "b", "12", "?!%"} {
		assert.Empty(t, searchTitles(t, fixture, text, nil), text)
		assert.Empty(t, findCommuneNames(t, fixture, text), text)
	}
}

func TestParcelIsFoundWhileTheOtherProvidersAreDown(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	fixture.Geocoder.IsDown.Store(true)
	fixture.Communes.IsDown.Store(true)
	assert.Equal(t, []string{"Bordeaux · AB 123"}, searchTitles(t, fixture, "33063 AB 123", nil))
}

func TestGeocoderFindsACommuneWhileTheCommuneListIsDown(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	fixture.Communes.IsDown.Store(true)
	assert.Contains(t, searchTitles(t, fixture, "Marvejols", nil), "Marvejols")
}

// newFixtureWithAnAddress has a geocoder that finds one address for any text.
func newFixtureWithAnAddress(t *testing.T) *parceltest.Fixture {
	fixture := parceltest.New(t)
	fixture.Geocoder = providertest.ServeBody(t, `{"features":[{"properties":{"id":"33063_0001","name":"Rue Colette"}}]}`)
	fixture.Restart()
	return fixture
}

func TestResultsArePartialWhenTheCacheFails(t *testing.T) {
	t.Parallel()
	fixture := newFixtureWithAnAddress(t)
	require.NoError(t, fixture.DB.Exec("DROP TABLE cache_entries").Error)

	response, err := fixture.Search.Search(t.Context(), "33063 AB 123", nil)

	require.NoError(t, err)
	assert.True(t, response.IsPartial)
}

func TestResultsAreNotPartialForAnUnknownCorsicanPostcode(t *testing.T) {
	t.Parallel()

	response, err := newFixtureWithAnAddress(t).Search.Search(t.Context(), "20362", nil)

	require.NoError(t, err)
	assert.False(t, response.IsPartial)
}

func TestProviderFailureIsNotAnEmptyList(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	fixture.Cadastre.IsDown.Store(true)
	_, err := fixture.Search.Search(t.Context(), "Bordeaux AB 123", nil)
	assert.ErrorIs(t, err, provider.ErrUnavailable)
}

func TestSearchTextIsNotStored(t *testing.T) {
	t.Parallel()
	fixture := parceltest.New(t)
	for _, text := range []string{"12 rue des Tilleuls", "Bordeaux", "Bordeaux ZZ 9"} {
		searchTitles(t, fixture, text, nil)
	}
	var rowCount int64
	require.NoError(t, fixture.DB.Table("cache_entries").Count(&rowCount).Error)
	assert.Zero(t, rowCount)
}
