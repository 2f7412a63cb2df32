package leave

import "crewline/internal/apperror"

var (
	errEndBeforeStart = apperror.Refused("leave_end_before_start", "endDate is before startDate").WithField("endDate")
	errHalfDayRange   = apperror.Refused("half_day_range", "halfDay requires startDate to equal endDate").WithField("halfDay")
	errRangeTooLong   = apperror.Refused("leave_too_long", "the range from startDate to endDate exceeds maxDays").
				WithParams(apperror.Params{"maxDays": maxRangeDays}).WithField("endDate")
	errNoWorkingDays  = apperror.Refused("no_working_days", "the range from startDate to endDate has no working day")
	errOverlap        = apperror.Refused("leave_overlap", "the dates overlap a pending or approved request")
	errAfterEndDate   = apperror.Refused("leave_after_end_date", "endDate is after the member's last day").WithField("endDate")
	errTypeArchived   = apperror.Refused("leave_type_archived", "the leave type is archived").WithField("leaveTypeId")
	errTypeUncapped   = apperror.Refused("leave_type_uncapped", "an uncapped leave type has no entitlement to adjust")
	errZeroAdjustment = apperror.Refused("zero_adjustment", "days must not be zero").WithField("days")
	errTooManyTypes   = apperror.Refused("leave_type_limit_reached", "the organization has maxCount leave types").
				WithParams(apperror.Params{"maxCount": maxTypeCount})
	errLedgerFull = apperror.Refused("leave_history_limit_reached", "the balance has maxCount ledger entries").
			WithParams(apperror.Params{"maxCount": maxLedgerEntryCount})
	errAlreadyStarted    = apperror.Refused("leave_already_started", "only HR can cancel approved leave that has started")
	errAlreadyRejected   = apperror.Conflict("leave_already_rejected", "a rejected request cannot be cancelled")
	errAdjustmentIDInUse = apperror.Conflict("adjustment_already_saved", "id belongs to a different ledger entry")
	errIDInUse           = apperror.Conflict("leave_id_in_use", "id belongs to another record")
)

func newInsufficientBalanceError(shortfall shortfall) error {
	return apperror.Refused("insufficient_balance", "requestedDays exceeds availableDays in year").WithParams(apperror.Params{
		"year":          shortfall.year,
		"requestedDays": shortfall.requestedDays.InexactFloat64(),
		"availableDays": shortfall.availableDays.InexactFloat64(),
	})
}
