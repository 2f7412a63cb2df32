package httpapi

import (
	"context"

	"crewline/internal/dashboard"
	"crewline/internal/openapi"
)

func (s *Server) GetDashboard(ctx context.Context, request openapi.GetDashboardRequestObject) (openapi.GetDashboardResponseObject, error) {
	cards, err := s.dashboards.GetDashboard(ctx, getActor(ctx), dashboard.Filter(request.Params))
	if err != nil {
		return nil, err
	}
	return openapi.GetDashboard200JSONResponse{
		Today:                   cards.Today,
		OpenTaskCount:           cards.Tasks.OpenCount,
		OverdueTaskCount:        cards.Tasks.OverdueCount,
		DueSoonTaskCount:        cards.Tasks.DueSoonCount,
		NextDueDate:             cards.Tasks.NextDueDate,
		PendingApprovalCount:    cards.Inbox.Count,
		OldestApprovalAt:        cards.Inbox.OldestAt,
		LeaveBalance:            mapPointer(cards.LeaveBalance, toLeaveBalanceResponse),
		RunningTimer:            mapPointer(cards.Timer.Running, toTimeEntryResponse),
		LastTimeEntry:           mapPointer(cards.Timer.LastEntry, toTimeEntryResponse),
		Projects:                mapSlice(cards.Projects, toDashboardProjectResponse),
		Onboarding:              mapPointer(cards.Onboarding, toOnboardingSummaryResponse),
		OpenReviewCount:         cards.OpenReviewCount,
		UnreadNotificationCount: cards.UnreadNotificationCount,
		Setup:                   openapi.DashboardSetup(cards.Setup),
	}, nil
}

func toDashboardProjectResponse(project dashboard.Project) openapi.DashboardProject {
	return openapi.DashboardProject{
		ID:              project.ID,
		Name:            project.Name,
		ProgressPercent: project.GetPercent(),
		TaskCount:       project.TaskCount,
		DoneTaskCount:   project.DoneTaskCount,
	}
}
