package live

import (
	"slices"

	"github.com/google/uuid"

	"crewline/internal/model"
)

// Audience is the union of its fields, within the event's organization. ProjectID and
// ManagerOfID are resolved by the receiving replica, so they cost the writer no query.
type Audience struct {
	Everyone  bool         `json:"everyone,omitzero"`
	MemberIDs []uuid.UUID  `json:"memberIds,omitempty"`
	Roles     []model.Role `json:"roles,omitempty"`
	// ProjectID adds the members of that project.
	ProjectID uuid.UUID `json:"projectId,omitzero"`
	// ManagerOfID adds the direct manager of that member.
	ManagerOfID uuid.UUID `json:"managerOfId,omitzero"`
}

// Everyone returns the audience of the whole organization.
func Everyone() Audience { return Audience{Everyone: true} }

// Members returns the audience of the given members.
func Members(memberIDs ...uuid.UUID) Audience { return Audience{MemberIDs: memberIDs} }

// HR returns the audience of HR members and owners.
func HR() Audience { return Audience{Roles: []model.Role{model.RoleHR, model.RoleOwner}} }

// RecordReaders returns the audience of a member's own records: the member, their manager and HR.
func RecordReaders(memberID uuid.UUID) Audience {
	audience := HR().WithMembers(memberID)
	audience.ManagerOfID = memberID
	return audience
}

// ProjectReaders returns the audience of a project and its tasks: its members, managers and HR.
func ProjectReaders(projectID uuid.UUID) Audience {
	return Audience{Roles: []model.Role{model.RoleManager, model.RoleHR, model.RoleOwner}, ProjectID: projectID}
}

// WithMembers returns a copy of a that also includes memberIDs.
func (a Audience) WithMembers(memberIDs ...uuid.UUID) Audience {
	a.MemberIDs = slices.Concat(a.MemberIDs, memberIDs)
	return a
}

// WithRoles returns a copy of a that also includes the holders of roles.
func (a Audience) WithRoles(roles ...model.Role) Audience {
	a.Roles = slices.Concat(a.Roles, roles)
	return a
}
