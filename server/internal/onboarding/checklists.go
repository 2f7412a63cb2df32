package onboarding

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/memberaccess"
	"crewline/internal/model"
)

var errNewHireDeactivated = apperror.Refused("new_hire_deactivated", "memberId names a deactivated member").WithField("memberId")

// AssignTemplate appends a template's steps to the checklist of an invited or active member.
func (s *Service) AssignTemplate(ctx context.Context, actor auth.Actor, templateID, memberID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		return AssignTemplate(tx, actor, templateID, memberID)
	})
}

// AssignTemplate copies a template's steps to a member's checklist and notifies their owners.
// It changes nothing when the member has steps of that template already.
func AssignTemplate(tx *gorm.DB, actor auth.Actor, templateID, memberID uuid.UUID) error {
	newHire, err := database.LockMember(tx, actor.OrgID, memberID)
	if err != nil {
		return err
	}
	template, err := LockTemplate(tx, actor, templateID)
	if err != nil {
		return err
	}
	if newHire.Status == model.MemberStatusDeactivated {
		return errNewHireDeactivated
	}
	var checklist struct {
		NextPosition int
		HasTemplate  bool
	}
	err = tx.Raw(`
		SELECT coalesce(max(position) + 1, 0) AS next_position, count(*) FILTER (WHERE template_id = ?) > 0 AS has_template
		FROM onboarding_items WHERE member_id = ?`, templateID, memberID).Scan(&checklist).Error
	if err != nil || checklist.HasTemplate {
		return err
	}
	if err := tx.Create(buildItems(template, newHire, checklist.NextPosition)).Error; err != nil {
		return err
	}
	if err := notifyStepOwners(tx, actor, template, newHire); err != nil {
		return err
	}
	return publishChecklist(tx, newHire)
}

// DeleteChecklist deletes every step of a member, done or not.
func (s *Service) DeleteChecklist(ctx context.Context, actor auth.Actor, memberID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		newHire, err := memberaccess.FetchReadableMember(tx.Scopes(database.ForUpdate), actor, memberID)
		if err != nil {
			return err
		}
		if err := actor.RequireHR(); err != nil {
			return err
		}
		if err := tx.Where("member_id = ?", memberID).Delete(&model.OnboardingItem{}).Error; err != nil {
			return err
		}
		return publishChecklist(tx, newHire)
	})
}

func buildItems(template model.OnboardingTemplate, newHire model.Member, firstPosition int) []model.OnboardingItem {
	items := make([]model.OnboardingItem, len(template.Steps))
	for index, step := range template.Steps {
		items[index] = model.OnboardingItem{
			ID:         model.NewID(),
			OrgID:      newHire.OrgID,
			MemberID:   newHire.ID,
			TemplateID: &template.ID,
			Position:   firstPosition + index,
			Title:      step.Title,
			OwnerRole:  step.OwnerRole,
			DueDate:    newHire.HireDate.AddDays(step.DueOffsetDays),
		}
	}
	return items
}

func publishChecklist(tx *gorm.DB, newHire model.Member) error {
	return live.Publish(tx, live.Event{
		OrgID:       newHire.OrgID,
		SubjectType: model.SubjectTypeOnboarding,
		SubjectID:   newHire.ID,
		Audience:    live.RecordReaders(newHire.ID),
	})
}
