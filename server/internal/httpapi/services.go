package httpapi

import (
	"crewline/internal/account"
	"crewline/internal/approval"
	"crewline/internal/audit"
	"crewline/internal/auth"
	"crewline/internal/automation"
	"crewline/internal/calendar"
	"crewline/internal/dashboard"
	"crewline/internal/dataexport"
	"crewline/internal/expense"
	"crewline/internal/filestore"
	"crewline/internal/leave"
	"crewline/internal/member"
	"crewline/internal/memberimport"
	"crewline/internal/notification"
	"crewline/internal/onboarding"
	"crewline/internal/planning"
	"crewline/internal/project"
	"crewline/internal/report"
	"crewline/internal/review"
	"crewline/internal/timesheet"
)

// services holds one service per feature.
type services struct {
	accounts      *account.Service
	projects      *project.Service
	timesheets    *timesheet.Service
	leave         *leave.Service
	expenses      *expense.Service
	reviews       *review.Service
	automations   *automation.Service
	approvals     *approval.Service
	onboarding    *onboarding.Service
	calendars     *calendar.Service
	notifications *notification.Service
	audit         *audit.Service
	dashboards    *dashboard.Service
	reports       *report.Service
	planning      *planning.Service
	memberImports *memberimport.Service
	dataExports   *dataexport.Service
	members       *member.Service
}

func newServices(dependencies Dependencies, authenticator *auth.Authenticator) services {
	db, files := dependencies.DB, filestore.New(dependencies.Config.StorageDir)
	return services{
		accounts:      account.NewService(db, authenticator, dependencies.BcryptCost, files),
		projects:      project.NewService(db),
		timesheets:    timesheet.NewService(db),
		leave:         leave.NewService(db),
		expenses:      expense.NewService(db, files),
		reviews:       review.NewService(db),
		automations:   automation.NewService(db),
		approvals:     approval.NewService(db, approvalSubjects),
		onboarding:    onboarding.NewService(db),
		calendars:     calendar.NewService(db),
		notifications: notification.NewService(db),
		audit:         audit.NewService(db),
		dashboards:    dashboard.NewService(db),
		reports:       report.NewService(db),
		planning:      planning.NewService(db),
		memberImports: memberimport.NewService(db),
		dataExports:   dataexport.NewService(db, files),
		members:       member.NewService(db),
	}
}
