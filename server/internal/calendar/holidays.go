package calendar

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
)

// HolidayInput is a holiday that is not stored yet.
type HolidayInput struct {
	Date civil.Date
	Name string
}

// ListHolidays returns a calendar's holidays of one year, by date.
func (s *Service) ListHolidays(ctx context.Context, actor auth.Actor, calendarID uuid.UUID, year int) ([]model.Holiday, error) {
	db := s.db.WithContext(ctx)
	if _, err := fetchHolidayCalendar(db, actor, calendarID); err != nil {
		return nil, err
	}
	return loadHolidaysOfYears(db, calendarID, year, year)
}

// CreateHoliday adds a holiday on a date that has none.
func CreateHoliday(tx *gorm.DB, actor auth.Actor, calendarID uuid.UUID, input HolidayInput) (model.Holiday, error) {
	if _, err := fetchHolidayCalendar(tx, actor, calendarID); err != nil {
		return model.Holiday{}, err
	}
	if err := ValidateYear("date", input.Date); err != nil {
		return model.Holiday{}, err
	}
	holiday := newHoliday(calendarID, input)
	err := tx.Create(&holiday).Error
	if database.ViolatesConstraint(err, "holidays_unique_date") {
		return model.Holiday{}, apperror.Refused("holiday_exists", "the calendar already has a holiday on date").WithField("date")
	}
	return holiday, err
}

// AddPublicHolidays adds a region's public holidays and returns all of the calendar's holidays in year.
// A date that already has a holiday keeps it.
func AddPublicHolidays(tx *gorm.DB, actor auth.Actor, calendarID uuid.UUID, regionCode string, year int) ([]model.Holiday, error) {
	if _, err := fetchHolidayCalendar(tx, actor, calendarID); err != nil {
		return nil, err
	}
	region, isKnown := findRegion(regionCode)
	if !isKnown {
		return nil, apperror.InvalidField("region", apperror.FieldNotFound)
	}
	var holidays []model.Holiday
	for _, input := range region.listHolidays(year) {
		holidays = append(holidays, newHoliday(calendarID, input))
	}
	skipExistingDates := clause.OnConflict{OnConstraint: "holidays_unique_date", DoNothing: true}
	if err := tx.Clauses(skipExistingDates).Create(&holidays).Error; err != nil {
		return nil, err
	}
	return loadHolidaysOfYears(tx, calendarID, year, year)
}

// DeleteHoliday removes a holiday from a calendar and returns it.
func DeleteHoliday(tx *gorm.DB, actor auth.Actor, calendarID, holidayID uuid.UUID) (model.Holiday, error) {
	if _, err := fetchHolidayCalendar(tx, actor, calendarID); err != nil {
		return model.Holiday{}, err
	}
	holiday, err := database.FetchOne[model.Holiday](tx.Where("calendar_id = ? AND id = ?", calendarID, holidayID), "holiday")
	if err != nil {
		return model.Holiday{}, err
	}
	return holiday, tx.Delete(&holiday).Error
}

func newHoliday(calendarID uuid.UUID, input HolidayInput) model.Holiday {
	return model.Holiday{ID: model.NewID(), CalendarID: calendarID, Date: input.Date, Name: strings.TrimSpace(input.Name)}
}

func loadHolidaysOfYears(db *gorm.DB, calendarID uuid.UUID, firstYear, lastYear int) ([]model.Holiday, error) {
	return loadHolidays(db, []uuid.UUID{calendarID}, civil.NewDate(firstYear, time.January, 1), civil.NewDate(lastYear, time.December, 31))
}
