package dvf_test

import (
	"math"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/provider/dvf"
	"lopin/internal/provider/dvf/dvftest"
)

const (
	houseLine = `2025-7,2025-03-04,000001,Vente,245000.5,3,,"RUE HAUTE, BIS",0420,33000,33063,Bordeaux,33,,,33063000AB0123,33063000ZZ0009,` +
		"2,11,,12,,,,,,,,2,1,Maison,82,4,S,sols,PARC,Parc,300,-0.579201,44.837802\n"
	cellarLine = "2025-8,2025-03-05,000001,Vente,,,,,,,33063,Bordeaux,33,,,33063000AB0124,,,,,,,,,,,,,0,3,Dépendance,,,,,,,,,\n"
	validText  = dvftest.Header + houseLine + houseLine + cellarLine
)

func readSales(text string) (sales [][]dvf.Row, err error) {
	err = dvf.ReadSales(strings.NewReader(text), func(rows []dvf.Row) error {
		sales = append(sales, slices.Clone(rows))
		return nil
	})
	return sales, err
}

func TestReadSalesGroupsParsedRowsBySale(t *testing.T) {
	t.Parallel()
	house := dvf.Row{
		SaleID: dvf.SaleID{Year: 2025, Counter: 7}, Date: time.Date(2025, time.March, 4, 0, 0, 0, 0, time.UTC),
		Nature: dvf.NatureSale, PriceCents: 245_000_50, ParcelID: "33063000AB0123", FormerParcelID: "33063000ZZ0009",
		Volume: "2", Lots: [5]string{"11", "12"}, PremisesType: dvf.House, BuiltAreaM2: 82, RoomCount: 4,
		LandUse: "S", SpecialLandUse: "PARC", LandAreaM2: 300, Location: orb.Point{-0.579201, 44.837802},
	}
	cellar := dvf.Row{
		SaleID: dvf.SaleID{Year: 2025, Counter: 8}, Date: house.Date.AddDate(0, 0, 1),
		Nature: dvf.NatureSale, ParcelID: "33063000AB0124", PremisesType: dvf.Outbuilding,
	}

	sales, err := readSales(validText)

	require.NoError(t, err)
	assert.Equal(t, [][]dvf.Row{{house, house}, {cellar}}, sales)
}

func TestReadSalesGivesTheSameResultForAResavedFile(t *testing.T) {
	t.Parallel()
	expected, err := readSales(validText)
	require.NoError(t, err)
	for name, text := range map[string]string{
		"CRLF":        strings.ReplaceAll(validText, "\n", "\r\n"),
		"BOM":         "\ufeff" + validText,
		"blank lines": "\n" + strings.ReplaceAll(validText, "\n", "\n\n  \n,,,\n"),
	} {
		t.Run(name, func(t *testing.T) {
			sales, err := readSales(text)

			require.NoError(t, err)
			assert.Equal(t, expected, sales)
		})
	}
}

func TestReadSalesNamesTheLineAndCauseOfARefusal(t *testing.T) {
	t.Parallel()
	replace := func(old, replacement string) string { return strings.Replace(validText, old, replacement, 1) }
	for name, test := range map[string]struct{ text, expected string }{
		"empty file":            {"", "the file has no sale"},
		"header only":           {dvftest.Header, "the file has no sale"},
		"semicolons":            {strings.ReplaceAll(dvftest.Header, ",", ";"), "line 1: header is \"id_mutation;date_mutation"},
		"missing column":        {replace("surface_terrain", "terrain"), "line 1: header lacks column surface_terrain"},
		"cut between fields":    {dvftest.Header + cellarLine[:50], "line 2: row has 12 fields, expected 40"},
		"cut inside quotes":     {dvftest.Header + houseLine[:50], "line 2: malformed CSV"},
		"cut inside latitude":   {dvftest.Header + strings.TrimSuffix(houseLine, "802\n"), "line 2: the last row has no line break"},
		"French date":           {replace("2025-03-05", "05/03/2025"), `line 4: date_mutation is "05/03/2025": expected a date as YYYY-MM-DD`},
		"decimal comma":         {replace("245000.5", `"245000,5"`), `line 2: valeur_fonciere is "245000,5"`},
		"negative area":         {replace(",82,", ",-82,"), `line 2: surface_reelle_bati is "-82"`},
		"unknown premises type": {replace("1,Maison", "5,Maison"), `line 2: code_type_local is "5"`},
		"parcel ID as a number": {replace("33063000AB0124", "6.7482E+13"), `line 4: id_parcelle is "6.7482E+13"`},
		"latitude out of range": {replace("44.837802", "144.8"), `line 2: latitude is "144.8"`},
		"Latin-1":               {replace("Vente", "Vente terrain \xe0 b\xe2tir"), "in UTF-8"},
		"unknown nature":        {replace("Vente", "VENTE"), `line 2: nature_mutation is "VENTE"`},
		"CR line endings":       {strings.ReplaceAll(validText, "\n", "\r"), "line 1: lines end with CR"},
		"reordered rows":        {validText + houseLine, "line 5: the rows of sale 2025-7 are not contiguous"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := readSales(test.text)

			assert.ErrorContains(t, err, test.expected)
		})
	}
}

func FuzzReadSales(f *testing.F) {
	for _, seed := range []string{houseLine, cellarLine, houseLine + cellarLine, houseLine[:50], strings.Replace(houseLine, "44.837802", "NaN", 1)} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, lines string) {
		// The rows that precede an error reach the database too.
		sales, _ := readSales(dvftest.Header + lines)
		for _, row := range slices.Concat(sales...) {
			assert.Regexp(t, `^[0-9A-Z]{14}$`, row.ParcelID)
			assert.GreaterOrEqual(t, min(row.PriceCents, int64(row.BuiltAreaM2), int64(row.LandAreaM2)), int64(0))
			assert.LessOrEqual(t, math.Abs(row.Location.Lon()), 180.0)
			assert.LessOrEqual(t, math.Abs(row.Location.Lat()), 90.0)
		}
	})
}
