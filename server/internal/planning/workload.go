package planning

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
	"crewline/internal/projectaccess"
)

// Load compares the remaining estimates of the tasks due in a period with the hours available in it.
// TaskCount includes UnestimatedTaskCount.
type Load struct {
	AvailableHours       decimal.Decimal
	AssignedHours        decimal.Decimal
	TaskCount            int
	UnestimatedTaskCount int
}

func (l Load) add(other Load) Load {
	return Load{
		AvailableHours:       l.AvailableHours.Add(other.AvailableHours),
		AssignedHours:        l.AssignedHours.Add(other.AssignedHours),
		TaskCount:            l.TaskCount + other.TaskCount,
		UnestimatedTaskCount: l.UnestimatedTaskCount + other.UnestimatedTaskCount,
	}
}

func (l Load) round() Load {
	l.AvailableHours, l.AssignedHours = l.AvailableHours.Round(hourDigits), l.AssignedHours.Round(hourDigits)
	return l
}

// WeekLoad is the Load of those days of one week that lie in the requested range.
type WeekLoad struct {
	Load
	WeekStart civil.Date
}

// Workload is one member's Load in the requested range, in total and by week.
type Workload struct {
	Load
	Member model.Member
	Weeks  []WeekLoad
	// OverdueTaskCount counts the open tasks that were due before both today and the range. They add no hours.
	OverdueTaskCount int
	// IsAvailabilityEstimated is true when the actor may not read Member's schedule. See availabilityEstimate.
	IsAvailabilityEstimated bool
}

// WorkloadFilter selects members. It never narrows their tasks, since hours are shared by all projects.
type WorkloadFilter struct {
	DateRange
	Team      *string
	ManagerID *uuid.UUID
	ProjectID *uuid.UUID
}

// ListWorkloads returns the workload of one page of members, by name. It requires Manager+.
func (s *Service) ListWorkloads(ctx context.Context, actor auth.Actor, filter WorkloadFilter, request database.PageRequest) (database.Page[Workload], error) {
	db := s.db.WithContext(ctx)
	if err := actor.RequireManagerOrAbove(); err != nil {
		return database.Page[Workload]{}, err
	}
	if err := validateWorkloadFilter(db, actor, filter); err != nil {
		return database.Page[Workload]{}, err
	}
	members, err := database.FetchPage(selectWorkloadMembers(db, actor, filter), request,
		database.Ascending("members.display_name", func(member model.Member) string { return member.DisplayName }),
		database.Ascending("members.id", func(member model.Member) uuid.UUID { return member.ID }))
	if err != nil || len(members.Items) == 0 {
		return database.Page[Workload]{}, err
	}
	memberIDs := make([]uuid.UUID, len(members.Items))
	for index, member := range members.Items {
		memberIDs[index] = member.ID
	}
	loads, err := fetchDailyLoads(db, actor, memberIDs, filter.DateRange)
	if err != nil {
		return database.Page[Workload]{}, err
	}
	overdueCounts, err := countOverdueTasks(db, actor, memberIDs, filter.From)
	if err != nil {
		return database.Page[Workload]{}, err
	}
	workloads := make([]Workload, len(members.Items))
	for index, member := range members.Items {
		workloads[index] = buildWorkload(actor, member, filter.DateRange, loads)
		workloads[index].OverdueTaskCount = overdueCounts[member.ID]
	}
	return database.Page[Workload]{Items: workloads, NextCursor: members.NextCursor}, nil
}

func validateWorkloadFilter(db *gorm.DB, actor auth.Actor, filter WorkloadFilter) error {
	if filter.ManagerID != nil {
		if _, err := database.FetchMember(db, actor.OrgID, *filter.ManagerID); err != nil {
			return err
		}
	}
	if filter.ProjectID != nil {
		if _, err := projectaccess.FetchProject(db, actor, *filter.ProjectID); err != nil {
			return err
		}
	}
	return filter.validate()
}

// selectWorkloadMembers includes invited members, since tasks can be assigned to them. A manager gets themselves,
// their reports and the members of their own projects, and of these only reports after a deactivation, whose date is private.
func selectWorkloadMembers(db *gorm.DB, actor auth.Actor, filter WorkloadFilter) *gorm.DB {
	query := db.Model(&model.Member{}).Where("members.org_id = ? AND members.anonymized_at IS NULL", actor.OrgID).
		Where("(members.status <> 'deactivated' OR members.end_date >= ?)", filter.From)
	if !actor.IsHR() {
		query = query.Where(`members.id = ANY (ARRAY(
			SELECT id FROM members WHERE id = @actor OR manager_id = @actor
			UNION SELECT member_id FROM project_members JOIN projects ON projects.id = project_members.project_id
			WHERE projects.owner_id = @actor AND projects.status <> 'archived'
		)) AND (members.status <> 'deactivated' OR members.manager_id = @actor)`, map[string]any{"actor": actor.MemberID})
	}
	if filter.Team != nil {
		query = query.Where("members.team = ?", *filter.Team)
	}
	if filter.ManagerID != nil {
		query = query.Where("members.manager_id = ?", *filter.ManagerID)
	}
	if filter.ProjectID != nil {
		query = query.Where("members.id IN (SELECT member_id FROM project_members WHERE project_id = ?)", *filter.ProjectID)
	}
	return query
}

// buildWorkload sums exact hours and rounds each result once.
func buildWorkload(actor auth.Actor, member model.Member, dates DateRange, loads dailyLoads) Workload {
	workload := Workload{Member: member, IsAvailabilityEstimated: !actor.CanReadRecordsOf(member)}
	for weekStart := dates.From.WeekStart(); !weekStart.After(dates.To); weekStart = weekStart.AddDays(civil.DaysPerWeek) {
		week := DateRange{From: civil.Latest(weekStart, dates.From), To: civil.Earliest(weekStart.WeekEnd(), dates.To)}
		var weekLoad Load
		for date := range week.iterateDates() {
			weekLoad = weekLoad.add(loads.getLoad(member, date, workload.IsAvailabilityEstimated))
		}
		workload.Weeks = append(workload.Weeks, WeekLoad{Load: weekLoad.round(), WeekStart: weekStart})
		workload.Load = workload.add(weekLoad)
	}
	workload.Load = workload.round()
	return workload
}

func countOverdueTasks(db *gorm.DB, actor auth.Actor, memberIDs []uuid.UUID, from civil.Date) (map[uuid.UUID]int, error) {
	var rows []struct {
		AssigneeID uuid.UUID
		TaskCount  int
	}
	err := selectOpenTasks(db, actor).Select("tasks.assignee_id, count(*) AS task_count").
		Where("tasks.assignee_id = ANY(?) AND tasks.due_date < ?", database.UUIDArray(memberIDs), civil.Earliest(from, actor.Today())).
		Group("tasks.assignee_id").Scan(&rows).Error
	counts := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		counts[row.AssigneeID] = row.TaskCount
	}
	return counts, err
}
