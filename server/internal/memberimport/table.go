package memberimport

import (
	"fmt"
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"
	"golang.org/x/text/unicode/norm"

	"crewline/internal/apperror"
)

// Limits of an import file.
const (
	MaxFileBytes   = 5 << 20
	maxPersonCount = 10_000
	// maxHeaderIndex bounds the title lines that may precede the header.
	maxHeaderIndex = 50
	maxColumnCount = 500
)

// Codes of refusals that concern the whole file.
const (
	CodeUnsupportedFile    = "import_unsupported_file"
	CodeTooManyRows        = "import_too_many_rows"
	CodeTooManyColumns     = "import_too_many_columns"
	CodeUnclosedQuote      = "import_unclosed_quote"
	CodeMissingEmailColumn = "import_missing_email_column"
	CodeSeveralSheets      = "import_several_sheets"
	CodeNoPeople           = "import_no_people"
)

var (
	errUnsupportedFile    = apperror.Refused(CodeUnsupportedFile, "file is neither delimited text nor a readable xlsx workbook")
	errMissingEmailColumn = apperror.Refused(CodeMissingEmailColumn, "file has no header row with an email column")
	errTooManyRows        = apperror.New(apperror.KindTooLarge, CodeTooManyRows, fmt.Sprintf("file has more than %d rows", maxPersonCount)).
				WithParams(apperror.Params{"max": maxPersonCount})
	errTooManyColumns = apperror.New(apperror.KindTooLarge, CodeTooManyColumns, fmt.Sprintf("file has more than %d columns", maxColumnCount)).
				WithParams(apperror.Params{"max": maxColumnCount})
)

// record is a row that has text in at least one cell. Its number counts from 1, as a spreadsheet does.
type record struct {
	number int
	cells  []string
}

func (r record) getCell(index int) string {
	if index >= len(r.cells) {
		return ""
	}
	return r.cells[index]
}

// table is the header of a file and the records below it.
type table struct {
	header  []string
	records []record
	// uses1904Epoch is set for workbooks whose date serial numbers count from 1904.
	uses1904Epoch bool
}

func readTable(content []byte) (table, error) {
	if isZipArchive(content) {
		return readWorkbookTable(content)
	}
	return readTextTable(content)
}

func isZipArchive(content []byte) bool {
	for fileType := mimetype.Detect(content); fileType != nil; fileType = fileType.Parent() {
		if fileType.Is("application/zip") {
			return true
		}
	}
	return false
}

// appendRecord skips a row without text, and fails as soon as the file is past a limit.
func appendRecord(records []record, number int, cells []string) ([]record, error) {
	for index, cell := range cells {
		cells[index] = normalizeCell(cell)
	}
	for len(cells) > 0 && cells[len(cells)-1] == "" {
		cells = cells[:len(cells)-1]
	}
	switch {
	case len(cells) == 0:
		return records, nil
	case len(cells) > maxColumnCount:
		return nil, errTooManyColumns
	case len(records) > maxHeaderIndex+maxPersonCount:
		return nil, errTooManyRows
	}
	return append(records, record{number: number, cells: slices.Clone(cells)}), nil
}

var invisibleCharacterRemover = strings.NewReplacer("\u200b", "", "\ufeff", "", "\x1a", "")

// normalizeCell collapses white space and composes accents, so that equal-looking text is equal.
func normalizeCell(cell string) string {
	return norm.NFC.String(strings.Join(strings.Fields(invisibleCharacterRemover.Replace(cell)), " "))
}

// splitAtHeader takes the leading record that names the most known columns as the header, and drops the titles above it.
func splitAtHeader(records []record) (table, error) {
	headerIndex, bestScore := 0, 0
	for index, candidate := range records[:min(len(records), maxHeaderIndex)] {
		if score := scoreHeader(candidate.cells); score > bestScore {
			headerIndex, bestScore = index, score
		}
	}
	if bestScore == 0 {
		return table{}, errMissingEmailColumn
	}
	header := records[headerIndex].cells
	// Printed reports repeat the header on each page.
	body := slices.DeleteFunc(records[headerIndex+1:], func(r record) bool { return slices.Equal(r.cells, header) })
	if len(body) > maxPersonCount {
		return table{}, errTooManyRows
	}
	return table{header: header, records: body}, nil
}
