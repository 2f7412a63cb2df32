package review

import (
	"crewline/internal/apperror"
)

var (
	errCycleAlreadyOpened = apperror.Refused("cycle_already_opened", "only a draft cycle can be changed or deleted")
	errCycleNotOpened     = apperror.Refused("cycle_not_opened", "the cycle is still a draft")
	errCycleClosed        = apperror.Refused("cycle_closed", "the cycle is closed")
	errPeriodReversed     = apperror.Refused("cycle_period_reversed", "periodEnd is before periodStart").WithField("periodEnd")
	errPeriodTooLong      = apperror.Refused("cycle_period_too_long", "the range from periodStart to periodEnd exceeds maxYears").
				WithParams(apperror.Params{"maxYears": maxPeriodYears}).WithField("periodEnd")
	errSubmitted                 = apperror.Refused("review_submitted", "the review has been submitted")
	errIncomplete                = apperror.Refused("review_incomplete", "scores must hold every criterion of the cycle").WithField("scores")
	errSubjectDeactivated        = apperror.Refused("review_subject_deactivated", "the reviewed member is deactivated")
	errSelfReviewNotReassignable = apperror.Refused("self_review_not_reassignable", "only a manager review can be reassigned")
	errReviewerIsSubject         = apperror.Refused("reviewer_is_subject", "reviewerId is the reviewed member").WithField("reviewerId")
	errReviewerNotActive         = apperror.Refused("reviewer_not_active", "reviewerId is not an active member").WithField("reviewerId")
)
