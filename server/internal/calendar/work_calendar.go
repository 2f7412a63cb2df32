package calendar

import (
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"crewline/internal/civil"
	"crewline/internal/model"
)

const isoSunday = 7

// defaultSchedule applies on dates that precede every stored schedule.
var defaultSchedule = model.WorkSchedule{Weekdays: []int{1, 2, 3, 4, 5}, HoursPerDay: decimal.NewFromInt(8)}

// WorkCalendar tells on which dates one member works. The zero value is Monday to Friday,
// 8 hours a day, with no holidays.
type WorkCalendar struct {
	// Schedules is ordered by EffectiveFrom, and each one applies until the next.
	Schedules    []model.WorkSchedule
	HolidayNames map[civil.Date]string
}

// GetHolidayName returns the name of the holiday on date, or nil when there is none.
func (c WorkCalendar) GetHolidayName(date civil.Date) *string {
	if name, isHoliday := c.HolidayNames[date]; isHoliday {
		return &name
	}
	return nil
}

// GetWorkingHours returns the hours scheduled on date, which are zero on a holiday or a weekday off.
func (c WorkCalendar) GetWorkingHours(date civil.Date) decimal.Decimal {
	schedule := c.getSchedule(date)
	if c.GetHolidayName(date) != nil || !slices.Contains(schedule.Weekdays, getISOWeekday(date)) {
		return decimal.Zero
	}
	return schedule.HoursPerDay
}

// IsWorkingDay reports whether any hours are scheduled on date.
func (c WorkCalendar) IsWorkingDay(date civil.Date) bool {
	return c.GetWorkingHours(date).IsPositive()
}

func (c WorkCalendar) getSchedule(date civil.Date) model.WorkSchedule {
	for _, schedule := range slices.Backward(c.Schedules) {
		if !schedule.EffectiveFrom.After(date) {
			return schedule
		}
	}
	return defaultSchedule
}

func getISOWeekday(date civil.Date) int {
	if date.Weekday() == time.Sunday {
		return isoSunday
	}
	return int(date.Weekday())
}

// mergeSchedules returns the schedules that apply to a member: the organization's until the
// member's first own schedule, and only their own from then on. Both inputs are oldest first.
func mergeSchedules(organizationSchedules, memberSchedules []model.WorkSchedule) []model.WorkSchedule {
	if len(memberSchedules) == 0 {
		return organizationSchedules
	}
	var merged []model.WorkSchedule
	for _, schedule := range organizationSchedules {
		if schedule.EffectiveFrom.Before(memberSchedules[0].EffectiveFrom) {
			merged = append(merged, schedule)
		}
	}
	return append(merged, memberSchedules...)
}
