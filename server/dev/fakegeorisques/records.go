package fakegeorisques

import (
	"github.com/paulmach/orb"

	"lopin/internal/parcel"
)

// profile holds the risks of one commune.
type profile struct {
	// clayCode is empty outside every exposure zone.
	clayCode     string
	listsFlood   bool
	hasTerritory bool
	// planModel is empty without a prevention plan.
	planModel string
	// planZoneCode is empty for a plan that is not digitized.
	planZoneCode string
}

var profiles = map[string]profile{
	"33063": {clayCode: "2"},
	"33522": {clayCode: "3"},
	"01053": {clayCode: "1", listsFlood: true, hasTerritory: true},
	"01290": {clayCode: "3"},
	"02408": {clayCode: "2", listsFlood: true},
	"05061": {clayCode: "2", listsFlood: true, planModel: "PPRN-Multi"},
	"48092": {clayCode: "1", listsFlood: true, hasTerritory: true, planModel: "PPRN-I", planZoneCode: "03"},
	"67482": {clayCode: "1", listsFlood: true, hasTerritory: true, planModel: "PPRN-I", planZoneCode: "02"},
	// The flood records of Lyon are filed under the city, not the arrondissement.
	"69384": {clayCode: "1"},
	"69123": {listsFlood: true, hasTerritory: true},
	"49228": {},
	"2A004": {clayCode: "1", listsFlood: true, planModel: "PPRN-L", planZoneCode: "07"},
	"13100": {clayCode: "2", planModel: "PPRN-S", planZoneCode: "02"},
	"13001": {clayCode: "3", listsFlood: true, hasTerritory: true},
}

// listScenarioCodes floods the east of Bordeaux, more often toward the river.
func listScenarioCodes(inseeCode string, point orb.Point) []string {
	var codes []string
	for index, westLongitude := range []float64{-0.5725, -0.5745, -0.576} {
		if inseeCode == "33063" && point.Lon() > westLongitude {
			codes = append(codes, []string{"01For", "02Moy", "04Fai"}[index])
		}
	}
	return codes
}

type site struct {
	register string
	parcelID parcel.ID
	status   string
	// isPoint puts the site at the parcel's center. Otherwise it has the parcel's outline.
	isPoint bool
}

var sites = []site{
	{register: "casias", parcelID: "33063000AB0126", status: "En arrêt", isPoint: true},
	{register: "conclusions_sis", parcelID: "33063000AB0060"},
	{register: "conclusions_sup", parcelID: "33063000AC0100"},
	{register: "instructions", parcelID: "33063000AD0100", status: "Clôturée"},
	{register: "instructions", parcelID: "33063000AB0180", status: "En cours", isPoint: true},
	{register: "instructions", parcelID: "67482000640001", status: "En cours"},
	{register: "casias", parcelID: "69384000AV0059", status: "Indéterminé", isPoint: true},
}
