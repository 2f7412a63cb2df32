package onboarding_test

import (
	"testing"

	"github.com/google/uuid"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

const (
	hrStep      = "Order a laptop"
	newHireStep = "Read the handbook"
	managerStep = "Hold a first one-to-one"
)

// fixture is a new hire, hired two days before the clock's date, with a checklist of one step per owner role.
type fixture struct {
	*apitest.Organization
	hr, manager, newHire *apitest.Client
	template             openapi.OnboardingTemplate
	templatePath         string
}

func newFixture(t *testing.T) fixture {
	org := apitest.NewOrganization(t)
	f := fixture{Organization: org, hr: org.AddHR(), manager: org.AddManager()}
	f.newHire = org.AddMember(apitest.MemberOptions{Name: "Noor Haddad", Manager: f.manager, HireDate: "2027-03-08"})
	f.template = f.createTemplate(buildStep(newHireStep, "employee", 2), buildStep(hrStep, "hr", -5), buildStep(managerStep, "manager", 7))
	f.templatePath = "/onboarding-templates/" + f.template.ID.String()
	f.assignTemplate(f.template, f.newHire.MemberID).RequireStatus(204)
	return f
}

func buildStep(title, ownerRole string, dueOffsetDays int) apitest.JSON {
	return apitest.JSON{"title": title, "ownerRole": ownerRole, "dueOffsetDays": dueOffsetDays}
}

func buildTemplateBody(steps ...apitest.JSON) apitest.JSON {
	return apitest.JSON{"name": "First weeks", "steps": steps}
}

func (f fixture) createTemplate(steps ...apitest.JSON) openapi.OnboardingTemplate {
	return apitest.Post[openapi.OnboardingTemplate](f.Owner, "/onboarding-templates", buildTemplateBody(steps...))
}

func (f fixture) assignTemplate(template openapi.OnboardingTemplate, memberID uuid.UUID) *apitest.Response {
	return f.Owner.Post("/onboarding-templates/"+template.ID.String()+"/assign", apitest.JSON{"memberId": memberID})
}

func (f fixture) getChecklistPath() string {
	return "/onboarding-items?memberId=" + f.newHire.MemberID.String()
}

func (f fixture) getProgressPath() string {
	return "/members/" + f.newHire.MemberID.String() + "/onboarding"
}

func (f fixture) listChecklist() []openapi.OnboardingItem {
	return apitest.Get[openapi.OnboardingItemList](f.hr, f.getChecklistPath()).Items
}

func (f fixture) getItem(title string) openapi.OnboardingItem {
	for _, item := range f.listChecklist() {
		if item.Title == title {
			return item
		}
	}
	panic("the checklist has no step " + title)
}

func (f fixture) setDone(client *apitest.Client, title string, isDone bool) *apitest.Response {
	return client.Post("/onboarding-items/"+f.getItem(title).ID.String()+"/done", apitest.JSON{"done": isDone})
}

func listOwnedTitles(client *apitest.Client) []string {
	return listTitles(apitest.Get[openapi.OnboardingItemList](client, "/onboarding-items?assignedToMe=true").Items)
}

func listTitles(items []openapi.OnboardingItem) []string {
	var titles []string
	for _, item := range items {
		titles = append(titles, item.Title)
	}
	return titles
}

func listProgress(client *apitest.Client) []openapi.OnboardingProgress {
	return apitest.Get[openapi.OnboardingProgressList](client, "/onboarding-progress").Items
}
