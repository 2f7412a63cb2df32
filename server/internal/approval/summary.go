package approval

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
)

const approverNameColumns = `(SELECT display_name FROM members WHERE id = approvals.approver_id) AS approver_name,
	(SELECT display_name FROM members WHERE id = approvals.delegator_id) AS delegator_name`

// Approval is a step with what an inbox row shows.
type Approval struct {
	model.Approval
	RequesterName string
	RequesterTeam *string
	ApproverName  *string
	DelegatorName *string
	Summary       Summary `gorm:"embedded"`
}

// Summary describes a request of any type. Title is the leave type, or the project of a claim.
type Summary struct {
	StartDate civil.Date
	EndDate   civil.Date
	Title     *string
	Days      *decimal.Decimal
	Minutes   *int
	Amount    *decimal.Decimal
	Currency  *string
}

// loadApprovals returns the given steps, oldest first.
func loadApprovals(db *gorm.DB, approvalIDs ...uuid.UUID) ([]Approval, error) {
	var approvals []Approval
	err := selectWithSummary(db).Where("approvals.id = ANY(?)", database.UUIDArray(approvalIDs)).
		Order("approvals.created_at, approvals.id").Find(&approvals).Error
	return approvals, err
}

func fetchApproval(db *gorm.DB, approvalID uuid.UUID) (Approval, error) {
	return database.FetchOne[Approval](selectWithSummary(db).Where("approvals.id = ?", approvalID), "approval")
}

func selectWithSummary(db *gorm.DB) *gorm.DB {
	return db.Table("approvals").
		Select(`approvals.*, summary.*, requesters.display_name AS requester_name, requesters.team AS requester_team, ` + approverNameColumns).
		Joins("JOIN members requesters ON requesters.id = approvals.requester_id").
		Scopes(joinSummary)
}

// joinSummary is a scope on the approvals table that adds the columns of Summary under the name summary.
func joinSummary(query *gorm.DB) *gorm.DB {
	return query.Joins(`CROSS JOIN LATERAL (
		SELECT start_date, end_date, (SELECT name FROM leave_types WHERE id = leave_type_id) AS title,
			days, NULL::integer AS minutes, NULL::numeric AS amount, NULL::text AS currency
		FROM leave_requests WHERE id = approvals.subject_id AND approvals.subject_type = 'leave'
		UNION ALL
		SELECT date, date, (SELECT name FROM projects WHERE id = project_id), NULL, NULL, amount, currency
		FROM expenses WHERE id = approvals.subject_id AND approvals.subject_type = 'expense'
		UNION ALL
		SELECT week_start, week_start + 6, NULL, NULL, total_minutes, NULL, NULL
		FROM timesheets WHERE id = approvals.subject_id AND approvals.subject_type = 'timesheet'
	) summary`)
}
