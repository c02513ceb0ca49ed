// Package gpu reads the Géoportail de l'urbanisme, the national planning portal, through API Carto.
package gpu

import (
	"context"
	"errors"
	"net/http"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"

	"lopin/internal/provider"
)

const DefaultURL = "https://apicarto.ign.fr/api/gpu"

// API Carto states no limit. The service behind it allows 30 requests a second.
const requestsPerSecond = 20

// Zone is a zone of a local plan or a sector of a communal map.
type Zone struct {
	Code  string
	Label string
	// Type is the national class: "U", "AUc" and so on for a zone, "01", "02", "03" or "99" for a sector.
	Type string
	// RegulationURL is free text, and often empty.
	RegulationURL string
	// Geometry is the whole zone, not clipped to the query.
	Geometry orb.Geometry
}

type Municipality struct {
	InseeCode string `json:"insee"`
	// HasNationalRules means that the national planning rules (RNU) apply in place of a plan.
	HasNationalRules bool `json:"is_rnu"`
	IsDeleted        bool `json:"is_deleted"`
}

type Client struct {
	http *provider.Client
}

func NewClient(baseURL string, transport http.RoundTripper) *Client {
	return &Client{http: provider.NewClient(provider.Config{
		Name:              "gpu",
		BaseURL:           baseURL,
		Transport:         transport,
		RequestsPerSecond: requestsPerSecond,
	})}
}

// ListPlanZones returns the zones of local plans that intersect shape, those that only touch it included.
func (c *Client) ListPlanZones(ctx context.Context, shape orb.Geometry) ([]Zone, error) {
	return c.listZones(ctx, "/zone-urba", shape)
}

// ListMapSectors is ListPlanZones for communal maps.
func (c *Client) ListMapSectors(ctx context.Context, shape orb.Geometry) ([]Zone, error) {
	return c.listZones(ctx, "/secteur-cc", shape)
}

// ListMunicipalities can return several communes for one point: near a border, and a city with its arrondissement.
func (c *Client) ListMunicipalities(ctx context.Context, point orb.Point) ([]Municipality, error) {
	features, err := listFeatures[struct{ Properties Municipality }](ctx, c, "/municipality", point)
	if err != nil {
		return nil, err
	}
	municipalities := make([]Municipality, len(features))
	for index, feature := range features {
		if feature.Properties.InseeCode == "" {
			return nil, c.http.WrapFailure(errors.New("/municipality: feature without an INSEE code"))
		}
		municipalities[index] = feature.Properties
	}
	return municipalities, nil
}

type zoneFeature struct {
	Geometry   *geojson.Geometry
	Properties struct {
		Code          string `json:"libelle"`
		Label         string `json:"libelong"`
		ZoneType      string `json:"typezone"`
		SectorType    string `json:"typesect"`
		RegulationURL string `json:"urlfic"`
	}
}

func (c *Client) listZones(ctx context.Context, path string, shape orb.Geometry) ([]Zone, error) {
	features, err := listFeatures[zoneFeature](ctx, c, path, shape)
	if err != nil {
		return nil, err
	}
	zones := make([]Zone, len(features))
	for index, feature := range features {
		properties := feature.Properties
		if feature.Geometry == nil || properties.Code+properties.ZoneType+properties.SectorType == "" {
			return nil, c.http.WrapFailure(errors.New(path + ": feature without a geometry, or with neither a code nor a type"))
		}
		zones[index] = Zone{
			Code:          strings.TrimSpace(properties.Code),
			Label:         strings.TrimSpace(properties.Label),
			Type:          strings.TrimSpace(properties.ZoneType + properties.SectorType),
			RegulationURL: strings.TrimSpace(properties.RegulationURL),
			Geometry:      feature.Geometry.Geometry(),
		}
	}
	return zones, nil
}

// listFeatures queries by geometry, because the key of an inter-communal plan cannot be derived from a parcel.
func listFeatures[T any](ctx context.Context, client *Client, path string, shape orb.Geometry) ([]T, error) {
	var collection struct {
		Features      []T
		NumberMatched int
	}
	if err := client.http.PostJSON(ctx, path, map[string]any{"geom": geojson.NewGeometry(shape)}, &collection); err != nil {
		return nil, err
	}
	if collection.Features == nil || len(collection.Features) < collection.NumberMatched {
		return nil, client.http.WrapFailure(errors.New(path + ": missing or truncated features"))
	}
	return collection.Features, nil
}
