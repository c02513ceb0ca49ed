package request_test

import (
	"context"
	"encoding/json"
	"math"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lopin/internal/account"
	"lopin/internal/account/accounttest"
	"lopin/internal/cerfa"
	"lopin/internal/clock"
	"lopin/internal/clock/clocktest"
	"lopin/internal/credit"
	"lopin/internal/database/databasetest"
	"lopin/internal/job"
	"lopin/internal/locale"
	"lopin/internal/mail"
	"lopin/internal/mail/mailtest"
	"lopin/internal/office"
	"lopin/internal/parcel"
	"lopin/internal/push"
	"lopin/internal/request"
)

const (
	emailParcelID      parcel.ID = "01053000AD0048"
	postalParcelID     parcel.ID = "33063000AB0123"
	noOfficeParcelID   parcel.ID = "05061000AB0001"
	twoOfficesParcelID parcel.ID = "69384000AB0001"

	day = 24 * time.Hour
)

var officesByInseeCode = map[string][]office.Office{
	"01053": {{ID: "ain", Name: "SDIF de l’Ain", Email: "ain@office.example", PostalAddress: "01000 Bourg-en-Bresse"}},
	"33063": {{ID: "gironde", Name: "SDIF de la Gironde", PostalAddress: "33000 Bordeaux"}},
	"69384": {{ID: "near", Name: "SDIF de Lyon"}, {ID: "far", Name: "SDIF de Villefranche", Email: "far@office.example"}},
}

// providers stands in for the cadastre, the directory and the form. Its "PDF" is the form's values as JSON.
type providers struct {
	parcelErr, fillErr error
	getAddress         func(context.Context) (string, error)
}

func (p *providers) Get(_ context.Context, id parcel.ID) (parcel.Parcel, error) {
	return parcel.Parcel{ID: id, CommuneName: "Bourg-en-Bresse", DepartmentName: "Ain"}, p.parcelErr
}

func (p *providers) GetNearestAddress(ctx context.Context, _ parcel.ID) (string, error) {
	return p.getAddress(ctx)
}

func (p *providers) List(_ context.Context, inseeCode string, _ *orb.Point) ([]office.Office, error) {
	return officesByInseeCode[inseeCode], nil
}

func (p *providers) Fill(_ context.Context, form cerfa.Form) ([]byte, error) {
	if p.fillErr != nil {
		return nil, p.fillErr
	}
	return json.Marshal(form)
}

// fixture is a service and a user with one device, whose only credit is the monthly one.
type fixture struct {
	t         require.TestingT
	ctx       context.Context
	db        *gorm.DB
	clock     *clocktest.Clock
	sender    *mailtest.Sender
	providers *providers
	service   *request.Service
	user      account.User
}

func newFixture(t testing.TB) *fixture {
	t.Helper()
	db := databasetest.New(t)
	queue, err := job.NewQueue(db)
	require.NoError(t, err)
	f := fixture{
		t: t, ctx: t.Context(), db: db, clock: clocktest.New(), sender: &mailtest.Sender{},
		providers: &providers{getAddress: func(context.Context) (string, error) { return "12 rue des Tilleuls", nil }},
	}
	f.service = &request.Service{
		DB: db, Clock: f.clock, Queue: queue, Parcels: f.providers, Offices: f.providers, Forms: f.providers, Mail: f.sender,
		Push: &push.Service{DB: db, Clock: f.clock, Queue: queue}, DailyMailLimit: math.MaxInt32,
	}
	return f.addUser(t)
}

// addUser returns a fixture for another user of the same service.
func (f fixture) addUser(t testing.TB) *fixture {
	t.Helper()
	f.user = accounttest.CreateUser(t, f.db)
	sessionID := accounttest.CreateSession(t, f.db, f.user.ID, f.clock.Now().AddDate(100, 0, 0))
	require.NoError(t, f.service.Push.SetToken(f.ctx, sessionID, f.user.ID.String(), locale.English))
	return &f
}

func newInput(parcelID parcel.ID) request.Input {
	return request.Input{
		ID:               uuid.New(),
		ParcelID:         parcelID,
		Reason:           "neighbourhood",
		ReasonText:       "Un arbre du terrain voisin menace ma toiture.",
		Signature:        newSignature(10),
		ConfirmDuplicate: true,
	}
}

func newSignature(pointCount int) [][]cerfa.Point {
	return [][]cerfa.Point{{{X: 0.1, Y: 0.2}}, slices.Repeat([]cerfa.Point{{X: 0.8, Y: 0.6}}, pointCount-1)}
}

func newParisTime(year int, month time.Month, dayOfMonth, hour int) time.Time {
	return time.Date(year, month, dayOfMonth, hour, 0, 0, 0, clock.Paris)
}

func (f *fixture) grantCredits(count int) {
	for range count {
		require.NoError(f.t, credit.Grant(f.db, f.user.ID, credit.SourcePurchase, f.clock.Now()))
	}
}

func (f *fixture) trySubmit(input request.Input) (request.Request, error) {
	return f.service.Submit(f.ctx, f.user.ID, input)
}

func (f *fixture) submit(parcelID parcel.ID) request.Request {
	submitted, err := f.trySubmit(newInput(parcelID))
	require.NoError(f.t, err)
	return submitted
}

// submitMany grants the credits that it spends.
func (f *fixture) submitMany(count int) {
	f.grantCredits(count)
	for range count {
		f.submit(postalParcelID)
	}
}

func (f *fixture) sendMail(target request.Request) time.Duration {
	retryDelay, err := f.service.SendMail(f.ctx, f.user.ID, target.ID)
	require.NoError(f.t, err)
	return retryDelay
}

func (f *fixture) submitAndSend() request.Request {
	submitted := f.submit(emailParcelID)
	f.sendMail(submitted)
	return f.reloadRequest(submitted)
}

func (f *fixture) applyReport(target request.Request, outcome mail.Outcome) request.Request {
	require.NoError(f.t, f.service.ApplyReport(f.ctx, mail.Report{Token: *target.ReportToken, Outcome: outcome}))
	return f.reloadRequest(target)
}

func (f *fixture) setStatuses(target request.Request, statuses ...request.Status) request.Request {
	for _, status := range statuses {
		_, err := f.service.SetStatus(f.ctx, f.user.ID, target.ID, status)
		require.NoError(f.t, err)
	}
	return f.reloadRequest(target)
}

func (f *fixture) undo(target request.Request) request.Request {
	_, err := f.service.Undo(f.ctx, f.user.ID, target.ID)
	require.NoError(f.t, err)
	return f.reloadRequest(target)
}

func (f *fixture) reloadRequest(target request.Request) request.Request {
	stored, err := f.service.Get(f.ctx, f.user.ID, target.ID)
	require.NoError(f.t, err)
	return stored
}

func (f *fixture) loadForm(target request.Request) (form cerfa.Form) {
	pdf, err := f.service.GetForm(f.ctx, f.user.ID, target.ID)
	require.NoError(f.t, err)
	require.NoError(f.t, json.Unmarshal(pdf, &form))
	return form
}

func (f *fixture) getQuota() request.Quota {
	quota, err := f.service.GetQuota(f.ctx, f.user)
	require.NoError(f.t, err)
	return quota
}

func (f *fixture) countCredits() int {
	balance, err := credit.GetBalance(f.db, f.user.ID, f.clock.Now())
	require.NoError(f.t, err)
	return balance.Count
}

func (f *fixture) countRows(table string) int {
	var count int64
	require.NoError(f.t, f.db.Table(table).Count(&count).Error)
	return int(count)
}

func (f *fixture) listPushTitles() (titles []string) {
	require.NoError(f.t, f.db.Table("push_messages").Where("token = ?", f.user.ID.String()).Order("id").Pluck("title", &titles).Error)
	return titles
}
