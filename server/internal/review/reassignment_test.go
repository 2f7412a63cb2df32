package review_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestNewReviewerStartsWithEmptyDraft(t *testing.T) {
	f := newFixture(t)
	f.manager.Put(f.managerPath, completeDraft).RequireSuccess()

	f.reassignTo(f.Owner).RequireStatus(204)

	actual := apitest.Get[openapi.Review](f.Owner, f.managerPath)
	assert.Empty(t, actual.Scores)
	assert.Empty(t, actual.Comments)
}

func TestFormerReviewerLosesAccess(t *testing.T) {
	f := newFixture(t)

	f.reassignTo(f.Owner).RequireSuccess()

	f.manager.Get(f.managerPath).RequireStatus(404)
}

func TestDraftReturnsToItsAuthorWithReview(t *testing.T) {
	f := newFixture(t)
	expected := apitest.Put[openapi.Review](f.manager, f.managerPath, completeDraft)
	f.reassignTo(f.Owner).RequireSuccess()

	f.reassignTo(f.manager).RequireSuccess()

	actual := apitest.Get[openapi.Review](f.manager, f.managerPath)
	assert.Equal(t, expected.Scores, actual.Scores)
	assert.Equal(t, expected.Comments, actual.Comments)
}

func TestNewReviewerIsNotified(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddEmployee()

	f.reassignTo(colleague).RequireSuccess()

	expected := "Please review " + f.employee.Name + " for Spring."
	assert.Equal(t, expected, apitest.Get[openapi.NotificationList](colleague, "/notifications").Items[0].Body)
}

func TestNewReviewerReadsSubmittedSelfReview(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddEmployee()
	submitReview(f.employee, f.selfPath)

	f.reassignTo(colleague).RequireSuccess()

	colleague.Get(f.selfPath).RequireSuccess()
}

func TestSubjectCannotBecomeReviewer(t *testing.T) {
	f := newFixture(t)

	f.reassignTo(f.employee).RequireCode(422, "reviewer_is_subject")
}

func TestDeactivatedMemberCannotBecomeReviewer(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddEmployee()
	f.Deactivate(colleague)

	f.reassignTo(colleague).RequireCode(422, "reviewer_not_active")
}

func TestMemberOfAnotherOrganizationCannotBecomeReviewer(t *testing.T) {
	f := newFixture(t)

	f.reassignTo(f.AddOrganization(apitest.OrganizationOptions{}).Owner).RequireStatus(404)
}

func TestSubmittedReviewCannotBeReassigned(t *testing.T) {
	f := newFixture(t)
	submitReview(f.manager, f.managerPath)

	f.reassignTo(f.Owner).RequireCode(422, "review_submitted")
}

func TestSelfReviewCannotBeReassigned(t *testing.T) {
	f := newFixture(t)

	f.Owner.Post(f.selfPath+"/reassign", apitest.JSON{"reviewerId": f.manager.MemberID}).RequireCode(422, "self_review_not_reassignable")
}

func TestReviewerCannotReassign(t *testing.T) {
	f := newFixture(t)

	f.manager.Post(f.managerPath+"/reassign", apitest.JSON{"reviewerId": f.Owner.MemberID}).RequireStatus(403)
}

func TestDeactivatedReviewersDraftGoesToHREmpty(t *testing.T) {
	f := newFixture(t)
	f.manager.Put(f.managerPath, completeDraft).RequireSuccess()

	f.Deactivate(f.manager)

	actual := apitest.Get[openapi.Review](f.Owner, f.managerPath)
	assert.True(t, actual.CanEdit)
	assert.Empty(t, actual.Comments)
}

func TestDeactivatedReviewersSubmittedReviewStays(t *testing.T) {
	f := newFixture(t)
	submitReview(f.manager, f.managerPath)

	f.Deactivate(f.manager)

	assert.Equal(t, f.manager.MemberID, f.getManagerReview().ReviewerID)
}

func TestDraftAboutDeactivatedParticipantIsLocked(t *testing.T) {
	f := newFixture(t)

	f.Deactivate(f.employee)

	f.manager.Put(f.managerPath, completeDraft).RequireCode(422, "review_subject_deactivated")
	assert.NotContains(t, listReviewPaths(f.manager, "scope=open"), f.managerPath)
}

func TestDeactivatedParticipantLeavesCompletion(t *testing.T) {
	f := newFixture(t)

	f.Deactivate(f.employee)

	assert.Equal(t, 2, apitest.Get[openapi.ReviewCycle](f.Owner, f.cyclePath).ParticipantCount)
}

func TestReactivatedParticipantsReviewIsOpenAgain(t *testing.T) {
	f := newFixture(t)
	f.Deactivate(f.employee)

	f.Owner.Post("/members/"+f.employee.MemberID.String()+"/reactivate", nil).RequireSuccess()

	assert.Contains(t, listReviewPaths(f.manager, "scope=open"), f.managerPath)
}
