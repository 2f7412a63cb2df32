package leave_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// fixture is an organization with one leave type, a manager and their report. Today is Wednesday 2027-03-10.
type fixture struct {
	*apitest.Organization
	manager     *apitest.Client
	employee    *apitest.Client
	leaveTypeID uuid.UUID
}

// totals is a balance in a form that one assertion can compare.
type totals struct{ entitled, used, pending float64 }

func newFixture(t *testing.T, typeFields apitest.JSON) fixture {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	leaveType := apitest.Post[openapi.LeaveType](org.Owner, "/leave-types", apitest.JSON{"name": "Annual"}.With(typeFields))
	return fixture{Organization: org, manager: manager, employee: org.AddReport(manager), leaveTypeID: leaveType.ID}
}

func (f fixture) newRequestBody(startDate, endDate string, overrides ...apitest.JSON) apitest.JSON {
	return apitest.JSON{"id": uuid.New(), "leaveTypeId": f.leaveTypeID, "startDate": startDate, "endDate": endDate}.With(overrides...)
}

func (f fixture) sendRequest(startDate, endDate string, overrides ...apitest.JSON) *apitest.Response {
	return f.employee.Post("/leave-requests", f.newRequestBody(startDate, endDate, overrides...))
}

func (f fixture) createRequest(startDate, endDate string, overrides ...apitest.JSON) openapi.LeaveRequestDetail {
	return apitest.Post[openapi.LeaveRequestDetail](f.employee, "/leave-requests", f.newRequestBody(startDate, endDate, overrides...))
}

func (f fixture) createApprovedRequest(startDate, endDate string) openapi.LeaveRequestDetail {
	request := f.createRequest(startDate, endDate)
	f.manager.Approve(request.ID)
	return request
}

func cancelRequest(client *apitest.Client, requestID uuid.UUID) *apitest.Response {
	return client.Post(apitest.FormatLeaveRequestPath(requestID)+"/cancel", nil)
}

func (f fixture) updateType(fields apitest.JSON) {
	apitest.Put[openapi.LeaveType](f.Owner, "/leave-types/"+f.leaveTypeID.String(), apitest.JSON{"name": "Annual"}.With(fields))
}

func (f fixture) adjustBalance(client *apitest.Client, year int, days float64) *apitest.Response {
	return client.Post("/leave-balances/adjust", apitest.JSON{
		"memberId": f.employee.MemberID, "leaveTypeId": f.leaveTypeID, "year": year, "days": days, "reason": "Contract change",
	})
}

func (f fixture) listBalances(year int) []openapi.LeaveBalance {
	return apitest.Get[openapi.LeaveBalanceList](f.Owner, fmt.Sprintf("/leave-balances?year=%d&memberId=%s", year, f.employee.MemberID)).Items
}

func (f fixture) getTotals(year int) totals {
	balance := f.listBalances(year)[0]
	return totals{*balance.Entitled, balance.Used, balance.Pending}
}

func (f fixture) listLedger(year int) []openapi.LeaveLedgerEntry {
	return apitest.Get[openapi.LeaveLedgerEntryList](f.employee, fmt.Sprintf("/leave-balances/history?year=%d&leaveTypeId=%s", year, f.leaveTypeID)).Items
}

// describeLedger returns each entry as "kind entitledChange usedChange", newest first.
func (f fixture) describeLedger(year int) []string {
	var descriptions []string
	for _, entry := range f.listLedger(year) {
		descriptions = append(descriptions, fmt.Sprint(entry.Kind, " ", entry.EntitledChange, entry.UsedChange))
	}
	return descriptions
}

func (f fixture) addHoliday(calendarPath, date string) openapi.Holiday {
	return apitest.Post[openapi.Holiday](f.Owner, calendarPath+"/holidays", apitest.JSON{"date": date, "name": "Holiday"})
}

func (f fixture) setHireDate(hireDate string) {
	f.UpdateMember(f.employee, apitest.JSON{"hireDate": hireDate})
}
