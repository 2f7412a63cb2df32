package calendar

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
)

// LoadWorkCalendars returns the work calendar of each of memberIDs in three queries.
// The calendars hold only the holidays of the inclusive range from..to.
func LoadWorkCalendars(db *gorm.DB, orgID uuid.UUID, memberIDs []uuid.UUID, from, to civil.Date) (map[uuid.UUID]WorkCalendar, error) {
	schedules, err := loadSchedules(db, orgID, memberIDs)
	if err != nil {
		return nil, err
	}
	calendarIDs, err := loadCalendarIDs(db, orgID, memberIDs)
	if err != nil {
		return nil, err
	}
	holidays, err := loadHolidays(db, slices.Collect(maps.Values(calendarIDs)), from, to)
	if err != nil {
		return nil, err
	}

	holidayNames := map[uuid.UUID]map[civil.Date]string{}
	for _, holiday := range holidays {
		if holidayNames[holiday.CalendarID] == nil {
			holidayNames[holiday.CalendarID] = map[civil.Date]string{}
		}
		holidayNames[holiday.CalendarID][holiday.Date] = holiday.Name
	}
	calendars := make(map[uuid.UUID]WorkCalendar, len(memberIDs))
	for _, memberID := range memberIDs {
		calendars[memberID] = WorkCalendar{Schedules: schedules[memberID], HolidayNames: holidayNames[calendarIDs[memberID]]}
	}
	return calendars, nil
}

// LoadWorkCalendar is LoadWorkCalendars for one member.
func LoadWorkCalendar(db *gorm.DB, orgID, memberID uuid.UUID, from, to civil.Date) (WorkCalendar, error) {
	calendars, err := LoadWorkCalendars(db, orgID, []uuid.UUID{memberID}, from, to)
	return calendars[memberID], err
}

// loadSchedules returns the schedules that apply to each member, oldest first.
func loadSchedules(db *gorm.DB, orgID uuid.UUID, memberIDs []uuid.UUID) (map[uuid.UUID][]model.WorkSchedule, error) {
	var rows []model.WorkSchedule
	err := db.Where("org_id = ? AND (member_id IS NULL OR member_id = ANY(?))", orgID, database.UUIDArray(memberIDs)).
		Order("effective_from").Find(&rows).Error
	if err != nil {
		return nil, err
	}

	var organizationSchedules []model.WorkSchedule
	schedules := make(map[uuid.UUID][]model.WorkSchedule, len(memberIDs))
	for _, row := range rows {
		if row.MemberID == nil {
			organizationSchedules = append(organizationSchedules, row)
		} else {
			schedules[*row.MemberID] = append(schedules[*row.MemberID], row)
		}
	}
	merged := make(map[uuid.UUID][]model.WorkSchedule, len(memberIDs))
	for _, memberID := range memberIDs {
		merged[memberID] = mergeSchedules(organizationSchedules, schedules[memberID])
	}
	return merged, nil
}

// joinFollowedCalendar selects the members of an organization who follow a holiday calendar,
// with that calendar as `followed`.
func joinFollowedCalendar(db *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return db.Model(&model.Member{}).
		Joins("LEFT JOIN calendar_assignments ON calendar_assignments.member_id = members.id").
		Joins(`JOIN holiday_calendars followed ON followed.org_id = members.org_id
			AND COALESCE(followed.id = calendar_assignments.calendar_id, followed.is_default)`).
		Where("members.org_id = ?", orgID)
}

// SelectFollowerIDs returns the query for the ids of the members who follow a holiday calendar.
func SelectFollowerIDs(db *gorm.DB, orgID, calendarID uuid.UUID) *gorm.DB {
	return joinFollowedCalendar(db, orgID).Select("members.id").Where("followed.id = ?", calendarID)
}

// loadCalendarIDs maps each member who follows a holiday calendar to its id.
func loadCalendarIDs(db *gorm.DB, orgID uuid.UUID, memberIDs []uuid.UUID) (map[uuid.UUID]uuid.UUID, error) {
	var rows []model.CalendarAssignment
	err := joinFollowedCalendar(db, orgID).Select("members.id AS member_id, followed.id AS calendar_id").
		Where("members.id = ANY(?)", database.UUIDArray(memberIDs)).Scan(&rows).Error
	calendarIDs := make(map[uuid.UUID]uuid.UUID, len(rows))
	for _, row := range rows {
		calendarIDs[row.MemberID] = row.CalendarID
	}
	return calendarIDs, err
}

func loadHolidays(db *gorm.DB, calendarIDs []uuid.UUID, from, to civil.Date) ([]model.Holiday, error) {
	var holidays []model.Holiday
	if len(calendarIDs) == 0 {
		return holidays, nil
	}
	err := db.Where("calendar_id = ANY(?) AND date BETWEEN ? AND ?", database.UUIDArray(calendarIDs), from, to).
		Order("date").Find(&holidays).Error
	return holidays, err
}
