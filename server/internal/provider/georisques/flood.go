package georisques

import (
	"context"
	"errors"
	"net/url"
	"slices"

	"github.com/paulmach/orb"
)

// FloodArea is an area that floods in one scenario, in a mapped high-risk territory (TRI).
type FloodArea struct {
	Scenario struct {
		// Code starts with "01" for frequent floods and "02" for medium ones.
		Code string `json:"code"`
	} `json:"scenario"`
}

// Plan is a natural risk prevention plan (PPRN).
type Plan struct {
	Name string `json:"libPpr"`
	// Model names the hazard, such as "PPRN-I" for floods.
	Model  string `json:"modeleProcedure"`
	Zoning struct {
		IsDigitized bool `json:"zoneRegExists"`
		Zones       []struct {
			// Code is "02" for prescriptions, "03" for a prohibition and "04" for a strict one.
			Code string `json:"code"`
		} `json:"listTypeReg"`
	} `json:"zonageReglementaire"`
}

func (c *Client) ListFloodAreas(ctx context.Context, point orb.Point) ([]FloodArea, error) {
	// The default radius is 1 km.
	return listRecords[FloodArea](ctx, c, "/tri_zonage", buildCircleQuery(point, 1))
}

// ListPlansAt returns the plans that cover point, each with only the zones at point.
func (c *Client) ListPlansAt(ctx context.Context, point orb.Point) ([]Plan, error) {
	query := url.Values{"longitude": {formatDegrees(point.Lon())}, "latitude": {formatDegrees(point.Lat())}}
	return c.listPlans(ctx, query)
}

// ListCommunePlans returns every zone of each plan, so it says nothing about one parcel.
func (c *Client) ListCommunePlans(ctx context.Context, inseeCode string) ([]Plan, error) {
	// This route ignores code_insee, and then returns all of France.
	return c.listPlans(ctx, url.Values{"codeInsee": {inseeCode}})
}

// HasFloodTerritory reports whether one of the communes is in a mapped high-risk territory.
func (c *Client) HasFloodTerritory(ctx context.Context, inseeCodes []string) (bool, error) {
	territories, err := listRecords[struct{}](ctx, c, "/gaspar/tri", buildCommuneQuery(inseeCodes))
	return len(territories) > 0, err
}

// ListHazardCodes returns the hazards that the communes list: "11" is flood, and "112" one of its kinds.
func (c *Client) ListHazardCodes(ctx context.Context, inseeCodes []string) ([]string, error) {
	type commune struct {
		Hazards []struct {
			Code string `json:"num_risque"`
		} `json:"risques_detail"`
	}
	communes, err := listRecords[commune](ctx, c, "/gaspar/risques", buildCommuneQuery(inseeCodes))
	var codes []string
	for _, commune := range communes {
		for _, hazard := range commune.Hazards {
			codes = append(codes, hazard.Code)
		}
	}
	return codes, err
}

func (c *Client) listPlans(ctx context.Context, query url.Values) ([]Plan, error) {
	plans, err := listRecords[Plan](ctx, c, "/gaspar/pprn", query)
	// A plan of an unknown hazard would otherwise read as "no flood plan".
	if err == nil && slices.ContainsFunc(plans, func(plan Plan) bool { return plan.Model == "" }) {
		err = c.http.WrapFailure(errors.New("/gaspar/pprn: plan without modeleProcedure"))
	}
	return plans, err
}
