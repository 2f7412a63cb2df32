package member

import "crewline/internal/apperror"

var (
	errAlreadyInOrganization = apperror.Refused("already_in_organization", "the account already belongs to an organization")
	errEmailInUse            = apperror.Refused("email_in_use", "a member or invitation has this email").WithField("email")
	errInvalidInviteCode     = apperror.Refused("invalid_invite_code", "the invite code is wrong, used or expired").WithField("code")
	errInviteNotPending      = apperror.Conflict("invite_not_pending", "the member's status is not invited")
	errInviteHasRecords      = apperror.Refused("invite_has_records", "other records refer to the invited member; deactivate the member instead")
	errManagerCycle          = apperror.Refused("manager_cycle", "managerId is the member or reports to the member").WithField("managerId")
	errManagerDeactivated    = apperror.Refused("manager_deactivated", "managerId is a deactivated member").WithField("managerId")
	errInvalidDelegate       = apperror.Refused("invalid_delegate", "delegateId must be another active member").WithField("delegateId")
	errHireDateAfterEndDate  = apperror.Refused("hire_date_after_end_date", "hireDate is after endDate").WithField("hireDate")
	errLastOwner             = apperror.Refused("last_owner", "the organization must keep one active owner")
	errAnonymized            = apperror.Refused("member_anonymized", "the member's account was deleted")
)
