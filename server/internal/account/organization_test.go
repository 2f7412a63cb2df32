package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func TestCreatorOwnsOrganizationWithSameToken(t *testing.T) {
	ana := apitest.NewServer(t).SignUp(anaEmail)

	ana.Post("/organizations", apitest.JSON{"name": " Northwind ", "timeZone": "Asia/Kolkata"}).RequireStatus(201)

	me := apitest.Get[openapi.Me](ana, "/me")
	assert.Equal(t, openapi.RoleOwner, me.Member.Role)
	assert.Equal(t, "Northwind", me.Organization.Name)
	assert.Equal(t, "USD", me.Organization.Currency)
}

func TestAccountCreatesAtMostOneOrganization(t *testing.T) {
	ana := apitest.NewServer(t).SignUp(anaEmail)
	create := func() *apitest.Response {
		return ana.Post("/organizations", apitest.JSON{"name": "Northwind", "timeZone": "UTC"})
	}

	assert.Equal(t, []int{201, 422}, apitest.SortedStatuses(apitest.RunConcurrently(create, create)))
}

func TestUnknownTimeZoneIsRefused(t *testing.T) {
	ana := apitest.NewServer(t).SignUp(anaEmail)

	for _, timeZone := range []string{"Mars/Olympus", "Local", "Europe", "Europe//Berlin"} {
		ana.Post("/organizations", apitest.JSON{"name": "Northwind", "timeZone": timeZone}).RequireFieldError("timeZone", "invalid")
	}
}

func TestUnknownCurrencyIsRefused(t *testing.T) {
	ana := apitest.NewServer(t).SignUp(anaEmail)

	ana.Post("/organizations", apitest.JSON{"name": "Northwind", "timeZone": "UTC", "currency": "ABC"}).RequireFieldError("currency", "invalid")
}

func TestOrganizationUpdateKeepsOmittedCurrency(t *testing.T) {
	org := apitest.NewOrganization(t)

	actual := apitest.Put[openapi.Organization](org.AddHR(), "/organization", apitest.JSON{"name": "Southwind", "timeZone": "Asia/Tokyo"})

	assert.Equal(t, []string{"Southwind", "Asia/Tokyo", "EUR"}, []string{actual.Name, actual.TimeZone, actual.Currency})
}

func TestOrganizationUpdateReachesEmployeesLive(t *testing.T) {
	org := apitest.NewOrganization(t)
	stream := org.AddEmployee().OpenEvents()

	org.Owner.Put("/organization", apitest.JSON{"name": "Southwind", "timeZone": "UTC"}).RequireSuccess()

	stream.WaitFor(model.SubjectTypeOrganization, org.ID)
}

func TestManagerCannotUpdateOrganization(t *testing.T) {
	apitest.NewOrganization(t).AddManager().Put("/organization", apitest.JSON{"name": "Mine", "timeZone": "UTC"}).RequireStatus(403)
}

func TestUTCOffsetsListEachDaylightSavingChange(t *testing.T) {
	actual := apitest.Get[openapi.Me](apitest.NewOrganization(t).Owner, "/me").Organization.UtcOffsets

	assert.Len(t, actual, 13)
	assert.Contains(t, actual, openapi.UtcOffsetPeriod{From: time.Date(2027, time.March, 28, 1, 0, 0, 0, time.UTC), OffsetMinutes: 120})
}

func TestTimeZoneListHasCurrentOffsets(t *testing.T) {
	actual := apitest.Get[openapi.TimeZoneList](apitest.NewServer(t).SignUp(anaEmail), "/time-zones").Items

	assert.Contains(t, actual, openapi.TimeZone{Name: "Asia/Kolkata", OffsetMinutes: 330})
}

func TestCurrencyListHasFractionDigits(t *testing.T) {
	actual := apitest.Get[openapi.CurrencyList](apitest.NewServer(t).SignUp(anaEmail), "/currencies").Items

	assert.Subset(t, actual, []openapi.Currency{{Code: "JPY", Digits: 0}, {Code: "EUR", Digits: 2}, {Code: "KWD", Digits: 3}})
}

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
