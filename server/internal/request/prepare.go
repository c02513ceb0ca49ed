package request

import (
	"context"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"

	"lopin/internal/account"
	"lopin/internal/apperror"
	"lopin/internal/cerfa"
	"lopin/internal/locale"
	"lopin/internal/office"
	"lopin/internal/parcel"
)

// The nearest address is optional on the form. A preview waits longer for it, and so caches it for the submit.
const (
	previewAddressTimeout = time.Second
	submitAddressTimeout  = 100 * time.Millisecond
)

var (
	ErrProfileIncomplete = apperror.New(apperror.Conflict, "profile_incomplete")
	errUnknownOffice     = apperror.New(apperror.Invalid, "unknown_office").WithField("officeId")
)

// Preview returns the filled form with a watermark. It stores and spends nothing.
func (s *Service) Preview(ctx context.Context, userID uuid.UUID, input Input) ([]byte, error) {
	_, form, err := s.prepareRequest(ctx, userID, input.normalize(), previewAddressTimeout)
	if err != nil {
		return nil, err
	}
	form.IsPreview = true
	return s.Forms.Fill(ctx, form)
}

// prepareRequest validates a normalized input and makes every provider call, so it must run outside a transaction.
func (s *Service) prepareRequest(ctx context.Context, userID uuid.UUID, input Input, addressTimeout time.Duration) (Request, cerfa.Form, error) {
	if err := input.validate(); err != nil {
		return Request{}, cerfa.Form{}, err
	}
	user, err := account.LoadUser(s.DB.WithContext(ctx), userID)
	if err != nil {
		return Request{}, cerfa.Form{}, err
	}
	if user.AcceptedTermsAt == nil {
		return Request{}, cerfa.Form{}, ErrProfileIncomplete
	}
	target, err := s.Parcels.Get(ctx, input.ParcelID)
	if err != nil {
		return Request{}, cerfa.Form{}, err
	}
	recipient, err := s.selectOffice(ctx, target, input.OfficeID)
	if err != nil {
		return Request{}, cerfa.Form{}, err
	}
	request := Request{
		ID:         input.ID,
		UserID:     userID,
		ParcelID:   input.ParcelID,
		Parcel:     target,
		Office:     recipient,
		Requester:  user.Profile,
		Reason:     input.Reason,
		ReasonText: input.ReasonText,
		LotNumbers: input.LotNumbers,
	}
	form := cerfa.Form{
		FullName:       user.FullName,
		Address:        user.Address,
		Postcode:       user.Postcode,
		City:           user.City,
		Email:          user.Email,
		Parcel:         target,
		NearestAddress: s.findNearestAddress(ctx, target.ID, addressTimeout),
		LotNumbers:     input.LotNumbers,
		ReasonLabel:    locale.French.Translate("reason_"+string(input.Reason), nil),
		ReasonText:     input.ReasonText,
		Signature:      input.Signature,
		SignedAt:       s.Clock.Now(),
		IsEmailReply:   request.hasOfficeEmail(),
	}
	return request, form, nil
}

// selectOffice returns nil when the commune has no listed office.
func (s *Service) selectOffice(ctx context.Context, target parcel.Parcel, officeID string) (*office.Office, error) {
	offices, err := s.Offices.List(ctx, target.ID.InseeCode(), &target.Center)
	if err != nil {
		return nil, err
	}
	index := slices.IndexFunc(offices, func(candidate office.Office) bool { return officeID == "" || candidate.ID == officeID })
	switch {
	case index >= 0:
		return &offices[index], nil
	case officeID != "":
		return nil, errUnknownOffice
	default:
		return nil, nil
	}
}

// findNearestAddress returns "" when the lookup fails or exceeds timeout. A late result is still cached.
func (s *Service) findNearestAddress(ctx context.Context, id parcel.ID, timeout time.Duration) string {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	address, err := s.Parcels.GetNearestAddress(ctx, id)
	if err != nil && ctx.Err() == nil {
		slog.WarnContext(ctx, "find nearest address", "error", err)
	}
	return address
}

func (r *Request) hasOfficeEmail() bool {
	return r.Office != nil && r.Office.Email != ""
}
