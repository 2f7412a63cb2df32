package leave

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

// maxTypeCount lets the lists of types and balances fit one page of the default size.
const maxTypeCount = 50

// TypeInput holds the editable fields of a leave type.
type TypeInput struct {
	Name             string
	AnnualDays       *decimal.Decimal
	RequiresApproval bool
	ProratesHireYear bool
	CarryOverCap     *decimal.Decimal
	IsArchived       bool
}

// ListTypes returns the organization's leave types, archived ones included, oldest first.
func (s *Service) ListTypes(ctx context.Context, actor auth.Actor) ([]model.LeaveType, error) {
	return loadTypes(s.db.WithContext(ctx), actor)
}

// CreateType adds a leave type, which gives every member a balance in every year.
func (s *Service) CreateType(ctx context.Context, actor auth.Actor, input TypeInput) (model.LeaveType, error) {
	if err := actor.RequireHR(); err != nil {
		return model.LeaveType{}, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (model.LeaveType, error) {
		existingTypes, err := loadTypes(tx, actor)
		if err != nil {
			return model.LeaveType{}, err
		}
		if len(existingTypes) >= maxTypeCount {
			return model.LeaveType{}, errTooManyTypes
		}
		leaveType := applyTypeInput(model.LeaveType{ID: model.NewID(), OrgID: actor.OrgID, CreatedAt: actor.Now}, actor, input)
		if err := tx.Create(&leaveType).Error; err != nil {
			return model.LeaveType{}, translateTypeError(err)
		}
		return leaveType, publishType(tx, leaveType)
	})
}

// UpdateType edits a leave type. New entitlement rules apply to the current year and later ones.
func (s *Service) UpdateType(ctx context.Context, actor auth.Actor, leaveTypeID uuid.UUID, input TypeInput) (model.LeaveType, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (model.LeaveType, error) {
		query := tx.Scopes(database.ForUpdate).Where("org_id = ? AND id = ?", actor.OrgID, leaveTypeID)
		previous, err := database.FetchOne[model.LeaveType](query, "leave type")
		if err != nil {
			return model.LeaveType{}, err
		}
		if err := actor.RequireHR(); err != nil {
			return model.LeaveType{}, err
		}
		updated := applyTypeInput(previous, actor, input)
		if err := tx.Select("*").Updates(&updated).Error; err != nil {
			return model.LeaveType{}, translateTypeError(err)
		}
		if err := recordPolicyChange(tx, actor, previous, updated); err != nil {
			return model.LeaveType{}, err
		}
		return updated, publishType(tx, updated)
	})
}

func applyTypeInput(leaveType model.LeaveType, actor auth.Actor, input TypeInput) model.LeaveType {
	leaveType.Name = strings.TrimSpace(input.Name)
	leaveType.AnnualDays = input.AnnualDays
	leaveType.RequiresApproval = input.RequiresApproval
	leaveType.ProratesHireYear = input.ProratesHireYear
	leaveType.CarryOverCap = input.CarryOverCap
	if !input.IsArchived {
		leaveType.ArchivedAt = nil
	} else if leaveType.ArchivedAt == nil {
		leaveType.ArchivedAt = &actor.Now
	}
	return leaveType
}

func recordPolicyChange(tx *gorm.DB, actor auth.Actor, previous, updated model.LeaveType) error {
	if getPolicy(previous).equals(getPolicy(updated)) {
		return nil
	}
	err := tx.Create(&model.SupersededLeavePolicy{
		LeaveTypeID:      previous.ID,
		AnnualDays:       previous.AnnualDays,
		ProratesHireYear: previous.ProratesHireYear,
		CarryOverCap:     previous.CarryOverCap,
		ActorID:          &actor.MemberID,
		SupersededAt:     actor.Now,
	}).Error
	if err != nil {
		return err
	}
	return audit.Record(tx, actor, listPolicyAuditEntries(previous, updated)...)
}

func listPolicyAuditEntries(previous, updated model.LeaveType) []audit.Entry {
	var entries []audit.Entry
	addEntry := func(action audit.Action, params audit.Params) {
		params["leaveTypeName"] = updated.Name
		entries = append(entries, audit.Entry{Action: action, SubjectType: model.SubjectTypeLeaveType, SubjectID: updated.ID, Params: params})
	}
	if !model.IsSameDecimal(previous.AnnualDays, updated.AnnualDays) {
		addEntry(audit.ActionAllowanceChanged, audit.Params{"from": toAuditDays(previous.AnnualDays), "to": toAuditDays(updated.AnnualDays)})
	}
	if !model.IsSameDecimal(previous.CarryOverCap, updated.CarryOverCap) {
		addEntry(audit.ActionCarryOverChanged, audit.Params{"from": toAuditDays(previous.CarryOverCap), "to": toAuditDays(updated.CarryOverCap)})
	}
	if previous.ProratesHireYear != updated.ProratesHireYear {
		addEntry(audit.ActionProrationChanged, audit.Params{"isEnabled": updated.ProratesHireYear})
	}
	return entries
}

func loadTypes(db *gorm.DB, actor auth.Actor) ([]model.LeaveType, error) {
	var leaveTypes []model.LeaveType
	err := db.Where("org_id = ?", actor.OrgID).Order("created_at, id").Find(&leaveTypes).Error
	return leaveTypes, err
}

func translateTypeError(err error) error {
	if database.ViolatesConstraint(err, "leave_types_unique_name") {
		return apperror.InvalidField("name", apperror.FieldDuplicate)
	}
	return err
}

func publishType(tx *gorm.DB, leaveType model.LeaveType) error {
	return live.Publish(tx, live.Event{OrgID: leaveType.OrgID, SubjectType: model.SubjectTypeLeaveType, SubjectID: leaveType.ID, Audience: live.Everyone()})
}
