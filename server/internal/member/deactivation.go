package member

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/leave"
	"crewline/internal/model"
	"crewline/internal/notification"
	"crewline/internal/project"
	"crewline/internal/review"
	"crewline/internal/timesheet"
)

const deactivationPreviewQuery = `SELECT
	(SELECT count(*) FROM tasks WHERE assignee_id = @member AND status <> 'done' AND archived_at IS NULL) AS open_task_count,
	(SELECT count(*) FROM approvals WHERE approver_id = @member AND decision = 'pending') AS pending_approval_count,
	(SELECT count(*) FROM members WHERE manager_id = @member AND status <> 'deactivated') AS direct_report_count,
	(SELECT count(*) FROM projects WHERE owner_id = @member AND status <> 'archived') AS owned_project_count,
	(SELECT count(*) FROM leave_requests
		WHERE member_id = @member AND status IN ('pending', 'approved') AND end_date > @today) AS future_leave_count,
	(SELECT count(*) FROM expenses WHERE member_id = @member AND status IN ('submitted', 'approved')) AS unpaid_expense_count,
	EXISTS (SELECT FROM time_entries WHERE member_id = @member AND end_at IS NULL) AS has_running_timer`

// DeactivationPreview counts what a member's deactivation would change or leave behind.
type DeactivationPreview struct {
	OpenTaskCount        int
	PendingApprovalCount int
	DirectReportCount    int
	OwnedProjectCount    int
	FutureLeaveCount     int
	UnpaidExpenseCount   int
	HasRunningTimer      bool
}

// PreviewDeactivation returns the consequences of deactivating a member today.
func (s *Service) PreviewDeactivation(ctx context.Context, actor auth.Actor, memberID uuid.UUID) (DeactivationPreview, error) {
	db := s.db.WithContext(ctx)
	if err := checkHRAccess(db, actor, memberID); err != nil {
		return DeactivationPreview{}, err
	}
	var preview DeactivationPreview
	err := db.Raw(deactivationPreviewQuery, map[string]any{"member": memberID, "today": actor.Today()}).Scan(&preview).Error
	return preview, err
}

// DeactivateMember ends a member's access and employment today. Repeating it changes nothing.
func (s *Service) DeactivateMember(ctx context.Context, actor auth.Actor, memberID uuid.UUID) (Member, error) {
	return s.changeMember(ctx, actor, memberID, deactivate)
}

// ReactivateMember undoes a deactivation. Someone who never joined is invited again.
func (s *Service) ReactivateMember(ctx context.Context, actor auth.Actor, memberID uuid.UUID) (Member, error) {
	return s.changeMember(ctx, actor, memberID, reactivate)
}

// Anonymize deactivates the actor and erases the name and contact data of their member, whose records stay.
func Anonymize(tx *gorm.DB, actor auth.Actor) error {
	member, err := lockForChange(tx, actor, actor.MemberID)
	if err != nil {
		return err
	}
	if err := deactivate(tx, actor, member); err != nil {
		return err
	}
	err = updateMember(tx, actor, member.ID, map[string]any{
		"user_id":       nil,
		"display_name":  i18n.Translate(actor.Language, "member.anonymizedName", nil),
		"email":         "",
		"anonymized_at": actor.Now,
	})
	if err != nil {
		return err
	}
	if err := notification.EraseMember(tx, actor.OrgID, member.ID); err != nil {
		return err
	}
	return audit.Record(tx, actor, newAuditEntry(audit.ActionMemberAnonymized, member.ID, nil))
}

func deactivate(tx *gorm.DB, actor auth.Actor, member model.Member) error {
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

func reactivate(tx *gorm.DB, actor auth.Actor, member model.Member) error {
	if member.Status != model.MemberStatusDeactivated {
		return nil
	}
	status := model.MemberStatusActive
	if member.UserID == nil {
		status = model.MemberStatusInvited
		if err := SendInvites(tx, actor, member); err != nil {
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

// changeMember runs change on the locked member if the actor administers the member's role.
func (s *Service) changeMember(ctx context.Context, actor auth.Actor, memberID uuid.UUID, change func(*gorm.DB, auth.Actor, model.Member) error) (Member, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Member, error) {
		member, err := lockAdministeredMember(tx, actor, memberID)
		if err != nil {
			return Member{}, err
		}
		if err := change(tx, actor, member); err != nil {
			return Member{}, err
		}
		return Load(tx, actor, memberID)
	})
}
