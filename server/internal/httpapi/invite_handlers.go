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

func (s *Server) ResendInvite(ctx context.Context, request openapi.ResendInviteRequestObject) (openapi.ResendInviteResponseObject, error) {
	invited, err := s.members.ResendInvite(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ResendInvite200JSONResponse(toMemberResponse(invited)), nil
}

func (s *Server) RevokeInvite(ctx context.Context, request openapi.RevokeInviteRequestObject) (openapi.RevokeInviteResponseObject, error) {
	return openapi.RevokeInvite204Response{}, s.members.RevokeInvite(ctx, getActor(ctx), request.ID)
}

func (s *Server) GetUnsentInvites(ctx context.Context, _ openapi.GetUnsentInvitesRequestObject) (openapi.GetUnsentInvitesResponseObject, error) {
	count, err := s.members.CountUnsentInvites(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetUnsentInvites200JSONResponse{Count: count}, nil
}

func (s *Server) SendUnsentInvites(ctx context.Context, _ openapi.SendUnsentInvitesRequestObject) (openapi.SendUnsentInvitesResponseObject, error) {
	count, err := s.members.SendUnsentInvites(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.SendUnsentInvites200JSONResponse{Count: count}, nil
}
