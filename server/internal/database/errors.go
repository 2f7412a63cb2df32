package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// ViolatesConstraint reports whether err is a violation of the named constraint or unique index.
func ViolatesConstraint(err error, constraintName string) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.ConstraintName == constraintName
}

// ViolatesForeignKey reports whether err is a violation of any foreign key.
func ViolatesForeignKey(err error) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.Code == pgerrcode.ForeignKeyViolation
}

// IsTransient reports whether err is a lost connection, a timeout, a deadlock or a stale plan, after which a retry can succeed.
func IsTransient(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		code := postgresError.Code
		return pgerrcode.IsConnectionException(code) || pgerrcode.IsOperatorIntervention(code) ||
			pgerrcode.IsInsufficientResources(code) || pgerrcode.IsTransactionRollback(code) || isStalePlan(postgresError)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || pgconn.SafeToRetry(err) || errors.Is(err, context.DeadlineExceeded) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, sql.ErrTxDone) || errors.Is(err, io.ErrUnexpectedEOF)
}

// isStalePlan reports a prepared statement whose columns another replica's migration has changed.
// pgx discards the statement after this error, so its next execution succeeds.
func isStalePlan(postgresError *pgconn.PgError) bool {
	return postgresError.Code == pgerrcode.FeatureNotSupported && postgresError.Routine == "RevalidateCachedQuery"
}
