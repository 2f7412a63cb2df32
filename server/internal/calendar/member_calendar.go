package calendar

import (
	"context"

	"github.com/google/uuid"

	"crewline/internal/auth"
	"crewline/internal/model"
)

// A MemberCalendar holds the holidays of this many years before and after the current one.
const holidayYearRadius = 2

// MemberCalendar is the data from which a client counts a member's working days offline.
type MemberCalendar struct {
	CalendarID   *uuid.UUID
	CalendarName *string
	// IsAssigned is false when the member follows the organization's default calendar.
	IsAssigned bool
	Schedules  []model.WorkSchedule `gorm:"-"`
	Holidays   []model.Holiday      `gorm:"-"`
}

// GetMemberCalendar returns the schedules and holidays that apply to a member.
func (s *Service) GetMemberCalendar(ctx context.Context, actor auth.Actor, memberID uuid.UUID) (MemberCalendar, error) {
	db := s.db.WithContext(ctx)
	if err := requireReadableSchedules(db, actor, &memberID); err != nil {
		return MemberCalendar{}, err
	}
	var calendar MemberCalendar
	err := joinFollowedCalendar(db, actor.OrgID).Where("members.id = ?", memberID).
		Select("followed.id AS calendar_id, followed.name AS calendar_name, calendar_assignments.member_id IS NOT NULL AS is_assigned").
		Scan(&calendar).Error
	if err != nil {
		return MemberCalendar{}, err
	}
	schedules, err := loadSchedules(db, actor.OrgID, []uuid.UUID{memberID})
	if err != nil {
		return MemberCalendar{}, err
	}
	calendar.Schedules = schedules[memberID]
	if calendar.CalendarID != nil {
		year := actor.Today().Year()
		calendar.Holidays, err = loadHolidaysOfYears(db, *calendar.CalendarID, year-holidayYearRadius, year+holidayYearRadius)
	}
	return calendar, err
}
