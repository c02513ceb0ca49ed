package seed

import (
	"context"
	"errors"
	"math"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lopin/internal/cerfa"
	"lopin/internal/clock/clocktest"
	"lopin/internal/credit"
	"lopin/internal/mail"
	"lopin/internal/mail/mailtest"
	"lopin/internal/parcel"
	"lopin/internal/request"
)

const day = 24 * time.Hour

// PastRequest describes a request that a user made DaysAgo.
type PastRequest struct {
	ParcelID parcel.ID
	Reason   request.Reason
	DaysAgo  int
	// IsUnreported leaves an email without its delivery report.
	IsUnreported bool
	// Steps are the statuses that the user then set, evenly spaced up to today.
	Steps []request.Status
}

// CreateRequest replays past through the real service, granting a credit if the user has none. The legal limits apply.
func (s Seeder) CreateRequest(ctx context.Context, userID uuid.UUID, past PastRequest) (uuid.UUID, error) {
	age := time.Duration(past.DaysAgo) * day
	pastClock := clocktest.New()
	pastClock.Set(s.Clock.Now().Add(-age))
	input := newInput(past)

	// One transaction hides the mail job from the workers until the request is sent, so they do not email it too.
	return input.ID, s.App.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		service := *s.App.Requests
		service.DB, service.Clock, service.Mail = tx, pastClock, &mailtest.Sender{}

		created, err := submitWithCredit(ctx, &service, userID, input)
		if err != nil {
			return err
		}
		if created.ReportToken != nil {
			if err := sendAndReport(ctx, &service, created, past.IsUnreported); err != nil {
				return err
			}
		}
		for _, status := range past.Steps {
			pastClock.Advance(age / time.Duration(len(past.Steps)+1))
			if _, err := service.SetStatus(ctx, userID, created.ID, status); err != nil {
				return err
			}
		}
		return nil
	})
}

func newInput(past PastRequest) request.Input {
	return request.Input{
		ID:               uuid.New(),
		ParcelID:         past.ParcelID,
		Reason:           past.Reason,
		ReasonText:       "Cette parcelle touche la mienne et je souhaite écrire à son propriétaire.",
		Signature:        DrawSignature(),
		ConfirmDuplicate: true,
	}
}

func submitWithCredit(ctx context.Context, service *request.Service, userID uuid.UUID, input request.Input) (request.Request, error) {
	created, err := service.Submit(ctx, userID, input)
	if !errors.Is(err, credit.ErrNoCredit) {
		return created, err
	}
	if err := credit.Grant(service.DB, userID, credit.SourcePurchase, service.Clock.Now()); err != nil {
		return created, err
	}
	return service.Submit(ctx, userID, input)
}

func sendAndReport(ctx context.Context, service *request.Service, created request.Request, isUnreported bool) error {
	if _, err := service.SendMail(ctx, created.UserID, created.ID); err != nil || isUnreported {
		return err
	}
	report := mail.Report{Token: *created.ReportToken, Outcome: mail.Delivered, StatusCode: "2.0.0"}
	if strings.HasPrefix(created.Office.Email, "bounce") {
		report.Outcome, report.StatusCode = mail.Failed, "5.1.1"
	}
	return service.ApplyReport(ctx, report)
}

// DrawSignature returns one looping stroke.
func DrawSignature() [][]cerfa.Point {
	stroke := make([]cerfa.Point, 80)
	for index := range stroke {
		angle := float64(index) / 3
		stroke[index] = cerfa.Point{X: 0.15 + angle/40 + 0.05*math.Cos(angle), Y: 0.5 + 0.3*math.Sin(angle)/(1+angle/10)}
	}
	return [][]cerfa.Point{stroke}
}
