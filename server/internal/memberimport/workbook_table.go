package memberimport

import (
	"bytes"
	"errors"
	"fmt"
	"strings"

	"github.com/xuri/excelize/v2"

	"crewline/internal/apperror"
)

// readWorkbookTable reads the one visible sheet that has an email column.
func readWorkbookTable(content []byte) (table, error) {
	if err := checkWorkbookLimits(content); err != nil {
		return table{}, err
	}
	// Raw values give a date as its serial number, which has no day-month ambiguity.
	options := excelize.Options{RawCellValue: true, UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), options)
	if err != nil {
		return table{}, errUnsupportedFile
	}
	defer func() { _ = workbook.Close() }()

	var peopleTable table
	var sheetNames []string
	budget := expansionBudget(maxExpandedBytes)
	for _, sheetName := range workbook.GetSheetList() {
		if isVisible, _ := workbook.GetSheetVisible(sheetName); !isVisible {
			continue
		}
		sheet, err := readSheet(workbook, sheetName, &budget)
		if errors.Is(err, errMissingEmailColumn) {
			continue
		}
		if err != nil {
			return table{}, err
		}
		peopleTable, sheetNames = sheet, append(sheetNames, sheetName)
	}
	if len(sheetNames) == 0 {
		return table{}, errMissingEmailColumn
	}
	if len(sheetNames) > 1 {
		return table{}, apperror.Refused(CodeSeveralSheets, fmt.Sprintf("%d sheets have an email column", len(sheetNames))).
			WithParams(apperror.Params{"sheets": strings.Join(sheetNames, ", ")})
	}
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return table{}, errUnsupportedFile
	}
	peopleTable.uses1904Epoch = properties.Date1904 != nil && *properties.Date1904
	return peopleTable, nil
}

func readSheet(workbook *excelize.File, sheetName string, budget *expansionBudget) (table, error) {
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return table{}, errUnsupportedFile
	}
	defer func() { _ = rows.Close() }()

	var records []record
	for rowNumber := 1; rows.Next(); rowNumber++ {
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil || rowNumber > excelize.TotalRows {
			return table{}, errUnsupportedFile
		}
		if err := budget.consumeRow(cells); err != nil {
			return table{}, err
		}
		if records, err = appendRecord(records, rowNumber, cells); err != nil {
			return table{}, err
		}
	}
	if rows.Error() != nil {
		return table{}, errUnsupportedFile
	}
	return splitAtHeader(records)
}
