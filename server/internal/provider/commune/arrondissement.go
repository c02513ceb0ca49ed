package commune

import (
	"fmt"
	"strconv"
	"strings"
)

// city is a commune whose arrondissements have INSEE codes of their own.
type city struct {
	name      string
	code      string
	firstCode int
	count     int
}

var cities = []city{
	{name: "Paris", code: "75056", firstCode: 75101, count: 20},
	{name: "Lyon", code: "69123", firstCode: 69381, count: 9},
	{name: "Marseille", code: "13055", firstCode: 13201, count: 16},
}

// Arrondissement is a district of Paris, Lyon or Marseille.
type Arrondissement struct {
	CityCode string
	Name     string
}

// FindArrondissement reports whether inseeCode is that of an arrondissement.
func FindArrondissement(inseeCode string) (Arrondissement, bool) {
	code, _ := strconv.Atoi(inseeCode)
	for _, city := range cities {
		number := code - city.firstCode + 1
		if number < 1 || number > city.count {
			continue
		}
		suffix := "e"
		if number == 1 {
			suffix = "er"
		}
		return Arrondissement{CityCode: city.code, Name: fmt.Sprintf("%s %d%s Arrondissement", city.name, number, suffix)}, true
	}
	return Arrondissement{}, false
}

// FindArrondissementCode returns the INSEE code of the numbered arrondissement of cityName, in any case.
func FindArrondissementCode(cityName string, number int) (string, bool) {
	for _, city := range cities {
		if strings.EqualFold(city.name, cityName) && number >= 1 && number <= city.count {
			return strconv.Itoa(city.firstCode + number - 1), true
		}
	}
	return "", false
}

// HasArrondissements reports whether inseeCode is that of Paris, Lyon or Marseille as a whole.
func HasArrondissements(inseeCode string) bool {
	for _, city := range cities {
		if city.code == inseeCode {
			return true
		}
	}
	return false
}
