package planning

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/calendar"
	"crewline/internal/database"
	"crewline/internal/leave"
	"crewline/internal/live"
	"crewline/internal/model"
)

// changeCalendar runs change as HR and recalculates the leave in the scope that it returns, in the same transaction.
func (s *Service) changeCalendar(ctx context.Context, actor auth.Actor, change func(tx *gorm.DB) (leave.RecalculationScope, error)) error {
	if err := actor.RequireHR(); err != nil {
		return err
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := database.LockOrganization(tx, actor.OrgID); err != nil {
			return err
		}
		if err := calendar.LockExclusive(tx, actor.OrgID); err != nil {
			return err
		}
		scope, err := change(tx)
		if err != nil {
			return err
		}
		event := live.Event{OrgID: actor.OrgID, SubjectType: model.SubjectTypeCalendar, SubjectID: actor.OrgID, Audience: live.Everyone()}
		if scope.MemberID != nil {
			event.SubjectID, event.Audience = *scope.MemberID, live.RecordReaders(*scope.MemberID)
		}
		if err := leave.Recalculate(tx, actor, scope); err != nil {
			return err
		}
		return live.Publish(tx, event)
	})
}

// CreateHolidayCalendar adds a calendar, which may replace the default one.
func (s *Service) CreateHolidayCalendar(ctx context.Context, actor auth.Actor, input calendar.HolidayCalendarInput) (created calendar.HolidayCalendar, err error) {
	err = s.changeCalendar(ctx, actor, func(tx *gorm.DB) (leave.RecalculationScope, error) {
		created, err = calendar.CreateHolidayCalendar(tx, actor, input)
		return leave.RecalculationScope{IsEmpty: !input.IsDefault}, err
	})
	return created, err
}

// UpdateHolidayCalendar renames a calendar or changes whether it is the default.
func (s *Service) UpdateHolidayCalendar(ctx context.Context, actor auth.Actor, calendarID uuid.UUID, input calendar.HolidayCalendarInput) (updated calendar.HolidayCalendar, err error) {
	err = s.changeCalendar(ctx, actor, func(tx *gorm.DB) (leave.RecalculationScope, error) {
		var wasDefault bool
		updated, wasDefault, err = calendar.UpdateHolidayCalendar(tx, actor, calendarID, input)
		return leave.RecalculationScope{IsEmpty: input.IsDefault == wasDefault}, err
	})
	return updated, err
}

// DeleteHolidayCalendar deletes a calendar with its holidays.
func (s *Service) DeleteHolidayCalendar(ctx context.Context, actor auth.Actor, calendarID uuid.UUID) error {
	return s.changeCalendar(ctx, actor, func(tx *gorm.DB) (leave.RecalculationScope, error) {
		return leave.RecalculationScope{}, calendar.DeleteHolidayCalendar(tx, actor, calendarID)
	})
}

// AssignHolidayCalendar makes a member follow calendarID, or the default calendar when it is nil.
func (s *Service) AssignHolidayCalendar(ctx context.Context, actor auth.Actor, memberID uuid.UUID, calendarID *uuid.UUID) error {
	return s.changeCalendar(ctx, actor, func(tx *gorm.DB) (leave.RecalculationScope, error) {
		return leave.RecalculationScope{MemberID: &memberID}, calendar.AssignHolidayCalendar(tx, actor, memberID, calendarID)
	})
}

// CreateHoliday adds one holiday to a calendar.
func (s *Service) CreateHoliday(ctx context.Context, actor auth.Actor, calendarID uuid.UUID, input calendar.HolidayInput) (created model.Holiday, err error) {
	err = s.changeCalendar(ctx, actor, func(tx *gorm.DB) (leave.RecalculationScope, error) {
		created, err = calendar.CreateHoliday(tx, actor, calendarID, input)
		return leave.RecalculationScope{CalendarID: &calendarID, Date: &input.Date}, err
	})
	return created, err
}

// AddPublicHolidays adds a region's holidays of one year to a calendar.
func (s *Service) AddPublicHolidays(ctx context.Context, actor auth.Actor, calendarID uuid.UUID, regionCode string, year int) (holidays []model.Holiday, err error) {
	err = s.changeCalendar(ctx, actor, func(tx *gorm.DB) (leave.RecalculationScope, error) {
		holidays, err = calendar.AddPublicHolidays(tx, actor, calendarID, regionCode, year)
		return leave.RecalculationScope{CalendarID: &calendarID}, err
	})
	return holidays, err
}

// DeleteHoliday removes one holiday from a calendar.
func (s *Service) DeleteHoliday(ctx context.Context, actor auth.Actor, calendarID, holidayID uuid.UUID) error {
	return s.changeCalendar(ctx, actor, func(tx *gorm.DB) (leave.RecalculationScope, error) {
		holiday, err := calendar.DeleteHoliday(tx, actor, calendarID, holidayID)
		return leave.RecalculationScope{CalendarID: &calendarID, Date: &holiday.Date}, err
	})
}

// SetWorkSchedule stores a schedule of the organization or of one member.
func (s *Service) SetWorkSchedule(ctx context.Context, actor auth.Actor, input calendar.WorkScheduleInput) (schedule model.WorkSchedule, err error) {
	err = s.changeCalendar(ctx, actor, func(tx *gorm.DB) (leave.RecalculationScope, error) {
		schedule, err = calendar.SetWorkSchedule(tx, actor, input)
		return leave.RecalculationScope{MemberID: input.MemberID}, err
	})
	return schedule, err
}

// DeleteWorkSchedule deletes a schedule of the organization or of one member.
func (s *Service) DeleteWorkSchedule(ctx context.Context, actor auth.Actor, scheduleID uuid.UUID) error {
	return s.changeCalendar(ctx, actor, func(tx *gorm.DB) (leave.RecalculationScope, error) {
		schedule, err := calendar.DeleteWorkSchedule(tx, actor, scheduleID)
		return leave.RecalculationScope{MemberID: schedule.MemberID}, err
	})
}
