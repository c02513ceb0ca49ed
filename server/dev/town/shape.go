package town

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/peterstace/simplefeatures/geom"
)

// vertex is a position in metres, with the street that runs along the edge to the next vertex, if any.
type vertex struct {
	geom.XY
	street *street
}

// shape is a counterclockwise polygon.
type shape []vertex

func newDirection(angle float64) geom.XY {
	return geom.XY{X: math.Cos(angle), Y: math.Sin(angle)}
}

func interpolatePoint(from, to geom.XY, ratio float64) geom.XY {
	return from.Add(to.Sub(from).Scale(ratio))
}

func (s shape) getEdge(index int) geom.XY {
	return s[(index+1)%len(s)].Sub(s[index].XY)
}

func (s shape) getEdgeAngle(index int) float64 {
	edge := s.getEdge(index)
	return math.Atan2(edge.Y, edge.X)
}

// findLongestEdge returns the index of the longest edge that matches, or -1.
func (s shape) findLongestEdge(matches func(vertex) bool) int {
	longest := -1
	for index, start := range s {
		if matches(start) && (longest < 0 || s.getEdge(index).Length() > s.getEdge(longest).Length()) {
			longest = index
		}
	}
	return longest
}

// findFrontage returns the index of the longest edge on a street, or -1.
func (s shape) findFrontage() int {
	return s.findLongestEdge(func(start vertex) bool { return start.street != nil })
}

func (s shape) measureExtent(direction geom.XY) (low, high float64) {
	low, high = math.Inf(1), math.Inf(-1)
	for _, point := range s {
		low, high = min(low, point.Dot(direction)), max(high, point.Dot(direction))
	}
	return low, high
}

func (s shape) measureCentroidAndArea() (geom.XY, float64) {
	centroid, area := planar.CentroidArea(s.toRing(func(point geom.XY) orb.Point { return orb.Point{point.X, point.Y} }))
	return geom.XY{X: centroid.X(), Y: centroid.Y()}, area
}

func (s shape) toRing(project func(geom.XY) orb.Point) orb.Ring {
	ring := make(orb.Ring, len(s)+1)
	for index := range ring {
		ring[index] = project(s[index%len(s)].XY)
	}
	return ring
}

// split cuts a convex shape across direction at offset. A street, when given, takes its width out of both parts.
func (s shape) split(direction geom.XY, offset float64, along *street) (before, after shape) {
	margin := 0.0
	if along != nil {
		margin = along.widthM / 2
	}
	return s.clip(direction, offset-margin, along), s.clip(direction.Scale(-1), -offset-margin, along)
}

// clip keeps the part whose projection on direction is at most limit.
func (s shape) clip(direction geom.XY, limit float64, along *street) shape {
	var kept shape
	for index, start := range s {
		end := s[(index+1)%len(s)]
		startExcess, endExcess := start.Dot(direction)-limit, end.Dot(direction)-limit
		if startExcess <= 0 {
			kept = append(kept, start)
		}
		if (startExcess <= 0) != (endExcess <= 0) {
			crossing := vertex{interpolatePoint(start.XY, end.XY, startExcess/(startExcess-endExcess)), start.street}
			if startExcess <= 0 {
				crossing.street = along
			}
			kept = append(kept, crossing)
		}
	}
	return kept
}

// locatePoint maps the unit square onto a quadrilateral: across follows its first edge, and depth leaves it.
func (s shape) locatePoint(across, depth float64) geom.XY {
	return interpolatePoint(interpolatePoint(s[0].XY, s[1].XY, across), interpolatePoint(s[3].XY, s[2].XY, across), depth)
}
