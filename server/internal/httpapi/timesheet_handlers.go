package httpapi

import (
	"context"

	"crewline/internal/model"
	"crewline/internal/openapi"
	"crewline/internal/timesheet"
)

func (s *Server) GetTimesheet(ctx context.Context, request openapi.GetTimesheetRequestObject) (openapi.GetTimesheetResponseObject, error) {
	week, err := s.timesheets.GetOwnWeek(ctx, getActor(ctx), request.WeekStart)
	if err != nil {
		return nil, err
	}
	return openapi.GetTimesheet200JSONResponse(toTimesheetResponse(week)), nil
}

func (s *Server) SubmitTimesheet(ctx context.Context, request openapi.SubmitTimesheetRequestObject) (openapi.SubmitTimesheetResponseObject, error) {
	week, err := s.timesheets.SubmitWeek(ctx, getActor(ctx), request.WeekStart)
	if err != nil {
		return nil, err
	}
	return openapi.SubmitTimesheet200JSONResponse(toTimesheetResponse(week)), nil
}

func (s *Server) ListSubmittedTimesheets(
	ctx context.Context, request openapi.ListSubmittedTimesheetsRequestObject,
) (openapi.ListSubmittedTimesheetsResponseObject, error) {
	params := request.Params
	filter := timesheet.SummaryFilter{MemberID: params.MemberID, Status: convertEnum[model.TimesheetStatus](params.Status)}
	page, err := s.timesheets.ListSubmittedWeeks(ctx, getActor(ctx), filter, toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, toTimesheetSummaryResponse)
	return openapi.ListSubmittedTimesheets200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) GetSubmittedTimesheet(
	ctx context.Context, request openapi.GetSubmittedTimesheetRequestObject,
) (openapi.GetSubmittedTimesheetResponseObject, error) {
	week, err := s.timesheets.GetSubmittedWeek(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetSubmittedTimesheet200JSONResponse(toTimesheetResponse(week)), nil
}

func (s *Server) ReopenTimesheet(ctx context.Context, request openapi.ReopenTimesheetRequestObject) (openapi.ReopenTimesheetResponseObject, error) {
	week, err := s.timesheets.ReopenWeek(ctx, getActor(ctx), request.ID, valueOrZero(request.Body.Comment))
	if err != nil {
		return nil, err
	}
	return openapi.ReopenTimesheet200JSONResponse(toTimesheetResponse(week)), nil
}

func toTimesheetResponse(week timesheet.Week) openapi.Timesheet {
	return openapi.Timesheet{
		ID:              week.ID,
		MemberID:        week.MemberID,
		MemberName:      week.MemberName,
		WeekStart:       week.WeekStart,
		Status:          openapi.TimesheetStatus(week.Status),
		CurrentStep:     week.CurrentStep,
		TotalMinutes:    week.TotalMinutes,
		ExpectedMinutes: week.ExpectedMinutes,
		Days:            mapSlice(week.Days, toTimesheetDayResponse),
		Projects:        mapSlice(week.Projects, toProjectMinutesResponse),
		Approvals:       mapSlice(week.Steps, toApprovalStepResponse),
	}
}

func toTimesheetDayResponse(day timesheet.Day) openapi.TimesheetDay {
	return openapi.TimesheetDay{
		Date:            day.Date,
		Minutes:         day.Minutes,
		ExpectedMinutes: day.ExpectedMinutes,
		LeaveDays:       day.LeaveDays.InexactFloat64(),
		HolidayName:     day.HolidayName,
	}
}

func toProjectMinutesResponse(total timesheet.ProjectTotal) openapi.ProjectMinutes {
	return openapi.ProjectMinutes{ProjectID: total.ProjectID, ProjectName: total.ProjectName, Minutes: total.Minutes}
}

func toTimesheetSummaryResponse(summary timesheet.Summary) openapi.TimesheetSummary {
	return openapi.TimesheetSummary{
		ID:           summary.ID,
		MemberID:     summary.MemberID,
		MemberName:   summary.MemberName,
		WeekStart:    summary.WeekStart,
		Status:       openapi.TimesheetStatus(summary.Status),
		TotalMinutes: summary.TotalMinutes,
	}
}
