// Package watch follows parcels for subscribers, and alerts them to new sales and zoning changes.
package watch

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lopin/internal/apperror"
	"lopin/internal/billing"
	"lopin/internal/clock"
	"lopin/internal/parcel"
	"lopin/internal/push"
	"lopin/internal/sale"
	"lopin/internal/zoning"
)

// ZoningSource is implemented by *zoning.Service.
type ZoningSource interface {
	Refresh(ctx context.Context, target parcel.Parcel) (zoning.Zoning, error)
}

// SaleSource is implemented by *sale.Service.
type SaleSource interface {
	GetRelease(ctx context.Context) (sale.Release, error)
	ListNearby(ctx context.Context, target parcel.Parcel) ([]sale.Sale, sale.Release, error)
}

type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Parcels parcel.Getter
	Zoning  ZoningSource
	Sales   SaleSource
	Push    *push.Service
	// ChecksPerSecond defaults to defaultChecksPerSecond.
	ChecksPerSecond float64
}

type Watch struct {
	ID       uuid.UUID
	UserID   uuid.UUID
	ParcelID parcel.ID
	// Parcel is a snapshot, so that lists and checks need no cadastre call.
	Parcel   parcel.Parcel `gorm:"serializer:json"`
	Baseline baseline      `gorm:"embedded"`
	// BaselineVersion advances with each change of Baseline, so that concurrent checks record a change once.
	BaselineVersion int
	CreatedAt       time.Time
	LastCheckedAt   time.Time
	NextCheckAt     time.Time
	// IsActive is false while the user's subscription has lapsed.
	IsActive bool `gorm:"-"`
}

// List returns the user's watches, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]Watch, error) {
	db := s.DB.WithContext(ctx)
	isSubscribed, err := s.isSubscribed(db, userID)
	if err != nil {
		return nil, err
	}
	var watches []Watch
	if err := db.Omit(knownSaleIDsColumn).Order("created_at DESC, id DESC").Find(&watches, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("list watches: %w", err)
	}
	for index := range watches {
		watches[index].IsActive = isSubscribed
	}
	return watches, nil
}

// Delete removes a watch with its alerts.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	result := s.DB.WithContext(ctx).Delete(&Watch{}, "id = ? AND user_id = ?", id, userID)
	if result.Error != nil {
		return fmt.Errorf("delete watch %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	return nil
}

func (s *Service) isSubscribed(db *gorm.DB, userID uuid.UUID) (bool, error) {
	entitlement, err := billing.GetEntitlement(db, userID)
	return entitlement.IsActive(s.Clock.Now()), err
}

// newID returns increasing IDs, which order the rows that were created at the same instant.
func newID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
