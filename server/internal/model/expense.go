package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"crewline/internal/civil"
)

// ExpenseCategory is the category of an Expense.
type ExpenseCategory string

// Values of ExpenseCategory.
const (
	ExpenseCategoryTravel    ExpenseCategory = "travel"
	ExpenseCategoryMeals     ExpenseCategory = "meals"
	ExpenseCategoryEquipment ExpenseCategory = "equipment"
	ExpenseCategorySoftware  ExpenseCategory = "software"
	ExpenseCategoryOther     ExpenseCategory = "other"
)

// ExpenseStatus is the status of an Expense.
type ExpenseStatus string

// Values of ExpenseStatus.
const (
	ExpenseStatusDraft      ExpenseStatus = "draft"
	ExpenseStatusSubmitted  ExpenseStatus = "submitted"
	ExpenseStatusApproved   ExpenseStatus = "approved"
	ExpenseStatusRejected   ExpenseStatus = "rejected"
	ExpenseStatusReimbursed ExpenseStatus = "reimbursed"
)

// Expense is a reimbursement claim.
type Expense struct {
	ID                uuid.UUID
	OrgID             uuid.UUID
	MemberID          uuid.UUID
	ProjectID         uuid.UUID
	Amount            decimal.Decimal
	Currency          string
	ConvertedAmount   *decimal.Decimal
	ConvertedCurrency *string
	Date              civil.Date
	Category          ExpenseCategory
	Description       string
	ReceiptPath       *string
	Status            ExpenseStatus
	CurrentStep       int
	LastEditID        *uuid.UUID
	ReimbursedAt      *time.Time
	CreatedAt         time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt         time.Time `gorm:"autoUpdateTime:false"`
}
