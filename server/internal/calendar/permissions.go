package calendar

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
)

// requireReadableSchedules lets everyone read the organization's schedules (memberID nil),
// and a member's only that member, their manager and HR.
func requireReadableSchedules(db *gorm.DB, actor auth.Actor, memberID *uuid.UUID) error {
	if memberID == nil {
		return nil
	}
	member, err := database.FetchMember(db, actor.OrgID, *memberID)
	if err != nil {
		return err
	}
	if !actor.CanReadRecordsOf(member) {
		return apperror.NotFound("member")
	}
	return nil
}
