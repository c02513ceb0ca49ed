package sale

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"lopin/internal/parcel"
)

// excludedCodePrefixes start the INSEE codes of the territories that the dataset omits.
var excludedCodePrefixes = []string{
	"57", "67", "68", // Moselle and Alsace
	"975",          // Saint-Pierre-et-Miquelon
	"976",          // Mayotte
	"977", "97123", // Saint-Barthélemy, and its former code
	"978", "97127", // Saint-Martin, and its former code
}

// Release is one import. A later import has a larger ID.
type Release struct {
	ID int64
	// Version identifies the published files. It is empty for local files.
	Version    string
	SaleCount  int
	ImportedAt time.Time
}

func (Release) TableName() string { return "sale_releases" }

// Period includes both of its days, which are midnight UTC.
type Period struct {
	Start, End time.Time
}

// IsCovered reports whether the dataset includes the commune of id.
func IsCovered(id parcel.ID) bool {
	return !slices.ContainsFunc(excludedCodePrefixes, func(prefix string) bool { return strings.HasPrefix(id.InseeCode(), prefix) })
}

// GetRelease returns the current release, or ErrUnavailable before the first import.
func (s *Service) GetRelease(ctx context.Context) (Release, error) {
	var release Release
	err := s.DB.WithContext(ctx).Last(&release).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Release{}, ErrUnavailable
	}
	if err != nil {
		return Release{}, fmt.Errorf("load sales release: %w", err)
	}
	return release, nil
}

func (p Period) overlaps(other Period) bool {
	return !other.End.Before(p.Start) && !other.Start.After(p.End)
}

// extend returns the smallest period that contains p and day. The zero Period is empty.
func (p Period) extend(day time.Time) Period {
	if p.Start.IsZero() || day.Before(p.Start) {
		p.Start = day
	}
	if day.After(p.End) {
		p.End = day
	}
	return p
}
