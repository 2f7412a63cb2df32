// Package audit keeps the log of who changed a role, manager, status, balance, workflow or decision.
package audit

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// Action names a change. The app words each action from the params listed here.
type Action string

// Values of Action.
const (
	ActionRoleChanged       Action = "roleChanged"    // from, to
	ActionManagerChanged    Action = "managerChanged" // fromMemberId, toMemberId
	ActionMemberDeactivated Action = "memberDeactivated"
	ActionMemberReactivated Action = "memberReactivated"
	ActionMemberAnonymized  Action = "memberAnonymized"
	ActionBalanceAdjusted   Action = "balanceAdjusted"   // leaveTypeName, year, days, reason
	ActionBalanceImported   Action = "balanceImported"   // leaveTypeName, year, entitled, used
	ActionAllowanceChanged  Action = "allowanceChanged"  // leaveTypeName, from, to
	ActionCarryOverChanged  Action = "carryOverChanged"  // leaveTypeName, from, to
	ActionProrationChanged  Action = "prorationChanged"  // leaveTypeName, isEnabled
	ActionHireDateChanged   Action = "hireDateChanged"   // from, to
	ActionLeaveRecalculated Action = "leaveRecalculated" // count
	ActionWorkflowChanged   Action = "workflowChanged"   // requestType, from, to
	ActionStepApproved      Action = "stepApproved"      // requestType, step, isSelfApproved
	ActionStepRejected      Action = "stepRejected"      // requestType, step, isSelfApproved
	ActionStepReassigned    Action = "stepReassigned"    // requestType, step, toMemberId
	ActionLeaveCancelled    Action = "leaveCancelled"    // startDate, endDate
	ActionTimesheetReopened Action = "timesheetReopened" // weekStart
	ActionExpenseReimbursed Action = "expenseReimbursed" // amount, currency
)

var kindByAction = map[Action]model.AuditKind{
	ActionRoleChanged:       model.AuditKindRole,
	ActionManagerChanged:    model.AuditKindManager,
	ActionMemberDeactivated: model.AuditKindStatus,
	ActionMemberReactivated: model.AuditKindStatus,
	ActionMemberAnonymized:  model.AuditKindStatus,
	ActionBalanceAdjusted:   model.AuditKindBalance,
	ActionBalanceImported:   model.AuditKindBalance,
	ActionAllowanceChanged:  model.AuditKindBalance,
	ActionCarryOverChanged:  model.AuditKindBalance,
	ActionProrationChanged:  model.AuditKindBalance,
	ActionHireDateChanged:   model.AuditKindBalance,
	ActionLeaveRecalculated: model.AuditKindBalance,
	ActionWorkflowChanged:   model.AuditKindWorkflow,
	ActionStepApproved:      model.AuditKindDecision,
	ActionStepRejected:      model.AuditKindDecision,
	ActionStepReassigned:    model.AuditKindDecision,
	ActionLeaveCancelled:    model.AuditKindDecision,
	ActionTimesheetReopened: model.AuditKindDecision,
	ActionExpenseReimbursed: model.AuditKindDecision,
}

// Params holds the details of a change. It refers to people by id, under a key that ends in
// "MemberId", so that the log keeps no name of a deleted account.
type Params map[string]any

// Entry is one change. MemberID is the member whom it concerns, or uuid.Nil.
type Entry struct {
	Action      Action
	MemberID    uuid.UUID
	SubjectType model.SubjectType
	SubjectID   uuid.UUID
	Params      Params
}

// Record appends entries to the log as changes that actor made.
func Record(tx *gorm.DB, actor auth.Actor, entries ...Entry) error {
	rows := make([]model.AuditEntry, len(entries))
	for index, entry := range entries {
		kind, isKnown := kindByAction[entry.Action]
		if !isKnown {
			return fmt.Errorf("audit action %q has no kind", entry.Action)
		}
		if entry.Params == nil {
			entry.Params = Params{}
		}
		rows[index] = model.AuditEntry{
			ID:          model.NewID(),
			OrgID:       actor.OrgID,
			ActorID:     model.OptionalID(actor.MemberID),
			MemberID:    model.OptionalID(entry.MemberID),
			Kind:        kind,
			Action:      string(entry.Action),
			SubjectType: entry.SubjectType,
			SubjectID:   entry.SubjectID,
			Params:      entry.Params,
			CreatedAt:   actor.Now,
		}
	}
	return database.InsertRows(tx, rows)
}
