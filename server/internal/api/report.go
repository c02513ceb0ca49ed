package api

import (
	"context"

	"lopin/internal/mail"
)

// ReceiveMailReport logs nothing about the message: anything but a report may be an office's reply.
func (h RequestHandlers) ReceiveMailReport(ctx context.Context, call ReceiveMailReportRequestObject) (ReceiveMailReportResponseObject, error) {
	if report, isReport := mail.ParseReport(call.Params.XEnvelopeRecipient, call.Body); isReport {
		if err := h.Requests.ApplyReport(ctx, report); err != nil {
			return nil, err
		}
	}
	return ReceiveMailReport204Response{}, nil
}
