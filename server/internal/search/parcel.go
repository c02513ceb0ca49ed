package search

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"lopin/internal/parcel"
	"lopin/internal/provider/commune"
)

// maxCandidateCount bounds the cadastre calls for a name that several communes share, or for a rural postcode.
const maxCandidateCount = 8

// findParcels looks reference up in each commune that query can mean.
func (s *Service) findParcels(ctx context.Context, reference typedReference, query communeQuery, near *orb.Point) ([]Result, error) {
	findIn := func(inseeCode string) ([]Result, error) {
		normalized, err := parcel.NewReference(inseeCode, reference.section, reference.number)
		if err != nil {
			return nil, err
		}
		entries, err := s.Parcels.Find(ctx, normalized)
		return convertAll(entries, newParcelResult), err
	}
	directCode := query.getDirectInseeCode()
	if reference.isID && directCode != "" {
		return findIn(directCode)
	}
	return runInParallel(
		func() ([]Result, error) {
			if directCode == "" {
				return nil, nil
			}
			return findIn(directCode)
		},
		func() ([]Result, error) {
			candidates, communeErr := s.findCandidateCommunes(ctx, query, near)
			codes := slices.DeleteFunc(convertAll(candidates, getInseeCode), func(code string) bool { return code == directCode })
			results, err := collectInParallel(takeFirst(codes, maxCandidateCount), findIn)
			return results, errors.Join(communeErr, err)
		},
	)
}

// findCandidateCommunes returns the communes that query names, nearest first, or the commune at near for an empty query.
func (s *Service) findCandidateCommunes(ctx context.Context, query communeQuery, near *orb.Point) ([]commune.Commune, error) {
	if query == (communeQuery{}) && near != nil {
		communes, err := s.Communes.FindAt(ctx, *near)
		return removeCitiesOfArrondissements(communes), err
	}
	communes, err := s.findCommunes(ctx, query)
	// A loose match would offer a parcel of another commune, so a name must match in full, or else by its start.
	candidates := slices.DeleteFunc(slices.Clone(communes), func(found commune.Commune) bool { return normalizeText(found.Name) != query.name })
	if len(candidates) == 0 {
		candidates = slices.DeleteFunc(communes, func(found commune.Commune) bool { return !query.matchesName(found) })
	}
	if near != nil {
		slices.SortStableFunc(candidates, func(a, b commune.Commune) int {
			return cmp.Compare(geo.Distance(a.Center, *near), geo.Distance(b.Center, *near))
		})
	}
	return candidates, err
}
