package database

import (
	"context"
	"errors"
	"log/slog"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

const maxTransactionAttempts = 3

// RunTransaction runs write in one transaction, and again when PostgreSQL rolls that back to end a deadlock.
// write must therefore not depend on anything that it changes outside the database.
//
// A deadlock costs a second, so writes avoid it by locking in this order: organization, calendar,
// member, request or timesheet, approval step, project, task.
func RunTransaction(ctx context.Context, db *gorm.DB, write func(tx *gorm.DB) error) error {
	for attempt := 1; ; attempt++ {
		err := db.WithContext(ctx).Transaction(write)
		if !isDeadlock(err) || attempt == maxTransactionAttempts {
			return err
		}
		slog.WarnContext(ctx, "repeating a transaction after a deadlock", "attempt", attempt)
	}
}

// Transact is RunTransaction for a write that has a result. It returns the zero value after a rollback.
func Transact[Result any](ctx context.Context, db *gorm.DB, write func(tx *gorm.DB) (Result, error)) (Result, error) {
	var result Result
	err := RunTransaction(ctx, db, func(tx *gorm.DB) (err error) {
		result, err = write(tx)
		return err
	})
	if err != nil {
		var zero Result
		return zero, err
	}
	return result, nil
}

func isDeadlock(err error) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.Code == pgerrcode.DeadlockDetected
}
