package mail

import "io"

type Outcome string

const (
	// Delivered means that the recipient's server accepted the message. Failed can still follow.
	Delivered Outcome = "delivered"
	Delayed   Outcome = "delayed"
	Failed    Outcome = "failed"
)

type Report struct {
	Token      string
	Outcome    Outcome
	StatusCode string
}

func ParseReport(_ string, _ io.Reader) (Report, bool) { return Report{}, false }
