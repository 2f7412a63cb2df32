package onboarding

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// notifyStepOwners sends each owner one notification with the number of steps that template gave them.
func notifyStepOwners(tx *gorm.DB, actor auth.Actor, template model.OnboardingTemplate, newHire model.Member) error {
	ownerIDsByRole, err := loadOwnerIDs(tx, newHire)
	if err != nil {
		return err
	}
	stepCounts := map[uuid.UUID]int{}
	for _, step := range template.Steps {
		for _, ownerID := range ownerIDsByRole[step.OwnerRole] {
			stepCounts[ownerID]++
		}
	}
	var messages []notification.Message
	for ownerID, stepCount := range stepCounts {
		message := newMessage("onboardingStepsAssigned", newHire)
		if ownerID == newHire.ID {
			message.Type = "checklistAssigned"
		}
		message.Params = i18n.Params{"count": stepCount, "templateName": template.Name}
		message.RecipientIDs = []uuid.UUID{ownerID}
		messages = append(messages, message)
	}
	return notification.Send(tx, actor, messages...)
}

// loadOwnerIDs returns the members who do newHire's steps of each owner role.
func loadOwnerIDs(tx *gorm.DB, newHire model.Member) (map[model.Role][]uuid.UUID, error) {
	hrIDs, err := notification.ListHRIDs(tx, newHire.OrgID)
	if err != nil {
		return nil, err
	}
	ownerIDs := map[model.Role][]uuid.UUID{model.RoleEmployee: {newHire.ID}, model.RoleManager: hrIDs, model.RoleHR: hrIDs}
	if newHire.ManagerID == nil {
		return ownerIDs, nil
	}
	manager, err := database.FetchMember(tx, newHire.OrgID, *newHire.ManagerID)
	if manager.Status == model.MemberStatusActive {
		ownerIDs[model.RoleManager] = []uuid.UUID{manager.ID}
	}
	return ownerIDs, err
}

// notifyIfFinished tells the manager and HR when newHire has no open step.
func notifyIfFinished(tx *gorm.DB, actor auth.Actor, newHire model.Member) error {
	hasOpenItems, err := database.Exists(tx.Model(&model.OnboardingItem{}).Where("member_id = ? AND done_at IS NULL", newHire.ID))
	if err != nil || hasOpenItems {
		return err
	}
	message := newMessage("onboardingFinished", newHire)
	message.RecipientRoles = notification.HRRoles
	if newHire.ManagerID != nil {
		message.RecipientIDs = []uuid.UUID{*newHire.ManagerID}
	}
	return notification.Send(tx, actor, message)
}

func newMessage(messageType string, newHire model.Member) notification.Message {
	return notification.Message{
		Type:          messageType,
		Category:      model.NotificationCategoryOnboarding,
		SubjectType:   model.SubjectTypeOnboarding,
		SubjectID:     newHire.ID,
		AboutMemberID: newHire.ID,
	}
}
