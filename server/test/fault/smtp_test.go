package fault

import (
	"io"
	"net"
	"net/http"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/relay"
	"lopin/dev/seed"
	"lopin/dev/standin"
	"lopin/internal/request"
	"lopin/test/apptest"
)

// moveRelay restarts the relay on address, or on a free port when address is empty.
func (c *cluster) moveRelay(address string) {
	started, err := relay.Start(relay.Config{Addr: address, ReportSecret: standin.ReportSecret})
	require.NoError(c.t, err)
	require.NoError(c.t, c.standIns.Relay.Close())
	c.standIns.Relay = started
}

// stopSMTP frees the SMTP address of the instances, and returns it.
func (c *cluster) stopSMTP() string {
	c.moveRelay("")
	return net.JoinHostPort(c.settings["SMTP_HOST"], c.settings["SMTP_PORT"])
}

// refusingSession refuses every recipient, and quotes the envelope in its reply as real servers do.
type refusingSession struct {
	sender string
}

func (s *refusingSession) Mail(from string, _ *smtp.MailOptions) error {
	s.sender = from
	return nil
}

func (s *refusingSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "<" + to + ">: unknown, from <" + s.sender + ">"}
}

func (*refusingSession) Data(io.Reader) error { return nil }
func (*refusingSession) Reset()               {}
func (*refusingSession) Logout() error        { return nil }

func startRefusingServer(t *testing.T, address string) {
	listener, err := net.Listen("tcp", address)
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &refusingSession{}, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
}

// startWithSMTPOutage returns once an attempt to send the request at path has failed.
func startWithSMTPOutage(t *testing.T) (c *cluster, path, smtpAddress string) {
	c = startCluster(t)
	smtpAddress = c.stopSMTP()
	path = submit(c.newClient(1), newSubmitBody())
	apptest.WaitUntil(t, apptest.WaitTimeout, "a failed attempt is logged", func() bool { return c.hasLogged("send request email") })
	require.Nil(t, c.getRequest(path).SentAt)
	c.assertOutcome(outcome{Statuses: []string{"submitted"}})
	return c, path, smtpAddress
}

func (c *cluster) waitUntilFailed(path string) {
	apptest.WaitUntil(c.t, apptest.WaitTimeout, "the request has failed", func() bool { return c.getRequest(path).Status == "failed" })
}

func TestEmailIsSentOnceAfterAnSMTPOutage(t *testing.T) {
	t.Parallel()
	c, path, smtpAddress := startWithSMTPOutage(t)

	c.moveRelay(smtpAddress)

	c.waitUntilSent(path, apptest.WaitTimeout)
	c.assertOutcome(outcome{Statuses: []string{"submitted"}, EmailCount: 1})
}

func TestPermanentRefusalAfterAnSMTPOutageRefundsTheCredit(t *testing.T) {
	t.Parallel()
	c, path, smtpAddress := startWithSMTPOutage(t)

	startRefusingServer(t, smtpAddress)

	c.waitUntilFailed(path)
	c.assertOutcome(outcome{Statuses: []string{"failed"}, CreditCount: 1})
}

func TestLogsOfFailuresHoldNoPersonalDataOrToken(t *testing.T) {
	t.Parallel()
	const searchText, pushToken = "Vaucanson", "ExponentPushToken[requester]"
	c := startCluster(t)
	client := c.newClient(0)
	startRefusingServer(t, c.stopSMTP())
	for _, provider := range []string{"geocoder", "communes", "push"} {
		require.NoError(t, c.standIns.SetFailure(provider, standin.Reset))
	}

	require.Equal(t, http.StatusNoContent, client.Send(http.MethodPut, "/me/push-token", map[string]string{"token": pushToken}).Status)
	client.Post("/auth/code", map[string]string{"email": userEmail}).RequireRefusal(http.StatusServiceUnavailable, "code_not_sent")
	client.Get("/search?q="+searchText).RequireRefusal(http.StatusServiceUnavailable, "provider_unavailable")
	c.waitUntilFailed(submit(client, newSubmitBody()))
	apptest.WaitUntil(t, apptest.WaitTimeout, "the failed push is logged", func() bool { return c.hasLogged("push: provider_unavailable") })

	var stored request.Request
	require.NoError(t, c.services.DB.Take(&stored).Error)
	require.True(t, c.hasLogged("SMTP reply 550"))
	for _, private := range []string{
		userEmail, seed.Profile.FullName, seed.Profile.Address, reasonText, searchText, parcelID, officeEmail,
		c.token, pushToken, *stored.ReportToken, c.settings["SECRET_KEY"], standin.ReportSecret,
	} {
		assert.False(t, c.hasLogged(private), private)
	}
}
