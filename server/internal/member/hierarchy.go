package member

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

const managerChainQuery = `
	WITH RECURSIVE chain AS (
		SELECT id, manager_id FROM members WHERE id = ?
		UNION
		SELECT members.id, members.manager_id FROM members JOIN chain ON members.id = chain.manager_id
	)
	SELECT EXISTS (SELECT FROM chain WHERE id = ?)`

// LockHierarchy serializes an organization's changes of role, manager and status until the transaction ends.
// The last-owner and no-cycle rules span several members, so row locks on them are not sufficient.
// Take it before any member's row lock.
func LockHierarchy(tx *gorm.DB, orgID uuid.UUID) error {
	return database.LockOrganization(tx, orgID)
}

// lockForChange locks the hierarchy and then the member.
func lockForChange(tx *gorm.DB, actor auth.Actor, memberID uuid.UUID) (model.Member, error) {
	if err := LockHierarchy(tx, actor.OrgID); err != nil {
		return model.Member{}, err
	}
	return database.LockMember(tx, actor.OrgID, memberID)
}

// checkManager checks that member.ManagerID may manage member.
func checkManager(tx *gorm.DB, member model.Member) error {
	if member.ManagerID == nil {
		return nil
	}
	manager, err := database.FetchMember(tx, member.OrgID, *member.ManagerID)
	if err != nil {
		return err
	}
	if manager.Status == model.MemberStatusDeactivated {
		return errManagerDeactivated
	}
	var isCycle bool
	if err := tx.Raw(managerChainQuery, manager.ID, member.ID).Scan(&isCycle).Error; err != nil {
		return err
	}
	if isCycle {
		return errManagerCycle
	}
	return nil
}

// checkNotLastOwner checks that the organization keeps an active owner without member.
func checkNotLastOwner(tx *gorm.DB, member model.Member) error {
	if member.Role != model.RoleOwner || member.Status != model.MemberStatusActive {
		return nil
	}
	hasOtherOwner, err := database.Exists(tx.Model(&model.Member{}).
		Where("org_id = ? AND role = ? AND status = ? AND id <> ?", member.OrgID, model.RoleOwner, model.MemberStatusActive, member.ID))
	if err == nil && !hasOtherOwner {
		return errLastOwner
	}
	return err
}
