package project_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestProjectListFilters(t *testing.T) {
	f := newFixture(t)
	createProject(f.Owner, apitest.JSON{"name": "100% uptime", "status": "onHold"})
	createProject(f.manager, apitest.JSON{"name": "Old site", "status": "archived"})

	for query, expected := range map[string][]string{
		"":                                      {"100% uptime", "Web shop"},
		"status=onHold":                         {"100% uptime"},
		"status=archived":                       {"Old site"},
		"includeArchived=true":                  {"100% uptime", "Old site", "Web shop"},
		"memberId=" + f.Owner.MemberID.String(): {"100% uptime"},
		"search=SHOP":                           {"Web shop"},
		"search=%25":                            {"100% uptime"},

		"ownerId=" + f.manager.MemberID.String(): {"Web shop"},
	} {
		require.Equal(t, expected, listProjectNames(f.manager, query), query)
	}
}

func TestDateRangeKeepsTheProjectsThatRunInIt(t *testing.T) {
	f := newFixture(t)
	createProject(f.manager, apitest.JSON{"name": "Fair", "startDate": "2027-02-01", "deadline": "2027-02-28"})

	for query, expected := range map[string][]string{
		"from=2027-02-28": {"Fair", "Web shop"},
		"from=2027-03-01": {"Web shop"},
		"to=2027-02-01":   {"Fair", "Web shop"},
		"to=2027-01-31":   {"Web shop"},
	} {
		require.Equal(t, expected, listProjectNames(f.manager, query), query)
	}
}

func TestProjectsSortAlphabeticallyWhateverTheCaseOrAccent(t *testing.T) {
	f := newFixture(t)
	for _, name := range []string{"Übersetzung", "iPhone app", "Ábaco", "Zoo"} {
		createProject(f.manager, apitest.JSON{"name": name})
	}

	actual := listProjectNames(f.manager, "")

	require.Equal(t, []string{"Ábaco", "iPhone app", "Übersetzung", "Web shop", "Zoo"}, actual)
}

func TestCompletedProjectsComeLastAcrossPages(t *testing.T) {
	f := newFixture(t)
	createProject(f.manager, apitest.JSON{"name": "Annual report", "status": "completed"})

	firstPage := apitest.Get[openapi.ProjectList](f.manager, "/projects?limit=1")
	actual := listProjectNames(f.manager, "cursor="+*firstPage.NextCursor)

	require.Equal(t, []string{"Annual report"}, actual)
}

func TestProjectSearchIgnoresAccents(t *testing.T) {
	f := newFixture(t)
	createProject(f.manager, apitest.JSON{"name": "Migración"})

	actual := listProjectNames(f.manager, "search=migracion")

	require.Equal(t, []string{"Migración"}, actual)
}
