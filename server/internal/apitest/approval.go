package apitest

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"crewline/internal/openapi"
)

// ListInbox returns the steps that wait for the client.
func (c *Client) ListInbox() []openapi.Approval {
	c.server.t.Helper()
	return Get[openapi.ApprovalList](c, "/approvals?limit=200").Items
}

// FindApproval requires the request subjectID to be in the client's inbox.
func (c *Client) FindApproval(subjectID uuid.UUID) openapi.Approval {
	c.server.t.Helper()
	inbox := c.ListInbox()
	index := slices.IndexFunc(inbox, func(approval openapi.Approval) bool { return approval.SubjectID == subjectID })
	require.GreaterOrEqual(c.server.t, index, 0, "request %s is not in the inbox of %s", subjectID, c.Name)
	return inbox[index]
}

// Approve approves the step of request subjectID that waits for the client.
func (c *Client) Approve(subjectID uuid.UUID) openapi.Approval {
	c.server.t.Helper()
	return Post[openapi.Approval](c, fmt.Sprintf("/approvals/%s/approve", c.FindApproval(subjectID).ID), nil)
}

// Reject rejects the step of request subjectID that waits for the client.
func (c *Client) Reject(subjectID uuid.UUID, comment string) openapi.Approval {
	c.server.t.Helper()
	return Post[openapi.Approval](c, fmt.Sprintf("/approvals/%s/reject", c.FindApproval(subjectID).ID), JSON{"comment": comment})
}

// SetWorkflow has the owner set the steps of requestType.
func (o *Organization) SetWorkflow(requestType string, steps ...string) {
	o.t.Helper()
	o.Owner.Put("/workflows/"+requestType, JSON{"steps": steps}).RequireSuccess()
}
