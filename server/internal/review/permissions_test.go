package review_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func TestOnlyItsAuthorReadsDraft(t *testing.T) {
	f := newFixture(t)
	f.runCycleAction("share")

	f.Owner.Get(f.selfPath).RequireStatus(404)
	f.manager.Get(f.selfPath).RequireStatus(404)
	f.Owner.Get(f.managerPath).RequireStatus(404)
	f.employee.Get(f.managerPath).RequireStatus(404)
}

func TestManagerAndHRReadSubmittedSelfReview(t *testing.T) {
	f := newFixture(t)

	submitReview(f.employee, f.selfPath)

	assert.Contains(t, listReviewPaths(f.manager, ""), f.selfPath)
	assert.Contains(t, listReviewPaths(f.Owner, ""), f.selfPath)
}

func TestHRReadsSubmittedManagerReviewOfOthers(t *testing.T) {
	f := newFixture(t)

	submitReview(f.manager, f.managerPath)

	f.Owner.Get(f.managerPath).RequireSuccess()
}

func TestNewManagerReadsSelfReviewButNotManagerReview(t *testing.T) {
	f := newFixture(t)
	submitReview(f.employee, f.selfPath)
	submitReview(f.manager, f.managerPath)
	f.runCycleAction("share")
	successor := f.AddEmployee()

	f.UpdateMember(f.employee, apitest.JSON{"managerId": successor.MemberID})

	assert.Equal(t, []string{f.selfPath}, listReviewPaths(successor, ""))
}

func TestUnrelatedMembersReadNoSharedReview(t *testing.T) {
	f := newFixture(t)
	submitReview(f.employee, f.selfPath)
	submitReview(f.manager, f.managerPath)
	f.runCycleAction("share")

	for _, client := range []*apitest.Client{f.AddManager(), f.AddOrganization(apitest.OrganizationOptions{}).Owner} {
		client.Get(f.selfPath).RequireStatus(404)
		client.Get(f.managerPath).RequireStatus(404)
		assert.Empty(t, listReviewPaths(client, ""))
	}
}

func TestReaderCannotChangeReview(t *testing.T) {
	f := newFixture(t)
	submitReview(f.employee, f.selfPath)

	f.Owner.Put(f.selfPath, completeDraft).RequireStatus(403)
	f.manager.Post(f.selfPath+"/submit", nil).RequireStatus(403)
}

func TestNoRoleReadsUnsharedManagerReviewOfThemselves(t *testing.T) {
	for _, role := range []model.Role{model.RoleEmployee, model.RoleManager, model.RoleHR, model.RoleOwner} {
		t.Run(string(role), func(t *testing.T) {
			f := newFixtureWithRole(t, role)
			submitReview(f.manager, f.managerPath)
			f.runCycleAction("close")

			f.employee.Get(f.managerPath).RequireStatus(404)
			f.employee.Put(f.managerPath, completeDraft).RequireStatus(404)
			f.employee.Post(f.managerPath+"/submit", nil).RequireStatus(404)
			assert.NotContains(t, listReviewPaths(f.employee, ""), f.managerPath)
			assert.NotContains(t, listReviewPaths(f.employee, "scope=own"), f.managerPath)
		})
	}
}

func TestCompletionHidesUnsharedManagerReviewOfCaller(t *testing.T) {
	f := newFixtureWithRole(t, model.RoleOwner)
	submitReview(f.manager, f.managerPath)

	own := f.listParticipants(f.employee, "")[f.employee.MemberID]

	assert.Nil(t, own.ManagerReviewID)
	assert.Nil(t, own.ManagerStatus)
	assert.Zero(t, apitest.Get[openapi.ReviewCycle](f.employee, f.cyclePath).ManagerSubmittedCount)
}

func TestSubjectCannotReassignTheirManagerReview(t *testing.T) {
	f := newFixtureWithRole(t, model.RoleOwner)

	f.employee.Post(f.managerPath+"/reassign", apitest.JSON{"reviewerId": f.employee.MemberID}).RequireStatus(404)
}

func TestSubjectGetsNoEventOfUnsharedManagerReview(t *testing.T) {
	f := newFixtureWithRole(t, model.RoleOwner)
	subjectEvents, hrEvents := f.employee.OpenEvents(), f.Owner.OpenEvents()

	submitted := submitReview(f.manager, f.managerPath)

	hrEvents.WaitFor(model.SubjectTypeReview, submitted.ID)
	assert.Empty(t, subjectEvents.Drain())
}

func TestOnlyHRListsAndCreatesCycles(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()

	manager.Get("/review-cycles").RequireStatus(403)
	manager.Post("/review-cycles", buildCycleInput(nil)).RequireStatus(403)
}

func TestCycleIsAbsentForAllButItsOrganizationsHR(t *testing.T) {
	f := newFixture(t)

	for _, client := range []*apitest.Client{f.manager, f.AddOrganization(apitest.OrganizationOptions{}).Owner} {
		client.Get(f.cyclePath).RequireStatus(404)
		client.Get(f.cyclePath + "/participants").RequireStatus(404)
		client.Put(f.cyclePath, buildCycleInput(nil)).RequireStatus(404)
		client.Delete(f.cyclePath).RequireStatus(404)
		for _, action := range []string{"/open", "/share", "/close", "/remind"} {
			client.Post(f.cyclePath+action, nil).RequireStatus(404)
		}
	}
}
