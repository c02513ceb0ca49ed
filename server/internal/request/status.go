package request

import (
	"slices"
	"time"
)

type Status string

const (
	StatusFailed        Status = "failed"
	StatusReadyToPost   Status = "ready_to_post"
	StatusSubmitted     Status = "submitted"
	StatusPosted        Status = "posted"
	StatusDelivered     Status = "delivered"
	StatusTakenInCharge Status = "taken_in_charge"
	StatusNotified      Status = "notified"
)

// Source is who changed a status.
type Source string

const (
	SourceUser          Source = "user"
	SourceEmailProvider Source = "email_provider"
	SourceSystem        Source = "system"
)

// reportTimeout is how long a request awaits a delivery report, which some mail servers never send.
const reportTimeout = 24 * time.Hour

type transition struct {
	from, to Status
	source   Source
	// guard, when set, must also hold.
	guard func(request *Request, now time.Time) bool
}

// transitions lists every status change but an undo, which reverts the latest one by SourceUser.
var transitions = []transition{
	{from: StatusSubmitted, to: StatusDelivered, source: SourceEmailProvider},
	{from: StatusSubmitted, to: StatusFailed, source: SourceEmailProvider},
	{from: StatusSubmitted, to: StatusFailed, source: SourceSystem},
	{from: StatusSubmitted, to: StatusTakenInCharge, source: SourceUser, guard: (*Request).hasReportTimedOut},
	{from: StatusDelivered, to: StatusFailed, source: SourceEmailProvider},
	{from: StatusDelivered, to: StatusTakenInCharge, source: SourceUser},
	{from: StatusFailed, to: StatusReadyToPost, source: SourceUser},
	{from: StatusReadyToPost, to: StatusPosted, source: SourceUser},
	{from: StatusPosted, to: StatusTakenInCharge, source: SourceUser},
	{from: StatusTakenInCharge, to: StatusNotified, source: SourceUser},
}

// ListAllowedStatuses returns the statuses that source may set at now.
func (r *Request) ListAllowedStatuses(source Source, now time.Time) []Status {
	var allowed []Status
	for _, candidate := range transitions {
		if candidate.from == r.Status && candidate.source == source && (candidate.guard == nil || candidate.guard(r, now)) {
			allowed = append(allowed, candidate.to)
		}
	}
	return allowed
}

func (r *Request) canTransitionTo(status Status, source Source, now time.Time) bool {
	return slices.Contains(r.ListAllowedStatuses(source, now), status)
}

func (r *Request) hasReportTimedOut(now time.Time) bool {
	return r.SentAt != nil && now.Sub(*r.SentAt) >= reportTimeout
}

// setStatus also sets the channel, which changes when a failed email is posted instead and when that is undone.
func (r *Request) setStatus(status Status, now time.Time) {
	r.Status = status
	r.UpdatedAt = now
	switch status {
	case StatusReadyToPost:
		r.Channel = ChannelPost
	case StatusSubmitted, StatusFailed:
		r.Channel = ChannelEmail
	}
}
