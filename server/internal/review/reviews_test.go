package review_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func TestDraftKeepsPartialScores(t *testing.T) {
	f := newFixture(t)

	f.employee.Put(f.selfPath, apitest.JSON{"scores": apitest.JSON{"Quality": 3}}).RequireSuccess()

	assert.Equal(t, map[string]int{"Quality": 3}, apitest.Get[openapi.Review](f.employee, f.selfPath).Scores)
}

func TestScoreIsWholeNumberFromOneToFive(t *testing.T) {
	f := newFixture(t)

	for _, score := range []any{0, 6, 2.5, "3", nil} {
		actual := f.employee.Put(f.selfPath, apitest.JSON{"scores": apitest.JSON{"Quality": score}}).Status
		assert.Contains(t, []int{400, 422}, actual, "score %v", score)
	}
}

func TestScoreNeedsCriterionOfCycle(t *testing.T) {
	f := newFixture(t)

	f.employee.Put(f.selfPath, apitest.JSON{"scores": apitest.JSON{"Charm": 3}}).RequireFieldError("scores", "invalid")
}

func TestDelayedSaveDoesNotOverwriteLaterOne(t *testing.T) {
	f := newFixture(t)
	loadedAt := apitest.Get[openapi.Review](f.employee, f.selfPath).UpdatedAt
	f.employee.Put(f.selfPath, completeDraft).RequireSuccess()

	f.employee.Put(f.selfPath, apitest.JSON{"scores": apitest.JSON{}, "updatedAt": loadedAt}).RequireCode(409, "stale_record")
}

func TestSubmittingNeedsEveryScore(t *testing.T) {
	f := newFixture(t)
	f.employee.Put(f.selfPath, apitest.JSON{"scores": apitest.JSON{"Quality": 3}}).RequireSuccess()

	f.employee.Post(f.selfPath+"/submit", nil).RequireCode(422, "review_incomplete")
}

func TestSubmittedReviewIsLocked(t *testing.T) {
	f := newFixture(t)
	submitReview(f.employee, f.selfPath)

	f.employee.Put(f.selfPath, completeDraft).RequireCode(422, "review_submitted")
}

func TestSubmittingSelfReviewTwiceNotifiesReviewerOnce(t *testing.T) {
	f := newFixture(t)
	submitReview(f.employee, f.selfPath)

	f.employee.Post(f.selfPath+"/submit", nil).RequireSuccess()

	assert.Len(t, f.manager.ListNotifications("selfReviewSubmitted"), 1)
}

func TestClosingLocksDrafts(t *testing.T) {
	f := newFixture(t)
	f.employee.Put(f.selfPath, completeDraft).RequireSuccess()

	f.runCycleAction("close")

	f.employee.Put(f.selfPath, completeDraft).RequireCode(422, "cycle_closed")
	f.employee.Post(f.selfPath+"/submit", nil).RequireCode(422, "cycle_closed")
}

func TestReviewSubmittedAfterSharingIsSharedAtOnce(t *testing.T) {
	f := newFixture(t)
	f.runCycleAction("share")

	submitted := submitReview(f.manager, f.managerPath)

	assert.Equal(t, openapi.ReviewStatusShared, submitted.Status)
	assert.Len(t, f.employee.ListNotifications("reviewShared"), 1)
}

func TestSubmissionDuringSharingEndsUpShared(t *testing.T) {
	f := newFixture(t)
	f.manager.Put(f.managerPath, completeDraft).RequireSuccess()

	f.RunRace("reviews",
		func() *apitest.Response { return f.manager.Post(f.managerPath+"/submit", nil) },
		func() *apitest.Response { return f.Owner.Post(f.cyclePath+"/share", nil) },
	)

	assert.Equal(t, model.ReviewStatusShared, f.getManagerReview().Status)
	assert.Len(t, f.employee.ListNotifications("reviewShared"), 1)
}

func TestSaveDuringClosingIsRefused(t *testing.T) {
	f := newFixture(t)

	responses := f.RunRace("review_cycles",
		func() *apitest.Response { return f.Owner.Post(f.cyclePath+"/close", nil) },
		func() *apitest.Response { return f.manager.Put(f.managerPath, completeDraft) },
	)

	responses[1].RequireCode(422, "cycle_closed")
	assert.Empty(t, f.getManagerReview().Scores)
}

func TestOpenScopeListsWhatIsLeftToWrite(t *testing.T) {
	f := newFixture(t)
	submitReview(f.manager, f.managerPath)

	assert.Equal(t, []string{f.selfPath}, listReviewPaths(f.employee, "scope=open"))
	assert.NotContains(t, listReviewPaths(f.manager, "scope=open"), f.managerPath)
}

func TestOwnScopeListsFinishedReviewsOfCaller(t *testing.T) {
	f := newFixture(t)
	submitReview(f.manager, f.managerPath)
	f.runCycleAction("share")

	assert.Equal(t, []string{f.managerPath}, listReviewPaths(f.employee, "scope=own"))
}

func TestTeamScopeListsFinishedReviewsOfReports(t *testing.T) {
	f := newFixture(t)
	submitReview(f.employee, f.selfPath)

	assert.Equal(t, []string{f.selfPath}, listReviewPaths(f.manager, "scope=team"))
	assert.Empty(t, listReviewPaths(f.Owner, "scope=team"))
}

func TestReviewsArePagedWithoutGaps(t *testing.T) {
	f := newFixture(t)
	expected := listReviewPaths(f.Owner, "")

	first := apitest.Get[openapi.ReviewList](f.Owner, "/reviews?limit=1")

	assert.Equal(t, expected[1:], listReviewPaths(f.Owner, "cursor="+*first.NextCursor))
}

func TestHomeCountsOpenSelfAndManagerReviews(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, 2, apitest.Get[openapi.Dashboard](f.manager, "/dashboard").OpenReviewCount)
}

func TestHomeCountsNoReviewUnderAMemberFilter(t *testing.T) {
	f := newFixture(t)

	assert.Zero(t, apitest.Get[openapi.Dashboard](f.manager, "/dashboard?memberId="+f.employee.MemberID.String()).OpenReviewCount)
}
