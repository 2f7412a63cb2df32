package automation

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/calendar"
	"crewline/internal/civil"
	"crewline/internal/i18n"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// maxWeeksBack is how many ended weeks a run checks, so that downtime loses none of them.
const maxWeeksBack = 4

// unsubmittedWeek is a member who has no submitted or approved timesheet for one week.
type unsubmittedWeek struct {
	MemberID       uuid.UUID
	ManagerID      *uuid.UUID
	HireDate       civil.Date
	FullLeaveDates []civil.Date `gorm:"serializer:json"`
}

// RunTimesheetMissing runs the timesheetMissing rules, once per member, recipient and week.
func RunTimesheetMissing(tx *gorm.DB, actor auth.Actor) error {
	rules, err := loadEnabledRules(tx, actor, model.TriggerTimesheetMissing)
	if err != nil {
		return err
	}
	for weeksBack := maxWeeksBack; weeksBack >= 1; weeksBack-- {
		weekStart := actor.Today().WeekStart().AddDays(-weeksBack * civil.DaysPerWeek)
		// A new or changed rule starts with the week before its own, instead of sending a backlog.
		weekRules := slices.DeleteFunc(slices.Clone(rules), func(rule model.AutomationRule) bool {
			return weekStart.Before(civil.DateIn(rule.UpdatedAt, actor.Location).WeekStart().AddDays(-civil.DaysPerWeek))
		})
		if len(weekRules) == 0 {
			continue
		}
		if err := notifyOfMissingWeek(tx, actor, weekRules, weekStart); err != nil {
			return err
		}
	}
	return nil
}

func notifyOfMissingWeek(tx *gorm.DB, actor auth.Actor, rules ruleSet, weekStart civil.Date) error {
	weekEnd := weekStart.WeekEnd()
	weeks, err := listUnsubmittedWeeks(tx, actor, weekStart, weekEnd)
	if err != nil || len(weeks) == 0 {
		return err
	}
	memberIDs := make([]uuid.UUID, len(weeks))
	for index, week := range weeks {
		memberIDs[index] = week.MemberID
	}
	calendars, err := calendar.LoadWorkCalendars(tx, actor.OrgID, memberIDs, weekStart, weekEnd)
	if err != nil {
		return err
	}
	params := i18n.Params{"startDate": weekStart, "endDate": weekEnd, namesMemberParam: false}
	var messages []notification.Message
	for _, week := range weeks {
		if week.hasExpectedWork(calendars[week.MemberID], weekStart, weekEnd) {
			messages = append(messages, buildMissingMessages(rules, week, params)...)
		}
	}
	return notification.SendOnce(tx, actor, weekStart, messages...)
}

func listUnsubmittedWeeks(tx *gorm.DB, actor auth.Actor, weekStart, weekEnd civil.Date) ([]unsubmittedWeek, error) {
	var weeks []unsubmittedWeek
	err := tx.Raw(`
		SELECT members.id AS member_id, members.manager_id, members.hire_date, full_leave.dates AS full_leave_dates
		FROM members
		LEFT JOIN (
			SELECT member_id, json_agg(date) AS dates
			FROM leave_requests JOIN leave_days ON leave_days.request_id = leave_requests.id
			WHERE org_id = @org AND status = 'approved' AND NOT half_day
				AND end_date >= @start AND start_date <= @end AND date BETWEEN @start AND @end
			GROUP BY member_id) full_leave ON full_leave.member_id = members.id
		WHERE members.org_id = @org AND members.status = 'active' AND NOT EXISTS (
			SELECT FROM timesheets WHERE member_id = members.id AND week_start = @start AND status IN ('submitted', 'approved'))`,
		map[string]any{"org": actor.OrgID, "start": weekStart, "end": weekEnd}).Scan(&weeks).Error
	return weeks, err
}

// hasExpectedWork reports whether the week has a working day, from the hire date on, that is not a full day of leave.
func (week unsubmittedWeek) hasExpectedWork(workCalendar calendar.WorkCalendar, weekStart, weekEnd civil.Date) bool {
	for date := civil.Latest(weekStart, week.HireDate); !date.After(weekEnd); date = date.AddDays(1) {
		if workCalendar.IsWorkingDay(date) && !slices.Contains(week.FullLeaveDates, date) {
			return true
		}
	}
	return false
}

// buildMissingMessages returns the member's message, which opens their time entries, and then the others',
// which opens the member's profile. They share Type and SubjectID, so SendOnce gives a recipient of both only the first.
func buildMissingMessages(rules ruleSet, week unsubmittedWeek, params i18n.Params) []notification.Message {
	toMember := notification.Message{
		Type:         "timesheetMissing",
		Category:     model.NotificationCategoryTime,
		SubjectType:  model.SubjectTypeTimeEntry,
		SubjectID:    week.MemberID,
		Params:       params,
		RecipientIDs: rules.selectIDs(targetMember, &week.MemberID),
	}
	toOthers := withMemberName(toMember, week.MemberID)
	toOthers.SubjectType = model.SubjectTypeMember
	toOthers.RecipientIDs, toOthers.RecipientRoles = rules.selectIDs(targetManager, week.ManagerID), rules.selectRoles()
	return []notification.Message{toMember, toOthers}
}
