package httpapi

import (
	"context"

	"github.com/shopspring/decimal"

	"crewline/internal/approval"
	"crewline/internal/model"
	"crewline/internal/money"
	"crewline/internal/openapi"
)

func (s *Server) ListApprovals(ctx context.Context, request openapi.ListApprovalsRequestObject) (openapi.ListApprovalsResponseObject, error) {
	params := request.Params
	listSteps := s.approvals.ListInbox
	if valueOrZero(params.OrganizationWide) {
		listSteps = s.approvals.ListAllPending
	}
	filter := approval.Filter{
		SubjectType: convertEnum[model.SubjectType](params.SubjectType),
		RequesterID: params.RequesterID,
		ProjectID:   params.ProjectID,
		From:        params.From,
		To:          params.To,
	}
	page, err := listSteps(ctx, getActor(ctx), filter, toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListApprovals200JSONResponse{Items: mapSlice(page.Items, toApprovalResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetApprovalCount(ctx context.Context, _ openapi.GetApprovalCountRequestObject) (openapi.GetApprovalCountResponseObject, error) {
	count, err := s.approvals.CountInbox(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetApprovalCount200JSONResponse{Count: count}, nil
}

func (s *Server) ApproveRequest(ctx context.Context, request openapi.ApproveRequestRequestObject) (openapi.ApproveRequestResponseObject, error) {
	decided, err := s.approvals.Approve(ctx, getActor(ctx), request.ID, valueOrZero(request.Body.Comment))
	if err != nil {
		return nil, err
	}
	return openapi.ApproveRequest200JSONResponse(toApprovalResponse(decided)), nil
}

func (s *Server) RejectRequest(ctx context.Context, request openapi.RejectRequestRequestObject) (openapi.RejectRequestResponseObject, error) {
	decided, err := s.approvals.Reject(ctx, getActor(ctx), request.ID, valueOrZero(request.Body.Comment))
	if err != nil {
		return nil, err
	}
	return openapi.RejectRequest200JSONResponse(toApprovalResponse(decided)), nil
}

func (s *Server) ReassignApproval(ctx context.Context, request openapi.ReassignApprovalRequestObject) (openapi.ReassignApprovalResponseObject, error) {
	reassigned, err := s.approvals.Reassign(ctx, getActor(ctx), request.ID, request.Body.ApproverID)
	if err != nil {
		return nil, err
	}
	return openapi.ReassignApproval200JSONResponse(toApprovalResponse(reassigned)), nil
}

func toApprovalResponse(step approval.Approval) openapi.Approval {
	summary := step.Summary
	return openapi.Approval{
		ID:          step.ID,
		SubjectType: openapi.RequestType(step.SubjectType),
		SubjectID:   step.SubjectID,
		Requester:   openapi.MemberRef{ID: step.RequesterID, DisplayName: step.RequesterName, Team: step.RequesterTeam},
		Summary: openapi.RequestSummary{
			StartDate: summary.StartDate,
			EndDate:   summary.EndDate,
			Title:     summary.Title,
			Days:      mapPointer(summary.Days, decimal.Decimal.InexactFloat64),
			Minutes:   summary.Minutes,
			Amount:    money.FormatOptional(summary.Amount, valueOrZero(summary.Currency)),
			Currency:  summary.Currency,
		},
		Step:          step.Step,
		ApproverID:    step.ApproverID,
		ApproverName:  step.ApproverName,
		DelegatorName: step.DelegatorName,
		ApproverRole:  convertEnum[openapi.Role](step.ApproverRole),
		Decision:      openapi.Decision(step.Decision),
		Comment:       step.Comment,
		DecidedAt:     step.DecidedAt,
		CreatedAt:     step.CreatedAt,
	}
}

func toApprovalStepResponse(step approval.Step) openapi.ApprovalStep {
	return openapi.ApprovalStep{
		ApprovalID:     step.ApprovalID,
		Round:          step.Round,
		Step:           step.Number,
		Role:           openapi.WorkflowStep(step.WorkflowStep),
		Status:         openapi.StepStatus(step.Status),
		ApproverID:     step.ApproverID,
		ApproverName:   step.ApproverName,
		DelegatorName:  step.DelegatorName,
		ApproverRole:   convertEnum[openapi.Role](step.ApproverRole),
		Comment:        step.Comment,
		IsSelfApproved: step.IsSelfApproved,
		CanDecide:      step.CanDecide,
		CanReassign:    step.CanReassign,
		StartedAt:      step.StartedAt,
		DecidedAt:      step.DecidedAt,
	}
}
