package calendar

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type regionDate struct{ region, date string }

func listDatesOfSameYear(t *testing.T, sample regionDate) []string {
	region, isKnown := findRegion(sample.region)
	require.True(t, isKnown)
	date, err := time.Parse(time.DateOnly, sample.date)
	require.NoError(t, err)
	var dates []string
	for _, holiday := range region.listHolidays(date.Year()) {
		dates = append(dates, holiday.Date.String())
	}
	return dates
}

func TestCorrectionsAddTheMissingHolidays(t *testing.T) {
	for _, expected := range []regionDate{
		{"AR", "2027-03-26"}, {"AR", "2027-08-16"}, {"CH-AI", "2027-09-22"}, {"CH-FR", "2027-12-08"},
		{"CH-GE", "2027-09-09"}, {"CH-GL", "2025-04-03"}, {"CH-GL", "2026-04-09"}, {"CH-JU", "2027-06-23"},
		{"CH-NE", "2027-03-01"}, {"CH-OW", "2028-09-25"}, {"CH-TI", "2027-06-29"}, {"CH-VD", "2027-09-20"},
		{"CH-ZG", "2027-05-27"}, {"DE-MV", "2027-03-08"}, {"LU", "2028-05-09"}, {"NZ", "2027-06-25"},
		{"UA", "2027-10-01"},
	} {
		t.Run(expected.region+" "+expected.date, func(t *testing.T) {
			assert.Contains(t, listDatesOfSameYear(t, expected), expected.date)
		})
	}
}

func TestCorrectionsRemoveTheWorkingDays(t *testing.T) {
	for _, unexpected := range []regionDate{
		{"AR", "2027-03-25"}, {"AR", "2027-08-17"}, {"AU-SA", "2027-04-26"}, {"CH", "2027-01-06"},
		{"CH-BL", "2027-05-27"}, {"CH-FR", "2028-05-01"}, {"CH-GE", "2027-05-27"}, {"CH-GR", "2027-03-19"},
		{"CH-LU", "2027-03-19"}, {"DK", "2029-06-05"}, {"SK", "2027-11-17"}, {"UA", "2027-01-07"},
	} {
		t.Run(unexpected.region+" "+unexpected.date, func(t *testing.T) {
			assert.NotContains(t, listDatesOfSameYear(t, unexpected), unexpected.date)
		})
	}
}
