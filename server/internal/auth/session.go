package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lopin/internal/account"
)

// sessionLifetime restarts when a session is used in its second half.
const sessionLifetime = 180 * 24 * time.Hour

type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	TokenHash []byte
	CreatedAt time.Time
	ExpiresAt time.Time
}

// Credentials hold the only clear copy of a session token.
type Credentials struct {
	Token  string
	UserID uuid.UUID
}

// Authenticate returns the session of token, or account.ErrUnauthorized.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	now := s.Clock.Now()
	var session Session
	// Every API call runs this query, so it skips GORM's statement building and reflection.
	err := s.DB.ConnPool.QueryRowContext(ctx,
		"SELECT id, user_id, expires_at FROM sessions WHERE token_hash = $1 AND expires_at > $2", hashToken(token), now,
	).Scan(&session.ID, &session.UserID, &session.ExpiresAt)
	if errors.Is(err, sql.ErrNoRows) {
		return session, account.ErrUnauthorized
	}
	if err != nil {
		return session, fmt.Errorf("load session: %w", err)
	}

	if session.ExpiresAt.Sub(now) < sessionLifetime/2 {
		if err := s.DB.WithContext(ctx).Model(&session).Update("expires_at", now.Add(sessionLifetime)).Error; err != nil {
			return session, fmt.Errorf("extend session: %w", err)
		}
	}
	return session, nil
}

func (s *Service) RevokeSession(ctx context.Context, id uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&Session{ID: id}).Error; err != nil {
		return fmt.Errorf("revoke session: %w", err)
	}
	return nil
}

func (s *Service) openSession(tx *gorm.DB, email string) (Credentials, error) {
	now := s.Clock.Now()
	user := account.User{ID: uuid.New(), Email: email, EmailHash: s.computeHash(email), CreatedAt: now}
	// For a known email, the update makes RETURNING give the existing ID.
	err := tx.Clauses(
		clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email_hash"})},
		clause.Returning{Columns: []clause.Column{{Name: "id"}}},
	).Create(&user).Error
	if err != nil {
		return Credentials{}, fmt.Errorf("create user: %w", err)
	}

	token := rand.Text()
	session := Session{ID: uuid.New(), UserID: user.ID, TokenHash: hashToken(token), CreatedAt: now, ExpiresAt: now.Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return Credentials{}, fmt.Errorf("create session: %w", err)
	}
	return Credentials{Token: token, UserID: user.ID}, nil
}

// hashToken needs no key: a token has 128 random bits.
func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
