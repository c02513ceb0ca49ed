// Package seed creates accounts and requests through the real services, for the dev entry point and the tests.
package seed

import (
	"context"
	"fmt"
	"regexp"

	"github.com/google/uuid"

	"lopin/dev/standin"
	"lopin/internal/account"
	"lopin/internal/app"
	"lopin/internal/auth"
	"lopin/internal/billing"
	"lopin/internal/clock"
	"lopin/internal/credit"
	"lopin/internal/locale"
	"lopin/internal/mail/mailtest"
)

var (
	Profile = account.Profile{FullName: "Camille Exemple", Address: "3 rue des Lilas", Postcode: "33000", City: "Bordeaux"}

	codePattern = regexp.MustCompile(`\d{6}`)
)

type Seeder struct {
	App      *app.App
	StandIns *standin.StandIns
	Clock    clock.Clock
}

// SignIn opens a session for email, creating its account if needed.
func (s Seeder) SignIn(ctx context.Context, email string) (auth.Credentials, error) {
	inbox := &mailtest.Sender{}
	service := *s.App.Auth
	service.Mailer = inbox
	// The email also stands for the client IP, so that the per-IP limit never applies.
	if err := service.SendCode(ctx, email, email, locale.French); err != nil {
		return auth.Credentials{}, err
	}
	return service.VerifyCode(ctx, email, codePattern.FindString(inbox.ListMessages()[0].Subject), email)
}

// CreateAccount signs in and fills in the profile.
func (s Seeder) CreateAccount(ctx context.Context, email string) (auth.Credentials, error) {
	credentials, err := s.SignIn(ctx, email)
	if err != nil {
		return credentials, err
	}
	return credentials, s.App.Accounts.UpdateProfile(ctx, credentials.UserID, Profile, true)
}

func (s Seeder) FindUserID(ctx context.Context, email string) (uuid.UUID, error) {
	var user account.User
	if err := s.App.DB.WithContext(ctx).Take(&user, "email = ?", email).Error; err != nil {
		return uuid.Nil, fmt.Errorf("find the account of %q: %w", email, err)
	}
	return user.ID, nil
}

// GrantCredits adds purchased credits.
func (s Seeder) GrantCredits(ctx context.Context, userID uuid.UUID, count int) error {
	for range count {
		if err := credit.Grant(s.App.DB.WithContext(ctx), userID, credit.SourcePurchase, s.Clock.Now()); err != nil {
			return err
		}
	}
	return nil
}

// Subscribe buys one month of watching.
func (s Seeder) Subscribe(ctx context.Context, userID uuid.UUID) error {
	_, err := s.App.Billing.RedeemReceipt(ctx, userID, s.StandIns.Store.Buy(billing.ProductWatchMonthly))
	return err
}
