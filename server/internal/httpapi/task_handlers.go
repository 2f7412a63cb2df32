package httpapi

import (
	"context"

	"github.com/shopspring/decimal"

	"crewline/internal/auth"
	"crewline/internal/model"
	"crewline/internal/openapi"
	"crewline/internal/project"
)

func (s *Server) ListTasks(ctx context.Context, request openapi.ListTasksRequestObject) (openapi.ListTasksResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	filter := project.TaskFilter{
		ProjectID:       params.ProjectID,
		AssigneeID:      params.AssigneeID,
		Status:          convertEnum[model.TaskStatus](params.Status),
		IsOpen:          valueOrZero(params.Open),
		IsArchived:      valueOrZero(params.Archived),
		DueFrom:         params.DueFrom,
		DueTo:           params.DueTo,
		Search:          valueOrZero(params.Search),
		IsStatusGrouped: valueOrZero(params.GroupByStatus),
	}
	page, err := s.projects.ListTasks(ctx, actor, filter, toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(task project.Task) openapi.Task { return toTaskResponse(actor, task) })
	return openapi.ListTasks200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateTask(ctx context.Context, request openapi.CreateTaskRequestObject) (openapi.CreateTaskResponseObject, error) {
	actor := getActor(ctx)
	created, err := s.projects.CreateTask(ctx, actor, request.Body.ID, toTaskInput(*request.Body))
	if err != nil {
		return nil, err
	}
	response := toTaskResponse(actor, created.Record)
	if created.IsReplay {
		return openapi.CreateTask200JSONResponse(response), nil
	}
	return openapi.CreateTask201JSONResponse(response), nil
}

func (s *Server) GetTask(ctx context.Context, request openapi.GetTaskRequestObject) (openapi.GetTaskResponseObject, error) {
	actor := getActor(ctx)
	task, err := s.projects.GetTask(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetTask200JSONResponse(toTaskResponse(actor, task)), nil
}

func (s *Server) UpdateTask(ctx context.Context, request openapi.UpdateTaskRequestObject) (openapi.UpdateTaskResponseObject, error) {
	actor := getActor(ctx)
	task, err := s.projects.UpdateTask(ctx, actor, request.ID, toTaskInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateTask200JSONResponse(toTaskResponse(actor, task)), nil
}

func (s *Server) SetTaskStatus(ctx context.Context, request openapi.SetTaskStatusRequestObject) (openapi.SetTaskStatusResponseObject, error) {
	actor := getActor(ctx)
	task, err := s.projects.SetTaskStatus(ctx, actor, request.ID, model.TaskStatus(request.Body.Status))
	if err != nil {
		return nil, err
	}
	return openapi.SetTaskStatus200JSONResponse(toTaskResponse(actor, task)), nil
}

func (s *Server) AssignTask(ctx context.Context, request openapi.AssignTaskRequestObject) (openapi.AssignTaskResponseObject, error) {
	actor := getActor(ctx)
	task, err := s.projects.AssignTask(ctx, actor, request.ID, request.Body.AssigneeID)
	if err != nil {
		return nil, err
	}
	return openapi.AssignTask200JSONResponse(toTaskResponse(actor, task)), nil
}

func (s *Server) ArchiveTask(ctx context.Context, request openapi.ArchiveTaskRequestObject) (openapi.ArchiveTaskResponseObject, error) {
	actor := getActor(ctx)
	task, err := s.projects.SetTaskArchived(ctx, actor, request.ID, true)
	if err != nil {
		return nil, err
	}
	return openapi.ArchiveTask200JSONResponse(toTaskResponse(actor, task)), nil
}

func (s *Server) RestoreTask(ctx context.Context, request openapi.RestoreTaskRequestObject) (openapi.RestoreTaskResponseObject, error) {
	actor := getActor(ctx)
	task, err := s.projects.SetTaskArchived(ctx, actor, request.ID, false)
	if err != nil {
		return nil, err
	}
	return openapi.RestoreTask200JSONResponse(toTaskResponse(actor, task)), nil
}

func (s *Server) ListComments(ctx context.Context, request openapi.ListCommentsRequestObject) (openapi.ListCommentsResponseObject, error) {
	page, err := s.projects.ListComments(ctx, getActor(ctx), request.ID, toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListComments200JSONResponse{Items: mapSlice(page.Items, toCommentResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateComment(ctx context.Context, request openapi.CreateCommentRequestObject) (openapi.CreateCommentResponseObject, error) {
	created, err := s.projects.CreateComment(ctx, getActor(ctx), request.Body.ID, request.ID, request.Body.Body)
	if err != nil {
		return nil, err
	}
	response := toCommentResponse(created.Record)
	if created.IsReplay {
		return openapi.CreateComment200JSONResponse(response), nil
	}
	return openapi.CreateComment201JSONResponse(response), nil
}

func toTaskInput(body openapi.TaskInput) project.TaskInput {
	return project.TaskInput{
		ProjectID:     body.ProjectID,
		Title:         body.Title,
		Description:   valueOrZero(body.Description),
		AssigneeID:    body.AssigneeID,
		DueDate:       body.DueDate,
		Priority:      model.TaskPriority(valueOr(body.Priority, openapi.TaskPriorityMedium)),
		EstimateHours: mapPointer(body.EstimateHours, roundToHundredths),
		UpdatedAt:     body.UpdatedAt,
	}
}

func toTaskResponse(actor auth.Actor, task project.Task) openapi.Task {
	return openapi.Task{
		ID:              task.ID,
		ProjectID:       task.ProjectID,
		ProjectName:     task.ProjectName,
		ProjectArchived: task.IsProjectArchived,
		Title:           task.Title,
		Description:     task.Description,
		AssigneeID:      task.AssigneeID,
		AssigneeName:    task.AssigneeName,
		AssigneeAway:    task.IsAssigneeAway(),
		DueDate:         task.DueDate,
		Overdue:         task.IsOverdue(actor.Today()),
		Priority:        openapi.TaskPriority(task.Priority),
		EstimateHours:   mapPointer(task.EstimateHours, decimal.Decimal.InexactFloat64),
		Status:          openapi.TaskStatus(task.Status),
		CompletedAt:     task.CompletedAt,
		CompletedByName: task.CompletedByName,
		ArchivedAt:      task.ArchivedAt,
		CanEdit:         task.CanEdit,
		CanChangeStatus: task.CanChangeStatus(actor),
		CanComment:      task.CanComment(actor),
		UpdatedAt:       task.UpdatedAt,
	}
}

func toCommentResponse(comment project.Comment) openapi.Comment {
	return openapi.Comment{
		ID:         comment.ID,
		TaskID:     comment.TaskID,
		AuthorID:   comment.AuthorID,
		AuthorName: comment.AuthorName,
		Body:       comment.Body,
		CreatedAt:  comment.CreatedAt,
	}
}
