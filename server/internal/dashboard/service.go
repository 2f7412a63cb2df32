// Package dashboard gathers the figures of Home in one response.
package dashboard

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/approval"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/leave"
	"crewline/internal/notification"
	"crewline/internal/onboarding"
	"crewline/internal/projectaccess"
	"crewline/internal/review"
	"crewline/internal/timesheet"
)

// Service builds dashboards.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that works on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Filter narrows Home. Without MemberID, the figures are the actor's.
type Filter struct {
	ProjectID *uuid.UUID
	MemberID  *uuid.UUID
	From      *civil.Date
	To        *civil.Date
}

// Dashboard holds every card. LeaveBalance, Onboarding and the timer's entries are nil when the filter excludes them.
type Dashboard struct {
	Today                   civil.Date
	Tasks                   TaskSummary
	Inbox                   approval.InboxSummary
	LeaveBalance            *leave.Balance
	Timer                   timesheet.Timer
	Projects                []Project
	Onboarding              *onboarding.Summary
	OpenReviewCount         int
	UnreadNotificationCount int
	Setup                   Setup
}

// cardLoader loads the cards of one request. memberID is the person whose figures are shown.
type cardLoader struct {
	db       *gorm.DB
	actor    auth.Actor
	filter   Filter
	memberID uuid.UUID
}

// GetDashboard runs a fixed number of queries, whatever the organization's size.
func (s *Service) GetDashboard(ctx context.Context, actor auth.Actor, filter Filter) (Dashboard, error) {
	loader := cardLoader{db: s.db.WithContext(ctx), actor: actor, filter: filter, memberID: actor.MemberID}
	if filter.MemberID != nil {
		loader.memberID = *filter.MemberID
	}
	if err := loader.validateFilter(); err != nil {
		return Dashboard{}, err
	}
	dashboard := Dashboard{Today: actor.Today()}
	var err error
	if dashboard.Tasks, err = loader.summarizeTasks(); err != nil {
		return Dashboard{}, err
	}
	if dashboard.Inbox, err = loader.summarizeInbox(); err != nil {
		return Dashboard{}, err
	}
	if dashboard.LeaveBalance, err = loader.findLeaveBalance(); err != nil {
		return Dashboard{}, err
	}
	if dashboard.Timer, err = loader.loadTimer(); err != nil {
		return Dashboard{}, err
	}
	if dashboard.Projects, err = loader.listProjects(); err != nil {
		return Dashboard{}, err
	}
	if filter.ProjectID == nil && loader.showsActor() {
		if dashboard.Onboarding, err = onboarding.LoadSummary(loader.db, actor); err != nil {
			return Dashboard{}, err
		}
		if dashboard.OpenReviewCount, err = review.CountOpen(loader.db, actor); err != nil {
			return Dashboard{}, err
		}
	}
	if dashboard.UnreadNotificationCount, err = notification.CountUnread(loader.db, actor); err != nil {
		return Dashboard{}, err
	}
	dashboard.Setup, err = loader.loadSetup()
	return dashboard, err
}

func (l cardLoader) showsActor() bool { return l.memberID == l.actor.MemberID }

func (l cardLoader) validateFilter() error {
	if l.filter.From != nil && l.filter.To != nil && l.filter.To.Before(*l.filter.From) {
		return apperror.InvalidField("to", apperror.FieldTooSmall)
	}
	if !l.showsActor() {
		if _, err := database.FetchMember(l.db, l.actor.OrgID, l.memberID); err != nil {
			return err
		}
	}
	if l.filter.ProjectID == nil {
		return nil
	}
	_, err := projectaccess.FetchProject(l.db, l.actor, *l.filter.ProjectID)
	return err
}
