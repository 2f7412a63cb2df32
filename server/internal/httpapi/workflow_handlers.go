package httpapi

import (
	"context"

	"crewline/internal/approval"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func (s *Server) ListWorkflows(ctx context.Context, request openapi.ListWorkflowsRequestObject) (openapi.ListWorkflowsResponseObject, error) {
	workflows, err := s.approvals.ListWorkflows(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	page, err := slicePage(workflows, request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListWorkflows200JSONResponse{Items: mapSlice(page.Items, toWorkflowResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) UpdateWorkflow(ctx context.Context, request openapi.UpdateWorkflowRequestObject) (openapi.UpdateWorkflowResponseObject, error) {
	steps := convertEnums[model.WorkflowStep](request.Body.Steps)
	workflow, err := s.approvals.UpdateWorkflow(ctx, getActor(ctx), model.SubjectType(request.SubjectType), steps)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateWorkflow200JSONResponse(toWorkflowResponse(workflow)), nil
}

func (s *Server) ListApprovalRoutes(ctx context.Context, _ openapi.ListApprovalRoutesRequestObject) (openapi.ListApprovalRoutesResponseObject, error) {
	previews, err := s.approvals.PreviewRoutes(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListApprovalRoutes200JSONResponse{Items: mapSlice(previews, toApprovalRouteResponse)}, nil
}

func toWorkflowResponse(workflow model.Workflow) openapi.Workflow {
	return openapi.Workflow{
		ID:          workflow.ID,
		OrgID:       workflow.OrgID,
		SubjectType: openapi.RequestType(workflow.SubjectType),
		Steps:       convertEnums[openapi.WorkflowStep](workflow.Steps),
	}
}

func toApprovalRouteResponse(preview approval.RoutePreview) openapi.ApprovalRoute {
	return openapi.ApprovalRoute{SubjectType: openapi.RequestType(preview.SubjectType), Approvers: mapSlice(preview.Approvers, toApproverPreviewResponse)}
}

func toApproverPreviewResponse(approver approval.Approver) openapi.ApproverPreview {
	return openapi.ApproverPreview{
		Role:          openapi.WorkflowStep(approver.WorkflowStep),
		ApproverName:  approver.ApproverName,
		DelegatorName: approver.DelegatorName,
		ApproverRole:  convertEnum[openapi.Role](approver.ApproverRole),
	}
}
