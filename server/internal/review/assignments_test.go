package review_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func TestManagerReviewsTheirReport(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, f.manager.MemberID, f.getManagerReview().ReviewerID)
}

func TestHRReviewsMemberWithoutManager(t *testing.T) {
	org := apitest.NewOrganization(t)
	hr, employee := org.AddHR(), org.AddEmployee()

	openCycle(org)

	assert.Equal(t, hr.MemberID, findReview(t, org, employee, model.ReviewKindManager).ReviewerID)
}

func TestHRReviewsMemberOfDeactivatedManager(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	employee := org.AddReport(manager)
	org.Deactivate(manager)

	openCycle(org)

	assert.Equal(t, org.Owner.MemberID, findReview(t, org, employee, model.ReviewKindManager).ReviewerID)
}

func TestHRDoesNotReviewThemselves(t *testing.T) {
	org := apitest.NewOrganization(t)
	hr := org.AddHR()

	openCycle(org)

	assert.Equal(t, org.Owner.MemberID, findReview(t, org, hr, model.ReviewKindManager).ReviewerID)
}

func TestSoleOwnerHasOnlySelfReview(t *testing.T) {
	org := apitest.NewOrganization(t)

	openCycle(org)

	assert.Len(t, listReviewPaths(org.Owner, ""), 1)
}

func TestInvitedAndDeactivatedMembersDoNotParticipate(t *testing.T) {
	org := apitest.NewOrganization(t)
	org.Deactivate(org.AddEmployee())
	org.Owner.Post("/invites", apitest.JSON{"email": "ana@example.com"}).RequireSuccess()

	cycle := apitest.Get[openapi.ReviewCycle](org.Owner, openCycle(org))

	assert.Equal(t, 1, cycle.ParticipantCount)
}

func TestMemberWhoJoinsAfterOpeningDoesNotParticipate(t *testing.T) {
	f := newFixture(t)

	assert.Empty(t, listReviewPaths(f.AddEmployee(), ""))
}

func TestManagerChangeAfterOpeningKeepsReviewer(t *testing.T) {
	f := newFixture(t)

	f.UpdateMember(f.employee, apitest.JSON{"managerId": f.Owner.MemberID})

	assert.Equal(t, f.manager.MemberID, f.getManagerReview().ReviewerID)
}

func TestReviewerGetsOneNotificationForAllReports(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	org.AddReport(manager)
	org.AddReport(manager)

	openCycle(org)

	assert.Len(t, manager.ListNotifications("managerReviewRequested"), 1)
}

func TestConcurrentOpeningsCreateReviewsOnce(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee, path := org.AddEmployee(), createCycle(org, nil)
	sendOpening := func() *apitest.Response { return org.Owner.Post(path+"/open", nil) }

	responses := org.RunRace("reviews", sendOpening, sendOpening)

	assert.Equal(t, []int{200, 200}, apitest.SortedStatuses(responses))
	assert.Len(t, employee.ListNotifications("selfReviewRequested"), 1)
}

func TestOpeningExceedsParameterLimitOfOneStatement(t *testing.T) {
	org := apitest.NewOrganization(t)
	require.NoError(t, org.DB.Exec(`
		INSERT INTO members (id, org_id, display_name, email, role, status, hire_date, is_imported, created_at, updated_at)
		SELECT gen_random_uuid(), org_id, 'Person ' || number, number || '@example.com', 'employee', 'active', hire_date, false, created_at, updated_at
		FROM members, generate_series(1, 4000) AS number`).Error)

	cycle := apitest.Get[openapi.ReviewCycle](org.Owner, openCycle(org))

	assert.Equal(t, []int{4001, 4000}, []int{cycle.ParticipantCount, cycle.ManagerReviewCount})
}
