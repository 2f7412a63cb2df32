package httpapi

import (
	"context"

	"github.com/shopspring/decimal"

	"crewline/internal/openapi"
	"crewline/internal/planning"
)

func (s *Server) ListAbsences(ctx context.Context, request openapi.ListAbsencesRequestObject) (openapi.ListAbsencesResponseObject, error) {
	params := request.Params
	filter := planning.AbsenceFilter{DateRange: planning.DateRange{From: params.From, To: params.To}, MemberID: params.MemberID, Team: params.Team}
	page, err := s.planning.ListAbsences(ctx, getActor(ctx), filter, toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListAbsences200JSONResponse{Items: mapSlice(page.Items, toAbsenceResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) ListAbsenceDays(ctx context.Context, request openapi.ListAbsenceDaysRequestObject) (openapi.ListAbsenceDaysResponseObject, error) {
	params := request.Params
	filter := planning.AbsenceFilter{DateRange: planning.DateRange{From: params.From, To: params.To}, Team: params.Team}
	days, err := s.planning.ListAbsenceDays(ctx, getActor(ctx), filter)
	if err != nil {
		return nil, err
	}
	return openapi.ListAbsenceDays200JSONResponse{Items: mapSlice(days, toAbsenceDayResponse)}, nil
}

func (s *Server) GetLeaveImpact(ctx context.Context, request openapi.GetLeaveImpactRequestObject) (openapi.GetLeaveImpactResponseObject, error) {
	impact, err := s.planning.GetImpact(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetLeaveImpact200JSONResponse(toLeaveImpactResponse(impact)), nil
}

func (s *Server) PreviewLeaveImpact(ctx context.Context, request openapi.PreviewLeaveImpactRequestObject) (openapi.PreviewLeaveImpactResponseObject, error) {
	actor, params := getActor(ctx), request.Params
	impact, err := s.planning.PreviewImpact(ctx, actor, valueOr(params.MemberID, actor.MemberID), planning.DateRange{From: params.From, To: params.To})
	if err != nil {
		return nil, err
	}
	return openapi.PreviewLeaveImpact200JSONResponse(toLeaveImpactResponse(impact)), nil
}

func (s *Server) ListWorkload(ctx context.Context, request openapi.ListWorkloadRequestObject) (openapi.ListWorkloadResponseObject, error) {
	params := request.Params
	filter := planning.WorkloadFilter{
		DateRange: planning.DateRange{From: params.From, To: params.To},
		Team:      params.Team,
		ManagerID: params.ManagerID,
		ProjectID: params.ProjectID,
	}
	page, err := s.planning.ListWorkloads(ctx, getActor(ctx), filter, toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListWorkload200JSONResponse{Items: mapSlice(page.Items, toWorkloadResponse), NextCursor: page.NextCursor}, nil
}

func toAbsenceResponse(absence planning.Absence) openapi.Absence {
	return openapi.Absence{
		MemberID:      absence.MemberID,
		DisplayName:   absence.DisplayName,
		Team:          absence.Team,
		StartDate:     absence.StartDate,
		EndDate:       absence.EndDate,
		HalfDay:       absence.HalfDay,
		RequestID:     absence.RequestID,
		LeaveTypeName: absence.LeaveTypeName,
		IsPending:     absence.IsPending,
	}
}

func toAbsenceDayResponse(day planning.AbsenceDay) openapi.AbsenceDay {
	return openapi.AbsenceDay{Date: day.Date, AwayCount: day.AwayCount, PendingCount: day.PendingCount, HolidayName: day.HolidayName}
}

func toLeaveImpactResponse(impact planning.Impact) openapi.LeaveImpact {
	return openapi.LeaveImpact{
		MemberID:      impact.MemberID,
		StartDate:     impact.From,
		EndDate:       impact.To,
		DueTasks:      mapSlice(impact.DueTasks, toDueTaskResponse),
		DueTaskCount:  int(impact.DueTaskCount),
		AbsentMembers: mapSlice(impact.Absences, toAbsenceResponse),
		AbsenceCount:  int(impact.AbsenceCount),
	}
}

func toDueTaskResponse(task planning.DueTask) openapi.DueTask {
	return openapi.DueTask{
		ID:             task.ID,
		Title:          task.Title,
		ProjectID:      task.ProjectID,
		ProjectName:    task.ProjectName,
		DueDate:        task.DueDate,
		RemainingHours: mapPointer(task.RemainingHours, decimal.Decimal.InexactFloat64),
		CanReassign:    task.CanReassign,
	}
}

func toWorkloadResponse(workload planning.Workload) openapi.Workload {
	return openapi.Workload{
		MemberID:                workload.Member.ID,
		DisplayName:             workload.Member.DisplayName,
		Team:                    workload.Member.Team,
		AvailableHours:          workload.AvailableHours.InexactFloat64(),
		IsAvailabilityEstimated: workload.IsAvailabilityEstimated,
		AssignedHours:           workload.AssignedHours.InexactFloat64(),
		TaskCount:               workload.TaskCount,
		UnestimatedTaskCount:    workload.UnestimatedTaskCount,
		OverdueTaskCount:        workload.OverdueTaskCount,
		Weeks:                   mapSlice(workload.Weeks, toWorkloadWeekResponse),
	}
}

func toWorkloadWeekResponse(week planning.WeekLoad) openapi.WorkloadWeek {
	return openapi.WorkloadWeek{
		WeekStart:            week.WeekStart,
		AvailableHours:       week.AvailableHours.InexactFloat64(),
		AssignedHours:        week.AssignedHours.InexactFloat64(),
		TaskCount:            week.TaskCount,
		UnestimatedTaskCount: week.UnestimatedTaskCount,
	}
}
