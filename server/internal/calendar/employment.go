package calendar

import (
	"github.com/shopspring/decimal"

	"crewline/internal/civil"
)

// Employment is the inclusive range of dates on which a member is employed. EndDate is nil while it lasts.
type Employment struct {
	HireDate civil.Date
	EndDate  *civil.Date
}

// GetAvailableHours returns the working hours of date less the share leaveDays, and zero outside employment.
func (c WorkCalendar) GetAvailableHours(date civil.Date, employment Employment, leaveDays decimal.Decimal) decimal.Decimal {
	if date.Before(employment.HireDate) || (employment.EndDate != nil && date.After(*employment.EndDate)) {
		return decimal.Zero
	}
	workingHours := c.GetWorkingHours(date)
	return workingHours.Sub(workingHours.Mul(leaveDays))
}
