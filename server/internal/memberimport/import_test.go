package memberimport_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/memberimport"
	"crewline/internal/openapi"
)

func TestPreviewCreatesNobody(t *testing.T) {
	org := apitest.NewOrganization(t)

	previewFile(org.Owner, readFixture(t, "clean.csv"))

	assert.Empty(t, listInvited(org.Owner))
}

func TestImportLinksAManagerFromALaterBatch(t *testing.T) {
	org := apitest.NewOrganization(t)

	importFile(org.Owner, buildPeopleFile(1002))

	first := apitest.Get[openapi.MemberList](org.Owner, "/members?search=staff0@").Items[0]
	assert.Equal(t, "chief", getText(first.ManagerName))
}

func TestImportingAgainChangesNothing(t *testing.T) {
	org := apitest.NewOrganization(t)
	importFile(org.Owner, readFixture(t, "clean.csv"))
	expected := listInvited(org.Owner)

	result := importFile(org.Owner, readFixture(t, "typed-with-title.csv"))

	assert.Equal(t, 3, result.UnchangedCount)
	assert.Equal(t, expected, listInvited(org.Owner))
}

func TestOneBadRowImportsNobody(t *testing.T) {
	org := apitest.NewOrganization(t)

	uploadFile(org.Owner, "", joinLines("Email", "a@example.com", "not an email")).RequireCode(422, memberimport.CodeHasErrors)

	assert.Empty(t, listInvited(org.Owner))
}

func TestInvitationsWaitUntilHRSendsThem(t *testing.T) {
	org := apitest.NewOrganization(t)

	importFile(org.Owner, readFixture(t, "clean.csv"))

	assert.Empty(t, org.ListEmails("zoe@example.com"))
	assert.Equal(t, 3, apitest.Get[openapi.UnsentInvites](org.Owner, "/invites/unsent").Count)
}

func TestInvitationsCanGoOutWithTheImport(t *testing.T) {
	org := apitest.NewOrganization(t)

	uploadFile(org.Owner, "?sendInvites=true", readFixture(t, "clean.csv")).RequireSuccess()

	assert.Len(t, org.ListEmails("zoe@example.com"), 1)
}

func TestEmptyCellsKeepAMembersValues(t *testing.T) {
	org := apitest.NewOrganization(t)
	jonas := org.AddMember(apitest.MemberOptions{Name: "Jonas Lind", Team: "Design"})

	result := importFile(org.Owner, joinLines("Email,Name,Team,Role", jonas.Email+",,,Manager"))

	actual := apitest.Get[openapi.Member](org.Owner, "/members/"+jonas.MemberID.String())
	assert.Equal(t, []string{"role"}, result.Rows[0].ChangedFields)
	assert.Equal(t, []string{"Jonas Lind", "Design", "manager"}, []string{actual.DisplayName, getText(actual.Team), string(actual.Role)})
}

func TestImportedRoleChangeIsAudited(t *testing.T) {
	org := apitest.NewOrganization(t)
	jonas := org.AddEmployee()

	importFile(org.Owner, joinLines("Email,Role", jonas.Email+",HR"))

	entries := apitest.Get[openapi.AuditEntryList](org.Owner, "/audit-entries?kind=role").Items
	require.Len(t, entries, 1)
	assert.Equal(t, &jonas.MemberID, entries[0].MemberID)
}

func TestPromotingAnInvitationToOwnerReplacesItsCode(t *testing.T) {
	org := apitest.NewOrganization(t)
	invited := apitest.Post[openapi.Member](org.Owner, "/invites", apitest.JSON{"email": "ana@example.com"})

	importFile(org.Owner, joinLines("Email,Role", "ana@example.com,Owner"))

	assert.NotEqual(t, *invited.InviteCode, *listInvited(org.Owner)[0].InviteCode)
}

func TestPreviewListsIgnoredColumns(t *testing.T) {
	org := apitest.NewOrganization(t)

	result := previewFile(org.Owner, joinLines("Email,Shoe size,Team", "a@example.com,42,Design"))

	assert.Equal(t, []string{"Shoe size"}, result.IgnoredColumns)
}

func TestRowErrorsNameTheirRowAndColumn(t *testing.T) {
	org := apitest.NewOrganization(t)
	hr, former := org.AddHR(), org.AddEmployee()
	org.Deactivate(former)
	cases := []struct{ line, column, code string }{
		{",Ana", "Email", memberimport.CodeMissingEmail},
		{"ana@example", "Email", memberimport.CodeInvalidEmail},
		{"First@Example.com", "Email", memberimport.CodeDuplicateEmail},
		{former.Email, "Email", memberimport.CodeDeactivatedMember},
		{"ana@example.com," + strings.Repeat("a", 81), "Name", memberimport.CodeTooLong},
		{"ana@example.com,An\uFFFDa", "Name", memberimport.CodeUnreadableText},
		{"ana@example.com,Ana,Designer", "Role", memberimport.CodeInvalidRole},
		{"ana@example.com,Ana,Owner", "Role", memberimport.CodeOwnerRequired},
		{org.Owner.Email + ",,Manager", "Role", memberimport.CodeOwnerDemotion},
		{"ana@example.com,Ana,,nobody@example.com", "Manager email", memberimport.CodeUnknownManager},
		{"ana@example.com,Ana,,ana@example.com", "Manager email", memberimport.CodeManagerCycle},
		{"ana@example.com,Ana,,,2021-02-30", "Hire date", memberimport.CodeInvalidDate},
		{"ana@example.com,Ana,,,,Design", "", memberimport.CodeExtraCells},
	}
	for _, testCase := range cases {
		result := previewFile(hr, joinLines("Email,Name,Role,Manager email,Hire date", "first@example.com", "", testCase.line))

		require.Len(t, result.Errors, 1, testCase.code)
		actual := result.Errors[0]
		assert.Equal(t, []any{4, testCase.column, testCase.code}, []any{actual.Row, actual.Column, actual.Code})
	}
}

func TestCycleThroughAnExistingMemberIsAnError(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	report := org.AddReport(manager)

	result := previewFile(org.Owner, joinLines("Email,Manager email", manager.Email+","+report.Email))

	require.Len(t, result.Errors, 1)
	assert.Equal(t, memberimport.CodeManagerCycle, result.Errors[0].Code)
}

func TestOnlyHRImports(t *testing.T) {
	org := apitest.NewOrganization(t)

	uploadFile(org.AddManager(), "?dryRun=true", readFixture(t, "clean.csv")).RequireStatus(403)
}
