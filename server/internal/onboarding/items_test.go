package onboarding_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func TestEachOwnerGetsOnlyTheirSteps(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, []string{newHireStep}, listOwnedTitles(f.newHire))
	assert.Equal(t, []string{managerStep}, listOwnedTitles(f.manager))
	assert.Equal(t, []string{hrStep}, listOwnedTitles(f.hr))
}

func TestManagerStepsFollowANewManagerOfAnyRole(t *testing.T) {
	f := newFixture(t)
	newManager := f.AddEmployee()

	f.UpdateMember(f.newHire, apitest.JSON{"managerId": newManager.MemberID})

	assert.Equal(t, []string{managerStep}, listOwnedTitles(newManager))
	assert.Empty(t, listOwnedTitles(f.manager))
}

func TestHRTakesTheStepsOfADeactivatedManager(t *testing.T) {
	f := newFixture(t)

	f.Deactivate(f.manager)

	assert.Equal(t, []string{hrStep, managerStep}, listOwnedTitles(f.hr))
}

func TestDeactivatedNewHireLeavesTheLists(t *testing.T) {
	f := newFixture(t)

	f.Deactivate(f.newHire)

	assert.Empty(t, listOwnedTitles(f.manager))
	assert.Empty(t, listProgress(f.hr))
}

func TestCompletingAgainKeepsTheFirstTime(t *testing.T) {
	f := newFixture(t)
	f.setDone(f.newHire, newHireStep, true).RequireSuccess()
	f.Clock.Advance(time.Hour)

	actual := apitest.Decode[openapi.OnboardingItem](f.setDone(f.newHire, newHireStep, true))

	assert.True(t, apitest.StartTime.Equal(*actual.DoneAt))
}

func TestReopenedStepReturnsToItsOwner(t *testing.T) {
	f := newFixture(t)
	f.setDone(f.newHire, newHireStep, true).RequireSuccess()
	require.Empty(t, listOwnedTitles(f.newHire))

	f.setDone(f.newHire, newHireStep, false).RequireSuccess()

	assert.Equal(t, []string{newHireStep}, listOwnedTitles(f.newHire))
}

func TestReaderCannotCompleteAnotherOwnersStep(t *testing.T) {
	f := newFixture(t)

	f.setDone(f.newHire, managerStep, true).RequireStatus(403)
	f.setDone(f.newHire, hrStep, true).RequireStatus(403)
	f.setDone(f.manager, newHireStep, true).RequireStatus(403)
}

func TestHRCompletesAnyStep(t *testing.T) {
	f := newFixture(t)

	f.setDone(f.hr, newHireStep, true).RequireSuccess()

	assert.True(t, f.getItem(newHireStep).Done)
}

func TestStepIsOverdueFromMidnightInTheOrganizationsZone(t *testing.T) {
	f := newFixture(t)
	f.Clock.Set(time.Date(2027, time.March, 10, 22, 59, 0, 0, time.UTC))
	require.False(t, f.getItem(newHireStep).Overdue)

	f.Clock.Advance(time.Minute)

	assert.True(t, f.getItem(newHireStep).Overdue)
}

func TestConcurrentLastStepsNotifyTheManagerOnce(t *testing.T) {
	f := newFixture(t)
	f.setDone(f.manager, managerStep, true).RequireSuccess()

	f.RunRace("onboarding_items",
		func() *apitest.Response { return f.setDone(f.newHire, newHireStep, true) },
		func() *apitest.Response { return f.setDone(f.hr, hrStep, true) })

	assert.Len(t, f.manager.ListNotifications("onboardingFinished"), 1)
}

func TestCompletedStepIsPublishedOnlyToReaders(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddEmployee()
	managerStream, colleagueStream := f.manager.OpenEvents(), colleague.OpenEvents()
	colleagueStream.Drain()

	f.setDone(f.newHire, newHireStep, true).RequireSuccess()

	managerStream.WaitFor(model.SubjectTypeOnboarding, f.newHire.MemberID)
	assert.Empty(t, colleagueStream.Drain())
}
