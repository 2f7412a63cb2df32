package automation

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/model"
	"crewline/internal/notification"
	"crewline/internal/onboarding"
)

// RunNewHireAdded runs the newHireAdded rules for the actor, who has just joined as newHire.
func RunNewHireAdded(tx *gorm.DB, actor auth.Actor, newHire model.Member) error {
	rules, err := loadEnabledRules(tx, actor, model.TriggerNewHireAdded)
	if err != nil || len(rules) == 0 {
		return err
	}
	if err := assignChecklists(tx, actor, rules, newHire.ID); err != nil {
		return err
	}
	return notification.Send(tx, actor, notification.Message{
		Type:           "newHireAdded",
		Category:       model.NotificationCategoryPeople,
		SubjectType:    model.SubjectTypeMember,
		SubjectID:      newHire.ID,
		Params:         i18n.Params{"hireDate": newHire.HireDate},
		AboutMemberID:  newHire.ID,
		RecipientIDs:   rules.selectIDs(targetManager, newHire.ManagerID),
		RecipientRoles: rules.selectRoles(),
	})
}

// assignChecklists acts as the system, because the new hire may not read templates and must be notified of their steps.
func assignChecklists(tx *gorm.DB, actor auth.Actor, rules ruleSet, memberID uuid.UUID) error {
	organization, err := database.FetchOrganization(tx, actor.OrgID)
	if err != nil {
		return err
	}
	systemActor := auth.NewSystemActor(organization, actor.Now)
	for _, rule := range rules {
		if rule.Action != model.ActionAssignChecklist {
			continue
		}
		templateID, err := uuid.Parse(rule.Target)
		if err != nil {
			return err
		}
		err = onboarding.AssignTemplate(tx, systemActor, templateID, memberID)
		// A template that was deleted after the rules were read must not fail the join.
		if err != nil && !apperror.HasKind(err, apperror.KindNotFound) {
			return err
		}
	}
	return nil
}
