package dataexport_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func downloadArchive(t *testing.T, owner *apitest.Client) *zip.Reader {
	t.Helper()
	content := owner.Get("/organization/export").RequireSuccess().Body
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	return archive
}

func readExportedFile(t *testing.T, owner *apitest.Client, name string) string {
	t.Helper()
	content, err := fs.ReadFile(downloadArchive(t, owner), name)
	require.NoError(t, err)
	return string(content)
}

func TestEveryTableIsExportedOrKnownToBeInternal(t *testing.T) {
	org := apitest.NewOrganization(t)
	internalTables := []string{
		"auth_sessions", "budget_alerts", "deleted_time_entries", "device_tokens", "goose_db_version", "job_runs", "known_addresses", "monthly_time_totals",
		"muted_categories", "notifications", "outbox_emails", "password_resets", "rate_limits", "reminders", "superseded_hire_dates",
		"superseded_leave_policies", "users",
	}
	var expected []string
	require.NoError(t, org.DB.Raw("SELECT tablename || '.csv' FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ?", internalTables).
		Scan(&expected).Error)

	actual, err := fs.Glob(downloadArchive(t, org.Owner), "*.csv")

	require.NoError(t, err)
	assert.ElementsMatch(t, expected, actual)
}

func TestExportEscapesFormulas(t *testing.T) {
	org := apitest.NewOrganization(t)
	org.Owner.Post("/projects", apitest.JSON{"name": "=1+1", "startDate": "2027-01-04"}).RequireSuccess()

	assert.Contains(t, readExportedFile(t, org.Owner, "projects.csv"), ",'=1+1,")
}

func TestExportWritesISODates(t *testing.T) {
	org := apitest.NewOrganization(t)

	assert.Contains(t, readExportedFile(t, org.Owner, "members.csv"), ",2025-01-06,,2027-03-10T09:00:00Z")
}

func TestExportHoldsNoInviteCode(t *testing.T) {
	org := apitest.NewOrganization(t)
	invited := apitest.Post[openapi.Member](org.Owner, "/invites", apitest.JSON{"email": "ana@example.com"})

	assert.NotContains(t, readExportedFile(t, org.Owner, "members.csv"), *invited.InviteCode)
}

func TestExportedLedgerIncludesTheYearlyAllowance(t *testing.T) {
	org := apitest.NewOrganization(t)
	org.Owner.Post("/leave-types", apitest.JSON{"name": "Annual", "annualDays": 25}).RequireSuccess()

	assert.Contains(t, readExportedFile(t, org.Owner, "leave_ledger_entries.csv"), ",2027,grant,25,0,")
}

func TestExportHoldsEachReceiptUnderItsExpenseID(t *testing.T) {
	org := apitest.NewOrganization(t)
	project := apitest.Post[openapi.Project](org.Owner, "/projects", apitest.JSON{"name": "Web shop", "startDate": "2027-01-04"})
	expenseID := uuid.NewString()
	claim := apitest.JSON{"id": expenseID, "projectId": project.ID, "amount": "9", "currency": "EUR", "date": "2027-03-01", "category": "meals"}
	org.Owner.Post("/expenses", claim).RequireSuccess()
	expected := apitest.EncodeJPEG(t, 8)
	org.Owner.Upload(http.MethodPut, "/expenses/"+expenseID+"/receipt", "receipt.jpg", expected).RequireSuccess()

	assert.Equal(t, string(expected), readExportedFile(t, org.Owner, "receipts/"+expenseID+".jpg"))
}

func TestOnlyAnOwnerExports(t *testing.T) {
	org := apitest.NewOrganization(t)

	org.AddHR().Get("/organization/export").RequireStatus(403)
}

func TestExportHoldsManagerReviewOfTheOwnerOnlyOnceShared(t *testing.T) {
	org := apitest.NewOrganization(t)
	hr := org.AddHR()
	input := apitest.JSON{"name": "Spring", "criteria": []string{"Quality"}, "periodStart": "2026-09-01", "periodEnd": "2027-02-28"}
	cyclePath := "/review-cycles/" + apitest.Post[openapi.ReviewCycle](hr, "/review-cycles", input).ID.String()
	hr.Post(cyclePath+"/open", nil).RequireSuccess()
	reviewID := apitest.Get[openapi.ReviewList](hr, "/reviews?memberId="+org.Owner.MemberID.String()).Items[0].ID.String()
	hr.Put("/reviews/"+reviewID, apitest.JSON{"scores": apitest.JSON{"Quality": 2}}).RequireSuccess()
	hr.Post("/reviews/"+reviewID+"/submit", nil).RequireSuccess()

	beforeSharing := readExportedFile(t, org.Owner, "reviews.csv")
	hr.Post(cyclePath+"/share", nil).RequireSuccess()

	assert.NotContains(t, beforeSharing, reviewID)
	assert.Contains(t, readExportedFile(t, org.Owner, "reviews.csv"), reviewID)
}
