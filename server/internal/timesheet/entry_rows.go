package timesheet

import (
	"time"

	"gorm.io/gorm"

	"crewline/internal/civil"
	"crewline/internal/model"
)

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
	if err := selectContinuations(tx, first, last.WorkDate).Delete(&model.TimeEntry{}).Error; err != nil {
		return err
	}
	return tx.Create(&continuations).Error
}

// deleteContinuations deletes the later days of origin, and refuses one that lies in a locked week.
func deleteContinuations(tx *gorm.DB, origin model.TimeEntry) error {
	var continuations []model.TimeEntry
	err := selectContinuations(tx, origin, origin.WorkDate.AddDays(maxContinuationDays)).Find(&continuations).Error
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

// selectContinuations selects the continuations of origin that lie after its date, up to lastDate.
func selectContinuations(query *gorm.DB, origin model.TimeEntry, lastDate civil.Date) *gorm.DB {
	return query.Where("time_entries.member_id = ? AND work_date > ? AND work_date <= ? AND origin_id = ?",
		origin.MemberID, origin.WorkDate, lastDate, origin.ID)
}
