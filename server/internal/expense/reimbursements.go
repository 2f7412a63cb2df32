package expense

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/money"
	"crewline/internal/notification"
)

// OwedTotal is the sum of one member's approved, unpaid claims in one currency.
type OwedTotal struct {
	MemberID   uuid.UUID
	MemberName string
	Currency   string
	Amount     decimal.Decimal
	ExpenseIDs []uuid.UUID `gorm:"column:expense_ids;serializer:json"`
}

// OwedTotals is a page of OwedTotal with the sums of all pages.
type OwedTotals struct {
	database.Page[OwedTotal]
	CurrencyTotals []money.Total
}

// ListOwedTotals returns what the organization owes, by the member's name.
func (s *Service) ListOwedTotals(ctx context.Context, actor auth.Actor, page database.PageRequest) (OwedTotals, error) {
	if err := actor.RequireHR(); err != nil {
		return OwedTotals{}, err
	}
	unpaid := s.db.WithContext(ctx).Table("expenses").
		Where("expenses.org_id = ? AND expenses.status = 'approved'", actor.OrgID).Session(&gorm.Session{})

	perMember := unpaid.
		Select(`members.id AS member_id, members.display_name AS member_name, currency, sum(amount) AS amount,
			json_agg(expenses.id ORDER BY date, expenses.id) AS expense_ids`).
		Joins("JOIN members ON members.id = expenses.member_id").Group("members.id, currency")
	owedPage, err := database.FetchPage(perMember, page,
		database.Ascending("members.display_name", func(total OwedTotal) string { return total.MemberName }),
		database.Ascending("members.id", func(total OwedTotal) uuid.UUID { return total.MemberID }),
		database.Ascending("expenses.currency", func(total OwedTotal) string { return total.Currency }),
	)
	if err != nil {
		return OwedTotals{}, err
	}
	totals := OwedTotals{Page: owedPage}
	err = unpaid.Select("currency, sum(amount) AS amount").Group("currency").Order("currency").Scan(&totals.CurrencyTotals).Error
	return totals, err
}

// ReimburseExpenses marks approved claims reimbursed, all or none, and returns how many it changed.
// It skips claims that are already reimbursed.
func (s *Service) ReimburseExpenses(ctx context.Context, actor auth.Actor, expenseIDs []uuid.UUID) (int, error) {
	if err := actor.RequireHR(); err != nil {
		return 0, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (int, error) {
		unpaid, err := lockUnpaidExpenses(tx, actor, expenseIDs)
		if err != nil || len(unpaid) == 0 {
			return 0, err
		}
		err = tx.Model(&model.Expense{}).Where("id = ANY(?) AND status = 'approved'", database.UUIDArray(expenseIDs)).
			Updates(map[string]any{
				"status":        model.ExpenseStatusReimbursed,
				"reimbursed_at": actor.Now,
				"updated_at":    database.BuildNextUpdatedAt(actor.Now),
			}).Error
		if err != nil {
			return 0, err
		}
		return len(unpaid), announceReimbursements(tx, actor, unpaid)
	})
}

func lockUnpaidExpenses(tx *gorm.DB, actor auth.Actor, expenseIDs []uuid.UUID) ([]model.Expense, error) {
	var expenses []model.Expense
	// Locking in id order keeps two overlapping calls from deadlocking.
	err := tx.Scopes(database.ForUpdate).
		Where("org_id = ? AND id = ANY(?)", actor.OrgID, database.UUIDArray(expenseIDs)).Order("id").Find(&expenses).Error
	if err != nil {
		return nil, err
	}
	distinctIDs := slices.Compact(slices.Sorted(slices.Values(uuid.UUIDs(expenseIDs).Strings())))
	if len(expenses) < len(distinctIDs) {
		return nil, apperror.NotFound("expense")
	}
	if slices.ContainsFunc(expenses, func(expense model.Expense) bool { return !isApproved(expense) }) {
		return nil, errNotApproved
	}
	return slices.DeleteFunc(expenses, func(expense model.Expense) bool { return expense.Status == model.ExpenseStatusReimbursed }), nil
}

func announceReimbursements(tx *gorm.DB, actor auth.Actor, expenses []model.Expense) error {
	owners, err := loadProjectOwners(tx, expenses...)
	if err != nil {
		return err
	}
	var messages []notification.Message
	var entries []audit.Entry
	var events []live.Event
	for _, expense := range expenses {
		amount := money.Format(expense.Amount, expense.Currency)
		messages = append(messages, notification.Message{
			Type: "expenseReimbursed", Category: model.NotificationCategoryRequests,
			SubjectType: model.SubjectTypeExpense, SubjectID: expense.ID,
			Params: i18n.Params{"amount": amount, "currency": expense.Currency}, RecipientIDs: []uuid.UUID{expense.MemberID},
		})
		entries = append(entries, audit.Entry{
			Action: audit.ActionExpenseReimbursed, MemberID: expense.MemberID,
			SubjectType: model.SubjectTypeExpense, SubjectID: expense.ID,
			Params: audit.Params{"amount": amount, "currency": expense.Currency},
		})
		events = append(events, owners.newEvent(live.TypeUpdated, expense, live.RecordReaders(expense.MemberID)))
	}
	if err := notification.Send(tx, actor, messages...); err != nil {
		return err
	}
	if err := audit.Record(tx, actor, entries...); err != nil {
		return err
	}
	return live.Publish(tx, events...)
}
