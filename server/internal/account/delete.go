package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lopin/internal/clock"
)

// retentionDayCount covers a calendar month, the longest period that a limit counts.
const retentionDayCount = 31

// deletionStatements run in order. Every other row of the user cascades from users.
var deletionStatements = []string{
	`INSERT INTO retained_usage (email_hash, kind, occurred_at, expires_at)
	SELECT @emailHash, kind, occurred_at, @expiresAt FROM (
		SELECT 'submission' AS kind, counted_at AS occurred_at FROM requests WHERE user_id = @userID AND status <> 'failed'
		UNION ALL
		SELECT 'monthly_grant', granted_at FROM credits WHERE user_id = @userID AND source = 'monthly_free'
	) AS usage WHERE occurred_at > @since`,
	`DELETE FROM river_job WHERE args @> jsonb_build_object('userId', CAST(@userID AS text))`,
	`DELETE FROM sign_in_codes WHERE email_hash = @emailHash`,
	`DELETE FROM users WHERE id = @userID`,
}

// Delete removes the user, their data and their queued jobs in one transaction.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	// Days are counted in Paris, where October lasts an hour more than 31 times 24 hours.
	now := s.Clock.Now().In(clock.Paris)
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := LockUser(tx, userID)
		if err != nil {
			return err
		}
		arguments := map[string]any{
			"userID":    user.ID,
			"emailHash": user.EmailHash,
			"since":     now.AddDate(0, 0, -retentionDayCount),
			"expiresAt": now.AddDate(0, 0, retentionDayCount),
		}
		for _, statement := range deletionStatements {
			if err := tx.Exec(statement, arguments).Error; err != nil {
				return fmt.Errorf("delete account: %w", err)
			}
		}
		return nil
	})
}
