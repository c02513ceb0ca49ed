// Package request files requests for a cadastral register extract and tracks them to the office's reply.
package request

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lopin/internal/account"
	"lopin/internal/cerfa"
	"lopin/internal/clock"
	"lopin/internal/job"
	"lopin/internal/mail"
	"lopin/internal/office"
	"lopin/internal/parcel"
	"lopin/internal/push"
)

type ParcelSource interface {
	parcel.Getter
	GetNearestAddress(ctx context.Context, id parcel.ID) (string, error)
}

type OfficeLister interface {
	// List returns the offices of a commune, nearest first.
	List(ctx context.Context, inseeCode string, near *orb.Point) ([]office.Office, error)
}

type FormFiller interface {
	Fill(ctx context.Context, form cerfa.Form) ([]byte, error)
}

type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Queue   *job.Queue
	Parcels ParcelSource
	Offices OfficeLister
	Forms   FormFiller
	Mail    mail.Sender
	Push    *push.Service
	// DailyMailLimit caps the emails to one office address per Paris day.
	DailyMailLimit int
}

// update is one change to a request, made in a transaction that holds account.LockUser.
type update struct {
	tx      *gorm.DB
	user    account.User
	request *Request
	now     time.Time
}

// updateRequest loads a request under its user's lock, applies change and saves the result, in one transaction.
func (s *Service) updateRequest(ctx context.Context, userID, id uuid.UUID, change func(update) error) (Request, error) {
	var request Request
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if request, err = loadRequest(tx, userID, id); err != nil {
			return err
		}
		if err := change(update{tx: tx, user: user, request: &request, now: s.Clock.Now()}); err != nil {
			return err
		}
		request.scheduleReminder()
		if err := tx.Omit(clause.Associations).Save(&request).Error; err != nil {
			return fmt.Errorf("save request %s: %w", id, err)
		}
		return nil
	})
	return request, err
}
