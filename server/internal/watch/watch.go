// Package watch follows parcels for subscribers, and alerts them to new sales and zoning changes.
package watch

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lopin/internal/account"
	"lopin/internal/apperror"
	"lopin/internal/billing"
	"lopin/internal/clock"
	"lopin/internal/parcel"
	"lopin/internal/push"
	"lopin/internal/sale"
	"lopin/internal/zoning"
)

const (
	// Limit is the number of parcels that one user can watch.
	Limit = 50
	// baselineTimeout leaves time to create the watch without a baseline within the app's 15 s.
	baselineTimeout = 8 * time.Second
)

var (
	ErrSubscriptionRequired = apperror.New(apperror.Conflict, "subscription_required")
	ErrLimitReached         = apperror.New(apperror.Conflict, "watch_limit").WithData(map[string]any{"Limit": Limit})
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

// Create watches a parcel from its current state. It returns the existing watch when there is one.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, parcelID parcel.ID) (Watch, error) {
	// This first pass spares the provider calls. The one under the user's lock decides.
	watch, exists, err := s.findOrAuthorize(s.DB.WithContext(ctx), userID, parcelID)
	if exists || err != nil {
		return watch, err
	}
	created, err := s.buildWatch(ctx, userID, parcelID)
	if err != nil {
		return Watch{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		if watch, exists, err = s.findOrAuthorize(tx, userID, parcelID); exists || err != nil {
			return err
		}
		watch = created
		return tx.Create(&watch).Error
	})
	if err != nil {
		return Watch{}, fmt.Errorf("create watch: %w", err)
	}
	return watch, nil
}

// findOrAuthorize returns the user's watch on a parcel, or the refusal that a new one meets.
func (s *Service) findOrAuthorize(db *gorm.DB, userID uuid.UUID, parcelID parcel.ID) (watch Watch, exists bool, err error) {
	isSubscribed, err := s.isSubscribed(db, userID)
	if err != nil {
		return watch, false, err
	}
	if !isSubscribed {
		return watch, false, ErrSubscriptionRequired
	}
	err = db.Omit(knownSaleIDsColumn).Take(&watch, "user_id = ? AND parcel_id = ?", userID, parcelID).Error
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		watch.IsActive = true
		return watch, err == nil, err
	}
	var watchCount int64
	if err := db.Model(&Watch{}).Where("user_id = ?", userID).Count(&watchCount).Error; err != nil {
		return watch, false, fmt.Errorf("count watches: %w", err)
	}
	if watchCount >= Limit {
		return watch, false, ErrLimitReached
	}
	return watch, false, nil
}

func (s *Service) buildWatch(ctx context.Context, userID uuid.UUID, parcelID parcel.ID) (Watch, error) {
	target, err := s.Parcels.Get(ctx, parcelID)
	if err != nil {
		return Watch{}, err
	}
	observeCtx, cancel := context.WithTimeout(ctx, baselineTimeout)
	defer cancel()
	observed, observeErr := s.observeParcel(observeCtx, target, true)
	if observeErr != nil {
		slog.WarnContext(ctx, "creating watch with a partial baseline", "error", observeErr)
	}
	initial, _ := baseline{}.applyObservation(observed)
	now := s.Clock.Now()
	return Watch{
		ID:            newID(),
		UserID:        userID,
		ParcelID:      parcelID,
		Parcel:        target,
		Baseline:      initial,
		CreatedAt:     now,
		LastCheckedAt: now,
		NextCheckAt:   getNextCheckTime(now, observeErr),
		IsActive:      true,
	}, nil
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
