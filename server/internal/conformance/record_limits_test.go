package conformance_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

func TestRoundsOfARequestAreLimited(t *testing.T) {
	f := newFixture(t)
	f.mustSend(member, "POST /expenses/$expense/withdraw", `{}`)
	require.NoError(t, f.org.DB.Exec("UPDATE approvals SET round = 100 WHERE subject_id = ?", f.values["expense"]).Error)

	response := f.sendRequest(member, f.buildRequest(row{route: "POST /expenses/$expense/submit"}))

	response.RequireCode(http.StatusUnprocessableEntity, "round_limit_reached")
}

func TestHistoryOfABalanceIsLimited(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.org.DB.Exec(`
		INSERT INTO leave_ledger_entries (id, org_id, member_id, leave_type_id, year, kind, entitled_change, used_change, reason, created_at)
		SELECT gen_random_uuid(), org_id, member_id, leave_type_id, year, kind, 0, 0, reason, created_at
		FROM leave_ledger_entries, generate_series(1, 999) WHERE kind = 'adjustment'`).Error)

	for who, r := range map[caller]row{
		member: {route: "POST /leave-requests", body: `{` + leaveFields + `}`},
		hr:     {route: "POST /leave-balances/adjust", body: adjustmentBody},
	} {
		f.sendRequest(who, f.buildRequest(r)).RequireCode(http.StatusUnprocessableEntity, "leave_history_limit_reached")
	}
}

func TestAutomationRulesAreLimited(t *testing.T) {
	org := apitest.NewOrganization(t)
	createRule := func(index int) *apitest.Response {
		steps := []apitest.JSON{{"title": "Step", "ownerRole": "hr", "dueOffsetDays": 0}}
		template := apitest.Post[record](org.Owner, "/onboarding-templates", apitest.JSON{"name": fmt.Sprint("Template ", index), "steps": steps})
		return org.Owner.Post("/automation-rules", apitest.JSON{"trigger": "newHireAdded", "action": "assignChecklist", "target": template.ID})
	}
	// A new organization has one rule.
	for index := range 49 {
		createRule(index).RequireSuccess()
	}

	createRule(49).RequireCode(http.StatusUnprocessableEntity, "rule_limit_reached")
}
