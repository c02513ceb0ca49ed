package town

import (
	"github.com/paulmach/orb"

	"lopin/internal/parcel"
)

// communeSpec describes a commune around its central parcel, which lies at Center.
type communeSpec struct {
	Commune
	centralID     parcel.ID
	centralAreaM2 int
	// radiusM defaults to defaultRadiusM.
	radiusM float64
	// absorbedPrefix repeats the first section under the prefix of an absorbed commune.
	absorbedPrefix string
	// border, when set, cuts the commune off.
	border *orb.Bound
}

const defaultRadiusM = 350

func newCommune(inseeCode, name, postcode string, longitude, latitude float64) Commune {
	return Commune{InseeCode: inseeCode, Name: name, Postcode: postcode, Center: orb.Point{longitude, latitude}}
}

var communeSpecs = []communeSpec{
	{
		Commune:   newCommune("33063", "Bordeaux", "33000", -0.5792, 44.8378),
		centralID: "33063000AB0123", centralAreaM2: 642, radiusM: 750,
		border: &orb.Bound{Min: orb.Point{-1, 44.8325}, Max: orb.Point{0, 45}},
	},
	// Talence is moved next to Bordeaux, and their borders overlap by 9 m, as separately surveyed sheets can.
	{
		Commune:   newCommune("33522", "Talence", "33400", -0.5792, 44.8305),
		centralID: "33522000AE0020", centralAreaM2: 590,
		border: &orb.Bound{Min: orb.Point{-1, 44}, Max: orb.Point{0, 44.83258}},
	},
	{Commune: newCommune("01053", "Bourg-en-Bresse", "01000", 5.2255, 46.2052), centralID: "01053000AD0048", centralAreaM2: 518},
	{Commune: newCommune("01290", "Pérouges", "01800", 5.1795, 45.9036), centralID: "012900000B0712", centralAreaM2: 734},
	{Commune: newCommune("02408", "Laon", "02000", 3.6244, 49.5641), centralID: "02408000AC0007", centralAreaM2: 455},
	{Commune: newCommune("05061", "Gap", "05000", 6.0794, 44.5594), centralID: "05061000AB0012", centralAreaM2: 610},
	{Commune: newCommune("48092", "Marvejols", "48100", 3.2903, 44.5531), centralID: "480920000A0315", centralAreaM2: 681},
	{Commune: newCommune("67482", "Strasbourg", "67000", 7.7521, 48.5734), centralID: "67482000640001", centralAreaM2: 497},
	{
		Commune: Commune{
			InseeCode: "69384", Name: "Lyon 4e Arrondissement", Postcode: "69004", Center: orb.Point{4.8272, 45.7786},
			CityCode: "69123", CityName: "Lyon",
		},
		centralID: "69384000AV0059", centralAreaM2: 576,
	},
	{
		Commune:   newCommune("49228", "Noyant-Villages", "49490", 0.1161, 47.5122),
		centralID: "49228000AL0104", centralAreaM2: 705, absorbedPrefix: "073",
	},
	{Commune: newCommune("2A004", "Ajaccio", "20000", 8.7312, 41.9267), centralID: "2A0040000A1162", centralAreaM2: 560},
	{Commune: newCommune("13100", "Saint-Rémy-de-Provence", "13210", 4.8317, 43.7886), centralID: "13100000BI0078", centralAreaM2: 748},
	{Commune: newCommune("13001", "Aix-en-Provence", "13100", 5.4474, 43.5297), centralID: "13001000BI0078", centralAreaM2: 512},
}
