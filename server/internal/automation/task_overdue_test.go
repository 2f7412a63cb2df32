package automation_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

const yesterday = "2027-03-09"

func countOverdueNotifications(client *apitest.Client) int {
	return len(client.ListNotifications("taskOverdue"))
}

func TestDefaultRuleNotifiesOnlyTheAssignee(t *testing.T) {
	f := newFixture(t)
	task := f.createTask(f.employee, yesterday)

	f.RunJobs()

	actual := listNotifications(f.employee, "taskOverdue")
	require.Len(t, actual, 1)
	assert.Equal(t, task.ID, actual[0].SubjectID)
	assert.Zero(t, countOverdueNotifications(f.projectOwner))
}

func TestAssigneesNotificationDoesNotNameThem(t *testing.T) {
	f := newFixture(t)
	f.createTask(f.employee, yesterday)

	f.RunJobs()

	assert.NotContains(t, listNotifications(f.employee, "taskOverdue")[0].Body, f.employee.Name)
}

func TestTwoRunsNotifyAnAssigneeWhoOwnsTheProjectOnce(t *testing.T) {
	f := newFixture(t)
	f.createNotifyRules("taskOverdue", "projectOwner")
	f.createTask(f.projectOwner, yesterday)

	f.RunJobs()
	f.RunJobs()

	assert.Equal(t, 1, countOverdueNotifications(f.projectOwner))
}

func TestOtherRecipientsAreToldTheAssignee(t *testing.T) {
	f := newFixture(t)
	f.createNotifyRules("taskOverdue", "manager", "projectOwner", "hr")
	f.createTask(f.employee, yesterday)

	f.RunJobs()

	for _, recipient := range []*apitest.Client{f.manager, f.projectOwner, f.hr, f.Owner} {
		actual := listNotifications(recipient, "taskOverdue")
		require.Len(t, actual, 1)
		assert.Contains(t, actual[0].Body, "It is assigned to Jonas Lind.")
	}
}

func TestManagerWhoCannotReadTheTaskIsNotNotified(t *testing.T) {
	f := newFixture(t)
	f.createNotifyRules("taskOverdue", "manager")
	f.UpdateMember(f.manager, apitest.JSON{"role": "employee"})
	f.createTask(f.employee, yesterday)

	f.RunJobs()

	assert.Zero(t, countOverdueNotifications(f.manager))
}

func TestOverdueTaskFiresEachDayFromEightLocalTime(t *testing.T) {
	f := newFixture(t)
	f.createTask(f.employee, yesterday)
	f.RunDueJobs()
	f.Clock.Set(time.Date(2027, time.March, 11, 6, 59, 0, 0, time.UTC))
	f.RunDueJobs()
	require.Equal(t, 1, countOverdueNotifications(f.employee))

	f.Clock.Advance(time.Minute)
	f.RunDueJobs()

	assert.Equal(t, 2, countOverdueNotifications(f.employee))
}

func TestTaskThatIsDueTodayDoneOrArchivedDoesNotFire(t *testing.T) {
	f := newFixture(t)
	f.createTask(f.employee, "2027-03-10")
	f.employee.Post("/tasks/"+f.createTask(f.employee, yesterday).ID.String()+"/status", apitest.JSON{"status": "done"}).RequireSuccess()
	f.projectOwner.Post("/tasks/"+f.createTask(f.employee, yesterday).ID.String()+"/archive", nil).RequireSuccess()

	f.RunJobs()

	assert.Zero(t, countOverdueNotifications(f.employee))
}

func TestTaskOfAnArchivedProjectDoesNotFire(t *testing.T) {
	f := newFixture(t)
	f.createTask(f.employee, yesterday)
	f.projectOwner.Post("/projects/"+f.project.ID.String()+"/archive", nil).RequireSuccess()

	f.RunJobs()

	assert.Zero(t, countOverdueNotifications(f.employee))
}

func TestDisabledRuleDoesNotFire(t *testing.T) {
	f := newFixture(t)
	f.createTask(f.employee, yesterday)
	f.disableRule(f.listRules()[0])

	f.RunJobs()

	assert.Zero(t, countOverdueNotifications(f.employee))
}

func TestEveryTaskFiresWhenThereIsMoreThanOneBatch(t *testing.T) {
	const copyCount = 2100
	f := newFixture(t)
	task := f.createTask(f.employee, yesterday)
	require.NoError(t, f.DB.Exec(`
		INSERT INTO tasks (id, org_id, project_id, title, description, creator_id, assignee_id, due_date, priority, status, created_at, updated_at)
		SELECT gen_random_uuid(), org_id, project_id, title, description, creator_id, assignee_id, due_date, priority, status, created_at, updated_at
		FROM tasks, generate_series(1, ?::integer) WHERE id = ?`, copyCount, task.ID).Error)

	f.RunJobs()

	assert.Equal(t, copyCount+1, countOverdueNotifications(f.employee))
}
