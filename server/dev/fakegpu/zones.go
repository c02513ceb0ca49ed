package fakegpu

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"

	"lopin/internal/parcel"
)

// Parcels of Bordeaux with an unusual zoning.
const (
	// SplitParcelID is urban in the west and natural in the east.
	SplitParcelID parcel.ID = "33063000AB0130"
	// gardenParcelID is a natural zone that only touches its neighbour 33063000AB0123.
	gardenParcelID parcel.ID = "33063000AB0124"
	// RefusedOutlineParcelID gets a 500 for its outline and a 200 for a point.
	RefusedOutlineParcelID parcel.ID = "33063000AB0140"
)

const (
	nationalRulesCommune = "05061"
	regulationURL        = "https://urbanisme.example/reglement.pdf"
	// talenceBorderLatitude keeps the zones of Talence from overlapping those of Bordeaux, as its parcels do.
	talenceBorderLatitude = 44.8325
)

type zone struct {
	code, label, zoneType string
}

var (
	townHouses   = zone{"UM6", "Zone urbaine, maisons de ville", "U"}
	townCenter   = zone{"UA", "Centre ancien", "U"}
	suburb       = zone{"UB", "Zone urbaine pavillonnaire", "U"}
	garden       = zone{"Ng", "Espaces naturels, parcs et jardins", "N"}
	farmland     = zone{"A", "Zone agricole", "A"}
	futureUrban  = zone{"1AU", "Zone à urbaniser à court terme", "AUc"}
	futureClosed = zone{"2AU", "Zone à urbaniser à long terme", "AUs"}
	openSector   = zone{"ZC", "Secteur ouvert à la construction", "01"}
)

var defaultZones = []zone{suburb, townCenter, suburb, futureUrban, suburb, farmland, townCenter, garden}

// zonesByCommune gives the zones that the street blocks take in turn. The central block takes the first.
var zonesByCommune = map[string][]zone{
	"33063": {
		townHouses, townHouses, {"UP1", "Ville de pierre, secteur patrimonial", "U"}, townHouses, townHouses, futureUrban,
		townHouses, townHouses, {"US7", "Zone urbaine d’activités économiques", "U"}, townHouses, townHouses, garden, townHouses,
	},
	"01290":              {farmland, farmland, suburb, farmland, futureClosed, {"Nh", "Hameau en zone naturelle", "Nh"}},
	"48092":              {openSector, {"ZnC", "Secteur non ouvert à la construction", "03"}, openSector, {"ZCa", "Secteur réservé aux activités", "02"}},
	nationalRulesCommune: {},
	"49228":              {},
}

// area is the part of a zone that lies on one parcel.
type area struct {
	zone
	shape orb.MultiPolygon
}

func (s *Server) listAreas(target parcel.Parcel) []area {
	if changed, ok := s.changedZones.Load(target.ID); ok {
		return []area{{changed.(zone), target.Geometry}}
	}
	switch target.ID {
	case gardenParcelID:
		return []area{{garden, target.Geometry}}
	case SplitParcelID:
		west, east := target.Geometry.Bound(), target.Geometry.Bound()
		west.Max[0] = west.Left() + 0.6*(west.Right()-west.Left())
		east.Min[0] = west.Right()
		return []area{{townHouses, clipShape(west, target.Geometry)}, {garden, clipShape(east, target.Geometry)}}
	}

	inseeCode := target.ID.InseeCode()
	zones, ok := zonesByCommune[inseeCode]
	if !ok {
		zones = defaultZones
	}
	shape := target.Geometry
	if inseeCode == "33522" {
		shape = clipShape(orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, talenceBorderLatitude}}, shape)
	}
	if len(zones) == 0 || len(shape) == 0 {
		return nil
	}
	offset := s.town.GetBlockIndex(target.ID) - s.town.GetBlockIndex(s.town.GetCentralParcelID(inseeCode))
	return []area{{zones[max(offset, -offset)%len(zones)], shape}}
}

// clipShape copies shape, which clip would modify.
func clipShape(bound orb.Bound, shape orb.MultiPolygon) orb.MultiPolygon {
	return clip.MultiPolygon(bound, shape.Clone())
}
