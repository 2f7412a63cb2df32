package account

import (
	_ "embed"
	"strings"
	"time"

	"crewline/internal/civil"
)

const (
	offsetYearsBack  = 3
	offsetYearsAhead = 2
	secondsPerMinute = 60
)

// timeZoneNames is UTC and the third column of zone.tab in the IANA database. Go cannot list its zones.
//
//go:embed time_zones.txt
var timeZoneNames string

// TimeZone is an IANA zone with its current offset from UTC.
type TimeZone struct {
	Name          string
	OffsetMinutes int
}

// UTCOffsetPeriod is an offset that is in force from an instant until the next period.
type UTCOffsetPeriod struct {
	From          time.Time
	OffsetMinutes int
}

// ListTimeZones returns the zones that the app offers, by name.
func ListTimeZones(now time.Time) ([]TimeZone, error) {
	var timeZones []TimeZone
	for name := range strings.FieldsSeq(timeZoneNames) {
		location, err := civil.LoadLocation(name)
		if err != nil {
			return nil, err
		}
		timeZones = append(timeZones, TimeZone{Name: name, OffsetMinutes: getOffsetMinutes(now.In(location))})
	}
	return timeZones, nil
}

// listUTCOffsets covers whole years, so the result stays the same between requests.
func listUTCOffsets(location *time.Location, now time.Time) []UTCOffsetPeriod {
	from := civil.NewDate(now.Year()-offsetYearsBack, time.January, 1).StartIn(location)
	until := civil.NewDate(now.Year()+offsetYearsAhead+1, time.January, 1).StartIn(location)

	var periods []UTCOffsetPeriod
	for !from.IsZero() && from.Before(until) {
		// ZoneBounds also ends a period at a year boundary where the offset stays the same.
		if offset := getOffsetMinutes(from); len(periods) == 0 || periods[len(periods)-1].OffsetMinutes != offset {
			periods = append(periods, UTCOffsetPeriod{From: from.UTC(), OffsetMinutes: offset})
		}
		from = getZoneEnd(from)
	}
	return periods
}

// getZoneEnd returns the zero time when the zone of instant never ends, and otherwise a later instant.
func getZoneEnd(instant time.Time) time.Time {
	_, end := instant.ZoneBounds()
	// On the last day of a leap year, ZoneBounds can report an end that has already passed.
	if !end.IsZero() && !end.After(instant) {
		return instant.AddDate(0, 0, 1)
	}
	return end
}

func getOffsetMinutes(instant time.Time) int {
	_, offsetSeconds := instant.Zone()
	return offsetSeconds / secondsPerMinute
}
