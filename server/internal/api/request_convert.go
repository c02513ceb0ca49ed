package api

import (
	"github.com/oapi-codegen/runtime/types"

	"lopin/internal/cerfa"
	"lopin/internal/parcel"
	"lopin/internal/request"
)

func fromRequestInput(body RequestInput) request.Input {
	return request.Input{
		ID:         body.ID,
		ParcelID:   parcel.ID(body.ParcelID),
		Reason:     request.Reason(body.Reason),
		ReasonText: body.ReasonText,
		Signature: convertAll(body.Signature, func(stroke []SignaturePoint) []cerfa.Point {
			return convertAll(stroke, func(point SignaturePoint) cerfa.Point { return cerfa.Point(point) })
		}),
		OfficeID:         getValueOrZero(body.OfficeID),
		LotNumbers:       getValueOrZero(body.LotNumbers),
		ConfirmDuplicate: getValueOrZero(body.ConfirmDuplicate),
	}
}

func (h RequestHandlers) toRequest(source request.Request) Request {
	now := h.Requests.Clock.Now()
	converted := Request{
		ID:           source.ID,
		ParcelID:     string(source.ParcelID),
		Parcel:       toParcel(source.Parcel),
		Reason:       Reason(source.Reason),
		ReasonText:   source.ReasonText,
		LotNumbers:   omitZero(source.LotNumbers),
		Channel:      RequestChannel(source.Channel),
		Status:       RequestStatus(source.Status),
		CreditSource: RequestCreditSource(source.CreditSource),
		CreatedAt:    source.CreatedAt,
		SentAt:       source.SentAt,
		UpdatedAt:    source.UpdatedAt,
		Events:       convertAll(source.Events, toStatusEvent),
		AllowedStatuses: convertAll(source.ListAllowedStatuses(request.SourceUser, now), func(status request.Status) RequestStatus {
			return RequestStatus(status)
		}),
		CanUndo: source.CanUndo,
	}
	if source.Office != nil {
		converted.Office = new(toOffice(*source.Office))
	}
	if deadline := source.GetDeadline(); deadline != nil {
		converted.Deadline = &Deadline{
			ResponseDueOn: types.Date{Time: deadline.ResponseDueOn},
			AppealDueOn:   types.Date{Time: deadline.AppealDueOn},
			IsEstimate:    deadline.IsEstimate,
			IsOverdue:     deadline.IsOverdue(now),
		}
	}
	return converted
}

func toStatusEvent(source request.StatusEvent) StatusEvent {
	return StatusEvent{
		From:   omitZero(RequestStatus(source.FromStatus)),
		To:     RequestStatus(source.ToStatus),
		Source: StatusEventSource(source.Source),
		At:     source.OccurredAt,
	}
}
