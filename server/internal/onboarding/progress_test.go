package onboarding_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestProgressCountsDoneAndOverdueSteps(t *testing.T) {
	f := newFixture(t)
	f.setDone(f.manager, managerStep, true).RequireSuccess()

	actual := apitest.Get[openapi.OnboardingProgress](f.manager, f.getProgressPath())

	assert.Equal(t, []int{3, 1, 1}, []int{actual.ItemCount, actual.DoneCount, actual.OverdueCount})
}

func TestManagerListsTheProgressOfDirectReportsOnly(t *testing.T) {
	f := newFixture(t)
	f.assignTemplate(f.template, f.AddEmployee().MemberID).RequireSuccess()

	actual := listProgress(f.manager)

	require.Len(t, actual, 1)
	assert.Equal(t, f.newHire.MemberID, actual[0].Member.ID)
}

func TestProgressPagesPutUnfinishedChecklistsFirst(t *testing.T) {
	f := newFixture(t)
	earlierHire := f.AddEmployee()
	f.assignTemplate(f.template, earlierHire.MemberID).RequireSuccess()
	for _, title := range []string{newHireStep, hrStep, managerStep} {
		f.setDone(f.hr, title, true).RequireSuccess()
	}

	first := apitest.Get[openapi.OnboardingProgressList](f.hr, "/onboarding-progress?limit=1")
	second := apitest.Get[openapi.OnboardingProgressList](f.hr, "/onboarding-progress?limit=1&cursor="+*first.NextCursor)

	expected := []uuid.UUID{earlierHire.MemberID, f.newHire.MemberID}
	assert.Equal(t, expected, []uuid.UUID{first.Items[0].Member.ID, second.Items[0].Member.ID})
}

func TestHomeShowsTheThreeEarliestOwnedSteps(t *testing.T) {
	f := newFixture(t)
	template := f.createTemplate(buildStep("Last", "employee", 30), buildStep("Third", "employee", 5), buildStep("First", "employee", 0))
	f.assignTemplate(template, f.newHire.MemberID).RequireSuccess()

	actual := apitest.Get[openapi.Dashboard](f.newHire, "/dashboard").Onboarding

	assert.Equal(t, []string{"First", newHireStep, "Third"}, listTitles(actual.NextItems))
	assert.Equal(t, 4, actual.OpenCount)
}

func TestHomeHasNoOnboardingWithoutAnOpenStep(t *testing.T) {
	f := newFixture(t)

	f.setDone(f.manager, managerStep, true).RequireSuccess()

	assert.Nil(t, apitest.Get[openapi.Dashboard](f.manager, "/dashboard").Onboarding)
}

func TestHomeHidesOnboardingUnderAProjectOrMemberFilter(t *testing.T) {
	f := newFixture(t)
	project := apitest.Post[openapi.Project](f.manager, "/projects", apitest.JSON{"name": "Web shop", "startDate": "2027-01-04"})

	for _, query := range []string{"projectId=" + project.ID.String(), "memberId=" + f.newHire.MemberID.String()} {
		assert.Nil(t, apitest.Get[openapi.Dashboard](f.manager, "/dashboard?"+query).Onboarding, query)
	}
}
