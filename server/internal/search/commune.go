package search

import (
	"context"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"lopin/internal/parcel"
	"lopin/internal/provider/commune"
)

const minNameLength = 2

var (
	codePattern = regexp.MustCompile(`\b(?:` + codeExpression + `)\b`)
	// formerCorsicanCodePattern matches the INSEE codes from before 1976 that are not postcodes: 20001 to 20099, except 20090.
	formerCorsicanCodePattern = regexp.MustCompile(`^200(0[1-9]|[1-8]\d|9[1-9])$`)
	arrondissementPattern     = regexp.MustCompile(`^([a-z]+) ?(\d{1,2}) ?(?:e|er|eme)?(?: arr[a-z]*)?$`)
)

// communeQuery is a postcode or an INSEE code, a normalized name, or both.
type communeQuery struct {
	code string
	name string
}

// parseCommuneQuery refuses a code that can only be a former Corsican INSEE code.
func parseCommuneQuery(text string) (communeQuery, error) {
	text = normalizeText(text)
	if match := arrondissementPattern.FindStringSubmatch(text); match != nil {
		number, _ := strconv.Atoi(match[2])
		if code, ok := commune.FindArrondissementCode(match[1], number); ok {
			return communeQuery{code: code, name: match[1]}, nil
		}
	}
	// A postcode is often written "33 000".
	if compact := strings.ReplaceAll(text, " ", ""); codePattern.FindString(compact) == compact {
		text = compact
	}
	code := codePattern.FindString(text)
	query := communeQuery{code: strings.ToUpper(code), name: normalizeText(strings.Replace(text, code, "", 1))}
	if query.name == "" && formerCorsicanCodePattern.MatchString(code) {
		return query, parcel.NewCorsicanCodeError(code)
	}
	return query, nil
}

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

func (q communeQuery) matchesName(found commune.Commune) bool {
	return hasWordPrefix(normalizeText(found.Name), q.name)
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
