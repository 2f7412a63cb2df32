package member

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/approval"
	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/live"
	"crewline/internal/model"
)

const importBatchSize = 1000

// ImportedChange is a member as an import leaves them. Previous is nil for a new member.
type ImportedChange struct {
	Previous *model.Member
	Current  model.Member
}

// ApplyImport writes changes that the caller has checked under LockHierarchy.
// New members get their invite code only when sendsInvites is set.
func ApplyImport(tx *gorm.DB, actor auth.Actor, changes []ImportedChange, sendsInvites bool) error {
	if len(changes) == 0 {
		return nil
	}
	var members, invitees []model.Member
	var auditEntries []audit.Entry
	for _, change := range changes {
		member := change.Current
		member.UpdatedAt = actor.Now
		if change.Previous == nil {
			member.IsImported = true
		} else {
			auditEntries = append(auditEntries, listAuditEntries(*change.Previous, member)...)
		}
		if (change.Previous == nil && sendsInvites) || (change.Previous != nil && needsNewInviteCode(*change.Previous, member)) {
			invitees = append(invitees, member)
		}
		members = append(members, member)
	}
	if err := upsertMembers(tx, members); err != nil {
		return err
	}
	if len(invitees) > 0 {
		if err := sendInvites(tx, actor, invitees...); err != nil {
			return err
		}
	}
	if err := applyImportedHierarchyChanges(tx, actor, auditEntries); err != nil {
		return err
	}
	return publishChange(tx, actor, members[0].ID, live.TypeUpdated)
}

func upsertMembers(tx *gorm.DB, members []model.Member) error {
	// A member's manager may be in a later batch.
	if err := tx.Exec("SET CONSTRAINTS members_manager_id_fkey DEFERRED").Error; err != nil {
		return err
	}
	onConflict := clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"display_name", "role", "team", "manager_id", "hire_date", "updated_at"}),
	}
	return tx.Clauses(onConflict).CreateInBatches(members, importBatchSize).Error
}

func applyImportedHierarchyChanges(tx *gorm.DB, actor auth.Actor, auditEntries []audit.Entry) error {
	if len(auditEntries) == 0 {
		return nil
	}
	if err := audit.Record(tx, actor, auditEntries...); err != nil {
		return err
	}
	if err := live.ReauthenticateOrganization(tx, actor.OrgID); err != nil {
		return err
	}
	return approval.Reroute(tx, actor)
}
