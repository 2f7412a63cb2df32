package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/model"
)

// FetchOrganization returns an organization, or a not-found error.
func FetchOrganization(db *gorm.DB, orgID uuid.UUID) (model.Organization, error) {
	return FetchOne[model.Organization](db.Where("id = ?", orgID), "organization")
}

// LockOrganization serializes the writes that may lock several members, which lock them in different orders.
// Take it before any member's row lock.
func LockOrganization(tx *gorm.DB, orgID uuid.UUID) error {
	_, err := FetchOrganization(tx.Scopes(ForUpdate), orgID)
	return err
}

// FetchMember returns a member of the organization in any status, or a not-found error.
func FetchMember(db *gorm.DB, orgID, memberID uuid.UUID) (model.Member, error) {
	return FetchOne[model.Member](db.Where("org_id = ? AND id = ?", orgID, memberID), "member")
}

// LockMember is FetchMember with a row lock. It serializes the rules that span several
// of one member's rows, such as a leave balance or a day's total time.
func LockMember(tx *gorm.DB, orgID, memberID uuid.UUID) (model.Member, error) {
	return FetchMember(tx.Scopes(ForUpdate), orgID, memberID)
}
