// Package migrations embeds the SQL migrations in the server binary.
package migrations

import "embed"

// Files holds the goose migration files.
//
//go:embed *.sql
var Files embed.FS
