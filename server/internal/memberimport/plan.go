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

func newPlanner(actor auth.Actor, columns layout, fileErrors *rowErrors, members []model.Member) planner {
	created := planner{
		actor: actor, layout: columns, errors: fileErrors,
		membersByEmail: map[string]*model.Member{}, membersByID: map[uuid.UUID]*model.Member{},
	}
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
	for index, parsed := range people {
		rows[index] = Row{Number: parsed.source.number, Previous: p.mergePerson(parsed), Balances: parsed.balances}
	}
	for _, parsed := range people {
		p.linkManager(parsed)
	}
	cyclicIDs := findCyclicMembers(p.membersByID)
	for index, parsed := range people {
		row := &rows[index]
		row.Member = *p.membersByEmail[parsed.email]
		if cyclicIDs[row.Member.ID] {
			p.addError(parsed, fieldManagerEmail, CodeManagerCycle)
		}
		if manager := getManager(p.membersByID, &row.Member); manager != nil {
			row.ManagerEmail = &manager.Email
		}
		row.ChangedFields = listChangedFields(row.Previous, row.Member)
	}
	return rows
}

// mergePerson returns the member as they were before, or nil for a new one.
func (p planner) mergePerson(parsed person) *model.Member {
	var previous *model.Member
	target, exists := p.membersByEmail[parsed.email]
	if exists {
		previous = new(*target)
	} else {
		target = new(member.NewInvitedMember(p.actor, member.InviteInput{Email: parsed.email}))
		p.addMember(target)
	}
	if target.Status == model.MemberStatusDeactivated {
		p.addError(parsed, fieldEmail, CodeDeactivatedMember)
	}
	if parsed.role == model.RoleOwner && target.Role != model.RoleOwner && !p.actor.IsOwner() {
		p.addError(parsed, fieldRole, CodeOwnerRequired)
	}
	if target.Role == model.RoleOwner && parsed.role != "" && parsed.role != model.RoleOwner {
		p.addError(parsed, fieldRole, CodeOwnerDemotion)
	}

	target.DisplayName = cmp.Or(parsed.displayName, target.DisplayName)
	target.Role = cmp.Or(parsed.role, target.Role)
	if parsed.team != "" {
		target.Team = &parsed.team
	}
	if parsed.hireDate != nil {
		target.HireDate = *parsed.hireDate
	}
	return previous
}

func (p planner) linkManager(parsed person) {
	if parsed.managerEmail == "" {
		return
	}
	manager, exists := p.membersByEmail[parsed.managerEmail]
	if !exists || manager.Status == model.MemberStatusDeactivated {
		p.addError(parsed, fieldManagerEmail, CodeUnknownManager)
		return
	}
	p.membersByEmail[parsed.email].ManagerID = &manager.ID
}

func (p planner) addError(parsed person, column field, code string) {
	p.errors.add(p.layout.getCell(parsed.source, columnKey{field: column}), code)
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
		// A walk that reaches a member whom it has already visited has entered a cycle.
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
