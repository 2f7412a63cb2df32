package expense

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/budget"
	"crewline/internal/database"
	"crewline/internal/model"
)

// ApprovalSubject applies the approval engine's decisions to expense claims.
type ApprovalSubject struct{}

// Lock implements approval.Subject.
func (ApprovalSubject) Lock(tx *gorm.DB, actor auth.Actor, expenseID uuid.UUID) error {
	_, err := fetchExpense(tx.Scopes(database.ForUpdate), actor, expenseID)
	return err
}

// Advance implements approval.Subject.
func (ApprovalSubject) Advance(tx *gorm.DB, actor auth.Actor, expenseID uuid.UUID, step int) error {
	expense, err := fetchExpense(tx, actor, expenseID)
	if err != nil {
		return err
	}
	expense.CurrentStep = step
	return saveExpense(tx, actor, expense)
}

// Approve implements approval.Subject.
func (ApprovalSubject) Approve(tx *gorm.DB, actor auth.Actor, expenseID uuid.UUID) error {
	expense, err := updateStatus(tx, actor, expenseID, model.ExpenseStatusApproved)
	if err != nil {
		return err
	}
	return budget.CheckThresholds(tx, actor, expense.ProjectID)
}

// Reject implements approval.Subject.
func (ApprovalSubject) Reject(tx *gorm.DB, actor auth.Actor, expenseID uuid.UUID) error {
	_, err := updateStatus(tx, actor, expenseID, model.ExpenseStatusRejected)
	return err
}

func updateStatus(tx *gorm.DB, actor auth.Actor, expenseID uuid.UUID, status model.ExpenseStatus) (model.Expense, error) {
	expense, err := fetchExpense(tx, actor, expenseID)
	if err != nil {
		return expense, err
	}
	expense.Status = status
	return expense, saveExpense(tx, actor, expense)
}
