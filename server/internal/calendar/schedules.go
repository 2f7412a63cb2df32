package calendar

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
)

// WorkScheduleInput is a schedule of one member, or of the organization when MemberID is nil.
type WorkScheduleInput struct {
	MemberID      *uuid.UUID
	EffectiveFrom civil.Date
	Weekdays      []int
	HoursPerDay   decimal.Decimal
}

// ListWorkSchedules returns a member's own schedules, or the organization's when memberID is nil, oldest first.
func (s *Service) ListWorkSchedules(ctx context.Context, actor auth.Actor, memberID *uuid.UUID) ([]model.WorkSchedule, error) {
	db := s.db.WithContext(ctx)
	if err := requireReadableSchedules(db, actor, memberID); err != nil {
		return nil, err
	}
	var schedules []model.WorkSchedule
	err := selectSchedules(db, actor, memberID).Order("effective_from").Find(&schedules).Error
	return schedules, err
}

// SetWorkSchedule stores a schedule, replacing one with the same member and effective date.
func SetWorkSchedule(tx *gorm.DB, actor auth.Actor, input WorkScheduleInput) (model.WorkSchedule, error) {
	if err := requireReadableSchedules(tx, actor, input.MemberID); err != nil {
		return model.WorkSchedule{}, err
	}
	if err := ValidateYear("effectiveFrom", input.EffectiveFrom); err != nil {
		return model.WorkSchedule{}, err
	}
	err := selectSchedules(tx, actor, input.MemberID).Where("effective_from = ?", input.EffectiveFrom).Delete(&model.WorkSchedule{}).Error
	if err != nil {
		return model.WorkSchedule{}, err
	}
	if err := requireBelowLimit(selectSchedules(tx, actor, input.MemberID), maxScheduleCount); err != nil {
		return model.WorkSchedule{}, err
	}
	schedule := model.WorkSchedule{
		ID:            model.NewID(),
		OrgID:         actor.OrgID,
		MemberID:      input.MemberID,
		EffectiveFrom: input.EffectiveFrom,
		Weekdays:      slices.Compact(slices.Sorted(slices.Values(input.Weekdays))),
		HoursPerDay:   input.HoursPerDay,
	}
	return schedule, tx.Create(&schedule).Error
}

// DeleteWorkSchedule deletes and returns a schedule, so that the one before it stays in force.
func DeleteWorkSchedule(tx *gorm.DB, actor auth.Actor, scheduleID uuid.UUID) (model.WorkSchedule, error) {
	schedule, err := database.FetchOne[model.WorkSchedule](tx.Where("org_id = ? AND id = ?", actor.OrgID, scheduleID), "work schedule")
	if err != nil {
		return model.WorkSchedule{}, err
	}
	return schedule, tx.Delete(&schedule).Error
}

func selectSchedules(db *gorm.DB, actor auth.Actor, memberID *uuid.UUID) *gorm.DB {
	query := db.Model(&model.WorkSchedule{}).Where("org_id = ?", actor.OrgID)
	if memberID == nil {
		return query.Where("member_id IS NULL")
	}
	return query.Where("member_id = ?", *memberID)
}
