package database

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/model"
)

var errIDInUse = apperror.Conflict("id_in_use", "id belongs to another record")

// Created is the result of CreateOnce. IsReplay is true when an earlier call stored Record.
type Created[Record any] struct {
	Record   Record
	IsReplay bool
}

// Creation describes a new row of Table.
type Creation[Record any] struct {
	Table string
	// ClientID is the id that the client generated. With nil, the server generates one.
	ClientID *uuid.UUID
	// Insert stores the row under id, with its side effects.
	Insert func(tx *gorm.DB, id uuid.UUID) (Record, error)
	// Fetch returns the stored row, or a not-found error when it cannot be the caller's.
	Fetch func(tx *gorm.DB, id uuid.UUID) (Record, error)
}

// CreateOnce runs creation.Insert in a transaction, unless an earlier call stored a row under creation.ClientID.
func CreateOnce[Record any](ctx context.Context, db *gorm.DB, creation Creation[Record]) (Created[Record], error) {
	return Transact(ctx, db, func(tx *gorm.DB) (Created[Record], error) {
		if creation.ClientID == nil {
			record, err := creation.Insert(tx, model.NewID())
			return Created[Record]{Record: record}, err
		}
		id := *creation.ClientID
		// GORM, live events and audit entries read uuid.Nil as an absent id.
		if id == uuid.Nil {
			return Created[Record]{}, apperror.InvalidField("id", apperror.FieldInvalid)
		}
		if err := LockClientID(tx, id); err != nil {
			return Created[Record]{}, err
		}
		isStored, err := Exists(tx.Table(creation.Table).Where("id = ?", id))
		if err != nil {
			return Created[Record]{}, err
		}
		if !isStored {
			record, err := creation.Insert(tx, id)
			return Created[Record]{Record: record}, err
		}
		record, err := creation.Fetch(tx, id)
		if apperror.HasKind(err, apperror.KindNotFound) {
			err = errIDInUse
		}
		return Created[Record]{Record: record, IsReplay: true}, err
	})
}

// LockClientID makes a concurrent transaction that creates a row under the same id wait until tx ends.
func LockClientID(tx *gorm.DB, id uuid.UUID) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "request:"+id.String()).Error
}
