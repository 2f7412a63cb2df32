package timesheet

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

// EntryInput holds the fields of an entry that its member sets. A nil End is a running timer.
type EntryInput struct {
	ProjectID uuid.UUID
	TaskID    *uuid.UUID
	Start     time.Time
	End       *time.Time
	Note      string
}

// CreatedEntry is the result of CreateEntry. IsNew is false for a resent id.
type CreatedEntry struct {
	Entry
	IsNew bool
}

// CreateEntry logs time or starts the timer. Of an entry that crosses midnight it returns the first day.
func (s *Service) CreateEntry(ctx context.Context, actor auth.Actor, entryID uuid.UUID, input EntryInput) (CreatedEntry, error) {
	created, err := database.Transact(ctx, s.db, func(tx *gorm.DB) (CreatedEntry, error) {
		if err := lockActor(tx, actor); err != nil {
			return CreatedEntry{}, err
		}
		isNew, err := checkIsNewID(tx, actor, entryID)
		if err != nil {
			return CreatedEntry{}, err
		}
		if isNew {
			entry := model.TimeEntry{ID: entryID, OrgID: actor.OrgID, MemberID: actor.MemberID, CreatedAt: actor.Now}
			if err := insertEntry(tx, actor, input.applyTo(entry)); err != nil {
				return CreatedEntry{}, err
			}
		}
		entry, err := fetchEntry(tx, entryID)
		return CreatedEntry{Entry: entry, IsNew: isNew}, err
	})
	// The member lock does not order two members who send one id at the same time.
	if database.ViolatesConstraint(err, "time_entries_pkey") {
		return created, errIDInUse
	}
	return created, err
}

// UpdateEntry changes the actor's entry and clears needsReview. An input without End leaves a timer running.
// With allDays, input also replaces the entry's continuations.
func (s *Service) UpdateEntry(ctx context.Context, actor auth.Actor, entryID uuid.UUID, input EntryInput, allDays bool) (Entry, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Entry, error) {
		stored, err := lockOwnEntry(tx, actor, entryID)
		if err != nil {
			return Entry{}, err
		}
		if err := prepareChange(tx, stored, allDays); err != nil {
			return Entry{}, err
		}
		if err := replaceEntry(tx, actor, stored, input.applyTo(stored)); err != nil {
			return Entry{}, err
		}
		return fetchEntry(tx, entryID)
	})
}

// DeleteEntry deletes the actor's entry or discards their running timer. A repeat changes nothing.
// With allDays it also deletes the entry's continuations.
func (s *Service) DeleteEntry(ctx context.Context, actor auth.Actor, entryID uuid.UUID, allDays bool) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		deletion := model.DeletedTimeEntry{ID: entryID, MemberID: actor.MemberID}
		entry, err := lockOwnEntry(tx, actor, entryID)
		if apperror.HasKind(err, apperror.KindNotFound) {
			_, err = database.FetchOne[model.DeletedTimeEntry](tx.Where("id = ? AND member_id = ?", entryID, actor.MemberID), entryResource)
			return err
		}
		if err != nil {
			return err
		}
		if err := prepareChange(tx, entry, allDays); err != nil {
			return err
		}
		if err := tx.Where("id = ?", entryID).Delete(&model.TimeEntry{}).Error; err != nil {
			return err
		}
		if err := tx.Create(&deletion).Error; err != nil {
			return err
		}
		return announceStoredChange(tx, actor, live.TypeDeleted, entry)
	})
}

// applyTo returns entry with the input's fields. Without End a finished entry keeps its end and its
// marks, because the input then comes from a device on which that timer still runs.
func (input EntryInput) applyTo(entry model.TimeEntry) model.TimeEntry {
	entry.ProjectID, entry.TaskID, entry.Note = input.ProjectID, input.TaskID, strings.TrimSpace(input.Note)
	entry.StartAt, entry.OriginID = normalizeInstant(input.Start), nil
	if input.End != nil {
		entry.EndAt, entry.NeedsReview, entry.IsInterrupted = new(normalizeInstant(*input.End)), false, false
	}
	return entry
}

// normalizeInstant returns instant as PostgreSQL stores it.
func normalizeInstant(instant time.Time) time.Time { return instant.UTC().Truncate(time.Microsecond) }

// checkIsNewID returns false for the id of the actor's own entry, and an error for any other used id.
func checkIsNewID(tx *gorm.DB, actor auth.Actor, entryID uuid.UUID) (bool, error) {
	if entryID == uuid.Nil {
		return false, apperror.InvalidField("id", apperror.FieldInvalid)
	}
	var uses []struct {
		MemberID  uuid.UUID
		IsDeleted bool
	}
	err := tx.Raw(`
		SELECT member_id, false AS is_deleted FROM time_entries WHERE id = ?
		UNION ALL SELECT member_id, true FROM deleted_time_entries WHERE id = ?`, entryID, entryID).Scan(&uses).Error
	switch {
	case err != nil || len(uses) == 0:
		return true, err
	case uses[0].MemberID != actor.MemberID:
		return false, errIDInUse
	case uses[0].IsDeleted:
		return false, errEntryDeleted
	default:
		return false, nil
	}
}

func insertEntry(tx *gorm.DB, actor auth.Actor, entry model.TimeEntry) error {
	entryBooking, err := fetchNewBooking(tx, actor, entry)
	if err != nil {
		return err
	}
	rows, err := planRows(tx, entry, actor.Location)
	if err != nil {
		return err
	}
	if entry.EndAt == nil {
		if rows, err = switchTimer(tx, actor, rows[0]); err != nil {
			return err
		}
	}
	if err := tx.Create(&rows).Error; err != nil {
		return err
	}
	return announceChange(tx, actor, live.TypeCreated, rows[0], entryBooking)
}

// prepareChange checks that stored may be edited or deleted. The member's change to a continuation
// is final, so a late stop of its timer no longer rewrites it.
func prepareChange(tx *gorm.DB, stored model.TimeEntry, allDays bool) error {
	if err := requireUnlocked(tx, stored); err != nil {
		return err
	}
	if allDays {
		if err := deleteContinuations(tx, stored); err != nil {
			return err
		}
	}
	if stored.OriginID == nil {
		return nil
	}
	return tx.Model(&model.TimeEntry{}).Where("id = ?", stored.OriginID).Update("is_interrupted", false).Error
}

func replaceEntry(tx *gorm.DB, actor auth.Actor, stored, entry model.TimeEntry) error {
	entryBooking, err := fetchChangedBooking(tx, actor, stored, entry)
	if err != nil {
		return err
	}
	rows, err := planRows(tx, entry, actor.Location)
	if err != nil {
		return err
	}
	if err := replaceRows(tx, rows); err != nil {
		return err
	}
	if entry.ProjectID != stored.ProjectID {
		if err := announceStoredChange(tx, actor, live.TypeDeleted, stored); err != nil {
			return err
		}
	}
	return announceChange(tx, actor, live.TypeUpdated, entry, entryBooking)
}
