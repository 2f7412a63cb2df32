package member

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/automation"
	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/model"
	"crewline/internal/notification"
)

const oneMemberPerUserConstraint = "members_user_id_key"

// CreateFirstOwner makes user the owner of the system actor's new organization.
func CreateFirstOwner(tx *gorm.DB, systemActor auth.Actor, user model.User) error {
	err := tx.Create(&model.Member{
		ID:          model.NewID(),
		OrgID:       systemActor.OrgID,
		UserID:      &user.ID,
		DisplayName: user.DisplayName,
		Email:       user.Email,
		Role:        model.RoleOwner,
		Status:      model.MemberStatusActive,
		HireDate:    systemActor.Today(),
		CreatedAt:   systemActor.Now,
		UpdatedAt:   systemActor.Now,
	}).Error
	if database.ViolatesConstraint(err, oneMemberPerUserConstraint) {
		return errAlreadyInOrganization
	}
	return err
}

// AcceptInvite makes the actor the member whom typedCode invites.
func (s *Service) AcceptInvite(ctx context.Context, actor auth.Actor, typedCode string) (Member, error) {
	if err := auth.CountGuess(s.db.WithContext(ctx), actor, "invite code of "+actor.UserID.String()); err != nil {
		return Member{}, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Member, error) {
		member, err := lockInviteByCode(tx, actor, auth.NormalizeCode(typedCode))
		if err != nil {
			return Member{}, err
		}
		joinedActor, err := loadJoinedActor(tx, actor, member)
		if err != nil {
			return Member{}, err
		}
		if err := activateInvitedMember(tx, joinedActor, member); err != nil {
			return Member{}, err
		}
		if err := notifyInviter(tx, joinedActor, member); err != nil {
			return Member{}, err
		}
		if err := approval.Reroute(tx, joinedActor, member.ID); err != nil {
			return Member{}, err
		}
		// An import brings in existing staff, who are not new hires.
		if !member.IsImported {
			if err := automation.RunNewHireAdded(tx, joinedActor, member); err != nil {
				return Member{}, err
			}
		}
		return Load(tx, joinedActor, member.ID)
	})
}

func lockInviteByCode(tx *gorm.DB, actor auth.Actor, code string) (model.Member, error) {
	member, err := database.FetchOne[model.Member](tx.Scopes(database.ForUpdate).
		Where("invite_code = ? AND invite_expires_at > ? AND status = ?", code, actor.Now, model.MemberStatusInvited), "invitation")
	if apperror.HasKind(err, apperror.KindNotFound) {
		return model.Member{}, errInvalidInviteCode
	}
	return member, err
}

func activateInvitedMember(tx *gorm.DB, actor auth.Actor, member model.Member) error {
	changes := map[string]any{
		"user_id":           actor.UserID,
		"status":            model.MemberStatusActive,
		"invite_code":       nil,
		"invite_expires_at": nil,
	}
	if member.DisplayName == deriveDisplayName(member.Email) {
		changes["display_name"] = actor.DisplayName
	}
	err := updateMember(tx, actor, member.ID, changes)
	if database.ViolatesConstraint(err, oneMemberPerUserConstraint) {
		return errAlreadyInOrganization
	}
	return err
}

// notifyInviter names the account's email, which shows when a code reached the wrong person.
func notifyInviter(tx *gorm.DB, actor auth.Actor, member model.Member) error {
	if member.InviterID == nil {
		return nil
	}
	user, err := database.FetchOne[model.User](tx.Where("id = ?", actor.UserID), "user")
	if err != nil {
		return err
	}
	return notification.Send(tx, actor, notification.Message{
		Type:         "memberJoined",
		Category:     model.NotificationCategoryPeople,
		SubjectType:  model.SubjectTypeMember,
		SubjectID:    member.ID,
		Params:       i18n.Params{"email": user.Email},
		RecipientIDs: []uuid.UUID{*member.InviterID},
	})
}

// loadJoinedActor returns the actor as their next request will find them.
func loadJoinedActor(tx *gorm.DB, actor auth.Actor, member model.Member) (auth.Actor, error) {
	organization, err := database.FetchOrganization(tx, member.OrgID)
	if err != nil {
		return auth.Actor{}, err
	}
	joinedActor := auth.NewSystemActor(organization, actor.Now)
	joinedActor.UserID, joinedActor.SessionID, joinedActor.MemberID = actor.UserID, actor.SessionID, member.ID
	joinedActor.DisplayName, joinedActor.Role, joinedActor.Language = actor.DisplayName, member.Role, actor.Language
	return joinedActor, nil
}
