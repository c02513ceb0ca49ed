// Package office finds the land-tax offices that are competent for a commune.
package office

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"gorm.io/gorm"

	"lopin/internal/apperror"
	"lopin/internal/clock"
	"lopin/internal/parcel"
	"lopin/internal/provider/directory"
)

var ErrNotImported = apperror.New(apperror.Unavailable, "offices_unavailable")

// Office is stored as JSON with requests, so its field tags are a stored format.
type Office struct {
	ID   string `json:"id"`
	Name string `json:"name"`
	// Email is empty when the office takes requests by post only.
	Email string `json:"email,omitempty"`
	// PostalAddress has one line of the envelope per line, without Name.
	PostalAddress string `json:"postalAddress"`
	Phone         string `json:"phone,omitempty"`
}

type officeRow struct {
	Office
	DepartmentCode      string
	Longitude, Latitude *float64
	ImportedAt          time.Time
}

func (officeRow) TableName() string { return "offices" }

type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Directory *directory.Client
	// MinOfficeCount and MinCommuneCount are the thresholds of Import. Zero selects the national default.
	MinOfficeCount  int
	MinCommuneCount int
}

// A commune that the directory lacks, such as a new one or an arrondissement, takes its department's offices.
const candidatesQuery = `
	WITH assigned AS (SELECT office_id FROM office_communes WHERE insee_code = @inseeCode)
	SELECT id, name, phone, longitude, latitude,
		coalesce(overrides.email, offices.email) AS email,
		coalesce(overrides.postal_address, offices.postal_address) AS postal_address
	FROM offices LEFT JOIN office_overrides AS overrides ON overrides.office_id = offices.id
	WHERE id IN (SELECT office_id FROM assigned)
		OR (department_code = @departmentCode AND NOT EXISTS (SELECT FROM assigned))
	ORDER BY name, id`

// List returns the offices that the user can choose from, nearest to near first. near may be nil.
// Offices that all share one email address count as one.
func (s *Service) List(ctx context.Context, inseeCode string, near *orb.Point) ([]Office, error) {
	var rows []officeRow
	arguments := map[string]any{"inseeCode": inseeCode, "departmentCode": parcel.GetDepartmentCode(inseeCode)}
	if err := s.DB.WithContext(ctx).Raw(candidatesQuery, arguments).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list offices of commune %s: %w", inseeCode, err)
	}
	if len(rows) == 0 {
		return nil, s.checkImported(ctx)
	}
	if near != nil {
		slices.SortStableFunc(rows, func(a, b officeRow) int {
			return cmp.Compare(a.computeDistance(*near), b.computeDistance(*near))
		})
	}
	offices := make([]Office, len(rows))
	for index, row := range rows {
		offices[index] = row.Office
	}
	if haveSameEmail(offices) {
		return offices[:1], nil
	}
	return offices, nil
}

func (s *Service) checkImported(ctx context.Context) error {
	importedAt, err := s.loadImportTime(ctx)
	if err == nil && importedAt.IsZero() {
		return ErrNotImported
	}
	return err
}

func (r officeRow) computeDistance(point orb.Point) float64 {
	if r.Longitude == nil || r.Latitude == nil {
		return math.Inf(1)
	}
	return geo.Distance(point, orb.Point{*r.Longitude, *r.Latitude})
}

func haveSameEmail(offices []Office) bool {
	return !slices.ContainsFunc(offices, func(office Office) bool {
		return office.Email == "" || office.Email != offices[0].Email
	})
}
