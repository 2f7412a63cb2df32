package csvfile_test

import (
	"encoding/csv"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/csvfile"
)

func writeRow(t *testing.T, cells ...csvfile.Cell) string {
	t.Helper()
	var output strings.Builder
	writer := csvfile.NewWriter(&output)
	require.NoError(t, writer.Write(cells...))
	require.NoError(t, writer.Flush())
	return output.String()
}

func readRow(t *testing.T, content string) []string {
	t.Helper()
	record, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(content, "\uFEFF"))).Read()
	require.NoError(t, err)
	return record
}

func TestFileStartsWithByteOrderMark(t *testing.T) {
	require.Equal(t, "\uFEFFPerson\n", writeRow(t, csvfile.Text("Person")))
}

func TestTextThatStartsLikeFormulaGetsApostrophe(t *testing.T) {
	for _, text := range []string{"=1+1", "+49 30", "-x", "@sum", "\tx", "\rx"} {
		require.Equal(t, []string{"'" + text}, readRow(t, writeRow(t, csvfile.Text(text))))
	}
}

func TestOtherTextIsUnchanged(t *testing.T) {
	for _, text := range []string{"李明", "João O'Brien", "a=b", "a, \"b\"\nc"} {
		require.Equal(t, []string{text}, readRow(t, writeRow(t, csvfile.Text(text))))
	}
}

func TestNegativeLiteralStaysNumber(t *testing.T) {
	require.Equal(t, []string{"-1.50"}, readRow(t, writeRow(t, csvfile.Literal("-1.50"))))
}

func TestFlushReportsWriteError(t *testing.T) {
	reader, output := io.Pipe()
	require.NoError(t, reader.Close())

	require.ErrorIs(t, csvfile.NewWriter(output).Flush(), io.ErrClosedPipe)
}
