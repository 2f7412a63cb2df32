package database

import (
	"cmp"
	"strings"

	"gorm.io/gorm"
)

// DefaultPageLimit applies when a PageRequest has no Limit.
const DefaultPageLimit = 50

// PageRequest selects one page of a list. The zero value is the first page.
type PageRequest struct {
	Limit  int
	Cursor string
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// FetchPage orders query by keys and returns the rows that follow the request's cursor.
// The keys together must be unique, so the last one is usually the id.
func FetchPage[Row any](query *gorm.DB, request PageRequest, keys ...SortKey[Row]) (Page[Row], error) {
	if request.Cursor != "" {
		values, err := decodeCursor(request.Cursor, keys)
		if err != nil {
			return Page[Row]{}, err
		}
		condition, arguments := buildKeysetCondition(keys, values)
		query = query.Where(condition, arguments...)
	}
	for _, key := range keys {
		query = query.Order(key.formatOrder())
	}

	limit := cmp.Or(request.Limit, DefaultPageLimit)
	rows := []Row{}
	if err := query.Limit(limit + 1).Find(&rows).Error; err != nil {
		return Page[Row]{}, err
	}
	if len(rows) <= limit {
		return Page[Row]{Items: rows}, nil
	}
	nextCursor, err := encodeCursor(rows[limit-1], keys)
	return Page[Row]{Items: rows[:limit], NextCursor: &nextCursor}, err
}

// buildKeysetCondition returns the SQL that selects the rows which sort after values.
func buildKeysetCondition[Row any](keys []SortKey[Row], values []any) (string, []any) {
	if canCompareAsRow(keys) {
		expressions := make([]string, len(keys))
		for index, key := range keys {
			expressions[index] = key.expression
		}
		return "(" + strings.Join(expressions, ", ") + ") " + keys[0].getAfterOperator() + " ?", []any{values}
	}

	key, value := keys[0], values[0]
	rest, restArguments := "FALSE", []any(nil)
	if len(keys) > 1 {
		rest, restArguments = buildKeysetCondition(keys[1:], values[1:])
	}
	if value == nil {
		return "(" + key.expression + " IS NULL AND " + rest + ")", restArguments
	}
	// The inclusive bound comes first because an index scan can start from it.
	after := key.expression + " " + key.getAfterOperator()
	condition := "(" + after + "= ? AND (" + after + " ? OR " + rest + "))"
	if key.isNullable {
		condition = "(" + condition + " OR " + key.expression + " IS NULL)"
	}
	return condition, append([]any{value, value}, restArguments...)
}

// canCompareAsRow reports whether one row comparison expresses the order of keys.
func canCompareAsRow[Row any](keys []SortKey[Row]) bool {
	for _, key := range keys {
		if key.isNullable || key.isDescending != keys[0].isDescending {
			return false
		}
	}
	return true
}
