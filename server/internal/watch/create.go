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
	"lopin/internal/parcel"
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

// Create watches a parcel from its current state. It returns the existing watch when there is one.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, parcelID parcel.ID) (Watch, error) {
	// This check avoids needless provider calls. The one under the user's lock is authoritative.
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
	if err == nil {
		watch.IsActive = true
		return watch, true, nil
	}
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return watch, false, fmt.Errorf("load watch: %w", err)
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
