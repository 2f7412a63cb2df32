package memberimport

import (
	"slices"

	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/leave"
	"crewline/internal/model"
)

const changedBalances = "balances"

// listChangedFields is empty for a new member.
func listChangedFields(previous *model.Member, current model.Member) []string {
	fields := []string{}
	if previous == nil {
		return fields
	}
	addIf := func(isChanged bool, name field) {
		if isChanged {
			fields = append(fields, string(name))
		}
	}
	addIf(previous.DisplayName != current.DisplayName, fieldName)
	addIf(previous.Role != current.Role, fieldRole)
	addIf(!model.IsSameValue(previous.Team, current.Team), fieldTeam)
	addIf(!model.IsSameValue(previous.ManagerID, current.ManagerID), fieldManagerEmail)
	addIf(previous.HireDate != current.HireDate, fieldHireDate)
	return fields
}

// markChangedBalances adds "balances" to the changed fields of existing members whose totals differ from the file's.
func markChangedBalances(db *gorm.DB, actor auth.Actor, rows []Row) error {
	existingRows := slices.DeleteFunc(slices.Clone(rows), func(row Row) bool { return row.Previous == nil })
	changedMemberIDs, err := leave.PreviewImport(db, actor, listImportedBalances(existingRows))
	for index, row := range rows {
		if changedMemberIDs[row.Member.ID] {
			rows[index].ChangedFields = append(row.ChangedFields, changedBalances)
		}
	}
	return err
}

func listImportedBalances(rows []Row) []leave.ImportedBalance {
	var balances []leave.ImportedBalance
	for _, row := range rows {
		for _, balance := range row.Balances {
			balances = append(balances, leave.ImportedBalance{
				MemberID: row.Member.ID, LeaveTypeID: balance.LeaveType.ID, Entitled: balance.Entitled, Used: balance.Used,
			})
		}
	}
	return balances
}
