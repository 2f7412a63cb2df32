package systemtest_test

import (
	"net/http"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

const fromProcessConnections = " FROM pg_stat_activity WHERE datname = current_database() AND application_name = '" + applicationName + "'"

func (f *fixture) countProcessConnections() int {
	var connectionCount int
	require.NoError(f.t, f.DB.Raw("SELECT count(*)"+fromProcessConnections).Scan(&connectionCount).Error)
	return connectionCount
}

// terminateProcessConnections does what a restart of PostgreSQL does, to the pool and the LISTEN connection.
func (f *fixture) terminateProcessConnections() {
	const terminationTimeoutMilliseconds = "60000"
	f.executeSQL("SELECT pg_terminate_backend(pid, " + terminationTimeoutMilliseconds + ")" + fromProcessConnections)
}

// retryWhileUnavailable repeats send after a 503, as the phone's queue does.
func retryWhileUnavailable(t *testing.T, send func() *apitest.Response) (response *apitest.Response) {
	t.Helper()
	apitest.WaitUntil(t, "the server has recovered", func() bool {
		response = send()
		return response.Status != http.StatusServiceUnavailable
	})
	return response
}

func TestWriteOnATerminatedConnectionIsRolledBackAndCanBeRepeated(t *testing.T) {
	f := newFixture(t)
	employee, body := f.startReplica().connect(f.employee), f.newLeaveBody(1)
	send := func() *apitest.Response { return employee.Post("/leave-requests", body) }
	barrier := f.BlockWrites("notifications")
	waitForResponse := apitest.StartRequest(send)
	barrier.WaitForBlocked(1)

	f.terminateProcessConnections()
	barrier.Release()

	waitForResponse().RequireCode(http.StatusServiceUnavailable, "unavailable")
	retryWhileUnavailable(t, send).RequireStatus(http.StatusCreated)
	assert.Len(t, f.manager.ListInbox(), 1)
}

func TestLiveEventsResumeAfterTheListenerIsTerminated(t *testing.T) {
	f := newFixture(t)
	replica := f.startReplica()
	oldStream := replica.connect(f.employee).OpenEvents()

	f.terminateProcessConnections()

	// The close makes the app refetch what it missed.
	require.Equal(t, websocket.CloseServiceRestart, oldStream.WaitForClose())
	replica.waitForLog("receiving live events", 2)
	newStream := replica.connect(f.employee).OpenEvents()
	task := apitest.Post[openapi.Task](f.manager, "/tasks", f.newTaskBody())
	newStream.WaitFor(model.SubjectTypeTask, task.ID)
}

func TestUnreachableDatabaseFailsReadinessButNotHealth(t *testing.T) {
	f := newFixture(t)
	proxy := f.startDatabaseProxy()
	replica := f.startReplica(proxy.setting)

	proxy.stopForwarding()

	apitest.WaitUntil(t, "readiness fails", func() bool { return fetchStatus(t, replica.URL+"/readyz") == http.StatusServiceUnavailable })
	assert.Equal(t, http.StatusOK, fetchStatus(t, replica.URL+"/healthz"))
}

// A 401 would sign the member out and clear the phone's cache.
func TestRequestsAreUnavailableDuringAnOutageAndSucceedAfterIt(t *testing.T) {
	f := newFixture(t)
	proxy := f.startDatabaseProxy()
	employee := f.startReplica(proxy.setting).connect(f.employee)
	requests := []func() *apitest.Response{
		func() *apitest.Response { return employee.Get("/dashboard") },
		func() *apitest.Response { return employee.Post("/expenses", f.newExpenseBody()) },
		func() *apitest.Response {
			return employee.Post("/auth/sign-in", apitest.JSON{"email": employee.Email, "password": apitest.Password})
		},
	}

	proxy.stopForwarding()
	apitest.WaitUntil(t, "the connections have ended", func() bool { return f.countProcessConnections() == 0 })
	for _, send := range requests {
		send().RequireCode(http.StatusServiceUnavailable, "unavailable")
	}

	proxy.startForwarding()
	for _, send := range requests {
		retryWhileUnavailable(t, send).RequireSuccess()
	}
}

func TestReceiptIsKeptWhenTheResultOfItsCommitIsLost(t *testing.T) {
	f := newFixture(t)
	proxy := f.startDatabaseProxy()
	employee := f.startReplica(proxy.setting).connect(f.employee)
	expenseID, expected := f.createExpense(), apitest.EncodeJPEG(t, 8)
	barrier := f.blockCommits("expenses")
	waitForResponse := apitest.StartRequest(func() *apitest.Response { return uploadReceipt(employee, expenseID, expected) })
	barrier.WaitForBlocked(1)

	proxy.stopForwarding()
	waitForResponse().RequireCode(http.StatusServiceUnavailable, "unavailable")
	barrier.Release()

	apitest.WaitUntil(t, "the commit has completed", func() bool { return f.countRows("commit_log") > 0 })
	assert.Equal(t, expected, downloadReceipt(f.employee, expenseID))
}
