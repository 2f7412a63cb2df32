package systemtest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func TestLiveEventReachesASocketOnTheOtherReplica(t *testing.T) {
	f := newFixture(t)
	first, second := f.startReplica(), f.startReplica()
	stream := second.connect(f.employee).OpenEvents()

	task := apitest.Post[openapi.Task](first.connect(f.manager), "/tasks", f.newTaskBody())

	stream.WaitFor(model.SubjectTypeTask, task.ID)
}

func TestSignOutClosesASocketOnTheOtherReplica(t *testing.T) {
	f := newFixture(t)
	first, second := f.startReplica(), f.startReplica()
	stream := second.connect(f.employee).OpenEvents()
	// A delivery shows that the socket has passed its first check of the token.
	stream.Drain()

	first.connect(f.employee).Post("/auth/sign-out", nil).RequireSuccess()

	assert.Equal(t, apitest.CloseUnauthenticated, stream.WaitForClose())
}

func TestReceiptUploadedOnOneReplicaIsReadOnTheOther(t *testing.T) {
	f := newFixture(t)
	first, second := f.startReplica(), f.startReplica()
	expenseID, expected := f.createExpense(), apitest.EncodeJPEG(t, 8)

	uploadReceipt(first.connect(f.employee), expenseID, expected).RequireSuccess()

	assert.Equal(t, expected, downloadReceipt(second.connect(f.manager), expenseID))
}

func TestAddressRateLimitCountsTheRequestsOfAllReplicas(t *testing.T) {
	server := apitest.NewServer(t)
	first, second := startReplica(t, server, "AUTH_RATE_LIMIT=2"), startReplica(t, server, "AUTH_RATE_LIMIT=2")
	body := apitest.JSON{"email": "ana@example.com"}

	var actual []int
	for _, replica := range []*process{first, second, first, second} {
		actual = append(actual, replica.Anonymous().Post("/auth/request-password-reset", body).Status)
	}

	assert.Equal(t, []int{204, 204, 429, 429}, actual)
}

func TestAccountRateLimitCountsTheGuessesOnAllReplicas(t *testing.T) {
	f := newFixture(t)
	first, second := f.startReplica(), f.startReplica()
	guess := apitest.JSON{"email": f.employee.Email, "password": "wrong password"}

	for range 5 {
		first.Anonymous().Post("/auth/sign-in", guess).RequireStatus(http.StatusUnauthorized)
		second.Anonymous().Post("/auth/sign-in", guess).RequireStatus(http.StatusUnauthorized)
	}

	second.Anonymous().Post("/auth/sign-in", guess).RequireCode(http.StatusTooManyRequests, "rate_limited")
}
