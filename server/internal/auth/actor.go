// Package auth identifies the caller of a request.
package auth

import (
	"net/netip"
	"time"

	"github.com/google/uuid"

	"crewline/internal/apperror"
	"crewline/internal/civil"
	"crewline/internal/model"
)

// Actor is who performs an operation, and when. MemberID and OrgID are uuid.Nil
// for a user who has not joined an organization.
type Actor struct {
	UserID      uuid.UUID
	SessionID   uuid.UUID
	MemberID    uuid.UUID
	OrgID       uuid.UUID
	DisplayName string
	Role        model.Role
	Language    model.Language
	Currency    string
	// Location is the organization's time zone.
	Location *time.Location
	// DeviceLocation is the zone of the X-Time-Zone header, or Location when there is none.
	DeviceLocation *time.Location
	// ClientAddress is the origin of the request, which rate limits count by.
	ClientAddress netip.Addr
	// Now is read from the clock once per request or job.
	Now time.Time
}

// NewSystemActor returns the actor of a scheduled job. It has an owner's rights and no MemberID.
func NewSystemActor(organization model.Organization, now time.Time) Actor {
	location := loadLocationOrUTC(organization.TimeZone)
	return Actor{
		OrgID:          organization.ID,
		Role:           model.RoleOwner,
		Language:       model.LanguageEn,
		Currency:       organization.Currency,
		Location:       location,
		DeviceLocation: location,
		Now:            now,
	}
}

// loadLocationOrUTC falls back for a user with no organization. Stored zones are validated on write.
func loadLocationOrUTC(timeZone string) *time.Location {
	location, err := civil.LoadLocation(timeZone)
	if err != nil {
		return time.UTC
	}
	return location
}

// Today returns the current date in the organization's time zone.
func (a Actor) Today() civil.Date { return civil.DateIn(a.Now, a.Location) }

// HasOrganization reports whether the actor has created or joined an organization.
func (a Actor) HasOrganization() bool { return a.OrgID != uuid.Nil }

// IsOwner reports whether the actor has the owner role.
func (a Actor) IsOwner() bool { return a.Role == model.RoleOwner }

// IsHR reports whether the actor has HR rights, which owners have too.
func (a Actor) IsHR() bool { return a.Role == model.RoleHR || a.IsOwner() }

// IsManagerOrAbove reports whether the actor is a manager, HR or an owner.
func (a Actor) IsManagerOrAbove() bool { return a.Role == model.RoleManager || a.IsHR() }

// CanReadRecordsOf reports whether the actor is HR, member's direct manager, or member themselves.
// It is the "own, reports, all" rule of the permission table.
func (a Actor) CanReadRecordsOf(member model.Member) bool {
	isDirectReport := member.ManagerID != nil && *member.ManagerID == a.MemberID
	return member.OrgID == a.OrgID && (a.IsHR() || isDirectReport || member.ID == a.MemberID)
}

// RequireOwner returns a forbidden error unless IsOwner.
func (a Actor) RequireOwner() error { return requireRole(a.IsOwner(), "owner") }

// RequireHR returns a forbidden error unless IsHR.
func (a Actor) RequireHR() error { return requireRole(a.IsHR(), "hr or owner") }

// RequireManagerOrAbove returns a forbidden error unless IsManagerOrAbove.
func (a Actor) RequireManagerOrAbove() error {
	return requireRole(a.IsManagerOrAbove(), "manager, hr or owner")
}

func requireRole(hasRole bool, roleNames string) error {
	if !hasRole {
		return apperror.Forbidden("the operation requires the role " + roleNames)
	}
	return nil
}
