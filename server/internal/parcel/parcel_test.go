package parcel_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/parcel"
)

func TestCenterOfAUShapedParcelIsInsideIt(t *testing.T) {
	geometry := orb.MultiPolygon{{{{0, 0}, {5, 0}, {5, 5}, {4, 5}, {4, 1}, {1, 1}, {1, 5}, {0, 5}, {0, 0}}}}
	assert.True(t, planar.MultiPolygonContains(geometry, parcel.New(centralID, "", nil, geometry).Center))
}

func TestCoordinatesAreRoundedToSevenDecimals(t *testing.T) {
	geometry := orb.MultiPolygon{{{{2.47030054, 45.96366906}, {3, 45}, {3, 46}, {2.47030054, 45.96366906}}}}
	assert.Equal(t, orb.Point{2.4703005, 45.9636691}, parcel.New(centralID, "", nil, geometry).Geometry[0][0][0])
}

func TestDepartmentIsNamedFromTheInseeCode(t *testing.T) {
	for inseeCode, expected := range map[string]string{
		"01053": "Ain", "21231": "Côte-d’Or", "2B033": "Haute-Corse", "95500": "Val-d’Oise", "97414": "La Réunion", "20004": "", "": "",
	} {
		assert.Equal(t, expected, parcel.GetDepartmentName(inseeCode), inseeCode)
	}
}

func TestTypedPartsAreNormalized(t *testing.T) {
	for typed, expected := range map[[3]string]parcel.Reference{
		{"33063", "ab", "123"}:               {InseeCode: "33063", Section: "AB", Number: "0123"},
		{" 33 063 ", "Section AB", "n° 123"}: {InseeCode: "33063", Section: "AB", Number: "0123"},
		{"2a004", "A", "01162"}:              {InseeCode: "2A004", Section: "0A", Number: "1162"},
		{"67482", "4", "1"}:                  {InseeCode: "67482", Section: "04", Number: "0001"},
		{"49228", "073-AL", "104"}:           {InseeCode: "49228", Prefix: "073", Section: "AL", Number: "0104"},
	} {
		reference, err := parcel.NewReference(typed[0], typed[1], typed[2])
		require.NoError(t, err, typed)
		assert.Equal(t, expected, reference)
	}
}

func TestInvalidPartIsRefusedByName(t *testing.T) {
	for typed, expected := range map[[3]string]error{
		{"3306", "AB", "123"}:    parcel.ErrInvalidInseeCode,
		{"20004", "A", "1162"}:   parcel.ErrCorsicanCode,
		{"33063", "ABC", "123"}:  parcel.ErrInvalidSection,
		{"33063", "", "123"}:     parcel.ErrInvalidSection,
		{"33063", "AB", "0"}:     parcel.ErrInvalidNumber,
		{"33063", "AB", "12345"}: parcel.ErrInvalidNumber,
		{"33063", "AB", "12-13"}: parcel.ErrInvalidNumber,
		{"33063", "AB", "12 13"}: parcel.ErrInvalidNumber,
	} {
		_, err := parcel.NewReference(typed[0], typed[1], typed[2])
		assert.ErrorIs(t, err, expected, typed)
	}
}
