// Package town generates the synthetic cadastre that the fake providers share. Every run gives the same data.
package town

import (
	"context"
	"slices"
	"sync"

	"github.com/paulmach/orb"

	"lopin/internal/apperror"
	"lopin/internal/parcel"
)

type Commune struct {
	InseeCode string
	Name      string
	Postcode  string
	Center    orb.Point
	// CityCode and CityName are set for an arrondissement.
	CityCode string
	CityName string
}

type Address struct {
	HouseNumber int
	Street      string
	Point       orb.Point
}

// Town is read-only, and safe for concurrent use.
type Town struct {
	communes     []Commune
	parcels      map[string][]parcel.Parcel
	addresses    map[string][]Address
	parcelsByID  map[parcel.ID]parcel.Parcel
	blockIndexes map[parcel.ID]int
	// bounds encloses the parcels of each commune.
	bounds map[string]orb.Bound
}

var generateOnce = sync.OnceValue(func() *Town {
	town := &Town{
		parcels:      map[string][]parcel.Parcel{},
		addresses:    map[string][]Address{},
		parcelsByID:  map[parcel.ID]parcel.Parcel{},
		blockIndexes: map[parcel.ID]int{},
		bounds:       map[string]orb.Bound{},
	}
	for _, spec := range communeSpecs {
		town.addCommune(spec)
	}
	return town
})

// New returns the town, which is generated once for the process.
func New() *Town { return generateOnce() }

func (t *Town) Communes() []Commune { return t.communes }

// Parcels returns the parcels of a commune, by section and number.
func (t *Town) Parcels(inseeCode string) []parcel.Parcel { return t.parcels[inseeCode] }

// ListParcelsInBound returns the parcels of any commune whose bounding box intersects bound.
func (t *Town) ListParcelsInBound(bound orb.Bound) []parcel.Parcel {
	var parcels []parcel.Parcel
	for _, commune := range t.communes {
		if !t.bounds[commune.InseeCode].Intersects(bound) {
			continue
		}
		for _, candidate := range t.parcels[commune.InseeCode] {
			if candidate.Geometry.Bound().Intersects(bound) {
				parcels = append(parcels, candidate)
			}
		}
	}
	return parcels
}

func (t *Town) Addresses(inseeCode string) []Address { return t.addresses[inseeCode] }

// Get implements parcel.Getter.
func (t *Town) Get(_ context.Context, id parcel.ID) (parcel.Parcel, error) {
	found, ok := t.parcelsByID[id]
	if !ok {
		return found, apperror.ErrNotFound
	}
	return found, nil
}

// GetCentralParcelID returns the parcel at the Center of a commune.
func (t *Town) GetCentralParcelID(inseeCode string) parcel.ID {
	index := slices.IndexFunc(communeSpecs, func(spec communeSpec) bool { return spec.InseeCode == inseeCode })
	return communeSpecs[index].centralID
}

// GetBlockIndex is equal for the parcels of one street block, and unique within a commune.
func (t *Town) GetBlockIndex(id parcel.ID) int { return t.blockIndexes[id] }
