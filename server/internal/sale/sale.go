// Package sale imports the national property sales dataset (DVF) and lists the sales around a parcel.
package sale

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"lopin/internal/apperror"
	"lopin/internal/clock"
	"lopin/internal/parcel"
	"lopin/internal/provider/dvf"
)

// ErrUnavailable means that no imported release covers the parcel's department over the last five years.
var ErrUnavailable = apperror.New(apperror.Unavailable, "sales_unavailable")

type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	// Source is needed by ImportLatest only.
	Source *dvf.Client
}

// ID is a fingerprint of a sale. Unlike the dataset's own ID, it is the same in every release.
type ID int64

func (id ID) String() string {
	return fmt.Sprintf("%016x", uint64(id))
}

type Type string

const (
	House       Type = "Maison"
	Apartment   Type = "Appartement"
	Commercial  Type = "Local"
	Outbuilding Type = "Dépendance"
	Land        Type = "Terrain"
	Mixed       Type = "Mixte"
	// Other has no listed premises and is not bare land. It is nearly always an off-plan sale.
	Other Type = "Autre"
)

// Sale is one deed, as seen from one parcel. Its price, areas and price per m² are zero when unknown.
type Sale struct {
	ID ID
	// Date is midnight UTC.
	Date        time.Time
	Type        Type
	PriceEur    int64
	BuiltAreaM2 int
	LandAreaM2  int
	PricePerM2  int
	// UnitCount counts houses, apartments and commercial units.
	UnitCount int

	// ParcelID is the parcel itself when IsOnParcel, and otherwise the nearest parcel of the sale.
	ParcelID   parcel.ID
	IsOnParcel bool
	// DistanceM is nil when the dataset has no coordinates for ParcelID.
	DistanceM *int
}

// IsBulk reports whether the price covers several built units.
func (s Sale) IsBulk() bool {
	return s.UnitCount > 1
}
