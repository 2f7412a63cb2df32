package onboarding

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

// TemplateInput is the editable part of a template. A nil UpdatedAt skips the check for a stale edit.
type TemplateInput struct {
	Name      string
	Steps     []model.OnboardingStep
	UpdatedAt *time.Time
}

// ListTemplates returns the organization's templates by name.
func (s *Service) ListTemplates(ctx context.Context, actor auth.Actor, page database.PageRequest) (database.Page[model.OnboardingTemplate], error) {
	if err := actor.RequireHR(); err != nil {
		return database.Page[model.OnboardingTemplate]{}, err
	}
	return database.FetchPage(s.db.WithContext(ctx).Where("org_id = ?", actor.OrgID), page,
		database.Ascending("name", func(template model.OnboardingTemplate) string { return template.Name }),
		database.Ascending("id", func(template model.OnboardingTemplate) uuid.UUID { return template.ID }))
}

// GetTemplate returns one template.
func (s *Service) GetTemplate(ctx context.Context, actor auth.Actor, templateID uuid.UUID) (model.OnboardingTemplate, error) {
	return fetchTemplate(s.db.WithContext(ctx), actor, templateID)
}

// CreateTemplate stores a new template. A repeated clientID has no second effect.
func (s *Service) CreateTemplate(
	ctx context.Context, actor auth.Actor, clientID *uuid.UUID, input TemplateInput,
) (database.Created[model.OnboardingTemplate], error) {
	if err := actor.RequireHR(); err != nil {
		return database.Created[model.OnboardingTemplate]{}, err
	}
	return database.CreateOnce(ctx, s.db, database.Creation[model.OnboardingTemplate]{
		Table:    "onboarding_templates",
		ClientID: clientID,
		Insert: func(tx *gorm.DB, id uuid.UUID) (model.OnboardingTemplate, error) {
			return insertTemplate(tx, actor, id, input)
		},
		Fetch: func(tx *gorm.DB, id uuid.UUID) (model.OnboardingTemplate, error) { return fetchTemplate(tx, actor, id) },
	})
}

func insertTemplate(tx *gorm.DB, actor auth.Actor, templateID uuid.UUID, input TemplateInput) (model.OnboardingTemplate, error) {
	template := model.OnboardingTemplate{ID: templateID, OrgID: actor.OrgID, CreatedAt: actor.Now}
	input.applyTo(&template, actor.Now)
	if err := tx.Create(&template).Error; err != nil {
		return template, err
	}
	return template, publishTemplate(tx, template)
}

// UpdateTemplate replaces a template's name and steps. Assigned checklists are copies and do not change.
func (s *Service) UpdateTemplate(ctx context.Context, actor auth.Actor, templateID uuid.UUID, input TemplateInput) (model.OnboardingTemplate, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (model.OnboardingTemplate, error) {
		template, err := LockTemplate(tx, actor, templateID)
		if err != nil {
			return template, err
		}
		if err := database.RequireCurrentVersion("template", input.UpdatedAt, template.UpdatedAt); err != nil {
			return template, err
		}
		input.applyTo(&template, database.GetNextUpdatedAt(actor.Now, template.UpdatedAt))
		if err := tx.Select("name", "steps", "updated_at").Updates(&template).Error; err != nil {
			return template, err
		}
		return template, publishTemplate(tx, template)
	})
}

// DeleteTemplate deletes a template and, by cascade, the automation rules that assign it. Assigned checklists stay.
func (s *Service) DeleteTemplate(ctx context.Context, actor auth.Actor, templateID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		template, err := LockTemplate(tx, actor, templateID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&template).Error; err != nil {
			return err
		}
		return publishTemplate(tx, template)
	})
}

// LockTemplate returns a template and keeps it from being edited or deleted until tx ends.
func LockTemplate(tx *gorm.DB, actor auth.Actor, templateID uuid.UUID) (model.OnboardingTemplate, error) {
	return fetchTemplate(tx.Scopes(database.ForUpdate), actor, templateID)
}

// fetchTemplate answers 404 to everyone but HR, who alone may read templates.
func fetchTemplate(db *gorm.DB, actor auth.Actor, templateID uuid.UUID) (model.OnboardingTemplate, error) {
	if !actor.IsHR() {
		return model.OnboardingTemplate{}, apperror.NotFound("template")
	}
	return database.FetchOne[model.OnboardingTemplate](db.Where("org_id = ? AND id = ?", actor.OrgID, templateID), "template")
}

func (input TemplateInput) applyTo(template *model.OnboardingTemplate, updatedAt time.Time) {
	template.Name = strings.TrimSpace(input.Name)
	template.Steps = make([]model.OnboardingStep, len(input.Steps))
	for index, step := range input.Steps {
		step.Title = strings.TrimSpace(step.Title)
		template.Steps[index] = step
	}
	template.UpdatedAt = updatedAt
}

func publishTemplate(tx *gorm.DB, template model.OnboardingTemplate) error {
	return live.Publish(tx, live.Event{OrgID: template.OrgID, SubjectType: model.SubjectTypeOnboarding, SubjectID: template.ID, Audience: live.HR()})
}
