package api

import (
	"context"

	"lopin/internal/mail"
)

// ReceiveMailReport logs nothing about the message: anything but a report may be an office's reply.
func (h RequestHandlers) ReceiveMailReport(ctx context.Context, input ReceiveMailReportRequestObject) (ReceiveMailReportResponseObject, error) {
	if report, isReport := mail.ParseReport(input.Params.XEnvelopeRecipient, input.Body); isReport {
		if err := h.Requests.ApplyReport(ctx, report); err != nil {
			return nil, err
		}
	}
	return ReceiveMailReport204Response{}, nil
}
