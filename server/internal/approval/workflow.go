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

// Workflow is the steps that new requests of SubjectType go through.
type Workflow struct {
	SubjectType model.SubjectType
	Steps       []model.WorkflowStep
}

// RoutePreview is who would decide a member's next request of SubjectType, in order.
type RoutePreview struct {
	SubjectType model.SubjectType
	Approvers   []Approver
}

// ListWorkflows returns the workflow of each request type.
func (s *Service) ListWorkflows(ctx context.Context, actor auth.Actor) ([]Workflow, error) {
	if err := actor.RequireHR(); err != nil {
		return nil, err
	}
	stepsByType, err := loadWorkflows(s.db.WithContext(ctx), actor.OrgID)
	workflows := make([]Workflow, len(requestTypes))
	for index, subjectType := range requestTypes {
		workflows[index] = Workflow{SubjectType: subjectType, Steps: stepsByType[subjectType]}
	}
	return workflows, err
}

// UpdateWorkflow sets the steps for new requests. Requests in progress keep the steps that they started with.
func (s *Service) UpdateWorkflow(ctx context.Context, actor auth.Actor, workflow Workflow) error {
	if err := actor.RequireHR(); err != nil {
		return err
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		stored, err := lockWorkflow(tx, actor.OrgID, workflow.SubjectType)
		if err != nil || slices.Equal(stored.Steps, workflow.Steps) {
			return err
		}
		if err := tx.Updates(&model.Workflow{ID: stored.ID, Steps: workflow.Steps}).Error; err != nil {
			return err
		}
		err = audit.Record(tx, actor, audit.Entry{
			Action:      audit.ActionWorkflowChanged,
			SubjectType: model.SubjectTypeWorkflow,
			SubjectID:   stored.ID,
			Params:      audit.Params{"requestType": workflow.SubjectType, "from": stored.Steps, "to": workflow.Steps},
		})
		if err != nil {
			return err
		}
		// Every member's request form shows the route that follows from the workflow.
		return live.Publish(tx, live.Event{OrgID: actor.OrgID, SubjectType: model.SubjectTypeWorkflow, SubjectID: stored.ID, Audience: live.Everyone()})
	})
}

// PreviewRoutes returns who would decide each type of request of the actor today.
func (s *Service) PreviewRoutes(ctx context.Context, actor auth.Actor) ([]RoutePreview, error) {
	db := s.db.WithContext(ctx)
	stepsByType, err := loadWorkflows(db, actor.OrgID)
	if err != nil {
		return nil, err
	}
	var allSteps []model.WorkflowStep
	for _, steps := range stepsByType {
		allSteps = append(allSteps, steps...)
	}
	members, err := loadDirectory(db, actor, []uuid.UUID{actor.MemberID}, allSteps)
	if err != nil {
		return nil, err
	}
	previews := make([]RoutePreview, len(requestTypes))
	for index, subjectType := range requestTypes {
		previews[index] = RoutePreview{SubjectType: subjectType, Approvers: members.previewApprovers(stepsByType[subjectType], actor.MemberID)}
	}
	return previews, nil
}

// loadWorkflows returns the steps of every request type. A type without a row has defaultSteps.
func loadWorkflows(db *gorm.DB, orgID uuid.UUID) (map[model.SubjectType][]model.WorkflowStep, error) {
	var stored []model.Workflow
	err := db.Where("org_id = ?", orgID).Find(&stored).Error
	stepsByType := map[model.SubjectType][]model.WorkflowStep{}
	for _, subjectType := range requestTypes {
		stepsByType[subjectType] = defaultSteps
	}
	for _, workflow := range stored {
		stepsByType[workflow.SubjectType] = workflow.Steps
	}
	return stepsByType, err
}

// lockWorkflow stores the default workflow if there is no row yet, so that there is one to lock.
func lockWorkflow(tx *gorm.DB, orgID uuid.UUID, subjectType model.SubjectType) (model.Workflow, error) {
	workflow := model.Workflow{ID: model.NewID(), OrgID: orgID, SubjectType: subjectType, Steps: defaultSteps}
	keepExisting := clause.OnConflict{Columns: []clause.Column{{Name: "org_id"}, {Name: "subject_type"}}, DoNothing: true}
	if err := tx.Clauses(keepExisting).Create(&workflow).Error; err != nil {
		return workflow, err
	}
	query := tx.Scopes(database.ForUpdate).Where("org_id = ? AND subject_type = ?", orgID, subjectType)
	return database.FetchOne[model.Workflow](query, "workflow")
}
