package timesheet

import (
	"strconv"
	"time"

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

// planRows validates the times of entry and returns the rows that store it, of which the first keeps its id.
func planRows(tx *gorm.DB, entry model.TimeEntry, location *time.Location) ([]model.TimeEntry, error) {
	if err := validateInterval(entry.StartAt, entry.EndAt); err != nil {
		return nil, err
	}
	if entry.EndAt == nil {
		entry.WorkDate = civil.DateIn(entry.StartAt, location)
		return []model.TimeEntry{entry}, requireUnlocked(tx, entry)
	}
	segments := splitAtMidnights(entry.StartAt, *entry.EndAt, location)
	days, err := loadSegmentDays(tx, entry, segments)
	if err != nil {
		return nil, err
	}
	return buildRows(entry, segments), validateSegments(segments, days)
}

// buildRows returns one copy of entry per segment. The first keeps the id, and the others continue it.
func buildRows(entry model.TimeEntry, segments []segment) []model.TimeEntry {
	rows := make([]model.TimeEntry, len(segments))
	for index, segment := range segments {
		row := entry
		row.WorkDate, row.StartAt, row.EndAt, row.Minutes = segment.Date, segment.Start, &segment.End, segment.Minutes
		row.NeedsReview = entry.NeedsReview || segment.NeedsReview
		if index > 0 {
			row.ID, row.OriginID, row.IsInterrupted = model.NewID(), &entry.ID, false
		}
		rows[index] = row
	}
	return rows
}

// replaceRows updates a stored entry to rows[0] and inserts its continuations. Those that an earlier
// write left on the same dates are replaced, so a resent edit adds nothing.
func replaceRows(tx *gorm.DB, rows []model.TimeEntry) error {
	first, last, continuations := rows[0], rows[len(rows)-1], rows[1:]
	if err := tx.Select("*").Updates(&first).Error; err != nil {
		return err
	}
	if len(continuations) == 0 {
		return nil
	}
	if err := whereContinues(tx, first, last.WorkDate).Delete(&model.TimeEntry{}).Error; err != nil {
		return err
	}
	return tx.Create(&continuations).Error
}

// deleteContinuations deletes the later days of origin, and refuses one that lies in a locked week.
func deleteContinuations(tx *gorm.DB, origin model.TimeEntry) error {
	var continuations []model.TimeEntry
	err := whereContinues(tx, origin, origin.WorkDate.AddDays(maxContinuationDays)).Find(&continuations).Error
	if err != nil || len(continuations) == 0 {
		return err
	}
	for _, continuation := range continuations {
		if err := requireUnlocked(tx, continuation); err != nil {
			return err
		}
	}
	return tx.Delete(&continuations).Error
}

// whereContinues selects the continuations of origin that lie after its date, up to lastDate.
func whereContinues(query *gorm.DB, origin model.TimeEntry, lastDate civil.Date) *gorm.DB {
	return query.Where("time_entries.member_id = ? AND work_date > ? AND work_date <= ? AND origin_id = ?",
		origin.MemberID, origin.WorkDate, lastDate, origin.ID)
}
