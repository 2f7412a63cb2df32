package member

import (
	"context"

	"github.com/google/uuid"

	"crewline/internal/auth"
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
