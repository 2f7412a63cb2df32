package apitest

import (
	"github.com/google/uuid"

	"crewline/internal/openapi"
)

// FormatLeaveRequestPath returns the path of a leave request.
func FormatLeaveRequestPath(requestID uuid.UUID) string {
	return "/leave-requests/" + requestID.String()
}

// GetLeaveRequest returns a leave request as the owner reads it.
func (o *Organization) GetLeaveRequest(requestID uuid.UUID) openapi.LeaveRequestDetail {
	o.t.Helper()
	return Get[openapi.LeaveRequestDetail](o.Owner, FormatLeaveRequestPath(requestID))
}
