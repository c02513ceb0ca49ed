package mail_test

import (
	"fmt"
	"net"
	"testing"

	gomessagemail "github.com/emersion/go-message/mail"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/relay"
	"lopin/internal/mail"
)

func startRelay(t *testing.T) *relay.Relay {
	t.Helper()
	server, err := relay.Start(relay.Config{})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	return server
}

func newMessage() mail.Message {
	return mail.Message{
		To: "sdif@impots.example", FromName: "Zoé Nguyễn via Lopin", ReplyTo: "zoe@lopin.example",
		Subject: "Demande d’extrait", Text: "Madame, Monsieur,\n.\n<b>À bientôt</b>\n",
		ReportToken: mail.NewReportToken(),
		Attachment:  &mail.Attachment{Name: "demande.pdf", Content: []byte("%PDF-\x00\xff")},
	}
}

func sendMessage(t *testing.T, config mail.Config, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

// relayMessage returns message as an SMTP server receives it.
func relayMessage(t *testing.T, message mail.Message) relay.Message {
	t.Helper()
	server := startRelay(t)
	require.NoError(t, sendMessage(t, server.GetMailConfig(), message))
	received := server.Messages(message.To)
	require.Len(t, received, 1)
	return received[0]
}

func getAddress(t *testing.T, message relay.Message, header string) gomessagemail.Address {
	t.Helper()
	addresses, err := message.Header.AddressList(header)
	require.NoError(t, err)
	require.Len(t, addresses, 1)
	return *addresses[0]
}

func TestSendKeepsTheSubjectTextAndAttachment(t *testing.T) {
	message := newMessage()

	received := relayMessage(t, message)

	assert.Equal(t, message.Subject, received.Subject)
	assert.Equal(t, message.Text, received.Text)
	assert.Equal(t, []relay.Attachment{{Name: "demande.pdf", ContentType: "application/pdf", Content: message.Attachment.Content}}, received.Attachments)
}

func TestSendComesFromTheOperatorWithRepliesToTheUser(t *testing.T) {
	received := relayMessage(t, newMessage())

	assert.Equal(t, gomessagemail.Address{Name: "Zoé Nguyễn via Lopin", Address: "ne-pas-repondre@lopin.example"}, getAddress(t, received, "From"))
	assert.Equal(t, "zoe@lopin.example", getAddress(t, received, "Reply-To").Address)
}

func TestSendWithATokenAsksForHeaderOnlyReports(t *testing.T) {
	message := newMessage()

	assert.Equal(t, relay.Envelope{
		Sender:    "dsn+" + message.ReportToken + "@bounces.lopin.example",
		Recipient: message.To,
		Notify:    []smtp.DSNNotify{smtp.DSNNotifySuccess, smtp.DSNNotifyFailure},
		Return:    smtp.DSNReturnHeaders,
	}, relayMessage(t, message).Envelope)
}

func TestSendWithoutATokenAsksForNoReport(t *testing.T) {
	received := relayMessage(t, mail.Message{To: "zoe@lopin.example", Text: "123456"})

	assert.Equal(t, relay.Envelope{Sender: "ne-pas-repondre@lopin.example", Recipient: "zoe@lopin.example"}, received.Envelope)
}

func TestSendPutsTheTokenInNoHeader(t *testing.T) {
	message := newMessage()
	header := relayMessage(t, message).Header

	assert.NotRegexp(t, "(?i)"+message.ReportToken, fmt.Sprint(header.Map()))
}

func TestSendKeepsANameAsTextInHeaders(t *testing.T) {
	for name, expected := range map[string]string{
		"Martin\r\nBcc: other@lopin.example":  "Martin Bcc: other@lopin.example",
		`Martin" <other@lopin.example>, "\`:   `Martin" <other@lopin.example>, "\`,
		"Zoé\n\n<b>(Nguyễn)</b>, l’aînée <a>": "Zoé <b>(Nguyễn)</b>, l’aînée <a>",
	} {
		message := newMessage()
		message.FromName, message.Subject = name, name

		received := relayMessage(t, message)

		assert.Equal(t, expected, getAddress(t, received, "From").Name)
		assert.Equal(t, expected, received.Subject)
		assert.False(t, received.Header.Has("Bcc"))
	}
}

func TestSendRejectsAnInvalidAddress(t *testing.T) {
	err := sendMessage(t, startRelay(t).GetMailConfig(), mail.Message{To: "zoe@lopin.example\r\nBcc: other@lopin.example"})

	assert.ErrorIs(t, err, mail.ErrRejected)
}

func TestSendFailsTemporarilyOnAConnectionFault(t *testing.T) {
	closed, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := startRelay(t)
	require.NoError(t, closed.Close())

	for name, configure := range map[string]func(*mail.Config){
		"no STARTTLS under the default policy": func(config *mail.Config) { config.TLS = "" },
		"no implicit TLS":                      func(config *mail.Config) { config.TLS = mail.ImplicitTLS },
		"no authentication":                    func(config *mail.Config) { config.User, config.Password = "lopin", "secret" },
		"closed port":                          func(config *mail.Config) { config.Port = closed.Addr().(*net.TCPAddr).Port },
	} {
		t.Run(name, func(t *testing.T) {
			config := server.GetMailConfig()
			configure(&config)

			err := sendMessage(t, config, newMessage())

			require.Error(t, err)
			assert.NotErrorIs(t, err, mail.ErrRejected)
			assert.Empty(t, server.Messages(""))
		})
	}
}

func TestNewSMTPSenderNamesTheInvalidSetting(t *testing.T) {
	for expected, configure := range map[string]func(*mail.Config){
		"from address":  func(config *mail.Config) { config.From = "Lopin <a@lopin.example>" },
		"bounce domain": func(config *mail.Config) { config.BounceDomain = "" },
		"TLS policy":    func(config *mail.Config) { config.TLS = "opportunistic" },
		"SMTP host":     func(config *mail.Config) { config.Host = "" },
	} {
		config := mail.Config{Host: "smtp.lopin.example", Port: 587, From: "a@lopin.example", BounceDomain: "bounces.lopin.example"}
		configure(&config)

		_, err := mail.NewSMTPSender(config)

		assert.ErrorContains(t, err, expected)
	}
}
