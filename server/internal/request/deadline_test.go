package request_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/mail"
	"lopin/internal/request"
)

const reminderTitle = "Has the office answered?"

func (f *fixture) sendRemindersAt(now time.Time) {
	f.clock.Set(now)
	require.NoError(f.t, f.service.SendReminders(f.ctx))
}

func TestDeadlineCountsParisMonthsAndStopsAtTheirEnd(t *testing.T) {
	t.Parallel()
	for sentAt, expected := range map[string][2]string{
		"2027-01-15T12:00:00Z": {"2027-02-15", "2027-04-15"},
		"2027-01-31T12:00:00Z": {"2027-02-28", "2027-04-28"},
		"2028-01-30T12:00:00Z": {"2028-02-29", "2028-04-29"},
		"2027-01-31T23:30:00Z": {"2027-03-01", "2027-05-01"},
		"2027-03-31T21:59:00Z": {"2027-04-30", "2027-06-30"},
		"2027-11-30T12:00:00Z": {"2027-12-30", "2028-02-29"},
	} {
		parsed, err := time.Parse(time.RFC3339, sentAt)
		require.NoError(t, err)
		sent := request.Request{Channel: request.ChannelEmail, Status: request.StatusSubmitted, SentAt: &parsed}

		deadline := sent.GetDeadline()

		assert.Equal(t, expected, [2]string{deadline.ResponseDueOn.Format(time.DateOnly), deadline.AppealDueOn.Format(time.DateOnly)}, sentAt)
	}
}

func TestDeadlineIsAnEstimateUntilTheDeliveryReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sent := f.submitAndSend()
	assert.True(t, sent.GetDeadline().IsEstimate)
	f.clock.Advance(2 * day)

	delivered := f.applyReport(sent, mail.Delivered)

	assert.False(t, delivered.GetDeadline().IsEstimate)
	assert.Equal(t, newParisTime(2027, time.February, 17, 0), delivered.GetDeadline().ResponseDueOn)
}

func TestDeadlineOfABouncedRequestStartsWhenItIsPosted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	delivered := f.applyReport(f.submitAndSend(), mail.Delivered)
	ready := f.setStatuses(f.applyReport(delivered, mail.Failed), request.StatusReadyToPost)
	require.Nil(t, ready.GetDeadline())
	f.clock.Advance(5 * day)

	posted := f.setStatuses(ready, request.StatusPosted)

	assert.True(t, posted.GetDeadline().IsEstimate)
	assert.Equal(t, newParisTime(2027, time.February, 20, 0), posted.GetDeadline().ResponseDueOn)
}

func TestAnsweredRequestHasNoDeadline(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bounced := f.applyReport(f.submitAndSend(), mail.Failed)

	notified := f.setStatuses(bounced, request.StatusReadyToPost, request.StatusPosted, request.StatusTakenInCharge, request.StatusNotified)

	assert.Nil(t, notified.GetDeadline())
}

func TestReminderWaitsForDaytimeOnTheResponseDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitAndSend()
	f.sendRemindersAt(newParisTime(2027, time.February, 14, 15))
	f.sendRemindersAt(newParisTime(2027, time.February, 15, 9))
	require.Empty(t, f.listPushTitles())

	f.sendRemindersAt(newParisTime(2027, time.February, 15, 10))

	assert.Equal(t, []string{reminderTitle}, f.listPushTitles())
}

func TestReminderIsNotSentInTheEvening(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitAndSend()

	f.sendRemindersAt(newParisTime(2027, time.February, 15, 20))

	assert.Empty(t, f.listPushTitles())
}

func TestReminderIsNotRepeatedAfterALaterStep(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sent := f.submitAndSend()
	f.sendRemindersAt(newParisTime(2027, time.February, 15, 10))

	f.undo(f.setStatuses(sent, request.StatusTakenInCharge))
	f.sendRemindersAt(newParisTime(2027, time.February, 16, 10))

	assert.Equal(t, []string{reminderTitle}, f.listPushTitles())
}

func TestAnsweredRequestGetsNoReminder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setStatuses(f.submit(postalParcelID), request.StatusPosted, request.StatusTakenInCharge, request.StatusNotified)

	f.sendRemindersAt(newParisTime(2027, time.February, 15, 10))

	assert.Empty(t, f.listPushTitles())
}

func TestFollowUpLetterIsAvailableTheDayAfterTheResponseDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	posted := f.setStatuses(f.submit(noOfficeParcelID), request.StatusPosted)
	f.clock.Set(newParisTime(2027, time.February, 15, 23))
	_, err := f.service.RenderFollowUp(f.ctx, f.user.ID, posted.ID)
	require.ErrorIs(t, err, request.ErrNotOverdue)
	f.clock.Advance(time.Hour)

	pdf, err := f.service.RenderFollowUp(f.ctx, f.user.ID, posted.ID)

	require.NoError(t, err)
	assert.Equal(t, "%PDF-", string(pdf[:5]))
}
