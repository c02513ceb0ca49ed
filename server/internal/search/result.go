package search

import (
	"strings"

	"github.com/paulmach/orb"

	"lopin/internal/cache"
	"lopin/internal/parcel"
	"lopin/internal/provider/commune"
	"lopin/internal/provider/geocoder"
)

type Kind string

const (
	KindParcel  Kind = "parcel"
	KindAddress Kind = "address"
	KindStreet  Kind = "street"
	KindCommune Kind = "commune"
)

const detailSeparator = " · "

type Result struct {
	Kind     Kind
	ID       string
	Title    string
	Subtitle string
	Center   orb.Point
	// Parcel is set for KindParcel.
	Parcel *cache.Entry[parcel.Parcel]
}

func newParcelResult(entry cache.Entry[parcel.Parcel]) Result {
	found := entry.Value
	return Result{
		Kind:     KindParcel,
		ID:       string(found.ID),
		Title:    found.CommuneName + detailSeparator + found.ID.FormatReference(),
		Subtitle: found.DepartmentName + detailSeparator + string(found.ID),
		Center:   found.Center,
		Parcel:   &entry,
	}
}

func newCommuneResult(found commune.Commune) Result {
	details := []string{parcel.GetDepartmentName(found.InseeCode)}
	if len(found.Postcodes) == 1 {
		details = append(details, found.Postcodes[0])
	}
	return Result{Kind: KindCommune, ID: found.InseeCode, Title: found.Name, Subtitle: strings.Join(details, detailSeparator), Center: found.Center}
}

func newAddressResult(address geocoder.Address) Result {
	if address.Type == geocoder.TypeMunicipality {
		return newCommuneResult(commune.Commune{
			InseeCode: address.InseeCode, Name: address.Name, Postcodes: []string{address.Postcode}, Center: address.Point,
		})
	}
	kind := KindStreet
	if address.Type == geocoder.TypeHouseNumber {
		kind = KindAddress
	}
	return Result{Kind: kind, ID: address.ID, Title: address.Name, Subtitle: address.Postcode + " " + address.CommuneName, Center: address.Point}
}

func convertAll[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
