package leave_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func (f fixture) listBalanceAuditActions() []string {
	var actions []string
	for _, entry := range apitest.Get[openapi.AuditEntryList](f.Owner, "/audit-entries?kind=balance").Items {
		actions = append(actions, entry.Action)
	}
	return actions
}

func TestEachEditedEntitlementRuleIsAudited(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	f.updateType(apitest.JSON{"annualDays": 12, "carryOverCap": 5, "proratesHireYear": true})

	assert.ElementsMatch(t, []string{"allowanceChanged", "carryOverChanged", "prorationChanged"}, f.listBalanceAuditActions())
}

func TestOnlyAHolidayThatChangesLeaveIsAudited(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	f.createApprovedRequest("2027-03-22", "2027-03-26")
	calendarPath := f.CreateDefaultCalendar()

	f.addHoliday(calendarPath, "2027-03-26")
	f.addHoliday(calendarPath, "2027-03-29")

	assert.Equal(t, []string{"leaveRecalculated"}, f.listBalanceAuditActions())
}

func TestHireDateChangeIsAudited(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})

	f.setHireDate("2027-07-01")

	assert.Equal(t, []string{"hireDateChanged"}, f.listBalanceAuditActions())
}
