package httpapi

import (
	"fmt"

	"crewline/internal/expense"
	"crewline/internal/money"
	"crewline/internal/openapi"
)

func toExpenseResponse(claim expense.Expense) openapi.Expense {
	return openapi.Expense{
		ID:                claim.ID,
		MemberID:          claim.MemberID,
		MemberName:        claim.MemberName,
		ProjectID:         claim.ProjectID,
		ProjectName:       claim.ProjectName,
		Amount:            money.Format(claim.Amount, claim.Currency),
		Currency:          claim.Currency,
		ConvertedAmount:   money.FormatOptional(claim.ConvertedAmount, valueOrZero(claim.ConvertedCurrency)),
		ConvertedCurrency: claim.ConvertedCurrency,
		Date:              claim.Date,
		Category:          openapi.ExpenseCategory(claim.Category),
		Description:       claim.Description,
		ReceiptURL:        formatReceiptURL(claim),
		Status:            openapi.ExpenseStatus(claim.Status),
		CurrentStep:       claim.CurrentStep,
		ReimbursedAt:      claim.ReimbursedAt,
		CreatedAt:         claim.CreatedAt,
		UpdatedAt:         claim.UpdatedAt,
	}
}

func toExpenseDetailResponse(detail expense.Detail) openapi.ExpenseDetail {
	claim := toExpenseResponse(detail.Expense)
	return openapi.ExpenseDetail{
		ID: claim.ID, MemberID: claim.MemberID, MemberName: claim.MemberName, ProjectID: claim.ProjectID, ProjectName: claim.ProjectName,
		Amount: claim.Amount, Currency: claim.Currency, ConvertedAmount: claim.ConvertedAmount, ConvertedCurrency: claim.ConvertedCurrency,
		Date: claim.Date, Category: claim.Category, Description: claim.Description, ReceiptURL: claim.ReceiptURL, Status: claim.Status,
		CurrentStep: claim.CurrentStep, ReimbursedAt: claim.ReimbursedAt, CreatedAt: claim.CreatedAt, UpdatedAt: claim.UpdatedAt,
		MemberTeam: detail.MemberTeam, Approvals: mapSlice(detail.Approvals, toApprovalStepResponse),
	}
}

// formatReceiptURL includes the image's version, because clients cache by URL.
func formatReceiptURL(claim expense.Expense) *string {
	if claim.ReceiptPath == nil {
		return nil
	}
	return new(fmt.Sprintf("%s/expenses/%s/receipt?v=%s", openapi.BasePath, claim.ID, expense.GetReceiptVersion(*claim.ReceiptPath)))
}

func toOwedTotalResponse(total expense.OwedTotal) openapi.OwedTotal {
	return openapi.OwedTotal{
		MemberID:   total.MemberID,
		MemberName: total.MemberName,
		Currency:   total.Currency,
		Amount:     money.Format(total.Amount, total.Currency),
		ExpenseIds: total.ExpenseIDs,
	}
}
