package audit_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/audit"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func recordEntry(t *testing.T, org *apitest.Organization, actor, member *apitest.Client, action audit.Action, params audit.Params) {
	t.Helper()
	entry := audit.Entry{Action: action, MemberID: member.MemberID, SubjectType: model.SubjectTypeMember, SubjectID: member.MemberID, Params: params}
	require.NoError(t, audit.Record(org.DB, org.NewActor(actor), entry))
}

func listActions(client *apitest.Client, query string) []audit.Action {
	actions := []audit.Action{}
	for _, entry := range apitest.Get[openapi.AuditEntryList](client, "/audit-entries?"+query).Items {
		actions = append(actions, audit.Action(entry.Action))
	}
	return actions
}

func TestEntryNamesEveryPersonInIt(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager, employee := org.AddManager(), org.AddEmployee()
	recordEntry(t, org, org.Owner, employee, audit.ActionManagerChanged, audit.Params{"fromMemberId": nil, "toMemberId": manager.MemberID})

	actual := apitest.Get[openapi.AuditEntryList](org.Owner, "/audit-entries").Items[0]

	expectedParams := map[string]any{"fromMemberId": nil, "fromMemberName": nil, "toMemberId": manager.MemberID.String(), "toMemberName": manager.Name}
	require.Equal(t, &org.Owner.Name, actual.ActorName)
	require.Equal(t, &employee.Name, actual.MemberName)
	require.Equal(t, expectedParams, actual.Params)
}

func TestFiltersNarrowLog(t *testing.T) {
	org := apitest.NewOrganization(t)
	hr, employee := org.AddHR(), org.AddEmployee()
	berlinMidnight := time.Date(2027, time.March, 10, 23, 0, 0, 0, time.UTC)
	org.Clock.Set(berlinMidnight.Add(-time.Second))
	recordEntry(t, org, org.Owner, hr, audit.ActionRoleChanged, nil)
	org.Clock.Set(berlinMidnight)
	recordEntry(t, org, hr, employee, audit.ActionBalanceAdjusted, nil)

	expectedByQuery := map[string][]audit.Action{
		"":                                 {audit.ActionBalanceAdjusted, audit.ActionRoleChanged},
		"kind=role":                        {audit.ActionRoleChanged},
		"actorId=" + hr.MemberID.String():  {audit.ActionBalanceAdjusted},
		"memberId=" + hr.MemberID.String(): {audit.ActionRoleChanged},
		"to=2027-03-10":                    {audit.ActionRoleChanged},
		"from=2027-03-11":                  {audit.ActionBalanceAdjusted},
	}
	for query, expected := range expectedByQuery {
		assert.Equal(t, expected, listActions(hr, query), "query %q", query)
	}
}

func TestCursorContinuesAmongEntriesOfOneInstant(t *testing.T) {
	org := apitest.NewOrganization(t)
	recordEntry(t, org, org.Owner, org.Owner, audit.ActionRoleChanged, nil)
	recordEntry(t, org, org.Owner, org.Owner, audit.ActionBalanceAdjusted, nil)

	cursor := apitest.Get[openapi.AuditEntryList](org.Owner, "/audit-entries?limit=1").NextCursor

	require.Equal(t, []audit.Action{audit.ActionRoleChanged}, listActions(org.Owner, "cursor="+*cursor))
}

func TestManagerMayNotReadLog(t *testing.T) {
	apitest.NewOrganization(t).AddManager().Get("/audit-entries").RequireStatus(http.StatusForbidden)
}

func TestAnotherOrganizationSeesNoEntry(t *testing.T) {
	org := apitest.NewOrganization(t)
	recordEntry(t, org, org.Owner, org.Owner, audit.ActionRoleChanged, nil)
	otherOwner := org.AddOrganization(apitest.OrganizationOptions{}).Owner

	require.Empty(t, listActions(otherOwner, "memberId="+org.Owner.MemberID.String()))
}
