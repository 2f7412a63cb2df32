package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestUTCOffsetsListEachDaylightSavingChange(t *testing.T) {
	actual := apitest.Get[openapi.Me](apitest.NewOrganization(t).Owner, "/me").Organization.UtcOffsets

	assert.Len(t, actual, 13)
	assert.Contains(t, actual, openapi.UtcOffsetPeriod{From: time.Date(2027, time.March, 28, 1, 0, 0, 0, time.UTC), OffsetMinutes: 120})
}

func TestTimeZoneListHasCurrentOffsets(t *testing.T) {
	actual := apitest.Get[openapi.TimeZoneList](apitest.NewServer(t).SignUp(anaEmail), "/time-zones").Items

	assert.Contains(t, actual, openapi.TimeZone{Name: "Asia/Kolkata", OffsetMinutes: 330})
}
