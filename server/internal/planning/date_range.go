package planning

import (
	"iter"

	"crewline/internal/apperror"
	"crewline/internal/civil"
)

const maxRangeDays = 366

// DateRange is an inclusive range of calendar dates.
type DateRange struct {
	From civil.Date
	To   civil.Date
}

func (r DateRange) validate() error {
	switch {
	case r.To.Before(r.From):
		return apperror.InvalidField("to", apperror.FieldTooSmall)
	case r.From.DaysUntil(r.To) >= maxRangeDays:
		return apperror.InvalidField("to", apperror.FieldTooLarge)
	default:
		return nil
	}
}

func (r DateRange) iterateDates() iter.Seq[civil.Date] {
	return func(yield func(civil.Date) bool) {
		for date := r.From; !date.After(r.To); date = date.AddDays(1) {
			if !yield(date) {
				return
			}
		}
	}
}
