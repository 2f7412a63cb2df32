package database

import (
	"context"
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// maxSpelledOutIDs is the longest UUIDArray that gets one parameter per id.
const maxSpelledOutIDs = 4

// UUIDArray binds ids as an array, as in `id = ANY(?)`. Unlike `IN ?`, it has no limit
// on its length and keeps one prepared statement for all long arrays.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer, which keeps GORM from expanding the slice to a list.
func (ids UUIDArray) Value() (driver.Value, error) { return ids.formatLiteral(), nil }

// GormValue spells out a short array. PostgreSQL assumes ten elements in an array parameter,
// so for fewer it would reject the cached plan and plan every execution anew.
func (ids UUIDArray) GormValue(context.Context, *gorm.DB) clause.Expr {
	if len(ids) == 0 || len(ids) > maxSpelledOutIDs {
		return gorm.Expr("?", ids.formatLiteral())
	}
	elements := make([]any, len(ids))
	for index, id := range ids {
		elements[index] = id
	}
	return gorm.Expr("ARRAY[?::uuid"+strings.Repeat(", ?::uuid", len(ids)-1)+"]", elements...)
}

func (ids UUIDArray) formatLiteral() string {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}"
}
