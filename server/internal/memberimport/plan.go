package memberimport

import (
	"cmp"

	"github.com/google/uuid"

	"crewline/internal/auth"
	"crewline/internal/member"
	"crewline/internal/model"
)

// Row is a member as the import leaves them. Previous is nil for a new member.
type Row struct {
	Number        int
	Member        model.Member
	Previous      *model.Member
	ManagerEmail  *string
	Balances      []Balance
	ChangedFields []string
}

// planner merges the people of a file into the organization's members without writing anything.
type planner struct {
	actor  auth.Actor
	layout layout
	errors *rowErrors
	// membersByEmail and membersByID hold every member, with the file's changes applied as planning proceeds.
	membersByEmail map[string]*model.Member
	membersByID    map[uuid.UUID]*model.Member
}

func newPlanner(actor auth.Actor, columns layout, errors *rowErrors, members []model.Member) planner {
	created := planner{actor, columns, errors, map[string]*model.Member{}, map[uuid.UUID]*model.Member{}}
	for index := range members {
		created.addMember(&members[index])
	}
	return created
}

func (p planner) addMember(added *model.Member) {
	p.membersByEmail[added.Email], p.membersByID[added.ID] = added, added
}

// planRows links managers in a second pass, because a manager's row may follow the rows of their reports.
func (p planner) planRows(people []person) []Row {
	rows := make([]Row, len(people))
	for index, listed := range people {
		rows[index] = Row{Number: listed.source.number, Previous: p.mergePerson(listed), Balances: listed.balances}
	}
	for _, listed := range people {
		p.linkManager(listed)
	}
	cyclicIDs := findCyclicMembers(p.membersByID)
	for index, listed := range people {
		row := &rows[index]
		row.Member = *p.membersByEmail[listed.email]
		if cyclicIDs[row.Member.ID] {
			p.addError(listed, fieldManagerEmail, CodeManagerCycle)
		}
		if manager := getManager(p.membersByID, &row.Member); manager != nil {
			row.ManagerEmail = &manager.Email
		}
		row.ChangedFields = listChangedFields(row.Previous, row.Member)
	}
	return rows
}

// mergePerson returns the member as they were before, or nil for a new one.
func (p planner) mergePerson(listed person) *model.Member {
	var previous *model.Member
	target, exists := p.membersByEmail[listed.email]
	if exists {
		previous = new(*target)
	} else {
		target = new(member.NewInvitedMember(p.actor, member.InviteInput{Email: listed.email}))
		p.addMember(target)
	}
	if target.Status == model.MemberStatusDeactivated {
		p.addError(listed, fieldEmail, CodeDeactivatedMember)
	}
	if listed.role == model.RoleOwner && target.Role != model.RoleOwner && !p.actor.IsOwner() {
		p.addError(listed, fieldRole, CodeOwnerRequired)
	}
	if target.Role == model.RoleOwner && listed.role != "" && listed.role != model.RoleOwner {
		p.addError(listed, fieldRole, CodeOwnerDemotion)
	}

	target.DisplayName = cmp.Or(listed.displayName, target.DisplayName)
	target.Role = cmp.Or(listed.role, target.Role)
	if listed.team != "" {
		target.Team = &listed.team
	}
	if listed.hireDate != nil {
		target.HireDate = *listed.hireDate
	}
	return previous
}

func (p planner) linkManager(listed person) {
	if listed.managerEmail == "" {
		return
	}
	manager, exists := p.membersByEmail[listed.managerEmail]
	if !exists || manager.Status == model.MemberStatusDeactivated {
		p.addError(listed, fieldManagerEmail, CodeUnknownManager)
		return
	}
	p.membersByEmail[listed.email].ManagerID = &manager.ID
}

func (p planner) addError(listed person, column field, code string) {
	p.errors.add(p.layout.getCell(listed.source, columnKey{field: column}), code)
}

// findCyclicMembers returns the members who are their own indirect manager. It visits each member once.
func findCyclicMembers(membersByID map[uuid.UUID]*model.Member) map[uuid.UUID]bool {
	cyclicIDs := map[uuid.UUID]bool{}
	walkStartIDs := map[uuid.UUID]uuid.UUID{}
	for startID, current := range membersByID {
		for current != nil && walkStartIDs[current.ID] == uuid.Nil {
			walkStartIDs[current.ID] = startID
			current = getManager(membersByID, current)
		}
		// A walk that meets its own trail has entered a cycle.
		for current != nil && walkStartIDs[current.ID] == startID && !cyclicIDs[current.ID] {
			cyclicIDs[current.ID] = true
			current = getManager(membersByID, current)
		}
	}
	return cyclicIDs
}

func getManager(membersByID map[uuid.UUID]*model.Member, report *model.Member) *model.Member {
	if report.ManagerID == nil {
		return nil
	}
	return membersByID[*report.ManagerID]
}
