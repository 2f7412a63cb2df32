package automation

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/model"
	"crewline/internal/notification"
)

// RunLeaveApproved runs the leaveApproved rules. Their notifications give the person and the dates, which every member may read.
func RunLeaveApproved(tx *gorm.DB, actor auth.Actor, request model.LeaveRequest) error {
	rules, err := loadEnabledRules(tx, actor, model.TriggerLeaveApproved)
	if err != nil || len(rules) == 0 {
		return err
	}
	readerIDs, err := listNotifiedReaders(tx, rules, request)
	if err != nil {
		return err
	}
	toReaders := notification.Message{
		Type:          "memberAway",
		Category:      model.NotificationCategoryPeople,
		SubjectType:   model.SubjectTypeLeave,
		SubjectID:     request.ID,
		Params:        i18n.Params{"startDate": request.StartDate, "endDate": request.EndDate},
		AboutMemberID: request.MemberID,
		RecipientIDs:  readerIDs,
		ExcludedIDs:   []uuid.UUID{request.MemberID},
	}
	if !rules.notifies(targetProjectOwner) {
		return notification.Send(tx, actor, toReaders)
	}

	// Owning a project gives no right to the request, so this notification opens the member's profile.
	toProjectOwners := toReaders
	toProjectOwners.SubjectType, toProjectOwners.SubjectID = model.SubjectTypeMember, request.MemberID
	toProjectOwners.ExcludedIDs = slices.Concat(toReaders.ExcludedIDs, readerIDs)
	if toProjectOwners.RecipientIDs, err = listActiveProjectOwners(tx, request.MemberID); err != nil {
		return err
	}
	return notification.Send(tx, actor, toReaders, toProjectOwners)
}

// listNotifiedReaders returns the recipients who may read request: the member's manager and HR.
func listNotifiedReaders(tx *gorm.DB, rules ruleSet, request model.LeaveRequest) ([]uuid.UUID, error) {
	member, err := database.FetchMember(tx, request.OrgID, request.MemberID)
	if err != nil {
		return nil, err
	}
	managerIDs := rules.selectIDs(targetManager, member.ManagerID)
	if !rules.notifies(targetHR) {
		return managerIDs, nil
	}
	hrIDs, err := notification.ListHRIDs(tx, request.OrgID)
	return slices.Concat(managerIDs, hrIDs), err
}

func listActiveProjectOwners(tx *gorm.DB, memberID uuid.UUID) ([]uuid.UUID, error) {
	var ownerIDs []uuid.UUID
	err := tx.Model(&model.Project{}).
		Where("status = ? AND id IN (SELECT project_id FROM project_members WHERE member_id = ?)", model.ProjectStatusActive, memberID).
		Distinct().Pluck("owner_id", &ownerIDs).Error
	return ownerIDs, err
}
