package expense

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/approval"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

// projectOwners maps a project's id to its owner's. It omits owners whose role does not let them read its claims.
type projectOwners map[uuid.UUID]uuid.UUID

func loadProjectOwners(db *gorm.DB, expenses ...model.Expense) (projectOwners, error) {
	projectIDs := make(database.UUIDArray, len(expenses))
	for index, expense := range expenses {
		projectIDs[index] = expense.ProjectID
	}
	var projects []model.Project
	err := db.Select("projects.id, projects.owner_id").
		Joins("JOIN members ON members.id = projects.owner_id AND members.role <> 'employee'").
		Where("projects.id = ANY(?)", projectIDs).Find(&projects).Error
	owners := projectOwners{}
	for _, project := range projects {
		owners[project.ID] = project.OwnerID
	}
	return owners, err
}

// newEvent addresses a change of expense to readers and to the owner of its project.
func (owners projectOwners) newEvent(eventType live.Type, expense model.Expense, readers live.Audience) live.Event {
	if ownerID, isReader := owners[expense.ProjectID]; isReader {
		readers = readers.WithMembers(ownerID)
	}
	return live.Event{OrgID: expense.OrgID, Type: eventType, SubjectType: model.SubjectTypeExpense, SubjectID: expense.ID, Audience: readers}
}

func publishExpense(tx *gorm.DB, eventType live.Type, expense model.Expense) error {
	readers, err := approval.LoadReaders(tx, expense.MemberID, expense.ID)
	if err != nil {
		return err
	}
	owners, err := loadProjectOwners(tx, expense)
	if err != nil {
		return err
	}
	return live.Publish(tx, owners.newEvent(eventType, expense, readers))
}
