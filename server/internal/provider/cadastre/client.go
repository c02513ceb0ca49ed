// Package cadastre reads parcels from the cadastre module of API Carto.
package cadastre

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"strconv"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"

	"lopin/internal/provider"
	"lopin/internal/provider/commune"
)

const DefaultURL = "https://apicarto.ign.fr/api"

// maxFeatureCount stops a response that ignored its filter from paging through the whole country.
const maxFeatureCount = 10_000

// Reference holds the zero-padded parts of a parcel ID. An empty Prefix matches every prefix,
// and the InseeCode of Paris, Lyon or Marseille matches every arrondissement.
type Reference struct {
	InseeCode string
	Prefix    string
	Section   string
	Number    string
}

type Client struct {
	http *provider.Client
}

func NewClient(baseURL string, transport http.RoundTripper) *Client {
	// The WFS behind API Carto allows 30 requests per second.
	return &Client{http: provider.NewClient(provider.Config{
		Name: "cadastre", BaseURL: baseURL, Transport: transport, RequestsPerSecond: 25,
	})}
}

func (c *Client) FindByReference(ctx context.Context, reference Reference) ([]Feature, error) {
	query := url.Values{"code_insee": {reference.InseeCode}, "section": {reference.Section}, "numero": {reference.Number}}
	if arrondissement, ok := commune.FindArrondissement(reference.InseeCode); ok {
		query.Set("code_insee", arrondissement.CityCode)
		query.Set("code_arr", reference.InseeCode[2:])
	}
	if reference.Prefix != "" {
		query.Set("com_abs", reference.Prefix)
	}
	// An unreadable match would otherwise read as "no such parcel".
	return c.listFeatures(ctx, query, 0)
}

// FindInBound returns every parcel that intersects bound, unclipped.
func (c *Client) FindInBound(ctx context.Context, bound orb.Bound) ([]Feature, error) {
	geometry, err := geojson.NewGeometry(bound.ToPolygon()).MarshalJSON()
	if err != nil {
		return nil, fmt.Errorf("encode bound: %w", err)
	}
	// One bad feature does not fail a tile. Several, and no good one, mean that the format has changed.
	return c.listFeatures(ctx, url.Values{"geom": {string(geometry)}}, 1)
}

// listFeatures reads every page, and fails rather than return part of them. It skips unreadable features,
// and fails when there are more than maxUnreadableCount of them and no readable one.
func (c *Client) listFeatures(ctx context.Context, query url.Values, maxUnreadableCount int) ([]Feature, error) {
	var features []Feature
	isListed := map[string]bool{}
	for offset := 0; ; {
		query.Set("_start", strconv.Itoa(offset))
		var page struct {
			Features     []json.RawMessage `json:"features"`
			MatchedCount int               `json:"numberMatched"`
		}
		if err := c.http.GetJSON(ctx, "/cadastre/parcelle", query, &page); err != nil {
			return nil, err
		}
		for _, encoded := range page.Features {
			feature, err := decodeFeature(encoded)
			if err != nil {
				slog.WarnContext(ctx, "skipping cadastre feature", "error", err)
			} else if !isListed[feature.ID] {
				isListed[feature.ID] = true
				features = append(features, feature)
			}
		}
		offset += len(page.Features)
		switch {
		case page.Features == nil:
			return nil, c.http.WrapFailure(errors.New("response has no features member"))
		case offset > maxUnreadableCount && len(features) == 0:
			return nil, c.http.WrapFailure(fmt.Errorf("none of %d features is readable", offset))
		case offset >= page.MatchedCount:
			return features, nil
		case len(page.Features) == 0 || page.MatchedCount > maxFeatureCount:
			return nil, c.http.WrapFailure(fmt.Errorf("paging stopped at %d of %d features", offset, page.MatchedCount))
		}
	}
}
