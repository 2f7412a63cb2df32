package review

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/model"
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

// roster holds an organization's active members.
type roster struct {
	members []model.Member
	byID    map[uuid.UUID]model.Member
	// hrIDs lists HR administrators before owners, each in the order of joining.
	hrIDs []uuid.UUID
}

func loadRoster(tx *gorm.DB, orgID uuid.UUID) (roster, error) {
	loaded := roster{byID: map[uuid.UUID]model.Member{}}
	err := tx.Select("id, role, manager_id").Where("org_id = ? AND status = ?", orgID, model.MemberStatusActive).
		Order("role = 'owner', created_at, id").Find(&loaded.members).Error
	for _, member := range loaded.members {
		loaded.byID[member.ID] = member
		if member.Role == model.RoleHR || member.Role == model.RoleOwner {
			loaded.hrIDs = append(loaded.hrIDs, member.ID)
		}
	}
	return loaded, err
}

// findReviewer returns the member's active manager, else someone else in HR. A sole owner may have neither.
func (r roster) findReviewer(memberID uuid.UUID) (reviewerID uuid.UUID, isFound bool) {
	if managerID := r.byID[memberID].ManagerID; managerID != nil {
		if _, isActive := r.byID[*managerID]; isActive {
			return *managerID, true
		}
	}
	for _, hrID := range r.hrIDs {
		if hrID != memberID {
			return hrID, true
		}
	}
	return uuid.Nil, false
}

// createReviews gives every active member an empty self-review and manager review, in two queries.
func createReviews(tx *gorm.DB, actor auth.Actor, cycle model.ReviewCycle) ([]assignment, error) {
	active, err := loadRoster(tx, actor.OrgID)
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
