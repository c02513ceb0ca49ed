package api

import (
	"context"

	"lopin/internal/locale"
	"lopin/internal/watch"
)

func (h WatchHandlers) ListAlerts(ctx context.Context, input ListAlertsRequestObject) (ListAlertsResponseObject, error) {
	page, err := h.Watches.ListAlerts(ctx, getUserID(ctx), getValueOrZero(input.Params.Offset), getPageSize(input.Params.Limit))
	if err != nil {
		return nil, err
	}
	language := getLanguage(ctx)
	return ListAlerts200JSONResponse{
		Alerts:      convertAll(page.Alerts, func(alert watch.Alert) Alert { return toAlert(alert, language) }),
		TotalCount:  page.TotalCount,
		UnreadCount: page.UnreadCount,
	}, nil
}

func (h WatchHandlers) MarkAlertRead(ctx context.Context, input MarkAlertReadRequestObject) (MarkAlertReadResponseObject, error) {
	return MarkAlertRead204Response{}, h.Watches.MarkAlertRead(ctx, getUserID(ctx), input.ID)
}

func (h WatchHandlers) MarkAllAlertsRead(ctx context.Context, _ MarkAllAlertsReadRequestObject) (MarkAllAlertsReadResponseObject, error) {
	return MarkAllAlertsRead204Response{}, h.Watches.MarkAllAlertsRead(ctx, getUserID(ctx))
}

func toAlert(alert watch.Alert, language locale.Language) Alert {
	return Alert{
		ID:          alert.ID,
		WatchID:     alert.WatchID,
		ParcelID:    string(alert.ParcelID),
		CommuneName: alert.CommuneName,
		Kind:        AlertKind(alert.Kind),
		Summary:     alert.Change.Summarize(language),
		CreatedAt:   alert.CreatedAt,
		Read:        alert.IsRead,
	}
}
