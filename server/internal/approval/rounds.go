package approval

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

// FirstStep is the number of the step at which a round starts.
const FirstStep = 1

// maxRoundCount keeps the steps of a request, which have no paging, short.
const maxRoundCount = 100

var errTooManyRounds = apperror.Refused("round_limit_reached", "the request has been submitted maxCount times").
	WithParams(apperror.Params{"maxCount": maxRoundCount})

// Request identifies a submitted leave request, expense claim or timesheet.
type Request struct {
	SubjectType model.SubjectType
	SubjectID   uuid.UUID
	RequesterID uuid.UUID
}

// Start opens a new round with the steps of today's workflow and notifies the first approvers.
// The caller has written and locked the request's row.
func Start(tx *gorm.DB, actor auth.Actor, request Request) error {
	workflows, err := loadWorkflows(tx, actor.OrgID)
	if err != nil {
		return err
	}
	var lastRound int
	err = tx.Model(&model.Approval{}).Select("coalesce(max(round), 0)").Where("subject_id = ?", request.SubjectID).Scan(&lastRound).Error
	if err != nil {
		return err
	}
	if lastRound >= maxRoundCount {
		return errTooManyRounds
	}
	return openStep(tx, actor, request, lastRound+1, workflows[request.SubjectType].Steps, FirstStep)
}

// Withdraw ends the pending step, if any, of each request. The caller has locked the requests' rows.
func Withdraw(tx *gorm.DB, actor auth.Actor, subjectIDs ...uuid.UUID) error {
	if len(subjectIDs) == 0 {
		return nil
	}
	var withdrawn []model.Approval
	err := tx.Model(&withdrawn).Clauses(clause.Returning{}).
		Where("org_id = ? AND subject_id = ANY(?) AND decision = 'pending'", actor.OrgID, database.UUIDArray(subjectIDs)).
		Updates(map[string]any{"decision": model.DecisionWithdrawn, "decided_at": actor.Now}).Error
	if err != nil {
		return err
	}
	events := make([]live.Event, len(withdrawn))
	for index, approval := range withdrawn {
		events[index] = newLiveEvent(approval, route{})
	}
	return live.Publish(tx, events...)
}

// DeleteHistory deletes the steps of a request that is being deleted.
func DeleteHistory(tx *gorm.DB, subjectID uuid.UUID) error {
	return tx.Where("subject_id = ?", subjectID).Delete(&model.Approval{}).Error
}

func openStep(tx *gorm.DB, actor auth.Actor, request Request, round int, roundSteps []model.WorkflowStep, step int) error {
	approval := model.Approval{
		ID:          model.NewID(),
		OrgID:       actor.OrgID,
		SubjectType: request.SubjectType,
		SubjectID:   request.SubjectID,
		RequesterID: request.RequesterID,
		Round:       round,
		RoundSteps:  roundSteps,
		Step:        step,
		Decision:    model.DecisionPending,
		CreatedAt:   actor.Now,
	}
	members, err := loadDirectoryFor(tx, actor, approval)
	if err != nil {
		return err
	}
	setRoute(&approval, members.resolveRoute(approval))
	if err := tx.Create(&approval).Error; err != nil {
		return err
	}
	return announceRoutes(tx, actor, routeChange{approval: approval})
}
