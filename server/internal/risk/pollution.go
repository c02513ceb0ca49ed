package risk

import (
	"context"
	"errors"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"golang.org/x/sync/errgroup"

	"lopin/internal/geometry"
	"lopin/internal/parcel"
	"lopin/internal/provider/georisques"
)

const (
	// nearbyMetres is measured from the parcel's outline.
	nearbyMetres = 100
	// minSiteShare is the share of a small site that must lie in a large parcel to count as on it.
	minSiteShare = 0.5
)

var (
	regulatedSite = Risk{High, ParcelScope, "pollution_regulated_site"}
	recordedSite  = Risk{Medium, ParcelScope, "pollution_recorded_site"}
	nearbySite    = Risk{Low, ParcelScope, "pollution_nearby_site"}
)

type site struct {
	// shape is nil for a site that a search around the parcel returned without a position.
	shape       orb.Geometry
	isRegulated bool
}

func (s *Service) ratePollution(ctx context.Context, target parcel.Parcel) (Risk, error) {
	sites, err := s.fetchSites(ctx, target)
	var ratings []Risk
	for _, site := range sites {
		rating, measureErr := site.computeRisk(target.Geometry)
		ratings, err = append(ratings, rating), errors.Join(err, measureErr)
	}
	for _, rating := range []Risk{regulatedSite, recordedSite, nearbySite} {
		if slices.Contains(ratings, rating) {
			return discardUnprovenRating(rating, err), err
		}
	}
	return discardUnprovenRating(nothingRecorded, err), err
}

func (s site) computeRisk(outline orb.MultiPolygon) (Risk, error) {
	if s.shape == nil {
		return nearbySite, nil
	}
	distance, err := geometry.MeasureDistance(outline, s.shape)
	polygons := geometry.ToMultiPolygon(s.shape)
	switch {
	case err != nil, distance > nearbyMetres:
		return nothingRecorded, err
	case distance > 0:
		return nearbySite, nil
	case len(polygons) == 0:
		return recordedSite, nil
	case !hasOverlap(outline, polygons):
		return nearbySite, nil
	case s.isRegulated:
		return regulatedSite, nil
	default:
		return recordedSite, nil
	}
}

// hasOverlap is false for a site that only touches the parcel: sites are drawn along parcel borders.
func hasOverlap(outline, sitePolygons orb.MultiPolygon) bool {
	return geometry.MeasureShare(outline, sitePolygons) >= geometry.MinShare || geometry.MeasureShare(sitePolygons, outline) >= minSiteShare
}

// fetchSites returns the sites around a parcel that it could read, with the error of a failed call.
func (s *Service) fetchSites(ctx context.Context, target parcel.Parcel) ([]site, error) {
	radius := math.Ceil(geometry.MeasureRadius(target.Geometry, target.Center)) + nearbyMetres
	registers := []georisques.Register{georisques.SoilSectors, georisques.UseRestrictions, georisques.Investigations, georisques.FormerIndustry}
	sitesByRegister := make([][]site, len(registers))
	var calls errgroup.Group
	for index, register := range registers {
		calls.Go(func() error {
			records, err := s.portal.ListSitesAround(ctx, register, target.Center, int(radius))
			for _, record := range records {
				sitesByRegister[index] = append(sitesByRegister[index], toSite(register, record))
			}
			return err
		})
	}
	entry, communeErr := s.communeSitePoints.Get(ctx, target.ID.InseeCode(), func(ctx context.Context) ([]orb.Point, error) {
		return s.fetchCommuneSitePoints(ctx, listCommuneCodes(target.ID))
	})
	err := errors.Join(calls.Wait(), communeErr)

	sites := slices.Concat(sitesByRegister...)
	for _, point := range entry.Value {
		if geo.Distance(target.Center, point) <= radius {
			sites = append(sites, site{shape: point})
		}
	}
	return sites, err
}

// fetchCommuneSitePoints returns the investigations that have only a point, which a search by position omits.
func (s *Service) fetchCommuneSitePoints(ctx context.Context, inseeCodes []string) ([]orb.Point, error) {
	records, err := s.portal.ListCommuneSites(ctx, georisques.Investigations, inseeCodes)
	var points []orb.Point
	for _, record := range records {
		switch shape := toSite(georisques.Investigations, record).shape.(type) {
		case orb.Point:
			points = append(points, shape)
		case orb.MultiPoint:
			points = append(points, shape...)
		}
	}
	return points, err
}

func toSite(register georisques.Register, record georisques.Site) site {
	converted := site{isRegulated: register == georisques.SoilSectors || register == georisques.UseRestrictions ||
		(register == georisques.Investigations && record.Status == georisques.StatusOngoing)}
	if record.Geometry != nil {
		converted.shape = record.Geometry.Geometry()
	}
	return converted
}
