// Package test holds the tests that call the API of the whole server.
package test

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/seed"
	"lopin/internal/api"
	"lopin/internal/app"
	"lopin/internal/billing"
	"lopin/internal/clock"
	"lopin/test/apptest"
)

const accountEmail = "camille@lopin.example"

func useProductionDependencies(_ map[string]string, dependencies *app.Dependencies) {
	*dependencies = app.NewProductionDependencies(slog.New(slog.DiscardHandler))
}

// startWithFilledAccount returns a user who has a row in every table.
func startWithFilledAccount(t *testing.T) (*apptest.Server, *apptest.Client) {
	t.Parallel()
	server := apptest.Start(t)
	user := server.CreateUser(seed.FilledAccountEmail)
	require.Equal(t, http.StatusNoContent, user.Send(http.MethodPut, "/me/push-token", map[string]string{"token": "ExponentPushToken[a]"}).Status)
	require.Equal(t, http.StatusCreated, user.Post("/rewards", nil).Status)
	require.NoError(t, server.Seeder.ImportData(t.Context()))
	require.NoError(t, server.Seeder.CreateFilledAccount(t.Context()))
	require.Equal(t, http.StatusNoContent, user.Post("/auth/code", map[string]string{"email": seed.FilledAccountEmail}).Status)
	return server, user
}

func listTablesContaining(t *testing.T, server *apptest.Server, text string) []string {
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	var matches []string
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, server.DB.Table(table+" AS scanned").Where("strpos(scanned::text, ?) > 0", text).Count(&rowCount).Error)
		if rowCount > 0 {
			matches = append(matches, table)
		}
	}
	return matches
}

func TestEmailedCodeOpensAnAccountWithOneCredit(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	client := server.NewClient()
	client.Post("/auth/code", map[string]string{"email": accountEmail})
	code := server.StandIns.Relay.Messages(accountEmail)[0].Subject[:6]

	session := apptest.Decode[api.Session](client.Post("/auth/verify", map[string]string{"email": accountEmail, "code": code}))

	client.Header.Set("Authorization", "Bearer "+session.Token)
	assert.Equal(t, 1, apptest.Decode[api.Account](client.Get("/me")).CreditCount)
}

func TestKnownAndUnknownEmailsGetTheSameResponse(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.CreateUser(accountEmail)
	for _, email := range []string{accountEmail, "unknown@lopin.example"} {
		assert.Equal(t, http.StatusNoContent, server.NewClient().Post("/auth/code", map[string]string{"email": email}).Status)
	}
}

func TestRefusalFollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewClient()
	client.Header.Set("Accept-Language", "en-GB")
	refusal := client.Post("/auth/code", map[string]string{"email": "camille"}).RequireRefusal(http.StatusBadRequest, "invalid_email")
	assert.Equal(t, "This email address is not valid.", refusal.Message)
}

func TestExportHoldsEveryKindOfData(t *testing.T) {
	_, user := startWithFilledAccount(t)
	export := apptest.Decode[map[string]any](user.Get("/me/export"))
	for _, kind := range []string{"profile", "sessions", "credits", "requests", "status_events", "watches", "alerts", "purchases"} {
		assert.NotEmpty(t, export[kind], kind)
	}
}

func TestExportOmitsMailReportTokens(t *testing.T) {
	server, user := startWithFilledAccount(t)
	var token string
	require.NoError(t, server.DB.Raw("SELECT max(report_token) FROM requests").Scan(&token).Error)
	assert.NotContains(t, string(user.Get("/me/export").Body), token)
}

func TestDeletionLeavesNoTraceOfTheUserInAnyTable(t *testing.T) {
	server, user := startWithFilledAccount(t)
	require.Contains(t, listTablesContaining(t, server, user.UserID.String()), "river_job")

	require.Equal(t, http.StatusNoContent, user.Send(http.MethodDelete, "/me", nil).Status)

	for _, trace := range []string{user.UserID.String(), seed.FilledAccountEmail, seed.Profile.FullName, "ExponentPushToken[a]"} {
		assert.Empty(t, listTablesContaining(t, server, trace), trace)
	}
}

func TestSigningUpAgainKeepsTheLimitCounts(t *testing.T) {
	server, user := startWithFilledAccount(t)
	expected := apptest.Decode[api.Account](user.Get("/me")).Quota
	require.Positive(t, expected.WeekCount)

	user.Send(http.MethodDelete, "/me", nil)

	assert.Equal(t, expected, apptest.Decode[api.Account](server.CreateUser(seed.FilledAccountEmail).Get("/me")).Quota)
}

func TestSigningUpAgainGrantsNoSecondMonthlyCredit(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	user := server.CreateUser(accountEmail)
	user.Get("/me")

	user.Send(http.MethodDelete, "/me", nil)

	assert.Zero(t, apptest.Decode[api.Account](server.CreateUser(accountEmail).Get("/me")).CreditCount)
}

func TestSigningUpAgainInTheLastHourOfOctoberGrantsNoSecondMonthlyCredit(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.Clock.Set(time.Date(2027, time.October, 1, 0, 10, 0, 0, clock.Paris))
	user := server.CreateUser(accountEmail)
	user.Get("/me")
	server.Clock.Set(time.Date(2027, time.October, 31, 23, 50, 0, 0, clock.Paris))

	user.Send(http.MethodDelete, "/me", nil)

	assert.Zero(t, apptest.Decode[api.Account](server.CreateUser(accountEmail).Get("/me")).CreditCount)
}

func TestProductionRefusesAReceiptOfTheFakeStore(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, useProductionDependencies)
	receipt := server.StandIns.Store.Buy(billing.ProductSingleRequest)
	server.CreateUser(accountEmail).Post("/purchases", map[string]string{"receipt": receipt}).RequireRefusal(http.StatusConflict, "receipt_rejected")
}

func TestProductionRefusesAVideoOfTheFakeAdProvider(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, useProductionDependencies)
	user := server.CreateUser(accountEmail)
	reward := apptest.Decode[api.CreateReward201JSONResponse](user.Post("/rewards", nil))
	server.StandIns.Store.CompleteVideo(reward.ID)
	user.Post("/rewards/"+reward.ID.String()+"/claim", nil).RequireRefusal(http.StatusConflict, "reward_not_confirmed")
}

func TestProductionHasNoTestLogin(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, useProductionDependencies)
	for _, email := range []string{seed.NewAccountEmail, seed.FilledAccountEmail} {
		assert.Empty(t, listTablesContaining(t, server, email))
		server.NewClient().Post("/auth/verify", map[string]string{"email": email, "code": "000000"}).RequireRefusal(http.StatusBadRequest, "invalid_code")
	}
}
