package parcel

import (
	"context"
	"slices"
	"strings"

	"lopin/internal/provider/geocoder"
)

// maxAddressDistanceM is the distance from a parcel's center beyond which an address does not help to identify it.
const maxAddressDistanceM = 250

// streetTypes are common nouns, written in lower case after a house number, unlike the name of a hamlet.
var streetTypes = []string{
	"allée", "avenue", "boulevard", "chemin", "cité", "cours", "impasse", "lotissement",
	"passage", "place", "quai", "résidence", "route", "rue", "ruelle", "sentier", "square", "voie",
}

// GetNearestAddress returns the nearest address in the parcel's commune, such as "12 rue des Tilleuls", or "".
func (s *Service) GetNearestAddress(ctx context.Context, id ID) (string, error) {
	entry, err := s.addresses.Get(ctx, string(id), func(ctx context.Context) (string, error) {
		found, err := s.Get(ctx, id)
		if err != nil {
			return "", err
		}
		addresses, err := s.geocoder.FindNearest(ctx, found.Center)
		for _, address := range addresses {
			if address.InseeCode == id.InseeCode() && address.DistanceM <= maxAddressDistanceM && address.Type != geocoder.TypeMunicipality {
				return formatAddress(address), nil
			}
		}
		return "", err
	})
	return entry.Value, err
}

func formatAddress(address geocoder.Address) string {
	streetType, rest, _ := strings.Cut(address.Street, " ")
	streetType = strings.ToLower(streetType)
	if address.HouseNumber == "" || !slices.Contains(streetTypes, streetType) {
		return address.Name
	}
	return strings.TrimSpace(address.HouseNumber + " " + streetType + " " + rest)
}
