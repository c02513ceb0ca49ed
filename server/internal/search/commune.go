package search

import (
	"context"
	"slices"
	"strings"

	"lopin/internal/parcel"
	"lopin/internal/provider/commune"
)

const minNameLength = 2

// FindCommunes finds communes by name, postcode or INSEE code. Paris, Lyon and Marseille give their arrondissements.
func (s *Service) FindCommunes(ctx context.Context, text string) ([]commune.Commune, error) {
	query, err := parseCommuneQuery(text)
	if err != nil {
		return nil, err
	}
	communes, err := s.findCommunes(ctx, query)
	// Without communes, a failure would read as "nothing matches".
	if len(communes) == 0 {
		return nil, err
	}
	return s.replaceCities(ctx, communes)
}

// findCommunes can return communes together with an error, when one of its lookups failed.
func (s *Service) findCommunes(ctx context.Context, query communeQuery) ([]commune.Commune, error) {
	var communes []commune.Commune
	var err error
	switch {
	case strings.ContainsAny(query.name, "0123456789"):
		// No commune has a digit in its name, so this is an address.
	case query.code != "":
		communes, err = s.findCommunesByCode(ctx, query.code)
		communes = slices.DeleteFunc(communes, func(found commune.Commune) bool { return !query.matchesName(found) })
	case len(query.name) >= minNameLength:
		communes, err = s.Communes.FindByName(ctx, query.name)
	}
	return communes, err
}

// findCommunesByCode reads code both as an INSEE code and as a postcode, since many codes are both.
func (s *Service) findCommunesByCode(ctx context.Context, code string) ([]commune.Commune, error) {
	communes, err := runInParallel(
		func() ([]commune.Commune, error) { return s.Communes.FindByCode(ctx, code) },
		func() ([]commune.Commune, error) {
			found, err := s.Communes.FindByPostcode(ctx, code)
			return removeCitiesOfArrondissements(found), err
		},
	)
	if err == nil && len(communes) == 0 && strings.HasPrefix(code, "20") {
		return nil, parcel.NewCorsicanCodeError(code)
	}
	return removeDuplicates(communes, getInseeCode), err
}

// replaceCities puts the arrondissements of Paris, Lyon and Marseille in place of each city.
func (s *Service) replaceCities(ctx context.Context, communes []commune.Commune) ([]commune.Commune, error) {
	replaced, err := collectInParallel(communes, func(found commune.Commune) ([]commune.Commune, error) {
		if commune.HasArrondissements(found.InseeCode) {
			return s.Communes.ListArrondissements(ctx, found.InseeCode)
		}
		return []commune.Commune{found}, nil
	})
	return removeDuplicates(replaced, getInseeCode), err
}

func removeCitiesOfArrondissements(communes []commune.Commune) []commune.Commune {
	isCovered := map[string]bool{}
	for _, found := range communes {
		if arrondissement, ok := commune.FindArrondissement(found.InseeCode); ok {
			isCovered[arrondissement.CityCode] = true
		}
	}
	return slices.DeleteFunc(communes, func(found commune.Commune) bool { return isCovered[found.InseeCode] })
}

func getInseeCode(found commune.Commune) string { return found.InseeCode }
