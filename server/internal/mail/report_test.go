package mail_test

import (
	"bytes"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/relay"
	"lopin/internal/mail"
	"lopin/internal/sampletest"
)

const reportAddress = "dsn+abc234@bounces.lopin.example"

func formatReport(action, statusCode string) string {
	return relay.FormatReport(relay.Envelope{Sender: reportAddress, Recipient: "sdif@impots.example"}, action, statusCode, "Subject: Demande")
}

// reportCases have no outcome when the message is discarded.
var reportCases = []struct {
	name, message string
	outcome       mail.Outcome
	statusCode    string
}{
	{"relayed", formatReport("relayed", "2.0.0"), mail.Delivered, "2.0.0"},
	{"delivered", formatReport("delivered", "2.0.0"), mail.Delivered, "2.0.0"},
	{"delayed, with capitals and a comment", formatReport("Delayed", "4.4.0 (no route)"), mail.Delayed, "4.4.0"},
	{"failed", formatReport("failed", "5.1.1"), mail.Failed, "5.1.1"},
	{"failed with a temporary status", formatReport("failed", "4.2.2"), mail.Failed, "4.2.2"},
	{"after an mbox line", "From MAILER-DAEMON Fri Jan 15 12:00:00 2027\n" + formatReport("failed", "5.1.1"), mail.Failed, "5.1.1"},
	{"in another charset", strings.Replace(formatReport("failed", "5.1.1"), "utf-8", "windows-1252", 1), mail.Failed, "5.1.1"},
	{"truncated", strings.Split(formatReport("failed", "5.1.1"), "\r\n--report\r\nContent-Type: text/rfc822")[0], mail.Failed, "5.1.1"},
	{"Exim bounce", "From: Mailer-Daemon@mx.example\nX-Failed-Recipients: sdif@impots.example\n\nhost [192.0.2.5]: 550 5.2.1 disabled\n", mail.Failed, "5.2.1"},
	{"qmail bounce without a status", "From: MAILER-DAEMON@mx.example\n\nThis is a permanent error; I've given up.\n", mail.Failed, ""},
	{name: "address probe", message: formatReport("deliverable", "2.1.5")},
	{name: "plain-text delay warning", message: "From: Mailer-Daemon@mx.example\n\nNot yet delivered: 451 4.3.0 later\n"},
	{name: "automatic reply", message: "Return-Path: <>\nFrom: sdif@impots.example\nAuto-Submitted: auto-replied\n\nBien reçu.\n"},
	{name: "reply that quotes a bounce", message: "From: sdif@impots.example\n\nThis is a permanent error\nAction: failed\nStatus: 5.1.1\n"},
	{name: "forwarded report", message: "Content-Type: multipart/mixed; boundary=b\n\n--b\nContent-Type: message/rfc822\n\n" + formatReport("failed", "5.1.1") + "\n--b--\n"},
	{name: "empty", message: ""},
	{name: "not a message", message: "\x00\xff"},
}

func TestParseReportClassifiesAMessage(t *testing.T) {
	for _, test := range reportCases {
		t.Run(test.name, func(t *testing.T) {
			report, ok := mail.ParseReport(reportAddress, strings.NewReader(test.message))

			assert.Equal(t, test.outcome != "", ok)
			assert.Equal(t, test.outcome, report.Outcome)
			assert.Equal(t, test.statusCode, report.StatusCode)
		})
	}
}

func TestParseReportTakesTheTokenFromTheRecipient(t *testing.T) {
	token := mail.NewReportToken()
	address := mail.FormatReportAddress(token, "bounces.lopin.example")

	for recipient, expected := range map[string]string{
		address: token, strings.ToUpper(address): token, "<" + address + ">": token,
		"postmaster@bounces.lopin.example": "", "dsn+@bounces.lopin.example": "",
	} {
		report, ok := mail.ParseReport(recipient, strings.NewReader(formatReport("failed", "5.1.1")))

		assert.Equal(t, expected != "", ok, recipient)
		assert.Equal(t, expected, report.Token)
	}
}

func TestParseReportClassifiesEverySample(t *testing.T) {
	expected := map[string]string{
		"delayed": "delayed 4.2.2", "delivered-with-envid": "delivered 2.0.0", "relayed": "delivered 2.0.0",
		"failed-queue-expired": "failed 4.2.2", "failed-unknown-user": "failed 5.1.1",
		"lhost-exim-01": "failed 5.7.0", "lhost-qmail-01": "failed 5.5.0", "lhost-messagingserver-01": "failed 5.1.1",
		"lhost-postfix-01": "failed 5.1.1", "lhost-postfix-05": "failed 4.1.1", "rfc3464-01": "failed 5.1.1",
		"lhost-sendmail-29": "delayed 4.5.0", "rfc3464-07": "delayed 4.4.0",
		"rfc3464-28": "discarded", "rfc3834-01": "discarded", "rfc3834-02": "discarded", "rfc3834-03": "discarded",
	}
	paths, err := filepath.Glob(sampletest.GetPath(t, "request/*/*/*.eml"))
	require.NoError(t, err)

	actual := map[string]string{}
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		name := strings.TrimSuffix(filepath.Base(path), ".eml")
		actual[name] = "discarded"
		if report, ok := mail.ParseReport(reportAddress, bytes.NewReader(content)); ok {
			actual[name] = string(report.Outcome) + " " + report.StatusCode
		}
	}

	assert.Equal(t, expected, actual)
}

func FuzzParseReport(f *testing.F) {
	for _, test := range reportCases {
		f.Add(reportAddress, test.message)
	}
	f.Fuzz(func(t *testing.T, recipient, message string) {
		report, ok := mail.ParseReport(recipient, strings.NewReader(message))
		if !ok {
			assert.Zero(t, report)
			return
		}
		assert.Regexp(t, `^[a-z0-9]+$`, report.Token)
		assert.Contains(t, []mail.Outcome{mail.Delivered, mail.Delayed, mail.Failed}, report.Outcome)
		assert.Regexp(t, `^([245]\.\d{1,3}\.\d{1,3})?$`, report.StatusCode)
	})
}
