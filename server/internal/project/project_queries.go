package project

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

// isCompleted must equal the expression of the index projects_by_name.
const isCompleted = "(projects.status = 'completed')"

// Project is a project as one actor may see it. Budget and HourlyRate are nil without HasOwnerRights.
type Project struct {
	model.Project
	Progress
	OwnerName      string
	CanEdit        bool
	HasOwnerRights bool `gorm:"-"`
}

// IsOverdue reports whether the deadline of an unfinished project has passed.
func (p Project) IsOverdue(today civil.Date) bool {
	isUnfinished := p.Status == model.ProjectStatusActive || p.Status == model.ProjectStatusOnHold
	return isUnfinished && p.Deadline != nil && p.Deadline.Before(today)
}

// ListProjects returns the readable projects by name, with completed ones last.
func (s *Service) ListProjects(ctx context.Context, actor auth.Actor, filter Filter, request database.PageRequest) (database.Page[Project], error) {
	query := selectProjects(s.db.WithContext(ctx), actor).Scopes(filter.Apply)
	page, err := database.FetchPage(query, request,
		database.Ascending(isCompleted, func(project Project) bool { return project.Status == model.ProjectStatusCompleted }),
		database.Ascending("projects.name", func(project Project) string { return project.Name }),
		database.Ascending("projects.id", func(project Project) uuid.UUID { return project.ID }),
	)
	for index := range page.Items {
		page.Items[index].applyOwnerRights(actor)
	}
	return page, err
}

// GetProject returns a readable project.
func (s *Service) GetProject(ctx context.Context, actor auth.Actor, id uuid.UUID) (Project, error) {
	return fetchProject(s.db.WithContext(ctx), actor, id)
}

func fetchProject(db *gorm.DB, actor auth.Actor, id uuid.UUID) (Project, error) {
	project, err := database.FetchOne[Project](selectProjects(db, actor).Where("projects.id = ?", id), "project")
	project.applyOwnerRights(actor)
	return project, err
}

func selectProjects(db *gorm.DB, actor auth.Actor) *gorm.DB {
	const columns = `projects.*, progress.*, ? AS can_edit,
		(SELECT display_name FROM members WHERE members.id = projects.owner_id) AS owner_name`
	return db.Table("projects").
		Select(columns, projectaccess.BuildCanEditProject(actor)).
		Scopes(JoinProgress, projectaccess.ReadableProjects(actor))
}

func (p *Project) applyOwnerRights(actor auth.Actor) {
	p.HasOwnerRights = projectaccess.HasOwnerRights(actor, p.OwnerID)
	if !p.HasOwnerRights {
		p.Budget, p.HourlyRate = nil, nil
	}
}
