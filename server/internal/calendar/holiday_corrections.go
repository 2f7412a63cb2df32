package calendar

import (
	"slices"
	"time"

	"github.com/rickar/cal/v2"
	"github.com/rickar/cal/v2/ar"
	"github.com/rickar/cal/v2/au"
	"github.com/rickar/cal/v2/ch"
	"github.com/rickar/cal/v2/de"
	"github.com/rickar/cal/v2/dk"
	"github.com/rickar/cal/v2/mx"
	"github.com/rickar/cal/v2/sk"
	"github.com/rickar/cal/v2/ua"
)

type holidayList = []*cal.Holiday

type holidayCorrection struct{ removed, added holidayList }

// holidayCorrections holds, by region code, where rickar/cal v2.1.36 differs from the law.
var holidayCorrections = map[string]holidayCorrection{
	"AR": {
		removed: holidayList{ar.EasternsDay, ar.BelgranoDay, ar.GuemesDay, ar.SanMartinDay, ar.DiversityDay, ar.SovereigntyDay},
		added: holidayList{
			{Name: ar.EasternsDay.Name, Offset: -2, Func: cal.CalcEasterOffset},
			newFixedHoliday(ar.BelgranoDay.Name, time.June, 20),
			moveToMonday(ar.GuemesDay), moveToMonday(ar.SanMartinDay), moveToMonday(ar.DiversityDay), moveToMonday(ar.SovereigntyDay),
		},
	},
	"AU-SA": {
		removed: holidayList{au.AnzacDayNtQldSa},
		added:   holidayList{au.AnzacDayNtQldSa.Clone(&cal.Holiday{EndYear: 2023}), au.AnzacDay.Clone(&cal.Holiday{StartYear: 2024})},
	},
	// The library's national list has the holidays of any canton. Those of most cantons remain.
	"CH": {removed: holidayList{
		ch.Berchtoldstag, ch.HeiligeDreiKoenige, ch.Josefstag, ch.TagderArbeit, ch.Fronleichnam, ch.MariaHimmelfahrt, ch.MariaEmpfangnis,
	}},
	"CH-AI": {added: holidayList{newFixedHoliday("Mauritiustag", time.September, 22)}},
	"CH-BL": {removed: holidayList{ch.Fronleichnam, ch.MariaHimmelfahrt}},
	"CH-FR": {removed: holidayList{ch.TagderArbeit}, added: holidayList{ch.MariaEmpfangnis}},
	"CH-GE": {
		removed: holidayList{ch.Fronleichnam},
		added: holidayList{
			{Name: "Jeûne genevois", Month: time.September, Weekday: time.Sunday, Offset: 1, CalcOffset: 4, Func: cal.CalcWeekdayOffset},
			newFixedHoliday("Restauration de la République", time.December, 31),
		},
	},
	"CH-GL": {added: holidayList{{Name: "Näfelser Fahrt", Func: calculateNaefelserFahrt}}},
	"CH-GR": {removed: holidayList{
		ch.HeiligeDreiKoenige, ch.Josefstag, ch.Fronleichnam, ch.MariaHimmelfahrt, ch.Allerheiligen, ch.MariaEmpfangnis,
	}},
	"CH-JU": {added: holidayList{newFixedHoliday("Commémoration du plébiscite", time.June, 23)}},
	"CH-LU": {removed: holidayList{ch.Josefstag}},
	"CH-NE": {added: holidayList{newFixedHoliday("Instauration de la République", time.March, 1)}},
	"CH-OW": {added: holidayList{newFixedHoliday("Bruderklausenfest", time.September, 25)}},
	"CH-TI": {added: holidayList{newFixedHoliday("Santi Pietro e Paolo", time.June, 29)}},
	"CH-VD": {added: holidayList{
		{Name: "Lundi du Jeûne fédéral", Month: time.September, Weekday: time.Sunday, Offset: 3, CalcOffset: 1, Func: cal.CalcWeekdayOffset},
	}},
	"CH-ZG": {added: holidayList{ch.Fronleichnam, ch.MariaHimmelfahrt, ch.MariaEmpfangnis}},
	"DE-MV": {added: holidayList{de.Frauentag.Clone(&cal.Holiday{StartYear: 2023})}},
	"DK":    {removed: holidayList{dk.Grundlovsdag}},
	"LU":    {added: holidayList{newFixedHoliday("Europadag", time.May, 9).Clone(&cal.Holiday{StartYear: 2019})}},
	// Article 74 of the Ley Federal del Trabajo moves three holidays to a Monday and has no substitute days.
	"MX": {
		removed: mx.Holidays,
		added: holidayList{
			newFixedHoliday("Año Nuevo", time.January, 1),
			{Name: "Día de la Constitución", Month: time.February, Weekday: time.Monday, Offset: 1, Func: cal.CalcWeekdayOffset},
			{Name: "Natalicio de Benito Juárez", Month: time.March, Weekday: time.Monday, Offset: 3, Func: cal.CalcWeekdayOffset},
			newFixedHoliday("Día del Trabajo", time.May, 1),
			newFixedHoliday("Día de la Independencia", time.September, 16),
			{Name: "Día de la Revolución", Month: time.November, Weekday: time.Monday, Offset: 3, Func: cal.CalcWeekdayOffset},
			newFixedHoliday("Navidad", time.December, 25),
		},
	},
	"NZ": {added: holidayList{{Name: "Matariki", Func: calculateMatariki}}},
	"SK": {removed: holidayList{sk.Freedom}, added: holidayList{sk.Freedom.Clone(&cal.Holiday{EndYear: 2024})}},
	"UA": {
		removed: holidayList{ua.OrthodoxChristmas, ua.VictoryDay, ua.DefenderOfUkraineDay},
		added: holidayList{
			ua.OrthodoxChristmas.Clone(&cal.Holiday{EndYear: 2023}),
			ua.VictoryDay.Clone(&cal.Holiday{EndYear: 2023}),
			ua.DefenderOfUkraineDay.Clone(&cal.Holiday{EndYear: 2022}),
			newFixedHoliday(ua.VictoryDay.Name, time.May, 8).Clone(&cal.Holiday{StartYear: 2024, Observed: ua.VictoryDay.Observed}),
			newFixedHoliday("День Української Державності", time.July, 15).Clone(&cal.Holiday{StartYear: 2024, Observed: ua.VictoryDay.Observed}),
			newFixedHoliday("День захисників і захисниць України", time.October, 1).Clone(&cal.Holiday{StartYear: 2023, Observed: ua.VictoryDay.Observed}),
		},
	},
}

func (c holidayCorrection) applyTo(holidays holidayList) holidayList {
	isRemoved := func(holiday *cal.Holiday) bool { return slices.Contains(c.removed, holiday) }
	return append(slices.DeleteFunc(slices.Clone(holidays), isRemoved), c.added...)
}
