package review

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

const maxPeriodYears = 10

// CycleInput holds the editable fields of a draft cycle.
type CycleInput struct {
	Name        string
	Criteria    []string
	PeriodStart civil.Date
	PeriodEnd   civil.Date
	// UpdatedAt is the version that an edit is based on. Nil skips the check.
	UpdatedAt *time.Time
}

// CreateCycle creates a draft cycle. A repeated clientID has no second effect.
func (s *Service) CreateCycle(ctx context.Context, actor auth.Actor, clientID *uuid.UUID, input CycleInput) (database.Created[Cycle], error) {
	if err := actor.RequireHR(); err != nil {
		return database.Created[Cycle]{}, err
	}
	return database.CreateOnce(ctx, s.db, database.Creation[Cycle]{
		Table:    "review_cycles",
		ClientID: clientID,
		Insert:   func(tx *gorm.DB, id uuid.UUID) (Cycle, error) { return insertCycle(tx, actor, id, input) },
		Fetch:    func(tx *gorm.DB, id uuid.UUID) (Cycle, error) { return loadCycle(tx, actor, id) },
	})
}

func insertCycle(tx *gorm.DB, actor auth.Actor, cycleID uuid.UUID, input CycleInput) (Cycle, error) {
	cycle := model.ReviewCycle{ID: cycleID, OrgID: actor.OrgID, Status: model.CycleStatusDraft, CreatedAt: actor.Now, UpdatedAt: actor.Now}
	if err := input.applyTo(&cycle); err != nil {
		return Cycle{}, err
	}
	if err := tx.Create(&cycle).Error; err != nil {
		return Cycle{}, err
	}
	return Cycle{ReviewCycle: cycle}, publishCycle(tx, live.TypeCreated, cycle)
}

// UpdateCycle changes a draft cycle.
func (s *Service) UpdateCycle(ctx context.Context, actor auth.Actor, cycleID uuid.UUID, input CycleInput) (Cycle, error) {
	return s.changeCycle(ctx, actor, cycleID, func(tx *gorm.DB, actor auth.Actor, cycle model.ReviewCycle) error {
		if cycle.Status != model.CycleStatusDraft {
			return errCycleAlreadyOpened
		}
		if err := database.RequireCurrentVersion(cycleResource, input.UpdatedAt, cycle.UpdatedAt); err != nil {
			return err
		}
		if err := input.applyTo(&cycle); err != nil {
			return err
		}
		return saveCycle(tx, actor, cycle)
	})
}

// DeleteCycle deletes a draft cycle.
func (s *Service) DeleteCycle(ctx context.Context, actor auth.Actor, cycleID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		cycle, err := lockCycle(tx, actor, cycleID)
		if err != nil {
			return err
		}
		if cycle.Status != model.CycleStatusDraft {
			return errCycleAlreadyOpened
		}
		if err := tx.Delete(&cycle).Error; err != nil {
			return err
		}
		return publishCycle(tx, live.TypeDeleted, cycle)
	})
}

func (input CycleInput) applyTo(cycle *model.ReviewCycle) error {
	if input.PeriodEnd.Before(input.PeriodStart) {
		return errPeriodReversed
	}
	if input.PeriodStart.DaysUntil(input.PeriodEnd) >= maxPeriodYears*366 {
		return errPeriodTooLong
	}
	criteria := make([]string, 0, len(input.Criteria))
	for index, text := range input.Criteria {
		criterion := strings.TrimSpace(text)
		// A criterion is the key of its score.
		if slices.ContainsFunc(criteria, func(other string) bool { return strings.EqualFold(other, criterion) }) {
			return apperror.InvalidField(fmt.Sprintf("criteria.%d", index), apperror.FieldDuplicate)
		}
		criteria = append(criteria, criterion)
	}
	cycle.Name, cycle.Criteria = strings.TrimSpace(input.Name), criteria
	cycle.PeriodStart, cycle.PeriodEnd = input.PeriodStart, input.PeriodEnd
	return nil
}

// changeCycle runs change on the locked cycle and returns the result.
func (s *Service) changeCycle(
	ctx context.Context, actor auth.Actor, cycleID uuid.UUID, change func(*gorm.DB, auth.Actor, model.ReviewCycle) error,
) (Cycle, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Cycle, error) {
		cycle, err := lockCycle(tx, actor, cycleID)
		if err != nil {
			return Cycle{}, err
		}
		if err := change(tx, actor, cycle); err != nil {
			return Cycle{}, err
		}
		return loadCycle(tx, actor, cycleID)
	})
}

// lockCycle waits for running changes of the organization's members and of the cycle's reviews, and blocks new ones.
func lockCycle(tx *gorm.DB, actor auth.Actor, cycleID uuid.UUID) (model.ReviewCycle, error) {
	if err := database.LockOrganization(tx, actor.OrgID); err != nil {
		return model.ReviewCycle{}, err
	}
	return fetchCycle(tx.Scopes(database.ForUpdate), actor, cycleID)
}

func saveCycle(tx *gorm.DB, actor auth.Actor, cycle model.ReviewCycle) error {
	cycle.UpdatedAt = database.GetNextUpdatedAt(actor.Now, cycle.UpdatedAt)
	if err := tx.Select("*").Updates(&cycle).Error; err != nil {
		return err
	}
	return publishCycle(tx, live.TypeUpdated, cycle)
}
