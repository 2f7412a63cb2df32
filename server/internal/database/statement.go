package database

import (
	"strconv"
	"strings"

	"gorm.io/gorm/clause"
	"gorm.io/gorm/schema"
)

// maxIdentifierLength is PostgreSQL's.
const maxIdentifierLength = 63

// namingStrategy is GORM's default. GORM also passes it every SELECT list, on every query, in case that is a field name.
type namingStrategy struct{ schema.NamingStrategy }

// ColumnName returns SQL, which has spaces, without converting it.
func (n namingStrategy) ColumnName(table, name string) string {
	if strings.Contains(name, " ") {
		return name
	}
	return n.NamingStrategy.ColumnName(table, name)
}

// buildLiteralLimit writes LIMIT as a number. With a parameter, PostgreSQL assumes that a tenth
// of the rows is read, rejects the cached plan as too expensive, and plans every execution anew.
func buildLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	limit, isLimit := limitClause.Expression.(clause.Limit)
	if !isLimit || limit.Limit == nil || *limit.Limit < 0 || limit.Offset > 0 {
		limitClause.Build(builder)
		return
	}
	_, _ = builder.WriteString("LIMIT " + strconv.Itoa(*limit.Limit))
}
