package civil_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/civil"
)

func TestParseDateRefusesInvalidText(t *testing.T) {
	for _, text := range []string{"", "2027-02-29", "2027-3-1", "2027-03-01T00:00:00Z", "0000-01-01", "9999-12-31"} {
		_, err := civil.ParseDate(text)
		assert.Error(t, err, text)
	}
}

func TestDateSurvivesJSON(t *testing.T) {
	expected := civil.NewDate(2028, time.February, 29)
	encoded, err := json.Marshal(expected)
	require.NoError(t, err)

	var actual civil.Date
	require.NoError(t, json.Unmarshal(encoded, &actual))

	assert.Equal(t, `"2028-02-29"`, string(encoded))
	assert.True(t, expected == actual)
}

func TestWeekStartIsMonday(t *testing.T) {
	for _, date := range []string{"2027-03-08", "2027-03-10", "2027-03-14"} {
		assert.Equal(t, "2027-03-08", civil.MustParseDate(date).WeekStart().String(), date)
	}
}

func TestWeekEndIsSunday(t *testing.T) {
	for _, date := range []string{"2027-03-08", "2027-03-10", "2027-03-14"} {
		assert.Equal(t, "2027-03-14", civil.MustParseDate(date).WeekEnd().String(), date)
	}
}

func TestDaysUntilInvertsAddDays(t *testing.T) {
	start := civil.MustParseDate("1900-01-01")

	for _, expected := range []int{-1, 0, 59, 109_000} {
		assert.Equal(t, expected, start.DaysUntil(start.AddDays(expected)))
	}
}

func TestStartInIsFirstInstantOfEveryDay(t *testing.T) {
	// Santiago and Beirut skip midnight, and Havana and the Azores also repeat it.
	for _, zone := range []string{"Europe/Berlin", "America/Santiago", "Asia/Beirut", "America/Havana", "Atlantic/Azores"} {
		location, err := civil.LoadLocation(zone)
		require.NoError(t, err)
		for date := civil.MustParseDate("2027-01-01"); date.Year() < 2029; date = date.AddDays(1) {
			start := date.StartIn(location)
			require.Equal(t, date, civil.DateIn(start, location), zone)
			require.Equal(t, date.AddDays(-1), civil.DateIn(start.Add(-time.Second), location), zone)
		}
	}
}
