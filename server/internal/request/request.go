package request

import (
	"time"

	"github.com/google/uuid"

	"lopin/internal/account"
	"lopin/internal/credit"
	"lopin/internal/office"
	"lopin/internal/parcel"
)

type Channel string

const (
	ChannelEmail Channel = "email"
	ChannelPost  Channel = "post"
)

// Request keeps the parcel, the office and the requester as they were at submission.
type Request struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// InputHash tells a repeated submit from another request with the same ID.
	InputHash []byte
	ParcelID  parcel.ID
	Parcel    parcel.Parcel `gorm:"serializer:json;<-:create"`
	// Office is nil when the directory lists none for the commune.
	Office         *office.Office  `gorm:"serializer:json;<-:create"`
	Requester      account.Profile `gorm:"embedded;embeddedPrefix:requester_"`
	Reason         Reason
	ReasonText     string
	LotNumbers     string
	CreditSource   credit.Source
	MandateVersion string
	FormSHA256     []byte `gorm:"column:form_sha256"`

	Channel Channel
	Status  Status
	// Events is ordered oldest first.
	Events  []StatusEvent
	CanUndo bool

	// ReportToken identifies the email in delivery reports. A report can refund a credit, so it never leaves the server otherwise.
	ReportToken      *string `json:"-"`
	ReportStatusCode string
	SendAttemptCount int
	LastAttemptAt    *time.Time
	SentAt           *time.Time
	DeliveredAt      *time.Time
	BouncedAt        *time.Time

	// ReminderDueAt is nil when no reminder is pending.
	ReminderDueAt *time.Time
	RemindedAt    *time.Time

	// CountedAt is the date that the legal limits count.
	CountedAt time.Time
	CreatedAt time.Time
	// UpdatedAt is the time of the latest change that the user can see.
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

type StatusEvent struct {
	ID        int64
	RequestID uuid.UUID
	// FromStatus is empty on the first event.
	FromStatus Status
	ToStatus   Status
	Source     Source
	OccurredAt time.Time
}

// requestForm holds the signed PDF, which is the only copy of the signature.
type requestForm struct {
	RequestID uuid.UUID `gorm:"primaryKey"`
	PDF       []byte
}
