package push_test

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lopin/dev/fakepush"
	"lopin/internal/account/accounttest"
	"lopin/internal/clock/clocktest"
	"lopin/internal/database/databasetest"
	"lopin/internal/job"
	"lopin/internal/locale"
	"lopin/internal/provider/expopush"
	"lopin/internal/push"
)

const (
	token = "ExponentPushToken[phone]"
	// foreignToken belongs to another Expo project, which gets any batch that holds it rejected.
	foreignToken = "ExponentPushToken[foreign]"
	accessToken  = "expo-access-token"
)

var notification = push.Notification{
	TitleKey: "push_request_delivered_title",
	BodyKey:  "push_request_delivered_body",
	Data:     map[string]any{"Reference": "AD 48", "Commune": "Laon"},
	URL:      "lopin://requests/1",
}

type fixture struct {
	t         *testing.T
	db        *gorm.DB
	clock     *clocktest.Clock
	expo      *fakepush.Server
	service   *push.Service
	callCount atomic.Int32
	isDown    atomic.Bool
}

type session struct {
	id, userID uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, db: databasetest.New(t), clock: clocktest.New(), expo: fakepush.New()}
	server := httptest.NewServer(f)
	t.Cleanup(server.Close)
	queue, err := job.NewQueue(f.db)
	require.NoError(t, err)
	f.service = &push.Service{DB: f.db, Clock: f.clock, Queue: queue, Expo: expopush.NewClient(server.URL, nil, accessToken)}
	return f
}

func (f *fixture) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	f.callCount.Add(1)
	body, err := io.ReadAll(request.Body)
	assert.NoError(f.t, err)
	switch {
	case request.Header.Get("Authorization") != "Bearer "+accessToken:
		writer.WriteHeader(http.StatusUnauthorized)
	case f.isDown.Load():
		writer.WriteHeader(http.StatusBadGateway)
	case bytes.Contains(body, []byte(foreignToken)):
		writer.WriteHeader(http.StatusBadRequest)
	default:
		request.Body = io.NopCloser(bytes.NewReader(body))
		f.expo.ServeHTTP(writer, request)
	}
}

// signIn creates a user whose session lasts 30 days, and registers deviceToken in English.
func (f *fixture) signIn(deviceToken string) session {
	userID := accounttest.CreateUser(f.t, f.db).ID
	created := session{id: accounttest.CreateSession(f.t, f.db, userID, f.clock.Now().AddDate(0, 0, 30)), userID: userID}
	require.NoError(f.t, f.service.SetToken(f.t.Context(), created.id, deviceToken, locale.English))
	return created
}

func (f *fixture) enqueue(recipient session) {
	require.NoError(f.t, f.db.Transaction(func(tx *gorm.DB) error {
		return f.service.Enqueue(f.t.Context(), tx, recipient.userID, notification)
	}))
}

func (f *fixture) sendBatch() {
	require.NoError(f.t, f.service.SendBatch(f.t.Context()))
}

func (f *fixture) checkReceiptsAfter(delay time.Duration) {
	f.clock.Advance(delay)
	require.NoError(f.t, f.service.CheckReceipts(f.t.Context()))
}

func (f *fixture) countRows(table string) (count int64) {
	require.NoError(f.t, f.db.Table(table).Count(&count).Error)
	return count
}

func TestMessageIsSentOnce(t *testing.T) {
	f := newFixture(t)
	f.enqueue(f.signIn(token))

	f.sendBatch()
	f.clock.Advance(time.Hour)
	f.sendBatch()

	assert.Len(t, f.expo.Messages(token), 1)
}

func TestMessageIsRenderedInTheLatestLanguageOfTheDevice(t *testing.T) {
	f := newFixture(t)
	user := f.signIn(token)
	require.NoError(t, f.service.SetToken(t.Context(), user.id, token, locale.French))
	f.enqueue(user)

	f.sendBatch()

	messages := f.expo.Messages(token)
	require.Len(t, messages, 1)
	assert.Equal(t, "Demande remise", messages[0].Title)
	assert.Contains(t, messages[0].Body, "Parcelle AD 48, Laon")
	assert.Equal(t, map[string]string{"url": "lopin://requests/1"}, messages[0].Data)
}

func TestConcurrentWorkersSendBatchesOf100AcrossUsers(t *testing.T) {
	f := newFixture(t)
	const userCount = 120
	for index := range userCount {
		f.enqueue(f.signIn(strconv.Itoa(index)))
	}

	var group sync.WaitGroup
	for range 2 {
		group.Go(func() { assert.NoError(t, f.service.SendBatch(t.Context())) })
	}
	group.Wait()

	assert.EqualValues(t, 2, f.callCount.Load())
	for index := range userCount {
		assert.Len(t, f.expo.Messages(strconv.Itoa(index)), 1)
	}
}

func TestSigningOutRemovesTheTokenAndItsWaitingMessages(t *testing.T) {
	f := newFixture(t)
	f.enqueue(f.signIn(token))

	require.NoError(t, f.db.Exec("DELETE FROM sessions").Error)
	f.sendBatch()

	assert.Zero(t, f.countRows("push_devices"))
	assert.Empty(t, f.expo.Messages(token))
}

func TestExpiredSessionGetsNothing(t *testing.T) {
	f := newFixture(t)
	user := f.signIn(token)
	f.clock.Advance(31 * 24 * time.Hour)

	f.enqueue(user)

	assert.Zero(t, f.countRows("push_messages"))
}

func TestTokenMovesToItsLatestUserWithoutThePreviousUsersMessages(t *testing.T) {
	f := newFixture(t)
	previous := f.signIn(token)
	f.enqueue(previous)

	latest := f.signIn(token)

	f.enqueue(previous)
	assert.Zero(t, f.countRows("push_messages"))
	f.enqueue(latest)
	assert.EqualValues(t, 1, f.countRows("push_messages"))
}

func TestNewTokenReplacesTheOldOneOfTheSession(t *testing.T) {
	f := newFixture(t)
	user := f.signIn("old")

	require.NoError(t, f.service.SetToken(t.Context(), user.id, token, locale.English))
	f.enqueue(user)
	f.sendBatch()

	assert.Empty(t, f.expo.Messages("old"))
	assert.Len(t, f.expo.Messages(token), 1)
}

func TestMessageSurvivesAnOutage(t *testing.T) {
	f := newFixture(t)
	f.enqueue(f.signIn(token))
	f.isDown.Store(true)
	require.Error(t, f.service.SendBatch(t.Context()))
	f.isDown.Store(false)

	f.sendBatch()

	assert.Len(t, f.expo.Messages(token), 1)
}

func TestTokenOfAnotherProjectBlocksNoOtherMessage(t *testing.T) {
	f := newFixture(t)
	f.enqueue(f.signIn(foreignToken))
	f.enqueue(f.signIn(token))

	f.sendBatch()

	assert.Len(t, f.expo.Messages(token), 1)
	assert.EqualValues(t, 1, f.countRows("push_messages"))
}

func TestUnregisteredTicketRemovesTheToken(t *testing.T) {
	f := newFixture(t)
	f.enqueue(f.signIn(token))
	f.expo.Unregister(token)

	f.sendBatch()

	assert.Zero(t, f.countRows("push_devices"))
}

func TestUnregisteredReceiptRemovesTheTokenAfter15Minutes(t *testing.T) {
	f := newFixture(t)
	f.enqueue(f.signIn(token))
	f.sendBatch()
	f.expo.Unregister(token)

	f.checkReceiptsAfter(14 * time.Minute)
	assert.EqualValues(t, 1, f.countRows("push_devices"))

	f.checkReceiptsAfter(time.Minute)
	assert.Zero(t, f.countRows("push_devices"))
}

func TestSuccessfulReceiptDeletesTheMessageAndKeepsTheToken(t *testing.T) {
	f := newFixture(t)
	f.enqueue(f.signIn(token))
	f.sendBatch()

	f.checkReceiptsAfter(15 * time.Minute)

	assert.Zero(t, f.countRows("push_messages"))
	assert.EqualValues(t, 1, f.countRows("push_devices"))
}

func TestMessageUnsentAfterADayIsDeleted(t *testing.T) {
	f := newFixture(t)
	f.enqueue(f.signIn(token))

	f.checkReceiptsAfter(25 * time.Hour)

	assert.Zero(t, f.countRows("push_messages"))
}
