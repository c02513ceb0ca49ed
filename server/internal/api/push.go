package api

import (
	"context"

	"lopin/internal/push"
)

type PushHandlers struct {
	Push *push.Service
}

func (h PushHandlers) SetPushToken(ctx context.Context, input SetPushTokenRequestObject) (SetPushTokenResponseObject, error) {
	if err := h.Push.SetToken(ctx, getSessionID(ctx), input.Body.Token, getLanguage(ctx)); err != nil {
		return nil, err
	}
	return SetPushToken204Response{}, nil
}
