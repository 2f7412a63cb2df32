package systemtest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

// newDueAutomationFixture gives the employee an overdue task and a missed timesheet, and the organization a rule for each.
func newDueAutomationFixture(t *testing.T) *fixture {
	f := newFixture(t)
	f.manager.Post("/tasks", f.newTaskBody()).RequireSuccess()
	f.createRule("timesheetMissing", "notify", "member")
	return f
}

func (f *fixture) createRule(trigger, action, target string) {
	f.Owner.Post("/automation-rules", apitest.JSON{"trigger": trigger, "action": action, "target": target}).RequireSuccess()
}

func (f *fixture) assertEachAutomationFiredOnce() {
	f.t.Helper()
	assert.Len(f.t, f.employee.ListNotifications("taskOverdue"), 1)
	assert.Len(f.t, f.employee.ListNotifications("timesheetMissing"), 1)
}

// launchOverlapping starts two processes whose first daily job runs at the same time.
func (f *fixture) launchOverlapping(commandName string) []*process {
	barrier := f.BlockWrites("reminders")
	defer barrier.Release()
	processes := []*process{launchProcess(f.t, f.Server, commandName), launchProcess(f.t, f.Server, commandName)}
	barrier.WaitForBlocked(len(processes))
	return processes
}

func TestTwoSchedulersFireEachAutomationOnce(t *testing.T) {
	f := newDueAutomationFixture(t)

	for _, replica := range f.launchOverlapping("serve") {
		replica.waitUntilReady(f.Server)
	}

	f.assertEachAutomationFiredOnce()
}

func TestConcurrentRunJobsFireEachAutomationOnce(t *testing.T) {
	f := newDueAutomationFixture(t)

	for _, run := range f.launchOverlapping("run-jobs") {
		require.Equal(t, 0, run.waitForExit())
	}

	f.assertEachAutomationFiredOnce()
}

func TestRepeatedRunJobsAndARestartFireNothingAgain(t *testing.T) {
	f := newDueAutomationFixture(t)

	for range 2 {
		require.Equal(t, 0, launchProcess(t, f.Server, "run-jobs").waitForExit())
		f.assertEachAutomationFiredOnce()
	}
	f.startReplica()

	f.assertEachAutomationFiredOnce()
}

func TestAutomationInterruptedByACrashFiresAfterTheRestart(t *testing.T) {
	f := newDueAutomationFixture(t)
	barrier := f.BlockWrites("notifications")
	replica := launchProcess(t, f.Server, "serve")
	barrier.WaitForBlocked(1)
	replica.kill()
	barrier.Release()

	f.startReplica()

	f.assertEachAutomationFiredOnce()
}
