package api

import (
	"context"

	"lopin/internal/auth"
)

type AuthHandlers struct {
	Auth *auth.Service
}

func (h AuthHandlers) SendCode(ctx context.Context, input SendCodeRequestObject) (SendCodeResponseObject, error) {
	return SendCode204Response{}, h.Auth.SendCode(ctx, input.Body.Email, getGinContext(ctx).ClientIP(), getLanguage(ctx))
}

func (h AuthHandlers) VerifyCode(ctx context.Context, input VerifyCodeRequestObject) (VerifyCodeResponseObject, error) {
	credentials, err := h.Auth.VerifyCode(ctx, input.Body.Email, input.Body.Code, getGinContext(ctx).ClientIP())
	if err != nil {
		return nil, err
	}
	return VerifyCode200JSONResponse{Token: credentials.Token, UserID: credentials.UserID}, nil
}

func (h AuthHandlers) RevokeSession(ctx context.Context, _ RevokeSessionRequestObject) (RevokeSessionResponseObject, error) {
	return RevokeSession204Response{}, h.Auth.RevokeSession(ctx, getSessionID(ctx))
}
