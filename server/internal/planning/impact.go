package planning

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/leave"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

const maxImpactItems = 50

// DueTask is an open task that is due during an absence. RemainingHours is nil without an estimate.
type DueTask struct {
	ID             uuid.UUID
	Title          string
	ProjectID      uuid.UUID
	ProjectName    string
	DueDate        civil.Date
	RemainingHours *decimal.Decimal
	CanReassign    bool
}

// Impact is what a member's absence in DateRange coincides with.
// Each list holds at most maxImpactItems items, and its count covers all.
type Impact struct {
	DateRange
	MemberID     uuid.UUID
	DueTasks     []DueTask
	DueTaskCount int64
	Absences     []Absence
	AbsenceCount int64
}

// GetImpact returns the impact of a leave request that the actor may read.
func (s *Service) GetImpact(ctx context.Context, actor auth.Actor, requestID uuid.UUID) (Impact, error) {
	db := s.db.WithContext(ctx)
	request, err := leave.FetchReadableRequest(db, actor, requestID)
	if err != nil {
		return Impact{}, err
	}
	member, err := database.FetchMember(db, actor.OrgID, request.MemberID)
	if err != nil {
		return Impact{}, err
	}
	return loadImpact(db, actor, member, DateRange{From: request.StartDate, To: request.EndDate})
}

// PreviewImpact returns the impact that leave in dates would have, for a member whose leave the actor may read.
func (s *Service) PreviewImpact(ctx context.Context, actor auth.Actor, memberID uuid.UUID, dates DateRange) (Impact, error) {
	db := s.db.WithContext(ctx)
	if err := dates.validate(); err != nil {
		return Impact{}, err
	}
	member, err := database.FetchMember(db, actor.OrgID, memberID)
	if err != nil {
		return Impact{}, err
	}
	if !actor.CanReadRecordsOf(member) {
		return Impact{}, apperror.NotFound("member")
	}
	return loadImpact(db, actor, member, dates)
}

func loadImpact(db *gorm.DB, actor auth.Actor, member model.Member, dates DateRange) (Impact, error) {
	impact := Impact{DateRange: dates, MemberID: member.ID}

	dueTasks := selectDueTasks(db, actor, dates).Where("tasks.assignee_id = ?", member.ID).Session(&gorm.Session{})
	if err := dueTasks.Count(&impact.DueTaskCount).Error; err != nil {
		return Impact{}, err
	}
	err := dueTasks.Select(`tasks.id, tasks.title, tasks.project_id, tasks.due_date,
		(SELECT name FROM projects WHERE projects.id = tasks.project_id) AS project_name,
		round(`+remainingHours+`, ?) AS remaining_hours, ? AS can_reassign`, hourDigits, projectaccess.BuildCanEditTask(actor)).
		Order("tasks.due_date, tasks.id").Limit(maxImpactItems).Scan(&impact.DueTasks).Error
	if err != nil {
		return Impact{}, err
	}

	absences := whereTeammateOf(selectVisibleLeave(db, actor, AbsenceFilter{DateRange: dates}), db, actor, member).Session(&gorm.Session{})
	if err := absences.Count(&impact.AbsenceCount).Error; err != nil {
		return Impact{}, err
	}
	page, err := fetchAbsencePage(absences, actor, database.PageRequest{Limit: maxImpactItems})
	impact.Absences = page.Items
	return impact, err
}

// whereTeammateOf keeps the members who share a team, a manager or a readable project with member,
// and member's manager and reports. Members with neither a team nor a manager count as one team.
func whereTeammateOf(query, db *gorm.DB, actor auth.Actor, member model.Member) *gorm.DB {
	sharedProjectIDs := db.Table("projects").Select("projects.id").Scopes(projectaccess.ReadableProjects(actor)).
		Where("projects.status IN ('active', 'onHold')").
		Where("projects.id IN (SELECT project_id FROM project_members WHERE member_id = ?)", member.ID)
	return query.Where("members.id <> ?", member.ID).Where(`(
		members.team = @team OR members.manager_id IN (@member, @manager) OR members.id = @manager
		OR (@isUngrouped AND members.team IS NULL AND members.manager_id IS NULL)
		OR members.id IN (SELECT member_id FROM project_members WHERE project_id IN (@projects))
	)`, map[string]any{
		"team":        member.Team,
		"member":      member.ID,
		"manager":     member.ManagerID,
		"isUngrouped": member.Team == nil && member.ManagerID == nil,
		"projects":    sharedProjectIDs,
	})
}
