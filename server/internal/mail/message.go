// Package mail sends email through SMTP and reads the delivery reports that come back.
package mail

import (
	"context"
	"crypto/rand"
	"errors"
	"strings"
)

// ErrRejected is a permanent refusal of the recipient or the message. Any other error of Send is worth a retry.
var ErrRejected = errors.New("message rejected")

type Sender interface {
	Send(ctx context.Context, message Message) error
}

type Message struct {
	To string
	// FromName is the display name. The From address is always the operator's, as DMARC requires.
	FromName string
	ReplyTo  string
	Subject  string
	Text     string
	// ReportToken, when set, asks for delivery reports, which ParseReport maps back to it.
	// A report can refund a credit, so users must never see the token.
	ReportToken string
	Attachment  *Attachment
}

type Attachment struct {
	// Name's extension selects the content type.
	Name    string
	Content []byte
}

// NewReportToken returns 130 random bits in lower case, because some servers fold the case of addresses.
func NewReportToken() string {
	return strings.ToLower(rand.Text())
}
