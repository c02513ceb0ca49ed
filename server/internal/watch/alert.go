package watch

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lopin/internal/apperror"
	"lopin/internal/parcel"
)

type Alert struct {
	ID        uuid.UUID
	WatchID   uuid.UUID
	Kind      Kind
	Change    Change `gorm:"serializer:json"`
	IsRead    bool
	CreatedAt time.Time
	// ParcelID and CommuneName are read from the watch.
	ParcelID    parcel.ID `gorm:"->"`
	CommuneName string    `gorm:"->"`
}

// AlertPage counts all of a user's alerts, not only those in Alerts.
type AlertPage struct {
	Alerts      []Alert `gorm:"-"`
	TotalCount  int
	UnreadCount int
}

// ListAlerts returns one page of the user's alerts, newest first.
func (s *Service) ListAlerts(ctx context.Context, userID uuid.UUID, offset, limit int) (AlertPage, error) {
	alerts := s.DB.WithContext(ctx).Model(&Alert{}).
		Joins("JOIN watches ON watches.id = alerts.watch_id").Where("watches.user_id = ?", userID).
		Session(&gorm.Session{})
	var page AlertPage
	err := alerts.Select("count(*) AS total_count, count(*) FILTER (WHERE NOT is_read) AS unread_count").Scan(&page).Error
	if err != nil {
		return page, fmt.Errorf("count alerts: %w", err)
	}
	err = alerts.Select("alerts.*, watches.parcel_id, watches.parcel ->> 'communeName' AS commune_name").
		Order("alerts.created_at DESC, alerts.id DESC").Offset(offset).Limit(limit).Find(&page.Alerts).Error
	if err != nil {
		return page, fmt.Errorf("list alerts: %w", err)
	}
	return page, nil
}

func (s *Service) MarkAlertRead(ctx context.Context, userID, id uuid.UUID) error {
	result := s.queryAlerts(ctx, userID).Where("id = ?", id).Update("is_read", true)
	if result.Error != nil {
		return fmt.Errorf("mark alert %s read: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	return nil
}

func (s *Service) MarkAllAlertsRead(ctx context.Context, userID uuid.UUID) error {
	if err := s.queryAlerts(ctx, userID).Where("NOT is_read").Update("is_read", true).Error; err != nil {
		return fmt.Errorf("mark alerts read: %w", err)
	}
	return nil
}

func (s *Service) queryAlerts(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&Alert{}).Where("watch_id IN (SELECT id FROM watches WHERE user_id = ?)", userID)
}
