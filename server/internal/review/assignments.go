package review

import (
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/model"
	"crewline/internal/notification"
)

const insertReviewsStatement = `
	INSERT INTO reviews (id, org_id, cycle_id, member_id, reviewer_id, kind, scores, comments, status, updated_at)
	SELECT id, @org, @cycle, member_id, reviewer_id, kind, '{}', '', 'draft', @now
	FROM json_to_recordset(CAST(@assignments AS json)) AS assignments (id uuid, member_id uuid, reviewer_id uuid, kind text)`

// assignment says who writes a review about whom, without its content.
type assignment struct {
	ID         uuid.UUID          `json:"id"`
	MemberID   uuid.UUID          `json:"member_id"`
	ReviewerID uuid.UUID          `json:"reviewer_id"`
	Kind       model.ReviewKind   `json:"kind"`
	Status     model.ReviewStatus `json:"-"`
	CycleID    uuid.UUID          `json:"-"`
	CycleName  string             `json:"-"`
}

// activeMembers holds the candidates for participants and reviewers.
type activeMembers struct {
	members []model.Member
	byID    map[uuid.UUID]model.Member
	// hrIDs lists HR administrators before owners, each in the order of joining.
	hrIDs []uuid.UUID
}

func loadActiveMembers(tx *gorm.DB, orgID uuid.UUID) (activeMembers, error) {
	active := activeMembers{byID: map[uuid.UUID]model.Member{}}
	err := tx.Select("id, role, manager_id").Where("org_id = ? AND status = ?", orgID, model.MemberStatusActive).
		Order("role = 'owner', created_at, id").Find(&active.members).Error
	for _, member := range active.members {
		active.byID[member.ID] = member
		if slices.Contains(notification.HRRoles, member.Role) {
			active.hrIDs = append(active.hrIDs, member.ID)
		}
	}
	return active, err
}

// findReviewer returns the member's active manager, else someone else in HR. A sole owner may have neither.
func (m activeMembers) findReviewer(memberID uuid.UUID) (reviewerID uuid.UUID, isFound bool) {
	if managerID := m.byID[memberID].ManagerID; managerID != nil {
		if _, isActive := m.byID[*managerID]; isActive {
			return *managerID, true
		}
	}
	for _, hrID := range m.hrIDs {
		if hrID != memberID {
			return hrID, true
		}
	}
	return uuid.Nil, false
}

// createReviews gives every active member an empty self-review and manager review, in two queries.
func createReviews(tx *gorm.DB, actor auth.Actor, cycle model.ReviewCycle) ([]assignment, error) {
	active, err := loadActiveMembers(tx, actor.OrgID)
	if err != nil {
		return nil, err
	}
	assignments := make([]assignment, 0, 2*len(active.members))
	for _, member := range active.members {
		assignments = append(assignments, newAssignment(cycle, model.ReviewKindSelf, member.ID, member.ID))
		if reviewerID, isFound := active.findReviewer(member.ID); isFound {
			assignments = append(assignments, newAssignment(cycle, model.ReviewKindManager, member.ID, reviewerID))
		}
	}
	encoded, err := json.Marshal(assignments)
	if err != nil {
		return nil, err
	}
	arguments := map[string]any{"org": actor.OrgID, "cycle": cycle.ID, "now": actor.Now, "assignments": string(encoded)}
	return assignments, tx.Exec(insertReviewsStatement, arguments).Error
}

func newAssignment(cycle model.ReviewCycle, kind model.ReviewKind, memberID, reviewerID uuid.UUID) assignment {
	return assignment{
		ID: model.NewID(), MemberID: memberID, ReviewerID: reviewerID, Kind: kind,
		Status: model.ReviewStatusDraft, CycleID: cycle.ID, CycleName: cycle.Name,
	}
}

// scanAssignments runs a query that began with queryReviews.
func scanAssignments(query *gorm.DB) ([]assignment, error) {
	var assignments []assignment
	err := query.Select(`reviews.id, reviews.member_id, reviews.reviewer_id, reviews.kind, reviews.status,
		reviews.cycle_id, review_cycles.name AS cycle_name`).Order("reviews.id").Scan(&assignments).Error
	return assignments, err
}

func loadCycleAssignments(tx *gorm.DB, actor auth.Actor, cycleID uuid.UUID) ([]assignment, error) {
	return scanAssignments(queryReviews(tx, actor).Where("reviews.cycle_id = ?", cycleID))
}
