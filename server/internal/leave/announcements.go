package leave

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/i18n"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// newRequestMessage returns a notification about request. It carries the dates but neither type nor reason.
func newRequestMessage(messageType string, request model.LeaveRequest, recipientIDs ...uuid.UUID) notification.Message {
	return notification.Message{
		Type:          messageType,
		Category:      model.NotificationCategoryRequests,
		SubjectType:   model.SubjectTypeLeave,
		SubjectID:     request.ID,
		AboutMemberID: request.MemberID,
		Params:        i18n.Params{"startDate": request.StartDate, "endDate": request.EndDate, "count": request.Days},
		RecipientIDs:  recipientIDs,
	}
}

// newManagerMessage is newRequestMessage for the member's manager, or for HR when the manager is missing.
func newManagerMessage(db *gorm.DB, messageType string, request model.LeaveRequest) (notification.Message, error) {
	var managerIDs []uuid.UUID
	err := db.Model(&model.Member{}).
		Where("status = ? AND id = (SELECT manager_id FROM members WHERE id = ?)", model.MemberStatusActive, request.MemberID).
		Pluck("id", &managerIDs).Error
	message := newRequestMessage(messageType, request, managerIDs...)
	if len(managerIDs) == 0 {
		message.RecipientRoles, message.ExcludedIDs = notification.HRRoles, []uuid.UUID{request.MemberID}
	}
	return message, err
}

// publishRequest tells the readers of a request that it changed.
func publishRequest(tx *gorm.DB, request model.LeaveRequest) error {
	readers, err := approval.LoadReaders(tx, request.MemberID, request.ID)
	if err != nil {
		return err
	}
	return live.Publish(tx, live.Event{OrgID: request.OrgID, SubjectType: model.SubjectTypeLeave, SubjectID: request.ID, Audience: readers})
}

// publishAbsence tells every colleague that a member's approved leave changed. It names no request.
func publishAbsence(tx *gorm.DB, request model.LeaveRequest) error {
	return live.Publish(tx, live.Event{OrgID: request.OrgID, SubjectType: model.SubjectTypeAbsence, SubjectID: request.MemberID, Audience: live.Everyone()})
}
