package account_test

import (
	"testing"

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
	server := apitest.NewServer(t)
	ana := server.SignUp(anaEmail)
	create := func() *apitest.Response {
		return ana.Post("/organizations", apitest.JSON{"name": "Northwind", "timeZone": "UTC"})
	}

	assert.Equal(t, []int{201, 422}, apitest.SortedStatuses(server.RunRace("members", create, create)))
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
