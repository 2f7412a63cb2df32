package httpapi

import (
	"crewline/internal/approval"
	"crewline/internal/expense"
	"crewline/internal/leave"
	"crewline/internal/model"
	"crewline/internal/timesheet"
)

// approvalSubjects connects the approval engine to the features that import it.
var approvalSubjects = approval.Subjects{
	model.SubjectTypeLeave:     leave.ApprovalSubject{},
	model.SubjectTypeExpense:   expense.ApprovalSubject{},
	model.SubjectTypeTimesheet: timesheet.ApprovalSubject{},
}
