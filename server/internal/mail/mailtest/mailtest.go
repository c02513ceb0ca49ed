// Package mailtest provides a mail.Sender for tests.
package mailtest

import (
	"context"
	"slices"
	"sync"

	"lopin/internal/mail"
)

// Sender records messages. Its zero value is ready, and safe for concurrent use.
type Sender struct {
	mutex    sync.Mutex
	messages []mail.Message
	err      error
}

func (s *Sender) Send(_ context.Context, message mail.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.err == nil {
		s.messages = append(s.messages, message)
	}
	return s.err
}

// ListMessages returns the accepted messages, oldest first.
func (s *Sender) ListMessages() []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// SetError makes Send fail with err, or succeed again when err is nil.
func (s *Sender) SetError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.err = err
}
