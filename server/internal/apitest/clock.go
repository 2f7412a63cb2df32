package apitest

import (
	"sync/atomic"
	"time"

	"crewline/internal/civil"
)

const defaultHourUTC = 9

// StartTime is where every test's clock starts: Wednesday 2027-03-10, 09:00 UTC.
var StartTime = time.Date(2027, time.March, 10, defaultHourUTC, 0, 0, 0, time.UTC)

// Clock is the server's clock. It moves only when the test moves it.
type Clock struct {
	unixMicroseconds atomic.Int64
}

// Now returns the current instant.
func (c *Clock) Now() time.Time { return time.UnixMicro(c.unixMicroseconds.Load()).UTC() }

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) { c.unixMicroseconds.Store(instant.UnixMicro()) }

// SetDate moves the clock to 09:00 UTC on date, given as YYYY-MM-DD.
func (c *Clock) SetDate(date string) {
	c.Set(civil.MustParseDate(date).StartIn(time.UTC).Add(defaultHourUTC * time.Hour))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) { c.unixMicroseconds.Add(duration.Microseconds()) }
