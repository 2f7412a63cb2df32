package automation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

const uniqueRuleConstraint = "automation_rules_unique"

// maxRuleCount lets the list of rules fit one page of the default size.
const maxRuleCount = 50

var (
	errDuplicateRule = apperror.Conflict("duplicate_rule", "another rule has the same trigger, action and target")
	errTooManyRules  = apperror.Refused("rule_limit_reached", "the organization has maxCount rules").
				WithParams(apperror.Params{"maxCount": maxRuleCount})
)

// Rule is an automation rule. TemplateName is nil unless the rule assigns a checklist.
type Rule struct {
	model.AutomationRule
	TemplateName *string
}

// RuleInput is the editable part of a rule.
type RuleInput struct {
	Trigger model.Trigger
	Action  model.Action
	Target  string
	Enabled bool
}

// CreateDefaultRules gives the actor's new organization the rule that notifies the assignee of an overdue task.
func CreateDefaultRules(tx *gorm.DB, actor auth.Actor) error {
	_, err := upsertRule(tx, actor, RuleInput{Trigger: model.TriggerTaskOverdue, Action: model.ActionNotify, Target: targetMember, Enabled: true})
	return err
}

// ListRules returns the organization's rules, oldest first.
func (s *Service) ListRules(ctx context.Context, actor auth.Actor) ([]Rule, error) {
	if err := actor.RequireHR(); err != nil {
		return nil, err
	}
	var rules []Rule
	err := selectRules(s.db.WithContext(ctx), actor).Order("automation_rules.created_at, automation_rules.id").Find(&rules).Error
	return rules, err
}

// CreateRule stores a rule. If an equal one exists, that one takes input.Enabled and is returned.
func (s *Service) CreateRule(ctx context.Context, actor auth.Actor, input RuleInput) (Rule, error) {
	if err := actor.RequireHR(); err != nil {
		return Rule{}, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Rule, error) {
		ruleID, err := upsertRule(tx, actor, input)
		if err != nil {
			return Rule{}, err
		}
		// The count follows the upsert, which adds no row for an equal rule.
		var ruleCount int64
		if err := tx.Model(&model.AutomationRule{}).Where("org_id = ?", actor.OrgID).Count(&ruleCount).Error; err != nil {
			return Rule{}, err
		}
		if ruleCount > maxRuleCount {
			return Rule{}, errTooManyRules
		}
		if err := publishRule(tx, actor, ruleID); err != nil {
			return Rule{}, err
		}
		return fetchRule(tx, actor, ruleID)
	})
}

// UpdateRule replaces a rule.
func (s *Service) UpdateRule(ctx context.Context, actor auth.Actor, ruleID uuid.UUID, input RuleInput) (Rule, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Rule, error) {
		if _, err := fetchRule(tx, actor, ruleID); err != nil {
			return Rule{}, err
		}
		rule, err := buildRule(tx, actor, ruleID, input)
		if err != nil {
			return Rule{}, err
		}
		err = tx.Select("trigger", "action", "target", "enabled", "updated_at").Updates(&rule).Error
		if database.ViolatesConstraint(err, uniqueRuleConstraint) {
			return Rule{}, errDuplicateRule
		}
		if err != nil {
			return Rule{}, err
		}
		if err := publishRule(tx, actor, ruleID); err != nil {
			return Rule{}, err
		}
		return fetchRule(tx, actor, ruleID)
	})
}

// DeleteRule deletes a rule.
func (s *Service) DeleteRule(ctx context.Context, actor auth.Actor, ruleID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		rule, err := fetchRule(tx, actor, ruleID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&rule.AutomationRule).Error; err != nil {
			return err
		}
		return publishRule(tx, actor, ruleID)
	})
}

func buildRule(tx *gorm.DB, actor auth.Actor, ruleID uuid.UUID, input RuleInput) (model.AutomationRule, error) {
	target, err := normalizeTarget(tx, actor, input)
	return model.AutomationRule{
		ID:        ruleID,
		OrgID:     actor.OrgID,
		Trigger:   input.Trigger,
		Action:    input.Action,
		Target:    target,
		Enabled:   input.Enabled,
		CreatedAt: actor.Now,
		UpdatedAt: actor.Now,
	}, err
}

func upsertRule(tx *gorm.DB, actor auth.Actor, input RuleInput) (uuid.UUID, error) {
	rule, err := buildRule(tx, actor, model.NewID(), input)
	if err != nil {
		return uuid.Nil, err
	}
	err = tx.Clauses(
		clause.OnConflict{OnConstraint: uniqueRuleConstraint, DoUpdates: clause.AssignmentColumns([]string{"enabled", "updated_at"})},
		clause.Returning{Columns: []clause.Column{{Name: "id"}}},
	).Create(&rule).Error
	return rule.ID, err
}

// fetchRule answers 404 to everyone but HR, who alone may read rules.
func fetchRule(db *gorm.DB, actor auth.Actor, ruleID uuid.UUID) (Rule, error) {
	if !actor.IsHR() {
		return Rule{}, apperror.NotFound("rule")
	}
	return database.FetchOne[Rule](selectRules(db, actor).Where("automation_rules.id = ?", ruleID), "rule")
}

func selectRules(db *gorm.DB, actor auth.Actor) *gorm.DB {
	return db.Table("automation_rules").
		Select("automation_rules.*, onboarding_templates.name AS template_name").
		Joins("LEFT JOIN onboarding_templates ON onboarding_templates.id = automation_rules.template_id").
		Where("automation_rules.org_id = ?", actor.OrgID)
}

func publishRule(tx *gorm.DB, actor auth.Actor, ruleID uuid.UUID) error {
	return live.Publish(tx, live.Event{OrgID: actor.OrgID, SubjectType: model.SubjectTypeAutomationRule, SubjectID: ruleID, Audience: live.HR()})
}
