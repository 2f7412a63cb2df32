// Package memberimport adds and updates members, with their leave balances, from a CSV or xlsx file.
package memberimport

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/leave"
	"crewline/internal/member"
	"crewline/internal/model"
)

// CodeHasErrors refuses to apply a file whose preview lists errors.
const CodeHasErrors = "import_has_errors"

// Service previews and applies imports.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Options control one import. An empty DateOrder is inferred from the file.
type Options struct {
	IsDryRun     bool
	SendsInvites bool
	DateOrder    DateOrder
}

// Result describes what an import changes, or would change.
type Result struct {
	Rows           []Row
	Errors         []RowError
	IgnoredColumns []string
}

// Import applies all of the file or none of it. A dry run returns the errors in its result instead of failing.
func (s *Service) Import(ctx context.Context, actor auth.Actor, content []byte, options Options) (Result, error) {
	if err := actor.RequireHR(); err != nil {
		return Result{}, err
	}
	file, err := readTable(content)
	if err != nil {
		return Result{}, err
	}
	if len(file.records) == 0 {
		return Result{}, apperror.Refused(CodeNoPeople, "file has no row below its header")
	}
	if options.IsDryRun {
		return planImport(s.db.WithContext(ctx), actor, file, options.DateOrder)
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Result, error) {
		if err := member.LockHierarchy(tx, actor.OrgID); err != nil {
			return Result{}, err
		}
		result, err := planImport(tx, actor, file, options.DateOrder)
		if err != nil {
			return Result{}, err
		}
		if len(result.Errors) > 0 {
			return Result{}, buildRefusal(result.Errors)
		}
		return result, applyRows(tx, actor, result.Rows, options.SendsInvites)
	})
}

func planImport(db *gorm.DB, actor auth.Actor, file table, dateOrder DateOrder) (Result, error) {
	leaveTypes, err := fetchLeaveTypes(db, actor)
	if err != nil {
		return Result{}, err
	}
	columns, err := buildLayout(file.header, leaveTypes)
	if err != nil {
		return Result{}, err
	}
	var members []model.Member
	if err := db.Where("org_id = ? AND anonymized_at IS NULL", actor.OrgID).Find(&members).Error; err != nil {
		return Result{}, err
	}

	var fileErrors rowErrors
	dates := dateParser{order: dateOrder, uses1904Epoch: file.uses1904Epoch, currentYear: actor.Today().Year()}
	people := personParser{layout: columns, leaveTypes: leaveTypes, dates: dates, errors: &fileErrors}.parsePeople(file.records)
	rows := newPlanner(actor, columns, &fileErrors, members).planRows(people)
	fileErrors.sortByRow()
	return Result{Rows: rows, Errors: fileErrors, IgnoredColumns: columns.ignoredTitles}, markChangedBalances(db, actor, rows)
}

func fetchLeaveTypes(db *gorm.DB, actor auth.Actor) ([]model.LeaveType, error) {
	var leaveTypes []model.LeaveType
	err := db.Where("org_id = ? AND archived_at IS NULL", actor.OrgID).Order("created_at, id").Find(&leaveTypes).Error
	return leaveTypes, err
}

func buildRefusal(fileErrors []RowError) error {
	first := fileErrors[0]
	detail := fmt.Sprintf("file has %d errors, the first in row %d, column %q: %s", len(fileErrors), first.Row, first.Column, first.Code)
	params := apperror.Params{"count": len(fileErrors), "row": first.Row, "column": first.Column, "code": first.Code}
	return apperror.Refused(CodeHasErrors, detail).WithParams(params)
}

func applyRows(tx *gorm.DB, actor auth.Actor, rows []Row, sendsInvites bool) error {
	var changes []member.ImportedChange
	for _, row := range rows {
		if row.Previous == nil || len(row.ChangedFields) > 0 {
			changes = append(changes, member.ImportedChange{Previous: row.Previous, Current: row.Member})
		}
	}
	if err := member.ApplyImport(tx, actor, changes, sendsInvites); err != nil {
		return err
	}
	return leave.ImportBalances(tx, actor, listImportedBalances(rows))
}
