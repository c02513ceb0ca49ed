// Package search finds parcels, communes and addresses in free text. It never stores or logs that text.
package search

import (
	"context"
	"errors"
	"log/slog"
	"slices"

	"github.com/paulmach/orb"

	"lopin/internal/parcel"
	"lopin/internal/provider/commune"
	"lopin/internal/provider/geocoder"
)

// maxNameMatchCount leaves room for addresses under the communes that match a name.
const maxNameMatchCount = 4

type Service struct {
	Parcels  *parcel.Service
	Communes *commune.Client
	Geocoder *geocoder.Client
}

type Response struct {
	Results []Result
	// IsPartial means that a lookup failed while another found results.
	IsPartial bool
}

// Search returns parcels, then communes, then addresses, favouring those around near when it is set.
// A provider's failure is an error only when the others found nothing.
func (s *Service) Search(ctx context.Context, text string, near *orb.Point) (Response, error) {
	reference, isReference := parseReference(text)
	communeText := text
	if isReference {
		communeText = reference.commune
	}
	query, err := parseCommuneQuery(communeText)
	if err != nil {
		return Response{}, err
	}

	results, err := runInParallel(
		func() ([]Result, error) {
			if isReference {
				return s.findParcels(ctx, reference, query, near)
			}
			return s.suggestCommunes(ctx, query)
		},
		func() ([]Result, error) {
			addresses, err := s.Geocoder.Search(ctx, text, near)
			return convertAll(addresses, newAddressResult), err
		},
	)
	if len(results) == 0 {
		return Response{}, err
	}
	// An unknown Corsican code is a complete response of the commune list.
	isPartial := err != nil && !errors.Is(err, parcel.ErrCorsicanCode)
	if isPartial && ctx.Err() == nil {
		slog.WarnContext(ctx, "search results are partial", "error", err)
	}
	return Response{Results: removeDuplicates(results, func(result Result) string { return result.ID }), IsPartial: isPartial}, nil
}

func (s *Service) suggestCommunes(ctx context.Context, query communeQuery) ([]Result, error) {
	communes, err := s.findCommunes(ctx, query)
	switch {
	case query.code == "":
		// The service also matches single words, and would offer the commune of Rue for "rue Pasteur".
		communes = slices.DeleteFunc(communes, func(found commune.Commune) bool { return !query.matchesName(found) })
		communes = takeFirst(communes, maxNameMatchCount)
	case err == nil:
		communes, err = s.replaceCities(ctx, communes)
	}
	return convertAll(communes, newCommuneResult), err
}
