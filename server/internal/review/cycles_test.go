package review_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestNewCycleIsDraftWithTrimmedCriteria(t *testing.T) {
	org := apitest.NewOrganization(t)

	cycle := apitest.Post[openapi.ReviewCycle](org.Owner, "/review-cycles", buildCycleInput(apitest.JSON{"criteria": []string{" Quality "}}))

	assert.Equal(t, openapi.CycleStatusDraft, cycle.Status)
	assert.Equal(t, []string{"Quality"}, cycle.Criteria)
}

func TestCriteriaAreUnique(t *testing.T) {
	org := apitest.NewOrganization(t)

	org.Owner.Post("/review-cycles", buildCycleInput(apitest.JSON{"criteria": []string{"Quality", "quality "}})).RequireFieldError("criteria.1", "duplicate")
}

func TestCriterionIsNotBlank(t *testing.T) {
	org := apitest.NewOrganization(t)

	org.Owner.Post("/review-cycles", buildCycleInput(apitest.JSON{"criteria": []string{"  "}})).RequireStatus(422)
}

func TestPeriodDoesNotEndBeforeItStarts(t *testing.T) {
	org := apitest.NewOrganization(t)

	org.Owner.Post("/review-cycles", buildCycleInput(apitest.JSON{"periodEnd": "2026-08-31"})).RequireCode(422, "cycle_period_reversed")
}

func TestStaleCycleEditIsRefused(t *testing.T) {
	org := apitest.NewOrganization(t)
	path := createCycle(org, nil)
	edit := buildCycleInput(apitest.JSON{"updatedAt": apitest.Get[openapi.ReviewCycle](org.Owner, path).UpdatedAt})
	org.Owner.Put(path, edit).RequireSuccess()

	org.Owner.Put(path, edit).RequireCode(409, "stale_record")
}

func TestDraftCycleCanBeDeleted(t *testing.T) {
	org := apitest.NewOrganization(t)
	path := createCycle(org, nil)

	org.Owner.Delete(path).RequireStatus(204)

	org.Owner.Get(path).RequireStatus(404)
}

func TestDraftCycleCannotBeSharedClosedOrRemindedOf(t *testing.T) {
	org := apitest.NewOrganization(t)
	path := createCycle(org, nil)

	for _, action := range []string{"/share", "/close", "/remind"} {
		org.Owner.Post(path+action, nil).RequireCode(422, "cycle_not_opened")
	}
}

func TestOpenCycleCannotBeChangedOrDeleted(t *testing.T) {
	f := newFixture(t)

	f.Owner.Put(f.cyclePath, buildCycleInput(nil)).RequireCode(422, "cycle_already_opened")
	f.Owner.Delete(f.cyclePath).RequireCode(422, "cycle_already_opened")
}

func TestClosedCycleCannotBeOpenedAgain(t *testing.T) {
	f := newFixture(t)
	f.runCycleAction("close")

	f.Owner.Post(f.cyclePath+"/open", nil).RequireCode(422, "cycle_closed")
}

func TestCyclesAreListedLatestFirst(t *testing.T) {
	org := apitest.NewOrganization(t)
	createCycle(org, apitest.JSON{"name": "Later", "periodEnd": "2027-06-30"})
	createCycle(org, apitest.JSON{"name": "Earlier"})

	first := apitest.Get[openapi.ReviewCycleList](org.Owner, "/review-cycles?limit=1")
	second := apitest.Get[openapi.ReviewCycleList](org.Owner, "/review-cycles?limit=1&cursor="+*first.NextCursor)

	assert.Equal(t, []string{"Later", "Earlier"}, []string{first.Items[0].Name, second.Items[0].Name})
}

func TestCycleCountsSubmittedReviews(t *testing.T) {
	f := newFixture(t)
	submitReview(f.employee, f.selfPath)
	submitReview(f.manager, f.managerPath)

	cycle := apitest.Get[openapi.ReviewCycle](f.Owner, f.cyclePath)

	assert.Equal(t, []int{1, 3}, []int{cycle.SelfSubmittedCount, cycle.ParticipantCount})
	assert.Equal(t, []int{1, 2}, []int{cycle.ManagerSubmittedCount, cycle.ManagerReviewCount})
}

func TestIncompleteFilterLeavesOutFinishedParticipants(t *testing.T) {
	f := newFixture(t)
	submitReview(f.employee, f.selfPath)
	submitReview(f.manager, f.managerPath)

	actual := f.listParticipants(f.Owner, "incomplete=true")

	assert.Contains(t, actual, f.manager.MemberID)
	assert.NotContains(t, actual, f.employee.MemberID)
}

func TestParticipantSearchTakesWildcardsLiterally(t *testing.T) {
	f := newFixture(t)

	assert.Empty(t, f.listParticipants(f.Owner, "search=%25"))
}

func TestParticipantSearchIgnoresCaseAndAccents(t *testing.T) {
	f := newFixture(t)
	f.UpdateMember(f.employee, apitest.JSON{"displayName": "Renée Núñez"})

	actual := f.listParticipants(f.Owner, "search=NUNEZ")

	assert.Equal(t, []uuid.UUID{f.employee.MemberID}, slices.Collect(maps.Keys(actual)))
}

func TestReminderReachesOnlyThoseWithOpenReviews(t *testing.T) {
	f := newFixture(t)
	submitReview(f.employee, f.selfPath)

	result := apitest.Post[openapi.ReminderResult](f.Owner, f.cyclePath+"/remind", nil)

	assert.Equal(t, 1, result.RemindedCount)
	assert.Empty(t, f.employee.ListNotifications("reviewReminder"))
	assert.Equal(t, "You still have 2 reviews to submit for Spring.", apitest.Get[openapi.NotificationList](f.manager, "/notifications").Items[0].Body)
}

func TestSharingTwiceNotifiesOnce(t *testing.T) {
	f := newFixture(t)
	submitReview(f.manager, f.managerPath)

	f.runCycleAction("share")
	f.runCycleAction("share")

	assert.Len(t, f.employee.ListNotifications("reviewShared"), 1)
}

func TestClosedCycleCanBeShared(t *testing.T) {
	f := newFixture(t)
	submitReview(f.manager, f.managerPath)
	f.runCycleAction("close")

	cycle := f.runCycleAction("share")

	assert.NotNil(t, cycle.SharedAt)
	assert.Equal(t, openapi.ReviewStatusShared, apitest.Get[openapi.Review](f.employee, f.managerPath).Status)
}
