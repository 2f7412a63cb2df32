package database

import (
	"errors"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/apperror"
)

// insertBatchSize keeps an INSERT of up to 13 columns below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 5000

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// FetchOne returns the first row of query, or a not-found error that names resource.
func FetchOne[Row any](query *gorm.DB, resource string) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NotFound(resource)
	}
	return row, err
}

// FetchOptional returns the first row of query, or nil when it has none.
func FetchOptional[Row any](query *gorm.DB) (*Row, error) {
	var rows []*Row
	if err := query.Limit(1).Find(&rows).Error; err != nil || len(rows) == 0 {
		return nil, err
	}
	return rows[0], nil
}

// InsertRows inserts any number of rows, and runs no statement for none.
func InsertRows[Row any](tx *gorm.DB, rows []Row) error {
	return tx.CreateInBatches(rows, insertBatchSize).Error
}

// Exists reports whether query, which must name its model or table, matches a row.
func Exists(query *gorm.DB) (bool, error) {
	var matches []int
	err := query.Select("1").Limit(1).Scan(&matches).Error
	return len(matches) > 0, err
}

// ForUpdate is a scope that locks the selected rows of the query's own table until the transaction ends.
// The lock does not block inserts that refer to those rows by a foreign key.
func ForUpdate(query *gorm.DB) *gorm.DB {
	return query.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}})
}

// ContainsPattern returns the LIKE pattern that matches values which contain text literally.
func ContainsPattern(text string) string {
	return "%" + likeEscaper.Replace(strings.TrimSpace(text)) + "%"
}
