package approval

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// participant is a member as routing sees them. The zero value stands for a missing member.
type participant struct {
	ID          uuid.UUID
	DisplayName string
	Role        model.Role
	ManagerID   uuid.UUID
	DelegateID  uuid.UUID
	IsActive    bool
	// IsAway means on approved leave today.
	IsAway bool
}

func (p participant) isEligible(requesterID uuid.UUID) bool { return p.IsActive && p.ID != requesterID }

func (p participant) isAvailable(requesterID uuid.UUID) bool {
	return p.isEligible(requesterID) && !p.IsAway
}

// directory holds the members that some steps can be routed to.
type directory struct {
	byID          map[uuid.UUID]participant
	holdersByRole map[model.Role][]participant
}

func newDirectory(participants []participant) directory {
	result := directory{byID: map[uuid.UUID]participant{}, holdersByRole: map[model.Role][]participant{}}
	for _, member := range participants {
		result.byID[member.ID] = member
		for _, role := range listHeldRoles(member.Role) {
			result.holdersByRole[role] = append(result.holdersByRole[role], member)
		}
	}
	return result
}

// listHeldRoles is the inverse of listHolderRoles: the step roles that a member of memberRole may decide.
func listHeldRoles(memberRole model.Role) []model.Role {
	if memberRole == model.RoleOwner {
		return []model.Role{model.RoleOwner, model.RoleHR}
	}
	return []model.Role{memberRole}
}

// loadDirectory loads memberIDs, their managers, the role holders that steps need, and all their delegates.
func loadDirectory(db *gorm.DB, actor auth.Actor, memberIDs []uuid.UUID, steps []model.WorkflowStep) (directory, error) {
	roles := listHolderRoles(model.RoleHR)
	if slices.Contains(steps, model.WorkflowStepManager) {
		roles = append(roles, model.RoleManager)
	}
	var participants []participant
	err := db.Raw(`
		WITH candidates AS (
			SELECT unnest(ARRAY[id, manager_id]) AS id FROM members WHERE id = ANY(@memberIDs)
			UNION
			SELECT id FROM members WHERE org_id = @orgID AND role IN @roles AND status = 'active'
		)
		SELECT id, display_name, role, manager_id, delegate_id, status = 'active' AS is_active,
			EXISTS (
				SELECT FROM leave_requests
				WHERE member_id = members.id AND status = 'approved' AND start_date <= @today AND end_date >= @today
			) AS is_away
		FROM members
		WHERE org_id = @orgID AND id = ANY(ARRAY(
			SELECT unnest(ARRAY[id, delegate_id]) FROM members WHERE id = ANY(ARRAY(SELECT id FROM candidates))
		))
		ORDER BY id`,
		map[string]any{"orgID": actor.OrgID, "memberIDs": database.UUIDArray(memberIDs), "roles": roles, "today": actor.Today()},
	).Scan(&participants).Error
	return newDirectory(participants), err
}

// loadDirectoryFor loads what resolveRoute needs for approvals.
func loadDirectoryFor(db *gorm.DB, actor auth.Actor, approvals ...model.Approval) (directory, error) {
	var memberIDs []uuid.UUID
	var steps []model.WorkflowStep
	for _, approval := range approvals {
		memberIDs = append(memberIDs, approval.RequesterID)
		if approval.AssigneeID != nil {
			memberIDs = append(memberIDs, *approval.AssigneeID)
		}
		steps = append(steps, getWorkflowStep(approval))
	}
	return loadDirectory(db, actor, memberIDs, steps)
}
