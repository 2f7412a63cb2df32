package systemtest_test

import (
	"errors"
	"flag"
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

const (
	workerCount = 8
	// deadlockMessage is what the server logs before it repeats a transaction.
	deadlockMessage = "repeating a transaction after a deadlock"
)

var workloadRoundCount = flag.Int("workload-rounds", 5, "how often each worker of the mixed workload sends each operation")

func TestMixedWorkloadOnTwoReplicasHasNoServerError(t *testing.T) {
	f := newFixture(t)
	records := newWorkload(f)
	replicas := []*process{f.startReplica("AUTH_RATE_LIMIT=1000000"), f.startReplica("AUTH_RATE_LIMIT=1000000")}
	names := slices.Sorted(maps.Keys(workloadOperations))

	var succeededNames sync.Map
	var group sync.WaitGroup
	for workerIndex := range workerCount {
		replica := replicas[workerIndex%len(replicas)]
		w := &worker{workload: records, random: rand.New(rand.NewPCG(uint64(workerIndex), 0)), replica: replica, hr: replica.connect(f.Owner)}
		group.Go(func() {
			for range *workloadRoundCount {
				for _, index := range w.random.Perm(len(names)) {
					if workloadOperations[names[index]](w).Status < http.StatusMultipleChoices {
						succeededNames.Store(names[index], true)
					}
				}
			}
		})
	}
	group.Wait()

	for _, replica := range replicas {
		assert.NotContains(t, replica.readLogWithoutRequests(), `"level":"ERROR"`)
		t.Logf("repeated transactions: %d", len(replica.listLogRecords(deadlockMessage)))
	}
	for _, name := range names {
		_, hasSucceeded := succeededNames.Load(name)
		assert.True(t, hasSucceeded, "operation %q was always refused", name)
	}
	assert.Empty(t, f.listTotalMismatches())
}

// raceDeactivation sends request while the deactivation of the employee is held at its write to table.
// The manager delegates to the employee, so that deactivation locks the employee and then the manager.
func (f *fixture) raceDeactivation(table string, request func(hr *apitest.Client) *apitest.Response) *process {
	f.manager.Put("/me/delegate", apitest.JSON{"delegateId": f.employee.MemberID}).RequireSuccess()
	f.manager.Post("/leave-requests", f.newLeaveBody(1)).RequireSuccess()
	f.employee.Post("/leave-requests", f.newLeaveBody(1)).RequireSuccess()
	replica := f.startReplica()
	hr := replica.connect(f.Owner)

	responses := f.RunRace(table,
		func() *apitest.Response { return hr.Post("/members/"+f.employee.MemberID.String()+"/deactivate", nil) },
		func() *apitest.Response { return request(hr) })

	for _, response := range responses {
		response.RequireSuccess()
	}
	return replica
}

func TestCalendarChangeDoesNotDeadlockWithDeactivation(t *testing.T) {
	f := newFixture(t)

	replica := f.raceDeactivation("auth_sessions", func(hr *apitest.Client) *apitest.Response {
		return hr.Post("/work-schedules", apitest.JSON{"weekdays": []int{1, 2, 3, 4}, "hoursPerDay": 8})
	})

	assert.Empty(t, replica.listLogRecords(deadlockMessage))
}

func TestTaskAssignmentDoesNotDeadlockWithDeactivation(t *testing.T) {
	f := newFixture(t)
	task := apitest.Post[openapi.Task](f.manager, "/tasks", f.newTaskBody())

	replica := f.raceDeactivation("leave_requests", func(hr *apitest.Client) *apitest.Response {
		return hr.Post("/tasks/"+task.ID.String()+"/assign", apitest.JSON{"assigneeId": f.manager.MemberID})
	})

	assert.Empty(t, replica.listLogRecords(deadlockMessage))
}

func TestRequestThatLosesADeadlockIsRepeated(t *testing.T) {
	f := newFixture(t)
	replica := f.startReplica()
	// The backend whose deadlock_timeout ends first is rolled back, so that must not be the test's.
	blockingTx := f.DB.WithContext(t.Context()).Begin()
	require.NoError(t, blockingTx.Exec("SET LOCAL deadlock_timeout = '1h'; LOCK TABLE notifications IN SHARE MODE").Error)
	barrier := f.BlockWrites("approvals")
	waitForResponse := apitest.StartRequest(func() *apitest.Response { return replica.connect(f.employee).Post("/expenses", f.newExpenseBody()) })
	barrier.WaitForBlocked(1)
	blockingErr := make(chan error, 1)
	go func() {
		blockingErr <- errors.Join(blockingTx.Exec("LOCK TABLE expenses IN SHARE MODE").Error, blockingTx.Rollback().Error)
	}()
	barrier.WaitForBlocked(2)

	barrier.Release()

	waitForResponse().RequireStatus(http.StatusCreated)
	require.NoError(t, <-blockingErr)
	assert.Len(t, replica.listLogRecords(deadlockMessage), 1)
	assert.Len(t, f.manager.ListNotifications("approvalRequested"), 1)
}
