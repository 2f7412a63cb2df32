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

// CreateDefaultCalendar has the owner create the default holiday calendar, and returns its path.
func (o *Organization) CreateDefaultCalendar() string {
	o.t.Helper()
	calendar := Post[openapi.HolidayCalendar](o.Owner, "/holiday-calendars", JSON{"name": "Head office", "isDefault": true})
	return "/holiday-calendars/" + calendar.ID.String()
}
