package request_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/mail"
	"lopin/internal/request"
)

func listEventStatuses(target request.Request) (statuses []request.Status) {
	for _, event := range target.Events {
		statuses = append(statuses, event.ToStatus)
	}
	return statuses
}

func TestPostalRouteRecordsEachStep(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	notified := f.setStatuses(f.submit(postalParcelID), request.StatusPosted, request.StatusTakenInCharge, request.StatusNotified)

	assert.Equal(t, []request.Status{"ready_to_post", "posted", "taken_in_charge", "notified"}, listEventStatuses(notified))
	assert.Empty(t, notified.ListAllowedStatuses(request.SourceUser, f.clock.Now()))
}

func TestUserCannotSetAStatusReservedToReports(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sent := f.submitAndSend()

	for _, status := range []request.Status{request.StatusDelivered, request.StatusFailed} {
		_, err := f.service.SetStatus(f.ctx, f.user.ID, sent.ID, status)
		assert.ErrorIs(t, err, request.ErrInvalidTransition)
	}
}

func TestUserMaySetTheNextStatus24HoursAfterSendingWithoutAReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	queued := f.submit(emailParcelID)
	f.clock.Advance(2 * day)
	assert.Empty(t, queued.ListAllowedStatuses(request.SourceUser, f.clock.Now()))

	f.sendMail(queued)

	sent := f.reloadRequest(queued)
	assert.Empty(t, sent.ListAllowedStatuses(request.SourceUser, f.clock.Now().Add(day-time.Second)))
	assert.Equal(t, []request.Status{request.StatusTakenInCharge}, sent.ListAllowedStatuses(request.SourceUser, f.clock.Now().Add(day)))
}

func TestUndoRevertsOneStepOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	undone := f.undo(f.setStatuses(f.submit(postalParcelID), request.StatusPosted, request.StatusTakenInCharge))

	assert.Equal(t, []request.Status{"ready_to_post", "posted"}, listEventStatuses(undone))
	_, err := f.service.Undo(f.ctx, f.user.ID, undone.ID)
	assert.ErrorIs(t, err, request.ErrInvalidTransition)
}

func TestSubmitAndReportsCannotBeUndone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sent := f.submitAndSend()

	assert.False(t, sent.CanUndo)
	assert.False(t, f.applyReport(sent, mail.Delivered).CanUndo)
}

func TestPostingAFailedRequestSpendsNoCredit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	failed := f.applyReport(f.submitAndSend(), mail.Failed)

	ready := f.setStatuses(failed, request.StatusReadyToPost)

	assert.Equal(t, request.ChannelPost, ready.Channel)
	assert.Equal(t, 1, f.countCredits())
}

func TestPostingAFailedRequestCountsFromThatDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	failed := f.applyReport(f.submitAndSend(), mail.Failed)
	f.clock.Advance(8 * day)

	f.setStatuses(failed, request.StatusReadyToPost)

	assert.Equal(t, 1, f.getQuota().WeekCount)
}

func TestPostingAFailedRequestChecksTheLimits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	failed := f.applyReport(f.submitAndSend(), mail.Failed)
	f.submitMany(5)

	_, err := f.service.SetStatus(f.ctx, f.user.ID, failed.ID, request.StatusReadyToPost)

	require.ErrorIs(t, err, request.ErrWeeklyLimit)
	assert.Equal(t, failed, f.reloadRequest(failed))
}

func TestUndoBackToFailedRefundsNothingMore(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ready := f.setStatuses(f.applyReport(f.submitAndSend(), mail.Failed), request.StatusReadyToPost)

	undone := f.undo(ready)

	assert.Equal(t, request.StatusFailed, undone.Status)
	assert.Equal(t, request.ChannelEmail, undone.Channel)
	assert.Equal(t, 1, f.countCredits())
	assert.Zero(t, f.getQuota())
}

func TestDeliveryReportNotifiesOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	delivered := f.applyReport(f.applyReport(f.submitAndSend(), mail.Delivered), mail.Delivered)

	assert.Equal(t, []request.Status{"submitted", "delivered"}, listEventStatuses(delivered))
	assert.Equal(t, []string{"Request delivered"}, f.listPushTitles())
	assert.Zero(t, f.countCredits())
}

func TestDuplicateBounceRefundsAndNotifiesOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	failed := f.applyReport(f.submitAndSend(), mail.Failed)
	f.submit(postalParcelID)

	f.applyReport(failed, mail.Failed)

	assert.Zero(t, f.countCredits())
	assert.Equal(t, []string{"Request not delivered"}, f.listPushTitles())
}

func TestBounceOverridesADeliveryInEitherOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, outcomes := range [][2]mail.Outcome{{mail.Delivered, mail.Failed}, {mail.Failed, mail.Delivered}} {
		result := f.applyReport(f.applyReport(f.submitAndSend(), outcomes[0]), outcomes[1])

		assert.Equal(t, request.StatusFailed, result.Status)
		assert.Equal(t, 1, f.countCredits())
	}
}

func TestDelayReportChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sent := f.submitAndSend()

	assert.Equal(t, sent, f.applyReport(sent, mail.Delayed))
}

func TestReportWithAnUnknownTokenIsIgnored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sent := f.submitAndSend()

	require.NoError(t, f.service.ApplyReport(f.ctx, mail.Report{Token: mail.NewReportToken(), Outcome: mail.Failed}))

	assert.Equal(t, sent, f.reloadRequest(sent))
}

func TestBounceAfterTheUsersStepTakesEffectOnUndo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	taken := f.setStatuses(f.applyReport(f.submitAndSend(), mail.Delivered), request.StatusTakenInCharge)
	require.Equal(t, request.StatusTakenInCharge, f.applyReport(taken, mail.Failed).Status)
	require.Zero(t, f.countCredits())

	undone := f.undo(taken)

	assert.Equal(t, request.StatusFailed, undone.Status)
	assert.Equal(t, 1, f.countCredits())
}
