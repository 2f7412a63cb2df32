package approval

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

var (
	requestTypes = []model.SubjectType{model.SubjectTypeLeave, model.SubjectTypeExpense, model.SubjectTypeTimesheet}
	defaultSteps = []model.WorkflowStep{model.WorkflowStepDirectManager}
)

// ListWorkflows returns the workflow of each request type.
func (s *Service) ListWorkflows(ctx context.Context, actor auth.Actor) ([]model.Workflow, error) {
	if err := actor.RequireHR(); err != nil {
		return nil, err
	}
	workflowsByType, err := loadWorkflows(s.db.WithContext(ctx), actor.OrgID)
	workflows := make([]model.Workflow, len(requestTypes))
	for index, subjectType := range requestTypes {
		workflows[index] = workflowsByType[subjectType]
	}
	return workflows, err
}

// UpdateWorkflow sets the steps for new requests. Requests in progress keep the steps that they started with.
func (s *Service) UpdateWorkflow(ctx context.Context, actor auth.Actor, subjectType model.SubjectType, steps []model.WorkflowStep) (model.Workflow, error) {
	if err := actor.RequireHR(); err != nil {
		return model.Workflow{}, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (model.Workflow, error) {
		previous, err := lockWorkflow(tx, actor.OrgID, subjectType)
		if err != nil || slices.Equal(previous.Steps, steps) {
			return previous, err
		}
		workflow := previous
		workflow.Steps = steps
		if err := tx.Select("steps").Updates(&workflow).Error; err != nil {
			return workflow, err
		}
		err = audit.Record(tx, actor, audit.Entry{
			Action:      audit.ActionWorkflowChanged,
			SubjectType: model.SubjectTypeWorkflow,
			SubjectID:   workflow.ID,
			Params:      audit.Params{"requestType": subjectType, "from": previous.Steps, "to": steps},
		})
		if err != nil {
			return workflow, err
		}
		// Every member's request form shows the route that follows from the workflow.
		event := live.Event{OrgID: actor.OrgID, SubjectType: model.SubjectTypeWorkflow, SubjectID: workflow.ID, Audience: live.Everyone()}
		return workflow, live.Publish(tx, event)
	})
}

// loadWorkflows returns the workflow of every request type. A type without a row has the default one.
func loadWorkflows(db *gorm.DB, orgID uuid.UUID) (map[model.SubjectType]model.Workflow, error) {
	var stored []model.Workflow
	err := db.Where("org_id = ?", orgID).Find(&stored).Error
	workflowsByType := map[model.SubjectType]model.Workflow{}
	for _, subjectType := range requestTypes {
		workflowsByType[subjectType] = newDefaultWorkflow(orgID, subjectType)
	}
	for _, workflow := range stored {
		workflowsByType[workflow.SubjectType] = workflow
	}
	return workflowsByType, err
}

// newDefaultWorkflow derives the id from orgID and subjectType, so that it is the same before and after the row is stored.
func newDefaultWorkflow(orgID uuid.UUID, subjectType model.SubjectType) model.Workflow {
	return model.Workflow{ID: uuid.NewSHA1(orgID, []byte(subjectType)), OrgID: orgID, SubjectType: subjectType, Steps: defaultSteps}
}

// lockWorkflow stores the default workflow if there is no row yet, so that there is one to lock.
func lockWorkflow(tx *gorm.DB, orgID uuid.UUID, subjectType model.SubjectType) (model.Workflow, error) {
	workflow := newDefaultWorkflow(orgID, subjectType)
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&workflow).Error; err != nil {
		return workflow, err
	}
	query := tx.Scopes(database.ForUpdate).Where("org_id = ? AND subject_type = ?", orgID, subjectType)
	return database.FetchOne[model.Workflow](query, "workflow")
}
