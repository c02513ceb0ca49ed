package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lopin/internal/parcel"
	"lopin/internal/request"
	"lopin/internal/sale"
)

// The test logins. Their sign-in codes are random, like any other.
const (
	NewAccountEmail    = "nouveau@lopin.example"
	FilledAccountEmail = "camille@lopin.example"
)

const (
	soldParcelID    parcel.ID = "33063000AB0123"
	rezonedParcelID parcel.ID = "012900000B0712"
)

// history has a request in every status, and one past its response deadline.
var history = []PastRequest{
	{ParcelID: "480920000A0315", Reason: "inheritance", DaysAgo: 70, Steps: []request.Status{request.StatusTakenInCharge, request.StatusNotified}},
	{ParcelID: rezonedParcelID, Reason: "access", DaysAgo: 40},
	{ParcelID: "01053000AD0012", Reason: "works", DaysAgo: 25, Steps: []request.Status{request.StatusTakenInCharge}},
	{ParcelID: "33063000AB0088", Reason: "dispute", DaysAgo: 16, Steps: []request.Status{request.StatusPosted}},
	{ParcelID: "02408000AC0007", Reason: "purchase", DaysAgo: 12},
	{ParcelID: "01053000AD0031", Reason: "other", DaysAgo: 9, IsUnreported: true},
	{ParcelID: "01053000AD0048", Reason: "purchase", DaysAgo: 6},
	{ParcelID: "33063000AB0057", Reason: "neighbourhood"},
}

// CreateFilledAccount gives FilledAccountEmail requests, a subscription, watches and alerts.
func (s Seeder) CreateFilledAccount(ctx context.Context) error {
	credentials, err := s.CreateAccount(ctx, FilledAccountEmail)
	if err != nil {
		return err
	}
	for _, past := range history {
		if _, err := s.CreateRequest(ctx, credentials.UserID, past); err != nil {
			return fmt.Errorf("seed request for parcel %s: %w", past.ParcelID, err)
		}
	}
	if err := s.GrantCredits(ctx, credentials.UserID, 1); err != nil {
		return err
	}
	return s.createWatchesAndAlerts(ctx, credentials.UserID)
}

// ApplySeededChanges changes the zone and publishes the sale that the seeded alerts report.
// The fakes keep no state, so every start calls it.
func (s Seeder) ApplySeededChanges() error {
	s.StandIns.Zoning.SetZone(rezonedParcelID, "AUc", "AUc")
	return s.StandIns.Sales.PublishSale(soldParcelID, s.Clock.Now().AddDate(0, -1, 0))
}

func (s Seeder) createWatchesAndAlerts(ctx context.Context, userID uuid.UUID) error {
	if err := s.Subscribe(ctx, userID); err != nil {
		return err
	}
	for _, id := range []parcel.ID{"480920000A0315", soldParcelID, rezonedParcelID} {
		if _, err := s.App.Watches.Create(ctx, userID, id); err != nil {
			return fmt.Errorf("seed watch of parcel %s: %w", id, err)
		}
	}
	if err := s.ApplySeededChanges(); err != nil {
		return err
	}
	if _, err := s.App.Sales.ImportLatest(ctx, sale.ImportOptions{}); err != nil {
		return err
	}
	_, err := s.App.Watches.CheckAll(ctx)
	return err
}

// ImportData loads the fake offices and sales, which a server otherwise imports in the background.
func (s Seeder) ImportData(ctx context.Context) error {
	if err := s.App.Offices.Import(ctx); err != nil {
		return err
	}
	_, err := s.App.Sales.ImportLatest(ctx, sale.ImportOptions{})
	return err
}
