package project

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
)

// Filter narrows a list of projects. Without Status or IncludesArchived, archived projects are left out.
type Filter struct {
	Search           string
	Status           *model.ProjectStatus
	IncludesArchived bool
	OwnerID          *uuid.UUID
	// MemberID keeps the projects that this member has joined.
	MemberID *uuid.UUID
	// From and To keep the projects that run on any date of the inclusive range.
	From *civil.Date
	To   *civil.Date
}

// Apply is a scope on the projects table.
func (f Filter) Apply(query *gorm.DB) *gorm.DB {
	if f.Status != nil {
		query = query.Where("projects.status = ?", *f.Status)
	} else if !f.IncludesArchived {
		query = query.Where("projects.status <> 'archived'")
	}
	if f.OwnerID != nil {
		query = query.Where("projects.owner_id = ?", *f.OwnerID)
	}
	if f.MemberID != nil {
		query = query.Where("projects.id IN (SELECT project_id FROM project_members WHERE member_id = ?)", *f.MemberID)
	}
	if f.From != nil {
		query = query.Where("(projects.deadline IS NULL OR projects.deadline >= ?)", *f.From)
	}
	if f.To != nil {
		query = query.Where("projects.start_date <= ?", *f.To)
	}
	if f.Search != "" {
		query = query.Where("fold_text(projects.name) LIKE (SELECT fold_text(?))", database.ContainsPattern(f.Search))
	}
	return query
}
