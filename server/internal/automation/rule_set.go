package automation

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// ruleSet holds the enabled rules of one trigger.
type ruleSet []model.AutomationRule

func loadEnabledRules(tx *gorm.DB, actor auth.Actor, trigger model.Trigger) (ruleSet, error) {
	var rules []model.AutomationRule
	err := tx.Where("org_id = ? AND trigger = ? AND enabled", actor.OrgID, trigger).Order("created_at, id").Find(&rules).Error
	return rules, err
}

func (rules ruleSet) notifies(target string) bool {
	return slices.ContainsFunc(rules, func(rule model.AutomationRule) bool { return rule.Target == target })
}

// selectIDs returns memberID as a list of recipients if it is set and a rule notifies target.
func (rules ruleSet) selectIDs(target string, memberID *uuid.UUID) []uuid.UUID {
	if memberID == nil || !rules.notifies(target) {
		return nil
	}
	return []uuid.UUID{*memberID}
}

// selectRoles returns the HR roles if a rule notifies HR.
func (rules ruleSet) selectRoles() []model.Role {
	if !rules.notifies(targetHR) {
		return nil
	}
	return notification.HRRoles
}
