package model

import (
	"time"

	"github.com/google/uuid"

	"crewline/internal/civil"
)

// Role is the role of a Member.
type Role string

// Values of Role.
const (
	RoleEmployee Role = "employee"
	RoleManager  Role = "manager"
	RoleHR       Role = "hr"
	RoleOwner    Role = "owner"
)

// MemberStatus is the status of a Member.
type MemberStatus string

// Values of MemberStatus.
const (
	MemberStatusInvited     MemberStatus = "invited"
	MemberStatusActive      MemberStatus = "active"
	MemberStatusDeactivated MemberStatus = "deactivated"
)

// Member is a person's record in an organization.
type Member struct {
	ID              uuid.UUID
	OrgID           uuid.UUID
	UserID          *uuid.UUID
	DisplayName     string
	Email           string
	Role            Role
	Status          MemberStatus
	ManagerID       *uuid.UUID
	DelegateID      *uuid.UUID
	Team            *string
	HireDate        civil.Date
	EndDate         *civil.Date
	InviteCode      *string
	InviteExpiresAt *time.Time
	InviteSentAt    *time.Time
	InviterID       *uuid.UUID
	IsImported      bool
	AnonymizedAt    *time.Time
	CreatedAt       time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt       time.Time `gorm:"autoUpdateTime:false"`
}
