package georisques

import (
	"context"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
)

// Register is one of the lists of polluted or possibly polluted sites.
type Register string

const (
	// SoilSectors are the declared soil information sectors (SIS).
	SoilSectors     Register = "conclusions_sis"
	UseRestrictions Register = "conclusions_sup"
	// Investigations are the sites under official follow-up.
	Investigations Register = "instructions"
	// FormerIndustry (CASIAS) records past activity, not proven pollution.
	FormerIndustry Register = "casias"
)

// StatusOngoing is the status of an investigation that is not closed.
const StatusOngoing = "En cours"

// Site leaves out the site's name, which can be that of a person.
type Site struct {
	Status string `json:"statut"`
	// Geometry is a polygon, a point or nil.
	Geometry *geojson.Geometry `json:"geom"`
}

// ListSitesAround omits the Investigations that have only a point: ListCommuneSites has them.
func (c *Client) ListSitesAround(ctx context.Context, register Register, center orb.Point, radiusMetres int) ([]Site, error) {
	return listRecords[Site](ctx, c, "/ssp/"+string(register), buildCircleQuery(center, radiusMetres))
}

func (c *Client) ListCommuneSites(ctx context.Context, register Register, inseeCodes []string) ([]Site, error) {
	return listRecords[Site](ctx, c, "/ssp/"+string(register), buildCommuneQuery(inseeCodes))
}
