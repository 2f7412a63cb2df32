package memberimport

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"crewline/internal/apperror"
	"crewline/internal/model"
)

// CodeDuplicateColumn refuses a file in which two columns have the same meaning.
const CodeDuplicateColumn = "import_duplicate_column"

// columnKey identifies a column's meaning. leaveTypeID is set for fieldEntitled and fieldUsed only.
type columnKey struct {
	field       field
	leaveTypeID uuid.UUID
}

// layout maps each meaning to its position in the header.
type layout struct {
	header        []string
	indexes       map[columnKey]int
	ignoredTitles []string
}

// scoreHeader counts the known titles of a row, and is 0 for a row with no email column.
func scoreHeader(titles []string) int {
	var fields []field
	for _, title := range titles {
		if knownField, ok := fieldsByTitle[toLookupKey(title)]; ok {
			fields = append(fields, knownField)
		}
	}
	if !slices.Contains(fields, fieldEmail) {
		return 0
	}
	return len(fields)
}

func buildLayout(header []string, leaveTypes []model.LeaveType) (layout, error) {
	result := layout{header: header, indexes: map[columnKey]int{}, ignoredTitles: []string{}}
	for index, title := range header {
		if title == "" {
			continue
		}
		key, isKnown := identifyColumn(title, leaveTypes)
		if !isKnown {
			result.ignoredTitles = append(result.ignoredTitles, title)
			continue
		}
		if firstIndex, isDuplicate := result.indexes[key]; isDuplicate {
			detail := fmt.Sprintf("columns %d and %d both hold %s", firstIndex+1, index+1, key.field)
			return layout{}, apperror.Refused(CodeDuplicateColumn, detail).
				WithParams(apperror.Params{"firstColumn": header[firstIndex], "secondColumn": title})
		}
		result.indexes[key] = index
	}
	return result, nil
}

// identifyColumn accepts a balance column as a leave type's name with "entitled" or "used" before or after it.
// The longest name wins, since "Study days used" also reads as the type "Study" with "days used".
func identifyColumn(title string, leaveTypes []model.LeaveType) (key columnKey, isKnown bool) {
	titleKey := toLookupKey(title)
	if knownField, ok := fieldsByTitle[titleKey]; ok {
		return columnKey{field: knownField}, true
	}
	matchedNameLength := -1
	for _, leaveType := range leaveTypes {
		nameKey := toLookupKey(leaveType.Name)
		before, after, hasName := strings.Cut(titleKey, nameKey)
		if balanceField, ok := balanceFieldsByWord[before+after]; hasName && ok && len(nameKey) > matchedNameLength {
			key, isKnown, matchedNameLength = columnKey{field: balanceField, leaveTypeID: leaveType.ID}, true, len(nameKey)
		}
	}
	return key, isKnown
}

// getCell returns the zero cell when the file has no column for key.
func (l layout) getCell(row record, key columnKey) cell {
	index, ok := l.indexes[key]
	if !ok {
		return cell{rowNumber: row.number}
	}
	return cell{rowNumber: row.number, title: l.header[index], text: row.getCell(index)}
}

// cell is a value with the position that an error about it reports.
type cell struct {
	rowNumber int
	title     string
	text      string
}
