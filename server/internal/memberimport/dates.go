package memberimport

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"crewline/internal/civil"
)

// DateOrder says how to read a date such as 03/04/2021. The empty value means that it is not known.
type DateOrder string

// Values of DateOrder.
const (
	DayFirst   DateOrder = "dayFirst"
	MonthFirst DateOrder = "monthFirst"
)

var (
	timeOfDayPattern = regexp.MustCompile(`(?i)(T|,? )\d{1,2}:\d{2}.*$`)
	serialPattern    = regexp.MustCompile(`^\d{5}(\.\d+)?$`)
	compactPattern   = regexp.MustCompile(`^(\d{4})(\d{2})(\d{2})$`)
	yearFirstPattern = regexp.MustCompile(`^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$`)
	dottedPattern    = regexp.MustCompile(`^(\d{1,2})\. ?(\d{1,2})\. ?(\d{4}|\d{2})$`)
	yearLastPattern  = regexp.MustCompile(`^(\d{1,2})[-/](\d{1,2})[-/](\d{4}|\d{2})$`)
	numberPattern    = regexp.MustCompile(`\d+`)
	wordPattern      = regexp.MustCompile(`\pL+`)
)

// dateParser reads the dates of one column.
type dateParser struct {
	order         DateOrder
	uses1904Epoch bool
	currentYear   int
}

// inferDateOrder returns the order that the column's values prove, and "" when they prove none or both.
func inferDateOrder(texts []string) DateOrder {
	var provesDayFirst, provesMonthFirst bool
	for _, text := range texts {
		if parts := yearLastPattern.FindStringSubmatch(removeTimeOfDay(text)); parts != nil {
			first, second := toInt(parts[1]), toInt(parts[2])
			provesDayFirst = provesDayFirst || (first > 12 && second <= 12)
			provesMonthFirst = provesMonthFirst || (second > 12 && first <= 12)
		}
	}
	switch {
	case provesDayFirst == provesMonthFirst:
		return ""
	case provesDayFirst:
		return DayFirst
	default:
		return MonthFirst
	}
}

// parseDate returns the date, or the code of the row error.
func (p dateParser) parseDate(text string) (civil.Date, string) {
	text = removeTimeOfDay(text)
	if serialPattern.MatchString(text) {
		instant, err := excelize.ExcelDateToTime(float64(toInt(text[:5])), p.uses1904Epoch)
		if err != nil {
			return civil.Date{}, CodeInvalidDate
		}
		return p.buildDate(instant.Year(), int(instant.Month()), instant.Day())
	}
	for _, pattern := range []*regexp.Regexp{yearFirstPattern, compactPattern} {
		if parts := pattern.FindStringSubmatch(text); parts != nil {
			return p.buildDate(toInt(parts[1]), toInt(parts[2]), toInt(parts[3]))
		}
	}
	if parts := dottedPattern.FindStringSubmatch(text); parts != nil {
		return p.buildDate(toInt(parts[3]), toInt(parts[2]), toInt(parts[1]))
	}
	if parts := yearLastPattern.FindStringSubmatch(text); parts != nil {
		return p.parseYearLastDate(toInt(parts[1]), toInt(parts[2]), toInt(parts[3]))
	}
	return p.parseNamedMonthDate(text)
}

func (p dateParser) parseYearLastDate(first, second, year int) (civil.Date, string) {
	switch {
	case p.order == DayFirst, p.order == "" && first > 12:
		return p.buildDate(year, second, first)
	case p.order == MonthFirst, second > 12, first == second:
		return p.buildDate(year, first, second)
	default:
		return civil.Date{}, CodeAmbiguousDate
	}
}

// parseNamedMonthDate reads "2 Nov 2023", "November 2nd, 2023" and "2 de noviembre de 2023".
func (p dateParser) parseNamedMonthDate(text string) (civil.Date, string) {
	month := 0
	// The last month name counts, because a Spanish weekday abbreviation ("mar") can precede it.
	for _, word := range wordPattern.FindAllString(text, -1) {
		if number, ok := monthsByName[toLookupKey(word)]; ok {
			month = number
		}
	}
	numbers := numberPattern.FindAllString(text, -1)
	if len(numbers) != 2 {
		return civil.Date{}, CodeInvalidDate
	}
	if len(numbers[0]) == 4 {
		return p.buildDate(toInt(numbers[0]), month, toInt(numbers[1]))
	}
	return p.buildDate(toInt(numbers[1]), month, toInt(numbers[0]))
}

// buildDate puts a two-digit year in this century, unless that is more than five years ahead.
func (p dateParser) buildDate(year, month, day int) (civil.Date, string) {
	if year < 100 {
		year += 2000
		if year > p.currentYear+5 {
			year -= 100
		}
	}
	date, err := civil.ParseDate(fmt.Sprintf("%04d-%02d-%02d", year, month, day))
	if err != nil {
		return civil.Date{}, CodeInvalidDate
	}
	return date, ""
}

func removeTimeOfDay(text string) string {
	return strings.TrimSpace(timeOfDayPattern.ReplaceAllString(text, ""))
}

// toInt converts matched digits. A value too large for an int saturates, which no date accepts.
func toInt(digits string) int {
	number, _ := strconv.Atoi(digits)
	return number
}
