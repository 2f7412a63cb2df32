package httpapi

import (
	"crewline/internal/approval"
)

// approvalSubjects connects the approval engine to the features that import it.
var approvalSubjects = approval.Subjects{}
