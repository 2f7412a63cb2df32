package calendar

import (
	"slices"
	"time"

	"github.com/rickar/cal/v2"
	"github.com/rickar/cal/v2/de"
)

// These lists replace those of rickar/cal v2.1.36 that differ from the law.
var (
	// The library lacks 8 March, a public holiday there since 2023.
	mecklenburgVorpommernHolidays = append(slices.Clone(de.HolidaysMV), de.Frauentag.Clone(&cal.Holiday{StartYear: 2023}))

	// Article 74 of the Ley Federal del Trabajo moves three holidays to a Monday and has no substitute days.
	mexicoHolidays = []*cal.Holiday{
		{Name: "Año Nuevo", Month: time.January, Day: 1, Func: cal.CalcDayOfMonth},
		{Name: "Día de la Constitución", Month: time.February, Weekday: time.Monday, Offset: 1, Func: cal.CalcWeekdayOffset},
		{Name: "Natalicio de Benito Juárez", Month: time.March, Weekday: time.Monday, Offset: 3, Func: cal.CalcWeekdayOffset},
		{Name: "Día del Trabajo", Month: time.May, Day: 1, Func: cal.CalcDayOfMonth},
		{Name: "Día de la Independencia", Month: time.September, Day: 16, Func: cal.CalcDayOfMonth},
		{Name: "Día de la Revolución", Month: time.November, Weekday: time.Monday, Offset: 3, Func: cal.CalcWeekdayOffset},
		{Name: "Navidad", Month: time.December, Day: 25, Func: cal.CalcDayOfMonth},
	}
)
