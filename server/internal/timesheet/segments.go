package timesheet

import (
	"time"

	"crewline/internal/apperror"
	"crewline/internal/civil"
)

const (
	maxEntryDuration = 24 * time.Hour
	maxDayMinutes    = 24 * 60
)

// segment is the part of an interval that lies within one date. It is stored as one entry.
type segment struct {
	Date        civil.Date
	Start       time.Time
	End         time.Time
	Minutes     int
	NeedsReview bool
}

// dayState is what a member's date holds apart from the entries being written.
type dayState struct {
	Date     civil.Date
	Minutes  int
	IsLocked bool
}

func (d dayState) getAvailableMinutes() int { return max(maxDayMinutes-d.Minutes, 0) }

// splitAtMidnights returns one segment per date of location, and at least one. Minutes are rounded from
// the time elapsed since start, so the segments add up to the rounded duration of the whole interval.
func splitAtMidnights(start, end time.Time, location *time.Location) []segment {
	var segments []segment
	for segmentStart := start; len(segments) == 0 || segmentStart.Before(end); {
		date := civil.DateIn(segmentStart, location)
		segmentEnd := date.AddDays(1).StartIn(location).UTC()
		// Where daylight saving sets the clock back across midnight, the next date has already begun once.
		if !segmentEnd.After(segmentStart) || end.Before(segmentEnd) {
			segmentEnd = end
		}
		minutes := roundToMinutes(segmentEnd.Sub(start)) - roundToMinutes(segmentStart.Sub(start))
		segments = append(segments, segment{Date: date, Start: segmentStart, End: segmentEnd, Minutes: minutes})
		segmentStart = segmentEnd
	}
	return segments
}

func roundToMinutes(duration time.Duration) int {
	return int(duration.Round(time.Minute) / time.Minute)
}

// validateInterval checks the times of an entry. A nil end is a running timer.
func validateInterval(start time.Time, end *time.Time) error {
	switch {
	// The outermost years are left out so that every date of the entry's weeks is a valid civil.Date.
	case start.Year() <= civil.MinYear || start.Year() >= civil.MaxYear:
		return apperror.InvalidField("start", apperror.FieldInvalid)
	case end == nil:
		return nil
	case !end.After(start):
		return errEndNotAfterStart
	case end.Sub(start) > maxEntryDuration:
		return errEntryTooLong
	default:
		return nil
	}
}

// validateSegments refuses segments that lie in a locked week or take a date above 24 hours.
func validateSegments(segments []segment, days map[civil.Date]dayState) error {
	for _, segment := range segments {
		if days[segment.Date].IsLocked {
			return newLockedError(segment.Date)
		}
	}
	for _, segment := range segments {
		if availableMinutes := days[segment.Date].getAvailableMinutes(); segment.Minutes > availableMinutes {
			return newDayFullError(segment.Date, availableMinutes)
		}
	}
	return nil
}

// splitTimer is splitAtMidnights for an end that cannot be refused. An end before start, which a device
// with a slow clock sends, gives an empty segment, and a timer above 24 hours is capped.
func splitTimer(start, end time.Time, location *time.Location) []segment {
	if end.Before(start) {
		end = start
	}
	if end.Sub(start) <= maxEntryDuration {
		return splitAtMidnights(start, end, location)
	}
	segments := splitAtMidnights(start, start.Add(maxEntryDuration), location)
	for index := range segments {
		segments[index].NeedsReview = true
	}
	return segments
}

// mergeSegments returns consecutive segments as one segment on date.
func mergeSegments(segments []segment, date civil.Date) segment {
	merged := segments[0]
	merged.Date, merged.End = date, segments[len(segments)-1].End
	merged.Minutes = roundToMinutes(merged.End.Sub(merged.Start))
	return merged
}

// capSegments makes a timer's segments pass validateSegments, and marks those that lost time.
// The first segment is always kept: a week cannot be submitted while its timer runs.
func capSegments(segments []segment, days map[civil.Date]dayState) []segment {
	var capped []segment
	for index, segment := range segments {
		day := days[segment.Date]
		if index > 0 && day.IsLocked {
			capped[index-1].NeedsReview = true
			break
		}
		if availableMinutes := day.getAvailableMinutes(); segment.Minutes > availableMinutes {
			segment.Minutes = availableMinutes
			segment.End = segment.Start.Add(time.Duration(availableMinutes) * time.Minute)
			segment.NeedsReview = true
		}
		capped = append(capped, segment)
	}
	return capped
}
