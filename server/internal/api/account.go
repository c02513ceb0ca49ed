package api

import (
	"context"

	"gorm.io/gorm"

	"lopin/internal/account"
	"lopin/internal/billing"
	"lopin/internal/clock"
	"lopin/internal/credit"
	"lopin/internal/locale"
	"lopin/internal/request"
)

type AccountHandlers struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Accounts *account.Service
	Requests *request.Service
}

func (h AccountHandlers) GetAccount(ctx context.Context, _ GetAccountRequestObject) (GetAccountResponseObject, error) {
	result, err := h.loadAccount(ctx)
	return GetAccount200JSONResponse{result}, err
}

func (h AccountHandlers) UpdateProfile(ctx context.Context, input UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	body := input.Body
	profile := account.Profile{FullName: body.FullName, Address: body.Address, Postcode: body.Postcode, City: body.City}
	if err := h.Accounts.UpdateProfile(ctx, getUserID(ctx), profile, body.AcceptedTerms); err != nil {
		return nil, err
	}
	result, err := h.loadAccount(ctx)
	return UpdateProfile200JSONResponse{result}, err
}

func (h AccountHandlers) DeleteAccount(ctx context.Context, _ DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Accounts.Delete(ctx, getUserID(ctx))
}

func (h AccountHandlers) ExportAccount(ctx context.Context, _ ExportAccountRequestObject) (ExportAccountResponseObject, error) {
	document, err := h.Accounts.Export(ctx, getUserID(ctx))
	return ExportAccount200JSONResponse(document), err
}

// loadAccount grants the monthly credit, then loads the profile, balance, quota and entitlement.
func (h AccountHandlers) loadAccount(ctx context.Context) (result AccountResultJSONResponse, err error) {
	db, now := h.DB.WithContext(ctx), h.Clock.Now()
	user, err := account.LoadUser(db, getUserID(ctx))
	if err != nil {
		return result, err
	}
	if err := credit.GrantMonthly(db, user, now); err != nil {
		return result, err
	}
	balance, err := credit.GetBalance(db, user.ID, now)
	if err != nil {
		return result, err
	}
	quota, err := h.Requests.GetQuota(ctx, user)
	if err != nil {
		return result, err
	}
	entitlement, err := billing.GetEntitlement(db, user.ID)
	if err != nil {
		return result, err
	}
	return AccountResultJSONResponse{
		ID:                     user.ID,
		Email:                  user.Email,
		FullName:               user.FullName,
		Address:                user.Address,
		Postcode:               user.Postcode,
		City:                   user.City,
		AcceptedTermsAt:        user.AcceptedTermsAt,
		CreatedAt:              user.CreatedAt,
		CreditCount:            balance.Count,
		MonthlyCreditExpiresAt: balance.MonthlyExpiresAt,
		Quota:                  toQuota(quota, getLanguage(ctx)),
		Entitlement:            Entitlement{WatchActive: entitlement.IsActive(now), ExpiresAt: entitlement.ExpiresAt},
	}, nil
}

func toQuota(source request.Quota, language locale.Language) Quota {
	quota := Quota{
		WeekCount:  source.WeekCount,
		WeekLimit:  request.WeekLimit,
		MonthCount: source.MonthCount,
		MonthLimit: request.MonthLimit,
	}
	if refusal := source.LimitError; refusal != nil {
		quota.ReachedLimit = &ReachedLimit{
			Code:          ReachedLimitCode(refusal.Code),
			Message:       language.Translate(refusal.Code, refusal.Data),
			NextRequestAt: source.NextRequestAt,
		}
	}
	return quota
}
