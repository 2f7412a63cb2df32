package project

import (
	"crewline/internal/apperror"
)

var (
	errProjectArchived = apperror.Refused("project_archived", "the project is archived")
	errTaskArchived    = apperror.Refused("task_archived", "the task is archived")
	errMemberInactive  = apperror.Refused("member_not_assignable", "the member is deactivated")
)
