package planning

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/calendar"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
)

type memberDate struct {
	MemberID uuid.UUID
	Date     civil.Date
}

// dailyLoads holds what the Load of some members on each date of a range is computed from.
type dailyLoads struct {
	calendars map[uuid.UUID]calendar.WorkCalendar
	leaveDays map[memberDate]decimal.Decimal
	taskLoads map[memberDate]Load
	// estimate is empty for HR, who may read every member's records.
	estimate availabilityEstimate
}

// fetchDailyLoads runs the same queries, whatever the number of members and dates.
func fetchDailyLoads(db *gorm.DB, actor auth.Actor, memberIDs []uuid.UUID, dates DateRange) (loads dailyLoads, err error) {
	if loads.calendars, err = calendar.LoadWorkCalendars(db, actor.OrgID, memberIDs, dates.From, dates.To); err != nil {
		return dailyLoads{}, err
	}
	if loads.leaveDays, err = fetchApprovedLeaveDays(db, actor, memberIDs, dates); err != nil {
		return dailyLoads{}, err
	}
	if !actor.IsHR() {
		if loads.estimate, err = fetchAvailabilityEstimate(db, actor, memberIDs, dates); err != nil {
			return dailyLoads{}, err
		}
	}
	loads.taskLoads, err = fetchTaskLoads(db, actor, memberIDs, dates)
	return loads, err
}

func (d dailyLoads) getLoad(member model.Member, date civil.Date, isAvailabilityEstimated bool) Load {
	key := memberDate{MemberID: member.ID, Date: date}
	load := d.taskLoads[key]
	if isAvailabilityEstimated {
		load.AvailableHours = d.estimate.getAvailableHours(key)
		return load
	}
	employment := calendar.Employment{HireDate: member.HireDate, EndDate: member.EndDate}
	load.AvailableHours = d.calendars[member.ID].GetAvailableHours(date, employment, d.leaveDays[key])
	return load
}

// fetchApprovedLeaveDays returns 1 for a full day of leave and 0.5 for a half day.
func fetchApprovedLeaveDays(db *gorm.DB, actor auth.Actor, memberIDs []uuid.UUID, dates DateRange) (map[memberDate]decimal.Decimal, error) {
	var rows []struct {
		Key  memberDate `gorm:"embedded"`
		Days decimal.Decimal
	}
	err := selectApprovedLeave(db, actor, memberIDs, dates).Select("leave_requests.member_id, leave_days.date, leave_days.days").
		Joins("JOIN leave_days ON leave_days.request_id = leave_requests.id").Scan(&rows).Error
	leaveDays := make(map[memberDate]decimal.Decimal, len(rows))
	for _, row := range rows {
		leaveDays[row.Key] = row.Days
	}
	return leaveDays, err
}

func selectApprovedLeave(db *gorm.DB, actor auth.Actor, memberIDs []uuid.UUID, dates DateRange) *gorm.DB {
	return db.Table("leave_requests").
		Where("leave_requests.org_id = ? AND leave_requests.member_id = ANY(?)", actor.OrgID, database.UUIDArray(memberIDs)).
		Where("leave_requests.status = 'approved' AND leave_requests.end_date >= ? AND leave_requests.start_date <= ?", dates.From, dates.To)
}

func fetchTaskLoads(db *gorm.DB, actor auth.Actor, memberIDs []uuid.UUID, dates DateRange) (map[memberDate]Load, error) {
	var rows []struct {
		Key memberDate `gorm:"embedded"`
		Load
	}
	err := selectDueTasks(db, actor, dates).
		Select(`tasks.assignee_id AS member_id, tasks.due_date AS date, coalesce(sum(`+remainingHours+`), 0) AS assigned_hours,
			count(*) AS task_count, count(*) FILTER (WHERE tasks.estimate_hours IS NULL) AS unestimated_task_count`).
		Where("tasks.assignee_id = ANY(?)", database.UUIDArray(memberIDs)).
		Group("tasks.assignee_id, tasks.due_date").Scan(&rows).Error
	taskLoads := make(map[memberDate]Load, len(rows))
	for _, row := range rows {
		taskLoads[row.Key] = row.Load
	}
	return taskLoads, err
}
