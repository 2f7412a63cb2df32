// Package projectaccess holds the read and edit rights on projects, tasks and the work booked on them,
// for every feature that queries those tables.
package projectaccess

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/auth"
)

const joinedProjectIDs = "SELECT project_id FROM project_members WHERE member_id = ?"

// ReadableProjects is a scope on the projects table: the whole organization for Manager+, else joined projects.
func ReadableProjects(actor auth.Actor) func(*gorm.DB) *gorm.DB {
	return scopeToReadableProjects(actor, "projects.org_id", "projects.id")
}

// ReadableTasks is a scope on the tasks table: the tasks of readable projects, archived ones included.
func ReadableTasks(actor auth.Actor) func(*gorm.DB) *gorm.DB {
	return scopeToReadableProjects(actor, "tasks.org_id", "tasks.project_id")
}

func scopeToReadableProjects(actor auth.Actor, orgColumn, projectColumn string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		query = query.Where(orgColumn+" = ?", actor.OrgID)
		if actor.IsManagerOrAbove() {
			return query
		}
		return query.Where(projectColumn+" IN ("+joinedProjectIDs+")", actor.MemberID)
	}
}

// UnarchivedTasks is a scope on the tasks table that leaves out archived tasks and those of archived projects.
func UnarchivedTasks(query *gorm.DB) *gorm.DB {
	return query.Where("tasks.archived_at IS NULL").Scopes(TasksOfUnarchivedProjects)
}

// TasksOfUnarchivedProjects is a scope on the tasks table.
func TasksOfUnarchivedProjects(query *gorm.DB) *gorm.DB {
	// A scalar subquery stays a filter, so the planner keeps the order of the index on tasks.
	return query.Where("(SELECT status FROM projects WHERE projects.id = tasks.project_id) <> 'archived'")
}

// ReadableWork is a scope on table, which has org_id, member_id and project_id (time_entries, expenses):
// the actor's own rows, those of direct reports and of owned projects, and all rows for HR.
func ReadableWork(actor auth.Actor, table string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		query = query.Where(table+".org_id = ?", actor.OrgID)
		if actor.IsHR() {
			return query
		}
		condition := table + ".member_id = ANY (ARRAY(SELECT id FROM members WHERE id = @member OR manager_id = @member))"
		if actor.IsManagerOrAbove() {
			condition += " OR " + table + ".project_id = ANY (ARRAY(SELECT id FROM projects WHERE owner_id = @member))"
		}
		return query.Where("("+condition+")", map[string]any{"member": actor.MemberID})
	}
}

// BuildCanEditProject returns the SQL condition under which the actor edits a row of projects.
// The owner of a project is always one of its members.
func BuildCanEditProject(actor auth.Actor) clause.Expr {
	return buildManagerCondition(actor, gorm.Expr("projects.id IN ("+joinedProjectIDs+")", actor.MemberID))
}

// BuildCanEditTask returns the SQL condition under which the actor edits a row of tasks.
func BuildCanEditTask(actor auth.Actor) clause.Expr {
	condition := "(tasks.creator_id = ? OR tasks.project_id IN (" + joinedProjectIDs + "))"
	return buildManagerCondition(actor, gorm.Expr(condition, actor.MemberID, actor.MemberID))
}

func buildManagerCondition(actor auth.Actor, condition clause.Expr) clause.Expr {
	switch {
	case actor.IsHR():
		return gorm.Expr("TRUE")
	case actor.IsManagerOrAbove():
		return condition
	default:
		return gorm.Expr("FALSE")
	}
}
