package request

import (
	"slices"
	"time"

	"lopin/internal/clock"
)

// Articles R*311-12, R311-13 and R343-1 of the Code des relations entre le public et l'administration.
const (
	responseMonthCount = 1
	appealMonthCount   = 2
)

// Deadline holds days, each as its first instant in Paris.
type Deadline struct {
	// ResponseDueOn is the last day for the office to answer. Its silence is then a refusal.
	ResponseDueOn time.Time
	// AppealDueOn is the last day to appeal to the CADA.
	AppealDueOn time.Time
	// IsEstimate means that no delivery report dates the office's receipt.
	IsEstimate bool
}

func (d Deadline) IsOverdue(now time.Time) bool {
	return clock.GetStartOfDay(now).After(d.ResponseDueOn)
}

// GetDeadline returns nil unless the request was dispatched and awaits the office's reply.
func (r *Request) GetDeadline() *Deadline {
	start := r.getDispatchTime()
	if start == nil || r.Status == StatusFailed || r.Status == StatusNotified {
		return nil
	}
	isReported := r.Channel == ChannelEmail && r.DeliveredAt != nil
	if isReported {
		start = r.DeliveredAt
	}
	responseDueOn := addMonths(*start, responseMonthCount)
	return &Deadline{ResponseDueOn: responseDueOn, AppealDueOn: addMonths(responseDueOn, appealMonthCount), IsEstimate: !isReported}
}

// getDispatchTime returns when the request was emailed or posted, or nil.
func (r *Request) getDispatchTime() *time.Time {
	if r.Channel == ChannelEmail {
		return r.SentAt
	}
	index := slices.IndexFunc(r.Events, func(event StatusEvent) bool { return event.ToStatus == StatusPosted })
	if index < 0 {
		return nil
	}
	return &r.Events[index].OccurredAt
}

// addMonths returns the same Paris day monthCount months later, or the last day of a shorter month.
func addMonths(t time.Time, monthCount int) time.Time {
	monthStart := clock.GetStartOfMonth(t).AddDate(0, monthCount, 0)
	dayCount := monthStart.AddDate(0, 1, -1).Day()
	return monthStart.AddDate(0, 0, min(t.In(clock.Paris).Day(), dayCount)-1)
}
