package cadastre_test

import (
	"encoding/json"
	"fmt"
	"net/url"
	"path/filepath"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/fakecadastre"
	"lopin/internal/provider"
	"lopin/internal/provider/cadastre"
	"lopin/internal/provider/providertest"
	"lopin/internal/sampletest"
)

const triangle = `{"type":"Polygon","coordinates":[[[2,48],[2.001,48],[2,48.001],[2,48]]]}`

var bordeauxBound = orb.Point{-0.5792, 44.8378}.Bound().Pad(0.001)

func formatFeature(id, geometry string) string {
	return fmt.Sprintf(`{"geometry":%s,"properties":{"idu":%q,"nom_com":"Paris","contenance":null}}`, geometry, id)
}

func formatPage(matchedCount int, features ...string) string {
	return fmt.Sprintf(`{"features":[%s],"numberMatched":%d}`, strings.Join(features, ","), matchedCount)
}

func readBody(t *testing.T, body string) ([]cadastre.Feature, error) {
	return cadastre.NewClient(providertest.ServeBody(t, body).URL, nil).FindInBound(t.Context(), bordeauxBound)
}

func TestReferenceIsSentWithTheCodesThatTheServiceExpects(t *testing.T) {
	for inseeCode, expected := range map[string]string{
		"69384": "code_insee=69123&code_arr=384",
		"75118": "code_insee=75056&code_arr=118",
		"13216": "code_insee=13055&code_arr=216",
		"75056": "code_insee=75056",
		"2A004": "code_insee=2A004",
		"97414": "code_insee=97414",
	} {
		server := providertest.ServeBody(t, formatPage(0))
		reference := cadastre.Reference{InseeCode: inseeCode, Prefix: "000", Section: "AV", Number: "0059"}
		_, err := cadastre.NewClient(server.URL, nil).FindByReference(t.Context(), reference)
		require.NoError(t, err)
		expectedQuery, err := url.ParseQuery(expected + "&com_abs=000&section=AV&numero=0059&_start=0")
		require.NoError(t, err)
		assert.Equal(t, []url.Values{expectedQuery}, server.GetQueries())
	}
}

func TestArrondissementIsNamedFromTheParcelID(t *testing.T) {
	features, err := readBody(t, formatPage(1, formatFeature("75101000AB0001", triangle)))
	require.NoError(t, err)
	assert.Equal(t, "Paris 1er Arrondissement", features[0].CommuneName)
}

func TestTruncatedResponseIsReadToItsLastPage(t *testing.T) {
	fake := fakecadastre.New()
	client := cadastre.NewClient(providertest.NewServer(t, fake).URL, nil)
	expected, err := client.FindInBound(t.Context(), bordeauxBound)
	require.NoError(t, err)
	require.Greater(t, len(expected), 40)

	fake.SetPageSize(20)
	paged, err := client.FindInBound(t.Context(), bordeauxBound)
	require.NoError(t, err)
	assert.Equal(t, expected, paged)
}

func TestBadFeatureIsSkippedWithoutFailingThePage(t *testing.T) {
	for name, bad := range map[string]string{
		"null feature":     "null",
		"null geometry":    formatFeature("38317000AO0001", "null"),
		"point":            formatFeature("38317000AO0001", `{"type":"Point","coordinates":[2,48]}`),
		"empty polygon":    formatFeature("38317000AO0001", `{"type":"MultiPolygon","coordinates":[[]]}`),
		"collapsed ring":   formatFeature("38317000AO0001", `{"type":"Polygon","coordinates":[[[2,48],[3,48],[2,48],[2,48]]]}`),
		"text coordinates": formatFeature("38317000AO0001", `{"type":"Polygon","coordinates":"none"}`),
		"null member":      formatFeature("38317000AO0001", `{"type":"GeometryCollection","geometries":[null]}`),
		"short ID":         formatFeature("383", triangle),
		"repeated ID":      formatFeature("38317000AO0129", triangle),
	} {
		t.Run(name, func(t *testing.T) {
			features, err := readBody(t, formatPage(2, bad, formatFeature("38317000AO0129", triangle)))
			require.NoError(t, err)
			require.Len(t, features, 1)
			assert.Equal(t, "38317000AO0129", features[0].ID)
		})
	}
}

func TestUnusableResponseIsAFailureRatherThanAnEmptyList(t *testing.T) {
	for name, body := range map[string]string{
		"error document":      `{"type":"error","message":"upstream"}`,
		"null":                "null",
		"empty object":        "{}",
		"missing page":        formatPage(3),
		"no readable feature": formatPage(2, formatFeature("", triangle), formatFeature("", triangle)),
		"ignored filter":      formatPage(90_000_000, formatFeature("38317000AO0129", triangle)),
	} {
		_, err := readBody(t, body)
		assert.ErrorIs(t, err, provider.ErrUnavailable, name)
	}
}

func TestUnreadableMatchOfAReferenceIsAFailureRatherThanNoParcel(t *testing.T) {
	server := providertest.ServeBody(t, formatPage(1, formatFeature("38317000AO0129", "null")))

	_, err := cadastre.NewClient(server.URL, nil).FindByReference(t.Context(), cadastre.Reference{InseeCode: "38317", Section: "AO", Number: "0129"})

	assert.ErrorIs(t, err, provider.ErrUnavailable)
}

func TestOnlyFeatureOfABoundIsSkippedWhenUnreadable(t *testing.T) {
	features, err := readBody(t, formatPage(1, formatFeature("38317000AO0129", "null")))

	require.NoError(t, err)
	assert.Empty(t, features)
}

func TestRecordedResponsesAreReadInFull(t *testing.T) {
	const directory = "public-data/samples/apicarto-cadastre"
	paths, err := filepath.Glob(sampletest.GetPath(t, directory+"/*.json"))
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		body := sampletest.Read(t, filepath.Join(directory, filepath.Base(path)))
		var recorded struct{ NumberReturned int }
		require.NoError(t, json.Unmarshal(body, &recorded))

		features, err := readBody(t, string(body))
		require.NoError(t, err, path)
		assert.Len(t, features, recorded.NumberReturned, path)
		for _, feature := range features {
			assert.NotEmpty(t, feature.CommuneName, path)
			assert.Positive(t, *feature.AreaM2, path)
		}
	}
}
