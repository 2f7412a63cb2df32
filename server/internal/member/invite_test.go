package member_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/member"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

const anaEmail = "ana@example.com"

func inviteAna(inviter *apitest.Client) openapi.Member {
	return apitest.Post[openapi.Member](inviter, "/invites", apitest.JSON{"email": anaEmail})
}

func acceptInvite(client *apitest.Client, code string) *apitest.Response {
	return client.Post("/invites/accept", apitest.JSON{"code": code})
}

// storeUnsentInvite adds a person as an import without invitations does.
func storeUnsentInvite(t *testing.T, org *apitest.Organization, email string, role model.Role) {
	t.Helper()
	row := member.NewInvitedMember(org.NewActor(org.Owner), member.InviteInput{Email: email, Role: role})
	require.NoError(t, org.DB.Create(&row).Error)
}

func TestInviteCodeHasEightCharactersWithoutLookAlikes(t *testing.T) {
	assert.Regexp(t, `^[2-9A-HJ-NP-Z]{8}$`, *inviteAna(apitest.NewOrganization(t).Owner).InviteCode)
}

func TestInviteIsEmailedWithItsCode(t *testing.T) {
	org := apitest.NewOrganization(t)

	invited := inviteAna(org.Owner)

	emails := org.ListEmails(anaEmail)
	require.Len(t, emails, 1)
	assert.Equal(t, "Join Northwind on Crewline", emails[0].Subject)
	assert.Contains(t, emails[0].Body, *invited.InviteCode)
}

func TestJoiningCreatesActiveEmployeeWithAccountName(t *testing.T) {
	org := apitest.NewOrganization(t)
	ana := org.SignUp(anaEmail)

	actual := apitest.Decode[openapi.Member](acceptInvite(ana, *inviteAna(org.Owner).InviteCode).RequireStatus(200))

	assert.Equal(t, openapi.MemberStatusActive, actual.Status)
	assert.Equal(t, openapi.RoleEmployee, actual.Role)
	assert.Equal(t, ana.Name, actual.DisplayName)
}

func TestCodeIsAcceptedInLowerCaseWithSpaces(t *testing.T) {
	org := apitest.NewOrganization(t)
	code := strings.ToLower(*inviteAna(org.Owner).InviteCode)

	acceptInvite(org.SignUp(anaEmail), " "+code[:4]+" "+code[4:]).RequireStatus(200)
}

func TestCodeWorksOnceUnderConcurrency(t *testing.T) {
	org := apitest.NewOrganization(t)
	code, ana, ben := *inviteAna(org.Owner).InviteCode, org.SignUp(anaEmail), org.SignUp("ben@example.com")

	responses := org.RunRace("members",
		func() *apitest.Response { return acceptInvite(ana, code) },
		func() *apitest.Response { return acceptInvite(ben, code) })

	assert.Equal(t, []int{200, 422}, apitest.SortedStatuses(responses))
}

func TestCodeExpiresAfterFourteenDays(t *testing.T) {
	org := apitest.NewOrganization(t)
	code := *inviteAna(org.Owner).InviteCode

	org.Clock.Advance(14 * 24 * time.Hour)

	acceptInvite(org.SignUp(anaEmail), code).RequireCode(422, "invalid_invite_code")
}

func TestCodeGuessesAreLimited(t *testing.T) {
	ana := apitest.NewServer(t).SignUp(anaEmail)
	for range 10 {
		acceptInvite(ana, "WRONG234").RequireCode(422, "invalid_invite_code")
	}

	acceptInvite(ana, "WRONG234").RequireStatus(429)
}

func TestMemberOfAnotherOrganizationCannotUseUpCode(t *testing.T) {
	org := apitest.NewOrganization(t)
	code := *inviteAna(org.Owner).InviteCode

	acceptInvite(org.AddOrganization(apitest.OrganizationOptions{}).Owner, code).RequireCode(422, "already_in_organization")

	acceptInvite(org.SignUp(anaEmail), code).RequireStatus(200)
}

func TestInviterLearnsEmailOfAccountThatJoined(t *testing.T) {
	org := apitest.NewOrganization(t)
	hr, joiner := org.AddHR(), org.SignUp("private@example.org")

	acceptInvite(joiner, *inviteAna(hr).InviteCode).RequireStatus(200)

	notifications := apitest.Get[openapi.NotificationList](hr, "/notifications").Items
	require.Len(t, notifications, 1)
	assert.Equal(t, joiner.Name+" joined with the account private@example.org.", notifications[0].Body)
}

func TestEmailIsInvitedOncePerOrganization(t *testing.T) {
	org := apitest.NewOrganization(t)
	inviteAna(org.Owner)

	org.Owner.Post("/invites", apitest.JSON{"email": "ANA@example.com"}).RequireFieldError("email", "email_in_use")
	inviteAna(org.AddOrganization(apitest.OrganizationOptions{}).Owner)
}

func TestManagerCannotInvite(t *testing.T) {
	apitest.NewOrganization(t).AddManager().Post("/invites", apitest.JSON{"email": anaEmail}).RequireStatus(403)
}

func TestHRCannotInviteOwner(t *testing.T) {
	apitest.NewOrganization(t).AddHR().Post("/invites", apitest.JSON{"email": anaEmail, "role": "owner"}).RequireStatus(403)
}

func TestInviteCodeIsHiddenFromThoseWhoCannotGrantItsRole(t *testing.T) {
	org := apitest.NewOrganization(t)
	employeeInvite := inviteAna(org.Owner)
	ownerInvite := apitest.Post[openapi.Member](org.Owner, "/invites", apitest.JSON{"email": "ben@example.com", "role": "owner"})

	assert.Nil(t, apitest.Get[openapi.Member](org.AddManager(), "/members/"+employeeInvite.ID.String()).InviteCode)
	assert.NotContains(t, string(org.AddHR().Get("/members").Body), *ownerInvite.InviteCode)
}

func TestPromotingInviteToOwnerReplacesCodeThatHRHasSeen(t *testing.T) {
	org := apitest.NewOrganization(t)
	invited := inviteAna(org.AddHR())

	org.Owner.UpdateMember(invited.ID, apitest.JSON{"role": "owner"}).RequireSuccess()

	acceptInvite(org.SignUp("other@example.com"), *invited.InviteCode).RequireCode(422, "invalid_invite_code")
}

func TestResendReplacesCode(t *testing.T) {
	org := apitest.NewOrganization(t)
	invited, ana := inviteAna(org.Owner), org.SignUp(anaEmail)

	resent := apitest.Post[openapi.Member](org.Owner, "/invites/"+invited.ID.String()+"/resend", nil)

	acceptInvite(ana, *invited.InviteCode).RequireCode(422, "invalid_invite_code")
	acceptInvite(ana, *resent.InviteCode).RequireStatus(200)
}

func TestRevokeVoidsCode(t *testing.T) {
	org := apitest.NewOrganization(t)
	invited := inviteAna(org.Owner)

	org.Owner.Delete("/invites/" + invited.ID.String()).RequireStatus(204)

	acceptInvite(org.SignUp(anaEmail), *invited.InviteCode).RequireCode(422, "invalid_invite_code")
}

func TestAcceptedInviteCannotBeResentOrRevoked(t *testing.T) {
	org := apitest.NewOrganization(t)
	path := "/invites/" + org.AddEmployee().MemberID.String()

	org.Owner.Post(path+"/resend", nil).RequireCode(409, "invite_not_pending")
	org.Owner.Delete(path).RequireCode(409, "invite_not_pending")
}

func TestUnsentInvitesGoOutOnce(t *testing.T) {
	org := apitest.NewOrganization(t)
	inviteAna(org.Owner)
	storeUnsentInvite(t, org, "ben@example.com", model.RoleEmployee)
	storeUnsentInvite(t, org, "cleo@example.com", model.RoleOwner)

	assert.Equal(t, 2, apitest.Post[openapi.UnsentInvites](org.Owner, "/invites/unsent/send", nil).Count)

	assert.Zero(t, apitest.Get[openapi.UnsentInvites](org.Owner, "/invites/unsent").Count)
	for _, invited := range apitest.Get[openapi.MemberList](org.Owner, "/members?status=invited").Items {
		emails := org.ListEmails(invited.Email)
		require.Len(t, emails, 1)
		assert.Contains(t, emails[0].Body, *invited.InviteCode)
	}
}

func TestHRDoesNotSendUnsentOwnerInvites(t *testing.T) {
	org := apitest.NewOrganization(t)
	storeUnsentInvite(t, org, anaEmail, model.RoleOwner)

	assert.Zero(t, apitest.Post[openapi.UnsentInvites](org.AddHR(), "/invites/unsent/send", nil).Count)
}
