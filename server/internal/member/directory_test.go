package member_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func formatMemberPath(client *apitest.Client) string { return "/members/" + client.MemberID.String() }

func listNames(client *apitest.Client, query string) []string {
	names := []string{}
	for _, member := range apitest.Get[openapi.MemberList](client, "/members?"+query).Items {
		names = append(names, member.DisplayName)
	}
	return names
}

func TestDirectorySortsByNameIgnoringCaseAndAccents(t *testing.T) {
	org := apitest.NewOrganization(t)
	for _, name := range []string{"Zoe", "émile", "Fay", "Dan"} {
		org.AddMember(apitest.MemberOptions{Name: name})
	}

	assert.Equal(t, []string{"Dan", "émile", "Fay", "Zoe"}, listNames(org.Owner, "role=employee"))
}

func TestDirectoryPagesThroughEqualNamesWithoutGapOrRepeat(t *testing.T) {
	org := apitest.NewOrganization(t)
	first, second := org.AddMember(apitest.MemberOptions{Name: "Ana"}), org.AddMember(apitest.MemberOptions{Name: "Ana"})

	firstPage := apitest.Get[openapi.MemberList](org.Owner, "/members?role=employee&limit=1")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := apitest.Get[openapi.MemberList](org.Owner, "/members?role=employee&limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, first.MemberID, firstPage.Items[0].ID)
	assert.Equal(t, second.MemberID, secondPage.Items[0].ID)
	assert.Nil(t, secondPage.NextCursor)
}

func TestSearchMatchesNameEmailAndTeamLiterally(t *testing.T) {
	org := apitest.NewOrganization(t)
	org.AddMember(apitest.MemberOptions{Name: "João O'Brien", Team: "100% Design"})
	org.AddMember(apitest.MemberOptions{Name: "李明", Email: "li_ming@example.org"})

	expectedNamesBySearch := map[string][]string{
		"JOAO o'b":    {"João O'Brien"},
		"%":           {"João O'Brien"},
		"_":           {"李明"},
		"明":           {"李明"},
		"example.org": {"李明"},
		`\`:           {},
	}
	for search, expected := range expectedNamesBySearch {
		assert.Equal(t, expected, listNames(org.Owner, "search="+url.QueryEscape(search)), search)
	}
}

func TestDirectoryFiltersByTeam(t *testing.T) {
	org := apitest.NewOrganization(t)
	expected := org.AddMember(apitest.MemberOptions{Team: "Ops"})

	assert.Equal(t, []string{expected.Name}, listNames(org.AddEmployee(), "team=Ops"))
}

func TestDirectoryFiltersByManager(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	report := org.AddReport(manager)

	assert.Equal(t, []string{report.Name}, listNames(report, "managerId="+manager.MemberID.String()))
}

func TestProjectFilterListsMembersOnlyToProjectReaders(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	project := apitest.Post[openapi.Project](manager, "/projects", apitest.JSON{"name": "Website", "startDate": "2027-01-04"})
	query := "projectId=" + project.ID.String()

	assert.Equal(t, []string{manager.Name}, listNames(org.Owner, query))
	assert.Empty(t, listNames(org.AddEmployee(), query))
}

func TestWorkReadableFilterKeepsSelfAndDirectReports(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	report := org.AddReport(manager)
	org.AddReport(report)

	assert.Equal(t, []string{manager.Name, report.Name}, listNames(manager, "workReadable=true"))
}

func TestHireDateIsReadableByMemberManagerAndHROnly(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	report := org.AddReport(manager)

	for _, reader := range []*apitest.Client{report, manager, org.AddHR()} {
		assert.NotNil(t, apitest.Get[openapi.Member](reader, formatMemberPath(report)).HireDate, reader.Name)
	}
	assert.Nil(t, apitest.Get[openapi.Member](org.AddManager(), formatMemberPath(report)).HireDate)
}

func TestOtherOrganizationsMembersAreInvisible(t *testing.T) {
	org := apitest.NewOrganization(t)
	other := org.AddOrganization(apitest.OrganizationOptions{})

	other.Owner.Get(formatMemberPath(org.Owner)).RequireStatus(404)
	assert.Equal(t, []string{other.Owner.Name}, listNames(other.Owner, ""))
}

func TestTeamsAreListedWithTheirSize(t *testing.T) {
	org := apitest.NewOrganization(t)
	for _, team := range []string{"Ops", " Ops ", "design", ""} {
		org.AddMember(apitest.MemberOptions{Team: team})
	}

	expected := []openapi.Team{{Name: "design", MemberCount: 1}, {Name: "Ops", MemberCount: 2}}
	assert.Equal(t, expected, apitest.Get[openapi.TeamList](org.Owner, "/teams").Items)
}
