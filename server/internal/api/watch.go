package api

import (
	"context"

	"lopin/internal/parcel"
	"lopin/internal/watch"
)

// WatchHandlers also serves the alert routes.
type WatchHandlers struct {
	Watches *watch.Service
}

func (h WatchHandlers) ListWatches(ctx context.Context, _ ListWatchesRequestObject) (ListWatchesResponseObject, error) {
	watches, err := h.Watches.List(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return ListWatches200JSONResponse{Watches: convertAll(watches, toWatch)}, nil
}

func (h WatchHandlers) CreateWatch(ctx context.Context, input CreateWatchRequestObject) (CreateWatchResponseObject, error) {
	created, err := h.Watches.Create(ctx, getUserID(ctx), parcel.ID(input.Body.ParcelID))
	if err != nil {
		return nil, err
	}
	return CreateWatch201JSONResponse(toWatch(created)), nil
}

func (h WatchHandlers) DeleteWatch(ctx context.Context, input DeleteWatchRequestObject) (DeleteWatchResponseObject, error) {
	return DeleteWatch204Response{}, h.Watches.Delete(ctx, getUserID(ctx), input.ID)
}

func toWatch(source watch.Watch) Watch {
	return Watch{
		ID:            source.ID,
		ParcelID:      string(source.ParcelID),
		Parcel:        toParcel(source.Parcel),
		Active:        source.IsActive,
		CreatedAt:     source.CreatedAt,
		LastCheckedAt: source.LastCheckedAt,
	}
}
