package api

import (
	"context"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/routers"
)

// The security schemes of openapi.yaml.
const (
	publicScheme = ""
	reportScheme = "reportSecret"
)

// loadRoutes returns the operations of openapi.yaml by method and Gin path, such as "GET /parcels/:id".
func loadRoutes(ctx context.Context) (map[string]*routers.Route, error) {
	spec, err := GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	// Validation also compiles the patterns, once.
	if err := spec.Validate(ctx); err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]*routers.Route{}
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			routes[method+" "+toGinPath.Replace(path)] = &routers.Route{Spec: spec, Path: path, PathItem: item, Method: method, Operation: operation}
		}
	}
	return routes, nil
}

func getSecurityScheme(route *routers.Route) string {
	requirements := route.Spec.Security
	if route.Operation.Security != nil {
		requirements = *route.Operation.Security
	}
	for _, requirement := range requirements {
		for scheme := range requirement {
			return scheme
		}
	}
	return publicScheme
}
