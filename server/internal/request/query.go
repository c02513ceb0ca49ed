package request

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lopin/internal/apperror"
	"lopin/internal/parcel"
)

// duplicateWindow is how long a new request for the same parcel needs a confirmation.
const duplicateWindow = 30 * 24 * time.Hour

// listOrder puts first the statuses that need the user.
const listOrder = `
	array_position(ARRAY['failed', 'ready_to_post', 'submitted', 'posted', 'delivered', 'taken_in_charge', 'notified'], status),
	created_at DESC, id`

type Page struct {
	Requests      []Request
	TotalCount    int
	CountByStatus map[string]int
}

func (s *Service) List(ctx context.Context, userID uuid.UUID, offset, limit int) (Page, error) {
	db := s.DB.WithContext(ctx)
	page := Page{CountByStatus: map[string]int{}}
	var counts []struct {
		Status string
		Count  int
	}
	if err := db.Raw("SELECT status, count(*) FROM requests WHERE user_id = ? GROUP BY status", userID).Scan(&counts).Error; err != nil {
		return page, fmt.Errorf("count requests: %w", err)
	}
	for _, row := range counts {
		page.CountByStatus[row.Status] = row.Count
		page.TotalCount += row.Count
	}
	if offset >= page.TotalCount {
		return page, nil
	}
	if err := selectWithEvents(db, userID).Order(listOrder).Offset(offset).Limit(limit).Find(&page.Requests).Error; err != nil {
		return page, fmt.Errorf("list requests: %w", err)
	}
	return page, nil
}

func (s *Service) Get(ctx context.Context, userID, id uuid.UUID) (Request, error) {
	return loadRequest(s.DB.WithContext(ctx), userID, id)
}

// GetForm returns the signed PDF.
func (s *Service) GetForm(ctx context.Context, userID, id uuid.UUID) ([]byte, error) {
	var form requestForm
	err := s.DB.WithContext(ctx).Joins("JOIN requests ON requests.id = request_id").
		Take(&form, "request_id = ? AND user_id = ?", id, userID).Error
	return form.PDF, wrapLoadError(err, id)
}

// GetRecentSubmission returns when the user last requested the parcel within duplicateWindow, or nil.
func (s *Service) GetRecentSubmission(ctx context.Context, userID uuid.UUID, parcelID parcel.ID) (*time.Time, error) {
	return loadRecentSubmission(s.DB.WithContext(ctx), userID, parcelID, s.Clock.Now())
}

func loadRecentSubmission(db *gorm.DB, userID uuid.UUID, parcelID parcel.ID, now time.Time) (*time.Time, error) {
	var latest struct{ CountedAt *time.Time }
	err := db.Raw(
		"SELECT max(counted_at) AS counted_at FROM requests WHERE user_id = ? AND parcel_id = ? AND status <> 'failed' AND counted_at > ?",
		userID, parcelID, now.Add(-duplicateWindow),
	).Scan(&latest).Error
	if err != nil {
		return nil, fmt.Errorf("load recent request: %w", err)
	}
	return latest.CountedAt, nil
}

func loadRequest(db *gorm.DB, userID, id uuid.UUID) (Request, error) {
	var request Request
	err := selectWithEvents(db, userID).Take(&request, "id = ?", id).Error
	return request, wrapLoadError(err, id)
}

func selectWithEvents(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Preload("Events", func(events *gorm.DB) *gorm.DB { return events.Order("id") }).Where("user_id = ?", userID)
}

func wrapLoadError(err error, id uuid.UUID) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("load request %s: %w", id, err)
	}
	return nil
}
