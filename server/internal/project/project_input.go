package project

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/money"
	"crewline/internal/projectaccess"
)

var maxAmount = decimal.New(1, 12)

// Input is the project form. A nil OwnerID or Status keeps the current value.
type Input struct {
	Name        string
	Description string
	OwnerID     *uuid.UUID
	Status      *model.ProjectStatus
	StartDate   civil.Date
	Deadline    *civil.Date
	Budget      *string
	HourlyRate  *string
	UpdatedAt   *time.Time
}

// applyInput validates input and copies it to project. An actor who cannot see the budget and the
// rate sends none, so those fields are ignored for them.
func applyInput(tx *gorm.DB, actor auth.Actor, project *model.Project, input Input) error {
	if input.Deadline != nil && input.Deadline.Before(input.StartDate) {
		return apperror.InvalidField("deadline", "deadline_before_start")
	}
	if projectaccess.HasOwnerRights(actor, project.OwnerID) {
		if err := applyAmounts(project, input, actor.Currency); err != nil {
			return err
		}
	}
	if input.OwnerID != nil && *input.OwnerID != project.OwnerID {
		if err := applyOwner(tx, actor, project, *input.OwnerID); err != nil {
			return err
		}
	}
	if input.Status != nil {
		applyStatus(project, *input.Status)
	}
	project.Name = strings.TrimSpace(input.Name)
	project.Description = strings.TrimSpace(input.Description)
	project.StartDate = input.StartDate
	project.Deadline = input.Deadline
	return nil
}

func applyAmounts(project *model.Project, input Input, currency string) (err error) {
	if project.Budget, err = parseAmount("budget", input.Budget, currency); err != nil {
		return err
	}
	if project.Budget != nil && project.Budget.IsZero() {
		return apperror.InvalidField("budget", apperror.FieldTooSmall)
	}
	project.HourlyRate, err = parseAmount("hourlyRate", input.HourlyRate, currency)
	return err
}

func parseAmount(field string, text *string, currency string) (*decimal.Decimal, error) {
	if text == nil {
		return nil, nil //nolint:nilnil // An absent amount is valid.
	}
	amount, err := money.Parse(field, *text, currency)
	switch {
	case err != nil:
		return nil, err
	case amount.IsNegative():
		return nil, apperror.InvalidField(field, apperror.FieldTooSmall)
	case amount.GreaterThan(maxAmount):
		return nil, apperror.InvalidField(field, apperror.FieldTooLarge)
	default:
		return &amount, nil
	}
}

func applyOwner(tx *gorm.DB, actor auth.Actor, project *model.Project, ownerID uuid.UUID) error {
	// Any other editor could take the project over to read its budget.
	if !projectaccess.HasOwnerRights(actor, project.OwnerID) {
		return apperror.Forbidden("only the project's owner and HR can change ownerId")
	}
	owner, err := database.FetchMember(tx, actor.OrgID, ownerID)
	if err != nil {
		return err
	}
	if owner.Status != model.MemberStatusActive || owner.Role == model.RoleEmployee {
		return apperror.InvalidField("ownerId", "owner_not_manager")
	}
	project.OwnerID = ownerID
	return nil
}

func applyStatus(project *model.Project, status model.ProjectStatus) {
	switch {
	case status != model.ProjectStatusArchived:
		project.StatusBeforeArchive = nil
	case project.Status != model.ProjectStatusArchived:
		project.StatusBeforeArchive = new(project.Status)
	}
	project.Status = status
}
