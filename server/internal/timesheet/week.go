package timesheet

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/calendar"
	"crewline/internal/civil"
	"crewline/internal/model"
)

var minutesPerHour = decimal.NewFromInt(60)

// Week is a member's timesheet with its current totals. ID is nil until the first submission.
type Week struct {
	ID              *uuid.UUID
	MemberID        uuid.UUID
	MemberName      string
	WeekStart       civil.Date
	Status          model.TimesheetStatus
	CurrentStep     int
	TotalMinutes    int
	ExpectedMinutes int
	Days            []Day
	// Projects is ordered by minutes, most first.
	Projects []ProjectTotal
	Steps    []approval.Step
}

// Day is one date of a Week.
type Day struct {
	Date            civil.Date
	Minutes         int
	ExpectedMinutes int
	LeaveDays       decimal.Decimal
	HolidayName     *string
}

// ProjectTotal is the time of one project in a Week.
type ProjectTotal struct {
	ProjectID   uuid.UUID `json:"project_id"`
	ProjectName string    `json:"project_name"`
	Minutes     int       `json:"minutes"`
}

type weekRow struct {
	ID          *uuid.UUID
	Status      model.TimesheetStatus
	CurrentStep int
	DisplayName string
	HireDate    civil.Date
	EndDate     *civil.Date
	DayMinutes  map[civil.Date]int             `gorm:"serializer:json"`
	LeaveDays   map[civil.Date]decimal.Decimal `gorm:"serializer:json"`
	Projects    []ProjectTotal                 `gorm:"serializer:json"`
}

// weekQuery reads everything but the calendar and the approval steps in one round trip.
const weekQuery = `
	WITH entries AS (
		SELECT work_date, project_id, minutes FROM time_entries
		WHERE member_id = @member AND work_date BETWEEN @from AND @to AND minutes > 0
	)
	SELECT timesheets.id, coalesce(timesheets.status, 'draft') AS status, coalesce(current_step, 0) AS current_step,
		display_name, hire_date, end_date,
		(SELECT json_object_agg(work_date, minutes)
			FROM (SELECT work_date, sum(minutes) AS minutes FROM entries GROUP BY work_date) totals) AS day_minutes,
		(SELECT json_agg(totals) FROM (
			SELECT project_id, (SELECT name FROM projects WHERE id = project_id) AS project_name, sum(minutes) AS minutes
			FROM entries GROUP BY project_id) totals) AS projects,
		(SELECT json_object_agg(leave_days.date, leave_days.days)
			FROM leave_requests JOIN leave_days ON request_id = leave_requests.id
			WHERE leave_requests.member_id = @member AND leave_requests.status = 'approved'
				AND start_date <= @to AND leave_requests.end_date >= @from AND leave_days.date BETWEEN @from AND @to) AS leave_days
	FROM members LEFT JOIN timesheets ON timesheets.member_id = members.id AND week_start = @from
	WHERE members.id = @member`

// GetOwnWeek returns the actor's week, which is a draft if they have never submitted it.
func (s *Service) GetOwnWeek(ctx context.Context, actor auth.Actor, weekStart civil.Date) (Week, error) {
	if err := validateWeekStart(weekStart); err != nil {
		return Week{}, err
	}
	return loadWeek(s.db.WithContext(ctx), actor, actor.MemberID, weekStart)
}

// GetSubmittedWeek returns a week that has been submitted at least once.
func (s *Service) GetSubmittedWeek(ctx context.Context, actor auth.Actor, timesheetID uuid.UUID) (Week, error) {
	db := s.db.WithContext(ctx)
	timesheet, err := fetchReadableTimesheet(db, actor, timesheetID)
	if err != nil {
		return Week{}, err
	}
	return loadWeek(db, actor, timesheet.MemberID, timesheet.WeekStart)
}

func validateWeekStart(weekStart civil.Date) error {
	if weekStart.Weekday() != time.Monday || weekStart.WeekEnd().Year() > civil.MaxYear {
		return apperror.InvalidField("weekStart", apperror.FieldInvalid)
	}
	return nil
}

func loadWeek(db *gorm.DB, actor auth.Actor, memberID uuid.UUID, weekStart civil.Date) (Week, error) {
	var row weekRow
	arguments := map[string]any{"member": memberID, "from": weekStart, "to": weekStart.WeekEnd()}
	if err := db.Raw(weekQuery, arguments).Scan(&row).Error; err != nil {
		return Week{}, err
	}
	workCalendar, err := calendar.LoadWorkCalendar(db, actor.OrgID, memberID, weekStart, weekStart.WeekEnd())
	if err != nil {
		return Week{}, err
	}
	slices.SortFunc(row.Projects, func(first, second ProjectTotal) int {
		return cmp.Or(second.Minutes-first.Minutes, cmp.Compare(first.ProjectName, second.ProjectName))
	})
	week := Week{
		ID: row.ID, MemberID: memberID, MemberName: row.DisplayName, WeekStart: weekStart,
		Status: row.Status, CurrentStep: row.CurrentStep, Projects: row.Projects,
	}
	for dayOffset := range civil.DaysPerWeek {
		day := row.buildDay(weekStart.AddDays(dayOffset), workCalendar)
		week.Days = append(week.Days, day)
		week.TotalMinutes += day.Minutes
		week.ExpectedMinutes += day.ExpectedMinutes
	}
	if week.ID != nil {
		week.Steps, err = approval.ListSteps(db, actor, *week.ID)
	}
	return week, err
}

func (row weekRow) buildDay(date civil.Date, workCalendar calendar.WorkCalendar) Day {
	day := Day{Date: date, Minutes: row.DayMinutes[date], LeaveDays: row.LeaveDays[date], HolidayName: workCalendar.GetHolidayName(date)}
	expectedHours := workCalendar.GetAvailableHours(date, calendar.Employment{HireDate: row.HireDate, EndDate: row.EndDate}, day.LeaveDays)
	day.ExpectedMinutes = int(expectedHours.Mul(minutesPerHour).Round(0).IntPart())
	return day
}
