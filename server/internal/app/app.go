package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"

	"lopin/internal/account"
	"lopin/internal/api"
	"lopin/internal/auth"
	"lopin/internal/billing"
	"lopin/internal/cerfa"
	"lopin/internal/clock"
	"lopin/internal/config"
	"lopin/internal/mail"
	"lopin/internal/request"
)

// Dependencies are what an entry point chooses in code rather than by a setting.
type Dependencies struct {
	Clock           clock.Clock
	ReceiptVerifier billing.ReceiptVerifier
	RewardVerifier  billing.RewardVerifier
	Logger          *slog.Logger
}

// NewProductionDependencies is where a billing or ad vendor's verifier is plugged in.
func NewProductionDependencies(logger *slog.Logger) Dependencies {
	return Dependencies{
		Clock:           clock.System{},
		ReceiptVerifier: billing.NoVendor{},
		RewardVerifier:  billing.NoVendor{},
		Logger:          logger,
	}
}

type App struct {
	*DataServices
	Auth     *auth.Service
	Accounts *account.Service
	Billing  *billing.Service
	Forms    *cerfa.Service
	Requests *request.Service
	Handler  http.Handler

	settings config.Server
	clock    clock.Clock
}

// Open builds the server without listening or working jobs. The caller must call Close.
func Open(ctx context.Context, settings config.Server, dependencies Dependencies) (*App, error) {
	mailer, err := mail.NewSMTPSender(mail.Config{
		Host:         settings.SMTPHost,
		Port:         settings.SMTPPort,
		User:         settings.SMTPUser,
		Password:     settings.SMTPPassword,
		TLS:          settings.SMTPTLS,
		From:         settings.MailFrom,
		BounceDomain: settings.MailBounceDomain,
	})
	if err != nil {
		return nil, err
	}
	clock := dependencies.Clock
	data, err := OpenDataServices(ctx, settings.Data, clock)
	if err != nil {
		return nil, err
	}

	a := &App{DataServices: data, settings: settings, clock: clock}
	a.Auth = &auth.Service{
		DB:               a.DB,
		Clock:            clock,
		Mailer:           mailer,
		SecretKey:        []byte(settings.SecretKey),
		HourlyLimitPerIP: settings.SignInsPerIPHour,
	}
	a.Accounts = &account.Service{DB: a.DB, Clock: clock}
	a.Billing = &billing.Service{
		DB:              a.DB,
		Clock:           clock,
		ReceiptVerifier: dependencies.ReceiptVerifier,
		RewardVerifier:  dependencies.RewardVerifier,
	}
	a.Forms = cerfa.NewService(a.newTemplateLoader())
	a.Requests = &request.Service{
		DB:             a.DB,
		Clock:          clock,
		Queue:          a.Queue,
		Parcels:        a.Parcels,
		Offices:        a.Offices,
		Forms:          a.Forms,
		Mail:           mailer,
		Push:           a.Push,
		DailyMailLimit: settings.OfficeDailyMailLimit,
	}

	a.Handler, err = api.NewRouter(ctx, a.newHandlers(), api.RouterConfig{
		Auth:              a.Auth,
		ReportSecret:      settings.MailReportSecret,
		RequestsPerSecond: settings.RequestsPerSecond,
		TrustedProxies:    settings.TrustedProxies,
		Logger:            dependencies.Logger,
		Metrics:           a.Metrics,
	})
	if err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

func (a *App) newTemplateLoader() cerfa.TemplateLoader {
	if a.settings.FormTemplatePath != "" {
		return cerfa.NewFileLoader(a.settings.FormTemplatePath)
	}
	return cerfa.NewDownloadLoader(a.DB, a.settings.FormTemplateURL, a.newTransport("form"))
}

func (a *App) newHandlers() api.Handlers {
	return api.Handlers{
		HealthHandlers:  api.HealthHandlers{DB: a.DB},
		AuthHandlers:    api.AuthHandlers{Auth: a.Auth},
		AccountHandlers: api.AccountHandlers{DB: a.DB, Clock: a.clock, Accounts: a.Accounts, Requests: a.Requests},
		BillingHandlers: api.BillingHandlers{Billing: a.Billing},
		ParcelHandlers:  api.ParcelHandlers{Parcels: a.Parcels},
		SearchHandlers:  api.SearchHandlers{Search: a.Search},
		SaleHandlers:    api.SaleHandlers{Parcels: a.Parcels, Sales: a.Sales},
		ZoningHandlers:  api.ZoningHandlers{Zoning: a.Zoning},
		RiskHandlers:    api.RiskHandlers{Risks: a.Risks},
		OfficeHandlers:  api.OfficeHandlers{Offices: a.Offices},
		RequestHandlers: api.RequestHandlers{Requests: a.Requests},
		PushHandlers:    api.PushHandlers{Push: a.Push},
		WatchHandlers:   api.WatchHandlers{Watches: a.Watches},
	}
}
