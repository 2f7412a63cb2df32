package approval

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/model"
)

// Approve approves a pending step. The request moves to its next step, or is approved after the last.
func (s *Service) Approve(ctx context.Context, actor auth.Actor, approvalID uuid.UUID, comment string) (Approval, error) {
	return s.decide(ctx, actor, approvalID, model.DecisionApproved, comment)
}

// Reject rejects a pending step, which ends the round. It requires a comment.
func (s *Service) Reject(ctx context.Context, actor auth.Actor, approvalID uuid.UUID, comment string) (Approval, error) {
	return s.decide(ctx, actor, approvalID, model.DecisionRejected, comment)
}

func (s *Service) decide(ctx context.Context, actor auth.Actor, approvalID uuid.UUID, decision model.Decision, comment string) (Approval, error) {
	comment = strings.TrimSpace(comment)
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (Approval, error) {
		subject, pending, err := s.lockApproval(tx, actor, approvalID)
		if err != nil {
			return Approval{}, err
		}
		if err := requireDecider(tx, actor, pending); err != nil {
			return Approval{}, err
		}
		if decision == model.DecisionRejected && comment == "" {
			return Approval{}, apperror.InvalidField("comment", apperror.FieldRequired)
		}
		if err := storeDecision(tx, actor, pending, decision, comment); err != nil {
			return Approval{}, err
		}
		decided, err := fetchApproval(tx, approvalID)
		if err != nil {
			return Approval{}, err
		}
		return decided, applyDecision(tx, actor, subject, decided)
	})
}

// lockApproval locks the request before its step. Cancelling takes the same order, so the two cannot deadlock.
func (s *Service) lockApproval(tx *gorm.DB, actor auth.Actor, approvalID uuid.UUID) (Subject, model.Approval, error) {
	approval, err := database.FetchOne[model.Approval](selectApproval(tx, actor, approvalID), "approval")
	if err != nil {
		return nil, approval, err
	}
	subject, isRegistered := s.subjects[approval.SubjectType]
	if !isRegistered {
		return nil, approval, fmt.Errorf("subject type %q has no approval.Subject", approval.SubjectType)
	}
	if err := subject.Lock(tx, actor, approval.SubjectID); err != nil {
		return nil, approval, err
	}
	approval, err = database.FetchOne[model.Approval](selectApproval(tx, actor, approvalID).Scopes(database.ForUpdate), "approval")
	return subject, approval, err
}

func selectApproval(tx *gorm.DB, actor auth.Actor, approvalID uuid.UUID) *gorm.DB {
	return tx.Where("org_id = ? AND id = ?", actor.OrgID, approvalID)
}

func storeDecision(tx *gorm.DB, actor auth.Actor, pending model.Approval, decision model.Decision, comment string) error {
	// A holder of the step's role decides in their own right, even when a delegate could decide too.
	var delegatorID *uuid.UUID
	if getRoute(pending).approverID == actor.MemberID {
		delegatorID = pending.DelegatorID
	}
	err := tx.Model(&model.Approval{ID: pending.ID}).Updates(map[string]any{
		"decision":     decision,
		"approver_id":  actor.MemberID,
		"delegator_id": delegatorID,
		"comment":      gorm.Expr("nullif(?, '')", comment),
		"decided_at":   actor.Now,
	}).Error
	if err != nil {
		return err
	}
	action := audit.ActionStepApproved
	if decision == model.DecisionRejected {
		action = audit.ActionStepRejected
	}
	entry := newAuditEntry(action, pending)
	entry.Params["isSelfApproved"] = decision == model.DecisionApproved && pending.RequesterID == actor.MemberID
	if err := audit.Record(tx, actor, entry); err != nil {
		return err
	}
	return live.Publish(tx, newLiveEvent(pending, route{}))
}

func applyDecision(tx *gorm.DB, actor auth.Actor, subject Subject, decided Approval) error {
	if decided.Decision == model.DecisionApproved && decided.Step < len(decided.RoundSteps) {
		request := Request{SubjectType: decided.SubjectType, SubjectID: decided.SubjectID, RequesterID: decided.RequesterID}
		if err := openStep(tx, actor, request, decided.Round, decided.RoundSteps, decided.Step+1); err != nil {
			return err
		}
		return subject.Advance(tx, actor, decided.SubjectID, decided.Step+1)
	}
	endRound := subject.Approve
	if decided.Decision == model.DecisionRejected {
		endRound = subject.Reject
	}
	if err := endRound(tx, actor, decided.SubjectID); err != nil {
		return err
	}
	return notifyRequester(tx, actor, decided)
}

func newAuditEntry(action audit.Action, approval model.Approval) audit.Entry {
	return audit.Entry{
		Action:      action,
		MemberID:    approval.RequesterID,
		SubjectType: approval.SubjectType,
		SubjectID:   approval.SubjectID,
		Params:      audit.Params{"requestType": approval.SubjectType, "step": approval.Step},
	}
}
