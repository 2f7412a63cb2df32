package timesheet

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

const (
	// clockSkewTolerance is how far two devices may disagree before their starts count as out of order.
	clockSkewTolerance = 2 * time.Minute
	// maxContinuationDays is reached when 24 hours enclose a date that daylight saving shortens.
	maxContinuationDays = 2
)

// Timer is a member's running entry, and the latest finished one on a project that still takes time.
type Timer struct {
	Running   *Entry
	LastEntry *Entry
}

// GetTimer returns the actor's Timer.
func (s *Service) GetTimer(ctx context.Context, actor auth.Actor) (Timer, error) {
	return LoadTimer(s.db.WithContext(ctx), actor)
}

// LoadTimer returns the actor's Timer in two queries.
func LoadTimer(db *gorm.DB, actor auth.Actor) (Timer, error) {
	running, err := database.FetchOptional[Entry](selectRunningTimer(selectEntries(db), actor.MemberID))
	if err != nil {
		return Timer{}, err
	}
	openProject := db.Table("projects").Scopes(projectaccess.ReadableProjects(actor)).
		Select("projects.status <> 'archived'").Where("projects.id = time_entries.project_id")
	lastEntry, err := database.FetchOptional[Entry](selectEntries(db).
		Where("time_entries.member_id = ? AND end_at IS NOT NULL AND work_date <= ?", actor.MemberID, actor.Today()).
		Where("start_at <= ?", actor.Now).Where("(?)", openProject).Order("work_date DESC, start_at DESC"))
	return Timer{Running: running, LastEntry: lastEntry}, err
}

// StopTimer ends the actor's timer at end and returns its first day. No time is refused: see splitTimer
// and capSegments. A finished entry stays as it is, unless another timer interrupted it after end.
func (s *Service) StopTimer(ctx context.Context, actor auth.Actor, entryID uuid.UUID, end time.Time) (Entry, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Entry, error) {
		entry, err := lockOwnEntry(tx, actor, entryID)
		if err != nil {
			return Entry{}, err
		}
		switch {
		case entry.EndAt == nil:
			err = finishTimer(tx, actor, entry, normalizeInstant(end))
		case entry.IsInterrupted:
			err = applyLateStop(tx, actor, entry, normalizeInstant(end))
		}
		if err != nil {
			return Entry{}, err
		}
		return fetchEntry(tx, entryID)
	})
}

// StopRunningTimer ends the member's timer now, if one runs. The caller has locked the member.
func StopRunningTimer(tx *gorm.DB, actor auth.Actor, memberID uuid.UUID) error {
	running, err := database.FetchOptional[model.TimeEntry](selectRunningTimer(tx, memberID).Where("org_id = ?", actor.OrgID))
	if err != nil || running == nil {
		return err
	}
	return finishTimer(tx, actor, *running, actor.Now)
}

func selectRunningTimer(query *gorm.DB, memberID uuid.UUID) *gorm.DB {
	return query.Where("time_entries.member_id = ? AND end_at IS NULL", memberID)
}

// switchTimer ends the earlier of the running timer and started at the start of the later one,
// and returns the rows that store started.
func switchTimer(tx *gorm.DB, actor auth.Actor, started model.TimeEntry) ([]model.TimeEntry, error) {
	running, err := database.FetchOptional[model.TimeEntry](selectRunningTimer(tx, actor.MemberID))
	if err != nil || running == nil {
		return []model.TimeEntry{started}, err
	}
	if isLateStart(started.StartAt, running.StartAt, actor.Now) {
		started.IsInterrupted = true
		return planTimerRows(tx, started, running.StartAt, actor.Location)
	}
	running.IsInterrupted = true
	return []model.TimeEntry{started}, finishTimer(tx, actor, *running, started.StartAt)
}

// isLateStart reports whether start waited in an offline queue while another device started a timer.
// A start from just now is never late, so a timer from a clock that runs ahead can be replaced.
func isLateStart(start, runningStart, now time.Time) bool {
	return runningStart.Sub(start) > clockSkewTolerance && now.Sub(start) > clockSkewTolerance
}

func planTimerRows(tx *gorm.DB, timer model.TimeEntry, end time.Time, location *time.Location) ([]model.TimeEntry, error) {
	segments := splitTimer(timer.StartAt, end, location)
	// The stored date is known to be unlocked, and differs if the organization changed its time zone.
	if segments[0].Date != timer.WorkDate {
		segments = []segment{mergeSegments(segments, timer.WorkDate)}
	}
	days, err := loadSegmentDays(tx, timer, segments)
	return buildRows(timer, capSegments(segments, days)), err
}

func finishTimer(tx *gorm.DB, actor auth.Actor, timer model.TimeEntry, end time.Time) error {
	rows, err := planTimerRows(tx, timer, end, actor.Location)
	if err != nil {
		return err
	}
	if err := replaceRows(tx, rows); err != nil {
		return err
	}
	return announceStoredChange(tx, actor, live.TypeUpdated, rows[0])
}

// applyLateStop shortens an interrupted timer to the end at which an offline device had stopped it.
// It changes nothing when end is not earlier, or when one of the timer's weeks has been locked since.
func applyLateStop(tx *gorm.DB, actor auth.Actor, timer model.TimeEntry, end time.Time) error {
	var continuations []Entry
	lastDate := timer.WorkDate.AddDays(maxContinuationDays)
	err := selectContinuations(selectEntries(tx), timer, lastDate).Find(&continuations).Error
	if err != nil {
		return err
	}
	first, err := fetchEntry(tx, timer.ID)
	if err != nil {
		return err
	}
	parts := append([]Entry{first}, continuations...)
	isEarlier := slices.ContainsFunc(parts, func(part Entry) bool { return part.EndAt.After(end) })
	isLocked := slices.ContainsFunc(parts, func(part Entry) bool { return part.IsLocked })
	if !isEarlier || isLocked {
		return nil
	}
	if err := selectContinuations(tx, timer, lastDate).Delete(&model.TimeEntry{}).Error; err != nil {
		return err
	}
	timer.IsInterrupted, timer.NeedsReview = false, false
	return finishTimer(tx, actor, timer, end)
}

// reachesWeek reports whether a running timer lies in the week, or would add to it if it were stopped now.
func reachesWeek(timer model.TimeEntry, weekStart civil.Date, actor auth.Actor) bool {
	segments := splitTimer(timer.StartAt, actor.Now, actor.Location)
	return timer.WorkDate.WeekStart() == weekStart || segments[len(segments)-1].Date.WeekStart() == weekStart
}
