package member_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func listAuditActions(org *apitest.Organization, client *apitest.Client) []string {
	actions := []string{}
	for _, entry := range apitest.Get[openapi.AuditEntryList](org.Owner, "/audit-entries?memberId="+client.MemberID.String()).Items {
		actions = append(actions, entry.Action)
	}
	return actions
}

func TestUpdateSavesWholeRecord(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()

	actual := apitest.Put[openapi.Member](org.AddHR(), formatMemberPath(employee), apitest.JSON{
		"displayName": "Ana", "role": "manager", "managerId": org.Owner.MemberID, "team": "Ops", "hireDate": "2020-02-29",
	})

	assert.Equal(t, "Ana", actual.DisplayName)
	assert.Equal(t, openapi.RoleManager, actual.Role)
	assert.Equal(t, &org.Owner.Name, actual.ManagerName)
	assert.Equal(t, new("Ops"), actual.Team)
	assert.Equal(t, "2020-02-29", actual.HireDate.String())
}

func TestUpdateClearsOmittedManagerAndTeam(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddMember(apitest.MemberOptions{Manager: org.Owner, Team: "Ops"})

	actual := apitest.Put[openapi.Member](org.Owner, formatMemberPath(employee), apitest.JSON{"displayName": "Ana", "role": "employee"})

	assert.Nil(t, actual.ManagerID)
	assert.Nil(t, actual.Team)
}

func TestStaleUpdateIsConflict(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	loaded := apitest.Get[apitest.JSON](org.Owner, formatMemberPath(employee))
	org.UpdateMember(employee, apitest.JSON{"team": "Ops"})

	org.Owner.Put(formatMemberPath(employee), loaded).RequireCode(409, "stale_record")
}

func TestManagerCannotUpdateReport(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()

	manager.UpdateMember(org.AddReport(manager).MemberID, apitest.JSON{"team": "Ops"}).RequireStatus(403)
}

func TestRoleChangeAppliesToExistingToken(t *testing.T) {
	org := apitest.NewOrganization(t)
	hr := org.AddHR()

	org.UpdateMember(hr, apitest.JSON{"role": "employee"})

	hr.Get("/invites/unsent").RequireStatus(403)
}

func TestRoleAndManagerChangesAreAuditedButNotTeamChanges(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()

	org.UpdateMember(employee, apitest.JSON{"role": "manager", "managerId": org.Owner.MemberID})
	org.UpdateMember(employee, apitest.JSON{"team": "Ops"})

	assert.ElementsMatch(t, []string{"roleChanged", "managerChanged"}, listAuditActions(org, employee))
}

func TestHRCannotGrantOrRemoveOwnerRole(t *testing.T) {
	org := apitest.NewOrganization(t)
	hr, secondOwner := org.AddHR(), org.AddMember(apitest.MemberOptions{Role: model.RoleOwner})

	hr.UpdateMember(hr.MemberID, apitest.JSON{"role": "owner"}).RequireStatus(403)
	hr.UpdateMember(secondOwner.MemberID, apitest.JSON{"role": "employee"}).RequireStatus(403)
}

func TestInvitedOwnerDoesNotReplaceLastActiveOwner(t *testing.T) {
	org := apitest.NewOrganization(t)
	org.Owner.Post("/invites", apitest.JSON{"email": anaEmail, "role": "owner"}).RequireSuccess()

	org.Owner.UpdateMember(org.Owner.MemberID, apitest.JSON{"role": "hr"}).RequireCode(422, "last_owner")
}

func TestTwoOwnersDemotingEachOtherLeaveOne(t *testing.T) {
	org := apitest.NewOrganization(t)
	secondOwner := org.AddMember(apitest.MemberOptions{Role: model.RoleOwner})
	demotion := apitest.JSON{"displayName": "Demoted", "role": "hr"}

	org.RunRace("members",
		func() *apitest.Response { return org.Owner.Put(formatMemberPath(secondOwner), demotion) },
		func() *apitest.Response { return secondOwner.Put(formatMemberPath(org.Owner), demotion) })

	assert.Len(t, listNames(org.Owner, "role=owner"), 1)
}

func TestManagerChainCannotFormCycle(t *testing.T) {
	org := apitest.NewOrganization(t)
	top := org.AddManager()
	middle := org.AddReport(top)

	for _, manager := range []*apitest.Client{top, middle, org.AddReport(middle)} {
		org.Owner.UpdateMember(top.MemberID, apitest.JSON{"managerId": manager.MemberID}).RequireFieldError("managerId", "manager_cycle")
	}
}

func TestConcurrentUpdatesCannotFormCycle(t *testing.T) {
	org := apitest.NewOrganization(t)
	first, second := org.AddEmployee(), org.AddEmployee()

	responses := org.RunRace("members",
		func() *apitest.Response {
			return org.Owner.UpdateMember(first.MemberID, apitest.JSON{"managerId": second.MemberID})
		},
		func() *apitest.Response {
			return org.Owner.UpdateMember(second.MemberID, apitest.JSON{"managerId": first.MemberID})
		})

	assert.Equal(t, []int{200, 422}, apitest.SortedStatuses(responses))
}

func TestManagerFromAnotherOrganizationIsNotFound(t *testing.T) {
	org := apitest.NewOrganization(t)
	otherOwnerID := org.AddOrganization(apitest.OrganizationOptions{}).Owner.MemberID

	org.Owner.UpdateMember(org.Owner.MemberID, apitest.JSON{"managerId": otherOwnerID}).RequireStatus(404)
	org.Owner.Post("/invites", apitest.JSON{"email": anaEmail, "managerId": otherOwnerID}).RequireStatus(404)
}

func TestDeactivatedManagerCanBeKeptButNotChosen(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	report := org.AddReport(manager)
	org.Deactivate(manager)

	org.Owner.UpdateMember(report.MemberID, apitest.JSON{"team": "Ops"}).RequireStatus(200)
	org.Owner.UpdateMember(org.Owner.MemberID, apitest.JSON{"managerId": manager.MemberID}).RequireFieldError("managerId", "manager_deactivated")
}
