package expense

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

// Edit is a change to a draft or rejected claim.
type Edit struct {
	Input
	// ID comes from the client and identifies a repeat of the latest edit. It may be nil.
	ID *uuid.UUID
	// LoadedAt is the updatedAt that the edit is based on. Nil skips the check.
	LoadedAt *time.Time
}

// UpdateExpense changes a draft or rejected claim and submits it unless the edit is a draft.
func (s *Service) UpdateExpense(ctx context.Context, actor auth.Actor, expenseID uuid.UUID, edit Edit) (Detail, error) {
	return s.changeOwnExpense(ctx, actor, expenseID, func(tx *gorm.DB, expense model.Expense) error {
		switch {
		case edit.ID != nil && expense.LastEditID != nil && *edit.ID == *expense.LastEditID:
			return nil
		case !isEditable(expense):
			return errNotEditable
		}
		if err := database.RequireCurrentVersion("expense", edit.LoadedAt, expense.UpdatedAt); err != nil {
			return err
		}
		if err := applyInput(tx, actor, &expense, edit.Input); err != nil {
			return err
		}
		expense.LastEditID = edit.ID
		if edit.IsDraft {
			return saveExpense(tx, actor, expense)
		}
		return startRound(tx, actor, expense)
	})
}

// SubmitExpense starts a new approval round for a draft or rejected claim. A submitted claim stays as it is.
func (s *Service) SubmitExpense(ctx context.Context, actor auth.Actor, expenseID uuid.UUID) (Detail, error) {
	return s.changeOwnExpense(ctx, actor, expenseID, func(tx *gorm.DB, expense model.Expense) error {
		switch {
		case isApproved(expense):
			return errNotEditable
		case expense.Status == model.ExpenseStatusSubmitted:
			return nil
		}
		return startRound(tx, actor, expense)
	})
}

// WithdrawExpense turns a submitted claim back into a draft. A draft stays as it is.
func (s *Service) WithdrawExpense(ctx context.Context, actor auth.Actor, expenseID uuid.UUID) (Detail, error) {
	return s.changeOwnExpense(ctx, actor, expenseID, func(tx *gorm.DB, expense model.Expense) error {
		if expense.Status == model.ExpenseStatusDraft {
			return nil
		}
		if expense.Status != model.ExpenseStatusSubmitted {
			return errAlreadyDecided
		}
		setDraft(&expense)
		if err := saveExpense(tx, actor, expense); err != nil {
			return err
		}
		return approval.Withdraw(tx, actor, expense.ID)
	})
}

// DeleteExpense deletes a draft with its receipt and approval history.
func (s *Service) DeleteExpense(ctx context.Context, actor auth.Actor, expenseID uuid.UUID) error {
	receiptPath, err := database.Transact(ctx, s.db, func(tx *gorm.DB) (*string, error) {
		expense, err := lockOwnExpense(tx, actor, expenseID)
		if err != nil {
			return nil, err
		}
		if expense.Status != model.ExpenseStatusDraft {
			return nil, errNotDraft
		}
		// The audience includes past approvers, so the event comes before their steps are deleted.
		if err := publishExpense(tx, live.TypeDeleted, expense); err != nil {
			return nil, err
		}
		if err := approval.DeleteHistory(tx, expenseID); err != nil {
			return nil, err
		}
		return expense.ReceiptPath, tx.Delete(&expense).Error
	})
	if err == nil {
		s.removeReceiptFile(ctx, receiptPath)
	}
	return err
}

// changeOwnExpense runs change on the actor's locked claim in one transaction, and returns the claim afterwards.
func (s *Service) changeOwnExpense(ctx context.Context, actor auth.Actor, expenseID uuid.UUID, change func(*gorm.DB, model.Expense) error) (Detail, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Detail, error) {
		expense, err := lockOwnExpense(tx, actor, expenseID)
		if err != nil {
			return Detail{}, err
		}
		if err := change(tx, expense); err != nil {
			return Detail{}, err
		}
		return loadDetail(tx, actor, expenseID)
	})
}

func startRound(tx *gorm.DB, actor auth.Actor, expense model.Expense) error {
	setSubmitted(&expense)
	if err := saveExpense(tx, actor, expense); err != nil {
		return err
	}
	return approval.Start(tx, actor, newApprovalRequest(expense))
}

// saveExpense writes a locked claim and publishes the change.
func saveExpense(tx *gorm.DB, actor auth.Actor, expense model.Expense) error {
	expense.UpdatedAt = database.GetNextUpdatedAt(actor.Now, expense.UpdatedAt)
	if err := tx.Select("*").Updates(&expense).Error; err != nil {
		return err
	}
	return publishExpense(tx, live.TypeUpdated, expense)
}

func setDraft(expense *model.Expense) {
	expense.Status, expense.CurrentStep = model.ExpenseStatusDraft, 0
}

func setSubmitted(expense *model.Expense) {
	expense.Status, expense.CurrentStep = model.ExpenseStatusSubmitted, approval.FirstStep
}

func newApprovalRequest(expense model.Expense) approval.Request {
	return approval.Request{SubjectType: model.SubjectTypeExpense, SubjectID: expense.ID, RequesterID: expense.MemberID}
}
