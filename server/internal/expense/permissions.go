package expense

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

// whereReadable restricts query to the expense expenseID, if the actor may read it: by their rights on
// the claimant or the project, or as a current or past approver.
func whereReadable(query *gorm.DB, actor auth.Actor, expenseID uuid.UUID) *gorm.DB {
	readableWork := query.Session(&gorm.Session{NewDB: true}).Table("expenses").Select("1").
		Scopes(projectaccess.ReadableWork(actor, "expenses")).Where("expenses.id = ?", expenseID)
	return query.Where("expenses.org_id = ? AND expenses.id = ?", actor.OrgID, expenseID).
		Where("(EXISTS (?) OR ?)", readableWork, approval.IsApproverOf(actor, "expenses.id"))
}

// lockOwnExpense locks an expense of the actor. That of another member is forbidden if readable, else not found.
func lockOwnExpense(tx *gorm.DB, actor auth.Actor, expenseID uuid.UUID) (model.Expense, error) {
	expense, err := database.FetchOne[model.Expense](whereReadable(tx, actor, expenseID).Scopes(database.ForUpdate), "expense")
	if err == nil && expense.MemberID != actor.MemberID {
		return model.Expense{}, errNotClaimant
	}
	return expense, err
}

func isEditable(expense model.Expense) bool {
	return expense.Status == model.ExpenseStatusDraft || expense.Status == model.ExpenseStatusRejected
}

func isApproved(expense model.Expense) bool {
	return expense.Status == model.ExpenseStatusApproved || expense.Status == model.ExpenseStatusReimbursed
}
