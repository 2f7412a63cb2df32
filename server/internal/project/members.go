package project

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// AddMember adds a member to a project. A repeat changes nothing.
func (s *Service) AddMember(ctx context.Context, actor auth.Actor, projectID, memberID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		member, project, err := lockMemberAndProject(tx, actor, projectID, memberID)
		if err != nil {
			return err
		}
		if member.Status == model.MemberStatusDeactivated {
			return errMemberInactive
		}
		isNew, err := insertMembership(tx, projectID, memberID)
		if err != nil || !isNew {
			return err
		}
		if err := notification.Send(tx, actor, newProjectMessage("projectMemberAdded", project, memberID)); err != nil {
			return err
		}
		return live.Publish(tx, newProjectEvent(actor, projectID, live.TypeUpdated))
	})
}

// RemoveMember takes a member off a project and unassigns their tasks in it. A repeat changes nothing.
func (s *Service) RemoveMember(ctx context.Context, actor auth.Actor, projectID, memberID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		_, project, err := lockMemberAndProject(tx, actor, projectID, memberID)
		if err != nil {
			return err
		}
		if memberID == project.OwnerID {
			return apperror.Refused("project_owner_required", "the project's owner cannot be removed from it")
		}
		deletion := selectMembership(tx, projectID, memberID).Delete(&model.ProjectMember{})
		if deletion.Error != nil || deletion.RowsAffected == 0 {
			return deletion.Error
		}
		if err := clearAssignee(tx.Where("project_id = ?", projectID), actor, memberID); err != nil {
			return err
		}
		// An employee can no longer open the project, so the notification leads to Home.
		message := newProjectMessage("projectMemberRemoved", project, memberID)
		message.SubjectType, message.SubjectID = model.SubjectTypeOrganization, actor.OrgID
		if err := notification.Send(tx, actor, message); err != nil {
			return err
		}
		event := newProjectEvent(actor, projectID, live.TypeUpdated)
		event.Audience = event.Audience.WithMembers(memberID)
		return live.Publish(tx, event)
	})
}

// UnassignTasks unassigns every task of a member, whose row the caller has locked. Done tasks keep who completed them.
func UnassignTasks(tx *gorm.DB, actor auth.Actor, memberID uuid.UUID) error {
	var projectIDs []uuid.UUID
	err := tx.Model(&model.Task{}).Where("org_id = ? AND assignee_id = ?", actor.OrgID, memberID).
		Distinct().Pluck("project_id", &projectIDs).Error
	if err != nil {
		return err
	}
	if err := clearAssignee(tx, actor, memberID); err != nil {
		return err
	}
	events := make([]live.Event, len(projectIDs))
	for index, projectID := range projectIDs {
		events[index] = newProjectEvent(actor, projectID, live.TypeUpdated)
	}
	return live.Publish(tx, events...)
}

func clearAssignee(query *gorm.DB, actor auth.Actor, memberID uuid.UUID) error {
	return query.Model(&model.Task{}).Where("org_id = ? AND assignee_id = ?", actor.OrgID, memberID).
		Updates(map[string]any{
			"assignee_id": nil,
			"updated_at":  database.BuildNextUpdatedAt(actor.Now),
		}).Error
}

// lockMemberAndProject takes the member first, as time entries and approvals do.
func lockMemberAndProject(tx *gorm.DB, actor auth.Actor, projectID, memberID uuid.UUID) (model.Member, model.Project, error) {
	member, err := database.LockMember(tx, actor.OrgID, memberID)
	if err != nil {
		return member, model.Project{}, err
	}
	project, err := lockEditableProject(tx, actor, projectID)
	if err == nil && project.Status == model.ProjectStatusArchived {
		err = errProjectArchived
	}
	return member, project, err
}

// addAssignee makes an assignee a project member. Their row stays locked, so that a concurrent
// deactivation or removal finds the task and unassigns it.
func addAssignee(tx *gorm.DB, actor auth.Actor, projectID, assigneeID uuid.UUID) error {
	assignee, err := database.LockMember(tx, actor.OrgID, assigneeID)
	if err != nil {
		return err
	}
	if assignee.Status == model.MemberStatusDeactivated {
		return errMemberInactive.WithField("assigneeId")
	}
	if err := requireAssignmentRight(tx, actor, projectID, assigneeID); err != nil {
		return err
	}
	isNew, err := insertMembership(tx, projectID, assigneeID)
	if err != nil || !isNew {
		return err
	}
	return live.Publish(tx, newProjectEvent(actor, projectID, live.TypeUpdated))
}

func addOwner(tx *gorm.DB, actor auth.Actor, project model.Project) error {
	if _, err := insertMembership(tx, project.ID, project.OwnerID); err != nil {
		return err
	}
	return notification.Send(tx, actor, newProjectMessage("projectOwnerChanged", project, project.OwnerID))
}

func insertMembership(tx *gorm.DB, projectID, memberID uuid.UUID) (isNew bool, err error) {
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).
		Create(&model.ProjectMember{ProjectID: projectID, MemberID: memberID})
	return insertion.RowsAffected > 0, insertion.Error
}

func selectMembership(db *gorm.DB, projectID, memberID uuid.UUID) *gorm.DB {
	return db.Model(&model.ProjectMember{}).Where("project_id = ? AND member_id = ?", projectID, memberID)
}
