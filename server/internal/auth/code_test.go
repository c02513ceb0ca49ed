package auth_test

import (
	"fmt"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/apperror"
	"lopin/internal/auth"
	"lopin/internal/clock/clocktest"
	"lopin/internal/database/databasetest"
	"lopin/internal/locale"
	"lopin/internal/mail/mailtest"
)

const (
	email    = "camille@lopin.example"
	clientIP = "192.0.2.1"
)

var digitsPattern = regexp.MustCompile(`\d+`)

type fixture struct {
	*auth.Service
	t      *testing.T
	clock  *clocktest.Clock
	mailer *mailtest.Sender
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	clock, mailer := clocktest.New(), &mailtest.Sender{}
	service := &auth.Service{DB: databasetest.New(t), Clock: clock, Mailer: mailer, SecretKey: []byte("key"), HourlyLimitPerIP: 20}
	return fixture{Service: service, t: t, clock: clock, mailer: mailer}
}

func (f fixture) receiveCode(address string) string {
	require.NoError(f.t, f.SendCode(f.t.Context(), address, clientIP, locale.French))
	messages := f.mailer.ListMessages()
	return digitsPattern.FindString(messages[len(messages)-1].Subject)
}

func (f fixture) verifyCode(code string) error {
	_, err := f.VerifyCode(f.t.Context(), email, code, clientIP)
	return err
}

func (f fixture) signIn(address string) auth.Credentials {
	credentials, err := f.VerifyCode(f.t.Context(), address, f.receiveCode(address), clientIP)
	require.NoError(f.t, err)
	return credentials
}

func TestCodeHasSixDigits(t *testing.T) {
	assert.Regexp(t, `^\d{6}$`, newFixture(t).receiveCode(email))
}

func TestEmailCaseAndSpacesNameTheSameAccount(t *testing.T) {
	f := newFixture(t)
	assert.Equal(t, f.signIn(email).UserID, f.signIn(" Camille@Lopin.EXAMPLE ").UserID)
}

func TestMalformedEmailIsRefused(t *testing.T) {
	f := newFixture(t)
	for _, input := range []string{"", "camille", "camille@lopin", "a@lopin.example, b@lopin.example", "A <a@lopin.example>", "é@lopin.example", "a@lopin.example\r\nBcc: b@lopin.example"} {
		assert.ErrorIs(t, f.SendCode(t.Context(), input, clientIP, locale.French), auth.ErrInvalidEmail, input)
	}
}

func TestCodeTypedWithSpacesIsAccepted(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(email)
	assert.NoError(t, f.verifyCode(code[:3]+" "+code[3:]))
}

func TestCodeIsStoredHashed(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(email)
	var stored struct{ CodeHash []byte }
	require.NoError(t, f.DB.Table("sign_in_codes").Take(&stored).Error)
	assert.NotContains(t, string(stored.CodeHash), code)
}

func TestCodeOpensOneSessionUnderConcurrentUse(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(email)
	var successCount atomic.Int32
	var calls sync.WaitGroup
	for range 5 {
		calls.Go(func() {
			if f.verifyCode(code) == nil {
				successCount.Add(1)
			}
		})
	}
	calls.Wait()
	assert.EqualValues(t, 1, successCount.Load())
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(email)
	f.clock.Advance(10 * time.Minute)
	assert.ErrorIs(t, f.verifyCode(code), auth.ErrInvalidCode)
}

func TestCodeIsRefusedAfterFiveWrongAttempts(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(email)
	for range 5 {
		require.ErrorIs(t, f.verifyCode("wrong"), auth.ErrInvalidCode)
	}
	assert.ErrorIs(t, f.verifyCode(code), auth.ErrAttemptsExhausted)
}

func TestNewCodeRestoresTheAttempts(t *testing.T) {
	f := newFixture(t)
	f.receiveCode(email)
	for range 5 {
		require.Error(t, f.verifyCode("wrong"))
	}
	assert.NoError(t, f.verifyCode(f.receiveCode(email)))
}

func TestEmailLimitHoldsAcrossInstances(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.receiveCode(email)
	}
	otherInstance := *f.Service
	assert.ErrorIs(t, otherInstance.SendCode(t.Context(), email, "192.0.2.2", locale.French), apperror.ErrRateLimited)
}

func TestEmailLimitEndsAfterAnHour(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.receiveCode(email)
	}
	f.clock.Advance(time.Hour)
	assert.NoError(t, f.SendCode(t.Context(), email, clientIP, locale.French))
}

func TestSixteenthCodeOfADayIsRefused(t *testing.T) {
	f := newFixture(t)
	for range 15 {
		f.receiveCode(email)
		f.clock.Advance(time.Hour)
	}
	assert.ErrorIs(t, f.SendCode(t.Context(), email, clientIP, locale.French), apperror.ErrRateLimited)
}

func TestAttemptsFromOneIPAddressAreLimited(t *testing.T) {
	f := newFixture(t)
	for range f.HourlyLimitPerIP {
		require.ErrorIs(t, f.verifyCode("000000"), auth.ErrInvalidCode)
	}
	assert.ErrorIs(t, f.verifyCode("000000"), apperror.ErrRateLimited)
}

func TestAddressesOfOneIPv6NetworkShareALimit(t *testing.T) {
	f := newFixture(t)
	for index := range f.HourlyLimitPerIP {
		require.NoError(t, f.SendCode(t.Context(), fmt.Sprintf("%d@lopin.example", index), fmt.Sprintf("2001:db8::%d", index+1), locale.French))
	}
	assert.ErrorIs(t, f.SendCode(t.Context(), email, "2001:db8::ffff", locale.French), apperror.ErrRateLimited)
}
