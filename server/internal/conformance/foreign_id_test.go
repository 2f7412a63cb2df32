package conformance_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

// recordsByIDName names the fixture's record for each id in a body or filter.
var recordsByIDName = map[string]string{
	"actorId": "manager", "approverId": "manager", "assigneeId": "member", "calendarId": "calendar", "cycleId": "laterCycle",
	"delegateId": "member", "expenseIds": "approvedExpense", "leaveTypeId": "leaveType", "managerId": "manager",
	"memberId": "member", "onBehalfOfId": "member", "ownerId": "projectOwner", "projectId": "project",
	"requesterId": "member", "reviewerId": "manager", "taskId": "task", "timesheetId": "timesheet",
}

// idReference is one position of a request at which it names a record.
type idReference struct {
	description string
	recordName  string
	setID       func(id string) request
}

func (f *fixture) getRecordName(idName string) string {
	require.Contains(f.t, recordsByIDName, idName)
	return recordsByIDName[idName]
}

func (f *fixture) listFilterReferences(base request) []idReference {
	var references []idReference
	for _, parameter := range listQueryParameters(base.operation) {
		if name := parameter.Name; parameter.Schema.Value.Format == "uuid" {
			references = append(references, idReference{name, f.getRecordName(name), func(id string) request { return base.withParameter(name, id) }})
		}
	}
	return references
}

// listReferences returns the ids that r has, and the optional ones that its operation takes.
func (f *fixture) listReferences(r row) []idReference {
	base := f.buildRequest(r)
	references := f.listFilterReferences(base)
	for _, placeholder := range placeholderPattern.FindAllString(r.getPath()+r.body, -1) {
		if name := placeholder[1:]; name != "newID" && uuid.Validate(f.values[name]) == nil {
			references = append(references, idReference{placeholder, name, func(id string) request {
				return f.buildRequestWith(r, name, id)
			}})
		}
	}
	for name, property := range listBodyProperties(base.operation) {
		isClientGenerated := name == "id" || name == "editId"
		if property.Value.Format == "uuid" && !isClientGenerated && !strings.Contains(r.body, `"`+name+`": "$`) {
			references = append(references, idReference{name, f.getRecordName(name), func(id string) request { return base.withProperty(name, encodeJSON(id)) }})
		}
	}
	return references
}

func TestIDOfAnotherOrganizationIsTreatedAsUnknown(t *testing.T) {
	f := newPeopleFixture(t, apitest.NewServer(t))
	f.addRecords()
	foreign := newPeopleFixture(t, f.org.Server)
	foreign.addRecords()
	f.snapshot = takeSnapshot(t, f.org.Server)

	for _, r := range allRows {
		for _, reference := range f.listReferences(r) {
			unknownID, foreignID := uuid.NewString(), foreign.values[reference.recordName]
			expected := f.sendRequest(r.chooseCaller(), reference.setID(unknownID))
			actual := f.sendRequest(r.chooseCaller(), reference.setID(foreignID))

			assert.Less(t, actual.Status, http.StatusInternalServerError, "%s of %s: %s", reference.description, r.route, actual)
			assert.Equal(t, expected.Status, actual.Status, "%s of %s: %s", reference.description, r.route, actual)
			assert.Equal(t, strings.ReplaceAll(string(expected.Body), unknownID, foreignID), string(actual.Body), "%s of %s", reference.description, r.route)
		}
		if f.buildRequest(r).isWrite() && !assert.Empty(t, f.snapshot.listChangedTables(), "%s stored an unknown or foreign id", r.route) {
			f.snapshot.restore()
		}
	}
}
