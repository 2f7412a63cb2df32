package approval

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/database"
)

// ReserveRequestID reports whether a client-generated id is free, and keeps it so until tx ends.
// Steps refer to their request by id alone, so a request that shared an id with one of
// another type would read, withdraw and delete that one's steps.
func ReserveRequestID(tx *gorm.DB, requestID uuid.UUID) (bool, error) {
	if err := database.LockClientID(tx, requestID); err != nil {
		return false, err
	}
	var isFree bool
	err := tx.Raw(`SELECT NOT EXISTS (
		SELECT FROM leave_requests WHERE id = @id
		UNION ALL SELECT FROM expenses WHERE id = @id
		UNION ALL SELECT FROM timesheets WHERE id = @id)`, map[string]any{"id": requestID}).Scan(&isFree).Error
	return isFree, err
}
