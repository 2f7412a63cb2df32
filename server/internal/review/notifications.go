package review

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/i18n"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/notification"
)

const (
	typeSelfRequested    = "selfReviewRequested"
	typeManagerRequested = "managerReviewRequested"
	typeReminder         = "reviewReminder"
	typeSelfSubmitted    = "selfReviewSubmitted"
	typeShared           = "reviewShared"
)

// announceAssignments tells reviewers about the reviews that they have been given.
func announceAssignments(tx *gorm.DB, actor auth.Actor, assignments []assignment) error {
	byKind := map[model.ReviewKind][]assignment{}
	for _, assigned := range assignments {
		byKind[assigned.Kind] = append(byKind[assigned.Kind], assigned)
	}
	messages := append(
		buildReviewerMessages(typeSelfRequested, byKind[model.ReviewKindSelf]),
		buildReviewerMessages(typeManagerRequested, byKind[model.ReviewKindManager])...)
	if err := notification.Send(tx, actor, messages...); err != nil {
		return err
	}
	return publishToReviewers(tx, actor, assignments)
}

// announceSubmission tells only those who may read the submitted review.
func announceSubmission(tx *gorm.DB, actor auth.Actor, review Review) error {
	submitted := assignment{ID: review.ID, MemberID: review.MemberID, Kind: review.Kind, Status: review.Status, CycleName: review.CycleName}
	if review.Kind == model.ReviewKindManager {
		if err := notifyShared(tx, actor, submitted); err != nil {
			return err
		}
		return publishManagerReview(tx, review.Review)
	}
	var reviewerIDs []uuid.UUID
	err := tx.Model(&model.Review{}).Where("cycle_id = ? AND member_id = ? AND kind = ?", review.CycleID, review.MemberID, model.ReviewKindManager).
		Pluck("reviewer_id", &reviewerIDs).Error
	if err != nil {
		return err
	}
	if err := notification.Send(tx, actor, newMessage(typeSelfSubmitted, submitted, reviewerIDs...)); err != nil {
		return err
	}
	return live.Publish(tx, newReviewEvent(actor.OrgID, review.ID, live.RecordReaders(review.MemberID).WithMembers(reviewerIDs...)))
}

// notifyShared tells the subject of each shared manager review among assignments.
func notifyShared(tx *gorm.DB, actor auth.Actor, assignments ...assignment) error {
	var messages []notification.Message
	for _, assigned := range assignments {
		if assigned.Kind == model.ReviewKindManager && assigned.Status == model.ReviewStatusShared {
			messages = append(messages, newMessage(typeShared, assigned, assigned.MemberID))
		}
	}
	return notification.Send(tx, actor, messages...)
}

// buildReviewerMessages returns one message per reviewer and cycle, which counts their reviews and opens the first.
func buildReviewerMessages(messageType string, assignments []assignment) []notification.Message {
	groups := groupByReviewer(assignments)
	messages := make([]notification.Message, len(groups))
	for index, group := range groups {
		messages[index] = newMessage(messageType, group[0], group[0].ReviewerID)
		messages[index].Params["count"] = len(group)
	}
	return messages
}

// groupByReviewer splits assignments by reviewer and cycle, and keeps their order.
func groupByReviewer(assignments []assignment) [][]assignment {
	type groupKey struct{ reviewerID, cycleID uuid.UUID }
	var groups [][]assignment
	indexByKey := map[groupKey]int{}
	for _, assigned := range assignments {
		key := groupKey{assigned.ReviewerID, assigned.CycleID}
		if index, isKnown := indexByKey[key]; isKnown {
			groups[index] = append(groups[index], assigned)
			continue
		}
		indexByKey[key] = len(groups)
		groups = append(groups, []assignment{assigned})
	}
	return groups
}

func newMessage(messageType string, subject assignment, recipientIDs ...uuid.UUID) notification.Message {
	return notification.Message{
		Type:          messageType,
		Category:      model.NotificationCategoryReviews,
		SubjectType:   model.SubjectTypeReview,
		SubjectID:     subject.ID,
		Params:        i18n.Params{"cycleName": subject.CycleName},
		AboutMemberID: subject.MemberID,
		RecipientIDs:  recipientIDs,
	}
}
