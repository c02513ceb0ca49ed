// Package account holds users: their profile, the export of their data and its deletion.
package account

import (
	"gorm.io/gorm"

	"lopin/internal/clock"
)

type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
