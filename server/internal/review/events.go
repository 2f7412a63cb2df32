package review

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/notification"
)

func publishCycle(tx *gorm.DB, eventType live.Type, cycle model.ReviewCycle) error {
	return live.Publish(tx, live.Event{
		OrgID: cycle.OrgID, Type: eventType, SubjectType: model.SubjectTypeReviewCycle, SubjectID: cycle.ID, Audience: live.HR(),
	})
}

// publishToReviewers sends each reviewer one event, about a review of their own, since only HR reads the cycle.
// Every participant is the reviewer of a self-review.
func publishToReviewers(tx *gorm.DB, actor auth.Actor, assignments []assignment) error {
	groups := groupByReviewer(assignments)
	events := make([]live.Event, len(groups))
	for index, group := range groups {
		events[index] = newReviewEvent(actor.OrgID, group[0].ID, live.Members(group[0].ReviewerID))
	}
	return live.Publish(tx, events...)
}

// publishManagerReview announces a manager review to its reviewer and HR, and to its subject only once it is shared.
// It names HR's members one by one, because the subject may hold that role.
func publishManagerReview(tx *gorm.DB, review model.Review) error {
	hrIDs, err := notification.ListHRIDs(tx, review.OrgID)
	if err != nil {
		return err
	}
	memberIDs := slices.DeleteFunc(hrIDs, func(hrID uuid.UUID) bool { return hrID == review.MemberID })
	memberIDs = append(memberIDs, review.ReviewerID)
	if review.Status == model.ReviewStatusShared {
		memberIDs = append(memberIDs, review.MemberID)
	}
	return live.Publish(tx, newReviewEvent(review.OrgID, review.ID, live.Members(memberIDs...)))
}

func newReviewEvent(orgID, reviewID uuid.UUID, audience live.Audience) live.Event {
	return live.Event{OrgID: orgID, SubjectType: model.SubjectTypeReview, SubjectID: reviewID, Audience: audience}
}
