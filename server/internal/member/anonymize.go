package member

import (
	"gorm.io/gorm"

	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/i18n"
	"crewline/internal/notification"
)

// Anonymize deactivates the actor and erases the name and contact data of their member, whose records stay.
func Anonymize(tx *gorm.DB, actor auth.Actor) error {
	member, err := lockForChange(tx, actor, actor.MemberID)
	if err != nil {
		return err
	}
	if err := deactivateMember(tx, actor, member); err != nil {
		return err
	}
	err = updateMember(tx, actor, member.ID, map[string]any{
		"user_id":       nil,
		"display_name":  i18n.Translate(actor.Language, "member.anonymizedName", nil),
		"email":         "",
		"anonymized_at": actor.Now,
	})
	if err != nil {
		return err
	}
	if err := notification.EraseMember(tx, actor.OrgID, member.ID); err != nil {
		return err
	}
	return audit.Record(tx, actor, newAuditEntry(audit.ActionMemberAnonymized, member.ID, nil))
}
