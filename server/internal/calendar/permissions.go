package calendar

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/memberaccess"
)

// requireReadableSchedules lets everyone read the organization's schedules (memberID nil),
// and a member's only that member, their manager and HR.
func requireReadableSchedules(db *gorm.DB, actor auth.Actor, memberID *uuid.UUID) error {
	if memberID == nil {
		return nil
	}
	_, err := memberaccess.FetchReadableMember(db, actor, *memberID)
	return err
}
