package billing

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Entitlement is the right to watch parcels.
type Entitlement struct {
	// ExpiresAt is nil when the user never subscribed.
	ExpiresAt *time.Time
}

func (e Entitlement) IsActive(now time.Time) bool {
	return e.ExpiresAt != nil && e.ExpiresAt.After(now)
}

func GetEntitlement(db *gorm.DB, userID uuid.UUID) (Entitlement, error) {
	var entitlement Entitlement
	if err := db.Find(&entitlement, "user_id = ?", userID).Error; err != nil {
		return entitlement, fmt.Errorf("load entitlement: %w", err)
	}
	return entitlement, nil
}

// extendEntitlement never shortens it, because restored receipts arrive in any order.
func extendEntitlement(tx *gorm.DB, userID uuid.UUID, expiresAt *time.Time) error {
	err := tx.Exec(`
		INSERT INTO entitlements (user_id, expires_at) VALUES (?, ?)
		ON CONFLICT (user_id) DO UPDATE SET expires_at = greatest(entitlements.expires_at, excluded.expires_at)`,
		userID, expiresAt,
	).Error
	if err != nil {
		return fmt.Errorf("extend entitlement: %w", err)
	}
	return nil
}
