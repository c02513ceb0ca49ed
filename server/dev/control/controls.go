package control

import (
	"cmp"
	"context"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lopin/dev/relay"
	"lopin/dev/seed"
	"lopin/dev/standin"
	"lopin/internal/billing"
	"lopin/internal/parcel"
	"lopin/internal/request"
	"lopin/internal/sale"
)

// The inputs have no tags: JSON matches field names in any case, and the page's forms use them as they are.

type accountInput struct {
	Email string
}

func (c Controls) createAccount(ctx context.Context, input accountInput) (gin.H, error) {
	credentials, err := c.Seeder.CreateAccount(ctx, input.Email)
	return gin.H{"token": credentials.Token, "userId": credentials.UserID}, err
}

func (c Controls) subscribe(ctx context.Context, input accountInput) (gin.H, error) {
	userID, err := c.Seeder.FindUserID(ctx, input.Email)
	if err != nil {
		return nil, err
	}
	return nil, c.Seeder.Subscribe(ctx, userID)
}

type creditsInput struct {
	Email string
	Count int
}

func (c Controls) grantCredits(ctx context.Context, input creditsInput) (gin.H, error) {
	userID, err := c.Seeder.FindUserID(ctx, input.Email)
	if err != nil {
		return nil, err
	}
	return nil, c.Seeder.GrantCredits(ctx, userID, input.Count)
}

type requestInput struct {
	Email string
	seed.PastRequest
}

func (c Controls) createRequest(ctx context.Context, input requestInput) (gin.H, error) {
	userID, err := c.Seeder.FindUserID(ctx, input.Email)
	if err != nil {
		return nil, err
	}
	input.Reason = cmp.Or(input.Reason, request.Reason("neighbourhood"))
	id, err := c.Seeder.CreateRequest(ctx, userID, input.PastRequest)
	return gin.H{"id": id}, err
}

type clockInput struct {
	// Now is left out to return to the system's time.
	Now time.Time
}

func (c Controls) setClock(ctx context.Context, input clockInput) (gin.H, error) {
	c.Clock.set(cmp.Or(input.Now, time.Now()))
	return nil, c.Seeder.App.Requests.SendReminders(ctx)
}

type zoneInput struct {
	ParcelID parcel.ID `binding:"len=14"`
	Code     string    `binding:"required"`
	Type     string    `binding:"required"`
}

func (c Controls) setZone(_ context.Context, input zoneInput) (gin.H, error) {
	c.Seeder.StandIns.Zoning.SetZone(input.ParcelID, input.Code, input.Type)
	return nil, nil
}

type saleInput struct {
	ParcelID parcel.ID `binding:"len=14"`
}

func (c Controls) publishSale(ctx context.Context, input saleInput) (gin.H, error) {
	if err := c.Seeder.StandIns.Sales.PublishSale(input.ParcelID, c.Clock.Now().AddDate(0, 0, -7)); err != nil {
		return nil, err
	}
	_, err := c.Seeder.App.Sales.ImportLatest(ctx, sale.ImportOptions{})
	return nil, err
}

type failureInput struct {
	Provider string
	Failure  standin.Failure `binding:"oneof=none slow 429 500 reset garbage"`
}

func (c Controls) setFailure(_ context.Context, input failureInput) (gin.H, error) {
	return nil, c.Seeder.StandIns.SetFailure(input.Provider, input.Failure)
}

type smtpInput struct {
	Refusal relay.Refusal `binding:"oneof=none temporary permanent"`
}

func (c Controls) setSMTPRefusal(_ context.Context, input smtpInput) (gin.H, error) {
	c.Seeder.StandIns.Relay.SetRefusal(input.Refusal)
	return nil, nil
}

// reset ends the clock change, the provider failures and the SMTP refusal.
func (c Controls) reset(context.Context, struct{}) (gin.H, error) {
	c.Clock.offset.Store(0)
	c.Seeder.StandIns.ClearFailures()
	c.Seeder.StandIns.Relay.SetRefusal(relay.NoRefusal)
	return nil, nil
}

func (c Controls) runDailyJob(ctx context.Context, _ struct{}) (gin.H, error) {
	report, err := c.Seeder.App.Watches.CheckAll(ctx)
	return gin.H{"parcelCount": report.ParcelCount, "failedCount": report.FailedCount, "alertCount": report.AlertCount}, err
}

type purchaseInput struct {
	ProductID billing.ProductID `binding:"oneof=single_request watch_monthly"`
}

func (c Controls) buyProduct(_ context.Context, input purchaseInput) (gin.H, error) {
	return gin.H{"receipt": c.Seeder.StandIns.Store.Buy(input.ProductID)}, nil
}

type videoInput struct {
	RewardID uuid.UUID
}

func (c Controls) completeVideo(_ context.Context, input videoInput) (gin.H, error) {
	c.Seeder.StandIns.Store.CompleteVideo(input.RewardID)
	return nil, nil
}
