package expense

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

// Expense is a claim with the names that a list shows.
type Expense struct {
	model.Expense
	MemberName  string
	MemberTeam  *string
	ProjectName string
}

// Detail is a claim with the approval steps of all its rounds.
type Detail struct {
	Expense
	Approvals []approval.Step
}

// Filter selects claims. Without MemberID and ProjectID it selects the actor's own.
type Filter struct {
	MemberID  *uuid.UUID
	ProjectID *uuid.UUID
	Status    *model.ExpenseStatus
}

// ListExpenses returns readable claims, latest date first.
func (s *Service) ListExpenses(ctx context.Context, actor auth.Actor, filter Filter, page database.PageRequest) (database.Page[Expense], error) {
	db := s.db.WithContext(ctx)
	if err := validateFilter(db, actor, filter); err != nil {
		return database.Page[Expense]{}, err
	}
	if filter.MemberID == nil && filter.ProjectID == nil {
		filter.MemberID = &actor.MemberID
	}
	query := selectExpenses(db).Scopes(projectaccess.ReadableWork(actor, "expenses"))
	if filter.MemberID != nil {
		query = query.Where("expenses.member_id = ?", *filter.MemberID)
	}
	if filter.ProjectID != nil {
		query = query.Where("expenses.project_id = ?", *filter.ProjectID)
	}
	if filter.Status != nil {
		query = query.Where("expenses.status = ?", *filter.Status)
	} else {
		query = query.Where("(expenses.status <> 'draft' OR expenses.member_id = ?)", actor.MemberID)
	}
	return database.FetchPage(query, page,
		database.Descending("expenses.date", func(expense Expense) civil.Date { return expense.Date }),
		database.Descending("expenses.id", func(expense Expense) uuid.UUID { return expense.ID }),
	)
}

// GetExpense returns a claim that the actor may read.
func (s *Service) GetExpense(ctx context.Context, actor auth.Actor, expenseID uuid.UUID) (Detail, error) {
	return loadDetail(s.db.WithContext(ctx), actor, expenseID)
}

func validateFilter(db *gorm.DB, actor auth.Actor, filter Filter) error {
	if filter.MemberID != nil {
		if _, err := database.FetchMember(db, actor.OrgID, *filter.MemberID); err != nil {
			return err
		}
	}
	if filter.ProjectID == nil {
		return nil
	}
	_, err := projectaccess.FetchProject(db, actor, *filter.ProjectID)
	return err
}

func selectExpenses(db *gorm.DB) *gorm.DB {
	return db.Table("expenses").
		Select("expenses.*, claimant.display_name AS member_name, claimant.team AS member_team, project.name AS project_name").
		Joins("JOIN members claimant ON claimant.id = expenses.member_id").
		Joins("JOIN projects project ON project.id = expenses.project_id")
}

func loadDetail(db *gorm.DB, actor auth.Actor, expenseID uuid.UUID) (Detail, error) {
	expense, err := database.FetchOne[Expense](whereReadable(selectExpenses(db), actor, expenseID), "expense")
	if err != nil {
		return Detail{}, err
	}
	steps, err := approval.ListSteps(db, actor, expenseID)
	return Detail{Expense: expense, Approvals: steps}, err
}

func fetchExpense(db *gorm.DB, actor auth.Actor, expenseID uuid.UUID) (model.Expense, error) {
	return database.FetchOne[model.Expense](db.Where("org_id = ? AND id = ?", actor.OrgID, expenseID), "expense")
}
