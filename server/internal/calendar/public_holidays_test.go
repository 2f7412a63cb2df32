package calendar_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// addPublicHolidays returns the calendar's dates in 2027.
func addPublicHolidays(org *apitest.Organization, calendar openapi.HolidayCalendar, region string) []string {
	holidays := apitest.Post[openapi.HolidayList](org.Owner, formatCalendarPath(calendar)+"/add-public-holidays", apitest.JSON{"region": region, "year": 2027})
	var dates []string
	for _, holiday := range holidays.Items {
		dates = append(dates, holiday.Date.String())
	}
	return dates
}

func TestPublicHolidaysIncludeThoseOfTheSubdivision(t *testing.T) {
	org := apitest.NewOrganization(t)

	dates := addPublicHolidays(org, createCalendar(org, "Munich"), "DE-BY")

	assert.Subset(t, dates, []string{"2027-01-06", "2027-03-26", "2027-05-27", "2027-10-03"})
}

func TestPublicHolidaysIncludeASubstituteDayBeforeNewYear(t *testing.T) {
	org := apitest.NewOrganization(t)

	assert.Contains(t, addPublicHolidays(org, createCalendar(org, "Austin"), "US"), "2027-12-31")
}

func TestMexicanHolidaysAreThoseOfTheFederalLabourLaw(t *testing.T) {
	org := apitest.NewOrganization(t)

	actual := addPublicHolidays(org, createCalendar(org, "Monterrey"), "MX")

	assert.Equal(t, []string{"2027-01-01", "2027-02-01", "2027-03-15", "2027-05-01", "2027-09-16", "2027-11-15", "2027-12-25"}, actual)
}

func TestAddingPublicHolidaysTwiceAddsNoDuplicate(t *testing.T) {
	org := apitest.NewOrganization(t)
	created := createCalendar(org, "Madrid")
	expected := addPublicHolidays(org, created, "ES")

	assert.Equal(t, expected, addPublicHolidays(org, created, "ES"))
}

func TestEveryListedRegionHasPublicHolidays(t *testing.T) {
	org := apitest.NewOrganization(t)
	regions := apitest.Get[openapi.HolidayRegionList](org.Owner, "/holiday-regions").Items
	require.NotEmpty(t, regions)

	for _, region := range regions {
		assert.NotEmpty(t, addPublicHolidays(org, createCalendar(org, region.Code), region.Code), region.Code)
	}
}

func TestUnknownRegionIsRefused(t *testing.T) {
	org := apitest.NewOrganization(t)

	response := org.Owner.Post(formatCalendarPath(createCalendar(org, "Berlin"))+"/add-public-holidays", apitest.JSON{"region": "XX", "year": 2027})

	response.RequireFieldError("region", "not_found")
}
