package review

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// Draft is the content of a review that is being written.
type Draft struct {
	Scores   map[string]int
	Comments string
	// UpdatedAt is the version that the draft is based on. It keeps a delayed save from
	// overwriting a later one. Nil skips the check.
	UpdatedAt *time.Time
}

// SaveDraft replaces the scores and comments of an open review. Only its author sees the change.
func (s *Service) SaveDraft(ctx context.Context, actor auth.Actor, reviewID uuid.UUID, draft Draft) (Review, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Review, error) {
		review, err := lockAuthoredReview(tx, actor, reviewID)
		if err != nil {
			return Review{}, err
		}
		if err := requireEditable(review.CycleStatus, review.Status, review.CanEdit); err != nil {
			return Review{}, err
		}
		if err := database.RequireCurrentVersion(reviewResource, draft.UpdatedAt, review.UpdatedAt); err != nil {
			return Review{}, err
		}
		for criterion := range draft.Scores {
			if !slices.Contains(review.Criteria, criterion) {
				return Review{}, apperror.InvalidField("scores", apperror.FieldInvalid)
			}
		}
		review.Scores, review.Comments = draft.Scores, draft.Comments
		return saveReview(tx, actor, review)
	})
}

// SubmitReview ends the editing of a review that has every score. In a cycle that has been
// shared, the review is shared at once. Repeating it changes nothing.
func (s *Service) SubmitReview(ctx context.Context, actor auth.Actor, reviewID uuid.UUID) (Review, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Review, error) {
		review, err := lockAuthoredReview(tx, actor, reviewID)
		if err != nil || review.Status != model.ReviewStatusDraft {
			return review, err
		}
		if err := requireEditable(review.CycleStatus, review.Status, review.CanEdit); err != nil {
			return Review{}, err
		}
		if len(review.Scores) < len(review.Criteria) {
			return Review{}, errIncomplete
		}
		review.Status, review.SubmittedAt, review.CanEdit = model.ReviewStatusSubmitted, &actor.Now, false
		if review.IsCycleShared {
			review.Status = model.ReviewStatusShared
		}
		if review, err = saveReview(tx, actor, review); err != nil {
			return Review{}, err
		}
		return review, announceSubmission(tx, actor, review)
	})
}

// lockReview locks a review without a permission check. The shared lock on its cycle lets authors
// save side by side, while closing or sharing the cycle happens wholly before or after a save.
func lockReview(tx *gorm.DB, actor auth.Actor, reviewID uuid.UUID) (model.Review, error) {
	err := tx.Exec("SELECT FROM review_cycles WHERE org_id = ? AND id = (SELECT cycle_id FROM reviews WHERE id = ?) FOR SHARE", actor.OrgID, reviewID).Error
	if err != nil {
		return model.Review{}, err
	}
	return database.FetchOne[model.Review](tx.Scopes(database.ForUpdate).Where("org_id = ? AND id = ?", actor.OrgID, reviewID), reviewResource)
}

func lockAuthoredReview(tx *gorm.DB, actor auth.Actor, reviewID uuid.UUID) (Review, error) {
	if _, err := lockReview(tx, actor, reviewID); err != nil {
		return Review{}, err
	}
	review, err := loadReview(tx, actor, reviewID)
	if err == nil && review.ReviewerID != actor.MemberID {
		return Review{}, apperror.Forbidden("only its reviewer changes a review")
	}
	return review, err
}

// requireEditable names the part of isOpen that a review fails.
func requireEditable(cycleStatus model.CycleStatus, status model.ReviewStatus, isReviewOpen bool) error {
	switch {
	case isReviewOpen:
		return nil
	case cycleStatus == model.CycleStatusClosed:
		return errCycleClosed
	case status != model.ReviewStatusDraft:
		return errSubmitted
	default:
		return errSubjectDeactivated
	}
}

func saveReview(tx *gorm.DB, actor auth.Actor, review Review) (Review, error) {
	review.UpdatedAt = database.GetNextUpdatedAt(actor.Now, review.UpdatedAt)
	return review, tx.Select("*").Updates(&review.Review).Error
}
