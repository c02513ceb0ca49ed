package request

import (
	"context"

	"github.com/google/uuid"

	"lopin/internal/account"
	"lopin/internal/apperror"
	"lopin/internal/cerfa"
)

var ErrNotOverdue = apperror.New(apperror.Conflict, "not_overdue")

// RenderFollowUp returns the letter to an office that let the deadline pass, with the user's current address.
func (s *Service) RenderFollowUp(ctx context.Context, userID, id uuid.UUID) ([]byte, error) {
	request, err := s.Get(ctx, userID, id)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	if deadline := request.GetDeadline(); deadline == nil || !deadline.IsOverdue(now) {
		return nil, ErrNotOverdue
	}
	user, err := account.LoadUser(s.DB.WithContext(ctx), userID)
	if err != nil {
		return nil, err
	}
	letter := cerfa.FollowUp{
		FullName:    user.FullName,
		Address:     user.Address,
		Postcode:    user.Postcode,
		City:        user.City,
		Email:       user.Email,
		Parcel:      request.Parcel,
		LotNumbers:  request.LotNumbers,
		RequestedAt: *request.getDispatchTime(),
		IsEmailed:   request.Channel == ChannelEmail,
		WrittenAt:   now,
	}
	if request.Office != nil {
		letter.OfficeName, letter.OfficeAddress = request.Office.Name, request.Office.PostalAddress
	}
	return cerfa.RenderFollowUp(letter)
}
