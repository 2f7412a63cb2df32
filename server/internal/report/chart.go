package report

import (
	"sort"
	"time"

	"github.com/shopspring/decimal"

	"crewline/internal/civil"
)

// Interval is the length of the period that one chart point covers.
type Interval string

// Values of Interval.
const (
	IntervalDay   Interval = "day"
	IntervalWeek  Interval = "week"
	IntervalMonth Interval = "month"
	IntervalYear  Interval = "year"
)

// Point is the value of the period that starts on StartDate.
type Point struct {
	StartDate civil.Date
	Value     decimal.Decimal
}

// Chart has one point for each period of the range. The first period starts with the range.
type Chart struct {
	Interval Interval
	Points   []Point
}

// datedValue is a row of an aggregate that is grouped by date.
type datedValue struct {
	Date  civil.Date
	Value decimal.Decimal
}

// chooseInterval keeps the number of points readable on a phone.
func chooseInterval(firstDate, lastDate civil.Date) Interval {
	switch dayCount := firstDate.DaysUntil(lastDate) + 1; {
	case dayCount <= civil.DaysPerWeek:
		return IntervalDay
	case dayCount <= 62:
		return IntervalWeek
	case dayCount <= 2*366:
		return IntervalMonth
	default:
		return IntervalYear
	}
}

func (i Interval) getNextStart(date civil.Date) civil.Date {
	switch i {
	case IntervalDay:
		return date.AddDays(1)
	case IntervalWeek:
		return date.WeekEnd().AddDays(1)
	case IntervalMonth:
		return civil.NewDate(date.Year(), date.Month()+1, 1)
	default:
		return civil.NewDate(date.Year()+1, time.January, 1)
	}
}

// buildChart sums values per period. A value dated before firstDate counts in the first period.
func buildChart(firstDate, lastDate civil.Date, values []datedValue) Chart {
	chart := Chart{Interval: chooseInterval(firstDate, lastDate)}
	for start := firstDate; !start.After(lastDate); start = chart.Interval.getNextStart(start) {
		chart.Points = append(chart.Points, Point{StartDate: start})
	}
	for _, value := range values {
		nextIndex := sort.Search(len(chart.Points), func(index int) bool { return chart.Points[index].StartDate.After(value.Date) })
		point := &chart.Points[max(nextIndex-1, 0)]
		point.Value = point.Value.Add(value.Value)
	}
	return chart
}

func (c Chart) sumValues() decimal.Decimal {
	total := decimal.Zero
	for _, point := range c.Points {
		total = total.Add(point.Value)
	}
	return total
}
