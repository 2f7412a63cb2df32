package expense

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

// CreateExpense stores a claim and submits it unless it is a draft. A repeated expenseID has no second effect.
func (s *Service) CreateExpense(ctx context.Context, actor auth.Actor, expenseID uuid.UUID, input Input) (database.Created[Detail], error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (database.Created[Detail], error) {
		// The lock makes a concurrent repeat wait for the first call's row.
		if _, err := database.LockMember(tx, actor.OrgID, actor.MemberID); err != nil {
			return database.Created[Detail]{}, err
		}
		isReplay, err := database.Exists(tx.Model(&model.Expense{}).Where("id = ? AND member_id = ?", expenseID, actor.MemberID))
		if err != nil {
			return database.Created[Detail]{}, err
		}
		if !isReplay {
			if err := insertExpense(tx, actor, expenseID, input); err != nil {
				return database.Created[Detail]{}, err
			}
		}
		detail, err := loadDetail(tx, actor, expenseID)
		return database.Created[Detail]{Record: detail, IsReplay: isReplay}, err
	})
}

func insertExpense(tx *gorm.DB, actor auth.Actor, expenseID uuid.UUID, input Input) error {
	isFree, err := approval.ReserveRequestID(tx, expenseID)
	if err != nil {
		return err
	}
	if !isFree {
		return errIDInUse
	}
	expense := model.Expense{ID: expenseID, OrgID: actor.OrgID, MemberID: actor.MemberID, CreatedAt: actor.Now, UpdatedAt: actor.Now}
	if err := applyInput(tx, actor, &expense, input); err != nil {
		return err
	}
	if !input.IsDraft {
		setSubmitted(&expense)
	}
	if err := tx.Create(&expense).Error; err != nil {
		return err
	}
	if !input.IsDraft {
		if err := approval.Start(tx, actor, newApprovalRequest(expense)); err != nil {
			return err
		}
	}
	return publishExpense(tx, live.TypeCreated, expense)
}
