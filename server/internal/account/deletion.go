package account

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/live"
	"crewline/internal/mail"
	"crewline/internal/member"
	"crewline/internal/model"
)

// organizationDeletionTimeout replaces the request's timeout, which a large organization would exceed on every try.
const organizationDeletionTimeout = 30 * time.Minute

// organizationDeletions run in this order. The foreign keys that protect a member's or a project's
// history do not cascade, so their rows go first. The last statement cascades to everything else.
var organizationDeletions = []string{
	"DELETE FROM approvals WHERE requester_id IN (SELECT id FROM members WHERE org_id = ?)",
	"DELETE FROM time_entries WHERE member_id IN (SELECT id FROM members WHERE org_id = ?)",
	"DELETE FROM expenses WHERE org_id = ?",
	"DELETE FROM review_cycles WHERE org_id = ?",
	"DELETE FROM projects WHERE org_id = ?",
	"DELETE FROM organizations WHERE id = ?",
}

// DeleteAccount erases the actor's login. Their organization keeps an anonymized member.
func (s *Service) DeleteAccount(ctx context.Context, actor auth.Actor, password string) error {
	db := s.db.WithContext(ctx)
	user, err := confirmPassword(db, actor, password, "password")
	if err != nil {
		return err
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
		if actor.HasOrganization() {
			if err := member.Anonymize(tx, actor); err != nil {
				return err
			}
		}
		if err := mail.Discard(tx, user.Email); err != nil {
			return err
		}
		return tx.Delete(&model.User{ID: user.ID}).Error
	})
}

// DeleteOrganization deletes the actor's organization with all its records and files.
// The accounts of its members remain, with no organization.
func (s *Service) DeleteOrganization(ctx context.Context, actor auth.Actor, password string) error {
	if err := actor.RequireOwner(); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), organizationDeletionTimeout)
	defer cancel()
	db := s.db.WithContext(ctx)
	if _, err := confirmPassword(db, actor, password, "password"); err != nil {
		return err
	}
	if err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error { return deleteOrganizationRows(tx, actor.OrgID) }); err != nil {
		return err
	}
	// The deletion is committed, so a storage failure is the operator's to resolve and not the caller's.
	if err := s.files.RemoveOrganization(actor.OrgID); err != nil {
		slog.ErrorContext(ctx, "cannot delete the files of a deleted organization", "orgId", actor.OrgID, "error", err)
	}
	return nil
}

func deleteOrganizationRows(tx *gorm.DB, orgID uuid.UUID) error {
	if err := member.LockHierarchy(tx, orgID); err != nil {
		return err
	}
	for _, statement := range organizationDeletions {
		if err := tx.Exec(statement, orgID).Error; err != nil {
			return fmt.Errorf("%s: %w", statement, err)
		}
	}
	return live.ReauthenticateOrganization(tx, orgID)
}
