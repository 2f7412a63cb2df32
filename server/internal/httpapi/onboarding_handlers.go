package httpapi

import (
	"context"

	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/onboarding"
	"crewline/internal/openapi"
)

func (s *Server) ListOnboardingTemplates(ctx context.Context, request openapi.ListOnboardingTemplatesRequestObject) (openapi.ListOnboardingTemplatesResponseObject, error) {
	page, err := s.onboarding.ListTemplates(ctx, getActor(ctx), toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListOnboardingTemplates200JSONResponse{Items: mapSlice(page.Items, toOnboardingTemplateResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateOnboardingTemplate(ctx context.Context, request openapi.CreateOnboardingTemplateRequestObject) (openapi.CreateOnboardingTemplateResponseObject, error) {
	created, err := s.onboarding.CreateTemplate(ctx, getActor(ctx), request.Body.ID, toOnboardingTemplateInput(*request.Body))
	if err != nil {
		return nil, err
	}
	response := toOnboardingTemplateResponse(created.Record)
	if created.IsReplay {
		return openapi.CreateOnboardingTemplate200JSONResponse(response), nil
	}
	return openapi.CreateOnboardingTemplate201JSONResponse(response), nil
}

func (s *Server) GetOnboardingTemplate(ctx context.Context, request openapi.GetOnboardingTemplateRequestObject) (openapi.GetOnboardingTemplateResponseObject, error) {
	template, err := s.onboarding.GetTemplate(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetOnboardingTemplate200JSONResponse(toOnboardingTemplateResponse(template)), nil
}

func (s *Server) UpdateOnboardingTemplate(ctx context.Context, request openapi.UpdateOnboardingTemplateRequestObject) (openapi.UpdateOnboardingTemplateResponseObject, error) {
	template, err := s.onboarding.UpdateTemplate(ctx, getActor(ctx), request.ID, toOnboardingTemplateInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateOnboardingTemplate200JSONResponse(toOnboardingTemplateResponse(template)), nil
}

func (s *Server) DeleteOnboardingTemplate(ctx context.Context, request openapi.DeleteOnboardingTemplateRequestObject) (openapi.DeleteOnboardingTemplateResponseObject, error) {
	return openapi.DeleteOnboardingTemplate204Response{}, s.onboarding.DeleteTemplate(ctx, getActor(ctx), request.ID)
}

func (s *Server) AssignOnboardingTemplate(ctx context.Context, request openapi.AssignOnboardingTemplateRequestObject) (openapi.AssignOnboardingTemplateResponseObject, error) {
	return openapi.AssignOnboardingTemplate204Response{}, s.onboarding.AssignTemplate(ctx, getActor(ctx), request.ID, request.Body.MemberID)
}

func (s *Server) ListOnboardingItems(ctx context.Context, request openapi.ListOnboardingItemsRequestObject) (openapi.ListOnboardingItemsResponseObject, error) {
	actor, pageRequest := getActor(ctx), toPageRequest(request.Params.Limit, request.Params.Cursor)
	var page database.Page[onboarding.Item]
	var err error
	if valueOrZero(request.Params.AssignedToMe) {
		page, err = s.onboarding.ListOwnedItems(ctx, actor, pageRequest)
	} else {
		page, err = s.onboarding.ListChecklist(ctx, actor, valueOr(request.Params.MemberID, actor.MemberID), pageRequest)
	}
	if err != nil {
		return nil, err
	}
	return openapi.ListOnboardingItems200JSONResponse{Items: mapSlice(page.Items, toOnboardingItemResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) SetOnboardingItemDone(ctx context.Context, request openapi.SetOnboardingItemDoneRequestObject) (openapi.SetOnboardingItemDoneResponseObject, error) {
	item, err := s.onboarding.SetItemDone(ctx, getActor(ctx), request.ID, request.Body.Done)
	if err != nil {
		return nil, err
	}
	return openapi.SetOnboardingItemDone200JSONResponse(toOnboardingItemResponse(item)), nil
}

func (s *Server) ListOnboardingProgress(ctx context.Context, request openapi.ListOnboardingProgressRequestObject) (openapi.ListOnboardingProgressResponseObject, error) {
	page, err := s.onboarding.ListProgress(ctx, getActor(ctx), toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListOnboardingProgress200JSONResponse{Items: mapSlice(page.Items, toOnboardingProgressResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetOnboardingProgress(ctx context.Context, request openapi.GetOnboardingProgressRequestObject) (openapi.GetOnboardingProgressResponseObject, error) {
	progress, err := s.onboarding.GetProgress(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetOnboardingProgress200JSONResponse(toOnboardingProgressResponse(progress)), nil
}

func (s *Server) DeleteOnboardingChecklist(ctx context.Context, request openapi.DeleteOnboardingChecklistRequestObject) (openapi.DeleteOnboardingChecklistResponseObject, error) {
	return openapi.DeleteOnboardingChecklist204Response{}, s.onboarding.DeleteChecklist(ctx, getActor(ctx), request.ID)
}

func toOnboardingTemplateInput(body openapi.OnboardingTemplateInput) onboarding.TemplateInput {
	steps := mapSlice(body.Steps, func(step openapi.OnboardingStep) model.OnboardingStep {
		return model.OnboardingStep{Title: step.Title, OwnerRole: model.Role(step.OwnerRole), DueOffsetDays: step.DueOffsetDays}
	})
	return onboarding.TemplateInput{Name: body.Name, Steps: steps, UpdatedAt: body.UpdatedAt}
}

func toOnboardingTemplateResponse(template model.OnboardingTemplate) openapi.OnboardingTemplate {
	steps := mapSlice(template.Steps, func(step model.OnboardingStep) openapi.OnboardingStep {
		return openapi.OnboardingStep{Title: step.Title, OwnerRole: openapi.StepOwnerRole(step.OwnerRole), DueOffsetDays: step.DueOffsetDays}
	})
	return openapi.OnboardingTemplate{ID: template.ID, OrgID: template.OrgID, Name: template.Name, Steps: steps, UpdatedAt: template.UpdatedAt}
}

func toOnboardingItemResponse(item onboarding.Item) openapi.OnboardingItem {
	return openapi.OnboardingItem{
		ID:          item.ID,
		MemberID:    item.MemberID,
		MemberName:  item.MemberName,
		Title:       item.Title,
		OwnerRole:   openapi.StepOwnerRole(item.CurrentOwnerRole),
		DueDate:     item.DueDate,
		Overdue:     item.IsOverdue,
		Done:        item.DoneAt != nil,
		DoneAt:      item.DoneAt,
		CanComplete: item.CanComplete,
	}
}

func toOnboardingProgressResponse(progress onboarding.Progress) openapi.OnboardingProgress {
	return openapi.OnboardingProgress{
		Member:       openapi.MemberRef{ID: progress.MemberID, DisplayName: progress.DisplayName, Team: progress.Team},
		HireDate:     progress.HireDate,
		ItemCount:    progress.ItemCount,
		DoneCount:    progress.DoneCount,
		OverdueCount: progress.OverdueCount,
	}
}

func toOnboardingSummaryResponse(summary onboarding.Summary) openapi.OnboardingSummary {
	return openapi.OnboardingSummary{
		NextItems:   mapSlice(summary.NextItems, toOnboardingItemResponse),
		OpenCount:   int(summary.OpenCount),
		OwnProgress: toOnboardingProgressResponse(summary.OwnProgress),
	}
}
