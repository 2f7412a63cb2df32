package member

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/live"
	"crewline/internal/mail"
	"crewline/internal/model"
)

const inviteLifetime = 14 * 24 * time.Hour

const storeInviteCodesQuery = `
	UPDATE members SET invite_code = invite.code, invite_sent_at = ?, invite_expires_at = ?, inviter_id = ?
	FROM unnest(?::uuid[], string_to_array(?, ',')) AS invite (member_id, code)
	WHERE members.id = invite.member_id`

// ResendInvite emails a new code, which replaces the earlier one.
func (s *Service) ResendInvite(ctx context.Context, actor auth.Actor, memberID uuid.UUID) (Member, error) {
	return s.changeMember(ctx, actor, memberID, func(tx *gorm.DB, actor auth.Actor, member model.Member) error {
		if member.Status != model.MemberStatusInvited {
			return errInviteNotPending
		}
		if err := sendInvites(tx, actor, member); err != nil {
			return err
		}
		return publishChange(tx, actor, memberID, live.TypeUpdated)
	})
}

// CountUnsentInvites counts the imported people who have not been sent a code.
func (s *Service) CountUnsentInvites(ctx context.Context, actor auth.Actor) (int, error) {
	if err := actor.RequireHR(); err != nil {
		return 0, err
	}
	var count int64
	err := selectUnsentInvites(s.db.WithContext(ctx), actor).Count(&count).Error
	return int(count), err
}

// SendUnsentInvites sends those people their codes and returns how many there were.
func (s *Service) SendUnsentInvites(ctx context.Context, actor auth.Actor) (int, error) {
	if err := actor.RequireHR(); err != nil {
		return 0, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (int, error) {
		if err := LockHierarchy(tx, actor.OrgID); err != nil {
			return 0, err
		}
		var members []model.Member
		if err := selectUnsentInvites(tx, actor).Find(&members).Error; err != nil || len(members) == 0 {
			return 0, err
		}
		if err := sendInvites(tx, actor, members...); err != nil {
			return 0, err
		}
		// One event makes the apps refetch the whole directory.
		return len(members), publishChange(tx, actor, members[0].ID, live.TypeUpdated)
	})
}

func selectUnsentInvites(db *gorm.DB, actor auth.Actor) *gorm.DB {
	query := db.Model(&model.Member{}).Where("org_id = ? AND status = ? AND invite_sent_at IS NULL", actor.OrgID, model.MemberStatusInvited)
	if actor.IsOwner() {
		return query
	}
	return query.Where("role <> ?", model.RoleOwner)
}

// sendInvites gives each stored member a new code and emails it in the actor's language.
// The number of queries does not grow with the members.
func sendInvites(tx *gorm.DB, actor auth.Actor, members ...model.Member) error {
	organization, err := database.FetchOrganization(tx, actor.OrgID)
	if err != nil {
		return err
	}
	expiresAt := actor.Now.Add(inviteLifetime)
	memberIDs := make(database.UUIDArray, len(members))
	codes := make([]string, len(members))
	emails := make([]mail.Email, len(members))
	for index, member := range members {
		memberIDs[index], codes[index] = member.ID, auth.GenerateCode()
		emails[index] = mail.NewEmail(member.Email, actor.Language, "email.invite", i18n.Params{
			"inviterName":      actor.DisplayName,
			"organizationName": organization.Name,
			"code":             codes[index],
			"expiryDate":       civil.DateIn(expiresAt, actor.Location),
		})
	}
	if err := tx.Exec(storeInviteCodesQuery, actor.Now, expiresAt, actor.MemberID, memberIDs, strings.Join(codes, ",")).Error; err != nil {
		return err
	}
	return mail.Queue(tx, actor.Now, emails...)
}
