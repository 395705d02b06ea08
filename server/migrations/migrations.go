// Package migrations embeds the golang-migrate SQL files.
package migrations

import "embed"

// Files holds the migrations.
//
//go:embed *.sql
var Files embed.FS
