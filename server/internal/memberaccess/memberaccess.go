// Package memberaccess applies the right to read a member's personnel records, for the features that hold such records.
package memberaccess

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// FetchReadableMember returns a member whose records the actor may read, or a not-found error.
func FetchReadableMember(db *gorm.DB, actor auth.Actor, memberID uuid.UUID) (model.Member, error) {
	member, err := database.FetchMember(db, actor.OrgID, memberID)
	if err == nil && !actor.CanReadRecordsOf(member) {
		return model.Member{}, apperror.NotFound("member")
	}
	return member, err
}
