// Package migrations embeds the SQL migrations. A released migration is never edited.
package migrations

import "embed"

//go:embed *.sql
var Files embed.FS
