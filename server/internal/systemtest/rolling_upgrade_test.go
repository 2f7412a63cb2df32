package systemtest_test

import (
	"testing"

	"crewline/internal/apitest"
)

// In an upgrade, the first new replica migrates while the others still hold prepared statements.
func TestRunningReplicaRecoversFromAMigrationThatAddsAColumn(t *testing.T) {
	f := newFixture(t)
	send := func() *apitest.Response { return f.employee.Post("/expenses", f.newExpenseBody()) }
	send().RequireSuccess()

	f.executeSQL("ALTER TABLE members ADD COLUMN added_by_a_later_release text")

	retryWhileUnavailable(t, send).RequireSuccess()
}
