package geocoder_test

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/provider"
	"lopin/internal/provider/geocoder"
	"lopin/internal/provider/providertest"
	"lopin/internal/sampletest"
)

const sampleDirectory = "public-data/samples/geocoding"

func readSample(t *testing.T, name string) ([]geocoder.Address, error) {
	server := providertest.ServeBody(t, string(sampletest.Read(t, filepath.Join(sampleDirectory, name))))
	return geocoder.NewClient(server.URL, nil).FindNearest(t.Context(), orb.Point{})
}

func TestTextIsAdaptedToTheQueryRules(t *testing.T) {
	for text, expected := range map[string]string{
		`  "12 rue Pasteur" `:    "12 rue Pasteur",
		strings.Repeat("é", 250): strings.Repeat("é", 200),
	} {
		server := providertest.ServeBody(t, `{"features":[]}`)
		_, err := geocoder.NewClient(server.URL, nil).Search(t.Context(), text, nil)
		require.NoError(t, err)
		assert.Equal(t, expected, server.GetQueries()[0].Get("q"))
	}
}

func TestShortTextIsNotSent(t *testing.T) {
	server := providertest.ServeBody(t, `{"features":[]}`)
	for _, text := range []string{"", "éé", " #12 ", "---"} {
		_, err := geocoder.NewClient(server.URL, nil).Search(t.Context(), text, nil)
		require.NoError(t, err)
	}
	assert.Empty(t, server.GetQueries())
}

func TestRecordedResponsesAreReadInFull(t *testing.T) {
	paths, err := filepath.Glob(sampletest.GetPath(t, sampleDirectory+"/*.json"))
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		name := filepath.Base(path)
		addresses, err := readSample(t, name)
		if strings.Contains(name, "error") {
			assert.ErrorIs(t, err, provider.ErrUnavailable, name)
			continue
		}
		require.NoError(t, err, name)
		assert.Equal(t, strings.Contains(name, "empty"), len(addresses) == 0, name)
		for _, address := range addresses {
			assert.NotEmpty(t, address.CommuneName, name)
			assert.NotZero(t, address.Point, name)
		}
	}
}

func TestRecordedAddressKeepsEveryField(t *testing.T) {
	addresses, err := readSample(t, "reverse-address-33281.json")
	require.NoError(t, err)
	assert.Equal(t, []geocoder.Address{{
		ID: "33281_0100_00025", Type: geocoder.TypeHouseNumber, Name: "25 Rue d'Alger", HouseNumber: "25", Street: "Rue d'Alger",
		Postcode: "33700", InseeCode: "33281", CommuneName: "Mérignac", DistanceM: 11, Point: orb.Point{-0.621601, 44.822531},
	}}, addresses)
}

func TestUnusableResponseIsAFailureRatherThanAnEmptyList(t *testing.T) {
	for _, body := range []string{"null", "{}", "[]", `{"features":[{}]}`, `{"code":500,"message":"error"}`} {
		_, err := geocoder.NewClient(providertest.ServeBody(t, body).URL, nil).Search(t.Context(), "rue Pasteur", nil)

		assert.ErrorIs(t, err, provider.ErrUnavailable, body)
	}
}
