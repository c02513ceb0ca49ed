package request_test

import (
	"flag"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"lopin/internal/clock"
	"lopin/internal/credit"
	"lopin/internal/mail"
	"lopin/internal/parcel"
	"lopin/internal/request"
)

// legalEvents restates the transitions, so that the test does not trust the table under test.
var legalEvents = []string{
	" > submitted by user", " > ready_to_post by user",
	"submitted > delivered by email_provider", "submitted > failed by email_provider", "submitted > failed by system",
	"submitted > taken_in_charge by user", "delivered > failed by email_provider", "delivered > taken_in_charge by user",
	"failed > ready_to_post by user", "ready_to_post > posted by user", "posted > taken_in_charge by user",
	"taken_in_charge > notified by user",
}

var allStatuses = []request.Status{"failed", "ready_to_post", "submitted", "posted", "delivered", "taken_in_charge", "notified"}

// startTimes precede the month ends that are also daylight-saving weekends, and a leap day.
var startTimes = []time.Time{
	newParisTime(2027, time.March, 5, 2), newParisTime(2027, time.March, 27, 2), newParisTime(2027, time.October, 30, 2),
	newParisTime(2028, time.February, 28, 23),
}

// model acts as one user, and records what the invariants need.
type model struct {
	*fixture
	requests         []request.Request
	purchaseCount    int
	creditedByPeriod map[string]bool
}

func TestRandomHistoriesKeepTransitionsCreditsAndLimitsLegal(t *testing.T) {
	// A flag on the command line, such as -rapid.seed=0 for a random seed, overrides its default here.
	defaults := map[string]string{"rapid.seed": "11565", "rapid.checks": "20", "rapid.steps": "60"}
	flag.Visit(func(given *flag.Flag) { delete(defaults, given.Name) })
	for name, value := range defaults {
		require.NoError(t, flag.Set(name, value))
	}
	t.Parallel()
	shared := newFixture(t)

	rapid.Check(t, func(rt *rapid.T) {
		m := &model{fixture: shared.addUser(t), creditedByPeriod: map[string]bool{}}
		m.t = rt
		m.clock.Set(rapid.SampledFrom(startTimes).Draw(rt, "start"))
		rt.Repeat(map[string]func(*rapid.T){
			"purchase": m.purchaseCredits,
			"submit":   m.submitRequests,
			"send":     m.sendRequest,
			"report":   m.receiveReport,
			"step":     m.takeStep,
			"undo":     m.undoStep,
			"advance":  m.advanceClock,
			"":         m.checkInvariants,
		})
	})
}

func (m *model) purchaseCredits(t *rapid.T) {
	count := rapid.IntRange(3, 6).Draw(t, "count")
	m.grantCredits(count)
	m.purchaseCount += count
}

func (m *model) submitRequests(t *rapid.T) {
	parcelIDs := rapid.SliceOfN(rapid.SampledFrom([]parcel.ID{emailParcelID, emailParcelID, postalParcelID}), 1, 5)
	for _, parcelID := range parcelIDs.Draw(t, "parcels") {
		limitErr := m.getQuota().LimitError
		_, err := m.trySubmit(newInput(parcelID))
		switch {
		case limitErr != nil:
			require.ErrorIs(t, err, limitErr)
		case err != nil:
			require.ErrorIs(t, err, credit.ErrNoCredit)
			require.Zero(t, m.countCredits())
		default:
			m.creditedByPeriod[m.clock.Now().In(clock.Paris).Format("2006-01")] = true
		}
	}
}

func (m *model) sendRequest(t *rapid.T) {
	m.sender.SetError(rapid.SampledFrom([]error{nil, nil, errRelayDown, mail.ErrRejected}).Draw(t, "sendError"))
	m.sendMail(m.drawRequest(t, func(candidate request.Request) bool { return candidate.Status == request.StatusSubmitted }))
}

func (m *model) receiveReport(t *rapid.T) {
	target := m.drawRequest(t, func(candidate request.Request) bool { return candidate.SentAt != nil })
	if target.ReportToken == nil {
		t.Skip("postal request")
	}
	m.applyReport(target, rapid.SampledFrom([]mail.Outcome{mail.Delivered, mail.Failed, mail.Delayed}).Draw(t, "outcome"))
}

func (m *model) takeStep(t *rapid.T) {
	target := m.drawRequest(t, func(candidate request.Request) bool {
		return candidate.Channel == request.ChannelEmail && len(candidate.ListAllowedStatuses(request.SourceUser, m.clock.Now())) > 0
	})
	allowed := target.ListAllowedStatuses(request.SourceUser, m.clock.Now())
	status := rapid.SampledFrom(append(slices.Repeat(allowed, 20), allStatuses...)).Draw(t, "status")
	limitErr := m.getQuota().LimitError

	_, err := m.service.SetStatus(m.ctx, m.user.ID, target.ID, status)

	switch {
	case !slices.Contains(allowed, status):
		require.ErrorIs(t, err, request.ErrInvalidTransition)
	case status == request.StatusReadyToPost && limitErr != nil:
		require.ErrorIs(t, err, limitErr)
	default:
		require.NoError(t, err)
	}
}

func (m *model) undoStep(t *rapid.T) {
	target := m.drawRequest(t, func(candidate request.Request) bool { return candidate.CanUndo })

	undone, err := m.service.Undo(m.ctx, m.user.ID, target.ID)

	if !target.CanUndo {
		require.ErrorIs(t, err, request.ErrInvalidTransition)
		return
	}
	require.NoError(t, err)
	require.False(t, undone.CanUndo)
	require.NotEqual(t, target.Status, undone.Status)
}

func (m *model) advanceClock(t *rapid.T) {
	untilMonthEnd := clock.GetEndOfMonth(m.clock.Now()).Sub(m.clock.Now())
	durations := []time.Duration{time.Hour, day, 7*day - time.Second, 7 * day, time.Second, untilMonthEnd - time.Second, untilMonthEnd}
	m.clock.Advance(rapid.SampledFrom(durations).Draw(t, "duration"))
}

// drawRequest prefers the requests that an action can change, so that short histories reach the later statuses.
func (m *model) drawRequest(t *rapid.T, isPreferred func(request.Request) bool) request.Request {
	if len(m.requests) == 0 {
		t.Skip("no request")
	}
	preferred := slices.DeleteFunc(slices.Clone(m.requests), func(candidate request.Request) bool { return !isPreferred(candidate) })
	candidates := append(slices.Repeat(preferred, 20), m.requests...)
	return candidates[rapid.IntRange(0, len(candidates)-1).Draw(t, "requestIndex")]
}

func (m *model) checkInvariants(t *rapid.T) {
	// Events have sequential IDs and requests random ones, so this order is the same when a seed is replayed.
	m.requests = m.listPage(0, 1000).Requests
	slices.SortFunc(m.requests, func(a, b request.Request) int { return int(b.Events[0].ID - a.Events[0].ID) })
	m.checkTransitions(t)
	m.checkCredits(t)
	m.checkLimits(t)
}

func (m *model) checkTransitions(t *rapid.T) {
	for _, stored := range m.requests {
		var status request.Status
		for _, event := range stored.Events {
			require.Equal(t, status, event.FromStatus)
			require.Contains(t, legalEvents, string(event.FromStatus+" > "+event.ToStatus)+" by "+string(event.Source))
			status = event.ToStatus
		}
		require.Equal(t, status, stored.Status)
		if stored.BouncedAt != nil {
			require.NotContains(t, []request.Status{"submitted", "delivered"}, stored.Status)
		}
	}
}

// checkCredits expects each granted credit to exist, and one to be spent on exactly the requests that never failed.
func (m *model) checkCredits(t *rapid.T) {
	var credits []credit.Credit
	require.NoError(t, m.db.Find(&credits, "user_id = ?", m.user.ID).Error)
	require.Len(t, credits, m.purchaseCount+len(m.creditedByPeriod))
	for _, stored := range m.requests {
		isPaid := slices.ContainsFunc(credits, func(held credit.Credit) bool {
			return held.UsedByRequestID != nil && *held.UsedByRequestID == stored.ID
		})
		require.Equal(t, !slices.Contains(listEventStatuses(stored), request.StatusFailed), isPaid)
	}
}

// checkLimits dates each request by its events, then counts the current week and month.
func (m *model) checkLimits(t *rapid.T) {
	var filingTimes []time.Time
	for _, stored := range m.requests {
		if stored.Status != request.StatusFailed {
			filingIndex := max(0, slices.Index(listEventStatuses(stored), request.StatusReadyToPost))
			filingTimes = append(filingTimes, stored.Events[filingIndex].OccurredAt.In(clock.Paris))
		}
	}
	now := m.clock.Now().In(clock.Paris)
	weekCount, monthCount := 0, 0
	for _, filedAt := range filingTimes {
		if now.Sub(filedAt) < 7*day {
			weekCount++
		}
		if filedAt.Year() == now.Year() && filedAt.Month() == now.Month() {
			monthCount++
		}
	}
	require.LessOrEqual(t, weekCount, 5)
	require.LessOrEqual(t, monthCount, 10)
	quota := m.getQuota()
	require.Equal(t, [2]int{weekCount, monthCount}, [2]int{quota.WeekCount, quota.MonthCount})
	require.Equal(t, weekCount == 5 || monthCount == 10, quota.LimitError != nil)
}
