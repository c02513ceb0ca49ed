package risk

import (
	"context"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/sync/errgroup"

	"lopin/internal/parcel"
	"lopin/internal/provider/georisques"
)

const floodHazardCode = "11"

// A multi-hazard plan can list its hazards in its name, as in "PER-Multi [ MVT & S ]".
// These are landslide, earthquake, avalanche, wildfire and clay.
var nonFloodHazardsPattern = regexp.MustCompile(`(?i)\[(\s*(MVT|S|AV|IF|RGA)\s*[&,]?)+\s*\]`)

// communeFlood is cached as JSON.
type communeFlood struct {
	IsListed bool `json:"isListed"`
	// IsMapped means that the commune has a high-risk territory map or a digitized flood plan.
	IsMapped bool `json:"isMapped"`
}

type floodRecords struct {
	areas   []georisques.FloodArea
	plans   []georisques.Plan
	commune communeFlood
}

func (s *Service) rateFlood(ctx context.Context, target parcel.Parcel) (Risk, error) {
	var records floodRecords
	var calls errgroup.Group
	calls.Go(func() (err error) {
		records.areas, err = s.portal.ListFloodAreas(ctx, target.Center)
		return err
	})
	calls.Go(func() error {
		plans, err := s.portal.ListPlansAt(ctx, target.Center)
		records.plans = filterFloodPlans(plans)
		return err
	})
	calls.Go(func() error {
		entry, err := s.communeFloods.Get(ctx, target.ID.InseeCode(), func(ctx context.Context) (communeFlood, error) {
			return s.fetchCommuneFlood(ctx, listCommuneCodes(target.ID))
		})
		records.commune = entry.Value
		return err
	})
	err := calls.Wait()
	return discardUnprovenRating(records.computeRisk(), err), err
}

func (r floodRecords) computeRisk() Risk {
	switch {
	case r.hasScenario("01"):
		return Risk{High, ParcelScope, "flood_frequent_scenario"}
	case r.hasPlanZone("03"), r.hasPlanZone("04"):
		return Risk{High, ParcelScope, "flood_plan_prohibition"}
	case r.hasScenario("02"):
		return Risk{Medium, ParcelScope, "flood_medium_scenario"}
	case r.hasPlanZone("02"):
		return Risk{Medium, ParcelScope, "flood_plan_prescription"}
	case len(r.areas) > 0:
		return Risk{Low, ParcelScope, "flood_rare_scenario"}
	case slices.ContainsFunc(r.plans, func(plan georisques.Plan) bool { return len(plan.Zoning.Zones) > 0 }):
		return Risk{Low, ParcelScope, "flood_plan_other_zone"}
	case r.commune.IsMapped, slices.ContainsFunc(r.plans, isDigitized):
		return Risk{Low, CommuneScope, "flood_outside_mapped_zones"}
	case len(r.plans) > 0:
		return Risk{Unknown, ParcelScope, "flood_plan_without_zones"}
	case r.commune.IsListed:
		return Risk{Unknown, CommuneScope, "flood_commune_without_map"}
	default:
		return nothingRecorded
	}
}

func (r floodRecords) hasScenario(codePrefix string) bool {
	return slices.ContainsFunc(r.areas, func(area georisques.FloodArea) bool {
		return strings.HasPrefix(area.Scenario.Code, codePrefix)
	})
}

func (r floodRecords) hasPlanZone(code string) bool {
	for _, plan := range r.plans {
		for _, zone := range plan.Zoning.Zones {
			if zone.Code == code {
				return true
			}
		}
	}
	return false
}

func (s *Service) fetchCommuneFlood(ctx context.Context, inseeCodes []string) (communeFlood, error) {
	var hazardCodes []string
	var hasTerritory bool
	plansByCode := make([][]georisques.Plan, len(inseeCodes))
	var calls errgroup.Group
	calls.Go(func() (err error) {
		hazardCodes, err = s.portal.ListHazardCodes(ctx, inseeCodes)
		return err
	})
	calls.Go(func() (err error) {
		hasTerritory, err = s.portal.HasFloodTerritory(ctx, inseeCodes)
		return err
	})
	for index, inseeCode := range inseeCodes {
		calls.Go(func() (err error) {
			plansByCode[index], err = s.portal.ListCommunePlans(ctx, inseeCode)
			return err
		})
	}
	if err := calls.Wait(); err != nil {
		return communeFlood{}, err
	}
	plans := filterFloodPlans(slices.Concat(plansByCode...))
	return communeFlood{
		IsListed: len(plans) > 0 || slices.ContainsFunc(hazardCodes, func(code string) bool { return strings.HasPrefix(code, floodHazardCode) }),
		IsMapped: hasTerritory || slices.ContainsFunc(plans, isDigitized),
	}, nil
}

// filterFloodPlans keeps river, coastal and multi-hazard plans.
func filterFloodPlans(plans []georisques.Plan) []georisques.Plan {
	return slices.DeleteFunc(plans, func(plan georisques.Plan) bool {
		if plan.Model == "PPRN-Multi" {
			return nonFloodHazardsPattern.MatchString(plan.Name)
		}
		return plan.Model != "PPRN-I" && plan.Model != "PPRN-L"
	})
}

func isDigitized(plan georisques.Plan) bool {
	return plan.Zoning.IsDigitized
}
