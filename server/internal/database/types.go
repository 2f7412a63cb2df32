package database

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// textParameterOIDs are the types whose Go values bind as strings. With its preferred binary format,
// pgx would fail to encode each string, parse it, and encode it again.
var textParameterOIDs = []uint32{pgtype.UUIDOID, pgtype.UUIDArrayOID, pgtype.NumericOID}

func registerTypes(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	for _, oid := range textParameterOIDs {
		builtIn, _ := types.TypeForOID(oid)
		types.RegisterType(&pgtype.Type{Name: builtIn.Name, OID: oid, Codec: &pgtype.TextFormatOnlyCodec{Codec: builtIn.Codec}})
	}
	return nil
}
