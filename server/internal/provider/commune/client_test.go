package commune_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/provider"
	"lopin/internal/provider/commune"
	"lopin/internal/provider/providertest"
	"lopin/internal/sampletest"
)

func readSample(t *testing.T, name string) []commune.Commune {
	server := providertest.ServeBody(t, string(sampletest.Read(t, "public-data/samples/geo-api/"+name)))
	communes, err := commune.NewClient(server.URL, nil).FindByPostcode(t.Context(), "60400")
	require.NoError(t, err)
	require.NotEmpty(t, communes)
	return communes
}

func TestRecordedCommunesOfAPostcodeAreRead(t *testing.T) {
	for _, found := range readSample(t, "communes-postcode-60400.json") {
		assert.Len(t, found.InseeCode, 5)
		assert.NotEmpty(t, found.Name)
		assert.Contains(t, found.Postcodes, "60400")
	}
}

func TestArrondissementNamesMatchTheRecordedOnes(t *testing.T) {
	for _, recorded := range readSample(t, "communes-department-75.json")[1:] {
		arrondissement, _ := commune.FindArrondissement(recorded.InseeCode)
		assert.Equal(t, commune.Arrondissement{CityCode: "75056", Name: recorded.Name}, arrondissement)
	}
}

func TestCodesNextToTheArrondissementsAreOrdinaryCommunes(t *testing.T) {
	for _, inseeCode := range []string{"75056", "75100", "75121", "69380", "69390", "13200", "13217", "2A004"} {
		_, ok := commune.FindArrondissement(inseeCode)
		assert.False(t, ok, inseeCode)
	}
}

func TestUnusableResponseIsAFailureRatherThanAnEmptyList(t *testing.T) {
	for _, body := range []string{"null", "{}", `{"message":"error"}`, "[{}]"} {
		_, err := commune.NewClient(providertest.ServeBody(t, body).URL, nil).FindByName(t.Context(), "Laon")

		assert.ErrorIs(t, err, provider.ErrUnavailable, body)
	}
}
