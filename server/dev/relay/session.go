package relay

import (
	"bytes"
	"io"
	"slices"

	"github.com/emersion/go-smtp"
)

var repliesByRefusal = map[Refusal]error{
	TemporaryRefusal: &smtp.SMTPError{Code: 451, EnhancedCode: smtp.EnhancedCode{4, 3, 0}, Message: "Try again later"},
	PermanentRefusal: &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "User unknown"},
}

// Envelope holds the SMTP parameters of a message, which has one recipient.
type Envelope struct {
	Sender    string
	Recipient string
	Notify    []smtp.DSNNotify
	Return    smtp.DSNReturn
}

type session struct {
	relay    *Relay
	envelope Envelope
}

func (s *session) Mail(from string, options *smtp.MailOptions) error {
	s.envelope = Envelope{Sender: from, Return: options.Return}
	return nil
}

func (s *session) Rcpt(to string, options *smtp.RcptOptions) error {
	s.envelope.Recipient, s.envelope.Notify = to, options.Notify
	return repliesByRefusal[s.relay.getRefusal()]
}

func (s *session) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	message, err := parseMessage(s.envelope, content)
	if err != nil {
		return err
	}
	// The report is queued first, so whoever sees the message can already send its report.
	if slices.Contains(s.envelope.Notify, smtp.DSNNotifySuccess) {
		header, _, _ := bytes.Cut(content, []byte("\r\n\r\n"))
		s.relay.queueReport(newReport(s.envelope, string(header)))
	}
	s.relay.storeMessage(message)
	return nil
}

func (s *session) Reset()        { s.envelope = Envelope{} }
func (s *session) Logout() error { return nil }
