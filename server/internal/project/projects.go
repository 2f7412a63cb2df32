package project

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/budget"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

// CreateProject creates a project with the actor and its owner as members. A repeated clientID has no second effect.
func (s *Service) CreateProject(ctx context.Context, actor auth.Actor, clientID *uuid.UUID, input Input) (database.Created[Project], error) {
	if err := actor.RequireManagerOrAbove(); err != nil {
		return database.Created[Project]{}, err
	}
	return database.CreateOnce(ctx, s.db, database.Creation[Project]{
		Table:    "projects",
		ClientID: clientID,
		Insert:   func(tx *gorm.DB, id uuid.UUID) (Project, error) { return insertProject(tx, actor, id, input) },
		Fetch:    func(tx *gorm.DB, id uuid.UUID) (Project, error) { return fetchProject(tx, actor, id) },
	})
}

func insertProject(tx *gorm.DB, actor auth.Actor, id uuid.UUID, input Input) (Project, error) {
	project := model.Project{
		ID: id, OrgID: actor.OrgID, OwnerID: actor.MemberID, Status: model.ProjectStatusActive,
		CreatedAt: actor.Now, UpdatedAt: actor.Now,
	}
	if err := applyInput(tx, actor, &project, input); err != nil {
		return Project{}, err
	}
	if err := tx.Create(&project).Error; err != nil {
		return Project{}, err
	}
	if _, err := insertMembership(tx, id, actor.MemberID); err != nil {
		return Project{}, err
	}
	if project.OwnerID != actor.MemberID {
		if err := addOwner(tx, actor, project); err != nil {
			return Project{}, err
		}
	}
	if err := live.Publish(tx, newProjectEvent(actor, id, live.TypeCreated)); err != nil {
		return Project{}, err
	}
	return fetchProject(tx, actor, id)
}

// UpdateProject saves the project form.
func (s *Service) UpdateProject(ctx context.Context, actor auth.Actor, id uuid.UUID, input Input) (Project, error) {
	return s.changeProject(ctx, actor, id, func(tx *gorm.DB, project *model.Project) error {
		if err := database.RequireCurrentVersion("project", input.UpdatedAt, project.UpdatedAt); err != nil {
			return err
		}
		return applyInput(tx, actor, project, input)
	})
}

// ArchiveProject archives a project and remembers its status. A repeat keeps that status.
func (s *Service) ArchiveProject(ctx context.Context, actor auth.Actor, id uuid.UUID) (Project, error) {
	return s.changeProject(ctx, actor, id, func(_ *gorm.DB, project *model.Project) error {
		applyStatus(project, model.ProjectStatusArchived)
		return nil
	})
}

// RestoreProject gives an archived project the status that it had before.
func (s *Service) RestoreProject(ctx context.Context, actor auth.Actor, id uuid.UUID) (Project, error) {
	return s.changeProject(ctx, actor, id, func(_ *gorm.DB, project *model.Project) error {
		if project.StatusBeforeArchive != nil {
			applyStatus(project, *project.StatusBeforeArchive)
		}
		return nil
	})
}

// changeProject locks an editable project, applies change and stores the result with its side effects.
func (s *Service) changeProject(ctx context.Context, actor auth.Actor, id uuid.UUID, change func(*gorm.DB, *model.Project) error) (Project, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Project, error) {
		previous, err := lockEditableProject(tx, actor, id)
		if err != nil {
			return Project{}, err
		}
		project := previous
		if err := change(tx, &project); err != nil {
			return Project{}, err
		}
		if err := saveProject(tx, actor, previous, project); err != nil {
			return Project{}, err
		}
		return fetchProject(tx, actor, id)
	})
}

func saveProject(tx *gorm.DB, actor auth.Actor, previous, project model.Project) error {
	project.UpdatedAt = database.GetNextUpdatedAt(actor.Now, previous.UpdatedAt)
	if err := tx.Select("*").Updates(&project).Error; err != nil {
		return err
	}
	if project.OwnerID != previous.OwnerID {
		if err := addOwner(tx, actor, project); err != nil {
			return err
		}
	}
	if err := budget.ApplyChange(tx, actor, previous, project); err != nil {
		return err
	}
	if err := notifyProjectChange(tx, actor, previous, project); err != nil {
		return err
	}
	return live.Publish(tx, newProjectEvent(actor, project.ID, live.TypeUpdated))
}
