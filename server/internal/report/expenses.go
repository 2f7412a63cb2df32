package report

import (
	"context"
	"maps"
	"slices"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/csvfile"
	"crewline/internal/i18n"
	"crewline/internal/model"
	"crewline/internal/money"
)

// ExpenseRow sums one category in one currency. Amount and ClaimCount cover approved and reimbursed claims.
type ExpenseRow struct {
	Category        model.ExpenseCategory
	Currency        string
	Amount          decimal.Decimal
	SubmittedAmount decimal.Decimal
	ClaimCount      int64
}

// ExpenseReport has one total per currency, since amounts in different currencies are never added.
type ExpenseReport struct {
	Rows            []ExpenseRow
	Totals          []money.Total
	SubmittedTotals []money.Total
}

// GetExpenses returns the expense report.
func (s *Service) GetExpenses(ctx context.Context, actor auth.Actor, filter Filter) (ExpenseReport, error) {
	rows, err := readSnapshot(ctx, s.db, actor, filter, fetchExpenseRows)
	return ExpenseReport{
		Rows:            rows,
		Totals:          sumPerCurrency(rows, func(row ExpenseRow) decimal.Decimal { return row.Amount }),
		SubmittedTotals: sumPerCurrency(rows, func(row ExpenseRow) decimal.Decimal { return row.SubmittedAmount }),
	}, err
}

// ExportExpenses returns the rows of the expense report.
func (s *Service) ExportExpenses(ctx context.Context, actor auth.Actor, filter Filter) (csvfile.File, error) {
	columns := []column[ExpenseRow]{
		{titleKey: "category", getCell: func(row ExpenseRow) csvfile.Cell {
			return csvfile.Text(i18n.Translate(actor.Language, "report.category."+string(row.Category), nil))
		}},
		{titleKey: "currency", getCell: func(row ExpenseRow) csvfile.Cell { return csvfile.Text(row.Currency) }},
		{titleKey: "approved", getCell: func(row ExpenseRow) csvfile.Cell { return csvfile.Literal(money.Format(row.Amount, row.Currency)) }},
		{titleKey: "claims", getCell: func(row ExpenseRow) csvfile.Cell { return toIntegerCell(row.ClaimCount) }},
		{titleKey: "submitted", getCell: func(row ExpenseRow) csvfile.Cell {
			return csvfile.Literal(money.Format(row.SubmittedAmount, row.Currency))
		}},
	}
	return readSnapshot(ctx, s.db, actor, filter, func(tx *gorm.DB, selected selection) (csvfile.File, error) {
		rows, err := fetchExpenseRows(tx, selected)
		if err != nil {
			return csvfile.File{}, err
		}
		return buildFile(selected, "expenses", columns, rows)
	})
}

func fetchExpenseRows(db *gorm.DB, selected selection) ([]ExpenseRow, error) {
	var rows []ExpenseRow
	err := selected.queryWork(db, "expenses", "date").
		Where("status IN ('submitted', 'approved', 'reimbursed')").
		Select(`category, currency,
			coalesce(sum(amount) FILTER (WHERE status <> 'submitted'), 0) AS amount,
			coalesce(sum(amount) FILTER (WHERE status = 'submitted'), 0) AS submitted_amount,
			count(*) FILTER (WHERE status <> 'submitted') AS claim_count`).
		Group("category, currency").
		Order("currency, amount DESC, category").
		Scan(&rows).Error
	return rows, err
}

func sumPerCurrency(rows []ExpenseRow, getAmount func(ExpenseRow) decimal.Decimal) []money.Total {
	amounts := map[string]decimal.Decimal{}
	for _, row := range rows {
		if amount := getAmount(row); !amount.IsZero() {
			amounts[row.Currency] = amounts[row.Currency].Add(amount)
		}
	}
	var totals []money.Total
	for _, currency := range slices.Sorted(maps.Keys(amounts)) {
		totals = append(totals, money.Total{Currency: currency, Amount: amounts[currency]})
	}
	return totals
}
