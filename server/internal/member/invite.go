package member

import (
	"cmp"
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/mailaddress"
	"crewline/internal/model"
)

const (
	inviteLifetime       = 14 * 24 * time.Hour
	maxDisplayNameLength = 80
)

// InviteInput describes a person to invite. Only Email is required.
type InviteInput struct {
	Email       string
	DisplayName string
	Role        model.Role
	ManagerID   *uuid.UUID
	Team        string
	HireDate    *civil.Date
}

// NewInvitedMember returns the row of a person who has no invite code yet, with the defaults applied.
func NewInvitedMember(actor auth.Actor, input InviteInput) model.Member {
	email := mailaddress.Normalize(input.Email)
	member := model.Member{
		ID:          model.NewID(),
		OrgID:       actor.OrgID,
		DisplayName: cmp.Or(strings.TrimSpace(input.DisplayName), deriveDisplayName(email)),
		Email:       email,
		Role:        cmp.Or(input.Role, model.RoleEmployee),
		Status:      model.MemberStatusInvited,
		ManagerID:   input.ManagerID,
		Team:        normalizeTeam(input.Team),
		HireDate:    actor.Today(),
		InviterID:   &actor.MemberID,
		CreatedAt:   actor.Now,
		UpdatedAt:   actor.Now,
	}
	if input.HireDate != nil {
		member.HireDate = *input.HireDate
	}
	return member
}

// CreateInvite adds an invited member and emails them their code.
func (s *Service) CreateInvite(ctx context.Context, actor auth.Actor, input InviteInput) (Member, error) {
	member := NewInvitedMember(actor, input)
	if err := RequireRightsOver(actor, member.Role); err != nil {
		return Member{}, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Member, error) {
		if err := checkManager(tx, member); err != nil {
			return Member{}, err
		}
		err := tx.Create(&member).Error
		if database.ViolatesConstraint(err, "members_unique_email") {
			return Member{}, errEmailInUse
		}
		if err != nil {
			return Member{}, err
		}
		if err := sendInvites(tx, actor, member); err != nil {
			return Member{}, err
		}
		return Load(tx, actor, member.ID)
	})
}

// sendInvites gives each member a new code, which replaces any earlier one.
func sendInvites(tx *gorm.DB, actor auth.Actor, members ...model.Member) error {
	memberIDs, codes := make(database.UUIDArray, len(members)), make([]string, len(members))
	for index, member := range members {
		memberIDs[index], codes[index] = member.ID, auth.GenerateCode()
	}
	return tx.Exec(`
		UPDATE members SET invite_code = invite.code, invite_sent_at = ?, invite_expires_at = ?, inviter_id = ?
		FROM unnest(?::uuid[], string_to_array(?, ',')) AS invite (member_id, code)
		WHERE members.id = invite.member_id`,
		actor.Now, actor.Now.Add(inviteLifetime), actor.MemberID, memberIDs, strings.Join(codes, ",")).Error
}

// deriveDisplayName stands in for the name of an invited person until their account supplies one.
func deriveDisplayName(email string) string {
	localPart, _, _ := strings.Cut(email, "@")
	characters := []rune(localPart)
	return string(characters[:min(len(characters), maxDisplayNameLength)])
}

func normalizeTeam(team string) *string {
	if team = strings.TrimSpace(team); team == "" {
		return nil
	}
	return &team
}
