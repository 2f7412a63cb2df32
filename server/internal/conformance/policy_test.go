package conformance_test

import (
	"net/http"
	"slices"

	"crewline/internal/apitest"
	"crewline/internal/apperror"
	"crewline/internal/openapi"
)

// caller is named by its relation to member, whose records the fixture holds.
type caller string

const (
	anonymous    caller = "anonymous"
	deactivated  caller = "deactivated"  // a former HR member
	unaffiliated caller = "unaffiliated" // an account without an organization
	foreignOwner caller = "foreignOwner" // the owner of another organization
	colleague    caller = "colleague"    // an unrelated employee
	teammate     caller = "teammate"     // an employee in the same project
	otherManager caller = "otherManager"
	projectOwner caller = "projectOwner"
	member       caller = "member"
	manager      caller = "manager"
	hr           caller = "hr"
	owner        caller = "owner"
)

var (
	hrRoles        = []caller{hr, owner}
	managerRoles   = []caller{otherManager, projectOwner, manager, hr, owner}
	projectEditors = []caller{projectOwner, hr, owner}
	projectReaders = []caller{member, teammate, otherManager, projectOwner, manager, hr, owner}
	recordReaders  = []caller{member, manager, hr, owner}
	workReaders    = []caller{member, projectOwner, manager, hr, owner}
	organization   = []caller{member, colleague, teammate, otherManager, projectOwner, manager, hr, owner}
	allMembers     = slices.Concat(organization, []caller{foreignOwner})
	allAccounts    = slices.Concat(allMembers, []caller{unaffiliated})
	allCallers     = slices.Concat(allAccounts, []caller{deactivated, anonymous})
)

// policy says whose request succeeds. Of the other members, those in forbidden get a 403, and the rest a 404.
type policy struct {
	allowed   []caller
	forbidden []caller
	// checksRoleFirst accepts a 403 in place of the 404 within the organization. It reveals no record.
	checksRoleFirst bool
	// refusalCode is the business rule that stops the other members in place of the 404.
	refusalCode string
}

// allowOnly is the policy of a request that names a record which only callers may know.
func allowOnly(callers ...caller) policy { return policy{allowed: callers} }

// forbidOthers returns p with a 403 for the callers who may read the record but not make the request.
func (p policy) forbidOthers(readers ...caller) policy {
	p.forbidden = readers
	return p
}

var (
	public     = allowOnly(allCallers...)
	anyAccount = allowOnly(allAccounts...)
	anyMember  = allowOnly(allMembers...)
	// The role policies are for requests that name no record, so foreignOwner acts on their own organization.
	ownerRole   = allowOnly(owner, foreignOwner).forbidOthers(organization...)
	hrRole      = allowOnly(hr, owner, foreignOwner).forbidOthers(organization...)
	managerRole = allowOnly(slices.Concat(managerRoles, []caller{foreignOwner})...).forbidOthers(organization...)
	// hrWrite changes a record that every member reads, and hrRecord names one that not all of them do.
	hrWrite  = allowOnly(hrRoles...).forbidOthers(organization...)
	hrRecord = policy{allowed: hrRoles, checksRoleFirst: true}
)

const (
	outcomeSuccess  = "success"
	outcomeNotFound = apperror.CodeNotFound
)

// listExpectedOutcomes returns the results of getOutcome that p accepts for who.
func (p policy) listExpectedOutcomes(who caller) []string {
	switch {
	case slices.Contains(p.allowed, who):
		return []string{outcomeSuccess}
	case who == anonymous:
		return []string{"unauthenticated"}
	case who == deactivated:
		return []string{"unauthenticated", "member_deactivated"}
	case p.refusalCode != "":
		return []string{p.refusalCode}
	case who == unaffiliated:
		return []string{"no_organization"}
	case slices.Contains(p.forbidden, who):
		return []string{"forbidden"}
	case p.checksRoleFirst && who != foreignOwner:
		return []string{"forbidden", outcomeNotFound}
	default:
		return []string{outcomeNotFound}
	}
}

// getOutcome returns outcomeSuccess or the problem's code. An unknown id in a body counts as outcomeNotFound.
func getOutcome(response *apitest.Response) string {
	if response.Status < http.StatusMultipleChoices {
		return outcomeSuccess
	}
	problem := response.Problem()
	if slices.ContainsFunc(problem.Errors, func(e openapi.FieldError) bool { return e.Code == apperror.FieldNotFound }) {
		return outcomeNotFound
	}
	return problem.Code
}
