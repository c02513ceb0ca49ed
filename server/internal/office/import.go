package office

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"
	"slices"
	"time"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"lopin/internal/job"
	"lopin/internal/parcel"
	"lopin/internal/provider/directory"
)

const (
	// The directory lists about 135 offices for about 34,000 communes.
	defaultMinOfficeCount  = 100
	defaultMinCommuneCount = 30_000

	importInterval = 7 * 24 * time.Hour
)

type importArgs struct{}

func (importArgs) Kind() string { return "import_offices" }

func (s *Service) RegisterJobs(registry *job.Registry) {
	job.Register(registry, 15*time.Minute, func(ctx context.Context, _ *river.Job[importArgs]) error {
		return s.ImportIfDue(ctx)
	})
	registry.Schedule(time.Hour, importArgs{})
}

// loadImportTime returns the time of the last successful import, or the zero time.
func (s *Service) loadImportTime(ctx context.Context) (time.Time, error) {
	var importedAt sql.NullTime
	if err := s.DB.WithContext(ctx).Raw("SELECT max(imported_at) FROM offices").Scan(&importedAt).Error; err != nil {
		return time.Time{}, fmt.Errorf("load time of office import: %w", err)
	}
	return importedAt.Time, nil
}

// ImportIfDue imports unless the last import is less than a week old.
func (s *Service) ImportIfDue(ctx context.Context) error {
	importedAt, err := s.loadImportTime(ctx)
	if err != nil || s.Clock.Now().Before(importedAt.Add(importInterval)) {
		return err
	}
	return s.Import(ctx)
}

// Import replaces the offices with those of the directory. On any error the previous ones remain.
func (s *Service) Import(ctx context.Context) error {
	offices, err := s.Directory.ListOffices(ctx)
	if err != nil {
		return fmt.Errorf("download offices: %w", err)
	}
	// A renamed field would otherwise replace every envelope address with a blank one.
	if !slices.ContainsFunc(offices, func(office directory.Office) bool { return office.PostalAddress != "" }) {
		return fmt.Errorf("none of the directory's %d offices has a postal address", len(offices))
	}
	officeIDsByCommune, err := s.Directory.ListOfficeIDsByCommune(ctx)
	if err != nil {
		return fmt.Errorf("download communes of offices: %w", err)
	}
	assignments := newAssignments(offices, officeIDsByCommune)
	minOfficeCount := cmp.Or(s.MinOfficeCount, defaultMinOfficeCount)
	minCommuneCount := cmp.Or(s.MinCommuneCount, defaultMinCommuneCount)
	if len(offices) < minOfficeCount || assignments.communeCount < minCommuneCount {
		return fmt.Errorf("directory has %d offices for %d communes: expected at least %d for %d",
			len(offices), assignments.communeCount, minOfficeCount, minCommuneCount)
	}
	if err := s.replaceRows(ctx, offices, assignments); err != nil {
		return fmt.Errorf("store offices: %w", err)
	}
	return nil
}

func (s *Service) replaceRows(ctx context.Context, offices []directory.Office, assignments assignments) error {
	importedAt := s.Clock.Now()
	rows := make([]officeRow, len(offices))
	for index, office := range offices {
		rows[index] = newOfficeRow(office, importedAt)
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock orders concurrent imports, and does not block readers.
		if err := tx.Exec("LOCK TABLE offices IN EXCLUSIVE MODE; DELETE FROM office_communes; DELETE FROM offices").Error; err != nil {
			return err
		}
		if err := tx.Create(&rows).Error; err != nil {
			return err
		}
		// GORM would expand each slice into one parameter per item.
		_, err := tx.Statement.ConnPool.ExecContext(ctx,
			"INSERT INTO office_communes (insee_code, office_id) SELECT DISTINCT * FROM unnest($1::text[], $2::text[])",
			assignments.inseeCodes, assignments.officeIDs)
		return err
	})
}

func newOfficeRow(office directory.Office, importedAt time.Time) officeRow {
	row := officeRow{
		Office:         Office{ID: office.ID, Name: office.Name, Email: office.Email, PostalAddress: office.PostalAddress, Phone: office.Phone},
		DepartmentCode: parcel.GetDepartmentCode(office.SeatInseeCode),
		ImportedAt:     importedAt,
	}
	if office.Location != nil {
		row.Longitude, row.Latitude = new(office.Location.Lon()), new(office.Location.Lat())
	}
	return row
}

// assignments holds the columns of office_communes.
type assignments struct {
	inseeCodes, officeIDs []string
	communeCount          int
}

// newAssignments drops the IDs of closed offices, which the directory can still assign to a commune.
func newAssignments(offices []directory.Office, officeIDsByCommune map[string][]string) assignments {
	isOpen := map[string]bool{}
	for _, office := range offices {
		isOpen[office.ID] = true
	}
	var result assignments
	for inseeCode, officeIDs := range officeIDsByCommune {
		previousCount := len(result.officeIDs)
		for _, officeID := range officeIDs {
			if isOpen[officeID] {
				result.inseeCodes = append(result.inseeCodes, inseeCode)
				result.officeIDs = append(result.officeIDs, officeID)
			}
		}
		if len(result.officeIDs) > previousCount {
			result.communeCount++
		}
	}
	return result
}
