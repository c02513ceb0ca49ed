package parcel_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/maptile/tilecover"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/fakecadastre/parceltest"
	"lopin/internal/parcel"
	"lopin/internal/provider/cadastre"
	"lopin/internal/provider/providertest"
	"lopin/internal/sampletest"
)

// readCommuneFile returns an Etalab file, with the name that API Carto gives to the ID property.
func readCommuneFile(t testing.TB, inseeCode string) []byte {
	content := sampletest.Read(t, fmt.Sprintf("public-data/samples/etalab-cadastre/cadastre-%s-parcelles.json", inseeCode))
	return bytes.ReplaceAll(content, []byte(`"properties":{"id":`), []byte(`"properties":{"idu":`))
}

func newFixtureWithTiles(t testing.TB, featuresByTile map[maptile.Tile][]*geojson.Feature) *parceltest.Fixture {
	fixture := parceltest.New(t)
	fixture.Cadastre = providertest.NewServer(t, http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		geometry, err := geojson.UnmarshalGeometry([]byte(r.FormValue("geom")))
		assert.NoError(t, err)
		features := featuresByTile[maptile.At(geometry.Geometry().Bound().Center(), parcel.TileZoom)]
		assert.NoError(t, json.NewEncoder(w).Encode(map[string]any{"features": features, "numberMatched": len(features)}))
	}))
	fixture.Restart()
	return fixture
}

func TestEveryRealParcelIsKeptWithAnInteriorCenter(t *testing.T) {
	t.Parallel()
	for _, inseeCode := range []string{"75118", "91216"} {
		t.Run(inseeCode, func(t *testing.T) {
			t.Parallel()
			content := readCommuneFile(t, inseeCode)
			client := cadastre.NewClient(providertest.ServeBody(t, string(content)).URL, nil)

			features, err := client.FindInBound(t.Context(), orb.Bound{})

			require.NoError(t, err)
			assert.Equal(t, bytes.Count(content, []byte(`"type":"Feature"`)), len(features))
			for _, feature := range features {
				found := parcel.New(parcel.ID(feature.ID), feature.CommuneName, feature.AreaM2, feature.Geometry)
				assert.True(t, planar.MultiPolygonContains(found.Geometry, found.Center), found.ID)
			}
		})
	}
}

func TestTileKeepsEveryRealParcel(t *testing.T) {
	t.Parallel()
	content := readCommuneFile(t, "91216")
	fixture := parceltest.New(t)
	fixture.Cadastre = providertest.ServeBody(t, string(content))
	fixture.Restart()

	features := decodeTile(t, getTile(t, fixture, centralPoint))

	assert.Equal(t, bytes.Count(content, []byte(`"type":"Feature"`)), len(features))
}

// BenchmarkParisTile reports the tile sizes of the 18th arrondissement, and times its largest tile.
func BenchmarkParisTile(b *testing.B) {
	collection, err := geojson.UnmarshalFeatureCollection(readCommuneFile(b, "75118"))
	require.NoError(b, err)
	featuresByTile := map[maptile.Tile][]*geojson.Feature{}
	for _, feature := range collection.Features {
		positions, err := tilecover.Geometry(feature.Geometry, parcel.TileZoom)
		require.NoError(b, err)
		for position := range positions {
			featuresByTile[position] = append(featuresByTile[position], feature)
		}
	}
	fixture := newFixtureWithTiles(b, featuresByTile)

	var plainSizes, gzipSizes, parcelCounts []int
	for position, features := range featuresByTile {
		tile := getTile(b, fixture, position.Center())
		document, err := tile.Decompress()
		require.NoError(b, err)
		plainSizes, gzipSizes = append(plainSizes, len(document)), append(gzipSizes, len(tile.Gzip))
		parcelCounts = append(parcelCounts, len(features))
	}
	for name, values := range map[string][]int{"JSON bytes": plainSizes, "gzip bytes": gzipSizes, "parcels": parcelCounts} {
		slices.Sort(values)
		b.Logf("%s in %d tiles: median %d, maximum %d", name, len(values), values[len(values)/2], slices.Max(values))
	}

	largest := slices.MaxFunc(slices.Collect(maps.Keys(featuresByTile)), func(a, b maptile.Tile) int {
		return len(featuresByTile[a]) - len(featuresByTile[b])
	})
	b.Run("memory", func(b *testing.B) {
		for b.Loop() {
			getTile(b, fixture, largest.Center())
		}
	})
	b.Run("database", func(b *testing.B) {
		for b.Loop() {
			fixture.Clock.Advance(time.Minute)
			getTile(b, fixture, largest.Center())
		}
	})
	b.Run("nearby", func(b *testing.B) {
		for b.Loop() {
			_, err := fixture.Parcels.FindNearby(b.Context(), largest.Center())
			require.NoError(b, err)
		}
	})
	b.Run("encoded on each call", func(b *testing.B) {
		for b.Loop() {
			_, err := json.Marshal(featuresByTile[largest])
			require.NoError(b, err)
		}
	})
}
