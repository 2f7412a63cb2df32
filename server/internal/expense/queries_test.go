package expense_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestListLeavesOutDraftsOfOtherMembers(t *testing.T) {
	f := newFixture(t)
	draft := f.createDraft()
	query := "?projectId=" + f.projectID.String()

	assert.Equal(t, []uuid.UUID{draft.ID}, listExpenseIDs(f.employee, query))
	assert.Empty(t, listExpenseIDs(f.projectOwner, query))
}

func TestListFiltersByStatus(t *testing.T) {
	f := newFixture(t)
	f.createExpense(nil)
	rejected := f.createRejectedExpense()

	assert.Equal(t, []uuid.UUID{rejected.ID}, listExpenseIDs(f.employee, "?status=rejected"))
}

func TestListPagesByLatestDate(t *testing.T) {
	f := newFixture(t)
	older := f.createExpense(apitest.JSON{"date": "2027-02-01"})
	newer := f.createExpense(nil)

	firstPage := apitest.Get[openapi.ExpenseList](f.employee, "/expenses?limit=1")

	assert.Equal(t, newer.ID, firstPage.Items[0].ID)
	assert.Equal(t, []uuid.UUID{older.ID}, listExpenseIDs(f.employee, "?cursor="+*firstPage.NextCursor))
}
