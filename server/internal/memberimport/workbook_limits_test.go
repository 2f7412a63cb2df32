package memberimport

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apperror"
)

// rawWorkbook is XML that no spreadsheet program would write.
type rawWorkbook struct {
	rows          string
	sharedStrings string
	// extraSheetCount is the number of further sheets that refer to the same part.
	extraSheetCount int
}

func (w rawWorkbook) buildArchive(t *testing.T) []byte {
	t.Helper()
	const namespace = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
	var sheets strings.Builder
	for index := range w.extraSheetCount + 1 {
		fmt.Fprintf(&sheets, `<sheet name="Sheet%d" sheetId="%[1]d" r:id="rId1"/>`, index+1)
	}
	parts := map[string]string{
		"_rels/.rels":                `<Relationships><Relationship Id="rId1" Type="` + namespace + `/officeDocument" Target="xl/workbook.xml"/></Relationships>`,
		"xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="rId1" Type="` + namespace + `/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
		"xl/workbook.xml":            `<workbook xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="` + namespace + `"><sheets>` + sheets.String() + `</sheets></workbook>`,
		"xl/sharedStrings.xml":       `<sst xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">` + w.sharedStrings + `</sst>`,
		"xl/worksheets/sheet1.xml":   `<worksheet><sheetData><row><c t="str"><v>Email</v></c></row>` + w.rows + `</sheetData></worksheet>`,
	}
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for name, text := range parts {
		writer, err := archive.Create(name)
		require.NoError(t, err)
		if strings.HasSuffix(name, ".rels") {
			text = strings.Replace(text, ">", ` xmlns="http://schemas.openxmlformats.org/package/2006/relationships">`, 1)
		}
		_, err = io.WriteString(writer, text)
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return content.Bytes()
}

func TestPersonInTheLastRowOfASheetIsRead(t *testing.T) {
	content := rawWorkbook{rows: `<row r="1048576"><c t="str"><v>zoe@example.com</v></c></row>`}.buildArchive(t)

	actual, err := readTable(content)

	require.NoError(t, err)
	assert.Equal(t, []record{{number: 1_048_576, cells: []string{"zoe@example.com"}}}, actual.records)
}

func TestSmallWorkbookThatExpandsIsRefused(t *testing.T) {
	const sharedCell = `<c t="s"><v>0</v></c>`
	longString := "<si><t>" + strings.Repeat("a", 90_000) + "</t></si>"
	workbooks := map[string]rawWorkbook{
		"blank cells in the last column": {rows: strings.Repeat(`<row><c r="XFD1" t="str"><v> </v></c></row>`, 300)},
		"one string in many rows":        {rows: strings.Repeat("<row>"+sharedCell+"</row>", 800), sharedStrings: longString},
		"one string in many columns":     {rows: "<row>" + strings.Repeat(sharedCell, 20_000) + "</row>", sharedStrings: longString},
		"oversized string":               {sharedStrings: "<si>" + strings.Repeat("<r><t>"+strings.Repeat("a", 1000)+"</t></r>", 101) + "</si>"},
		"many empty strings":             {sharedStrings: strings.Repeat("<si/>", maxRetainedElements)},
		"one part in many sheets":        {rows: strings.Repeat("<row/>", 100_000), extraSheetCount: 1000},
	}
	for name, workbook := range workbooks {
		t.Run(name, func(t *testing.T) {
			_, err := readTable(workbook.buildArchive(t))

			assert.True(t, apperror.HasKind(err, apperror.KindTooLarge), err)
		})
	}
}
