package watch_test

import (
	"context"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lopin/internal/account/accounttest"
	"lopin/internal/clock/clocktest"
	"lopin/internal/database/databasetest"
	"lopin/internal/geometry/geometrytest"
	"lopin/internal/job"
	"lopin/internal/locale"
	"lopin/internal/parcel"
	"lopin/internal/push"
	"lopin/internal/sale"
	"lopin/internal/watch"
	"lopin/internal/zoning"
)

const (
	parcelID      parcel.ID = "012900000B0712"
	otherParcelID parcel.ID = "012900000B0713"
)

// sources gives every parcel the same zoning and sales.
type sources struct {
	mutex     sync.Mutex
	zoning    zoning.Zoning
	zoningErr error
	// onRefresh, when set, runs after the zoning is read, and can fail the call.
	onRefresh    func(parcel.ID) error
	refreshCount int

	// releaseID is 0 before the first import.
	releaseID      int64
	sales          []sale.Sale
	saleQueryCount int
}

func (s *sources) Refresh(_ context.Context, target parcel.Parcel) (zoning.Zoning, error) {
	s.mutex.Lock()
	s.refreshCount++
	current, err, onRefresh := s.zoning, s.zoningErr, s.onRefresh
	s.mutex.Unlock()
	if onRefresh != nil {
		err = onRefresh(target.ID)
	}
	return current, err
}

func (s *sources) GetRelease(context.Context) (sale.Release, error) {
	if s.releaseID == 0 {
		return sale.Release{}, sale.ErrUnavailable
	}
	return sale.Release{ID: s.releaseID}, nil
}

func (s *sources) ListNearby(ctx context.Context, _ parcel.Parcel) ([]sale.Sale, sale.Release, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.saleQueryCount++
	release, err := s.GetRelease(ctx)
	return s.sales, release, err
}

// setZones takes each zone as "code/type".
func (s *sources) setZones(zones ...string) {
	s.zoning = zoning.Zoning{}
	for _, zone := range zones {
		code, zoneType, _ := strings.Cut(zone, "/")
		s.zoning.Zones = append(s.zoning.Zones, zoning.Zone{Code: code, Type: zoneType})
	}
}

func (s *sources) setPointZone(zone string) {
	s.setZones(zone)
	s.zoning.IsPointOnly = true
}

func (s *sources) publishRelease(sales ...sale.Sale) {
	s.releaseID++
	s.sales = sales
}

// fixture has a subscriber with a phone and no watch. Every parcel is in zone A, and a release has no sale.
type fixture struct {
	*watch.Service
	*sources
	t           testing.TB
	databaseURL string
	clock       *clocktest.Clock
	userID      uuid.UUID
}

func newFixture(t testing.TB) *fixture {
	databaseURL := databasetest.NewURL(t)
	db, clock := databasetest.Open(t, databaseURL), clocktest.New()
	queue, err := job.NewQueue(db)
	require.NoError(t, err)
	f := &fixture{t: t, databaseURL: databaseURL, clock: clock, sources: &sources{releaseID: 1}}
	f.setZones("A/A")
	f.Service = &watch.Service{
		DB:              db,
		Clock:           clock,
		Parcels:         geometrytest.Cadastre{Outline: geometrytest.NewRectangle(0, 0, 20, 30)},
		Zoning:          f.sources,
		Sales:           f.sources,
		Push:            &push.Service{DB: db, Clock: clock, Queue: queue},
		ChecksPerSecond: 1e6,
	}
	f.userID = f.createSubscriber()
	return f
}

func (f *fixture) createSubscriber() uuid.UUID {
	userID := accounttest.CreateUser(f.t, f.DB).ID
	f.setSubscriptionEnd(userID, f.clock.Now().AddDate(0, 1, 0))
	sessionID := accounttest.CreateSession(f.t, f.DB, userID, f.clock.Now().AddDate(1, 0, 0))
	require.NoError(f.t, f.Push.SetToken(f.t.Context(), sessionID, "ExponentPushToken["+sessionID.String()+"]", locale.French))
	return userID
}

func (f *fixture) setSubscriptionEnd(userID uuid.UUID, end time.Time) {
	f.executeSQL("INSERT INTO entitlements VALUES (?, ?) ON CONFLICT (user_id) DO UPDATE SET expires_at = excluded.expires_at", userID, end)
}

func (f *fixture) executeSQL(statement string, values ...any) {
	f.t.Helper()
	require.NoError(f.t, f.DB.Exec(statement, values...).Error)
}

func (f *fixture) createWatch(userID uuid.UUID, id parcel.ID) watch.Watch {
	f.t.Helper()
	created, err := f.Create(f.t.Context(), userID, id)
	require.NoError(f.t, err)
	return created
}

// newWatchingFixture also has a watch on parcelID.
func newWatchingFixture(t testing.TB) *fixture {
	f := newFixture(t)
	f.createWatch(f.userID, parcelID)
	return f
}

func (f *fixture) checkAll() watch.Report {
	f.t.Helper()
	report, err := f.CheckAll(f.t.Context())
	require.NoError(f.t, err)
	return report
}

func (f *fixture) checkDue() watch.Report {
	f.t.Helper()
	report, err := f.CheckDue(f.t.Context())
	require.NoError(f.t, err)
	return report
}

func (f *fixture) listWatches() []watch.Watch {
	f.t.Helper()
	watches, err := f.List(f.t.Context(), f.userID)
	require.NoError(f.t, err)
	return watches
}

func (f *fixture) listAlerts(userID uuid.UUID) watch.AlertPage {
	f.t.Helper()
	page, err := f.ListAlerts(f.t.Context(), userID, 0, 50)
	require.NoError(f.t, err)
	return page
}

// checkAndSummarize runs a check, and returns all of the user's alerts, newest first.
func (f *fixture) checkAndSummarize() []string {
	f.t.Helper()
	f.checkAll()
	var summaries []string
	for _, alert := range f.listAlerts(f.userID).Alerts {
		summaries = append(summaries, alert.Change.Summarize(locale.French))
	}
	return summaries
}

type pushMessage struct {
	Title, Body, URL string
}

func (f *fixture) listPushMessages() []pushMessage {
	var messages []pushMessage
	require.NoError(f.t, f.DB.Table("push_messages").Order("id").Find(&messages).Error)
	return messages
}
