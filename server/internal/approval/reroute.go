package approval

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// updateBatchSize keeps a statement under PostgreSQL's limit of 65,535 parameters.
const updateBatchSize = 3000

// Reroute gives each pending step to whoever should decide it now. Call it after a change to the status,
// role, manager, delegate or current leave of memberIDs. Without ids it covers the whole organization.
func Reroute(tx *gorm.DB, actor auth.Actor, memberIDs ...uuid.UUID) error {
	query := selectPending(tx, actor.OrgID)
	if len(memberIDs) > 0 {
		query = whereRouteDependsOn(query, memberIDs)
	}
	changes, err := findRouteChanges(tx, actor, query)
	if err != nil || len(changes) == 0 {
		return err
	}
	changedIDs := make(database.UUIDArray, len(changes))
	for index, change := range changes {
		changedIDs[index] = change.approval.ID
	}
	// The caller may hold other approval rows, so waiting for a locked one could deadlock. A locked step
	// is being decided or moved, and the scheduler's next run corrects it if it is still pending.
	lockedQuery := selectPending(tx, actor.OrgID).Where("id = ANY(?)", changedIDs).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked})
	changes, err = findRouteChanges(tx, actor, lockedQuery)
	if err != nil {
		return err
	}
	return storeRouteChanges(tx, actor, changes...)
}

// RerouteOrganization is the scheduled job that follows leave as it starts and ends.
func RerouteOrganization(tx *gorm.DB, actor auth.Actor) error { return Reroute(tx, actor) }

func selectPending(db *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return db.Model(&model.Approval{}).Where("approvals.org_id = ? AND approvals.decision = 'pending'", orgID)
}

// whereRouteDependsOn keeps the steps that memberIDs can affect as requester, approver, manager or manager's
// delegate. A step of a role, an assignee or a sole owner can depend on any member, so it is always kept.
func whereRouteDependsOn(query *gorm.DB, memberIDs database.UUIDArray) *gorm.DB {
	return query.Where(`(requester_id = ANY(@memberIDs) OR approver_id = ANY(@memberIDs)
		OR requester_id = ANY(ARRAY(
			SELECT id FROM members
			WHERE manager_id = ANY(@memberIDs) OR manager_id = ANY(ARRAY(SELECT id FROM members WHERE delegate_id = ANY(@memberIDs)))
		))
		OR approver_role IS NOT NULL OR assignee_id IS NOT NULL OR approver_id = requester_id)`,
		map[string]any{"memberIDs": memberIDs})
}

func findRouteChanges(tx *gorm.DB, actor auth.Actor, pendingQuery *gorm.DB) ([]routeChange, error) {
	var approvals []model.Approval
	if err := pendingQuery.Find(&approvals).Error; err != nil || len(approvals) == 0 {
		return nil, err
	}
	members, err := loadDirectoryFor(tx, actor, approvals...)
	if err != nil {
		return nil, err
	}
	var changes []routeChange
	for _, approval := range approvals {
		if previous, current := getRoute(approval), members.resolveRoute(approval); current != previous {
			setRoute(&approval, current)
			changes = append(changes, routeChange{approval, previous})
		}
	}
	return changes, nil
}

// storeRouteChanges writes the routes of locked rows. An upsert is GORM's way to update many rows in one statement.
func storeRouteChanges(tx *gorm.DB, actor auth.Actor, changes ...routeChange) error {
	if len(changes) == 0 {
		return nil
	}
	rows := make([]model.Approval, len(changes))
	for index, change := range changes {
		rows[index] = change.approval
	}
	updateRoute := clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"approver_id", "approver_role", "delegator_id", "assignee_id", "is_unattended"}),
	}
	if err := tx.Clauses(updateRoute).CreateInBatches(rows, updateBatchSize).Error; err != nil {
		return err
	}
	return announceRoutes(tx, actor, changes...)
}
