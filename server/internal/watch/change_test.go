package watch_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/locale"
	"lopin/internal/provider"
	"lopin/internal/sale"
	"lopin/internal/watch"
)

func TestZoningChangeRightAfterCreationAlertsOnce(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.setZones("AUc/AUC")
	f.checkAll()

	assert.Equal(t, []string{"A devient AUc"}, f.checkAndSummarize())
}

func TestAlertSendsAPushThatOpensItsParcel(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.setZones("AUc/AUC")

	f.checkAll()

	assert.Equal(t, []pushMessage{
		{Title: "Le zonage a changé · Exempleville · B 712", Body: "A devient AUc", URL: "lopin://parcels/012900000B0712"},
	}, f.listPushMessages())
}

func TestWatchCreatedAfterAChangeDoesNotAlertOnIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createWatch(f.createSubscriber(), parcelID)
	f.setZones("AUc/AUC")
	f.publishRelease(newParcelSale(1, "2026-05-12"))
	f.createWatch(f.userID, parcelID)

	assert.Equal(t, 2, f.checkAll().AlertCount)
	assert.Empty(t, f.listAlerts(f.userID).Alerts)
}

func TestOnlyARealZoningChangeAlerts(t *testing.T) {
	t.Parallel()
	type step = func(*sources)
	setZones := func(zones ...string) step { return func(s *sources) { s.zoningErr = nil; s.setZones(zones...) } }
	setPointZone := func(zone string) step { return func(s *sources) { s.setPointZone(zone) } }
	failZoning := func(s *sources) { s.setZones(); s.zoningErr = provider.ErrUnavailable }

	// The watch is created at the first step, and checked after each of the others.
	for name, testCase := range map[string]struct {
		steps    []step
		expected []string
	}{
		"another order of shares is no change":   {[]step{setZones("A/A", "N/N"), setZones("N/N", "A/A")}, nil},
		"an added zone is a change":              {[]step{setZones("A/A"), setZones("UB/U", "A/A")}, []string{"A devient A + UB"}},
		"a new class under one code is a change": {[]step{setZones("AU/AUS"), setZones("AU/AUC")}, []string{"AU change de catégorie"}},
		"a first plan is a change":               {[]step{setZones(), setZones("UB/U")}, []string{"Zonage publié\u00a0: UB"}},
		"an empty response is no change":         {[]step{setZones("A/A"), setZones(), setZones("A/A")}, nil},
		"a failure is no change":                 {[]step{setZones("A/A"), failZoning, setZones("A/A")}, nil},
		"a change during a failure is not lost":  {[]step{setZones("A/A"), failZoning, setZones("N/N")}, []string{"A devient N"}},
		"a failure at creation sets no baseline": {[]step{failZoning, setZones("A/A"), setZones("N/N")}, []string{"A devient N"}},
		"a point in a known zone is no change":   {[]step{setZones("A/A", "N/N"), setPointZone("N/N"), setZones("A/A", "N/N")}, nil},
		"a point in a new zone is one change":    {[]step{setZones("A/A"), setPointZone("UB/U"), setZones("UB/U", "A/A")}, []string{"A devient UB"}},
		"a full response replaces a point's":     {[]step{setPointZone("A/A"), setZones("A/A", "N/N"), setZones("A/A")}, []string{"A + N devient A"}},
		"a return to the first zone is a change": {[]step{setZones("A/A"), setZones("N/N"), setZones("A/A")}, []string{"N devient A", "A devient N"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			testCase.steps[0](f.sources)
			f.createWatch(f.userID, parcelID)

			var summaries []string
			for _, applyStep := range testCase.steps[1:] {
				applyStep(f.sources)
				summaries = f.checkAndSummarize()
			}

			assert.Equal(t, testCase.expected, summaries)
		})
	}
}

func newNearbySale(id sale.ID, date string) sale.Sale {
	day, err := time.Parse(time.DateOnly, date)
	if err != nil {
		panic(err)
	}
	return sale.Sale{ID: id, Date: day, PriceEur: 245_000}
}

func newParcelSale(id sale.ID, date string) sale.Sale {
	created := newNearbySale(id, date)
	created.IsOnParcel = true
	return created
}

func TestSaleOfTheParcelSendsAPushWithoutItsPrice(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.publishRelease(newParcelSale(1, "2026-05-12"))

	f.checkAll()

	assert.Equal(t, []pushMessage{
		{Title: "Nouvelle vente · Exempleville · B 712", Body: "Vente sur cette parcelle le 12\u00a0mai 2026", URL: "lopin://parcels/012900000B0712"},
	}, f.listPushMessages())
}

func TestReleaseGivesOneAlertForTheParcelAndOneForNearbySales(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.publishRelease(
		newParcelSale(1, "2026-02-01"), newParcelSale(2, "2026-05-12"),
		newNearbySale(3, "2026-03-01"), newNearbySale(4, "2026-03-02"), newNearbySale(5, "2026-03-03"),
	)
	f.checkAll()

	assert.Equal(t, []string{"2 ventes sur cette parcelle, la dernière le 12\u00a0mai 2026", "3 nouvelles ventes à moins de 500\u00a0m"}, f.checkAndSummarize())
}

func TestSaleDateIsWrittenInTheLanguageOfTheReader(t *testing.T) {
	t.Parallel()
	change := watch.Change{ParcelSales: &watch.SaleChange{Count: 1, LatestDate: time.Date(2026, time.August, 1, 0, 0, 0, 0, time.UTC)}}

	assert.Equal(t, "Vente sur cette parcelle le 1er\u00a0août 2026", change.Summarize(locale.French))
	assert.Equal(t, "Sale on this parcel on 1\u00a0August 2026", change.Summarize(locale.English))
}

func TestSaleIDKeepsAllItsDigitsInTheBaseline(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	known := newParcelSale(-9_007_199_254_740_993, "2026-05-12")
	f.publishRelease(known)
	f.createWatch(f.userID, parcelID)

	f.publishRelease(known)

	assert.Empty(t, f.checkAndSummarize())
}

func TestSaleThatOneReleaseOmitsIsNotNewInTheNext(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.publishRelease(newParcelSale(1, "2026-05-12"))
	f.createWatch(f.userID, parcelID)
	f.publishRelease()
	f.checkAll()

	f.publishRelease(newParcelSale(1, "2026-05-12"))

	assert.Empty(t, f.checkAndSummarize())
}

func TestFirstImportSetsTheBaselineWithoutAnAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.releaseID = 0
	f.createWatch(f.userID, parcelID)
	require.Zero(t, f.checkAll().FailedCount)
	f.publishRelease(newNearbySale(1, "2026-01-05"))
	f.checkAll()

	f.publishRelease(newNearbySale(1, "2026-01-05"), newNearbySale(2, "2026-07-01"))

	assert.Equal(t, []string{"1 nouvelle vente à moins de 500\u00a0m"}, f.checkAndSummarize())
}

func TestSaleAlertsDespiteAZoningFailure(t *testing.T) {
	t.Parallel()
	f := newWatchingFixture(t)
	f.zoningErr = provider.ErrUnavailable
	f.publishRelease(newParcelSale(1, "2026-05-12"))

	assert.Equal(t, []string{"Vente sur cette parcelle le 12\u00a0mai 2026"}, f.checkAndSummarize())
}

func TestZoningChangeKeepsTheKnownSales(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.publishRelease(newParcelSale(1, "2026-05-12"))
	f.createWatch(f.userID, parcelID)
	f.setZones("N/N")
	f.checkAll()

	f.publishRelease(newParcelSale(1, "2026-05-12"))

	assert.Equal(t, []string{"A devient N"}, f.checkAndSummarize())
}
