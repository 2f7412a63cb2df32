package onboarding

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/auth"
)

// currentOwnerRole is the role that does a step today: HR takes the manager's steps while no active manager exists.
const currentOwnerRole = `CASE WHEN onboarding_items.owner_role = 'manager' AND managers.id IS NULL
	THEN 'hr' ELSE onboarding_items.owner_role END`

// queryReadableItems selects from the checklists of the actor and their direct reports, or from all for HR.
// It joins each step's new hire as members and their active manager as managers.
func queryReadableItems(db *gorm.DB, actor auth.Actor) *gorm.DB {
	query := db.Table("onboarding_items").
		Joins("JOIN members ON members.id = onboarding_items.member_id").
		Joins("LEFT JOIN members managers ON managers.id = members.manager_id AND managers.status = 'active'").
		Where("onboarding_items.org_id = ?", actor.OrgID)
	if actor.IsHR() {
		return query
	}
	return query.Where("onboarding_items.member_id = ANY (ARRAY(SELECT id FROM members WHERE id = ? OR manager_id = ?))",
		actor.MemberID, actor.MemberID)
}

// queryOwnedOpenItems selects the steps that wait for the actor.
func queryOwnedOpenItems(db *gorm.DB, actor auth.Actor) *gorm.DB {
	return queryReadableItems(db, actor).
		Where("onboarding_items.done_at IS NULL AND members.status <> 'deactivated'").
		Where(buildIsOwner(actor))
}

// buildIsOwner returns the SQL condition under which the actor owns a row of queryReadableItems.
func buildIsOwner(actor auth.Actor) clause.Expr {
	return gorm.Expr("CASE "+currentOwnerRole+" WHEN 'employee' THEN members.id = ? WHEN 'manager' THEN managers.id = ? ELSE ? END",
		actor.MemberID, actor.MemberID, actor.IsHR())
}
