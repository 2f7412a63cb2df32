package review

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
)

// completionJoin leaves out the drafts about deactivated members, which nobody can finish.
const completionJoin = `CROSS JOIN LATERAL (
	SELECT count(*) FILTER (WHERE kind = 'self') AS participant_count,
		count(*) FILTER (WHERE kind = 'self' AND reviews.status <> 'draft') AS self_submitted_count,
		count(*) FILTER (WHERE kind = 'manager') AS manager_review_count,
		count(*) FILTER (WHERE kind = 'manager' AND reviews.status <> 'draft') AS manager_submitted_count
	FROM reviews
	WHERE reviews.cycle_id = review_cycles.id AND ?
		AND (reviews.status <> 'draft' OR reviews.member_id NOT IN (SELECT id FROM members WHERE org_id = ? AND status <> 'active'))
) AS completion`

const participantColumns = `members.id AS member_id, members.display_name, members.team, members.status <> 'active' AS is_deactivated,
	self_reviews.id AS self_review_id, self_reviews.status AS self_status,
	reviews.id AS manager_review_id, reviews.status AS manager_status, reviews.reviewer_id, reviewers.display_name AS reviewer_name`

// Cycle is a review cycle with its completion, as one actor sees it.
type Cycle struct {
	model.ReviewCycle
	ParticipantCount      int
	SelfSubmittedCount    int
	ManagerReviewCount    int
	ManagerSubmittedCount int
}

// Participant is one member's completion in a cycle. The fields of the manager review are nil
// when there is none, and when it is an unshared review of the actor.
type Participant struct {
	MemberID        uuid.UUID
	DisplayName     string
	Team            *string
	IsDeactivated   bool
	SelfReviewID    uuid.UUID
	SelfStatus      model.ReviewStatus
	ManagerReviewID *uuid.UUID
	ManagerStatus   *model.ReviewStatus
	ReviewerID      *uuid.UUID
	ReviewerName    *string
}

// ParticipantFilter narrows a list of participants. A zero field matches all.
type ParticipantFilter struct {
	Search       string
	IsIncomplete bool
}

// ListCycles returns the organization's cycles, latest period first.
func (s *Service) ListCycles(ctx context.Context, actor auth.Actor, page database.PageRequest) (database.Page[Cycle], error) {
	if err := actor.RequireHR(); err != nil {
		return database.Page[Cycle]{}, err
	}
	return database.FetchPage(selectCycles(s.db.WithContext(ctx), actor), page,
		database.Descending("review_cycles.period_end", func(cycle Cycle) civil.Date { return cycle.PeriodEnd }),
		database.Descending("review_cycles.id", func(cycle Cycle) uuid.UUID { return cycle.ID }),
	)
}

// GetCycle returns a cycle to HR.
func (s *Service) GetCycle(ctx context.Context, actor auth.Actor, cycleID uuid.UUID) (Cycle, error) {
	return loadCycle(s.db.WithContext(ctx), actor, cycleID)
}

// ListParticipants returns the status of each participant's reviews, by name. It holds no score or text.
func (s *Service) ListParticipants(
	ctx context.Context, actor auth.Actor, cycleID uuid.UUID, filter ParticipantFilter, page database.PageRequest,
) (database.Page[Participant], error) {
	db := s.db.WithContext(ctx)
	if _, err := fetchCycle(db, actor, cycleID); err != nil {
		return database.Page[Participant]{}, err
	}
	query := db.Table("members").Select(participantColumns).
		Joins("JOIN reviews AS self_reviews ON self_reviews.cycle_id = ? AND self_reviews.member_id = members.id AND self_reviews.kind = 'self'", cycleID).
		Joins("LEFT JOIN reviews ON reviews.cycle_id = ? AND reviews.member_id = members.id AND reviews.kind = 'manager' AND ?", cycleID, buildIsTrackable(actor)).
		Joins("LEFT JOIN members AS reviewers ON reviewers.id = reviews.reviewer_id").
		Where("members.org_id = ?", actor.OrgID)
	if filter.Search != "" {
		query = query.Where("fold_text(members.display_name) LIKE (SELECT fold_text(?))", database.ContainsPattern(filter.Search))
	}
	if filter.IsIncomplete {
		query = query.Where("members.status = 'active' AND 'draft' IN (self_reviews.status, reviews.status)")
	}
	return database.FetchPage(query, page,
		database.Ascending("members.display_name", func(participant Participant) string { return participant.DisplayName }),
		database.Ascending("members.id", func(participant Participant) uuid.UUID { return participant.MemberID }),
	)
}

func selectCycles(db *gorm.DB, actor auth.Actor) *gorm.DB {
	return queryReadableCycles(db, actor).Joins(completionJoin, buildIsTrackable(actor), actor.OrgID).Select("review_cycles.*, completion.*")
}

func loadCycle(db *gorm.DB, actor auth.Actor, cycleID uuid.UUID) (Cycle, error) {
	return database.FetchOne[Cycle](selectCycles(db, actor).Where("review_cycles.id = ?", cycleID), cycleResource)
}

func fetchCycle(db *gorm.DB, actor auth.Actor, cycleID uuid.UUID) (model.ReviewCycle, error) {
	return database.FetchOne[model.ReviewCycle](queryReadableCycles(db, actor).Where("review_cycles.id = ?", cycleID), cycleResource)
}
