package live_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"crewline/internal/apitest"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func newEvent(org *apitest.Organization, audience live.Audience) live.Event {
	return live.Event{OrgID: org.ID, SubjectType: model.SubjectTypeTask, SubjectID: uuid.New(), Audience: audience}
}

// listReceivers publishes one event and returns those of clients who receive it.
func listReceivers(t *testing.T, org *apitest.Organization, audience live.Audience, clients ...*apitest.Client) []*apitest.Client {
	t.Helper()
	streams := make([]*apitest.EventStream, len(clients))
	for index, client := range clients {
		streams[index] = client.OpenEvents()
	}
	require.NoError(t, live.Publish(org.DB, newEvent(org, audience)))
	var receivers []*apitest.Client
	for index, stream := range streams {
		if len(stream.Drain()) > 0 {
			receivers = append(receivers, clients[index])
		}
	}
	return receivers
}

func signInAgain(client *apitest.Client) *apitest.Client {
	credentials := apitest.JSON{"email": client.Email, "password": apitest.Password}
	return client.WithToken(apitest.Post[openapi.Token](client, "/auth/sign-in", credentials).Token)
}

func TestEventReachesSocketOnAnotherReplica(t *testing.T) {
	org := apitest.NewOrganization(t)
	stream := org.Owner.WithServer(org.StartReplica()).OpenEvents()
	event := newEvent(org, live.Everyone())

	require.NoError(t, live.Publish(org.DB, event))

	expected := []live.Message{{Type: live.TypeUpdated, SubjectType: event.SubjectType, SubjectID: event.SubjectID}}
	require.Equal(t, expected, stream.Drain())
}

func TestRolledBackEventIsNotDelivered(t *testing.T) {
	org := apitest.NewOrganization(t)
	stream := org.Owner.OpenEvents()
	errRollback := errors.New("roll back")

	err := org.DB.Transaction(func(tx *gorm.DB) error {
		return errors.Join(live.Publish(tx, newEvent(org, live.Everyone())), errRollback)
	})

	require.ErrorIs(t, err, errRollback)
	require.Empty(t, stream.Drain())
}

func TestRecordReadersAreMemberManagerAndHR(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager, otherManager, hr := org.AddManager(), org.AddManager(), org.AddHR()
	member, colleague := org.AddReport(manager), org.AddReport(manager)

	actual := listReceivers(t, org, live.RecordReaders(member.MemberID), member, manager, hr, org.Owner, otherManager, colleague)

	require.Equal(t, []*apitest.Client{member, manager, hr, org.Owner}, actual)
}

func TestProjectReadersAreItsMembersAndManagers(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager, member, nonMember := org.AddManager(), org.AddEmployee(), org.AddEmployee()
	project := apitest.Post[openapi.Project](org.Owner, "/projects", apitest.JSON{"name": "Harbor", "startDate": "2027-03-01"})
	org.Owner.Put("/projects/"+project.ID.String()+"/members/"+member.MemberID.String(), nil).RequireSuccess()

	actual := listReceivers(t, org, live.ProjectReaders(project.ID), manager, member, nonMember)

	require.Equal(t, []*apitest.Client{manager, member}, actual)
}

func TestAnotherOrganizationReceivesNothing(t *testing.T) {
	org := apitest.NewOrganization(t)
	otherOwner := org.AddOrganization(apitest.OrganizationOptions{}).Owner

	actual := listReceivers(t, org, live.Everyone().WithMembers(otherOwner.MemberID), org.Owner, otherOwner)

	require.Equal(t, []*apitest.Client{org.Owner}, actual)
}

func TestAudienceOfTenThousandIsDeliveredInFull(t *testing.T) {
	org := apitest.NewOrganization(t)
	last := org.AddEmployee()
	audience := live.Members(org.Owner.MemberID)
	for range 10_000 {
		audience.MemberIDs = append(audience.MemberIDs, uuid.New())
	}

	actual := listReceivers(t, org, audience.WithMembers(last.MemberID), org.Owner, last)

	require.Equal(t, []*apitest.Client{org.Owner, last}, actual)
}

func TestHandshakeRefusesInvalidToken(t *testing.T) {
	_, status := apitest.NewServer(t).Anonymous().WithToken("invalid").TryOpenEvents()

	require.Equal(t, http.StatusUnauthorized, status)
}

func TestRequestWithoutUpgradeIsMalformed(t *testing.T) {
	apitest.NewOrganization(t).Owner.Get("/events").RequireStatus(http.StatusBadRequest)
}

func TestSignOutClosesSocketOnAnotherReplica(t *testing.T) {
	org := apitest.NewOrganization(t)
	stream := org.Owner.WithServer(org.StartReplica()).OpenEvents()

	org.Owner.Post("/auth/sign-out", nil).RequireSuccess()

	require.Equal(t, apitest.CloseUnauthenticated, stream.WaitForClose())
}

func TestSignOutKeepsSocketOfOtherSession(t *testing.T) {
	org := apitest.NewOrganization(t)
	stream := signInAgain(org.Owner).OpenEvents()

	org.Owner.Post("/auth/sign-out", nil).RequireSuccess()

	require.Empty(t, stream.Drain())
}

func TestDeactivationClosesSocket(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	stream := employee.OpenEvents()

	org.Deactivate(employee)

	require.Equal(t, apitest.CloseUnauthenticated, stream.WaitForClose())
}

func TestRoleChangeAsksClientToReconnect(t *testing.T) {
	org := apitest.NewOrganization(t)
	hr := org.AddHR()
	stream := hr.OpenEvents()

	org.UpdateMember(hr, apitest.JSON{"role": "employee"})

	require.Equal(t, websocket.CloseServiceRestart, stream.WaitForClose())
}

func TestExpiredSessionFailsReauthentication(t *testing.T) {
	org := apitest.NewOrganization(t)
	stream := signInAgain(org.Owner).OpenEvents()
	org.Clock.SetDate("2030-01-01")

	require.NoError(t, live.ReauthenticateOrganization(org.DB, org.ID))

	require.Equal(t, apitest.CloseUnauthenticated, stream.WaitForClose())
}

func TestLostListenerClosesSocketsAndRecovers(t *testing.T) {
	org := apitest.NewOrganization(t)
	stream := org.Owner.OpenEvents()

	err := org.DB.Exec("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'listen %'").Error

	require.NoError(t, err)
	require.Equal(t, websocket.CloseServiceRestart, stream.WaitForClose())
	require.Len(t, listReceivers(t, org, live.Everyone(), org.Owner), 1)
}
