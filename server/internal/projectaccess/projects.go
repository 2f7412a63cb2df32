package projectaccess

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// FetchProject returns a project that the actor may read, and a not-found error for any other projectID.
func FetchProject(db *gorm.DB, actor auth.Actor, projectID uuid.UUID) (model.Project, error) {
	return database.FetchOne[model.Project](db.Scopes(ReadableProjects(actor)).Where("projects.id = ?", projectID), "project")
}
