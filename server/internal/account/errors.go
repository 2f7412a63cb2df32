package account

import (
	"crewline/internal/apperror"
	"crewline/internal/auth"
)

var (
	errEmailTaken         = apperror.Refused("email_taken", "an account with this email exists").WithField("email")
	errInvalidCredentials = apperror.New(apperror.KindUnauthenticated, "invalid_credentials", "the email or password is wrong")
	errMemberDeactivated  = apperror.New(apperror.KindForbidden, auth.CodeMemberDeactivated, "the member is deactivated")
	errWrongPassword      = apperror.Refused("wrong_password", "the password is wrong")
	errInvalidResetCode   = apperror.Refused("invalid_reset_code", "the reset code is wrong, used or expired").WithField("code")
)
