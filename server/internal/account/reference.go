package account

import (
	_ "embed"
	"slices"
	"strings"
	"time"

	"github.com/bojanz/currency"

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

// Currency is an ISO 4217 currency with its number of fraction digits.
type Currency struct {
	Code       string
	DigitCount int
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

// ListCurrencies returns the accepted currencies, by code.
func ListCurrencies() []Currency {
	var currencies []Currency
	for _, code := range slices.Sorted(slices.Values(currency.GetCurrencyCodes())) {
		digitCount, _ := currency.GetDigits(code)
		currencies = append(currencies, Currency{Code: code, DigitCount: int(digitCount)})
	}
	return currencies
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
