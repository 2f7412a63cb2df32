// Package csvfile writes CSV files that spreadsheet programs open correctly and safely.
package csvfile

import (
	"bufio"
	"encoding/csv"
	"io"
	"strings"
)

const (
	// byteOrderMark makes Excel read the file as UTF-8.
	byteOrderMark = "\uFEFF"
	// formulaPrefixes are the first characters that make a spreadsheet evaluate a cell.
	formulaPrefixes = "=+-@\t\r"
)

// Cell is one value of a row. The zero value is an empty cell.
type Cell struct{ content string }

// Text returns a cell for text that users wrote. A leading apostrophe keeps it from being read as a formula.
func Text(value string) Cell {
	if strings.IndexAny(value, formulaPrefixes) == 0 {
		return Cell{"'" + value}
	}
	return Cell{value}
}

// Literal returns a cell for a number or date that the server formatted, which may start with a minus sign.
func Literal(value string) Cell { return Cell{value} }

// Writer writes buffered rows. Call Flush after the last one.
type Writer struct{ rows *csv.Writer }

// NewWriter returns a writer whose output starts with a byte order mark.
func NewWriter(output io.Writer) *Writer {
	// csv.NewWriter adopts this buffer, which keeps a write error until Flush reports it.
	buffer := bufio.NewWriter(output)
	_, _ = buffer.WriteString(byteOrderMark)
	return &Writer{rows: csv.NewWriter(buffer)}
}

// WriteHeader writes a row of text cells.
func (w *Writer) WriteHeader(columnNames ...string) error {
	cells := make([]Cell, len(columnNames))
	for index, name := range columnNames {
		cells[index] = Text(name)
	}
	return w.Write(cells...)
}

// Write writes one row.
func (w *Writer) Write(cells ...Cell) error {
	record := make([]string, len(cells))
	for index, cell := range cells {
		record[index] = cell.content
	}
	return w.rows.Write(record)
}

// Flush writes the buffered rows and returns the first error of any write.
func (w *Writer) Flush() error {
	w.rows.Flush()
	return w.rows.Error()
}
