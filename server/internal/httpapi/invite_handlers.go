package httpapi

import (
	"context"

	"crewline/internal/member"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func (s *Server) CreateInvite(ctx context.Context, request openapi.CreateInviteRequestObject) (openapi.CreateInviteResponseObject, error) {
	body := request.Body
	invited, err := s.members.CreateInvite(ctx, getActor(ctx), member.InviteInput{
		Email:       body.Email,
		DisplayName: valueOrZero(body.DisplayName),
		Role:        model.Role(valueOrZero(body.Role)),
		ManagerID:   body.ManagerID,
		Team:        valueOrZero(body.Team),
		HireDate:    body.HireDate,
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateInvite201JSONResponse(toMemberResponse(invited)), nil
}

func (s *Server) AcceptInvite(ctx context.Context, request openapi.AcceptInviteRequestObject) (openapi.AcceptInviteResponseObject, error) {
	joined, err := s.members.AcceptInvite(ctx, getActor(ctx), request.Body.Code)
	if err != nil {
		return nil, err
	}
	return openapi.AcceptInvite200JSONResponse(toMemberResponse(joined)), nil
}
