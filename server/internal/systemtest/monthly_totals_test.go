package systemtest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const totalMismatchesQuery = `
	SELECT format('project %s, member %s, month %s: expected %s, actual %s', project_id, member_id, month_start, expected.minutes, actual.minutes)
	FROM (
		SELECT project_id, member_id, date_trunc('month', work_date)::date AS month_start, sum(minutes) AS minutes
		FROM time_entries WHERE NOT needs_review GROUP BY 1, 2, 3
	) AS expected
	FULL JOIN monthly_time_totals AS actual USING (project_id, member_id, month_start)
	WHERE coalesce(expected.minutes, 0) <> coalesce(actual.minutes, 0)`

// listTotalMismatches describes each monthly total that differs from the sum of its time entries.
func (f *fixture) listTotalMismatches() []string {
	var mismatches []string
	require.NoError(f.t, f.DB.Raw(totalMismatchesQuery).Scan(&mismatches).Error)
	return mismatches
}

func TestMonthlyTotalsFollowEveryKindOfChangeToTheirEntries(t *testing.T) {
	f := newFixture(t)
	otherProjectID := f.createProject("Shop")
	for _, daysAgo := range []int{1, 2, 3, 40, 41} {
		f.employee.Post("/time-entries", f.newTimeEntryBody(daysAgo)).RequireSuccess()
	}
	const earlierEntries = " WHERE id IN (SELECT id FROM time_entries ORDER BY start_at LIMIT 3)"

	for _, statement := range []string{
		"UPDATE time_entries SET note = 'Call'",
		"UPDATE time_entries SET minutes = 45" + earlierEntries,
		"UPDATE time_entries SET work_date = work_date - 31",
		"UPDATE time_entries SET project_id = '" + otherProjectID.String() + "'" + earlierEntries,
		"UPDATE time_entries SET needs_review = true" + earlierEntries,
		"UPDATE time_entries SET needs_review = NOT needs_review",
		"DELETE FROM time_entries" + earlierEntries,
		"DELETE FROM time_entries",
	} {
		f.executeSQL(statement)

		assert.Empty(t, f.listTotalMismatches(), statement)
	}
}
