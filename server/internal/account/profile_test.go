package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestProfileNameAppearsInDirectory(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()

	employee.Put("/me", apitest.JSON{"displayName": " 李明 ", "language": "es"}).RequireSuccess()

	assert.Equal(t, "李明", apitest.Get[openapi.Member](org.Owner, "/members/"+employee.MemberID.String()).DisplayName)
}

func TestHasDirectReportsFollowsManagerLink(t *testing.T) {
	org := apitest.NewOrganization(t)
	lead := org.AddEmployee()
	report := org.AddReport(lead)

	assert.True(t, apitest.Get[openapi.Me](lead, "/me").HasDirectReports)
	assert.False(t, apitest.Get[openapi.Me](report, "/me").HasDirectReports)
}
