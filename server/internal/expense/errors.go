package expense

import "crewline/internal/apperror"

var (
	errFutureDate      = apperror.Refused("expense_date_in_future", "date is after today in the caller's time zone").WithField("date")
	errProjectArchived = apperror.Refused("project_archived", "the project is archived").WithField("projectId")
	errNotJPEG         = apperror.Refused("receipt_not_image", "file is not a JPEG image").WithField("file")
	errNotClaimant     = apperror.Forbidden("only the claimant can change an expense")
	errIDInUse         = apperror.Conflict("expense_id_in_use", "id belongs to another record")
	errNotEditable     = apperror.Conflict("expense_not_editable", "only a draft or rejected expense can be changed")
	errAlreadyDecided  = apperror.Conflict("expense_already_decided", "the expense is no longer submitted")
	errNotDraft        = apperror.Conflict("expense_not_draft", "only a draft can be deleted")
	errNotApproved     = apperror.Conflict("expense_not_approved", "expenseIds contains an expense that is not approved")
	errReceiptLocked   = apperror.Conflict("receipt_locked", "the receipt of an approved expense cannot be replaced or removed")
)
