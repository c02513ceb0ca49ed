package request_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/mail"
	"lopin/internal/request"
)

var errRelayDown = errors.New("connection refused")

type senderFunc func(context.Context, mail.Message) error

func (send senderFunc) Send(ctx context.Context, message mail.Message) error {
	return send(ctx, message)
}

func TestEmailToTheOffice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sent := f.submitAndSend()
	require.Len(t, f.sender.ListMessages(), 1)
	message := f.sender.ListMessages()[0]

	t.Run("routes replies to the user and reports to the request", func(t *testing.T) {
		assert.Equal(t, "ain@office.example", message.To)
		assert.Equal(t, f.user.Email, message.ReplyTo)
		assert.Equal(t, *sent.ReportToken, message.ReportToken)
	})
	t.Run("names the parcel in its subject", func(t *testing.T) {
		assert.Equal(t, "Demande d’extrait de matrice cadastrale – Bourg-en-Bresse, parcelle AD 48", message.Subject)
	})
	t.Run("cites the law", func(t *testing.T) {
		assert.Contains(t, message.Text, "L107 A")
	})
	t.Run("identifies the requester", func(t *testing.T) {
		assert.Contains(t, message.Text, "à l’adresse "+f.user.Email)
		assert.Contains(t, message.Text, "Camille Exemple\n3 rue des Lilas\n33000 Bordeaux\n"+f.user.Email)
	})
	t.Run("attaches the signed form", func(t *testing.T) {
		pdf, err := f.service.GetForm(f.ctx, f.user.ID, sent.ID)
		require.NoError(t, err)
		assert.Equal(t, pdf, message.Attachment.Content)
	})
}

func TestEmailKeepsTheNameThatWasSigned(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	queued := f.submit(emailParcelID)
	require.NoError(t, f.db.Model(&f.user).Update("full_name", "Autre Nom").Error)

	f.sendMail(queued)

	assert.Equal(t, "Camille Exemple via Lopin", f.sender.ListMessages()[0].FromName)
}

func TestSentRequestIsNeverSentAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendMail(f.submitAndSend())

	assert.Len(t, f.sender.ListMessages(), 1)
}

func TestRequestStaysQueuedUntilTheRelayIsBack(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	queued := f.submit(emailParcelID)
	f.sender.SetError(errRelayDown)
	assert.Equal(t, 2*time.Second, f.sendMail(queued))
	assert.Equal(t, 4*time.Second, f.sendMail(queued))
	assert.Nil(t, f.reloadRequest(queued).SentAt)

	f.sender.SetError(nil)

	assert.Zero(t, f.sendMail(queued))
	assert.NotNil(t, f.reloadRequest(queued).SentAt)
}

func TestRequestFailsAndIsRefundedAfterADayOfRetries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	queued := f.submit(emailParcelID)
	f.sender.SetError(errRelayDown)

	for retryDelay := f.sendMail(queued); retryDelay > 0; retryDelay = f.sendMail(queued) {
		require.LessOrEqual(t, retryDelay, 15*time.Minute)
		require.Less(t, f.clock.Now().Sub(queued.CreatedAt), day)
		f.clock.Advance(retryDelay)
	}

	assert.Greater(t, f.clock.Now().Sub(queued.CreatedAt), 20*time.Hour)
	assert.Equal(t, request.StatusFailed, f.reloadRequest(queued).Status)
	assert.Equal(t, 1, f.countCredits())
}

func TestRejectedEmailFailsAndIsRefundedAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sender.SetError(mail.ErrRejected)

	failed := f.submitAndSend()

	assert.Equal(t, request.StatusFailed, failed.Status)
	assert.Equal(t, request.SourceSystem, failed.Events[1].Source)
	assert.Equal(t, 1, f.countCredits())
}

func TestReportThatArrivesDuringTheSendEndsTheRetries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	queued := f.submit(emailParcelID)
	f.service.Mail = senderFunc(func(context.Context, mail.Message) error {
		f.applyReport(queued, mail.Delivered)
		return errRelayDown
	})

	assert.Zero(t, f.sendMail(queued))

	delivered := f.reloadRequest(queued)
	assert.Equal(t, request.StatusDelivered, delivered.Status)
	assert.NotNil(t, delivered.SentAt)
}

func TestSendIsRecordedDespiteAShutdown(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	queued := f.submit(emailParcelID)
	ctx, cancel := context.WithCancel(f.ctx)
	defer cancel()
	f.service.Mail = senderFunc(func(context.Context, mail.Message) error {
		cancel()
		return nil
	})

	_, err := f.service.SendMail(ctx, f.user.ID, queued.ID)

	require.NoError(t, err)
	assert.NotNil(t, f.reloadRequest(queued).SentAt)
}

func TestMailOverTheOfficesDailyLimitWaitsForMidnight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.service.DailyMailLimit = 1
	f.addUser(t).submitAndSend()
	queued := f.submit(emailParcelID)

	retryDelay := f.sendMail(queued)

	assert.Equal(t, 12*time.Hour, retryDelay)
	assert.Len(t, f.sender.ListMessages(), 1)
	f.clock.Advance(retryDelay)
	f.sendMail(queued)
	assert.Len(t, f.sender.ListMessages(), 2)
}

func TestRetriesCountOnceAgainstTheDailyLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.service.DailyMailLimit = 1
	f.sender.SetError(errRelayDown)
	queued := f.submitAndSend()
	f.sender.SetError(nil)

	f.sendMail(queued)

	assert.Len(t, f.sender.ListMessages(), 1)
}

func TestRequestOfADeletedUserIsNotSent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	queued := f.submit(emailParcelID)
	require.NoError(t, f.db.Delete(&f.user).Error)

	assert.Zero(t, f.sendMail(queued))

	assert.Empty(t, f.sender.ListMessages())
}
