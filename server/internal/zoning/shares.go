package zoning

import (
	"cmp"
	"math"
	"net/url"
	"slices"
	"strings"

	"github.com/paulmach/orb"

	"lopin/internal/geometry"
	"lopin/internal/provider/gpu"
)

// minCoverage is the share of a parcel that a document must cover to apply to it.
// Below it, the zones are those of a neighbouring commune, drawn past the border.
const minCoverage = 0.5

// zoneArea is one zone with all its features: the portal often splits a zone into several.
type zoneArea struct {
	zone  Zone
	shape orb.MultiPolygon
}

// measureZones returns the zones that hold a real share of outline, largest first.
func measureZones(features []gpu.Zone, outline orb.MultiPolygon) []Zone {
	var zones []Zone
	var shares []float64
	var coverage, ignoredShare float64
	for _, area := range groupFeatures(features) {
		share := geometry.MeasureShare(outline, area.shape)
		coverage += share
		if share < geometry.MinShare {
			ignoredShare += share
			continue
		}
		zones, shares = append(zones, area.zone), append(shares, share)
	}
	if coverage < minCoverage {
		return nil
	}
	for index, share := range shares {
		// The ignored slivers are left out of the total, so that a lone zone reads 100 %.
		zones[index].SharePercent = int(math.Round(100 * min(1, share/(1-ignoredShare))))
	}
	slices.SortStableFunc(zones, func(a, b Zone) int { return cmp.Compare(b.SharePercent, a.SharePercent) })
	return zones
}

// listZones returns the zones of features without shares.
func listZones(features []gpu.Zone) []Zone {
	var zones []Zone
	for _, area := range groupFeatures(features) {
		zones = append(zones, area.zone)
	}
	return zones
}

func groupFeatures(features []gpu.Zone) []zoneArea {
	var areas []zoneArea
	for _, feature := range features {
		zone := toZone(feature)
		index := slices.IndexFunc(areas, func(area zoneArea) bool {
			return area.zone.Code == zone.Code && area.zone.Type == zone.Type
		})
		if index < 0 {
			index, areas = len(areas), append(areas, zoneArea{zone: zone})
		}
		areas[index].shape = append(areas[index].shape, geometry.ToMultiPolygon(feature.Geometry)...)
	}
	return areas
}

func toZone(feature gpu.Zone) Zone {
	zone := Zone{Code: cmp.Or(feature.Code, feature.Type), Label: feature.Label, Type: strings.ToUpper(feature.Type)}
	if isWebURL(feature.RegulationURL) {
		zone.RegulationURL = feature.RegulationURL
	}
	return zone
}

func isWebURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Hostname() != ""
}
