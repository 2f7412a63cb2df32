package onboarding_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestUpdateStoresStepsInTheirNewOrder(t *testing.T) {
	f := newFixture(t)
	expected := []openapi.OnboardingStep{f.template.Steps[2], f.template.Steps[0]}

	f.hr.Put(f.templatePath, apitest.JSON{"name": "Short", "steps": expected}).RequireSuccess()

	assert.Equal(t, expected, apitest.Get[openapi.OnboardingTemplate](f.hr, f.templatePath).Steps)
}

func TestEditingATemplateLeavesAssignedChecklistsUnchanged(t *testing.T) {
	f := newFixture(t)
	expected := f.listChecklist()

	f.hr.Put(f.templatePath, buildTemplateBody(buildStep("Other", "hr", 0))).RequireSuccess()

	assert.Equal(t, expected, f.listChecklist())
}

func TestDeletingATemplateLeavesAssignedChecklistsUnchanged(t *testing.T) {
	f := newFixture(t)
	expected := f.listChecklist()

	f.hr.Delete(f.templatePath).RequireStatus(204)

	assert.Empty(t, apitest.Get[openapi.OnboardingTemplateList](f.hr, "/onboarding-templates").Items)
	assert.Equal(t, expected, f.listChecklist())
}

func TestStaleTemplateEditIsRefused(t *testing.T) {
	f := newFixture(t)
	f.Clock.Advance(time.Minute)
	f.Owner.Put(f.templatePath, f.template).RequireSuccess()

	f.hr.Put(f.templatePath, f.template).RequireCode(409, "stale_record")
}

func TestBlankStepTitleIsRefusedAtItsField(t *testing.T) {
	org := apitest.NewOrganization(t)

	response := org.Owner.Post("/onboarding-templates", buildTemplateBody(buildStep("First", "hr", 0), buildStep("  ", "hr", 0)))

	response.RequireFieldError("steps.1.title", "required")
}

func TestOnlyHRListsAndCreatesTemplates(t *testing.T) {
	f := newFixture(t)

	f.manager.Get("/onboarding-templates").RequireStatus(403)
	f.manager.Post("/onboarding-templates", f.template).RequireStatus(403)
}

func TestTemplateIsNotFoundOutsideItsHR(t *testing.T) {
	f := newFixture(t)

	for _, client := range []*apitest.Client{f.manager, f.AddOrganization(apitest.OrganizationOptions{}).Owner} {
		client.Get(f.templatePath).RequireStatus(404)
		client.Put(f.templatePath, f.template).RequireStatus(404)
		client.Post(f.templatePath+"/assign", apitest.JSON{"memberId": client.MemberID}).RequireStatus(404)
		client.Delete(f.templatePath).RequireStatus(404)
	}
}
