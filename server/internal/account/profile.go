package account

import (
	"context"
	"strings"

	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/member"
	"crewline/internal/model"
)

// Profile is the actor's own account. Member and Organization are nil before they join one.
type Profile struct {
	User             model.User
	Member           *member.Member
	Organization     *Organization
	HasDirectReports bool
}

// GetProfile returns the actor's own account.
func (s *Service) GetProfile(ctx context.Context, actor auth.Actor) (Profile, error) {
	return loadProfile(s.db.WithContext(ctx), actor)
}

// UpdateProfile changes the actor's name and language.
func (s *Service) UpdateProfile(ctx context.Context, actor auth.Actor, displayName string, language model.Language) (Profile, error) {
	displayName = strings.TrimSpace(displayName)
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Profile, error) {
		if actor.HasOrganization() && displayName != actor.DisplayName {
			if err := member.Rename(tx, actor, displayName); err != nil {
				return Profile{}, err
			}
		}
		if err := tx.Model(&model.User{ID: actor.UserID}).Updates(model.User{DisplayName: displayName, Language: language}).Error; err != nil {
			return Profile{}, err
		}
		return loadProfile(tx, actor)
	})
}

func loadProfile(db *gorm.DB, actor auth.Actor) (Profile, error) {
	user, err := fetchOwnUser(db, actor)
	if err != nil || !actor.HasOrganization() {
		return Profile{User: user}, err
	}
	ownMember, err := member.Load(db, actor, actor.MemberID)
	if err != nil {
		return Profile{}, err
	}
	// HR can rename a member, and the profile form must start from the name that colleagues see.
	user.DisplayName = ownMember.DisplayName
	organization, err := loadOrganization(db, actor)
	if err != nil {
		return Profile{}, err
	}
	hasDirectReports, err := database.Exists(db.Model(&model.Member{}).
		Where("manager_id = ? AND status <> ?", actor.MemberID, model.MemberStatusDeactivated))
	return Profile{User: user, Member: &ownMember, Organization: &organization, HasDirectReports: hasDirectReports}, err
}
