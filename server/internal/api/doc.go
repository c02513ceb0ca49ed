// Package api serves openapi.yaml: generated routing, middleware, and thin handlers over the domain packages.
package api

//go:generate go tool oapi-codegen -config codegen.yaml ../../openapi.yaml
