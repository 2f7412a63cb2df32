package projectaccess

import (
	"github.com/google/uuid"

	"crewline/internal/auth"
)

// HasOwnerRights reports whether the actor holds the owner's rights on a project of ownerID: its budget
// and rate, all of its time entries and expenses, and handing it over.
func HasOwnerRights(actor auth.Actor, ownerID uuid.UUID) bool {
	return actor.IsHR() || (actor.IsManagerOrAbove() && actor.MemberID == ownerID)
}
