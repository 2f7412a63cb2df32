package apitest

import (
	"cmp"
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"crewline/internal/civil"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

// Password is the password of every account that this package creates.
const Password = "correct horse battery"

const defaultHireDate = "2025-01-06"

// Organization is an organization with a signed-in owner.
type Organization struct {
	*Server
	ID    uuid.UUID
	Owner *Client
}

// OrganizationOptions overrides the defaults, which are Europe/Berlin and EUR.
type OrganizationOptions struct {
	TimeZone string
	Currency string
}

// MemberOptions overrides the defaults: an employee with a generated name, no manager, and the hire date 2025-01-06.
type MemberOptions struct {
	Name     string
	Email    string
	Role     model.Role
	Manager  *Client
	Team     string
	HireDate string
}

// NewOrganization starts a server as NewServer does and adds a default organization.
func NewOrganization(t *testing.T) *Organization {
	t.Helper()
	return NewServer(t).AddOrganization(OrganizationOptions{})
}

// SignUp creates an account that has no organization. Its token survives any change of the clock.
func (s *Server) SignUp(email string) *Client {
	s.t.Helper()
	return s.signUpPerson("Person", "", email)
}

// signUpPerson generates the name and email from title where they are empty.
func (s *Server) signUpPerson(title, name, email string) *Client {
	s.t.Helper()
	number := s.personCount.Add(1)
	client := s.Anonymous()
	client.Name = cmp.Or(name, fmt.Sprintf("%s %02d", title, number))
	client.Email = cmp.Or(email, fmt.Sprintf("person%02d@example.com", number))
	client.Token = Post[openapi.Token](client, "/auth/sign-up", JSON{"email": client.Email, "password": Password, "displayName": client.Name}).Token

	lastDate := civil.NewDate(civil.MaxYear, time.December, 31)
	err := s.DB.Model(&model.AuthSession{ID: s.NewActor(client).SessionID}).Update("expires_at", lastDate.StartIn(time.UTC)).Error
	require.NoError(s.t, err)
	return client
}

// AddOrganization signs up an owner and creates their organization.
func (s *Server) AddOrganization(options OrganizationOptions) *Organization {
	s.t.Helper()
	owner := s.signUpPerson("Owner", "", "")
	created := Post[openapi.Organization](owner, "/organizations", JSON{
		"name":     "Northwind",
		"timeZone": cmp.Or(options.TimeZone, "Europe/Berlin"),
		"currency": cmp.Or(options.Currency, "EUR"),
	})
	owner.MemberID = s.NewActor(owner).MemberID
	require.NoError(s.t, s.DB.Model(&model.Member{ID: owner.MemberID}).Update("hire_date", defaultHireDate).Error)
	return &Organization{Server: s, ID: created.ID, Owner: owner}
}

// AddMember has the owner invite a person, who signs up and joins.
func (o *Organization) AddMember(options MemberOptions) *Client {
	o.t.Helper()
	client := o.signUpPerson("Member", options.Name, options.Email)
	invitation := JSON{
		"email":       client.Email,
		"displayName": client.Name,
		"role":        cmp.Or(options.Role, model.RoleEmployee),
		"team":        options.Team,
		"hireDate":    cmp.Or(options.HireDate, defaultHireDate),
	}
	if options.Manager != nil {
		invitation["managerId"] = options.Manager.MemberID
	}
	invited := Post[openapi.Member](o.Owner, "/invites", invitation)
	client.MemberID = Post[openapi.Member](client, "/invites/accept", JSON{"code": invited.InviteCode}).ID
	return client
}

// AddEmployee adds an employee who has no manager.
func (o *Organization) AddEmployee() *Client { return o.AddMember(MemberOptions{}) }

// AddReport adds an employee whose manager is manager.
func (o *Organization) AddReport(manager *Client) *Client {
	return o.AddMember(MemberOptions{Manager: manager})
}

// AddManager adds a member with the manager role.
func (o *Organization) AddManager() *Client {
	return o.AddMember(MemberOptions{Role: model.RoleManager})
}

// AddHR adds a member with the HR role.
func (o *Organization) AddHR() *Client { return o.AddMember(MemberOptions{Role: model.RoleHR}) }

// Deactivate has the owner deactivate client.
func (o *Organization) Deactivate(client *Client) {
	o.t.Helper()
	o.Owner.Post(fmt.Sprintf("/members/%s/deactivate", client.MemberID), nil).RequireSuccess()
}

// UpdateMember has the owner save client's record with the fields of changes replaced.
func (o *Organization) UpdateMember(client *Client, changes JSON) {
	o.t.Helper()
	o.Owner.UpdateMember(client.MemberID, changes).RequireSuccess()
}

// UpdateMember loads a member's record and saves it with the fields of changes replaced.
func (c *Client) UpdateMember(memberID uuid.UUID, changes JSON) *Response {
	c.server.t.Helper()
	path := "/members/" + memberID.String()
	return c.Put(path, Get[JSON](c, path).With(changes))
}
