package member

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

// Member is a member as one actor may read it.
type Member struct {
	model.Member
	ManagerName  *string
	DelegateName *string
	// AreDatesReadable is false when the actor may not read HireDate and EndDate.
	AreDatesReadable bool `gorm:"-"`
}

// Filter narrows the directory. A nil field does not filter.
type Filter struct {
	Search         *string
	Status         *model.MemberStatus
	Role           *model.Role
	Team           *string
	ManagerID      *uuid.UUID
	ProjectID      *uuid.UUID
	IsWorkReadable bool
}

// Team is a team name with the number of people who have it and are not deactivated.
type Team struct {
	Name        string
	MemberCount int
}

// GetMember returns one member of the actor's organization.
func (s *Service) GetMember(ctx context.Context, actor auth.Actor, memberID uuid.UUID) (Member, error) {
	return Load(s.db.WithContext(ctx), actor, memberID)
}

// Load returns one member of the actor's organization, without what the actor may not read.
func Load(db *gorm.DB, actor auth.Actor, memberID uuid.UUID) (Member, error) {
	member, err := database.FetchOne[Member](selectMembers(db, actor).Where("members.id = ?", memberID), "member")
	return redactFor(actor, member), err
}

// ListMembers returns a page of the directory by name. Deleted accounts are left out.
func (s *Service) ListMembers(ctx context.Context, actor auth.Actor, filter Filter, request database.PageRequest) (database.Page[Member], error) {
	query := selectMembers(s.db.WithContext(ctx), actor).Where("members.anonymized_at IS NULL")
	page, err := database.FetchPage(filter.applyTo(query, actor), request,
		database.Ascending("members.display_name", func(member Member) string { return member.DisplayName }),
		database.Ascending("members.id", func(member Member) uuid.UUID { return member.ID }))
	for index, member := range page.Items {
		page.Items[index] = redactFor(actor, member)
	}
	return page, err
}

// ListTeams returns the team names in use, by name.
func (s *Service) ListTeams(ctx context.Context, actor auth.Actor) ([]Team, error) {
	var teams []Team
	err := s.db.WithContext(ctx).Model(&model.Member{}).
		Select("team AS name, count(*) AS member_count").
		Where("org_id = ? AND team IS NOT NULL AND status <> 'deactivated'", actor.OrgID).
		Group("team").Order("fold_text(team), team").Scan(&teams).Error
	return teams, err
}

func selectMembers(db *gorm.DB, actor auth.Actor) *gorm.DB {
	return db.Table("members").
		Select(`members.*,
			(SELECT display_name FROM members AS manager WHERE manager.id = members.manager_id) AS manager_name,
			(SELECT display_name FROM members AS delegate WHERE delegate.id = members.delegate_id) AS delegate_name`).
		Where("members.org_id = ?", actor.OrgID)
}

func (filter Filter) applyTo(query *gorm.DB, actor auth.Actor) *gorm.DB {
	if filter.Search != nil {
		// The subquery folds the pattern once. A prepared statement would otherwise fold it for every row.
		query = query.Where("members.search_text LIKE (SELECT fold_text(?))", database.ContainsPattern(*filter.Search))
	}
	if filter.Status != nil {
		query = query.Where("members.status = ?", *filter.Status)
	}
	if filter.Role != nil {
		query = query.Where("members.role = ?", *filter.Role)
	}
	if filter.Team != nil {
		query = query.Where("members.team = ?", *filter.Team)
	}
	if filter.ManagerID != nil {
		query = query.Where("members.manager_id = ?", *filter.ManagerID)
	}
	if filter.ProjectID != nil {
		readableProjectID := query.Session(&gorm.Session{NewDB: true}).Model(&model.Project{}).
			Scopes(projectaccess.ReadableProjects(actor)).Where("projects.id = ?", *filter.ProjectID).Select("projects.id")
		query = query.Where("members.id IN (SELECT member_id FROM project_members WHERE project_id = (?))", readableProjectID)
	}
	if filter.IsWorkReadable {
		query = restrictToReadableWork(query, actor)
	}
	return query
}
