// Package request files requests for a cadastral register extract and tracks them to the office's reply.
package request

import (
	"gorm.io/gorm"

	"lopin/internal/clock"
)

type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
