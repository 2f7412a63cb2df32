package notification

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/model"
)

// addressee is a member whom a message names. Email is the account's address, which
// the member chose, rather than the one that was invited.
type addressee struct {
	ID              uuid.UUID
	DisplayName     string
	Role            model.Role
	Status          model.MemberStatus
	Email           string
	Language        model.Language
	MutedCategories []model.NotificationCategory `gorm:"serializer:json"`
}

func (a addressee) hasMuted(category model.NotificationCategory) bool {
	return slices.Contains(a.MutedCategories, category)
}

// addresseeIndex holds the members that a batch of messages names.
type addresseeIndex struct {
	byID      map[uuid.UUID]addressee
	idsByRole map[model.Role][]uuid.UUID
}

func loadAddressees(tx *gorm.DB, actor auth.Actor, messages []Message) (addresseeIndex, error) {
	var memberIDs database.UUIDArray
	var roles []model.Role
	for _, message := range messages {
		memberIDs = append(memberIDs, message.RecipientIDs...)
		memberIDs = append(memberIDs, message.AboutMemberID)
		roles = append(roles, message.RecipientRoles...)
	}
	memberIDs = slices.DeleteFunc(memberIDs, func(id uuid.UUID) bool { return id == uuid.Nil })
	namesOnlyActor := !slices.ContainsFunc(memberIDs, func(id uuid.UUID) bool { return id != actor.MemberID })
	if namesOnlyActor && len(roles) == 0 {
		return addresseeIndex{}, nil
	}

	isNamed := gorm.Expr("members.id = ANY(?)", memberIDs)
	if len(roles) > 0 {
		slices.Sort(roles)
		isNamed = gorm.Expr("(? OR members.role IN ?)", isNamed, slices.Compact(roles))
	}
	var addressees []addressee
	err := tx.Table("members").
		Select(`members.id, members.display_name, members.role, members.status, users.email, users.language,
			(SELECT json_agg(category) FROM muted_categories WHERE member_id = members.id) AS muted_categories`).
		Joins("LEFT JOIN users ON users.id = members.user_id").
		Where("members.org_id = ? AND ?", actor.OrgID, isNamed).
		Find(&addressees).Error

	members := addresseeIndex{byID: map[uuid.UUID]addressee{}, idsByRole: map[model.Role][]uuid.UUID{}}
	for _, member := range addressees {
		members.byID[member.ID] = member
		members.idsByRole[member.Role] = append(members.idsByRole[member.Role], member.ID)
	}
	return members, err
}

// listRecipients returns each active recipient of message once, leaving out actorID.
func (index addresseeIndex) listRecipients(message Message, actorID uuid.UUID) []addressee {
	candidateIDs := slices.Clone(message.RecipientIDs)
	for _, role := range message.RecipientRoles {
		candidateIDs = append(candidateIDs, index.idsByRole[role]...)
	}
	isSkipped := map[uuid.UUID]bool{actorID: true}
	for _, memberID := range message.ExcludedIDs {
		isSkipped[memberID] = true
	}
	var recipients []addressee
	for _, memberID := range candidateIDs {
		if member := index.byID[memberID]; member.Status == model.MemberStatusActive && !isSkipped[memberID] {
			recipients = append(recipients, member)
			isSkipped[memberID] = true
		}
	}
	return recipients
}

// ListHRIDs returns the active members who hold HR's rights, for a sender that treats recipients one by one.
func ListHRIDs(tx *gorm.DB, orgID uuid.UUID) ([]uuid.UUID, error) {
	var memberIDs []uuid.UUID
	err := tx.Model(&model.Member{}).
		Where("org_id = ? AND role IN ? AND status = ?", orgID, HRRoles, model.MemberStatusActive).Pluck("id", &memberIDs).Error
	return memberIDs, err
}
