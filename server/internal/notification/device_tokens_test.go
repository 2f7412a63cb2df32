package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
)

func registerToken(client *apitest.Client, token string) {
	client.Put("/device-token", apitest.JSON{"token": token, "platform": "ios"}).RequireStatus(http.StatusNoContent)
}

func listTokenOwners(t *testing.T, org *apitest.Organization) map[string]uuid.UUID {
	t.Helper()
	var tokens []model.DeviceToken
	require.NoError(t, org.DB.Find(&tokens).Error)
	owners := map[string]uuid.UUID{}
	for _, token := range tokens {
		owners[token.Token] = token.MemberID
	}
	return owners
}

func TestNewDeviceTokenReplacesThatOfSession(t *testing.T) {
	org := apitest.NewOrganization(t)
	registerToken(org.Owner, "old")

	registerToken(org.Owner, "new")

	require.Equal(t, map[string]uuid.UUID{"new": org.Owner.MemberID}, listTokenOwners(t, org))
}

func TestDeviceTokenMovesToNextMemberOnSharedPhone(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	registerToken(org.Owner, "shared")

	registerToken(employee, "shared")

	require.Equal(t, map[string]uuid.UUID{"shared": employee.MemberID}, listTokenOwners(t, org))
}

func TestUnregisterDeletesDeviceToken(t *testing.T) {
	org := apitest.NewOrganization(t)
	registerToken(org.Owner, "phone")

	org.Owner.Delete("/device-token").RequireStatus(http.StatusNoContent)

	require.Empty(t, listTokenOwners(t, org))
}

func TestSignOutDeletesDeviceToken(t *testing.T) {
	org := apitest.NewOrganization(t)
	registerToken(org.Owner, "phone")

	org.Owner.Post("/auth/sign-out", nil).RequireSuccess()

	require.Empty(t, listTokenOwners(t, org))
}
