package risk

import (
	"context"
	"strings"

	"lopin/internal/parcel"
)

var clayLevels = map[string]Level{"1": Low, "2": Medium, "3": High}

func (s *Service) rateClay(ctx context.Context, target parcel.Parcel) (Risk, error) {
	code, err := s.portal.GetClayExposure(ctx, target.Center)
	if err != nil {
		return providerFailure, err
	}
	if level, ok := clayLevels[code]; ok {
		return Risk{level, ParcelScope, "clay_exposure_map"}, nil
	}
	if code == "" && isOnClayMap(target.ID.DepartmentCode()) {
		return nothingRecorded, nil
	}
	return Risk{Unknown, ParcelScope, "not_mapped"}, nil
}

// isOnClayMap is false for Paris and overseas, where an empty response may only mean that there is no map.
func isOnClayMap(departmentCode string) bool {
	return departmentCode != "75" && !strings.HasPrefix(departmentCode, "97")
}
