package parcel

import (
	"strings"
	"unicode"
)

// ID is the 14-character cadastral ID: INSEE code (5), prefix (3), section (2) and number (4), zero-padded.
// In Paris, Lyon and Marseille the INSEE code is that of the arrondissement.
type ID string

// NoPrefix is the prefix of parcels outside absorbed communes and districts.
const NoPrefix = "000"

func (id ID) InseeCode() string { return string(id[:5]) }
func (id ID) Prefix() string    { return string(id[5:8]) }
func (id ID) Section() string   { return string(id[8:10]) }
func (id ID) Number() string    { return string(id[10:]) }

// DepartmentCode has three characters overseas and two elsewhere.
func (id ID) DepartmentCode() string { return GetDepartmentCode(id.InseeCode()) }

// FormatSection returns "AB", or "073 AL" with a prefix.
func (id ID) FormatSection() string {
	return id.prependPrefix(strings.TrimPrefix(id.Section(), "0"))
}

// FormatNumber returns the number without its padding.
func (id ID) FormatNumber() string {
	return strings.TrimLeft(string(id[10:13]), "0") + string(id[13:])
}

// FormatReference returns the reference that people read, such as "AB 123".
// A numeric section is labelled, because "64 1" reads as one number. The app's formatParcelReference gives the same text.
func (id ID) FormatReference() string {
	section := strings.TrimPrefix(id.Section(), "0")
	if strings.ContainsFunc(section, unicode.IsLetter) {
		return id.prependPrefix(section + " " + id.FormatNumber())
	}
	return id.prependPrefix("section " + section + " n° " + id.FormatNumber())
}

func (id ID) prependPrefix(text string) string {
	if id.Prefix() == NoPrefix {
		return text
	}
	return id.Prefix() + " " + text
}
