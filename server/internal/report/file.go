package report

import (
	"fmt"
	"strconv"

	"crewline/internal/csvfile"
	"crewline/internal/i18n"
)

// column is a CSV column. titleKey names its message under "report.column".
type column[Row any] struct {
	titleKey    string
	titleSuffix string
	getCell     func(Row) csvfile.Cell
}

func buildFile[Row any](selected selection, reportName string, columns []column[Row], rows []Row) (csvfile.File, error) {
	titles := make([]string, len(columns))
	for index, column := range columns {
		titles[index] = i18n.Translate(selected.actor.Language, "report.column."+column.titleKey, nil) + column.titleSuffix
	}
	name := fmt.Sprintf("%s-%s-%s.csv", reportName, selected.firstDate, selected.lastDate)
	return csvfile.Build(name, titles, rows, func(row Row) []csvfile.Cell {
		cells := make([]csvfile.Cell, len(columns))
		for index, column := range columns {
			cells[index] = column.getCell(row)
		}
		return cells
	})
}

func toIntegerCell(value int64) csvfile.Cell { return csvfile.Literal(strconv.FormatInt(value, 10)) }
