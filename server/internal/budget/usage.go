// Package budget computes what a project has cost and alerts its owner at fixed shares of the budget.
package budget

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/model"
	"crewline/internal/money"
)

var (
	minutesPerHour = decimal.NewFromInt(60)
	hundredPercent = decimal.NewFromInt(100)
	// maxUsedPercent keeps the share of a tiny budget inside the integer range of every client.
	maxUsedPercent = decimal.NewFromInt(999_999)
)

// Usage is a project's cost in the organization's currency, with the claims that it leaves out.
type Usage struct {
	Budget              *decimal.Decimal
	HourlyRate          *decimal.Decimal
	LaborCost           decimal.Decimal
	ExpenseCost         decimal.Decimal
	PendingExpenses     []money.Total
	UnconvertedExpenses []money.Total
}

// GetTotalCost returns labor plus approved expenses.
func (u Usage) GetTotalCost() decimal.Decimal {
	return u.LaborCost.Add(u.ExpenseCost)
}

// GetUsedPercent returns the used share of the budget, or nil without one.
// It rounds down, so that 100 means that the budget is spent.
func (u Usage) GetUsedPercent() *int {
	if u.Budget == nil {
		return nil
	}
	percent, _ := u.GetTotalCost().Mul(hundredPercent).QuoRem(*u.Budget, 0)
	return new(int(decimal.Min(percent, maxUsedPercent).IntPart()))
}

// LoadUsage computes the cost of project in currency, the organization's. It checks no permission.
func LoadUsage(db *gorm.DB, project model.Project, currency string) (Usage, error) {
	usage := Usage{Budget: project.Budget, HourlyRate: project.HourlyRate}
	if project.HourlyRate != nil {
		var minutes int64
		if err := SelectLoggedMinutes(db, project.ID).Scan(&minutes).Error; err != nil {
			return Usage{}, err
		}
		usage.LaborCost = money.Round(project.HourlyRate.Mul(decimal.NewFromInt(minutes)).Div(minutesPerHour), currency)
	}

	totals, err := loadExpenseTotals(db, project.ID, currency)
	for _, total := range totals {
		switch {
		case total.IsPending:
			usage.PendingExpenses = append(usage.PendingExpenses, total.Total)
		case total.Currency == currency:
			usage.ExpenseCost = total.Amount
		default:
			usage.UnconvertedExpenses = append(usage.UnconvertedExpenses, total.Total)
		}
	}
	return usage, err
}

// SelectLoggedMinutes returns the query for a project's minutes. As in reports, entries that need review do not count.
func SelectLoggedMinutes(db *gorm.DB, projectID uuid.UUID) *gorm.DB {
	return db.Table("monthly_time_totals").Select("coalesce(sum(minutes), 0)").Where("monthly_time_totals.project_id = ?", projectID)
}

type expenseTotal struct {
	money.Total
	IsPending bool
}

// loadExpenseTotals sums claims per currency. A foreign claim with a converted amount counts under currency.
func loadExpenseTotals(db *gorm.DB, projectID uuid.UUID, currency string) ([]expenseTotal, error) {
	var totals []expenseTotal
	err := db.Raw(`
		SELECT status = 'submitted' AS is_pending,
			CASE WHEN converted_currency = @currency THEN converted_currency ELSE currency END AS currency,
			sum(CASE WHEN converted_currency = @currency THEN converted_amount ELSE amount END) AS amount
		FROM expenses
		WHERE project_id = @project AND status IN ('submitted', 'approved', 'reimbursed')
		GROUP BY 1, 2 ORDER BY 2`, map[string]any{"project": projectID, "currency": currency}).Scan(&totals).Error
	return totals, err
}
