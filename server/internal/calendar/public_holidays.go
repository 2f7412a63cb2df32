package calendar

import (
	"slices"
	"strings"

	"github.com/rickar/cal/v2"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"crewline/internal/civil"
	"crewline/internal/model"
)

// Region is a country, or a part of one, whose public holidays are known.
type Region struct {
	// Code is an ISO 3166 code, such as "FR" or "DE-BY".
	Code string
	Name string
}

type holidayRegion struct {
	code            string
	subdivisionName string
	holidays        []*cal.Holiday
}

// ListRegions returns the known regions, named and sorted in readerLanguage.
func ListRegions(readerLanguage model.Language) []Region {
	tag := language.Make(string(readerLanguage))
	regions := make([]Region, len(holidayRegions))
	for index, region := range holidayRegions {
		countryCode, _, _ := strings.Cut(region.code, "-")
		name := display.Regions(tag).Name(language.MustParseRegion(countryCode))
		if region.subdivisionName != "" {
			name += " (" + region.subdivisionName + ")"
		}
		regions[index] = Region{Code: region.code, Name: name}
	}
	collator := collate.New(tag)
	slices.SortFunc(regions, func(first, second Region) int { return collator.CompareString(first.Name, second.Name) })
	return regions
}

func findRegion(code string) (holidayRegion, bool) {
	for _, region := range holidayRegions {
		if strings.EqualFold(region.code, code) {
			return region, true
		}
	}
	return holidayRegion{}, false
}

// listHolidays returns the region's days off in year. Two holidays may share a date.
func (r holidayRegion) listHolidays(year int) []HolidayInput {
	var holidays []HolidayInput
	for _, holiday := range holidayCorrections[r.code].applyTo(r.holidays) {
		// A substitute day can cross New Year: a Saturday 1 January may be observed on 31 December.
		for occurrenceYear := year - 1; occurrenceYear <= year+1; occurrenceYear++ {
			for _, date := range listDaysOff(holiday, occurrenceYear) {
				if date.Year() == year {
					holidays = append(holidays, HolidayInput{Date: date, Name: holiday.Name})
				}
			}
		}
	}
	return holidays
}

// listDaysOff returns the date on which holiday is observed. When that substitutes for a Saturday
// or Sunday, it also returns the weekend date, for members whose schedule includes it.
func listDaysOff(holiday *cal.Holiday, year int) []civil.Date {
	actual, observed := holiday.Calc(year)
	if actual.IsZero() {
		return nil
	}
	dates := []civil.Date{civil.NewDate(observed.Date())}
	if cal.IsWeekend(actual) && !actual.Equal(observed) {
		dates = append(dates, civil.NewDate(actual.Date()))
	}
	return dates
}
