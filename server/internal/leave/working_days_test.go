package leave

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"crewline/internal/calendar"
	"crewline/internal/civil"
	"crewline/internal/model"
)

// workingDaysCase is a row of the table that the app's preview is tested against too.
type workingDaysCase struct {
	model.LeaveRequest
	Name               string
	Schedules          []model.WorkSchedule
	Holidays           []model.Holiday
	ExpectedDaysByYear map[int]float64
}

func TestChargedDaysMatchSharedCases(t *testing.T) {
	content, err := os.ReadFile("testdata/working_days.json")
	require.NoError(t, err)
	var cases []workingDaysCase
	require.NoError(t, json.Unmarshal(content, &cases))

	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			workCalendar := calendar.WorkCalendar{Schedules: testCase.Schedules, HolidayNames: map[civil.Date]string{}}
			for _, holiday := range testCase.Holidays {
				workCalendar.HolidayNames[holiday.Date] = holiday.Name
			}

			actual := map[int]float64{}
			for year, days := range sumDaysByYear(listChargedDays(testCase.LeaveRequest, workCalendar, testCase.StartDate)) {
				actual[year] = days.InexactFloat64()
			}

			assert.Equal(t, testCase.ExpectedDaysByYear, actual)
		})
	}
}

func drawDate(t *rapid.T, label string) civil.Date {
	return getYearStart(2025).AddDays(rapid.IntRange(0, 4*365).Draw(t, label))
}

func drawSchedule(t *rapid.T) model.WorkSchedule {
	weekdays := rapid.SliceOfNDistinct(rapid.IntRange(1, 7), 1, 7, rapid.ID).Draw(t, "weekdays")
	return model.WorkSchedule{Weekdays: weekdays, HoursPerDay: decimal.NewFromInt(8)}
}

func countChargedDays(workCalendar calendar.WorkCalendar, startDate, endDate civil.Date) int {
	return len(listChargedDays(model.LeaveRequest{StartDate: startDate, EndDate: endDate}, workCalendar, startDate))
}

func TestWholeWeeksChargeEachScheduledWeekday(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		schedule, startDate, weekCount := drawSchedule(t), drawDate(t, "startDate"), rapid.IntRange(1, 52).Draw(t, "weekCount")
		workCalendar := calendar.WorkCalendar{Schedules: []model.WorkSchedule{schedule}}

		actual := countChargedDays(workCalendar, startDate, startDate.AddDays(7*weekCount-1))

		assert.Equal(t, weekCount*len(schedule.Weekdays), actual)
	})
}

func TestSplittingARangeKeepsItsCharge(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		startDate := drawDate(t, "startDate")
		splitDate := startDate.AddDays(rapid.IntRange(0, 100).Draw(t, "splitOffset"))
		endDate := splitDate.AddDays(rapid.IntRange(1, 100).Draw(t, "endOffset"))
		laterSchedule := drawSchedule(t)
		laterSchedule.EffectiveFrom = startDate.AddDays(rapid.IntRange(0, 200).Draw(t, "scheduleOffset"))
		workCalendar := calendar.WorkCalendar{
			Schedules:    []model.WorkSchedule{drawSchedule(t), laterSchedule},
			HolidayNames: map[civil.Date]string{splitDate: "Holiday"},
		}

		actual := countChargedDays(workCalendar, startDate, splitDate) + countChargedDays(workCalendar, splitDate.AddDays(1), endDate)

		assert.Equal(t, countChargedDays(workCalendar, startDate, endDate), actual)
	})
}
