package timesheet

import (
	"strconv"

	"gorm.io/gorm"

	"crewline/internal/civil"
	"crewline/internal/model"
)

// loadDays returns the state of entry's member on the dates from..to, without the rows that replaceRows replaces.
func loadDays(tx *gorm.DB, entry model.TimeEntry, from, to civil.Date) (map[civil.Date]dayState, error) {
	var rows []dayState
	// With the last offset as a parameter, PostgreSQL assumes 1,000 dates and plans every execution anew.
	lastOffset := gorm.Expr(strconv.Itoa(from.DaysUntil(to)))
	err := tx.Raw(`
		SELECT days.date,
			(SELECT coalesce(sum(minutes), 0) FROM time_entries
				WHERE member_id = ? AND work_date = days.date AND id <> ?
					AND (day_offset = 0 OR origin_id IS DISTINCT FROM ?)) AS minutes,
			(SELECT count(*) > 0 FROM timesheets
				WHERE member_id = ? AND week_start = date_trunc('week', days.date::timestamp)::date
					AND status IN ('submitted', 'approved')) AS is_locked
		FROM (SELECT day_offset, ?::date + day_offset AS date FROM generate_series(0, ?) day_offset) days`,
		entry.MemberID, entry.ID, entry.ID, entry.MemberID, from, lastOffset).Scan(&rows).Error
	days := make(map[civil.Date]dayState, len(rows))
	for _, row := range rows {
		days[row.Date] = row
	}
	return days, err
}

func loadSegmentDays(tx *gorm.DB, entry model.TimeEntry, segments []segment) (map[civil.Date]dayState, error) {
	return loadDays(tx, entry, segments[0].Date, segments[len(segments)-1].Date)
}

// requireUnlocked refuses a change to an entry whose WorkDate lies in a locked week.
func requireUnlocked(tx *gorm.DB, entry model.TimeEntry) error {
	days, err := loadDays(tx, entry, entry.WorkDate, entry.WorkDate)
	if err == nil && days[entry.WorkDate].IsLocked {
		return newLockedError(entry.WorkDate)
	}
	return err
}
