package geometry_test

import (
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"lopin/internal/geometry"
	"lopin/internal/geometry/geometrytest"
)

var square = geometrytest.NewRectangle(0, 0, 100, 100)

func newPolygon(vertices ...[2]float64) orb.MultiPolygon {
	var ring orb.Ring
	for _, vertex := range append(vertices, vertices[0]) {
		ring = append(ring, geometrytest.NewPoint(vertex[0], vertex[1]))
	}
	return orb.MultiPolygon{{ring}}
}

func TestShareIsWithinHalfAPercentOfTheExactArea(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		width, height := rapid.Float64Range(5, 500).Draw(t, "width"), rapid.Float64Range(5, 500).Draw(t, "height")
		skew, cut := rapid.Float64Range(0, 3).Draw(t, "skew")*width, rapid.Float64Range(0, 1).Draw(t, "cut")
		shape := newPolygon([2]float64{0, 0}, [2]float64{width, 0}, [2]float64{width + skew, height}, [2]float64{skew, height})
		cover := geometrytest.NewRectangle(-10, -10, cut*(width+skew), 600)

		expected := planar.Area(clip.MultiPolygon(cover.Bound(), shape.Clone())) / planar.Area(shape)

		assert.InDelta(t, expected, geometry.MeasureShare(shape, cover), 0.005)
	})
}

func TestShareOfASelfIntersectingZoneCountsBothLobes(t *testing.T) {
	bowTie := newPolygon([2]float64{0, 0}, [2]float64{100, 100}, [2]float64{100, 0}, [2]float64{0, 100})

	assert.InDelta(t, 0.5, geometry.MeasureShare(square, bowTie), 0.005)
}

func TestShareExcludesTheHolesOfAZone(t *testing.T) {
	holed := orb.MultiPolygon{{geometrytest.NewRectangle(-50, -50, 200, 200)[0][0], geometrytest.NewRectangle(0, 0, 100, 25)[0][0]}}

	assert.InDelta(t, 0.75, geometry.MeasureShare(square, holed), 0.005)
}

func TestShareIsZeroInsideAHoleOfAZone(t *testing.T) {
	holed := orb.MultiPolygon{{geometrytest.NewRectangle(-50, -50, 200, 200)[0][0], geometrytest.NewRectangle(-10, -10, 110, 110)[0][0]}}

	assert.Zero(t, geometry.MeasureShare(square, holed))
}

func TestDistanceIsInMetresFromTheOutline(t *testing.T) {
	for name, testCase := range map[string]struct {
		shape    orb.Geometry
		expected float64
	}{
		"point to the east":    {geometrytest.NewPoint(180, 50), 80},
		"polygon to the north": {geometrytest.NewRectangle(0, 130, 10, 140), 30},
		"interior point":       {geometrytest.NewPoint(50, 50), 0},
		"enclosing polygon":    {geometrytest.NewRectangle(-50, -50, 200, 200), 0},
	} {
		t.Run(name, func(t *testing.T) {
			distance, err := geometry.MeasureDistance(square, testCase.shape)

			require.NoError(t, err)
			assert.InDelta(t, testCase.expected, distance, 0.01)
		})
	}
}

func TestDistanceToAnEmptyShapeIsInfinite(t *testing.T) {
	distance, err := geometry.MeasureDistance(square, orb.MultiPolygon{})

	require.NoError(t, err)
	assert.True(t, math.IsInf(distance, 1))
}

func BenchmarkMeasureShare(b *testing.B) {
	newDisc := func(east, radius float64, vertexCount int) orb.MultiPolygon {
		vertices := make([][2]float64, vertexCount)
		for index := range vertices {
			sin, cos := math.Sincos(2 * math.Pi * float64(index) / float64(vertexCount))
			vertices[index] = [2]float64{east + radius*cos, radius * sin}
		}
		return newPolygon(vertices...)
	}
	shape, cover := newDisc(0, 100, 500), newDisc(2000, 2000, 20_000)
	for b.Loop() {
		geometry.MeasureShare(shape, cover)
	}
}
