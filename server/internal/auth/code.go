package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lopin/internal/apperror"
	"lopin/internal/locale"
	"lopin/internal/mail"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

var (
	ErrInvalidCode       = apperror.New(apperror.Invalid, "invalid_code").WithField("code")
	ErrAttemptsExhausted = apperror.New(apperror.LimitReached, "code_attempts_exhausted").WithField("code")
	errCodeNotSent       = apperror.New(apperror.Unavailable, "code_not_sent")
)

type signInCode struct {
	EmailHash    []byte `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// SendCode emails a new code, which replaces the previous one. It never reads the users table,
// so neither its result nor its duration tells whether the account exists.
func (s *Service) SendCode(ctx context.Context, emailInput, clientIP string, language locale.Language) error {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return err
	}
	err = s.countHits(ctx,
		limit{"codes per IP", GetNetwork(clientIP), s.HourlyLimitPerIP, time.Hour},
		limit{"hourly codes per email", email, hourlyCodesPerEmail, time.Hour},
		limit{"daily codes per email", email, dailyCodesPerEmail, 24 * time.Hour},
	)
	if err != nil {
		return err
	}

	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	err = s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&signInCode{
		EmailHash: s.computeHash(email),
		CodeHash:  s.computeHash(email, code),
		ExpiresAt: s.Clock.Now().Add(codeLifetime),
	}).Error
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}

	// A queued job would store the code in clear, so the email is sent within the call.
	data := map[string]any{"Code": code, "Minutes": codeLifetime.Minutes()}
	err = s.Mailer.Send(ctx, mail.Message{
		To:       email,
		FromName: "Lopin",
		Subject:  language.Translate("sign_in_subject", data),
		Text:     language.Translate("sign_in_text", data),
	})
	if err != nil {
		return fmt.Errorf("%w: %w", errCodeNotSent, err)
	}
	return nil
}

// VerifyCode consumes the code and opens a session, creating the account on first use.
func (s *Service) VerifyCode(ctx context.Context, emailInput, codeInput, clientIP string) (Credentials, error) {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return Credentials{}, err
	}
	if err := s.countHits(ctx, limit{"attempts per IP", GetNetwork(clientIP), s.HourlyLimitPerIP, time.Hour}); err != nil {
		return Credentials{}, err
	}
	stored, err := s.countAttempt(ctx, email)
	if err != nil {
		return Credentials{}, err
	}
	code := strings.Join(strings.Fields(codeInput), "")
	if !hmac.Equal(stored.CodeHash, s.computeHash(email, code)) {
		return Credentials{}, ErrInvalidCode
	}

	var credentials Credentials
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deletion := tx.Delete(&signInCode{}, "email_hash = ? AND code_hash = ?", stored.EmailHash, stored.CodeHash)
		if deletion.Error != nil {
			return fmt.Errorf("consume code: %w", deletion.Error)
		}
		if deletion.RowsAffected == 0 {
			return ErrInvalidCode // A concurrent call consumed it.
		}
		credentials, err = s.openSession(tx, email)
		return err
	})
	return credentials, err
}

// countAttempt counts before the comparison, so concurrent guesses cannot exceed maxCodeAttempts.
func (s *Service) countAttempt(ctx context.Context, email string) (signInCode, error) {
	var stored signInCode
	update := s.DB.WithContext(ctx).Model(&stored).Clauses(clause.Returning{}).
		Where("email_hash = ? AND expires_at > ?", s.computeHash(email), s.Clock.Now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	switch {
	case update.Error != nil:
		return stored, fmt.Errorf("count code attempt: %w", update.Error)
	case update.RowsAffected == 0:
		return stored, ErrInvalidCode
	case stored.AttemptCount > maxCodeAttempts:
		return stored, ErrAttemptsExhausted
	default:
		return stored, nil
	}
}
