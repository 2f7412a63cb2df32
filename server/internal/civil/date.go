// Package civil provides a calendar date that has no time of day and no time zone.
package civil

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// MinYear and MaxYear bound the dates that ParseDate accepts.
const (
	MinYear = 1900
	MaxYear = 2199
)

// DaysPerWeek is the length of a week.
const DaysPerWeek = 7

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date. It is comparable with == and usable as a map key.
type Date struct {
	// midnight is always built by time.Date in UTC, which keeps == meaningful.
	midnight time.Time
}

// NewDate returns the given date. Out-of-range values are normalized as in time.Date.
func NewDate(year int, month time.Month, day int) Date {
	return Date{time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// DateIn returns the date on which instant falls in location.
func DateIn(instant time.Time, location *time.Location) Date {
	return NewDate(instant.In(location).Date())
}

// ParseDate reads YYYY-MM-DD with a year from MinYear to MaxYear.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("date %q is not a valid YYYY-MM-DD date", text)
	}
	if parsed.Year() < MinYear || parsed.Year() > MaxYear {
		return Date{}, fmt.Errorf("date %q is outside the years %d to %d", text, MinYear, MaxYear)
	}
	return NewDate(parsed.Date()), nil
}

// MustParseDate is ParseDate for literals. It panics on invalid text.
func MustParseDate(text string) Date {
	date, err := ParseDate(text)
	if err != nil {
		panic(err)
	}
	return date
}

func (d Date) Year() int             { return d.midnight.Year() }
func (d Date) Month() time.Month     { return d.midnight.Month() }
func (d Date) Day() int              { return d.midnight.Day() }
func (d Date) Weekday() time.Weekday { return d.midnight.Weekday() }
func (d Date) IsZero() bool          { return d.midnight.IsZero() }
func (d Date) String() string        { return d.midnight.Format(time.DateOnly) }

func (d Date) Before(other Date) bool { return d.midnight.Before(other.midnight) }
func (d Date) After(other Date) bool  { return d.midnight.After(other.midnight) }
func (d Date) Compare(other Date) int { return d.midnight.Compare(other.midnight) }

// AddDays returns the date dayCount days later, or earlier when dayCount is negative.
func (d Date) AddDays(dayCount int) Date {
	return NewDate(d.Year(), d.Month(), d.Day()+dayCount)
}

// DaysUntil returns the number of days from d to other, negative when other is earlier.
func (d Date) DaysUntil(other Date) int {
	return int((other.midnight.Unix() - d.midnight.Unix()) / secondsPerDay)
}

// WeekStart returns the Monday of d's week.
func (d Date) WeekStart() Date {
	daysSinceMonday := (int(d.Weekday()) + DaysPerWeek - 1) % DaysPerWeek
	return d.AddDays(-daysSinceMonday)
}

// WeekEnd returns the Sunday of d's week.
func (d Date) WeekEnd() Date { return d.WeekStart().AddDays(DaysPerWeek - 1) }

// StartIn returns the first instant of d in location.
func (d Date) StartIn(location *time.Location) time.Time {
	start := time.Date(d.Year(), d.Month(), d.Day(), 0, 0, 0, 0, location)
	zoneStart, zoneEnd := start.ZoneBounds()
	// Where daylight saving skips midnight, time.Date may answer with the previous evening.
	if DateIn(start, location).Before(d) {
		return zoneEnd
	}
	// Where daylight saving repeats midnight, time.Date may answer with the second occurrence.
	if lastInstant := zoneStart.Add(-time.Second); !zoneStart.IsZero() && DateIn(lastInstant, location) == d {
		_, offset := lastInstant.Zone()
		return d.midnight.Add(-time.Duration(offset) * time.Second).In(location)
	}
	return start
}

// Earliest returns the earlier of two dates.
func Earliest(first, second Date) Date {
	if second.Before(first) {
		return second
	}
	return first
}

// Latest returns the later of two dates.
func Latest(first, second Date) Date {
	if second.After(first) {
		return second
	}
	return first
}

// MarshalText implements encoding.TextMarshaler, and with it the JSON form.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error { return d.Bind(string(text)) }

// Bind reads a path or query parameter for the generated request parsers.
func (d *Date) Bind(text string) (err error) {
	*d, err = ParseDate(text)
	return err
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return d.String(), nil }

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	switch value := source.(type) {
	case time.Time:
		*d = NewDate(value.Date())
		return nil
	case string:
		return d.Bind(value)
	default:
		return fmt.Errorf("cannot scan %T into civil.Date", source)
	}
}

// GormDataType tells GORM that a Date is a column and not an association.
func (Date) GormDataType() string { return "date" }
