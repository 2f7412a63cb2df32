package automation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func listChecklist(client *apitest.Client) []openapi.OnboardingItem {
	return apitest.Get[openapi.OnboardingItemList](client, "/onboarding-items").Items
}

func TestJoiningAssignsTheChecklist(t *testing.T) {
	f := newFixture(t)
	f.createRule("newHireAdded", "assignChecklist", createTemplate(f.hr))

	newHire := f.AddEmployee()

	assert.Len(t, listChecklist(newHire), 1)
}

func TestNewHireIsNotifiedOfTheChecklistThatTheirJoiningAssigned(t *testing.T) {
	f := newFixture(t)
	f.createRule("newHireAdded", "assignChecklist", createTemplate(f.hr))

	newHire := f.AddEmployee()

	assert.Len(t, newHire.ListNotifications("checklistAssigned"), 1)
}

func TestJoiningNotifiesTheManagerAndHR(t *testing.T) {
	f := newFixture(t)
	f.createNotifyRules("newHireAdded", "manager", "hr")

	f.AddReport(f.manager)

	assert.Len(t, listNotifications(f.manager, "newHireAdded"), 1)
	assert.Len(t, listNotifications(f.hr, "newHireAdded"), 1)
}

func TestImportedPersonIsNoNewHire(t *testing.T) {
	f := newFixture(t)
	f.createRule("newHireAdded", "assignChecklist", createTemplate(f.hr))
	invited := apitest.Post[openapi.Member](f.hr, "/invites", apitest.JSON{"email": "ines@example.com"})
	require.NoError(t, f.DB.Model(&model.Member{ID: invited.ID}).Update("is_imported", true).Error)
	imported := f.SignUp("ines@example.com")

	imported.Post("/invites/accept", apitest.JSON{"code": invited.InviteCode}).RequireSuccess()

	assert.Empty(t, listChecklist(imported))
}
