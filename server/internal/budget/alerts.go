package budget

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/i18n"
	"crewline/internal/model"
	"crewline/internal/notification"
)

const (
	warningPercent = 80
	spentPercent   = 100
)

// CheckThresholds alerts the owner when a project's cost has reached 80% or 100% of its budget for the first time.
// Call it after the write that added cost. It locks the project, so that of two concurrent writes the later
// one sees the sum of both.
func CheckThresholds(tx *gorm.DB, actor auth.Actor, projectID uuid.UUID) error {
	var projects []model.Project
	err := tx.Scopes(database.ForUpdate).
		Where("id = ? AND org_id = ? AND budget IS NOT NULL", projectID, actor.OrgID).
		Where("NOT EXISTS (SELECT FROM budget_alerts WHERE project_id = ? AND threshold_percent = ?)", projectID, spentPercent).
		Find(&projects).Error
	if err != nil || len(projects) == 0 {
		return err
	}
	usage, err := LoadUsage(tx, projects[0], actor.Currency)
	if err != nil {
		return err
	}
	return sendAlert(tx, actor, projects[0], *usage.GetUsedPercent())
}

// ApplyChange handles a new budget or rate of a locked project. Thresholds that the cost no longer
// reaches can alert again, and newly reached ones alert now.
func ApplyChange(tx *gorm.DB, actor auth.Actor, previous, project model.Project) error {
	if model.IsSameDecimal(previous.Budget, project.Budget) && model.IsSameDecimal(previous.HourlyRate, project.HourlyRate) {
		return nil
	}
	usedPercent := 0
	if project.Budget != nil {
		usage, err := LoadUsage(tx, project, actor.Currency)
		if err != nil {
			return err
		}
		usedPercent = *usage.GetUsedPercent()
	}
	err := tx.Where("project_id = ? AND threshold_percent > ?", project.ID, usedPercent).Delete(&model.BudgetAlert{}).Error
	if err != nil {
		return err
	}
	return sendAlert(tx, actor, project, usedPercent)
}

// sendAlert records the reached thresholds. A cost that passes both at once sends only the higher alert.
func sendAlert(tx *gorm.DB, actor auth.Actor, project model.Project, usedPercent int) error {
	if usedPercent < warningPercent {
		return nil
	}
	messageType := "budgetWarning"
	alerts := []model.BudgetAlert{{ProjectID: project.ID, ThresholdPercent: warningPercent}}
	if usedPercent >= spentPercent {
		messageType = "budgetSpent"
		alerts = append(alerts, model.BudgetAlert{ProjectID: project.ID, ThresholdPercent: spentPercent})
	}
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&alerts)
	if insertion.Error != nil || insertion.RowsAffected == 0 {
		return insertion.Error
	}
	owner, err := database.FetchMember(tx, project.OrgID, project.OwnerID)
	// An owner who was demoted to employee may no longer see the budget.
	if err != nil || owner.Role == model.RoleEmployee {
		return err
	}
	// The alert comes from the system, so it also reaches an owner whose own entry crossed the threshold.
	actor.MemberID = uuid.Nil
	return notification.Send(tx, actor, notification.Message{
		Type:         messageType,
		Category:     model.NotificationCategoryProjects,
		SubjectType:  model.SubjectTypeProject,
		SubjectID:    project.ID,
		Params:       i18n.Params{"projectName": project.Name, "percent": usedPercent},
		RecipientIDs: []uuid.UUID{project.OwnerID},
	})
}
