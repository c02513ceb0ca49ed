// Package geocoder finds addresses with the Géoplateforme geocoder.
package geocoder

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"
	"unicode"

	"github.com/paulmach/orb"

	"lopin/internal/provider"
)

const DefaultURL = "https://data.geopf.fr/geocodage"

const (
	minQueryLength = 3
	maxQueryLength = 200
	resultLimit    = 8
)

// Values of Address.Type, besides "street" and "locality".
const (
	TypeHouseNumber  = "housenumber"
	TypeMunicipality = "municipality"
)

type Address struct {
	ID   string `json:"id"`
	Type string `json:"type"`
	// Name is the address without its commune, such as "12 Rue des Tilleuls".
	Name        string `json:"name"`
	HouseNumber string `json:"housenumber"`
	Street      string `json:"street"`
	Postcode    string `json:"postcode"`
	InseeCode   string `json:"citycode"`
	CommuneName string `json:"city"`
	// DistanceM is set by FindNearest.
	DistanceM float64   `json:"distance"`
	Point     orb.Point `json:"-"`
}

type Client struct {
	http *provider.Client
}

func NewClient(baseURL string, transport http.RoundTripper) *Client {
	return &Client{http: provider.NewClient(provider.Config{
		Name: "geocoder", BaseURL: baseURL, Transport: transport, RequestsPerSecond: 40, Timeout: 4 * time.Second,
	})}
}

// Search returns the best matches for text, favouring those around near when it is set.
// The service refuses short text and a leading symbol: the symbol is dropped, and short text matches nothing.
func (c *Client) Search(ctx context.Context, text string, near *orb.Point) ([]Address, error) {
	characters := []rune(strings.TrimFunc(text, func(r rune) bool { return !unicode.IsLetter(r) && !unicode.IsDigit(r) }))
	if len(characters) < minQueryLength {
		return nil, nil
	}
	query := url.Values{}
	if near != nil {
		query = provider.NewPointQuery(*near)
	}
	query.Set("q", string(characters[:min(len(characters), maxQueryLength)]))
	return c.listAddresses(ctx, "/search", query)
}

// FindNearest returns the addresses around point, nearest first.
func (c *Client) FindNearest(ctx context.Context, point orb.Point) ([]Address, error) {
	return c.listAddresses(ctx, "/reverse", provider.NewPointQuery(point))
}

func (c *Client) listAddresses(ctx context.Context, path string, query url.Values) ([]Address, error) {
	query.Set("index", "address")
	query.Set("limit", strconv.Itoa(resultLimit))
	var collection struct {
		Features []struct {
			Geometry struct {
				Coordinates orb.Point `json:"coordinates"`
			} `json:"geometry"`
			Properties Address `json:"properties"`
		} `json:"features"`
	}
	if err := c.http.GetJSON(ctx, path, query, &collection); err != nil {
		return nil, err
	}
	if collection.Features == nil {
		return nil, c.http.WrapFailure(errors.New("response has no features member"))
	}
	addresses := make([]Address, len(collection.Features))
	for index, feature := range collection.Features {
		if feature.Properties == (Address{}) {
			return nil, c.http.WrapFailure(errors.New("feature without properties"))
		}
		addresses[index] = feature.Properties
		addresses[index].Point = feature.Geometry.Coordinates
	}
	return addresses, nil
}
