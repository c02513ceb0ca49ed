// Package directory reads land-tax offices from the national directory of public services (DILA).
package directory

import (
	"context"
	"net/http"
	"net/url"
	"time"

	"lopin/internal/provider"
)

const (
	DefaultURL = "https://api-lannuaire.service-public.gouv.fr/api/explore/v2.1/catalog/datasets"

	serviceType = "centre_impots_fonciers"
)

type Client struct {
	http *provider.Client
}

func NewClient(baseURL string, transport http.RoundTripper) *Client {
	return &Client{http: provider.NewClient(provider.Config{
		Name:              "directory",
		BaseURL:           baseURL,
		Transport:         transport,
		RequestsPerSecond: 5,
		Timeout:           5 * time.Minute,
		MaxResponseBytes:  64 << 20,
	})}
}

// ListOffices returns every land-tax office.
func (c *Client) ListOffices(ctx context.Context) ([]Office, error) {
	var records []officeRecord
	// Unlike /records, an export has no row limit.
	err := c.http.GetJSON(ctx, "/api-lannuaire-administration/exports/json", url.Values{
		"where": {`pivot like "` + serviceType + `"`},
	}, &records)
	if err != nil {
		return nil, err
	}
	var offices []Office
	for _, record := range records {
		// The "like" operator is approximate.
		if record.isLandTaxOffice() {
			offices = append(offices, record.toOffice())
		}
	}
	return offices, nil
}

// ListOfficeIDsByCommune returns the IDs of the competent offices, by INSEE code.
func (c *Client) ListOfficeIDsByCommune(ctx context.Context) (map[string][]string, error) {
	var records []competenceRecord
	err := c.http.GetJSON(ctx, "/api-lannuaire-administration-locale-competence-geographique/exports/json", url.Values{
		"where": {`code_type_service_local="` + serviceType + `"`},
	}, &records)
	if err != nil {
		return nil, err
	}
	officeIDs := map[string][]string{}
	for _, record := range records {
		if record.ServiceType == serviceType {
			officeIDs[record.InseeCode] = append(officeIDs[record.InseeCode], record.OfficeIDs...)
		}
	}
	return officeIDs, nil
}
