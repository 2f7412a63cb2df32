package review_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

var completeDraft = apitest.JSON{"scores": apitest.JSON{"Quality": 4, "Teamwork": 5}, "comments": "Steady work"}

// fixture is an organization with an open cycle.
type fixture struct {
	*apitest.Organization
	t        *testing.T
	manager  *apitest.Client
	employee *apitest.Client
	// cyclePath is the cycle's route; selfPath and managerPath are the routes of the two reviews of employee.
	cyclePath   string
	selfPath    string
	managerPath string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	return newFixtureWithRole(t, model.RoleEmployee)
}

// newFixtureWithRole gives role to the fixture's employee.
func newFixtureWithRole(t *testing.T, role model.Role) fixture {
	t.Helper()
	f := fixture{Organization: apitest.NewOrganization(t), t: t}
	f.manager = f.AddManager()
	f.employee = f.AddMember(apitest.MemberOptions{Role: role, Manager: f.manager})
	f.cyclePath = openCycle(f.Organization)
	f.selfPath = "/reviews/" + findReview(t, f.Organization, f.employee, model.ReviewKindSelf).ID.String()
	f.managerPath = "/reviews/" + findReview(t, f.Organization, f.employee, model.ReviewKindManager).ID.String()
	return f
}

func buildCycleInput(changes apitest.JSON) apitest.JSON {
	return apitest.JSON{"name": "Spring", "criteria": []string{"Quality", "Teamwork"}, "periodStart": "2026-09-01", "periodEnd": "2027-02-28"}.With(changes)
}

func createCycle(org *apitest.Organization, changes apitest.JSON) (cyclePath string) {
	return "/review-cycles/" + apitest.Post[openapi.ReviewCycle](org.Owner, "/review-cycles", buildCycleInput(changes)).ID.String()
}

func openCycle(org *apitest.Organization) (cyclePath string) {
	cyclePath = createCycle(org, nil)
	org.Owner.Post(cyclePath+"/open", nil).RequireSuccess()
	return cyclePath
}

// findReview reads the stored review of subject, whoever may read it.
func findReview(t *testing.T, org *apitest.Organization, subject *apitest.Client, kind model.ReviewKind) model.Review {
	t.Helper()
	var found model.Review
	require.NoError(t, org.DB.Where("member_id = ? AND kind = ?", subject.MemberID, kind).Take(&found).Error)
	return found
}

func submitReview(author *apitest.Client, reviewPath string) openapi.Review {
	author.Put(reviewPath, completeDraft).RequireSuccess()
	return apitest.Post[openapi.Review](author, reviewPath+"/submit", nil)
}

func listReviewPaths(client *apitest.Client, query string) []string {
	paths := []string{}
	for _, item := range apitest.Get[openapi.ReviewList](client, "/reviews?"+query).Items {
		paths = append(paths, "/reviews/"+item.ID.String())
	}
	return paths
}

func (f fixture) runCycleAction(action string) openapi.ReviewCycle {
	return apitest.Post[openapi.ReviewCycle](f.Owner, f.cyclePath+"/"+action, nil)
}

func (f fixture) reassignTo(reviewer *apitest.Client) *apitest.Response {
	return f.Owner.Post(f.managerPath+"/reassign", apitest.JSON{"reviewerId": reviewer.MemberID})
}

func (f fixture) getManagerReview() model.Review {
	return findReview(f.t, f.Organization, f.employee, model.ReviewKindManager)
}

func (f fixture) listParticipants(client *apitest.Client, query string) map[uuid.UUID]openapi.ReviewParticipant {
	byMemberID := map[uuid.UUID]openapi.ReviewParticipant{}
	for _, item := range apitest.Get[openapi.ReviewParticipantList](client, f.cyclePath+"/participants?"+query).Items {
		byMemberID[item.Member.ID] = item
	}
	return byMemberID
}
