package member

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// requireRightsOver checks that the actor may grant, remove or deactivate each of roles.
// HR administers every role but owner.
func requireRightsOver(actor auth.Actor, roles ...model.Role) error {
	if slices.Contains(roles, model.RoleOwner) {
		return actor.RequireOwner()
	}
	return actor.RequireHR()
}

// checkHRAccess reports another organization's member as absent before it reports a missing role.
func checkHRAccess(db *gorm.DB, actor auth.Actor, memberID uuid.UUID) error {
	if _, err := database.FetchMember(db, actor.OrgID, memberID); err != nil {
		return err
	}
	return actor.RequireHR()
}

// lockForHR locks a member whom HR is about to change. A deleted account's member stays as it is.
func lockForHR(tx *gorm.DB, actor auth.Actor, memberID uuid.UUID) (model.Member, error) {
	if err := checkHRAccess(tx, actor, memberID); err != nil {
		return model.Member{}, err
	}
	member, err := lockForChange(tx, actor, memberID)
	if err == nil && member.AnonymizedAt != nil {
		return model.Member{}, errAnonymized
	}
	return member, err
}

// lockAdministeredMember is lockForHR for a change that only an owner may make to an owner.
func lockAdministeredMember(tx *gorm.DB, actor auth.Actor, memberID uuid.UUID) (model.Member, error) {
	member, err := lockForHR(tx, actor, memberID)
	if err != nil {
		return model.Member{}, err
	}
	return member, requireRightsOver(actor, member.Role)
}

// redactFor clears what the actor may not read of member.
func redactFor(actor auth.Actor, member Member) Member {
	member.AreDatesReadable = actor.CanReadRecordsOf(member.Member)
	// Whoever holds an invite code can take its role.
	if requireRightsOver(actor, member.Role) != nil {
		member.InviteCode, member.InviteExpiresAt, member.InviteSentAt = nil, nil, nil
	}
	return member
}

// restrictToReadableWork keeps the actor, their direct reports and the members of the projects that they own.
func restrictToReadableWork(query *gorm.DB, actor auth.Actor) *gorm.DB {
	if actor.IsHR() {
		return query
	}
	return query.Where(`members.id IN (
		SELECT id FROM members WHERE id = @actor OR manager_id = @actor
		UNION ALL
		SELECT member_id FROM project_members JOIN projects ON projects.id = project_id WHERE owner_id = @actor)`,
		map[string]any{"actor": actor.MemberID})
}
