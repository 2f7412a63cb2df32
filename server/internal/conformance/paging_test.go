package conformance_test

import (
	"encoding/json"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
)

// newPagingFixture has at least two records in each list.
func newPagingFixture(t *testing.T) *fixture {
	f := newPeopleFixture(t, apitest.NewServer(t))
	f.addRecords()
	f.mustSend(hr, "POST /projects", projectBody)
	f.mustSend(hr, "POST /tasks", taskBody)
	f.mustSend(hr, "POST /tasks/$task/comments", `{"body": "Noted"}`)
	f.mustSend(hr, "POST /onboarding-templates", templateBody)
	f.mustSend(hr, "POST /onboarding-templates/$template/assign", `{"memberId": "$newcomer"}`)
	f.mustSend(member, "POST /timesheets/$emptyWeek/submit", `{}`)
	f.mustSend(teammate, "POST /time-entries", timeEntryBody)
	f.mustSend(member, "POST /expenses", expenseBody)
	f.clients[manager].Approve(uuid.MustParse(f.values["newID"]))
	f.clients[manager].Approve(uuid.MustParse(f.values["leave"]))
	return f
}

// page holds its records in Items, or in Rows for a report.
type page struct {
	Items, Rows []json.RawMessage
	NextCursor  *string
}

func (p page) getRecords() []json.RawMessage { return slices.Concat(p.Items, p.Rows) }

func (f *fixture) fetchPage(who caller, r request) page {
	f.t.Helper()
	return apitest.Decode[page](f.sendRequest(who, r).RequireSuccess())
}

type pagedRequest struct {
	who     caller
	request request
}

// listPagedRequests pairs each operation that takes a cursor with the caller who has the longest list.
func (f *fixture) listPagedRequests() []pagedRequest {
	var lists []pagedRequest
	for _, r := range f.listFirstRows() {
		request := f.buildRequest(r)
		if request.operation.Parameters.GetByInAndName(openapi3.ParameterInQuery, "cursor") == nil {
			continue
		}
		longest, recordCount := hr, 0
		for _, who := range []caller{hr, manager, member} {
			if count := len(apitest.Decode[page](f.sendRequest(who, request)).getRecords()); count > recordCount {
				longest, recordCount = who, count
			}
		}
		lists = append(lists, pagedRequest{longest, request})
	}
	return lists
}

func TestPagesOfOneRecordAddUpToTheList(t *testing.T) {
	f := newPagingFixture(t)
	for _, list := range f.listPagedRequests() {
		expected := f.fetchPage(list.who, list.request.withParameter("limit", "200")).getRecords()

		var actual []json.RawMessage
		request := list.request.withParameter("limit", "1")
		for range expected {
			current := f.fetchPage(list.who, request)
			assert.Len(t, current.getRecords(), 1, request.path)
			actual = append(actual, current.getRecords()...)
			if current.NextCursor == nil {
				break
			}
			assert.Less(t, len(actual), len(expected), "the last page of %s has a cursor", request.path)
			request = request.withParameter("cursor", *current.NextCursor)
		}
		assert.Greater(t, len(expected), 1, request.path)
		assert.JSONEq(t, encodeJSON(expected), encodeJSON(actual), request.path)
	}
}
