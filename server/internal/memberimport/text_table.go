package memberimport

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html/charset"
	"golang.org/x/text/encoding/unicode"

	"crewline/internal/apperror"
)

var (
	delimiters        = []rune{',', ';', '\t', '|'}
	lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readTextTable(content []byte) (table, error) {
	text, err := decodeText(content)
	if err != nil || strings.ContainsRune(text, 0) {
		return table{}, errUnsupportedFile
	}
	text = lineBreakReplacer.Replace(text)
	delimiter := findDelimiter(text)

	// Strict quoting reports an unclosed quote, which lazy quoting would let swallow the following rows.
	// Lazy quoting is needed only for a quote inside an unquoted cell, as in: John "JJ" Smith.
	records, err := readRecords(newCSVReader(text, delimiter, false))
	if errors.Is(err, csv.ErrBareQuote) {
		records, err = readRecords(newCSVReader(text, delimiter, true))
	}
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return table{}, apperror.Refused(CodeUnclosedQuote, fmt.Sprintf("quoted cell in row %d is not closed", parseError.StartLine)).
			WithParams(apperror.Params{"row": parseError.StartLine})
	}
	if err != nil {
		return table{}, err
	}
	return splitAtHeader(records)
}

// decodeText reads UTF-8, UTF-16 with a byte order mark, and Windows-1252.
func decodeText(content []byte) (string, error) {
	// DetermineEncoding inspects 1,024 bytes and ignores a final non-ASCII character,
	// so its sample starts at the first non-ASCII byte and ends with a line break.
	sample := bytes.TrimLeftFunc(content, func(character rune) bool { return character < utf8.RuneSelf })
	encoding, _, _ := charset.DetermineEncoding(append(bytes.Clone(sample), '\n'), "")
	decoder := encoding.NewDecoder()
	decoder.Transformer = unicode.BOMOverride(decoder.Transformer)
	return decoder.String(string(content))
}

// findDelimiter returns the delimiter under which a leading row names the most known columns.
func findDelimiter(text string) rune {
	bestDelimiter, bestScore := delimiters[0], 0
	for _, delimiter := range delimiters {
		reader := newCSVReader(text, delimiter, true)
		for range maxHeaderIndex {
			cells, err := reader.Read()
			if err != nil {
				break
			}
			if score := scoreHeader(cells[:min(len(cells), maxColumnCount)]); score > bestScore {
				bestDelimiter, bestScore = delimiter, score
			}
		}
	}
	return bestDelimiter
}

func newCSVReader(text string, delimiter rune, lazyQuotes bool) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = lazyQuotes
	reader.ReuseRecord = true
	// With a tab as the delimiter, trimming would remove empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

func readRecords(reader *csv.Reader) ([]record, error) {
	var records []record
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return records, nil
		}
		if err != nil {
			return nil, err
		}
		lineNumber, _ := reader.FieldPos(0)
		if records, err = appendRecord(records, lineNumber, cells); err != nil {
			return nil, err
		}
	}
}
