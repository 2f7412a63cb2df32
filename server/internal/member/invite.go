package member

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/mailaddress"
	"crewline/internal/model"
)

const maxDisplayNameLength = 80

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
	if err := requireRightsOver(actor, member.Role); err != nil {
		return Member{}, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Member, error) {
		if err := LockHierarchy(tx, actor.OrgID); err != nil {
			return Member{}, err
		}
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
		if err := publishChange(tx, actor, member.ID, live.TypeCreated); err != nil {
			return Member{}, err
		}
		return Load(tx, actor, member.ID)
	})
}

// RevokeInvite deletes a member who has not joined, and with them their code.
func (s *Service) RevokeInvite(ctx context.Context, actor auth.Actor, memberID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		member, err := lockAdministeredMember(tx, actor, memberID)
		if err != nil {
			return err
		}
		if member.Status != model.MemberStatusInvited {
			return errInviteNotPending
		}
		err = tx.Delete(&member).Error
		if database.ViolatesForeignKey(err) {
			return errInviteHasRecords
		}
		if err != nil {
			return err
		}
		return publishChange(tx, actor, memberID, live.TypeDeleted)
	})
}

// deriveDisplayName returns the local part of email, which names an invited person until they join.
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
