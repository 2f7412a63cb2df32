package systemtest_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// queueItem is a write that the phone repeats until it is acknowledged.
type queueItem struct {
	path string
	body apitest.JSON
}

// blockCommits holds each transaction that wrote to table inside its COMMIT, where PostgreSQL
// completes it even when the client has gone.
func (f *fixture) blockCommits(table string) *apitest.Barrier {
	f.executeSQL(`
		CREATE TABLE commit_log ();
		CREATE FUNCTION log_commit() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN INSERT INTO commit_log DEFAULT VALUES; RETURN NULL; END';
		CREATE CONSTRAINT TRIGGER log_commit AFTER INSERT OR UPDATE ON ` + table + ` INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION log_commit()`)
	return f.BlockWrites("commit_log")
}

// killAtBarrier kills a new replica while barrier holds the request that send makes as client.
func (f *fixture) killAtBarrier(newBarrier func() *apitest.Barrier, client *apitest.Client, send func(*apitest.Client) *apitest.Response) {
	replica := f.startReplica()
	barrier := newBarrier()
	waitForResponse := apitest.StartRequest(func() *apitest.Response { return send(replica.connect(client).AllowingDisconnect()) })
	barrier.WaitForBlocked(1)
	replica.kill()
	barrier.Release()
	waitForResponse().RequireStatus(apitest.StatusDisconnected)
	apitest.WaitUntil(f.t, "the connections of the killed process have ended", func() bool { return f.countProcessConnections() == 0 })
}

// killBeforeNotification kills a replica after the request has written its record and before it notifies anyone.
func (f *fixture) killBeforeNotification(client *apitest.Client, send func(*apitest.Client) *apitest.Response) {
	f.killAtBarrier(func() *apitest.Barrier { return f.BlockWrites("notifications") }, client, send)
}

func (f *fixture) killDuringCommit(table string, client *apitest.Client, send func(*apitest.Client) *apitest.Response) {
	f.killAtBarrier(func() *apitest.Barrier { return f.blockCommits(table) }, client, send)
}

func TestCrashInsideARequestLeavesNoPartOfIt(t *testing.T) {
	f := newFixture(t)

	f.killBeforeNotification(f.employee, func(client *apitest.Client) *apitest.Response {
		return client.Post("/leave-requests", f.newLeaveBody(1))
	})

	for _, table := range []string{"leave_requests", "leave_days", "approvals"} {
		assert.Zero(t, f.countRows(table), table)
	}
}

func TestCrashInsideADecisionLeavesTheRequestPending(t *testing.T) {
	f := newFixture(t)
	request := apitest.Post[openapi.LeaveRequestDetail](f.employee, "/leave-requests", f.newLeaveBody(1))
	approvePath := "/approvals/" + f.manager.FindApproval(request.ID).ID.String() + "/approve"

	f.killBeforeNotification(f.manager, func(client *apitest.Client) *apitest.Response { return client.Post(approvePath, nil) })

	assert.Equal(t, request, apitest.Get[openapi.LeaveRequestDetail](f.employee, "/leave-requests/"+request.ID.String()))
	assert.Zero(t, f.countRows("leave_ledger_entries"))
	f.startReplica().connect(f.manager).Post(approvePath, nil).RequireSuccess()
}

func TestReplayAfterACrashDuringCommitHasNoSecondEffect(t *testing.T) {
	f := newFixture(t)
	body := f.newExpenseBody()
	send := func(client *apitest.Client) *apitest.Response { return client.Post("/expenses", body) }
	f.killDuringCommit("expenses", f.employee, send)

	send(f.startReplica().connect(f.employee)).RequireStatus(http.StatusOK)

	assert.Len(t, f.manager.ListInbox(), 1)
	assert.Len(t, f.manager.ListNotifications("approvalRequested"), 1)
}

func TestReceiptSurvivesACrashDuringCommit(t *testing.T) {
	f := newFixture(t)
	expenseID, expected := f.createExpense(), apitest.EncodeJPEG(t, 8)

	f.killDuringCommit("expenses", f.employee, func(client *apitest.Client) *apitest.Response { return uploadReceipt(client, expenseID, expected) })

	assert.Equal(t, expected, downloadReceipt(f.startReplica().connect(f.employee), expenseID))
}

func TestQueueReplayedAcrossCrashesStoresEachItemOnce(t *testing.T) {
	const itemsPerKind, itemsPerCrash = 12, 7
	f := newFixture(t)
	var queue []queueItem
	for index := range itemsPerKind {
		queue = append(queue,
			queueItem{"/time-entries", f.newTimeEntryBody(index + 1)},
			queueItem{"/leave-requests", f.newLeaveBody(index + 1)},
			queueItem{"/expenses", f.newExpenseBody()})
	}

	// The kill lands at an arbitrary point of a later item, and the result must be the same for every point.
	var sentCount atomic.Int64
	for int(sentCount.Load()) < len(queue) {
		replica, killAt := f.startReplica(), min(int(sentCount.Load())+itemsPerCrash, len(queue))
		waitForLastResponse := apitest.StartRequest(func() (response *apitest.Response) {
			for _, item := range queue[sentCount.Load():] {
				response = replica.connect(f.employee).AllowingDisconnect().Post(item.path, item.body)
				if response.Status != http.StatusCreated && response.Status != http.StatusOK {
					break
				}
				sentCount.Add(1)
			}
			return response
		})
		apitest.WaitUntil(t, "the next items are acknowledged", func() bool { return int(sentCount.Load()) >= killAt })
		replica.kill()
		require.Less(t, waitForLastResponse().Status, http.StatusMultipleChoices)
	}

	for _, table := range []string{"time_entries", "leave_requests", "expenses"} {
		assert.Equal(t, itemsPerKind, f.countRows(table), table)
	}
	assert.Len(t, f.manager.ListInbox(), 2*itemsPerKind)
	assert.Len(t, f.manager.ListNotifications("approvalRequested"), 2*itemsPerKind)
}
