package timesheet

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"crewline/internal/civil"
)

// Santiago and Havana change their clocks at midnight, and Lord Howe by half an hour.
var zoneNames = []string{"UTC", "Europe/Berlin", "Pacific/Auckland", "America/Santiago", "America/Havana", "Australia/Lord_Howe", "Asia/Kathmandu"}

type interval struct {
	start    time.Time
	end      time.Time
	location *time.Location
}

// drawInterval starts within two days of a clock change, where the zone has one.
func drawInterval(t *rapid.T, minDuration, maxDuration time.Duration) interval {
	location, err := civil.LoadLocation(rapid.SampledFrom(zoneNames).Draw(t, "zone"))
	require.NoError(t, err)
	origin := time.Date(2027, time.Month(rapid.IntRange(1, 12).Draw(t, "month")), 1, 0, 0, 0, 0, location)
	if _, clockChange := origin.ZoneBounds(); !clockChange.IsZero() {
		origin = clockChange
	}
	start := origin.UTC().Add(time.Duration(rapid.IntRange(-48*3600, 48*3600).Draw(t, "offsetSeconds")) * time.Second)
	// The duration is drawn from both ends, because rapid prefers small values.
	seconds := time.Duration(rapid.IntRange(0, int((maxDuration-minDuration).Seconds())).Draw(t, "seconds")) * time.Second
	duration := rapid.SampledFrom([]time.Duration{minDuration + seconds, maxDuration - seconds}).Draw(t, "duration")
	return interval{start, start.Add(duration), location}
}

func TestSegmentsCoverTheIntervalWithoutGaps(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		drawn := drawInterval(t, time.Second, maxEntryDuration)

		expectedStart := drawn.start
		for _, segment := range splitAtMidnights(drawn.start, drawn.end, drawn.location) {
			require.Equal(t, expectedStart, segment.Start)
			require.True(t, segment.End.After(segment.Start))
			expectedStart = segment.End
		}
		require.Equal(t, drawn.end, expectedStart)
	})
}

func TestEachSegmentLiesWithinItsDate(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		drawn := drawInterval(t, time.Second, maxEntryDuration)

		segments := splitAtMidnights(drawn.start, drawn.end, drawn.location)

		for index, segment := range segments {
			require.Equal(t, segments[0].Date.AddDays(index), segment.Date)
			require.Equal(t, segment.Date, civil.DateIn(segment.Start, drawn.location))
			require.Equal(t, segment.Date, civil.DateIn(segment.End.Add(-time.Microsecond), drawn.location))
		}
	})
}

func TestSegmentMinutesAddUpToTheRoundedDuration(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		drawn := drawInterval(t, time.Second, maxEntryDuration)

		actual := 0
		for _, segment := range splitAtMidnights(drawn.start, drawn.end, drawn.location) {
			actual += segment.Minutes
		}

		require.InDelta(t, drawn.end.Sub(drawn.start).Minutes(), actual, 0.5)
	})
}

func TestCappedTimerAlwaysPassesValidation(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		drawn := drawInterval(t, -time.Hour, 100*time.Hour)
		segments := splitTimer(drawn.start, drawn.end, drawn.location)
		days := map[civil.Date]dayState{}
		for index, segment := range segments {
			isLocked := index > 0 && rapid.Bool().Draw(t, "isLocked")
			days[segment.Date] = dayState{Minutes: rapid.IntRange(0, maxDayMinutes).Draw(t, "minutes"), IsLocked: isLocked}
		}

		capped := capSegments(segments, days)

		require.NoError(t, validateSegments(capped, days))
		require.LessOrEqual(t, capped[len(capped)-1].End.Sub(drawn.start), maxEntryDuration)
	})
}
