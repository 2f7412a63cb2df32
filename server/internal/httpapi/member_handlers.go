package httpapi

import (
	"context"

	"crewline/internal/member"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func (s *Server) ListMembers(ctx context.Context, request openapi.ListMembersRequestObject) (openapi.ListMembersResponseObject, error) {
	params := request.Params
	filter := member.Filter{
		Search:         params.Search,
		Status:         convertEnum[model.MemberStatus](params.Status),
		Role:           convertEnum[model.Role](params.Role),
		Team:           params.Team,
		ManagerID:      params.ManagerID,
		ProjectID:      params.ProjectID,
		IsWorkReadable: valueOrZero(params.WorkReadable),
	}
	page, err := s.members.ListMembers(ctx, getActor(ctx), filter, toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListMembers200JSONResponse{Items: mapSlice(page.Items, toMemberResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetMember(ctx context.Context, request openapi.GetMemberRequestObject) (openapi.GetMemberResponseObject, error) {
	found, err := s.members.GetMember(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetMember200JSONResponse(toMemberResponse(found)), nil
}

func (s *Server) UpdateMember(ctx context.Context, request openapi.UpdateMemberRequestObject) (openapi.UpdateMemberResponseObject, error) {
	updated, err := s.members.UpdateMember(ctx, getActor(ctx), request.ID, member.UpdateInput{
		DisplayName: request.Body.DisplayName,
		Role:        model.Role(request.Body.Role),
		ManagerID:   request.Body.ManagerID,
		Team:        valueOrZero(request.Body.Team),
		HireDate:    request.Body.HireDate,
		UpdatedAt:   request.Body.UpdatedAt,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateMember200JSONResponse(toMemberResponse(updated)), nil
}

func (s *Server) GetDeactivationPreview(ctx context.Context, request openapi.GetDeactivationPreviewRequestObject) (openapi.GetDeactivationPreviewResponseObject, error) {
	preview, err := s.members.PreviewDeactivation(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetDeactivationPreview200JSONResponse{
		OpenTaskCount:        preview.OpenTaskCount,
		PendingApprovalCount: preview.PendingApprovalCount,
		DirectReportCount:    preview.DirectReportCount,
		OwnedProjectCount:    preview.OwnedProjectCount,
		FutureLeaveCount:     preview.FutureLeaveCount,
		UnpaidExpenseCount:   preview.UnpaidExpenseCount,
		HasRunningTimer:      preview.HasRunningTimer,
	}, nil
}

func (s *Server) DeactivateMember(ctx context.Context, request openapi.DeactivateMemberRequestObject) (openapi.DeactivateMemberResponseObject, error) {
	deactivated, err := s.members.DeactivateMember(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.DeactivateMember200JSONResponse(toMemberResponse(deactivated)), nil
}

func (s *Server) ReactivateMember(ctx context.Context, request openapi.ReactivateMemberRequestObject) (openapi.ReactivateMemberResponseObject, error) {
	reactivated, err := s.members.ReactivateMember(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ReactivateMember200JSONResponse(toMemberResponse(reactivated)), nil
}

func (s *Server) SetDelegate(ctx context.Context, request openapi.SetDelegateRequestObject) (openapi.SetDelegateResponseObject, error) {
	updated, err := s.members.SetDelegate(ctx, getActor(ctx), request.Body.DelegateID)
	if err != nil {
		return nil, err
	}
	return openapi.SetDelegate200JSONResponse(toMemberResponse(updated)), nil
}

func (s *Server) ListTeams(ctx context.Context, _ openapi.ListTeamsRequestObject) (openapi.ListTeamsResponseObject, error) {
	teams, err := s.members.ListTeams(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListTeams200JSONResponse{Items: mapSlice(teams, func(team member.Team) openapi.Team {
		return openapi.Team{Name: team.Name, MemberCount: team.MemberCount}
	})}, nil
}

func toMemberResponse(record member.Member) openapi.Member {
	response := openapi.Member{
		ID:              record.ID,
		OrgID:           record.OrgID,
		UserID:          record.UserID,
		DisplayName:     record.DisplayName,
		Email:           record.Email,
		Role:            openapi.Role(record.Role),
		Status:          openapi.MemberStatus(record.Status),
		ManagerID:       record.ManagerID,
		ManagerName:     record.ManagerName,
		Team:            record.Team,
		DelegateID:      record.DelegateID,
		DelegateName:    record.DelegateName,
		InviteCode:      record.InviteCode,
		InviteExpiresAt: record.InviteExpiresAt,
		InviteSentAt:    record.InviteSentAt,
		IsAnonymized:    record.AnonymizedAt != nil,
		UpdatedAt:       record.UpdatedAt,
	}
	if record.AreDatesReadable {
		response.HireDate, response.EndDate = &record.HireDate, record.EndDate
	}
	return response
}
