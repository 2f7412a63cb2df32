package memberimport

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"fmt"

	"golang.org/x/net/html/charset"

	"crewline/internal/apperror"
)

// A workbook of a few kilobytes can describe gigabytes: through compression, through cells
// in far-away rows and columns, and through many references to one string or sheet.
const (
	maxUnzippedBytes = 50 << 20
	// maxScannedBytes bounds the sheet count times the largest part, since sheets can share a part.
	maxScannedBytes = 8 * maxUnzippedBytes
	// maxRetainedElements bounds the strings, styles and other XML that excelize keeps in memory.
	maxRetainedElements = 500_000
	// maxStringBytes holds Excel's 32,767 characters per cell.
	maxStringBytes = 100_000
	// maxExpandedBytes bounds the rows of all sheets, with their gaps filled and their strings resolved.
	maxExpandedBytes = 64 << 20
	// cellOverheadBytes is the size of a string header.
	cellOverheadBytes = 16
)

func newWorkbookTooLargeError(subject string, limit int) error {
	return apperror.TooLarge(fmt.Sprintf("workbook has more than %d %s", limit, subject))
}

// checkWorkbookLimits refuses a workbook that would take too much time or memory to open.
func checkWorkbookLimits(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errUnsupportedFile
	}
	var totalBytes, largestBytes uint64
	for _, part := range archive.File {
		if part.UncompressedSize64 > maxUnzippedBytes-totalBytes {
			return newWorkbookTooLargeError("unzipped bytes", maxUnzippedBytes)
		}
		totalBytes += part.UncompressedSize64
		largestBytes = max(largestBytes, part.UncompressedSize64)
	}

	var counts elementCounts
	for _, part := range archive.File {
		if err := counts.addPart(part); err != nil {
			return err
		}
	}
	if counts.sheets*largestBytes > maxScannedBytes {
		return newWorkbookTooLargeError("bytes of sheets", maxScannedBytes)
	}
	return nil
}

type elementCounts struct {
	sheets      uint64
	retained    int
	valuesInRow int
}

// addPart checks every part whatever its name, since the workbook chooses the names.
func (c *elementCounts) addPart(part *zip.File) error {
	reader, err := part.Open()
	if err != nil {
		return errUnsupportedFile
	}
	defer func() { _ = reader.Close() }()
	decoder := xml.NewDecoder(reader)
	decoder.CharsetReader = charset.NewReaderLabel

	openStringCount, stringBytes := 0, 0
	// An error ends the part: it is no XML, such as an image, or excelize stops there too.
	for token, _ := decoder.RawToken(); token != nil; token, _ = decoder.RawToken() {
		switch token := token.(type) {
		case xml.StartElement:
			if token.Name.Local == "si" {
				openStringCount++
			}
			c.addElement(token.Name.Local, openStringCount > 0)
		case xml.EndElement:
			if token.Name.Local == "si" {
				openStringCount--
			}
		case xml.CharData:
			stringBytes += len(token)
		}
		if openStringCount == 0 {
			stringBytes = 0
		}
		switch {
		case stringBytes > maxStringBytes:
			return newWorkbookTooLargeError("bytes in a cell", maxStringBytes)
		case c.retained > maxRetainedElements:
			return newWorkbookTooLargeError("strings and styles", maxRetainedElements)
		case c.valuesInRow > maxColumnCount:
			return errTooManyColumns
		}
	}
	return nil
}

// addElement leaves the content of sheets out of retained, because excelize streams it.
func (c *elementCounts) addElement(name string, isInString bool) {
	switch {
	case isInString:
		c.retained++
	case name == "row":
		c.valuesInRow = 0
	case name == "v", name == "is":
		c.valuesInRow++
	case name == "sheet":
		c.sheets++
	case name != "c" && name != "t" && name != "f":
		c.retained++
	}
}

// expansionBudget is what remains of maxExpandedBytes.
type expansionBudget int

func (b *expansionBudget) consumeRow(cells []string) error {
	*b -= cellOverheadBytes
	for _, cell := range cells {
		*b -= expansionBudget(cellOverheadBytes + len(cell))
	}
	if *b < 0 {
		return newWorkbookTooLargeError("bytes of cells", maxExpandedBytes)
	}
	return nil
}
