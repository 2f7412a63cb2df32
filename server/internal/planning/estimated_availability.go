package planning

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/calendar"
	"crewline/internal/model"
)

// availabilityEstimate gives available hours from what every member may read: the organization's schedule, its default
// holidays and the dates shown as "Away". Exact hours would reveal a member's schedule, half days and hire date.
type availabilityEstimate struct {
	calendar calendar.WorkCalendar
	isAway   map[memberDate]bool
}

func fetchAvailabilityEstimate(db *gorm.DB, actor auth.Actor, memberIDs []uuid.UUID, dates DateRange) (availabilityEstimate, error) {
	workCalendar, err := calendar.LoadOrganizationCalendar(db, actor.OrgID, dates.From, dates.To)
	if err != nil {
		return availabilityEstimate{}, err
	}
	var requests []model.LeaveRequest
	err = selectApprovedLeave(db, actor, memberIDs, dates).Select("member_id, start_date, end_date").Scan(&requests).Error
	isAway := map[memberDate]bool{}
	for _, request := range requests {
		for date := range (DateRange{From: request.StartDate, To: request.EndDate}).iterateDates() {
			isAway[memberDate{MemberID: request.MemberID, Date: date}] = true
		}
	}
	return availabilityEstimate{calendar: workCalendar, isAway: isAway}, err
}

func (e availabilityEstimate) getAvailableHours(key memberDate) decimal.Decimal {
	if e.isAway[key] {
		return decimal.Zero
	}
	return e.calendar.GetWorkingHours(key.Date)
}
