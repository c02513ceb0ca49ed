// Package commune reads the list of communes from geo.api.gouv.fr.
package commune

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"github.com/paulmach/orb"

	"lopin/internal/provider"
)

const DefaultURL = "https://geo.api.gouv.fr"

const (
	// nameLimit leaves room for the 20 arrondissements of Paris.
	nameLimit = 30
	// timeout leaves time for the cadastre call that can follow.
	timeout = 4 * time.Second
)

// Commune is a commune or an arrondissement.
type Commune struct {
	InseeCode string
	Name      string
	Postcodes []string
	Center    orb.Point
}

type Client struct {
	http *provider.Client
}

func NewClient(baseURL string, transport http.RoundTripper) *Client {
	return &Client{http: provider.NewClient(provider.Config{
		Name: "communes", BaseURL: baseURL, Transport: transport, RequestsPerSecond: 40, Timeout: timeout,
	})}
}

// FindByName matches loosely, and ranks populous communes first.
func (c *Client) FindByName(ctx context.Context, name string) ([]Commune, error) {
	return c.listCommunes(ctx, url.Values{"nom": {name}, "boost": {"population"}, "limit": {strconv.Itoa(nameLimit)}})
}

func (c *Client) FindByCode(ctx context.Context, inseeCode string) ([]Commune, error) {
	return c.listCommunes(ctx, url.Values{"code": {inseeCode}})
}

func (c *Client) FindByPostcode(ctx context.Context, postcode string) ([]Commune, error) {
	return c.listCommunes(ctx, url.Values{"codePostal": {postcode}})
}

// FindAt returns the commune that contains point, and its arrondissement if it has any.
func (c *Client) FindAt(ctx context.Context, point orb.Point) ([]Commune, error) {
	query := provider.NewPointQuery(point)
	// The service ignores a position that it finds invalid, and would list every commune.
	query.Set("limit", "2")
	return c.listCommunes(ctx, query)
}

// ListArrondissements takes the code of Paris, Lyon or Marseille.
func (c *Client) ListArrondissements(ctx context.Context, cityCode string) ([]Commune, error) {
	return c.listCommunes(ctx, url.Values{"codeDepartement": {cityCode[:2]}, "type": {"arrondissement-municipal"}})
}

func (c *Client) listCommunes(ctx context.Context, query url.Values) ([]Commune, error) {
	if !query.Has("type") {
		query.Set("type", "commune-actuelle,arrondissement-municipal")
	}
	query.Set("fields", "nom,code,codesPostaux,centre")
	var records []struct {
		Name      string   `json:"nom"`
		Code      string   `json:"code"`
		Postcodes []string `json:"codesPostaux"`
		Center    struct {
			Coordinates orb.Point `json:"coordinates"`
		} `json:"centre"`
	}
	if err := c.http.GetJSON(ctx, "/communes", query, &records); err != nil {
		return nil, err
	}
	if records == nil {
		return nil, c.http.WrapFailure(errors.New("response is not an array"))
	}
	communes := make([]Commune, len(records))
	for index, record := range records {
		if record.Code == "" {
			return nil, c.http.WrapFailure(errors.New("commune without a code"))
		}
		communes[index] = Commune{InseeCode: record.Code, Name: record.Name, Postcodes: record.Postcodes, Center: record.Center.Coordinates}
	}
	return communes, nil
}
