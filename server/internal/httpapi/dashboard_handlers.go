package httpapi

import (
	"context"

	"crewline/internal/dashboard"
	"crewline/internal/openapi"
)

func (s *Server) GetDashboard(ctx context.Context, request openapi.GetDashboardRequestObject) (openapi.GetDashboardResponseObject, error) {
	home, err := s.dashboards.GetDashboard(ctx, getActor(ctx), dashboard.Filter(request.Params))
	if err != nil {
		return nil, err
	}
	return openapi.GetDashboard200JSONResponse{
		Today:                   home.Today,
		OpenTaskCount:           home.Tasks.OpenCount,
		OverdueTaskCount:        home.Tasks.OverdueCount,
		DueSoonTaskCount:        home.Tasks.DueSoonCount,
		NextDueDate:             home.Tasks.NextDueDate,
		PendingApprovalCount:    home.Inbox.Count,
		OldestApprovalAt:        home.Inbox.OldestAt,
		LeaveBalance:            mapPointer(home.LeaveBalance, toLeaveBalanceResponse),
		RunningTimer:            mapPointer(home.Timer.Running, toTimeEntryResponse),
		LastTimeEntry:           mapPointer(home.Timer.LastEntry, toTimeEntryResponse),
		Projects:                mapSlice(home.Projects, toDashboardProjectResponse),
		Onboarding:              mapPointer(home.Onboarding, toOnboardingSummaryResponse),
		OpenReviewCount:         home.OpenReviewCount,
		UnreadNotificationCount: home.UnreadNotificationCount,
		Setup:                   openapi.DashboardSetup(home.Setup),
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
