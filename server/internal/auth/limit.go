package auth

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"lopin/internal/apperror"
)

const (
	hourlyCodesPerEmail = 5
	dailyCodesPerEmail  = 15
)

// limit allows maxCount hits in a window that starts at the first hit.
type limit struct {
	name     string
	subject  string
	maxCount int
	window   time.Duration
}

// countHits counts in PostgreSQL, so that the limits hold across instances.
func (s *Service) countHits(ctx context.Context, limits ...limit) error {
	now := s.Clock.Now()
	for _, limit := range limits {
		var hitCount int
		err := s.DB.WithContext(ctx).Raw(`
			INSERT INTO rate_limits AS stored (hit_count, key_hash, expires_at) VALUES (1, @key, @expiry)
			ON CONFLICT (key_hash) DO UPDATE SET
				hit_count = CASE WHEN stored.expires_at > @now THEN stored.hit_count + 1 ELSE 1 END,
				expires_at = CASE WHEN stored.expires_at > @now THEN stored.expires_at ELSE @expiry END
			RETURNING hit_count`,
			map[string]any{"key": s.computeHash(limit.name, limit.subject), "now": now, "expiry": now.Add(limit.window)},
		).Scan(&hitCount).Error
		if err != nil {
			return fmt.Errorf("count hit for limit %s: %w", limit.name, err)
		}
		if hitCount > limit.maxCount {
			return apperror.ErrRateLimited
		}
	}
	return nil
}

// GetNetwork returns the subject of per-IP limits. One IPv6 subscriber holds a whole /64.
func GetNetwork(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}
