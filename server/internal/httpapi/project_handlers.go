package httpapi

import (
	"context"

	"crewline/internal/auth"
	"crewline/internal/budget"
	"crewline/internal/model"
	"crewline/internal/money"
	"crewline/internal/openapi"
	"crewline/internal/project"
)

func (s *Server) ListProjects(ctx context.Context, request openapi.ListProjectsRequestObject) (openapi.ListProjectsResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	filter := project.Filter{
		Search:           valueOrZero(params.Search),
		Status:           convertEnum[model.ProjectStatus](params.Status),
		IncludesArchived: valueOrZero(params.IncludeArchived),
		OwnerID:          params.OwnerID,
		MemberID:         params.MemberID,
		From:             params.From,
		To:               params.To,
	}
	page, err := s.projects.ListProjects(ctx, actor, filter, toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(item project.Project) openapi.Project { return toProjectResponse(actor, item) })
	return openapi.ListProjects200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateProject(ctx context.Context, request openapi.CreateProjectRequestObject) (openapi.CreateProjectResponseObject, error) {
	actor := getActor(ctx)
	created, err := s.projects.CreateProject(ctx, actor, request.Body.ID, toProjectInput(*request.Body))
	if err != nil {
		return nil, err
	}
	response := toProjectResponse(actor, created.Record)
	if created.IsReplay {
		return openapi.CreateProject200JSONResponse(response), nil
	}
	return openapi.CreateProject201JSONResponse(response), nil
}

func (s *Server) GetProject(ctx context.Context, request openapi.GetProjectRequestObject) (openapi.GetProjectResponseObject, error) {
	actor := getActor(ctx)
	found, err := s.projects.GetProject(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetProject200JSONResponse(toProjectResponse(actor, found)), nil
}

func (s *Server) UpdateProject(ctx context.Context, request openapi.UpdateProjectRequestObject) (openapi.UpdateProjectResponseObject, error) {
	actor := getActor(ctx)
	updated, err := s.projects.UpdateProject(ctx, actor, request.ID, toProjectInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateProject200JSONResponse(toProjectResponse(actor, updated)), nil
}

func (s *Server) ArchiveProject(ctx context.Context, request openapi.ArchiveProjectRequestObject) (openapi.ArchiveProjectResponseObject, error) {
	actor := getActor(ctx)
	archived, err := s.projects.ArchiveProject(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ArchiveProject200JSONResponse(toProjectResponse(actor, archived)), nil
}

func (s *Server) RestoreProject(ctx context.Context, request openapi.RestoreProjectRequestObject) (openapi.RestoreProjectResponseObject, error) {
	actor := getActor(ctx)
	restored, err := s.projects.RestoreProject(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.RestoreProject200JSONResponse(toProjectResponse(actor, restored)), nil
}

func (s *Server) AddProjectMember(ctx context.Context, request openapi.AddProjectMemberRequestObject) (openapi.AddProjectMemberResponseObject, error) {
	return openapi.AddProjectMember204Response{}, s.projects.AddMember(ctx, getActor(ctx), request.ID, request.MemberID)
}

func (s *Server) RemoveProjectMember(ctx context.Context, request openapi.RemoveProjectMemberRequestObject) (openapi.RemoveProjectMemberResponseObject, error) {
	return openapi.RemoveProjectMember204Response{}, s.projects.RemoveMember(ctx, getActor(ctx), request.ID, request.MemberID)
}

func (s *Server) GetProjectSummary(ctx context.Context, request openapi.GetProjectSummaryRequestObject) (openapi.GetProjectSummaryResponseObject, error) {
	actor := getActor(ctx)
	summary, err := s.projects.GetSummary(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetProjectSummary200JSONResponse{
		TaskCounts: openapi.TaskCounts{
			Todo: summary.Todo, InProgress: summary.InProgress, Review: summary.Review, Done: summary.Done, Archived: summary.Archived,
		},
		MemberCount:   summary.MemberCount,
		LoggedMinutes: summary.LoggedMinutes,
		Budget:        mapPointer(summary.Budget, func(usage budget.Usage) openapi.ProjectBudget { return toBudgetResponse(usage, actor.Currency) }),
	}, nil
}

func toProjectInput(body openapi.ProjectInput) project.Input {
	return project.Input{
		Name:        body.Name,
		Description: valueOrZero(body.Description),
		OwnerID:     body.OwnerID,
		Status:      convertEnum[model.ProjectStatus](body.Status),
		StartDate:   body.StartDate,
		Deadline:    body.Deadline,
		Budget:      body.Budget,
		HourlyRate:  body.HourlyRate,
		UpdatedAt:   body.UpdatedAt,
	}
}

func toProjectResponse(actor auth.Actor, item project.Project) openapi.Project {
	return openapi.Project{
		ID:              item.ID,
		OrgID:           item.OrgID,
		Name:            item.Name,
		Description:     item.Description,
		OwnerID:         item.OwnerID,
		OwnerName:       item.OwnerName,
		Status:          openapi.ProjectStatus(item.Status),
		StartDate:       item.StartDate,
		Deadline:        item.Deadline,
		Overdue:         item.IsOverdue(actor.Today()),
		Budget:          money.FormatOptional(item.Budget, actor.Currency),
		HourlyRate:      money.FormatOptional(item.HourlyRate, actor.Currency),
		ProgressPercent: item.GetPercent(),
		TaskCount:       item.TaskCount,
		DoneTaskCount:   item.DoneTaskCount,
		CanEdit:         item.CanEdit,
		HasOwnerRights:  item.HasOwnerRights,
		CreatedAt:       item.CreatedAt,
		UpdatedAt:       item.UpdatedAt,
	}
}

func toBudgetResponse(usage budget.Usage, currency string) openapi.ProjectBudget {
	return openapi.ProjectBudget{
		Currency:            currency,
		Budget:              money.FormatOptional(usage.Budget, currency),
		HourlyRate:          money.FormatOptional(usage.HourlyRate, currency),
		LaborCost:           money.Format(usage.LaborCost, currency),
		ExpenseCost:         money.Format(usage.ExpenseCost, currency),
		TotalCost:           money.Format(usage.GetTotalCost(), currency),
		UsedPercent:         usage.GetUsedPercent(),
		PendingExpenses:     mapSlice(usage.PendingExpenses, toMoneyTotalResponse),
		UnconvertedExpenses: mapSlice(usage.UnconvertedExpenses, toMoneyTotalResponse),
	}
}
