package town

import (
	"cmp"
	"fmt"
	"hash/crc32"
	"math"
	"slices"
	"strconv"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/geo"
	"github.com/peterstace/simplefeatures/geom"

	"lopin/internal/parcel"
)

const (
	sectionSize     = 250
	metresPerDegree = orb.EarthRadius * math.Pi / 180
)

// Parcels of Bordeaux with an unusual shape or record.
const (
	HoledParcelID       parcel.ID = "33063000AB0201"
	MultiPolygonID      parcel.ID = "33063000AB0202"
	ParcelWithoutAreaID parcel.ID = "33063000AB0203"
)

func (t *Town) addCommune(spec communeSpec) {
	plots := generatePlots(uint64(crc32.ChecksumIEEE([]byte(spec.InseeCode))), cmp.Or(spec.radiusM, defaultRadiusM))
	generatedIndex := findCentralPlot(plots, float64(spec.centralAreaM2))
	central := plots[generatedIndex].outline
	central[0].street.name = centralStreetName
	project := spec.newProjection(central)

	centralIndex := (spec.getCentralNumber() - 1) % sectionSize
	plots = rotateItems(plots, generatedIndex, centralIndex)
	houseNumbers := numberHouses(plots, centralIndex)

	t.communes = append(t.communes, spec.Commune)
	t.bounds[spec.InseeCode] = spec.Center.Bound()
	for index, current := range plots {
		id := spec.formatID(index)
		geometry := shapeSpecialCase(id, orb.MultiPolygon{{current.outline.toRing(project)}})
		if spec.border != nil {
			geometry = clip.MultiPolygon(*spec.border, geometry)
		}
		areaM2 := new(int(math.Round(geo.Area(geometry))))
		if *areaM2 < 20 {
			continue
		}
		if id == ParcelWithoutAreaID {
			areaM2 = nil
		}
		added := parcel.New(id, spec.Name, areaM2, geometry)
		t.parcels[spec.InseeCode] = append(t.parcels[spec.InseeCode], added)
		t.parcelsByID[id] = added
		t.bounds[spec.InseeCode] = t.bounds[spec.InseeCode].Union(geometry.Bound())
		t.blockIndexes[id] = current.blockIndex

		if front := current.outline.findFrontage(); front >= 0 {
			address := Address{HouseNumber: houseNumbers[index], Street: current.outline[front].street.name, Point: added.Center}
			if address.Street == centralStreetName && address.HouseNumber == roadHouseNumber {
				address.Point = orb.Round(project(current.getStreetPoint())).(orb.Point)
			}
			t.addresses[spec.InseeCode] = append(t.addresses[spec.InseeCode], address)
		}
	}
}

// newProjection maps metres to degrees so that the central plot has the commune's center and its stated area.
func (s communeSpec) newProjection(central shape) func(geom.XY) orb.Point {
	origin, area := central.measureCentroidAndArea()
	scale := math.Sqrt(float64(s.centralAreaM2)/area) / metresPerDegree
	return func(point geom.XY) orb.Point {
		offset := point.Sub(origin).Scale(scale)
		return orb.Point{s.Center.Lon() + offset.X/math.Cos(s.Center.Lat()*math.Pi/180), s.Center.Lat() + offset.Y}
	}
}

func (s communeSpec) getCentralNumber() int {
	number, _ := strconv.Atoi(s.centralID.Number())
	return number
}

// formatID numbers the plots in sections that follow the central parcel's section.
func (s communeSpec) formatID(index int) parcel.ID {
	prefix, section, sectionIndex := parcel.NoPrefix, []byte(s.centralID.Section()), index/sectionSize
	if s.absorbedPrefix != "" && sectionIndex > 0 {
		prefix = s.absorbedPrefix
		sectionIndex--
	}
	section[1] += byte(sectionIndex)
	number := (s.getCentralNumber()-1)/sectionSize*sectionSize + index%sectionSize + 1
	return parcel.ID(fmt.Sprintf("%s%s%s%04d", s.InseeCode, prefix, section, number))
}

// shapeSpecialCase gives HoledParcelID a courtyard, and runs a path through MultiPolygonID.
func shapeSpecialCase(id parcel.ID, geometry orb.MultiPolygon) orb.MultiPolygon {
	bound := geometry.Bound()
	switch id {
	case HoledParcelID:
		hole := parcel.New(id, "", nil, geometry).Center.Bound().Pad(0.00002).ToRing()
		slices.Reverse(hole)
		return orb.MultiPolygon{{geometry[0][0], hole}}
	case MultiPolygonID:
		south, north := bound, bound
		south.Max[1], north.Min[1] = bound.Center().Lat()-0.00001, bound.Center().Lat()+0.00001
		return slices.Concat(clip.MultiPolygon(south, geometry.Clone()), clip.MultiPolygon(north, geometry.Clone()))
	default:
		return geometry
	}
}
