package member_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestDelegateIsSetAndCleared(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()

	withDelegate := apitest.Put[openapi.Member](manager, "/me/delegate", apitest.JSON{"delegateId": org.Owner.MemberID})
	require.Equal(t, &org.Owner.Name, withDelegate.DelegateName)

	assert.Nil(t, apitest.Put[openapi.Member](manager, "/me/delegate", nil).DelegateID)
}

func TestDelegateMustBeAnotherActiveMember(t *testing.T) {
	org := apitest.NewOrganization(t)

	org.Owner.Put("/me/delegate", apitest.JSON{"delegateId": org.Owner.MemberID}).RequireFieldError("delegateId", "invalid_delegate")
	org.Owner.Put("/me/delegate", apitest.JSON{"delegateId": inviteAna(org.Owner).ID}).RequireFieldError("delegateId", "invalid_delegate")
}
