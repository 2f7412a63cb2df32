package automation

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/model"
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

// notifyTargets lists whom each trigger can notify. The approval itself notifies a member
// of their approved leave, and joining is their own action.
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
