package api

import (
	"context"
	"fmt"

	"gorm.io/gorm"
)

type HealthHandlers struct {
	DB *gorm.DB
}

func (HealthHandlers) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth204Response{}, nil
}

func (h HealthHandlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, fmt.Errorf("%w: %w", errServiceUnavailable, err)
	}
	return GetReadiness204Response{}, nil
}
