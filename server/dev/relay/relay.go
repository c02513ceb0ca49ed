// Package relay is an SMTP server that delivers nothing. It keeps messages and returns delivery reports.
package relay

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/emersion/go-smtp"

	"lopin/internal/mail"
)

// maxMessageCount bounds memory during load tests. The oldest message is dropped first.
const maxMessageCount = 500

type Config struct {
	// Addr defaults to a free port on loopback.
	Addr string
	// ReportURL is the full URL of POST /mail/reports. When it is empty, reports wait for SendReports.
	ReportURL    string
	ReportSecret string
	ReportDelay  time.Duration
	// OnMessage is optional. It runs before the sender gets its reply.
	OnMessage func(Message)
}

// Refusal selects the reply to RCPT TO.
type Refusal string

const (
	NoRefusal        Refusal = "none"
	TemporaryRefusal Refusal = "temporary"
	PermanentRefusal Refusal = "permanent"
)

// Relay is safe for concurrent use.
type Relay struct {
	config   Config
	server   *smtp.Server
	listener net.Listener
	stop     context.CancelFunc
	stopped  context.Context
	tasks    sync.WaitGroup

	mutex          sync.Mutex
	refusal        Refusal
	messages       []Message
	pendingReports []report
}

func Start(config Config) (*Relay, error) {
	if config.Addr == "" {
		config.Addr = "127.0.0.1:0"
	}
	listener, err := net.Listen("tcp", config.Addr)
	if err != nil {
		return nil, fmt.Errorf("start SMTP relay: %w", err)
	}
	relay := &Relay{config: config, listener: listener}
	relay.stopped, relay.stop = context.WithCancel(context.Background())
	relay.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{relay: relay}, nil
	}))
	relay.server.Domain = relayDomain
	relay.server.EnableDSN = true
	relay.tasks.Go(func() {
		if err := relay.server.Serve(listener); err != nil && !errors.Is(err, net.ErrClosed) {
			slog.Error("serve SMTP relay", "error", err)
		}
	})
	return relay, nil
}

// Close stops the relay and drops the reports that are not yet posted.
func (r *Relay) Close() error {
	r.stop()
	err := r.server.Close()
	// The server closes only a listener that Serve has already registered.
	_ = r.listener.Close()
	r.tasks.Wait()
	return err
}

// GetMailConfig returns the settings of a mail.SMTPSender that sends to this relay.
func (r *Relay) GetMailConfig() mail.Config {
	address := r.listener.Addr().(*net.TCPAddr)
	return mail.Config{
		Host:         address.IP.String(),
		Port:         address.Port,
		TLS:          mail.NoTLS,
		From:         "ne-pas-repondre@lopin.example",
		BounceDomain: "bounces.lopin.example",
	}
}

// Messages returns the messages sent to an address, or all of them when to is empty, oldest first.
func (r *Relay) Messages(to string) []Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.DeleteFunc(append([]Message{}, r.messages...), func(message Message) bool {
		return to != "" && !strings.EqualFold(message.To, to)
	})
}

func (r *Relay) SetRefusal(refusal Refusal) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.refusal = refusal
}

func (r *Relay) getRefusal() Refusal {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.refusal
}

func (r *Relay) storeMessage(message Message) {
	r.mutex.Lock()
	r.messages = append(r.messages, message)
	r.messages = slices.Delete(r.messages, 0, max(0, len(r.messages)-maxMessageCount))
	r.mutex.Unlock()
	if r.config.OnMessage != nil {
		r.config.OnMessage(message)
	}
}
