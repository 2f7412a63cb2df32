package httpapi

import (
	"context"

	"crewline/internal/calendar"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func (s *Server) ListHolidayCalendars(ctx context.Context, _ openapi.ListHolidayCalendarsRequestObject) (openapi.ListHolidayCalendarsResponseObject, error) {
	calendars, err := s.calendars.ListHolidayCalendars(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListHolidayCalendars200JSONResponse{Items: mapSlice(calendars, toHolidayCalendarResponse)}, nil
}

func (s *Server) CreateHolidayCalendar(ctx context.Context, request openapi.CreateHolidayCalendarRequestObject) (openapi.CreateHolidayCalendarResponseObject, error) {
	created, err := s.planning.CreateHolidayCalendar(ctx, getActor(ctx), toHolidayCalendarInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateHolidayCalendar201JSONResponse(toHolidayCalendarResponse(created)), nil
}

func (s *Server) UpdateHolidayCalendar(ctx context.Context, request openapi.UpdateHolidayCalendarRequestObject) (openapi.UpdateHolidayCalendarResponseObject, error) {
	updated, err := s.planning.UpdateHolidayCalendar(ctx, getActor(ctx), request.ID, toHolidayCalendarInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateHolidayCalendar200JSONResponse(toHolidayCalendarResponse(updated)), nil
}

func (s *Server) DeleteHolidayCalendar(ctx context.Context, request openapi.DeleteHolidayCalendarRequestObject) (openapi.DeleteHolidayCalendarResponseObject, error) {
	return openapi.DeleteHolidayCalendar204Response{}, s.planning.DeleteHolidayCalendar(ctx, getActor(ctx), request.ID)
}

func (s *Server) AssignHolidayCalendar(ctx context.Context, request openapi.AssignHolidayCalendarRequestObject) (openapi.AssignHolidayCalendarResponseObject, error) {
	return openapi.AssignHolidayCalendar204Response{}, s.planning.AssignHolidayCalendar(ctx, getActor(ctx), request.ID, request.Body.CalendarID)
}

func (s *Server) ListHolidays(ctx context.Context, request openapi.ListHolidaysRequestObject) (openapi.ListHolidaysResponseObject, error) {
	actor := getActor(ctx)
	holidays, err := s.calendars.ListHolidays(ctx, actor, request.ID, valueOr(request.Params.Year, actor.Today().Year()))
	if err != nil {
		return nil, err
	}
	return openapi.ListHolidays200JSONResponse{Items: mapSlice(holidays, toHolidayResponse)}, nil
}

func (s *Server) CreateHoliday(ctx context.Context, request openapi.CreateHolidayRequestObject) (openapi.CreateHolidayResponseObject, error) {
	holiday, err := s.planning.CreateHoliday(ctx, getActor(ctx), request.ID, calendar.HolidayInput{Date: request.Body.Date, Name: request.Body.Name})
	if err != nil {
		return nil, err
	}
	return openapi.CreateHoliday201JSONResponse(toHolidayResponse(holiday)), nil
}

func (s *Server) DeleteHoliday(ctx context.Context, request openapi.DeleteHolidayRequestObject) (openapi.DeleteHolidayResponseObject, error) {
	return openapi.DeleteHoliday204Response{}, s.planning.DeleteHoliday(ctx, getActor(ctx), request.ID, request.HolidayID)
}

func (s *Server) AddPublicHolidays(ctx context.Context, request openapi.AddPublicHolidaysRequestObject) (openapi.AddPublicHolidaysResponseObject, error) {
	holidays, err := s.planning.AddPublicHolidays(ctx, getActor(ctx), request.ID, request.Body.Region, request.Body.Year)
	if err != nil {
		return nil, err
	}
	return openapi.AddPublicHolidays200JSONResponse{Items: mapSlice(holidays, toHolidayResponse)}, nil
}

func (s *Server) ListHolidayRegions(ctx context.Context, _ openapi.ListHolidayRegionsRequestObject) (openapi.ListHolidayRegionsResponseObject, error) {
	regions := calendar.ListRegions(getActor(ctx).Language)
	return openapi.ListHolidayRegions200JSONResponse{Items: mapSlice(regions, toHolidayRegionResponse)}, nil
}

func (s *Server) ListWorkSchedules(ctx context.Context, request openapi.ListWorkSchedulesRequestObject) (openapi.ListWorkSchedulesResponseObject, error) {
	schedules, err := s.calendars.ListWorkSchedules(ctx, getActor(ctx), request.Params.MemberID)
	if err != nil {
		return nil, err
	}
	return openapi.ListWorkSchedules200JSONResponse{Items: mapSlice(schedules, toWorkScheduleResponse)}, nil
}

func (s *Server) SetWorkSchedule(ctx context.Context, request openapi.SetWorkScheduleRequestObject) (openapi.SetWorkScheduleResponseObject, error) {
	actor := getActor(ctx)
	schedule, err := s.planning.SetWorkSchedule(ctx, actor, calendar.WorkScheduleInput{
		MemberID:      request.Body.MemberID,
		EffectiveFrom: valueOr(request.Body.EffectiveFrom, actor.Today()),
		Weekdays:      request.Body.Weekdays,
		HoursPerDay:   roundToHundredths(request.Body.HoursPerDay),
	})
	if err != nil {
		return nil, err
	}
	return openapi.SetWorkSchedule200JSONResponse(toWorkScheduleResponse(schedule)), nil
}

func (s *Server) DeleteWorkSchedule(ctx context.Context, request openapi.DeleteWorkScheduleRequestObject) (openapi.DeleteWorkScheduleResponseObject, error) {
	return openapi.DeleteWorkSchedule204Response{}, s.planning.DeleteWorkSchedule(ctx, getActor(ctx), request.ID)
}

func (s *Server) GetWorkCalendar(ctx context.Context, request openapi.GetWorkCalendarRequestObject) (openapi.GetWorkCalendarResponseObject, error) {
	actor := getActor(ctx)
	memberID := valueOr(request.Params.MemberID, actor.MemberID)
	memberCalendar, err := s.calendars.GetMemberCalendar(ctx, actor, memberID)
	if err != nil {
		return nil, err
	}
	return openapi.GetWorkCalendar200JSONResponse{
		MemberID:     memberID,
		CalendarID:   memberCalendar.CalendarID,
		CalendarName: memberCalendar.CalendarName,
		IsAssigned:   memberCalendar.IsAssigned,
		Schedules:    mapSlice(memberCalendar.Schedules, toWorkScheduleResponse),
		Holidays:     mapSlice(memberCalendar.Holidays, toHolidayResponse),
	}, nil
}

func toHolidayCalendarInput(body openapi.HolidayCalendarInput) calendar.HolidayCalendarInput {
	return calendar.HolidayCalendarInput{Name: body.Name, IsDefault: valueOrZero(body.IsDefault)}
}

func toHolidayCalendarResponse(row calendar.HolidayCalendar) openapi.HolidayCalendar {
	return openapi.HolidayCalendar{ID: row.ID, Name: row.Name, IsDefault: row.IsDefault, MemberCount: row.MemberCount}
}

func toHolidayResponse(holiday model.Holiday) openapi.Holiday {
	return openapi.Holiday{ID: holiday.ID, CalendarID: holiday.CalendarID, Date: holiday.Date, Name: holiday.Name}
}

func toHolidayRegionResponse(region calendar.Region) openapi.HolidayRegion {
	return openapi.HolidayRegion{Code: region.Code, Name: region.Name}
}

func toWorkScheduleResponse(schedule model.WorkSchedule) openapi.WorkSchedule {
	return openapi.WorkSchedule{
		ID:            schedule.ID,
		MemberID:      schedule.MemberID,
		EffectiveFrom: schedule.EffectiveFrom,
		Weekdays:      schedule.Weekdays,
		HoursPerDay:   schedule.HoursPerDay.InexactFloat64(),
	}
}
