package database

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"math"
	"reflect"
	"strings"
	"time"

	"github.com/google/uuid"

	"crewline/internal/apperror"
	"crewline/internal/civil"
)

// ErrInvalidCursor refuses a cursor that the list did not issue.
var ErrInvalidCursor = apperror.New(apperror.KindMalformed, "invalid_cursor", "cursor is not a nextCursor of this list")

// SortValue lists the types that a list can be sorted by. int is an integer column and int64 a bigint.
type SortValue interface {
	~string | bool | int | int64 | uuid.UUID | time.Time | civil.Date
}

// SortKey is one SQL expression of a list's order, with the means to store its value in a cursor.
type SortKey[Row any] struct {
	expression   string
	isDescending bool
	isNullable   bool
	getValue     func(Row) any
	parseValue   func(json.RawMessage) (any, bool)
}

// Ascending sorts by expression, which is never NULL. getValue returns its value in a fetched row.
func Ascending[Row any, Value SortValue](expression string, getValue func(Row) Value) SortKey[Row] {
	return SortKey[Row]{
		expression: expression,
		getValue:   func(row Row) any { return getValue(row) },
		parseValue: parseSortValue[Value],
	}
}

// Descending is Ascending in reverse order.
func Descending[Row any, Value SortValue](expression string, getValue func(Row) Value) SortKey[Row] {
	key := Ascending(expression, getValue)
	key.isDescending = true
	return key
}

// AscendingNullsLast is Ascending for an expression that can be NULL.
func AscendingNullsLast[Row any, Value SortValue](expression string, getValue func(Row) *Value) SortKey[Row] {
	return SortKey[Row]{
		expression: expression,
		isNullable: true,
		getValue:   func(row Row) any { return getValue(row) },
		parseValue: parseSortValue[Value],
	}
}

func (k SortKey[Row]) formatOrder() string {
	if k.isDescending {
		return k.expression + " DESC"
	}
	return k.expression
}

func (k SortKey[Row]) getAfterOperator() string {
	if k.isDescending {
		return "<"
	}
	return ">"
}

func encodeCursor[Row any](row Row, keys []SortKey[Row]) (string, error) {
	values := make([]any, len(keys))
	for index, key := range keys {
		values[index] = key.getValue(row)
	}
	encoded, err := json.Marshal(values)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

func decodeCursor[Row any](cursor string, keys []SortKey[Row]) ([]any, error) {
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return nil, ErrInvalidCursor
	}
	var rawValues []json.RawMessage
	if err := json.Unmarshal(encoded, &rawValues); err != nil || len(rawValues) != len(keys) {
		return nil, ErrInvalidCursor
	}
	values := make([]any, len(keys))
	for index, key := range keys {
		if key.isNullable && string(rawValues[index]) == "null" {
			continue
		}
		value, isValid := key.parseValue(rawValues[index])
		if !isValid {
			return nil, ErrInvalidCursor
		}
		values[index] = value
	}
	return values, nil
}

// parseSortValue accepts only what encodeCursor writes and PostgreSQL can bind.
func parseSortValue[Value SortValue](raw json.RawMessage) (any, bool) {
	var value Value
	if err := json.Unmarshal(raw, &value); err != nil {
		return nil, false
	}
	if canonical, err := json.Marshal(value); err != nil || !bytes.Equal(canonical, raw) {
		return nil, false
	}
	switch reflected := reflect.ValueOf(value); reflected.Kind() {
	case reflect.String:
		return value, !strings.ContainsRune(reflected.String(), 0)
	case reflect.Int:
		return value, reflected.Int() >= math.MinInt32 && reflected.Int() <= math.MaxInt32
	default:
		return value, true
	}
}
