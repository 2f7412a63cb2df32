package account_test

import (
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/filestore"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

var passwordConfirmation = apitest.JSON{"password": apitest.Password}

// addWorkHistory gives member a finished task, a comment, a submitted week, an expense and approved leave.
func addWorkHistory(org *apitest.Organization, member *apitest.Client) openapi.Task {
	project := apitest.Post[openapi.Project](org.Owner, "/projects", apitest.JSON{"name": "Website", "startDate": "2027-01-04"})
	task := apitest.Post[openapi.Task](org.Owner, "/tasks", apitest.JSON{"projectId": project.ID, "title": "Launch", "assigneeId": member.MemberID})
	member.Post("/tasks/"+task.ID.String()+"/comments", apitest.JSON{"body": "Live now"}).RequireSuccess()
	member.Post("/tasks/"+task.ID.String()+"/status", apitest.JSON{"status": "done"}).RequireSuccess()
	member.Post("/time-entries", apitest.JSON{
		"id": uuid.New(), "projectId": project.ID, "taskId": task.ID, "start": "2027-03-02T09:00:00Z", "end": "2027-03-02T10:00:00Z",
	}).RequireSuccess()
	member.Post("/timesheets/2027-03-01/submit", nil).RequireSuccess()
	member.Post("/expenses", apitest.JSON{
		"id": uuid.New(), "projectId": project.ID, "amount": "14.50", "currency": "EUR", "date": "2027-03-02", "category": "meals",
	}).RequireSuccess()
	leaveType := apitest.Post[openapi.LeaveType](org.Owner, "/leave-types", apitest.JSON{"name": "Annual", "annualDays": 20, "requiresApproval": true})
	leave := apitest.Post[openapi.LeaveRequest](member, "/leave-requests", apitest.JSON{
		"id": uuid.New(), "leaveTypeId": leaveType.ID, "startDate": "2027-02-01", "endDate": "2027-02-02",
	})
	org.Owner.Approve(leave.ID)
	return task
}

// listTablesContaining returns the tables in which some row's text form contains text.
func listTablesContaining(t *testing.T, org *apitest.Organization, text string) []string {
	t.Helper()
	tables, err := org.DB.Migrator().GetTables()
	require.NoError(t, err)
	var matchingTables []string
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, org.DB.Table(table+" AS stored").Where("strpos(stored::text, ?) > 0", text).Count(&rowCount).Error)
		if rowCount > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func TestAccountDeletionLeavesNameAndEmailInNoTable(t *testing.T) {
	org := apitest.NewOrganization(t)
	ana := org.AddMember(apitest.MemberOptions{Name: "Ana Zubiri", Email: anaEmail})
	addWorkHistory(org, ana)
	require.NotEmpty(t, listTablesContaining(t, org, "Zubiri"))

	ana.Post("/me/delete", passwordConfirmation).RequireStatus(204)

	assert.Empty(t, listTablesContaining(t, org, anaEmail))
	// An email that is still queued for a colleague may name the member until it is sent.
	assert.Subset(t, []string{"outbox_emails"}, listTablesContaining(t, org, "Zubiri"))
}

func TestAccountDeletionKeepsRecordsUnderAnonymizedName(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	task := addWorkHistory(org, employee)

	employee.Post("/me/delete", passwordConfirmation).RequireStatus(204)

	assert.Equal(t, new("Former member"), apitest.Get[openapi.Task](org.Owner, "/tasks/"+task.ID.String()).CompletedByName)
}

func TestAnonymizedMemberCannotBeReactivated(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	employee.Post("/me/delete", passwordConfirmation).RequireStatus(204)

	org.Owner.Post("/members/"+employee.MemberID.String()+"/reactivate", nil).RequireCode(422, "member_anonymized")
}

func TestEmailOfDeletedAccountCanJoinAgain(t *testing.T) {
	org := apitest.NewOrganization(t)
	deleted := org.AddMember(apitest.MemberOptions{Email: anaEmail})
	deleted.Post("/me/delete", passwordConfirmation).RequireStatus(204)

	assert.NotEqual(t, deleted.MemberID, org.AddMember(apitest.MemberOptions{Email: anaEmail}).MemberID)
}

func TestAccountWithoutOrganizationCanBeDeleted(t *testing.T) {
	ana := apitest.NewServer(t).SignUp(anaEmail)

	ana.Post("/me/delete", passwordConfirmation).RequireStatus(204)

	signIn(ana, anaEmail, apitest.Password).RequireStatus(401)
}

func TestLastOwnerCannotDeleteAccount(t *testing.T) {
	apitest.NewOrganization(t).Owner.Post("/me/delete", passwordConfirmation).RequireCode(422, "last_owner")
}

func TestDeletionsNeedPassword(t *testing.T) {
	owner := apitest.NewOrganization(t).Owner

	for _, path := range []string{"/me/delete", "/organization/delete"} {
		owner.Post(path, apitest.JSON{"password": incorrectPassword}).RequireFieldError("password", "wrong_password")
	}
}

func TestHRCannotDeleteOrganization(t *testing.T) {
	apitest.NewOrganization(t).AddHR().Post("/organization/delete", passwordConfirmation).RequireStatus(403)
}

func TestOrganizationDeletionLeavesItsIDInNoTable(t *testing.T) {
	org := apitest.NewOrganization(t)
	addWorkHistory(org, org.AddReport(org.Owner))

	org.Owner.Post("/organization/delete", passwordConfirmation).RequireStatus(204)

	assert.Empty(t, listTablesContaining(t, org, org.ID.String()))
}

func TestOrganizationDeletionKeepsOtherOrganizations(t *testing.T) {
	org := apitest.NewOrganization(t)
	other := org.AddOrganization(apitest.OrganizationOptions{})
	addWorkHistory(other, other.AddEmployee())
	expected := listTablesContaining(t, org, other.ID.String())

	org.Owner.Post("/organization/delete", passwordConfirmation).RequireStatus(204)

	assert.Equal(t, expected, listTablesContaining(t, org, other.ID.String()))
}

func TestOrganizationDeletionRemovesOnlyItsFiles(t *testing.T) {
	org := apitest.NewOrganization(t)
	ownPath, otherPath := filestore.NewPath(org.ID, ".jpg"), filestore.NewPath(uuid.New(), ".jpg")
	for _, path := range []string{ownPath, otherPath} {
		require.NoError(t, filestore.New(org.StorageDirectory).WriteFile(path, []byte("receipt")))
	}

	org.Owner.Post("/organization/delete", passwordConfirmation).RequireStatus(204)

	assert.NoFileExists(t, filepath.Join(org.StorageDirectory, ownPath))
	assert.FileExists(t, filepath.Join(org.StorageDirectory, otherPath))
}

func TestAccountsRemainAfterOrganizationDeletion(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddMember(apitest.MemberOptions{Role: model.RoleManager})
	stream := manager.OpenEvents()

	org.Owner.Post("/organization/delete", passwordConfirmation).RequireStatus(204)

	stream.WaitForClose()
	assert.Nil(t, apitest.Get[openapi.Me](manager, "/me").Organization)
}
