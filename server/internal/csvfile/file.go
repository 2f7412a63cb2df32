package csvfile

import "bytes"

// File is a CSV file in memory.
type File struct {
	Name    string
	Content []byte
}

// Build returns a file that has the header titles and one line per row.
func Build[Row any](name string, titles []string, rows []Row, toCells func(Row) []Cell) (File, error) {
	var content bytes.Buffer
	writer := NewWriter(&content)
	if err := writer.WriteHeader(titles...); err != nil {
		return File{}, err
	}
	for _, row := range rows {
		if err := writer.Write(toCells(row)...); err != nil {
			return File{}, err
		}
	}
	err := writer.Flush()
	return File{Name: name, Content: content.Bytes()}, err
}
