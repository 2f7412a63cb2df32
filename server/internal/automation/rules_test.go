package automation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestNewOrganizationNotifiesTheAssigneeOfAnOverdueTask(t *testing.T) {
	f := newFixture(t)

	actual := f.listRules()

	require.Len(t, actual, 1)
	expected := openapi.AutomationRule{ID: actual[0].ID, OrgID: f.ID, Trigger: "taskOverdue", Action: "notify", Target: "member", Enabled: true}
	assert.Equal(t, expected, actual[0])
}

func TestCreatingAnEqualRuleEnablesTheExistingOne(t *testing.T) {
	f := newFixture(t)
	expected := f.listRules()
	f.disableRule(expected[0])

	created := f.createRule("taskOverdue", "notify", "assignee")

	assert.Equal(t, expected[0], created)
	assert.Equal(t, expected, f.listRules())
}

func TestEditThatDuplicatesARuleIsRefused(t *testing.T) {
	f := newFixture(t)
	rule := f.createRule("taskOverdue", "notify", "hr")

	f.hr.Put(formatRulePath(rule), buildRuleBody("taskOverdue", "notify", "member")).RequireCode(409, "duplicate_rule")
}

func TestUnsupportedCombinationsAreRefused(t *testing.T) {
	f := newFixture(t)
	templateID := createTemplate(f.hr)
	testCases := []struct{ trigger, action, target, expectedField string }{
		{"taskOverdue", "assignChecklist", templateID, "action"},
		{"timesheetMissing", "notify", "projectOwner", "target"},
		{"newHireAdded", "notify", templateID, "target"},
		{"newHireAdded", "assignChecklist", "hr", "target"},
	}

	for _, testCase := range testCases {
		response := f.hr.Post("/automation-rules", buildRuleBody(testCase.trigger, testCase.action, testCase.target))
		response.RequireFieldError(testCase.expectedField, "invalid")
	}
}

func TestRuleCannotAssignAnotherOrganizationsTemplate(t *testing.T) {
	f := newFixture(t)
	templateID := createTemplate(f.AddOrganization(apitest.OrganizationOptions{}).Owner)

	f.hr.Post("/automation-rules", buildRuleBody("newHireAdded", "assignChecklist", templateID)).RequireStatus(404)
}

func TestChecklistRuleNamesItsTemplate(t *testing.T) {
	f := newFixture(t)

	actual := f.createRule("newHireAdded", "assignChecklist", createTemplate(f.hr))

	assert.Equal(t, new("First weeks"), actual.TargetName)
}

func TestDeletingATemplateDeletesItsRule(t *testing.T) {
	f := newFixture(t)
	expected := f.listRules()
	rule := f.createRule("newHireAdded", "assignChecklist", createTemplate(f.hr))

	f.hr.Delete("/onboarding-templates/" + rule.Target).RequireSuccess()

	assert.Equal(t, expected, f.listRules())
}

func TestHRDeletesARule(t *testing.T) {
	f := newFixture(t)

	f.hr.Delete(formatRulePath(f.listRules()[0])).RequireStatus(204)

	assert.Empty(t, f.listRules())
}

func TestOnlyHRListsAndCreatesRules(t *testing.T) {
	f := newFixture(t)

	f.manager.Get("/automation-rules").RequireStatus(403)
	f.manager.Post("/automation-rules", buildRuleBody("taskOverdue", "notify", "hr")).RequireStatus(403)
}

func TestRuleIsNotFoundOutsideItsHR(t *testing.T) {
	f := newFixture(t)
	rule := f.listRules()[0]

	for _, client := range []*apitest.Client{f.manager, f.AddOrganization(apitest.OrganizationOptions{}).Owner} {
		client.Put(formatRulePath(rule), rule).RequireStatus(404)
		client.Delete(formatRulePath(rule)).RequireStatus(404)
	}
}
