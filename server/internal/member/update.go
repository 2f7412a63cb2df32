package member

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
)

// UpdateInput is the editable part of a member. A nil HireDate keeps the stored one,
// and a nil UpdatedAt skips the check for a stale edit.
type UpdateInput struct {
	DisplayName string
	Role        model.Role
	ManagerID   *uuid.UUID
	Team        string
	HireDate    *civil.Date
	UpdatedAt   *time.Time
}

// UpdateMember saves a member's record.
func (s *Service) UpdateMember(ctx context.Context, actor auth.Actor, memberID uuid.UUID, input UpdateInput) (Member, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Member, error) {
		stored, err := lockForHR(tx, actor, memberID)
		if err != nil {
			return Member{}, err
		}
		if err := database.RequireCurrentVersion("member", input.UpdatedAt, stored.UpdatedAt); err != nil {
			return Member{}, err
		}
		edited := input.applyTo(stored)
		if err := checkEdit(tx, actor, stored, edited); err != nil {
			return Member{}, err
		}
		err = updateMember(tx, actor, memberID, map[string]any{
			"display_name": edited.DisplayName,
			"role":         edited.Role,
			"manager_id":   edited.ManagerID,
			"team":         edited.Team,
			"hire_date":    edited.HireDate,
		})
		if err != nil {
			return Member{}, err
		}
		if err := applyHierarchyChange(tx, actor, stored, edited); err != nil {
			return Member{}, err
		}
		return Load(tx, actor, memberID)
	})
}

// Rename sets the name under which the actor appears in their organization.
func Rename(tx *gorm.DB, actor auth.Actor, displayName string) error {
	return updateMember(tx, actor, actor.MemberID, map[string]any{"display_name": displayName})
}

func (input UpdateInput) applyTo(member model.Member) model.Member {
	member.DisplayName = strings.TrimSpace(input.DisplayName)
	member.Role = input.Role
	member.ManagerID = input.ManagerID
	member.Team = normalizeTeam(input.Team)
	if input.HireDate != nil {
		member.HireDate = *input.HireDate
	}
	return member
}

func checkEdit(tx *gorm.DB, actor auth.Actor, stored, edited model.Member) error {
	if edited.HireDate != stored.HireDate && edited.EndDate != nil && edited.HireDate.After(*edited.EndDate) {
		return errHireDateAfterEndDate
	}
	if edited.Role != stored.Role {
		if err := requireRightsOver(actor, stored.Role, edited.Role); err != nil {
			return err
		}
		if err := checkNotLastOwner(tx, stored); err != nil {
			return err
		}
	}
	if model.IsSameValue(stored.ManagerID, edited.ManagerID) {
		return nil
	}
	return checkManager(tx, edited)
}

// applyHierarchyChange audits a new role, manager or hire date, and updates the invitation, sockets and approvals that depend on it.
func applyHierarchyChange(tx *gorm.DB, actor auth.Actor, stored, edited model.Member) error {
	entries := listAuditEntries(stored, edited)
	if len(entries) == 0 {
		return nil
	}
	if err := audit.Record(tx, actor, entries...); err != nil {
		return err
	}
	if needsNewInviteCode(stored, edited) {
		if err := sendInvites(tx, actor, edited); err != nil {
			return err
		}
	}
	if edited.Role != stored.Role {
		if err := reauthenticateMember(tx, stored); err != nil {
			return err
		}
	}
	return approval.Reroute(tx, actor, stored.ID)
}

// needsNewInviteCode is true when HR has seen the code of a lower role, with which they could now join as an owner.
func needsNewInviteCode(stored, edited model.Member) bool {
	return edited.Role == model.RoleOwner && stored.Role != model.RoleOwner && stored.InviteCode != nil
}
