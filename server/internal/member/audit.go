package member

import (
	"github.com/google/uuid"

	"crewline/internal/audit"
	"crewline/internal/model"
)

// listAuditEntries returns the audit entries for the difference between two versions of a member.
func listAuditEntries(stored, edited model.Member) []audit.Entry {
	var entries []audit.Entry
	if edited.Role != stored.Role {
		entries = append(entries, newAuditEntry(audit.ActionRoleChanged, stored.ID, audit.Params{"from": stored.Role, "to": edited.Role}))
	}
	if !model.IsSameValue(stored.ManagerID, edited.ManagerID) {
		params := audit.Params{"fromMemberId": stored.ManagerID, "toMemberId": edited.ManagerID}
		entries = append(entries, newAuditEntry(audit.ActionManagerChanged, stored.ID, params))
	}
	if edited.HireDate != stored.HireDate {
		entries = append(entries, newAuditEntry(audit.ActionHireDateChanged, stored.ID, audit.Params{"from": stored.HireDate, "to": edited.HireDate}))
	}
	return entries
}

func newAuditEntry(action audit.Action, memberID uuid.UUID, params audit.Params) audit.Entry {
	return audit.Entry{Action: action, MemberID: memberID, SubjectType: model.SubjectTypeMember, SubjectID: memberID, Params: params}
}
