package httpapi

import (
	"context"

	"crewline/internal/openapi"
	"crewline/internal/timesheet"
)

func (s *Server) ListTimeEntries(ctx context.Context, request openapi.ListTimeEntriesRequestObject) (openapi.ListTimeEntriesResponseObject, error) {
	params := request.Params
	filter := timesheet.EntryFilter{
		From: params.From, To: params.To,
		MemberID: params.MemberID, ProjectID: params.ProjectID, TaskID: params.TaskID, TimesheetID: params.TimesheetID,
	}
	page, err := s.timesheets.ListEntries(ctx, getActor(ctx), filter, toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListTimeEntries200JSONResponse{Items: mapSlice(page.Items, toTimeEntryResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateTimeEntry(ctx context.Context, request openapi.CreateTimeEntryRequestObject) (openapi.CreateTimeEntryResponseObject, error) {
	body := request.Body
	input := timesheet.EntryInput{ProjectID: body.ProjectID, TaskID: body.TaskID, Start: body.Start, End: body.End, Note: valueOrZero(body.Note)}
	created, err := s.timesheets.CreateEntry(ctx, getActor(ctx), body.ID, input)
	if err != nil {
		return nil, err
	}
	if !created.IsNew {
		return openapi.CreateTimeEntry200JSONResponse(toTimeEntryResponse(created.Entry)), nil
	}
	return openapi.CreateTimeEntry201JSONResponse(toTimeEntryResponse(created.Entry)), nil
}

func (s *Server) GetTimeEntry(ctx context.Context, request openapi.GetTimeEntryRequestObject) (openapi.GetTimeEntryResponseObject, error) {
	entry, err := s.timesheets.GetEntry(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetTimeEntry200JSONResponse(toTimeEntryResponse(entry)), nil
}

func (s *Server) UpdateTimeEntry(ctx context.Context, request openapi.UpdateTimeEntryRequestObject) (openapi.UpdateTimeEntryResponseObject, error) {
	body := request.Body
	input := timesheet.EntryInput{ProjectID: body.ProjectID, TaskID: body.TaskID, Start: body.Start, End: body.End, Note: valueOrZero(body.Note)}
	entry, err := s.timesheets.UpdateEntry(ctx, getActor(ctx), request.ID, input, valueOrZero(request.Params.AllDays))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateTimeEntry200JSONResponse(toTimeEntryResponse(entry)), nil
}

func (s *Server) DeleteTimeEntry(ctx context.Context, request openapi.DeleteTimeEntryRequestObject) (openapi.DeleteTimeEntryResponseObject, error) {
	return openapi.DeleteTimeEntry204Response{}, s.timesheets.DeleteEntry(ctx, getActor(ctx), request.ID, valueOrZero(request.Params.AllDays))
}

func (s *Server) StopTimer(ctx context.Context, request openapi.StopTimerRequestObject) (openapi.StopTimerResponseObject, error) {
	entry, err := s.timesheets.StopTimer(ctx, getActor(ctx), request.ID, request.Body.End)
	if err != nil {
		return nil, err
	}
	return openapi.StopTimer200JSONResponse(toTimeEntryResponse(entry)), nil
}

func (s *Server) GetTimer(ctx context.Context, _ openapi.GetTimerRequestObject) (openapi.GetTimerResponseObject, error) {
	timer, err := s.timesheets.GetTimer(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetTimer200JSONResponse(toTimerResponse(timer)), nil
}

func toTimerResponse(timer timesheet.Timer) openapi.Timer {
	return openapi.Timer{
		Running:   mapPointer(timer.Running, toTimeEntryResponse),
		LastEntry: mapPointer(timer.LastEntry, toTimeEntryResponse),
	}
}

func toTimeEntryResponse(entry timesheet.Entry) openapi.TimeEntry {
	return openapi.TimeEntry{
		ID:          entry.ID,
		MemberID:    entry.MemberID,
		MemberName:  entry.MemberName,
		ProjectID:   entry.ProjectID,
		ProjectName: entry.ProjectName,
		TaskID:      entry.TaskID,
		TaskTitle:   entry.TaskTitle,
		Date:        entry.WorkDate,
		Start:       entry.StartAt,
		End:         entry.EndAt,
		Minutes:     entry.Minutes,
		Note:        entry.Note,
		TimesheetID: entry.TimesheetID,
		NeedsReview: entry.NeedsReview,
		Overlaps:    entry.HasOverlap,
		Locked:      entry.IsLocked,
	}
}
