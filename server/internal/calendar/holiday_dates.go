package calendar

import (
	"time"

	"github.com/rickar/cal/v2"
	"github.com/rickar/cal/v2/ch"
)

// matarikiDates are those of Schedule 1 of the Matariki Public Holiday Act 2022, which ends in 2052.
var matarikiDates = []string{
	"2022-06-24", "2023-07-14", "2024-06-28", "2025-06-20", "2026-07-10", "2027-06-25", "2028-07-14", "2029-07-06",
	"2030-06-21", "2031-07-11", "2032-07-02", "2033-06-24", "2034-07-07", "2035-06-29", "2036-07-18", "2037-07-10",
	"2038-06-25", "2039-07-15", "2040-07-06", "2041-07-19", "2042-07-11", "2043-07-03", "2044-06-24", "2045-07-07",
	"2046-06-29", "2047-07-19", "2048-07-03", "2049-06-25", "2050-07-15", "2051-06-30", "2052-06-21",
}

func newFixedHoliday(name string, month time.Month, day int) *cal.Holiday {
	return &cal.Holiday{Name: name, Month: month, Day: day, Func: cal.CalcDayOfMonth}
}

// moveToMonday applies Argentina's rule for movable holidays, which leaves those on a weekend in place.
func moveToMonday(holiday *cal.Holiday) *cal.Holiday {
	return holiday.Clone(&cal.Holiday{Observed: []cal.AltDay{
		{Day: time.Tuesday, Offset: -1},
		{Day: time.Wednesday, Offset: -2},
		{Day: time.Thursday, Offset: 4},
		{Day: time.Friday, Offset: 3},
	}})
}

// calculateMatariki returns the zero time for a year without a date.
func calculateMatariki(_ *cal.Holiday, year int) time.Time {
	for _, text := range matarikiDates {
		if date, err := time.Parse(time.DateOnly, text); err == nil && date.Year() == year {
			return date
		}
	}
	return time.Time{}
}

// calculateNaefelserFahrt returns the first Thursday of April, or the second when the first is in Holy Week.
func calculateNaefelserFahrt(_ *cal.Holiday, year int) time.Time {
	firstThursday := cal.WeekdayN(year, time.April, time.Thursday, 1)
	goodFriday, _ := ch.Karfreitag.Calc(year)
	if firstThursday.YearDay()+1 == goodFriday.YearDay() {
		return firstThursday.AddDate(0, 0, 7)
	}
	return firstThursday
}
