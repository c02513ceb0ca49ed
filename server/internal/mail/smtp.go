package mail

import (
	"bytes"
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	netmail "net/mail"
	"slices"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// smtpTimeout leaves a sign-in request time to respond within the app's 15 s.
const smtpTimeout = 10 * time.Second

type TLSPolicy string

const (
	// StartTLS refuses a server that does not offer STARTTLS.
	StartTLS    TLSPolicy = "starttls"
	ImplicitTLS TLSPolicy = "tls"
	// NoTLS suits a relay on the same host.
	NoTLS TLSPolicy = "none"
)

type Config struct {
	Host string
	Port int
	// User is empty for a relay without authentication.
	User     string
	Password string
	// TLS defaults to StartTLS.
	TLS TLSPolicy
	// From is the operator's address, without a display name.
	From string
	// BounceDomain receives the delivery reports.
	BounceDomain string
}

// SMTPSender opens one connection per message, so it is safe for concurrent use.
type SMTPSender struct {
	config     Config
	fromDomain string
	options    []gomail.Option
}

func NewSMTPSender(config Config) (*SMTPSender, error) {
	if from, err := netmail.ParseAddress(config.From); err != nil || from.Address != config.From {
		return nil, fmt.Errorf("from address %q is not of the form name@domain", config.From)
	}
	if _, err := netmail.ParseAddress(FormatReportAddress("token", config.BounceDomain)); err != nil {
		return nil, fmt.Errorf("bounce domain %q is not a domain name", config.BounceDomain)
	}
	options := []gomail.Option{
		gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout), gomail.WithoutNoop(), gomail.WithoutRset(),
	}
	switch cmp.Or(config.TLS, StartTLS) {
	case StartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case ImplicitTLS:
		options = append(options, gomail.WithSSL())
	case NoTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP TLS policy is %q: expected %s, %s or %s", config.TLS, StartTLS, ImplicitTLS, NoTLS)
	}
	if config.User != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(config.User), gomail.WithPassword(config.Password))
	}
	if _, err := gomail.NewClient(config.Host, options...); err != nil {
		return nil, fmt.Errorf("SMTP host %q, port %d: %w", config.Host, config.Port, err)
	}
	_, fromDomain, _ := strings.Cut(config.From, "@")
	return &SMTPSender{config: config, fromDomain: fromDomain, options: options}, nil
}

func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	composed, err := s.composeMessage(message)
	if err != nil {
		return err
	}
	options := s.options
	if message.ReportToken != "" {
		options = slices.Concat(options, []gomail.Option{
			gomail.WithDSNRcptNotifyType(gomail.DSNRcptNotifySuccess, gomail.DSNRcptNotifyFailure),
			// A full return would bring the signed PDF back in every bounce.
			gomail.WithDSNMailReturnType(gomail.DSNMailReturnHeadersOnly),
		})
	}
	client, err := gomail.NewClient(s.config.Host, options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, composed)
	// A failed QUIT follows an accepted message, which a retry would send twice.
	if composed.IsDelivered() {
		return nil
	}
	return classifySendError(err)
}

func (s *SMTPSender) composeMessage(message Message) (*gomail.Msg, error) {
	composed := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	composed.FromMailAddress(&netmail.Address{Name: joinLines(cmp.Or(message.FromName, "Lopin")), Address: s.config.From})
	// A repeated send keeps its ID, so the receiver can drop it. Replies quote the ID, so it is a hash of the token.
	digest := sha256.Sum256([]byte(cmp.Or(message.ReportToken, rand.Text())))
	composed.SetMessageIDWithValue(fmt.Sprintf("%x@%s", digest[:16], s.fromDomain))
	composed.Subject(joinLines(message.Subject))
	composed.SetBodyString(gomail.TypeTextPlain, message.Text)

	// The address parser's errors quote personal data.
	if composed.To(message.To) != nil {
		return nil, fmt.Errorf("%w: To is not an email address", ErrRejected)
	}
	if message.ReplyTo != "" && composed.ReplyTo(message.ReplyTo) != nil {
		return nil, fmt.Errorf("%w: ReplyTo is not an email address", ErrRejected)
	}
	if message.ReportToken != "" {
		if err := composed.EnvelopeFrom(FormatReportAddress(message.ReportToken, s.config.BounceDomain)); err != nil {
			return nil, fmt.Errorf("set envelope sender: %w", err)
		}
	}
	if attachment := message.Attachment; attachment != nil {
		composed.AttachReadSeeker(attachment.Name, bytes.NewReader(attachment.Content))
	}
	return composed, nil
}

func joinLines(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
