package planning

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/calendar"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/leave"
)

// Absence is a member's leave as the actor may see it. HalfDay, RequestID and LeaveTypeName are
// zero unless the actor may read the request.
type Absence struct {
	MemberID      uuid.UUID
	DisplayName   string
	Team          *string
	StartDate     civil.Date
	EndDate       civil.Date
	HalfDay       bool
	RequestID     *uuid.UUID
	LeaveTypeName *string
	IsPending     bool
}

// AbsenceDay counts the absences that cover Date. HolidayName comes from the actor's holiday calendar.
type AbsenceDay struct {
	Date         civil.Date
	AwayCount    int
	PendingCount int
	HolidayName  *string
}

// AbsenceFilter selects the absences that overlap DateRange.
type AbsenceFilter struct {
	DateRange
	MemberID *uuid.UUID
	Team     *string
}

// ListAbsences returns approved leave, and the pending leave that the actor may read, by first day.
func (s *Service) ListAbsences(ctx context.Context, actor auth.Actor, filter AbsenceFilter, request database.PageRequest) (database.Page[Absence], error) {
	db := s.db.WithContext(ctx)
	if err := filter.validate(); err != nil {
		return database.Page[Absence]{}, err
	}
	if filter.MemberID != nil {
		if _, err := database.FetchMember(db, actor.OrgID, *filter.MemberID); err != nil {
			return database.Page[Absence]{}, err
		}
	}
	return fetchAbsencePage(selectVisibleLeave(db, actor, filter), actor, request)
}

// ListAbsenceDays returns one AbsenceDay for each date of the filter's range.
func (s *Service) ListAbsenceDays(ctx context.Context, actor auth.Actor, filter AbsenceFilter) ([]AbsenceDay, error) {
	db := s.db.WithContext(ctx)
	if err := filter.validate(); err != nil {
		return nil, err
	}
	var countedDays []AbsenceDay
	err := selectVisibleLeave(db, actor, filter).
		Select(`days.day::date AS date,
			count(*) FILTER (WHERE leave_requests.status = 'approved') AS away_count,
			count(*) FILTER (WHERE leave_requests.status = 'pending') AS pending_count`).
		Joins(`CROSS JOIN generate_series(greatest(leave_requests.start_date, ?::date)::timestamp,
			least(leave_requests.end_date, ?::date)::timestamp, '1 day') AS days (day)`, filter.From, filter.To).
		Group("days.day").Scan(&countedDays).Error
	if err != nil {
		return nil, err
	}
	workCalendar, err := calendar.LoadWorkCalendar(db, actor.OrgID, actor.MemberID, filter.From, filter.To)
	if err != nil {
		return nil, err
	}

	var days []AbsenceDay
	for date := range filter.iterateDates() {
		days = append(days, AbsenceDay{Date: date, HolidayName: workCalendar.GetHolidayName(date)})
	}
	for _, counted := range countedDays {
		day := &days[filter.From.DaysUntil(counted.Date)]
		day.AwayCount, day.PendingCount = counted.AwayCount, counted.PendingCount
	}
	return days, nil
}

// selectVisibleLeave joins members to the leave_requests whose dates the actor may see.
func selectVisibleLeave(db *gorm.DB, actor auth.Actor, filter AbsenceFilter) *gorm.DB {
	query := db.Table("leave_requests").
		Joins("JOIN members ON members.id = leave_requests.member_id").
		Where("leave_requests.org_id = ? AND members.status <> 'deactivated'", actor.OrgID).
		Where("leave_requests.end_date >= ? AND leave_requests.start_date <= ?", filter.From, filter.To).
		Where("(leave_requests.status = 'approved' OR (leave_requests.status = 'pending' AND ?))", leave.IsReadableBy(actor))
	if filter.MemberID != nil {
		query = query.Where("leave_requests.member_id = ?", *filter.MemberID)
	}
	if filter.Team != nil {
		query = query.Where("members.team = ?", *filter.Team)
	}
	return query
}

func fetchAbsencePage(visibleLeave *gorm.DB, actor auth.Actor, request database.PageRequest) (database.Page[Absence], error) {
	isReadable := leave.IsReadableBy(actor)
	query := visibleLeave.Select(`leave_requests.member_id, members.display_name, members.team,
		leave_requests.start_date, leave_requests.end_date, leave_requests.status = 'pending' AS is_pending,
		leave_requests.half_day AND ? AS half_day,
		CASE WHEN ? THEN leave_requests.id END AS request_id,
		CASE WHEN ? THEN (SELECT name FROM leave_types WHERE leave_types.id = leave_requests.leave_type_id) END AS leave_type_name`,
		isReadable, isReadable, isReadable)
	// A member's absences never overlap, so these keys are unique and keep the request's id out of the cursor.
	return database.FetchPage(query, request,
		database.Ascending("leave_requests.start_date", func(absence Absence) civil.Date { return absence.StartDate }),
		database.Ascending("leave_requests.member_id", func(absence Absence) uuid.UUID { return absence.MemberID }))
}
