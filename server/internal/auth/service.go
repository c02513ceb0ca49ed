// Package auth signs users in with an emailed code and keeps their sessions.
package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"strings"

	"gorm.io/gorm"

	"lopin/internal/clock"
	"lopin/internal/mail"
)

type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Mailer mail.Sender
	// SecretKey keys the hashes of emails, codes and IP addresses, which are short enough to enumerate.
	SecretKey []byte
	// HourlyLimitPerIP bounds, separately, the codes sent and the codes tried from one IP address.
	HourlyLimitPerIP int
}

func (s *Service) computeHash(parts ...string) []byte {
	mac := hmac.New(sha256.New, s.SecretKey)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return mac.Sum(nil)
}
