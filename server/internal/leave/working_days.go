package leave

import (
	"github.com/shopspring/decimal"

	"crewline/internal/calendar"
	"crewline/internal/civil"
	"crewline/internal/model"
)

const maxRangeDays = 366

var (
	fullDay = decimal.NewFromInt(1)
	halfDay = decimal.RequireFromString("0.5")
)

// daysByYear maps a year to a number of days. A missing year counts as zero.
type daysByYear map[int]decimal.Decimal

func validateDates(request model.LeaveRequest) error {
	if err := calendar.ValidateYear("startDate", request.StartDate); err != nil {
		return err
	}
	switch {
	case request.EndDate.Before(request.StartDate):
		return errEndBeforeStart
	case request.HalfDay && request.StartDate != request.EndDate:
		return errHalfDayRange
	case request.StartDate.DaysUntil(request.EndDate) >= maxRangeDays:
		return errRangeTooLong
	}
	return calendar.ValidateYear("endDate", request.EndDate)
}

// listChargedDays returns one row for each working day of request on or after firstDate.
// The app repeats this rule for its offline preview; testdata/working_days.json tests both.
func listChargedDays(request model.LeaveRequest, workCalendar calendar.WorkCalendar, firstDate civil.Date) []model.LeaveDay {
	charge := fullDay
	if request.HalfDay {
		charge = halfDay
	}
	var days []model.LeaveDay
	for date := civil.Latest(request.StartDate, firstDate); !date.After(request.EndDate); date = date.AddDays(1) {
		if workCalendar.IsWorkingDay(date) {
			days = append(days, model.LeaveDay{RequestID: request.ID, Date: date, Days: charge})
		}
	}
	return days
}

func sumDays(days []model.LeaveDay) decimal.Decimal {
	total := decimal.Zero
	for _, day := range days {
		total = total.Add(day.Days)
	}
	return total
}

func sumDaysByYear(days []model.LeaveDay) daysByYear {
	totals := daysByYear{}
	for _, day := range days {
		totals[day.Date.Year()] = totals[day.Date.Year()].Add(day.Days)
	}
	return totals
}

// subtractDays returns minuend less subtrahend for the years in which they differ.
func subtractDays(minuend, subtrahend daysByYear) daysByYear {
	differences := daysByYear{}
	for _, years := range []daysByYear{minuend, subtrahend} {
		for year := range years {
			if difference := minuend[year].Sub(subtrahend[year]); !difference.IsZero() {
				differences[year] = difference
			}
		}
	}
	return differences
}
