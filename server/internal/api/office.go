package api

import (
	"context"

	"lopin/internal/office"
)

type OfficeHandlers struct {
	Offices *office.Service
}

func (h OfficeHandlers) ListOffices(ctx context.Context, input ListOfficesRequestObject) (ListOfficesResponseObject, error) {
	offices, err := h.Offices.List(ctx, input.Params.Insee, toOptionalPoint(input.Params.Lon, input.Params.Lat))
	if err != nil {
		return nil, err
	}
	return ListOffices200JSONResponse{Offices: convertAll(offices, toOffice)}, nil
}

func toOffice(source office.Office) Office {
	return Office{
		ID:            source.ID,
		Name:          source.Name,
		AcceptsEmail:  source.Email != "",
		PostalAddress: source.PostalAddress,
		Phone:         omitZero(source.Phone),
	}
}
