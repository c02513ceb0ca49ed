package api

import (
	"context"

	"lopin/internal/billing"
)

type BillingHandlers struct {
	Billing *billing.Service
}

func (h BillingHandlers) RedeemReceipt(ctx context.Context, input RedeemReceiptRequestObject) (RedeemReceiptResponseObject, error) {
	purchase, err := h.Billing.RedeemReceipt(ctx, getUserID(ctx), input.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return RedeemReceipt200JSONResponse(toPurchase(purchase)), nil
}

func (h BillingHandlers) ListPurchases(ctx context.Context, input ListPurchasesRequestObject) (ListPurchasesResponseObject, error) {
	purchases, totalCount, err := h.Billing.ListPurchases(ctx, getUserID(ctx), getValueOrZero(input.Params.Offset), getPageSize(input.Params.Limit))
	if err != nil {
		return nil, err
	}
	return ListPurchases200JSONResponse{Purchases: convertAll(purchases, toPurchase), TotalCount: totalCount}, nil
}

func (h BillingHandlers) CreateReward(ctx context.Context, _ CreateRewardRequestObject) (CreateRewardResponseObject, error) {
	id, err := h.Billing.CreateReward(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return CreateReward201JSONResponse{ID: id}, nil
}

func (h BillingHandlers) ClaimReward(ctx context.Context, input ClaimRewardRequestObject) (ClaimRewardResponseObject, error) {
	return ClaimReward204Response{}, h.Billing.ClaimReward(ctx, getUserID(ctx), input.ID)
}

func toPurchase(source billing.Purchase) Purchase {
	return Purchase{
		ID:          source.ID,
		ProductID:   PurchaseProductID(source.ProductID),
		PurchasedAt: source.PurchasedAt,
		ExpiresAt:   source.ExpiresAt,
	}
}
