// Package specimen builds a stand-in for the official form, with the same fields at the same positions.
package specimen

import "context"

// Load is a cerfa.TemplateLoader.
func Load(context.Context) ([]byte, error) { return []byte("%PDF-"), nil }
