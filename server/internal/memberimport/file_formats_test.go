package memberimport_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"crewline/internal/apitest"
	"crewline/internal/memberimport"
	"crewline/internal/openapi"
)

var expectedPeople = []string{
	"joao@example.com|João O'Brien|employee|Design, Brand|zoe@example.com|2023-11-02",
	"renee@example.com|Renée Núñez|hr|People||2019-07-24",
	"zoe@example.com|Zoë Müller|manager|Design, Brand||2021-03-15",
}

func TestSavedFilesYieldTheSamePeople(t *testing.T) {
	org := apitest.NewOrganization(t)
	names := []string{
		"clean.csv", "excel-german-windows-1252.csv", "excel-unicode-text.txt", "excel-utf8-bom.csv", "typed-with-title.csv", "us-dates.csv",
	}
	for _, name := range names {
		result := previewFile(org.Owner, readFixture(t, name))

		assert.Empty(t, result.Errors, name)
		assert.Equal(t, expectedPeople, describePeople(result), name)
	}
}

func TestNamesAreReadAsWritten(t *testing.T) {
	org := apitest.NewOrganization(t)
	longTitle := strings.Repeat("Staff list ", 200)
	cases := []struct{ name, content, expected string }{
		{"UTF-8 accent after 1,024 bytes", longTitle + "\nEmail,Name\na@example.com,Zoë Lind\n", "Zoë Lind"},
		{"Windows-1252 accent after 1,024 bytes", longTitle + "\nEmail,Name\na@example.com,Zo\xeb Lind\n", "Zoë Lind"},
		{"accent as the last character", "Email,Name\na@example.com,René", "René"},
		{"decomposed accent", "Email,Name\na@example.com,Rene\u0301", "René"},
		{"carriage returns only", "Email,Name\ra@example.com,李明\r", "李明"},
		{"quote inside a cell", "Email,Name\na@example.com,John \"JJ\" Smith", `John "JJ" Smith`},
		{"separator line", "sep=;\nEmail;Name\na@example.com;Lind, Jonas", "Lind, Jonas"},
		{"first and last name", "Email,First name,Last name\na@example.com,Jonas,Lind", "Jonas Lind"},
		{"German name columns", "E-Mail;Name;Vorname\na@example.com;Lind;Jonas", "Jonas Lind"},
		{"full name beside its parts", "Email,Name,First name,Last name\na@example.com,Jonas Lind,Jonas,Lind", "Jonas Lind"},
		{"email column only", "Email\njonas@example.com", "jonas"},
	}
	for _, testCase := range cases {
		result := previewFile(org.Owner, []byte(testCase.content))

		require.Len(t, result.Rows, 1, testCase.name)
		assert.Equal(t, testCase.expected, result.Rows[0].DisplayName, testCase.name)
	}
}

func TestHireDateSpellingsYieldTheSameDate(t *testing.T) {
	org := apitest.NewOrganization(t)
	spellings := []string{
		"2021-03-15", "2021/3/15", "20210315", "2021-03-15 00:00:00", "2021-03-15T00:00:00Z", "15.03.2021", "15.3.21", "15/03/2021",
		"3/15/21", "3/15/2021 12:00 AM", "15-Mar-21", "March 15th, 2021", "15. März 2021", "15 de marzo de 2021", "44270",
	}
	for _, spelling := range spellings {
		result := previewFile(org.Owner, joinLines("Email;Hire date", "a@example.com;"+spelling))

		assert.Equal(t, "2021-03-15", result.Rows[0].HireDate.String(), spelling)
	}
}

func TestAmbiguousDatesNameTheirColumn(t *testing.T) {
	org := apitest.NewOrganization(t)

	result := previewFile(org.Owner, readFixture(t, "ambiguous-dates.csv"))

	expected := openapi.ImportError{Row: 2, Column: "Hire date", Code: memberimport.CodeAmbiguousDate, Value: "03/04/2021"}
	assert.Equal(t, expected, result.Errors[0])
}

func TestDateOrderResolvesAmbiguousDates(t *testing.T) {
	org := apitest.NewOrganization(t)
	for order, expected := range map[string]string{"dayFirst": "2021-04-03", "monthFirst": "2021-03-04"} {
		response := uploadFile(org.Owner, "?dryRun=true&dateOrder="+order, readFixture(t, "ambiguous-dates.csv"))

		assert.Equal(t, expected, apitest.Decode[openapi.ImportResult](response).Rows[0].HireDate.String())
	}
}

func buildWorkbook(t *testing.T, uses1904Epoch bool, sheetNames ...string) []byte {
	t.Helper()
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: &uses1904Epoch}))
	require.NoError(t, workbook.SetCellValue("Sheet1", "A1", "Instructions"))
	for _, sheetName := range sheetNames {
		_, err := workbook.NewSheet(sheetName)
		require.NoError(t, err)
		require.NoError(t, workbook.SetSheetRow(sheetName, "B3", &[]any{"Email", "Name", "Hire date"}))
		require.NoError(t, workbook.SetSheetRow(sheetName, "B4", &[]any{"zoe@example.com", "Zoë", time.Date(2021, 3, 4, 0, 0, 0, 0, time.UTC)}))
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.Bytes()
}

func TestWorkbookDatesAreExactInBothEpochs(t *testing.T) {
	org := apitest.NewOrganization(t)
	for _, uses1904Epoch := range []bool{false, true} {
		result := previewFile(org.Owner, buildWorkbook(t, uses1904Epoch, "People"))

		assert.Equal(t, []string{"zoe@example.com|Zoë|employee|||2021-03-04"}, describePeople(result))
	}
}

func TestUnreadableFilesAreRefusedWithTheirCause(t *testing.T) {
	org := apitest.NewOrganization(t)
	contentsByCode := map[string][]byte{
		memberimport.CodeMissingEmailColumn: joinLines("Name,Team", "Zoë,Design"),
		memberimport.CodeNoPeople:           joinLines("Email,Name"),
		memberimport.CodeDuplicateColumn:    joinLines("Email,Team,Department", "a@example.com,A,B"),
		memberimport.CodeUnclosedQuote:      joinLines("Email,Name", `a@example.com,"Zoë`, "b@example.com,João"),
		memberimport.CodeUnsupportedFile:    []byte("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00\x00"),
		memberimport.CodeSeveralSheets:      buildWorkbook(t, false, "Lisbon", "Berlin"),
	}
	for code, content := range contentsByCode {
		uploadFile(org.Owner, "?dryRun=true", content).RequireCode(422, code)
	}
}

func buildPeopleFile(personCount int) []byte {
	lines := []string{"Email,Manager email"}
	for index := range personCount - 1 {
		lines = append(lines, fmt.Sprintf("staff%d@example.com,chief@example.com", index))
	}
	return joinLines(append(lines, "chief@example.com,")...)
}

func TestMoreThanTenThousandRowsAreRefused(t *testing.T) {
	org := apitest.NewOrganization(t)

	uploadFile(org.Owner, "?dryRun=true", buildPeopleFile(10_001)).RequireCode(413, memberimport.CodeTooManyRows)
}

func TestFileOverFiveMegabytesIsRefused(t *testing.T) {
	org := apitest.NewOrganization(t)

	uploadFile(org.Owner, "?dryRun=true", bytes.Repeat([]byte("a"), memberimport.MaxFileBytes+1)).RequireCode(413, "too_large")
}

func TestWorkbookThatUnzipsPastTheCapIsRefused(t *testing.T) {
	org := apitest.NewOrganization(t)
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", Method: zip.Deflate, UncompressedSize64: 51 << 20})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	uploadFile(org.Owner, "?dryRun=true", content.Bytes()).RequireCode(413, "too_large")
}
