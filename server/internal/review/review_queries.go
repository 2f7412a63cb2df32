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

const reviewColumns = `reviews.id, reviews.org_id, reviews.cycle_id, reviews.member_id, reviews.reviewer_id, reviews.kind,
	reviews.scores, reviews.comments, reviews.status, reviews.submitted_at, reviews.updated_at,
	review_cycles.name AS cycle_name, review_cycles.status AS cycle_status, review_cycles.shared_at IS NOT NULL AS is_cycle_shared,
	review_cycles.period_start, review_cycles.period_end, review_cycles.criteria,
	subjects.display_name AS member_name, reviewers.display_name AS reviewer_name,
	reviews.reviewer_id = ? AND ` + isOpen + " AS can_edit"

// Review is a review with its cycle and names, as one actor sees it.
type Review struct {
	model.Review
	CycleName     string
	CycleStatus   model.CycleStatus
	IsCycleShared bool
	PeriodStart   civil.Date
	PeriodEnd     civil.Date
	Criteria      []string `gorm:"serializer:json"`
	MemberName    string
	ReviewerName  string
	CanEdit       bool
}

// Scope names a subset of the readable reviews. The scopes do not overlap.
type Scope string

// Values of Scope.
const (
	// ScopeOpen is what the actor has yet to write.
	ScopeOpen Scope = "open"
	// ScopeOwn is the other reviews of the actor.
	ScopeOwn Scope = "own"
	// ScopeTeam is the other reviews of the actor's direct reports and of the people whom the actor reviews.
	ScopeTeam Scope = "team"
)

// Filter narrows a list of reviews. A zero field matches all.
type Filter struct {
	Scope      Scope
	CycleID    *uuid.UUID
	MemberID   *uuid.UUID
	ReviewerID *uuid.UUID
}

// ListReviews returns the readable reviews by cycle, latest first, and then by the reviewed member's name.
func (s *Service) ListReviews(ctx context.Context, actor auth.Actor, filter Filter, page database.PageRequest) (database.Page[Review], error) {
	query := applyScope(selectReviews(s.db.WithContext(ctx), actor), actor, filter.Scope)
	if filter.CycleID != nil {
		query = query.Where("reviews.cycle_id = ?", *filter.CycleID)
	}
	if filter.MemberID != nil {
		query = query.Where("reviews.member_id = ?", *filter.MemberID)
	}
	if filter.ReviewerID != nil {
		query = query.Where("reviews.reviewer_id = ?", *filter.ReviewerID)
	}
	return database.FetchPage(query, page,
		database.Descending("review_cycles.period_end", func(review Review) civil.Date { return review.PeriodEnd }),
		database.Descending("review_cycles.id", func(review Review) uuid.UUID { return review.CycleID }),
		database.Ascending("subjects.display_name", func(review Review) string { return review.MemberName }),
		database.Ascending("reviews.id", func(review Review) uuid.UUID { return review.ID }),
	)
}

// GetReview returns a review that the actor may read.
func (s *Service) GetReview(ctx context.Context, actor auth.Actor, reviewID uuid.UUID) (Review, error) {
	return loadReview(s.db.WithContext(ctx), actor, reviewID)
}

// CountOpen returns how many reviews the actor has yet to submit.
func CountOpen(db *gorm.DB, actor auth.Actor) (int, error) {
	var count int64
	err := applyScope(queryReviews(db, actor), actor, ScopeOpen).Count(&count).Error
	return int(count), err
}

func applyScope(query *gorm.DB, actor auth.Actor, scope Scope) *gorm.DB {
	const isOpenForActor = "(reviews.reviewer_id = @actor AND " + isOpen + ")"
	arguments := map[string]any{"actor": actor.MemberID}
	switch {
	case scope == ScopeOpen:
		return query.Where(isOpenForActor, arguments)
	case scope == ScopeOwn:
		return query.Where("reviews.member_id = @actor AND NOT "+isOpenForActor, arguments)
	case scope == ScopeTeam:
		return query.Where(isOfTeam+" AND reviews.member_id <> @actor AND NOT "+isOpenForActor, arguments)
	case actor.IsHR():
		return query
	default:
		return query.Where(isOfTeam, arguments)
	}
}

func selectReviews(db *gorm.DB, actor auth.Actor) *gorm.DB {
	return queryReadableReviews(db, actor).
		Joins("JOIN members AS reviewers ON reviewers.id = reviews.reviewer_id").
		Select(reviewColumns, actor.MemberID)
}

func loadReview(db *gorm.DB, actor auth.Actor, reviewID uuid.UUID) (Review, error) {
	return database.FetchOne[Review](selectReviews(db, actor).Where("reviews.id = ?", reviewID), reviewResource)
}
