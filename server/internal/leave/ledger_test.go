package leave_test

import (
	"math/rand/v2"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/civil"
	"crewline/internal/openapi"
)

const (
	randomSeed     = 1
	operationCount = 160
	// The dates of requests and holidays are drawn from this many days around New Year.
	dateWindowDays = 90
)

// runRandomOperations mixes every operation that changes a balance while the clock crosses New Year.
// Many are refused, which must leave the ledger unchanged.
func runRandomOperations(t *testing.T, f fixture) {
	random := rand.New(rand.NewPCG(randomSeed, randomSeed))
	windowStart := civil.MustParseDate("2027-11-20")
	calendarPath := f.CreateDefaultCalendar()
	requestIDs := []uuid.UUID{uuid.New()}

	for index := range operationCount {
		f.Clock.SetDate(windowStart.AddDays(index * dateWindowDays / operationCount).String())
		date := windowStart.AddDays(random.IntN(dateWindowDays))
		switch random.IntN(8) {
		case 0, 1, 2:
			requestIDs = append(requestIDs, uuid.New())
			response := f.sendRequest(date.String(), date.AddDays(random.IntN(9)).String(), apitest.JSON{"id": requestIDs[len(requestIDs)-1]})
			require.Contains(t, []int{201, 422}, response.Status)
		case 3, 4:
			if inbox := f.manager.ListInbox(); len(inbox) > 0 {
				f.manager.Approve(inbox[0].SubjectID)
			}
		case 5:
			require.Contains(t, []int{200, 404}, cancelRequest(f.Owner, requestIDs[random.IntN(len(requestIDs))]).Status)
		case 6:
			require.Contains(t, []int{201, 422}, f.Owner.Post(calendarPath+"/holidays", apitest.JSON{"date": date, "name": "Holiday"}).Status)
		default:
			f.adjustBalance(f.Owner, date.Year(), float64(random.IntN(4))-1.5).RequireStatus(200)
			f.updateType(apitest.JSON{"annualDays": 15 + random.IntN(10), "carryOverCap": random.IntN(8)})
		}
	}
}

// sumRecords returns the totals of year from its ledger, with the pending and approved days of its requests.
func sumRecords(f fixture, year int) (sums totals, approvedDays float64) {
	for _, entry := range f.listLedger(year) {
		sums.entitled += entry.EntitledChange
		sums.used += entry.UsedChange
	}
	daysByStatus := map[openapi.LeaveStatus]float64{}
	for _, request := range apitest.Get[openapi.LeaveRequestList](f.employee, "/leave-requests?limit=200").Items {
		for _, charge := range f.GetLeaveRequest(request.ID).Years {
			if charge.Year == year {
				daysByStatus[request.Status] += charge.Days
			}
		}
	}
	sums.pending = daysByStatus[openapi.LeaveStatusPending]
	return sums, daysByStatus[openapi.LeaveStatusApproved]
}

func TestBalanceAgreesWithLedgerAndRequestsAfterRandomOperations(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 20, "carryOverCap": 5})

	runRandomOperations(t, f)

	for _, year := range []int{2027, 2028} {
		expected, approvedDays := sumRecords(f, year)
		require.Positive(t, approvedDays)
		assert.Equal(t, expected, f.getTotals(year))
		assert.Equal(t, approvedDays, expected.used)
	}
}
