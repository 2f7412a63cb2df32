package member

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/leave"
	"crewline/internal/model"
	"crewline/internal/project"
	"crewline/internal/review"
	"crewline/internal/timesheet"
)

// DeactivateMember ends a member's access and employment today. Repeating it changes nothing.
func (s *Service) DeactivateMember(ctx context.Context, actor auth.Actor, memberID uuid.UUID) (Member, error) {
	return s.changeMember(ctx, actor, memberID, deactivateMember)
}

// ReactivateMember undoes a deactivation. Someone who never joined is invited again.
func (s *Service) ReactivateMember(ctx context.Context, actor auth.Actor, memberID uuid.UUID) (Member, error) {
	return s.changeMember(ctx, actor, memberID, reactivateMember)
}

func deactivateMember(tx *gorm.DB, actor auth.Actor, member model.Member) error {
	if member.Status == model.MemberStatusDeactivated {
		return nil
	}
	if err := checkNotLastOwner(tx, member); err != nil {
		return err
	}
	err := updateMember(tx, actor, member.ID, map[string]any{
		"status":            model.MemberStatusDeactivated,
		"end_date":          actor.Today(),
		"invite_code":       nil,
		"invite_expires_at": nil,
	})
	if err != nil {
		return err
	}
	if err := revokeAccess(tx, member); err != nil {
		return err
	}
	if err := releaseWork(tx, actor, member.ID); err != nil {
		return err
	}
	return audit.Record(tx, actor, newAuditEntry(audit.ActionMemberDeactivated, member.ID, nil))
}

// revokeAccess deletes the auth sessions, so a later reactivation does not revive old tokens.
func revokeAccess(tx *gorm.DB, member model.Member) error {
	if member.UserID == nil {
		return nil
	}
	if err := auth.RevokeOtherSessions(tx, *member.UserID, uuid.Nil); err != nil {
		return err
	}
	return reauthenticateMember(tx, member)
}

// releaseWork ends or hands over everything that waits for a deactivated member.
func releaseWork(tx *gorm.DB, actor auth.Actor, memberID uuid.UUID) error {
	if err := tx.Model(&model.Member{}).Where("delegate_id = ?", memberID).Update("delegate_id", nil).Error; err != nil {
		return err
	}
	if err := leave.CancelAfter(tx, actor, memberID, actor.Today()); err != nil {
		return err
	}
	if err := timesheet.StopRunningTimer(tx, actor, memberID); err != nil {
		return err
	}
	if err := project.UnassignTasks(tx, actor, memberID); err != nil {
		return err
	}
	if err := review.ReassignOpenReviews(tx, actor, memberID); err != nil {
		return err
	}
	return approval.Reroute(tx, actor, memberID)
}

func reactivateMember(tx *gorm.DB, actor auth.Actor, member model.Member) error {
	if member.Status != model.MemberStatusDeactivated {
		return nil
	}
	status := model.MemberStatusActive
	if member.UserID == nil {
		status = model.MemberStatusInvited
		if err := sendInvites(tx, actor, member); err != nil {
			return err
		}
	}
	if err := updateMember(tx, actor, member.ID, map[string]any{"status": status, "end_date": nil}); err != nil {
		return err
	}
	if err := approval.Reroute(tx, actor, member.ID); err != nil {
		return err
	}
	return audit.Record(tx, actor, newAuditEntry(audit.ActionMemberReactivated, member.ID, nil))
}
