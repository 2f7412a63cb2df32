package expense

import (
	"strings"

	"github.com/bojanz/currency"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/model"
	"crewline/internal/money"
	"crewline/internal/projectaccess"
)

var (
	maxAmount = decimal.NewFromInt(100_000)
	// maxConvertedAmount holds maxAmount of the strongest currency, converted to the weakest.
	maxConvertedAmount = decimal.NewFromInt(1_000_000_000_000)
)

// Input holds the fields of the claim form. Amounts are decimal strings.
type Input struct {
	ProjectID       uuid.UUID
	Amount          string
	Currency        string
	ConvertedAmount *string
	Date            civil.Date
	Category        model.ExpenseCategory
	Description     string
	IsDraft         bool
}

// applyInput validates input and copies it to expense, which it leaves a draft.
func applyInput(db *gorm.DB, actor auth.Actor, expense *model.Expense, input Input) error {
	if err := applyAmounts(actor, expense, input); err != nil {
		return err
	}
	if input.Date.After(civil.DateIn(actor.Now, actor.DeviceLocation)) {
		return errFutureDate
	}
	// A claim keeps its project after that is archived or the claimant leaves it, so that it can still be paid.
	if expense.ProjectID == uuid.Nil || input.ProjectID != expense.ProjectID {
		project, err := projectaccess.FetchProject(db, actor, input.ProjectID)
		if err != nil {
			return err
		}
		if project.Status == model.ProjectStatusArchived {
			return errProjectArchived
		}
	}
	expense.ProjectID = input.ProjectID
	expense.Date = input.Date
	expense.Category = input.Category
	expense.Description = strings.TrimSpace(input.Description)
	setDraft(expense)
	return nil
}

func applyAmounts(actor auth.Actor, expense *model.Expense, input Input) error {
	if !currency.IsValid(input.Currency) {
		return apperror.InvalidField("currency", apperror.FieldInvalid)
	}
	amount, err := parseAmount("amount", input.Amount, input.Currency, maxAmount)
	if err != nil {
		return err
	}
	expense.Amount, expense.Currency = amount, input.Currency
	expense.ConvertedAmount, expense.ConvertedCurrency = nil, nil
	if input.ConvertedAmount == nil || input.Currency == actor.Currency {
		return nil
	}
	convertedAmount, err := parseAmount("convertedAmount", *input.ConvertedAmount, actor.Currency, maxConvertedAmount)
	if err != nil {
		return err
	}
	expense.ConvertedAmount, expense.ConvertedCurrency = &convertedAmount, &actor.Currency
	return nil
}

func parseAmount(field, text, currencyCode string, maximum decimal.Decimal) (decimal.Decimal, error) {
	amount, err := money.Parse(field, text, currencyCode)
	switch {
	case err != nil:
		return amount, err
	case !amount.IsPositive():
		return amount, apperror.InvalidField(field, apperror.FieldTooSmall)
	case amount.GreaterThan(maximum):
		return amount, apperror.InvalidField(field, apperror.FieldTooLarge)
	}
	return amount, nil
}
