// Package georisques reads version 1 of the API of Géorisques, the national risk portal.
//
// A method that lists records returns those that it has read together with the error of a later page.
package georisques

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"strings"

	"github.com/paulmach/orb"

	"lopin/internal/provider"
)

const DefaultURL = "https://georisques.gouv.fr/api/v1"

const (
	// The documented limit is 1000 requests a minute, but users report 5 a second.
	requestsPerSecond = 5
	// A sheet makes 7 calls, and up to 12 when its commune is not cached either.
	burst = 24
)

type Client struct {
	http *provider.Client
}

func NewClient(baseURL string, transport http.RoundTripper) *Client {
	return &Client{http: provider.NewClient(provider.Config{
		Name:              "georisques",
		BaseURL:           baseURL,
		Transport:         transport,
		RequestsPerSecond: requestsPerSecond,
		Burst:             burst,
		// The service resets connections that ask for a compressed response, as Go's do by default.
		Header: http.Header{"Accept": {"application/json"}, "Accept-Encoding": {"identity"}},
	})}
}

// GetClayExposure returns "1" (low) to "3" (high), or "" for a point outside every exposure zone.
func (c *Client) GetClayExposure(ctx context.Context, point orb.Point) (string, error) {
	body, err := c.http.Get(ctx, "/rga", url.Values{"latlon": {formatPoint(point)}})
	if err != nil {
		return "", fmt.Errorf("get /rga: %w", err)
	}
	// Outside every zone, the response is a 200 with no body.
	if len(body) == 0 {
		return "", nil
	}
	var response struct {
		Code string `json:"codeExposition"`
	}
	if err := json.Unmarshal(body, &response); err != nil || response.Code == "" {
		return "", c.http.WrapFailure(errors.Join(errors.New("/rga: response without codeExposition"), err))
	}
	return response.Code, nil
}

// formatPoint writes the value of latlon, which despite its name starts with the longitude.
func formatPoint(point orb.Point) string {
	return formatDegrees(point.Lon()) + "," + formatDegrees(point.Lat())
}

func formatDegrees(degrees float64) string {
	return strconv.FormatFloat(degrees, 'f', -1, 64)
}

func buildCircleQuery(center orb.Point, radiusMetres int) url.Values {
	const maxRadiusMetres = 10_000
	return url.Values{"latlon": {formatPoint(center)}, "rayon": {strconv.Itoa(min(radiusMetres, maxRadiusMetres))}}
}

func buildCommuneQuery(inseeCodes []string) url.Values {
	return url.Values{"code_insee": {strings.Join(inseeCodes, ",")}}
}
