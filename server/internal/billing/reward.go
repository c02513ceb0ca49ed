package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lopin/internal/account"
	"lopin/internal/apperror"
	"lopin/internal/credit"
)

const rewardLifetime = 24 * time.Hour

type reward struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ClaimedAt *time.Time
	ExpiresAt time.Time
}

// CreateReward issues the single-use ID that the ad provider reports back when a video is completed.
func (s *Service) CreateReward(ctx context.Context, userID uuid.UUID) (uuid.UUID, error) {
	issued := reward{ID: uuid.New(), UserID: userID, ExpiresAt: s.Clock.Now().Add(rewardLifetime)}
	if err := s.DB.WithContext(ctx).Create(&issued).Error; err != nil {
		return uuid.Nil, fmt.Errorf("create reward: %w", err)
	}
	return issued.ID, nil
}

// ClaimReward grants one credit for a confirmed video. A repeated claim succeeds and grants nothing.
func (s *Service) ClaimReward(ctx context.Context, userID, rewardID uuid.UUID) error {
	now := s.Clock.Now()
	var issued reward
	err := s.DB.WithContext(ctx).Take(&issued, "id = ? AND user_id = ? AND expires_at > ?", rewardID, userID, now).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("load reward %s: %w", rewardID, err)
	}
	if err := s.RewardVerifier.VerifyReward(ctx, rewardID); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Account deletion locks the user and then the reward, so the other order could deadlock.
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		claim := tx.Model(&issued).Where("claimed_at IS NULL").Update("claimed_at", now)
		if claim.Error != nil {
			return fmt.Errorf("claim reward %s: %w", rewardID, claim.Error)
		}
		if claim.RowsAffected == 0 {
			return nil
		}
		return credit.Grant(tx, userID, credit.SourceRewarded, now)
	})
}
