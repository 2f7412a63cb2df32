package report

import (
	"gorm.io/gorm"

	"crewline/internal/civil"
)

// queryCountedMinutes selects member_id, project_id, date and minutes. It leaves out running timers and entries
// that wait for correction. Where the chart needs no finer dates, it reads whole months from their stored totals.
func queryCountedMinutes(db *gorm.DB, selected selection) *gorm.DB {
	if interval := chooseInterval(selected.firstDate, selected.lastDate); interval == IntervalDay || interval == IntervalWeek {
		return db.Table("(?) AS counted", queryEntryMinutes(db, selected))
	}
	// The range has more than 62 days here, so it holds at least one whole month.
	firstDate := IntervalMonth.getNextStart(selected.firstDate.AddDays(-1))
	lastDate := getMonthStart(selected.lastDate.AddDays(1)).AddDays(-1)
	return db.Table("(? UNION ALL ? UNION ALL ?) AS counted",
		queryEntryMinutes(db, selected.withRange(selected.firstDate, firstDate.AddDays(-1))),
		queryMonthMinutes(db, selected.withRange(firstDate, lastDate)),
		queryEntryMinutes(db, selected.withRange(lastDate.AddDays(1), selected.lastDate)))
}

func queryEntryMinutes(db *gorm.DB, selected selection) *gorm.DB {
	return selected.queryWork(db, "time_entries", "work_date").
		Select("member_id, project_id, work_date AS date, minutes").Where("minutes > 0 AND NOT needs_review")
}

func queryMonthMinutes(db *gorm.DB, selected selection) *gorm.DB {
	return selected.queryWork(db, "monthly_time_totals", "month_start").
		Select("member_id, project_id, month_start AS date, minutes").Where("minutes > 0")
}

func getMonthStart(date civil.Date) civil.Date { return civil.NewDate(date.Year(), date.Month(), 1) }

// withRange returns the selection with other dates. A lastDate before firstDate selects nothing.
func (s selection) withRange(firstDate, lastDate civil.Date) selection {
	s.firstDate, s.lastDate = firstDate, lastDate
	return s
}
