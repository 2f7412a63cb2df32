package account

import (
	"context"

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

func loadProfile(db *gorm.DB, actor auth.Actor) (Profile, error) {
	user, err := fetchOwnUser(db, actor)
	if err != nil || !actor.HasOrganization() {
		return Profile{User: user}, err
	}
	ownMember, err := member.Load(db, actor, actor.MemberID)
	if err != nil {
		return Profile{}, err
	}
	organization, err := loadOrganization(db, actor)
	if err != nil {
		return Profile{}, err
	}
	hasDirectReports, err := database.Exists(db.Model(&model.Member{}).
		Where("manager_id = ? AND status <> ?", actor.MemberID, model.MemberStatusDeactivated))
	return Profile{User: user, Member: &ownMember, Organization: &organization, HasDirectReports: hasDirectReports}, err
}
