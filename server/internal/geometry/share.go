package geometry

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
)

// MinShare is the share of a parcel below which an overlap is a digitization error along a common border.
const MinShare = 0.02

const scanLineCount = 512

// interval is a range of longitudes on one scan line.
type interval struct {
	west, east float64
}

// MeasureShare returns the share of shape that lies in cover, from 0 to 1, to about 0.002.
// It adds up lengths on scan lines, because an exact overlay returns a wrong area for an invalid polygon.
func MeasureShare(shape, cover orb.MultiPolygon) float64 {
	bound := shape.Bound()
	// A zone can have thousands of vertices, of which few are near the parcel.
	cover = clip.MultiPolygon(bound, cover.Clone())
	var shapeLength, coveredLength float64
	for index := range scanLineCount {
		latitude := bound.Bottom() + (float64(index)+0.5)/scanLineCount*(bound.Top()-bound.Bottom())
		coverIntervals := listIntervals(cover, latitude)
		for _, inside := range listIntervals(shape, latitude) {
			shapeLength += inside.east - inside.west
			for _, covered := range coverIntervals {
				coveredLength += max(0, min(inside.east, covered.east)-max(inside.west, covered.west))
			}
		}
	}
	if shapeLength == 0 {
		return 0
	}
	return coveredLength / shapeLength
}

// listIntervals returns the disjoint intervals in which a scan line is inside shape, by the even-odd rule.
func listIntervals(shape orb.MultiPolygon, latitude float64) []interval {
	var intervals []interval
	for _, polygon := range shape {
		for pair := range slices.Chunk(listCrossings(polygon, latitude), 2) {
			intervals = append(intervals, interval{pair[0], pair[1]})
		}
	}
	// The polygons of one zone can overlap.
	slices.SortFunc(intervals, func(a, b interval) int { return cmp.Compare(a.west, b.west) })
	for index := 1; index < len(intervals); index++ {
		previousEast := intervals[index-1].east
		intervals[index] = interval{max(intervals[index].west, previousEast), max(intervals[index].east, previousEast)}
	}
	return intervals
}

// listCrossings returns the sorted longitudes at which a scan line crosses the rings. Their count is even.
func listCrossings(polygon orb.Polygon, latitude float64) []float64 {
	var crossings []float64
	for _, ring := range polygon {
		for index, start := range ring {
			end := ring[(index+1)%len(ring)]
			if (start.Lat() > latitude) != (end.Lat() > latitude) {
				crossings = append(crossings, start.Lon()+(latitude-start.Lat())/(end.Lat()-start.Lat())*(end.Lon()-start.Lon()))
			}
		}
	}
	slices.Sort(crossings)
	return crossings
}
