package approval

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/model"
)

// Filter narrows the inbox. ProjectID keeps that project's claims and the weeks with time on it.
type Filter struct {
	SubjectType *model.SubjectType
	RequesterID *uuid.UUID
	ProjectID   *uuid.UUID
	// From and To keep the requests whose Summary has a date in the inclusive range.
	From *civil.Date
	To   *civil.Date
}

// InboxSummary counts pending steps. OldestAt is nil when there are none.
type InboxSummary struct {
	Count    int
	OldestAt *time.Time
}

// ListInbox returns the steps that wait for the actor, oldest first.
func (s *Service) ListInbox(ctx context.Context, actor auth.Actor, filter Filter, request database.PageRequest) (database.Page[Approval], error) {
	db := s.db.WithContext(ctx)
	return fetchApprovalPage(db, selectInbox(db, actor, filter), request)
}

// ListAllPending returns every pending step of the organization, oldest first, for HR to reassign.
func (s *Service) ListAllPending(ctx context.Context, actor auth.Actor, filter Filter, request database.PageRequest) (database.Page[Approval], error) {
	if err := actor.RequireHR(); err != nil {
		return database.Page[Approval]{}, err
	}
	db := s.db.WithContext(ctx)
	return fetchApprovalPage(db, applyFilter(selectPending(db, actor.OrgID), filter), request)
}

// CountInbox returns the number of steps that wait for the actor.
func (s *Service) CountInbox(ctx context.Context, actor auth.Actor) (int, error) {
	summary, err := SummarizeInbox(s.db.WithContext(ctx), actor, Filter{})
	return summary.Count, err
}

// SummarizeInbox counts the steps that wait for the actor and match filter.
func SummarizeInbox(db *gorm.DB, actor auth.Actor, filter Filter) (InboxSummary, error) {
	var summary InboxSummary
	err := selectInbox(db, actor, filter).Select("count(*) AS count, min(approvals.created_at) AS oldest_at").Scan(&summary).Error
	return summary, err
}

func selectInbox(db *gorm.DB, actor auth.Actor, filter Filter) *gorm.DB {
	return applyFilter(whereRoutedTo(selectPending(db, actor.OrgID), actor), filter)
}

func applyFilter(query *gorm.DB, filter Filter) *gorm.DB {
	if filter.SubjectType != nil {
		query = query.Where("approvals.subject_type = ?", *filter.SubjectType)
	}
	if filter.RequesterID != nil {
		query = query.Where("approvals.requester_id = ?", *filter.RequesterID)
	}
	if filter.ProjectID != nil {
		query = query.Where(`(EXISTS (SELECT FROM expenses WHERE expenses.id = approvals.subject_id AND expenses.project_id = ?)
			OR EXISTS (
				SELECT FROM timesheets
				JOIN time_entries ON time_entries.member_id = timesheets.member_id
					AND time_entries.work_date BETWEEN timesheets.week_start AND timesheets.week_start + 6
				WHERE timesheets.id = approvals.subject_id AND time_entries.project_id = ?))`,
			*filter.ProjectID, *filter.ProjectID)
	}
	if filter.From != nil || filter.To != nil {
		query = query.Scopes(joinSummary)
	}
	if filter.From != nil {
		query = query.Where("summary.end_date >= ?", *filter.From)
	}
	if filter.To != nil {
		query = query.Where("summary.start_date <= ?", *filter.To)
	}
	return query
}

// fetchApprovalPage pages first, so only the rows of one page are joined to their requests.
func fetchApprovalPage(db, query *gorm.DB, request database.PageRequest) (database.Page[Approval], error) {
	page, err := database.FetchPage(query.Select("approvals.id", "approvals.created_at"), request,
		database.Ascending("approvals.created_at", func(row model.Approval) time.Time { return row.CreatedAt }),
		database.Ascending("approvals.id", func(row model.Approval) uuid.UUID { return row.ID }))
	if err != nil || len(page.Items) == 0 {
		return database.Page[Approval]{}, err
	}
	approvalIDs := make([]uuid.UUID, len(page.Items))
	for index, row := range page.Items {
		approvalIDs[index] = row.ID
	}
	approvals, err := loadApprovals(db, approvalIDs...)
	return database.Page[Approval]{Items: approvals, NextCursor: page.NextCursor}, err
}
