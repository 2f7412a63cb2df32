package automation

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/model"
	"crewline/internal/notification"
	"crewline/internal/onboarding"
)

// The targets of the notify action. targetMember is the assignee of a task, or the member whose timesheet is missing.
const (
	targetMember       = "member"
	targetManager      = "manager"
	targetProjectOwner = "projectOwner"
	targetHR           = "hr"

	targetMemberAlias = "assignee"
)

// notifyTargets lists whom each trigger can notify. A member hears of their approved leave
// from the approval itself, and joining is their own action.
var notifyTargets = map[model.Trigger][]string{
	model.TriggerTaskOverdue:      {targetMember, targetManager, targetProjectOwner, targetHR},
	model.TriggerLeaveApproved:    {targetManager, targetProjectOwner, targetHR},
	model.TriggerNewHireAdded:     {targetManager, targetHR},
	model.TriggerTimesheetMissing: {targetMember, targetManager, targetHR},
}

// normalizeTarget validates the combination in input and returns the stored form of its target.
func normalizeTarget(tx *gorm.DB, actor auth.Actor, input RuleInput) (string, error) {
	if input.Action == model.ActionAssignChecklist {
		return normalizeTemplateTarget(tx, actor, input)
	}
	target := input.Target
	if target == targetMemberAlias {
		target = targetMember
	}
	if !slices.Contains(notifyTargets[input.Trigger], target) {
		return "", apperror.InvalidField("target", apperror.FieldInvalid)
	}
	return target, nil
}

func normalizeTemplateTarget(tx *gorm.DB, actor auth.Actor, input RuleInput) (string, error) {
	if input.Trigger != model.TriggerNewHireAdded {
		return "", apperror.InvalidField("action", apperror.FieldInvalid)
	}
	templateID, err := uuid.Parse(input.Target)
	if err != nil {
		return "", apperror.InvalidField("target", apperror.FieldInvalid)
	}
	template, err := onboarding.LockTemplate(tx, actor, templateID)
	return template.ID.String(), err
}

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
