package calendar

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// LockExclusive waits for every transaction that holds LockShared in the organization, and blocks
// new ones until tx ends. Take it before changing holidays or schedules, and before any member's row lock.
func LockExclusive(tx *gorm.DB, orgID uuid.UUID) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", formatLockKey(orgID)).Error
}

// LockShared keeps the organization's holidays and schedules unchanged until tx ends. Without it,
// a request could be charged by the old calendar and be missed by the recalculation for the new one.
func LockShared(tx *gorm.DB, orgID uuid.UUID) error {
	return tx.Exec("SELECT pg_advisory_xact_lock_shared(hashtextextended(?, 0))", formatLockKey(orgID)).Error
}

func formatLockKey(orgID uuid.UUID) string { return "calendar:" + orgID.String() }
