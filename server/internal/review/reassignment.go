package review

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// changeReviewersStatement moves the current draft into former_drafts, and restores the new reviewer's own, if any.
const changeReviewersStatement = `
	UPDATE reviews SET
		reviewer_id = assignments.reviewer_id,
		scores = coalesce(former_drafts -> assignments.reviewer_id::text -> 'scores', '{}'),
		comments = coalesce(former_drafts -> assignments.reviewer_id::text ->> 'comments', ''),
		former_drafts = (former_drafts - assignments.reviewer_id::text)
			|| jsonb_build_object(reviews.reviewer_id, jsonb_build_object('scores', scores, 'comments', comments)),
		updated_at = greatest(?, updated_at + interval '1 microsecond')
	FROM json_to_recordset(?::json) AS assignments (id uuid, reviewer_id uuid)
	WHERE reviews.id = assignments.id AND reviews.status = 'draft'`

// ReassignReview gives an open manager review to another reviewer, who does not see the earlier draft.
func (s *Service) ReassignReview(ctx context.Context, actor auth.Actor, reviewID, reviewerID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if err := database.LockOrganization(tx, actor.OrgID); err != nil {
			return err
		}
		review, err := lockReview(tx, actor, reviewID)
		if err != nil {
			return err
		}
		if err := requireReassignmentRights(tx, actor, review); err != nil {
			return err
		}
		cycle, err := fetchCycle(tx, actor, review.CycleID)
		if err != nil {
			return err
		}
		if err := checkReassignment(tx, actor, cycle, review, reviewerID); err != nil || reviewerID == review.ReviewerID {
			return err
		}
		changed := assignment{ID: review.ID, MemberID: review.MemberID, ReviewerID: reviewerID, Kind: review.Kind, CycleID: cycle.ID, CycleName: cycle.Name}
		if err := changeReviewers(tx, actor, []assignment{changed}); err != nil {
			return err
		}
		return publishManagerReview(tx, review)
	})
}

// ReassignOpenReviews gives the unsubmitted manager reviews of a deactivated reviewer, in open cycles, to each
// subject's manager, else to HR. Call it after the deactivation is written, with the organization locked.
func ReassignOpenReviews(tx *gorm.DB, actor auth.Actor, reviewerID uuid.UUID) error {
	drafts, err := scanAssignments(queryReviews(tx, actor).
		Where("reviews.reviewer_id = ? AND reviews.kind = 'manager' AND reviews.status = 'draft' AND review_cycles.status = 'open'", reviewerID))
	if err != nil || len(drafts) == 0 {
		return err
	}
	active, err := loadActiveMembers(tx, actor.OrgID)
	if err != nil {
		return err
	}
	changed := make([]assignment, 0, len(drafts))
	for _, draft := range drafts {
		_, isSubjectActive := active.byID[draft.MemberID]
		if successorID, isFound := active.findReviewer(draft.MemberID); isSubjectActive && isFound {
			draft.ReviewerID = successorID
			changed = append(changed, draft)
		}
	}
	return changeReviewers(tx, actor, changed)
}

// requireReassignmentRights admits HR, except to a manager review of themselves. Anyone else
// learns that the review exists only if they may read it.
func requireReassignmentRights(tx *gorm.DB, actor auth.Actor, review model.Review) error {
	if actor.IsHR() && review.MemberID != actor.MemberID {
		return nil
	}
	if _, err := loadReview(tx, actor, review.ID); err != nil {
		return err
	}
	return apperror.Forbidden("only HR reassigns a review, and never one of themselves")
}

func checkReassignment(tx *gorm.DB, actor auth.Actor, cycle model.ReviewCycle, review model.Review, reviewerID uuid.UUID) error {
	if review.Kind == model.ReviewKindSelf {
		return errSelfReviewNotReassignable
	}
	isReviewOpen, err := database.Exists(queryReviews(tx, actor).Where(isOpen+" AND reviews.id = ?", review.ID))
	if err != nil {
		return err
	}
	if err := requireEditable(cycle.Status, review.Status, isReviewOpen); err != nil {
		return err
	}
	reviewer, err := database.FetchMember(tx, actor.OrgID, reviewerID)
	switch {
	case err != nil:
		return err
	case reviewer.ID == review.MemberID:
		return errReviewerIsSubject
	case reviewer.Status != model.MemberStatusActive:
		return errReviewerNotActive
	default:
		return nil
	}
}

func changeReviewers(tx *gorm.DB, actor auth.Actor, assignments []assignment) error {
	encoded, err := json.Marshal(assignments)
	if err != nil {
		return err
	}
	if err := tx.Exec(changeReviewersStatement, actor.Now, string(encoded)).Error; err != nil {
		return err
	}
	return announceAssignments(tx, actor, assignments)
}
