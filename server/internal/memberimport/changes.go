package memberimport

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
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
	var memberIDs []uuid.UUID
	for _, row := range rows {
		if row.Previous != nil && len(row.Balances) > 0 {
			memberIDs = append(memberIDs, row.Member.ID)
		}
	}
	if len(memberIDs) == 0 {
		return nil
	}
	stored, err := leave.LoadMemberBalances(db, actor, memberIDs, actor.Today().Year())
	if err != nil {
		return err
	}
	type balanceKey struct{ memberID, leaveTypeID uuid.UUID }
	storedBalances := map[balanceKey]leave.Balance{}
	for _, balance := range stored {
		storedBalances[balanceKey{balance.MemberID, balance.LeaveTypeID}] = balance
	}
	for index, row := range rows {
		isChanged := func(listed Balance) bool {
			current := storedBalances[balanceKey{row.Member.ID, listed.LeaveType.ID}]
			return changesTotal(listed.Entitled, current.Entitled) || changesTotal(listed.Used, &current.Used)
		}
		if row.Previous != nil && slices.ContainsFunc(row.Balances, isChanged) {
			rows[index].ChangedFields = append(row.ChangedFields, changedBalances)
		}
	}
	return nil
}

func changesTotal(listed, current *decimal.Decimal) bool {
	return listed != nil && (current == nil || !listed.Equal(*current))
}
