package onboarding_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestChecklistKeepsTheOrderOfItsTemplates(t *testing.T) {
	f := newFixture(t)

	f.assignTemplate(f.createTemplate(buildStep("Get a badge", "employee", 0)), f.newHire.MemberID).RequireSuccess()

	assert.Equal(t, []string{newHireStep, hrStep, managerStep, "Get a badge"}, listTitles(f.listChecklist()))
}

func TestDueDatesCountFromTheHireDate(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "2027-03-03", f.getItem(hrStep).DueDate.String())
	assert.Equal(t, "2027-03-15", f.getItem(managerStep).DueDate.String())
}

func TestDueDatesFollowAChangedHireDate(t *testing.T) {
	f := newFixture(t)

	f.UpdateMember(f.newHire, apitest.JSON{"hireDate": "2027-04-01"})

	assert.Equal(t, "2027-04-08", f.getItem(managerStep).DueDate.String())
}

func TestAssigningAgainAfterAnEditAddsNothing(t *testing.T) {
	f := newFixture(t)
	f.template.Steps = append(f.template.Steps, f.template.Steps[0])
	f.hr.Put(f.templatePath, f.template).RequireSuccess()

	f.assignTemplate(f.template, f.newHire.MemberID).RequireStatus(204)

	assert.Len(t, f.listChecklist(), 3)
	assert.Len(t, f.newHire.ListNotifications("checklistAssigned"), 1)
}

func TestConcurrentAssignmentsAddOneChecklist(t *testing.T) {
	f := newFixture(t)
	employee := f.AddEmployee()
	sendAssignment := func() *apitest.Response { return f.assignTemplate(f.template, employee.MemberID) }

	responses := f.RunRace("onboarding_items", sendAssignment, sendAssignment)

	assert.Equal(t, []int{204, 204}, apitest.SortedStatuses(responses))
	assert.Len(t, apitest.Get[openapi.OnboardingItemList](employee, "/onboarding-items").Items, 3)
}

func TestInvitedPersonCanBeGivenAChecklist(t *testing.T) {
	f := newFixture(t)
	invited := apitest.Post[openapi.Member](f.hr, "/invites", apitest.JSON{"email": "oskar@example.com"})

	f.assignTemplate(f.template, invited.ID).RequireSuccess()

	assert.Len(t, listProgress(f.hr), 2)
}

func TestDeactivatedMemberCannotBeGivenAChecklist(t *testing.T) {
	f := newFixture(t)
	f.Deactivate(f.manager)

	f.assignTemplate(f.template, f.manager.MemberID).RequireCode(422, "new_hire_deactivated")
}

func TestMemberOfAnotherOrganizationCannotBeGivenAChecklist(t *testing.T) {
	f := newFixture(t)

	f.assignTemplate(f.template, f.AddOrganization(apitest.OrganizationOptions{}).Owner.MemberID).RequireStatus(404)
}

func TestAssignmentNotifiesEachOwnerOfTheirSteps(t *testing.T) {
	f := newFixture(t)
	getLatestBody := func(client *apitest.Client) string {
		return apitest.Get[openapi.NotificationList](client, "/notifications").Items[0].Body
	}

	assert.Equal(t, "“First weeks” has 1 step for you.", getLatestBody(f.newHire))
	assert.Equal(t, "You have 1 step in the onboarding of Noor Haddad.", getLatestBody(f.manager))
	assert.Equal(t, "You have 1 step in the onboarding of Noor Haddad.", getLatestBody(f.hr))
}

func TestHRIsNotifiedOfTheStepsOfAMissingManager(t *testing.T) {
	f := newFixture(t)

	f.assignTemplate(f.template, f.AddEmployee().MemberID).RequireSuccess()

	assert.EqualValues(t, 2, f.hr.ListNotifications("onboardingStepsAssigned")[1].Params["count"])
}

func TestHRDeletesAChecklist(t *testing.T) {
	f := newFixture(t)

	f.hr.Delete(f.getProgressPath()).RequireStatus(204)

	assert.Empty(t, f.listChecklist())
}

func TestManagerCannotDeleteAChecklist(t *testing.T) {
	f := newFixture(t)

	f.manager.Delete(f.getProgressPath()).RequireStatus(403)
}

func TestChecklistIsNotFoundForUnrelatedMembers(t *testing.T) {
	f := newFixture(t)

	for _, client := range []*apitest.Client{f.AddEmployee(), f.AddManager(), f.AddOrganization(apitest.OrganizationOptions{}).Owner} {
		client.Get(f.getChecklistPath()).RequireStatus(404)
		client.Get(f.getProgressPath()).RequireStatus(404)
		client.Delete(f.getProgressPath()).RequireStatus(404)
		f.setDone(client, managerStep, true).RequireStatus(404)
	}
}
