package calendar

import (
	"fmt"

	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/civil"
)

// MinYear and MaxYear bound the dates of holidays, schedules and leave.
const (
	MinYear = 2000
	MaxYear = 2100
)

// These limits keep the lists that have no paging short.
const (
	maxCalendarCount = 200
	maxScheduleCount = 200
)

// ValidateYear returns an error at field unless date is within MinYear and MaxYear.
func ValidateYear(field string, date civil.Date) error {
	if date.Year() < MinYear || date.Year() > MaxYear {
		return apperror.Refused("year_out_of_range", fmt.Sprintf("%s must be in the years %d to %d", field, MinYear, MaxYear)).
			WithParams(apperror.Params{"minYear": MinYear, "maxYear": MaxYear}).WithField(field)
	}
	return nil
}

func requireBelowLimit(rows *gorm.DB, maxCount int64) error {
	var rowCount int64
	if err := rows.Count(&rowCount).Error; err != nil {
		return err
	}
	if rowCount >= maxCount {
		return apperror.Refused("calendar_limit_reached", fmt.Sprintf("the list already has its maximum of %d rows", maxCount)).
			WithParams(apperror.Params{"maxCount": maxCount})
	}
	return nil
}
