package approval

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/i18n"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// Notification types.
const (
	notificationRequested = "approvalRequested"
	notificationWaiting   = "approvalWaiting"
	notificationApproved  = "requestApproved"
	notificationRejected  = "requestRejected"
)

// routeChange is a pending approval with its new route. previous is zero for a new step.
type routeChange struct {
	approval model.Approval
	previous route
}

// announceRoutes notifies the approvers whom each change added, and HR of each step that became unattended.
func announceRoutes(tx *gorm.DB, actor auth.Actor, changes ...routeChange) error {
	approvalIDs := make([]uuid.UUID, len(changes))
	events := make([]live.Event, len(changes))
	previousByID := make(map[uuid.UUID]route, len(changes))
	for index, change := range changes {
		approvalIDs[index] = change.approval.ID
		events[index] = newLiveEvent(change.approval, change.previous)
		previousByID[change.approval.ID] = change.previous
	}
	approvals, err := loadApprovals(tx, approvalIDs...)
	if err != nil {
		return err
	}
	var requests, warnings []notification.Message
	for _, approval := range approvals {
		current, previous := getRoute(approval.Approval), previousByID[approval.ID]
		requests = append(requests, newDecisionRequest(approval, previous))
		if current.isUnattended && current != previous {
			warnings = append(warnings, newUnattendedWarning(approval))
		}
	}
	if err := notification.Send(tx, actor, requests...); err != nil {
		return err
	}
	// The warning is not news of the actor's own action: the HR member who approved the absence needs it too.
	system := actor
	system.MemberID, system.DisplayName = uuid.Nil, ""
	if err := notification.Send(tx, system, warnings...); err != nil {
		return err
	}
	return live.Publish(tx, events...)
}

func newDecisionRequest(approval Approval, previous route) notification.Message {
	current := getRoute(approval.Approval)
	message := newMessage(notificationRequested, approval)
	message.RecipientIDs = []uuid.UUID{current.approverID}
	message.ExcludedIDs = []uuid.UUID{previous.approverID}
	if current.approverID != approval.RequesterID {
		message.ExcludedIDs = append(message.ExcludedIDs, approval.RequesterID)
	}
	if current.role != previous.role {
		message.RecipientRoles = listHolderRoles(current.role)
	}
	return message
}

func newUnattendedWarning(approval Approval) notification.Message {
	message := newMessage(notificationWaiting, approval)
	message.RecipientRoles = notification.HRRoles
	message.ExcludedIDs = []uuid.UUID{valueOrZero(approval.ApproverID)}
	return message
}

// notifyRequester tells the requester how the round ended.
func notifyRequester(tx *gorm.DB, actor auth.Actor, approval Approval) error {
	messageType := notificationApproved
	if approval.Decision == model.DecisionRejected {
		messageType = notificationRejected
	}
	message := newMessage(messageType, approval)
	message.RecipientIDs = []uuid.UUID{approval.RequesterID}
	return notification.Send(tx, actor, message)
}

// newMessage leaves out Summary.Title and the comment, since they hold a leave type and a reason.
func newMessage(messageType string, approval Approval) notification.Message {
	summary := approval.Summary
	params := i18n.Params{"requestType": string(approval.SubjectType), "startDate": summary.StartDate, "endDate": summary.EndDate}
	if summary.Amount != nil {
		params["amount"], params["currency"] = *summary.Amount, valueOrZero(summary.Currency)
	}
	if summary.Minutes != nil {
		params["minutes"] = *summary.Minutes
	}
	return notification.Message{
		Type:          messageType,
		Category:      model.NotificationCategoryRequests,
		SubjectType:   approval.SubjectType,
		SubjectID:     approval.SubjectID,
		Params:        params,
		AboutMemberID: approval.RequesterID,
		SendsEmail:    true,
	}
}

// newLiveEvent also reaches the approvers of previous, whose inbox loses the step.
func newLiveEvent(approval model.Approval, previous route) live.Event {
	audience := addApprovers(live.RecordReaders(approval.RequesterID), getRoute(approval))
	return live.Event{
		OrgID:       approval.OrgID,
		SubjectType: model.SubjectTypeApproval,
		SubjectID:   approval.ID,
		Audience:    addApprovers(audience, previous),
	}
}
