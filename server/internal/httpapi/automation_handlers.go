package httpapi

import (
	"context"

	"crewline/internal/automation"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func (s *Server) ListAutomationRules(ctx context.Context, request openapi.ListAutomationRulesRequestObject) (openapi.ListAutomationRulesResponseObject, error) {
	rules, err := s.automations.ListRules(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	page, err := slicePage(rules, request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListAutomationRules200JSONResponse{Items: mapSlice(page.Items, toAutomationRuleResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateAutomationRule(ctx context.Context, request openapi.CreateAutomationRuleRequestObject) (openapi.CreateAutomationRuleResponseObject, error) {
	rule, err := s.automations.CreateRule(ctx, getActor(ctx), toAutomationRuleInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateAutomationRule201JSONResponse(toAutomationRuleResponse(rule)), nil
}

func (s *Server) UpdateAutomationRule(ctx context.Context, request openapi.UpdateAutomationRuleRequestObject) (openapi.UpdateAutomationRuleResponseObject, error) {
	rule, err := s.automations.UpdateRule(ctx, getActor(ctx), request.ID, toAutomationRuleInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateAutomationRule200JSONResponse(toAutomationRuleResponse(rule)), nil
}

func (s *Server) DeleteAutomationRule(ctx context.Context, request openapi.DeleteAutomationRuleRequestObject) (openapi.DeleteAutomationRuleResponseObject, error) {
	return openapi.DeleteAutomationRule204Response{}, s.automations.DeleteRule(ctx, getActor(ctx), request.ID)
}

func toAutomationRuleInput(body openapi.AutomationRuleInput) automation.RuleInput {
	return automation.RuleInput{
		Trigger: model.Trigger(body.Trigger),
		Action:  model.Action(body.Action),
		Target:  body.Target,
		Enabled: valueOr(body.Enabled, true),
	}
}

func toAutomationRuleResponse(rule automation.Rule) openapi.AutomationRule {
	return openapi.AutomationRule{
		ID:         rule.ID,
		OrgID:      rule.OrgID,
		Trigger:    openapi.AutomationTrigger(rule.Trigger),
		Action:     openapi.AutomationAction(rule.Action),
		Target:     rule.Target,
		TargetName: rule.TemplateName,
		Enabled:    rule.Enabled,
	}
}
