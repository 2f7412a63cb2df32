package review

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/auth"
	"crewline/internal/model"
)

// isOfTeam matches the reviews of the actor, of their direct reports and of the people whom they review in any cycle.
// It lets an index narrow the rows before isReadable is evaluated.
const isOfTeam = `reviews.member_id IN (
	SELECT id FROM members WHERE id = @actor OR manager_id = @actor
	UNION
	SELECT member_id FROM reviews WHERE reviewer_id = @actor)`

// isReadable is the permission table. Only its author reads a draft.
const isReadable = `(reviews.reviewer_id = @actor OR (reviews.status <> 'draft' AND CASE
	WHEN reviews.member_id = @actor THEN reviews.status = 'shared'
	WHEN reviews.kind = 'manager' THEN @isHR
	ELSE @isHR OR subjects.manager_id = @actor OR EXISTS (
		SELECT FROM reviews AS written
		WHERE written.cycle_id = reviews.cycle_id AND written.member_id = reviews.member_id AND written.reviewer_id = @actor)
	END))`

// isOpen matches the reviews that still wait for their author.
const isOpen = "(reviews.status = 'draft' AND review_cycles.status = 'open' AND subjects.status = 'active')"

// queryReviews selects the organization's reviews, joined to review_cycles and to the reviewed members as subjects.
func queryReviews(db *gorm.DB, actor auth.Actor) *gorm.DB {
	return db.Table("reviews").
		Joins("JOIN review_cycles ON review_cycles.id = reviews.cycle_id").
		Joins("JOIN members AS subjects ON subjects.id = reviews.member_id").
		Where("review_cycles.org_id = ?", actor.OrgID)
}

func queryReadableReviews(db *gorm.DB, actor auth.Actor) *gorm.DB {
	return queryReviews(db, actor).Where(isReadable, map[string]any{"actor": actor.MemberID, "isHR": actor.IsHR()})
}

// queryReadableCycles selects no row unless the actor is HR.
func queryReadableCycles(db *gorm.DB, actor auth.Actor) *gorm.DB {
	return db.Model(&model.ReviewCycle{}).Where("review_cycles.org_id = ? AND ?", actor.OrgID, actor.IsHR())
}

// buildIsTrackable matches the rows of reviews whose status HR may follow: all but an unshared manager review of themselves.
func buildIsTrackable(actor auth.Actor) clause.Expr {
	return gorm.Expr("(reviews.kind = 'self' OR reviews.member_id <> ? OR reviews.status = 'shared')", actor.MemberID)
}
