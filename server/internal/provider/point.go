package provider

import (
	"net/url"
	"strconv"

	"github.com/paulmach/orb"
)

// NewPointQuery returns the lon and lat parameters for point.
func NewPointQuery(point orb.Point) url.Values {
	return url.Values{
		"lon": {strconv.FormatFloat(point.Lon(), 'f', -1, 64)},
		"lat": {strconv.FormatFloat(point.Lat(), 'f', -1, 64)},
	}
}
