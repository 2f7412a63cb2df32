package memberimport

import (
	"os"
	"path/filepath"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"crewline/internal/apperror"
)

func addSeedFiles(f *testing.F) {
	f.Helper()
	paths, err := filepath.Glob("testdata/*.[ct]??")
	require.NoError(f, err)
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(f, err)
		f.Add(content)
	}
	workbook := excelize.NewFile()
	require.NoError(f, workbook.SetSheetCol("Sheet1", "A1", &[]any{"Email", "zoe@example.com"}))
	content, err := workbook.WriteToBuffer()
	require.NoError(f, err)
	f.Add(content.Bytes())
}

func FuzzAnyFileIsRefusedOrYieldsStorableText(f *testing.F) {
	addSeedFiles(f)
	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := readTable(content)
		var columns layout
		if err == nil {
			columns, err = buildLayout(file.header, nil)
		}
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		parser := personParser{layout: columns, errors: &rowErrors{}, dates: dateParser{currentYear: 2027}}
		for _, parsed := range parser.parsePeople(file.records) {
			text := parsed.email + parsed.displayName + parsed.team
			require.True(t, utf8.ValidString(text))
			require.NotContains(t, text, "\x00")
		}
	})
}
