package review

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// OpenCycle fixes a draft's criteria, participants and reviewers. Repeating it changes nothing.
func (s *Service) OpenCycle(ctx context.Context, actor auth.Actor, cycleID uuid.UUID) (Cycle, error) {
	return s.changeCycle(ctx, actor, cycleID, openCycle)
}

// ShareCycle shows each submitted review to the reviewed member. Repeating it changes nothing.
func (s *Service) ShareCycle(ctx context.Context, actor auth.Actor, cycleID uuid.UUID) (Cycle, error) {
	return s.changeCycle(ctx, actor, cycleID, shareCycle)
}

// CloseCycle locks every review of the cycle. Repeating it changes nothing.
func (s *Service) CloseCycle(ctx context.Context, actor auth.Actor, cycleID uuid.UUID) (Cycle, error) {
	return s.changeCycle(ctx, actor, cycleID, closeCycle)
}

// RemindReviewers notifies everyone but the actor who has an open review in the cycle, and returns their number.
func (s *Service) RemindReviewers(ctx context.Context, actor auth.Actor, cycleID uuid.UUID) (int, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (int, error) {
		cycle, err := lockCycle(tx, actor, cycleID)
		if err != nil {
			return 0, err
		}
		if err := requireOpen(cycle.Status); err != nil {
			return 0, err
		}
		openReviews, err := scanAssignments(queryReviews(tx, actor).
			Joins("JOIN members AS reviewers ON reviewers.id = reviews.reviewer_id AND reviewers.status = 'active'").
			Where(isOpen+" AND reviews.cycle_id = ? AND reviews.reviewer_id <> ?", cycleID, actor.MemberID))
		if err != nil {
			return 0, err
		}
		messages := buildReviewerMessages(typeReminder, openReviews)
		return len(messages), notification.Send(tx, actor, messages...)
	})
}

func requireOpen(status model.CycleStatus) error {
	switch status {
	case model.CycleStatusDraft:
		return errCycleNotOpened
	case model.CycleStatusClosed:
		return errCycleClosed
	default:
		return nil
	}
}

func openCycle(tx *gorm.DB, actor auth.Actor, cycle model.ReviewCycle) error {
	if cycle.Status != model.CycleStatusDraft {
		return requireOpen(cycle.Status)
	}
	cycle.Status = model.CycleStatusOpen
	if err := saveCycle(tx, actor, cycle); err != nil {
		return err
	}
	assignments, err := createReviews(tx, actor, cycle)
	if err != nil {
		return err
	}
	return announceAssignments(tx, actor, assignments)
}

func shareCycle(tx *gorm.DB, actor auth.Actor, cycle model.ReviewCycle) error {
	if cycle.Status == model.CycleStatusDraft {
		return errCycleNotOpened
	}
	if cycle.SharedAt != nil {
		return nil
	}
	cycle.SharedAt = &actor.Now
	if err := saveCycle(tx, actor, cycle); err != nil {
		return err
	}
	err := tx.Model(&model.Review{}).Where("cycle_id = ? AND status = ?", cycle.ID, model.ReviewStatusSubmitted).
		Update("status", model.ReviewStatusShared).Error
	if err != nil {
		return err
	}
	assignments, err := loadCycleAssignments(tx, actor, cycle.ID)
	if err != nil {
		return err
	}
	if err := notifyShared(tx, actor, assignments...); err != nil {
		return err
	}
	return publishToReviewers(tx, actor, assignments)
}

func closeCycle(tx *gorm.DB, actor auth.Actor, cycle model.ReviewCycle) error {
	if cycle.Status == model.CycleStatusClosed {
		return nil
	}
	if err := requireOpen(cycle.Status); err != nil {
		return err
	}
	cycle.Status = model.CycleStatusClosed
	if err := saveCycle(tx, actor, cycle); err != nil {
		return err
	}
	assignments, err := loadCycleAssignments(tx, actor, cycle.ID)
	if err != nil {
		return err
	}
	return publishToReviewers(tx, actor, assignments)
}
