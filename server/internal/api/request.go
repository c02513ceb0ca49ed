package api

import (
	"bytes"
	"context"

	"lopin/internal/parcel"
	"lopin/internal/request"
)

type RequestHandlers struct {
	Requests *request.Service
}

func (h RequestHandlers) PreviewRequest(ctx context.Context, input PreviewRequestRequestObject) (PreviewRequestResponseObject, error) {
	pdf, err := h.Requests.Preview(ctx, getUserID(ctx), fromRequestInput(*input.Body))
	if err != nil {
		return nil, err
	}
	return PreviewRequest200ApplicationPDFResponse{toPDFResponse(pdf)}, nil
}

func (h RequestHandlers) SubmitRequest(ctx context.Context, input SubmitRequestRequestObject) (SubmitRequestResponseObject, error) {
	submitted, err := h.Requests.Submit(ctx, getUserID(ctx), fromRequestInput(*input.Body))
	if err != nil {
		return nil, err
	}
	return SubmitRequest201JSONResponse(h.toRequest(submitted)), nil
}

func (h RequestHandlers) ListRequests(ctx context.Context, input ListRequestsRequestObject) (ListRequestsResponseObject, error) {
	page, err := h.Requests.List(ctx, getUserID(ctx), getValueOrZero(input.Params.Offset), getPageSize(input.Params.Limit))
	if err != nil {
		return nil, err
	}
	return ListRequests200JSONResponse{
		Requests:      convertAll(page.Requests, h.toRequest),
		TotalCount:    page.TotalCount,
		CountByStatus: page.CountByStatus,
	}, nil
}

func (h RequestHandlers) GetRequest(ctx context.Context, input GetRequestRequestObject) (GetRequestResponseObject, error) {
	stored, err := h.Requests.Get(ctx, getUserID(ctx), input.ID)
	if err != nil {
		return nil, err
	}
	return GetRequest200JSONResponse{RequestResultJSONResponse(h.toRequest(stored))}, nil
}

func (h RequestHandlers) GetRequestForm(ctx context.Context, input GetRequestFormRequestObject) (GetRequestFormResponseObject, error) {
	pdf, err := h.Requests.GetForm(ctx, getUserID(ctx), input.ID)
	if err != nil {
		return nil, err
	}
	return GetRequestForm200ApplicationPDFResponse{toPDFResponse(pdf)}, nil
}

func (h RequestHandlers) GetFollowUpLetter(ctx context.Context, input GetFollowUpLetterRequestObject) (GetFollowUpLetterResponseObject, error) {
	pdf, err := h.Requests.RenderFollowUp(ctx, getUserID(ctx), input.ID)
	if err != nil {
		return nil, err
	}
	return GetFollowUpLetter200ApplicationPDFResponse{toPDFResponse(pdf)}, nil
}

func (h RequestHandlers) SetRequestStatus(ctx context.Context, input SetRequestStatusRequestObject) (SetRequestStatusResponseObject, error) {
	updated, err := h.Requests.SetStatus(ctx, getUserID(ctx), input.ID, request.Status(input.Body.Status))
	if err != nil {
		return nil, err
	}
	return SetRequestStatus200JSONResponse{RequestResultJSONResponse(h.toRequest(updated))}, nil
}

func (h RequestHandlers) UndoRequestStatus(ctx context.Context, input UndoRequestStatusRequestObject) (UndoRequestStatusResponseObject, error) {
	updated, err := h.Requests.Undo(ctx, getUserID(ctx), input.ID)
	if err != nil {
		return nil, err
	}
	return UndoRequestStatus200JSONResponse{RequestResultJSONResponse(h.toRequest(updated))}, nil
}

func (h RequestHandlers) GetRecentRequest(ctx context.Context, input GetRecentRequestRequestObject) (GetRecentRequestResponseObject, error) {
	submittedAt, err := h.Requests.GetRecentSubmission(ctx, getUserID(ctx), parcel.ID(input.ParcelIDParameter))
	if err != nil {
		return nil, err
	}
	return GetRecentRequest200JSONResponse{SubmittedAt: submittedAt}, nil
}

func toPDFResponse(pdf []byte) PDFApplicationPDFResponse {
	return PDFApplicationPDFResponse{Body: bytes.NewReader(pdf), ContentLength: int64(len(pdf))}
}
