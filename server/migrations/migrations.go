// Package migrations embeds the SQL migrations, which the server applies at start.
package migrations

import "embed"

// Files holds the migrations under golang-migrate's naming scheme.
//
//go:embed *.sql
var Files embed.FS
