package member_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func TestDeactivationEndsEmploymentOnOrganizationDate(t *testing.T) {
	org := apitest.NewServer(t).AddOrganization(apitest.OrganizationOptions{TimeZone: "Pacific/Honolulu"})

	actual := apitest.Post[openapi.Member](org.Owner, formatMemberPath(org.AddEmployee())+"/deactivate", nil)

	assert.Equal(t, openapi.MemberStatusDeactivated, actual.Status)
	assert.Equal(t, "2027-03-09", actual.EndDate.String())
}

func TestDeactivationEndsSessions(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()

	org.Deactivate(employee)

	employee.Get("/me").RequireStatus(401)
}

func TestRepeatedDeactivationChangesNothing(t *testing.T) {
	org := apitest.NewOrganization(t)
	path := formatMemberPath(org.AddEmployee()) + "/deactivate"
	expected := apitest.Post[openapi.Member](org.Owner, path, nil)

	org.Clock.SetDate("2027-04-01")

	assert.Equal(t, expected, apitest.Post[openapi.Member](org.Owner, path, nil))
}

func TestLastOwnerCannotBeDeactivated(t *testing.T) {
	owner := apitest.NewOrganization(t).Owner

	owner.Post(formatMemberPath(owner)+"/deactivate", nil).RequireCode(422, "last_owner")
}

func TestHRCannotDeactivateOwner(t *testing.T) {
	org := apitest.NewOrganization(t)
	secondOwner := org.AddMember(apitest.MemberOptions{Role: model.RoleOwner})

	org.AddHR().Post(formatMemberPath(secondOwner)+"/deactivate", nil).RequireStatus(403)
}

func TestDeactivatedMemberStopsBeingDelegate(t *testing.T) {
	org := apitest.NewOrganization(t)
	delegate := org.AddManager()
	org.Owner.Put("/me/delegate", apitest.JSON{"delegateId": delegate.MemberID}).RequireSuccess()

	org.Deactivate(delegate)

	assert.Nil(t, apitest.Get[openapi.Me](org.Owner, "/me").Member.DelegateID)
}

func TestHireDateCannotFollowEndDate(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	org.Deactivate(employee)

	org.Owner.UpdateMember(employee.MemberID, apitest.JSON{"hireDate": "2027-03-11"}).RequireFieldError("hireDate", "hire_date_after_end_date")
}

// addReactivatedEmployee returns an employee with the token from before their deactivation.
func addReactivatedEmployee(org *apitest.Organization) *apitest.Client {
	employee := org.AddEmployee()
	org.Deactivate(employee)
	org.Owner.Post(formatMemberPath(employee)+"/reactivate", nil).RequireSuccess()
	return employee
}

func TestReactivationClearsTheEndDate(t *testing.T) {
	org := apitest.NewOrganization(t)

	employee := addReactivatedEmployee(org)

	assert.Nil(t, apitest.Get[openapi.Member](org.Owner, formatMemberPath(employee)).EndDate)
}

func TestReactivationAllowsSignIn(t *testing.T) {
	org := apitest.NewOrganization(t)

	employee := addReactivatedEmployee(org)

	org.Anonymous().Post("/auth/sign-in", apitest.JSON{"email": employee.Email, "password": apitest.Password}).RequireStatus(200)
}

func TestReactivationKeepsOldTokensRevoked(t *testing.T) {
	employee := addReactivatedEmployee(apitest.NewOrganization(t))

	employee.Get("/me").RequireStatus(401)
}

func TestStatusChangesAreAudited(t *testing.T) {
	org := apitest.NewOrganization(t)

	employee := addReactivatedEmployee(org)

	assert.Equal(t, []string{"memberReactivated", "memberDeactivated"}, listAuditActions(org, employee))
}

func TestReactivatingSomeoneWhoNeverJoinedInvitesThemAgain(t *testing.T) {
	org := apitest.NewOrganization(t)
	invited, ana := inviteAna(org.Owner), org.SignUp(anaEmail)
	path := "/members/" + invited.ID.String()
	org.Owner.Post(path+"/deactivate", nil).RequireSuccess()

	reactivated := apitest.Post[openapi.Member](org.Owner, path+"/reactivate", nil)

	acceptInvite(ana, *invited.InviteCode).RequireCode(422, "invalid_invite_code")
	acceptInvite(ana, *reactivated.InviteCode).RequireStatus(200)
}
