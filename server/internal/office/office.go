// Package office finds the land-tax offices that are competent for a commune.
package office

import (
	"context"

	"github.com/paulmach/orb"
)

// Office is stored as JSON with requests, so its field tags are a stored format.
type Office struct {
	ID   string `json:"id"`
	Name string `json:"name"`
	// Email is empty when the office takes requests by post only.
	Email string `json:"email,omitempty"`
	// PostalAddress has one line of the envelope per line, without Name.
	PostalAddress string `json:"postalAddress"`
	Phone         string `json:"phone,omitempty"`
}

type Service struct{}

func (s *Service) List(context.Context, string, *orb.Point) ([]Office, error) { return nil, nil }
