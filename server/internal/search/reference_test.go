package search

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lopin/internal/parcel"
)

var referenceCases = map[string][3]string{
	"33063 AB 123":                    {"33063", "ab", "123"},
	"33063ab123":                      {"33063", "ab", "123"},
	"33063000ab0123":                  {"33063", "000ab", "0123"},
	"33063-000-AB-0123":               {"33063", "000ab", "0123"},
	"Bordeaux, section AB n° 123":     {"bordeaux", "ab", "123"},
	"Bordeaux section AB no 123":      {"bordeaux", "ab", "123"},
	"Bordeaux · AB\u00a0123":          {"bordeaux", "ab", "123"},
	"parcelle AB 123 à Bordeaux":      {"bordeaux", "ab", "123"},
	"AB 123":                          {"", "ab", "123"},
	"St-Lô N 12":                      {"saint lo", "n", "12"},
	"Vandœuvre-lès-Nancy 0A 7":        {"vandoeuvre les nancy", "0a", "7"},
	"Noyant-Villages 073 AL 104":      {"noyant villages", "073al", "104"},
	"Lyon 4e AV 59":                   {"lyon 4e", "av", "59"},
	"Strasbourg section 64 numéro 1":  {"strasbourg", "64", "1"},
	"67482000640001":                  {"67482", "00064", "0001"},
	"614600000E0012":                  {"61460", "0000e", "0012"},
	"2A004 A 1162":                    {"2a004", "a", "1162"},
	"commune de Laon, section AC n°7": {"laon", "ac", "7"},
}

var otherTexts = []string{"", "Bordeaux", "33063", "2A004", "Paris 18", "Lyon 4e", "12 14", "12 rue des Tilleuls 33000", "Bordeaux AB 0", "Bordeaux AB 12345"}

func TestReferenceIsSplitIntoItsParts(t *testing.T) {
	for text, expected := range referenceCases {
		reference, ok := parseReference(text)
		assert.True(t, ok, text)
		assert.Equal(t, expected, [3]string{reference.commune, reference.section, reference.number}, text)
	}
}

func TestOtherTextIsNotAReference(t *testing.T) {
	for _, text := range otherTexts {
		_, ok := parseReference(text)
		assert.False(t, ok, text)
	}
}

// FuzzParseReference checks that the cadastre would accept the section and number of any parsed reference.
func FuzzParseReference(f *testing.F) {
	for text := range referenceCases {
		f.Add(text)
	}
	for _, text := range otherTexts {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		typed, ok := parseReference(text)
		if !ok {
			return
		}
		reference, err := parcel.NewReference("33063", typed.section, typed.number)
		assert.NoError(t, err)
		assert.Regexp(t, `^(\d{3})?[0-9A-Z]{2}\d{4}$`, reference.Prefix+reference.Section+reference.Number)
	})
}
