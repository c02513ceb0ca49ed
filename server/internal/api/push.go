package api

import (
	"context"

	"lopin/internal/push"
)

type PushHandlers struct {
	Push *push.Service
}

func (h PushHandlers) SetPushToken(ctx context.Context, call SetPushTokenRequestObject) (SetPushTokenResponseObject, error) {
	if err := h.Push.SetToken(ctx, getSessionID(ctx), call.Body.Token, getLanguage(ctx)); err != nil {
		return nil, err
	}
	return SetPushToken204Response{}, nil
}
