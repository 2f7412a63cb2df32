package automation

import (
	"maps"

	"github.com/google/uuid"

	"crewline/internal/notification"
)

// namesMemberParam selects between a text that addresses the member concerned and one that names them.
const namesMemberParam = "namesMember"

// withMemberName returns a copy of message for recipients other than the member whom it concerns.
func withMemberName(message notification.Message, memberID uuid.UUID) notification.Message {
	message.AboutMemberID = memberID
	message.Params = maps.Clone(message.Params)
	message.Params[namesMemberParam] = true
	return message
}
