// Package live tells connected apps which records changed. Events cross replicas by LISTEN/NOTIFY.
package live

import (
	"cmp"
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/model"
)

const (
	channelName = "crewline_events"
	// maxMemberIDsPerPayload keeps a payload under PostgreSQL's limit of 8,000 bytes, at 39 bytes per id.
	maxMemberIDsPerPayload = 180
)

// Type says what happened to the subject of an event.
type Type string

// Values of Type.
const (
	TypeCreated Type = "created"
	TypeUpdated Type = "updated"
	TypeDeleted Type = "deleted"
)

// Event announces a change to one record. An empty Type means TypeUpdated.
type Event struct {
	OrgID       uuid.UUID
	Type        Type
	SubjectType model.SubjectType
	SubjectID   uuid.UUID
	Audience    Audience
}

// Message is what a socket receives. It holds ids only, and the app refetches the record.
type Message struct {
	Type        Type              `json:"type"`
	SubjectType model.SubjectType `json:"subjectType"`
	SubjectID   uuid.UUID         `json:"subjectId"`
}

// payload is one NOTIFY. Without a Message it asks the sockets of UserID or OrgID to reauthenticate.
type payload struct {
	OrgID    uuid.UUID `json:"orgId,omitzero"`
	UserID   uuid.UUID `json:"userId,omitzero"`
	Message  *Message  `json:"message,omitzero"`
	Audience Audience  `json:"audience,omitzero"`
}

// Publish delivers events to their audiences on every replica when tx commits.
func Publish(tx *gorm.DB, events ...Event) error {
	var payloads []payload
	for _, event := range events {
		message := Message{Type: cmp.Or(event.Type, TypeUpdated), SubjectType: event.SubjectType, SubjectID: event.SubjectID}
		for _, audience := range splitAudience(event.Audience) {
			payloads = append(payloads, payload{OrgID: event.OrgID, Message: &message, Audience: audience})
		}
	}
	return notifyReplicas(tx, payloads...)
}

// Reauthenticate makes every replica check the user's sockets again when tx commits.
func Reauthenticate(tx *gorm.DB, userID uuid.UUID) error {
	return notifyReplicas(tx, payload{UserID: userID})
}

// ReauthenticateOrganization is Reauthenticate for every member of the organization.
func ReauthenticateOrganization(tx *gorm.DB, orgID uuid.UUID) error {
	return notifyReplicas(tx, payload{OrgID: orgID})
}

// splitAudience returns audiences that each fit in one payload and together equal audience.
func splitAudience(audience Audience) []Audience {
	if len(audience.MemberIDs) <= maxMemberIDsPerPayload {
		return []Audience{audience}
	}
	remainingIDs := audience.MemberIDs[maxMemberIDsPerPayload:]
	audience.MemberIDs = audience.MemberIDs[:maxMemberIDsPerPayload]
	audiences := []Audience{audience}
	for memberIDs := range slices.Chunk(remainingIDs, maxMemberIDsPerPayload) {
		audiences = append(audiences, Members(memberIDs...))
	}
	return audiences
}

func notifyReplicas(tx *gorm.DB, payloads ...payload) error {
	if len(payloads) == 0 {
		return nil
	}
	encoded, err := json.Marshal(payloads)
	if err != nil {
		return err
	}
	return tx.Exec("SELECT pg_notify(?, value::text) FROM json_array_elements(?::json)", channelName, string(encoded)).Error
}
