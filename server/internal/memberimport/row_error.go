package memberimport

import (
	"cmp"
	"slices"
)

// Codes of a RowError.
const (
	CodeMissingEmail      = "missing_email"
	CodeInvalidEmail      = "invalid_email"
	CodeDuplicateEmail    = "duplicate_email"
	CodeTooLong           = "too_long"
	CodeUnreadableText    = "unreadable_text"
	CodeExtraCells        = "extra_cells"
	CodeInvalidRole       = "invalid_role"
	CodeInvalidDate       = "invalid_date"
	CodeAmbiguousDate     = "ambiguous_date"
	CodeInvalidDays       = "invalid_days"
	CodeUncappedLeaveType = "uncapped_leave_type"
	CodeUnknownManager    = "unknown_manager"
	CodeManagerCycle      = "manager_cycle"
	CodeOwnerRequired     = "owner_required"
	CodeOwnerDemotion     = "owner_demotion"
	CodeDeactivatedMember = "deactivated_member"
)

const maxErrorValueLength = 80

// RowError locates a value that cannot be imported. Column is the title as written in the file.
type RowError struct {
	Row    int
	Column string
	Code   string
	Value  string
}

type rowErrors []RowError

func (e *rowErrors) add(source cell, code string) {
	value := []rune(source.text)
	*e = append(*e, RowError{
		Row:    source.rowNumber,
		Column: source.title,
		Code:   code,
		Value:  string(value[:min(len(value), maxErrorValueLength)]),
	})
}

func (e *rowErrors) sortByRow() {
	slices.SortStableFunc(*e, func(a, b RowError) int { return cmp.Compare(a.Row, b.Row) })
}
