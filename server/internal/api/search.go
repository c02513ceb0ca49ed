package api

import (
	"context"

	"lopin/internal/parcel"
	"lopin/internal/provider/commune"
	"lopin/internal/search"
)

type SearchHandlers struct {
	Search *search.Service
}

func (h SearchHandlers) SearchLocations(ctx context.Context, input SearchLocationsRequestObject) (SearchLocationsResponseObject, error) {
	response, err := h.Search.Search(ctx, input.Params.Q, toOptionalPoint(input.Params.Lon, input.Params.Lat))
	if err != nil {
		return nil, err
	}
	return SearchLocations200JSONResponse{Results: convertAll(response.Results, toSearchResult), IsPartial: response.IsPartial}, nil
}

func (h SearchHandlers) SearchCommunes(ctx context.Context, input SearchCommunesRequestObject) (SearchCommunesResponseObject, error) {
	communes, err := h.Search.FindCommunes(ctx, input.Params.Q)
	if err != nil {
		return nil, err
	}
	return SearchCommunes200JSONResponse{Communes: convertAll(communes, toCommune)}, nil
}

func toSearchResult(source search.Result) SearchResult {
	result := SearchResult{Kind: SearchResultKind(source.Kind), ID: source.ID, Title: source.Title, Subtitle: source.Subtitle, Center: source.Center}
	if source.Parcel != nil {
		result.Parcel = new(toDatedParcel(*source.Parcel))
	}
	return result
}

func toCommune(source commune.Commune) Commune {
	return Commune{
		InseeCode:      source.InseeCode,
		Name:           source.Name,
		DepartmentName: parcel.GetDepartmentName(source.InseeCode),
		Postcodes:      append([]string{}, source.Postcodes...),
		Center:         source.Center,
	}
}
