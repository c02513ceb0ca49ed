package town

import (
	"math"
	"math/rand/v2"
	"slices"

	"github.com/peterstace/simplefeatures/geom"
)

type street struct {
	name   string
	widthM float64
	angle  float64
}

type plot struct {
	outline    shape
	blockIndex int
}

// layout cuts a disc into blocks with streets, and each block into plots. Lengths are in metres.
type layout struct {
	random      *rand.Rand
	radius      float64
	streetCount int
	blockCount  int
	plots       []plot
}

func generatePlots(seed uint64, radius float64) []plot {
	l := &layout{random: rand.New(rand.NewPCG(seed, 1)), radius: radius}
	const cornerCount = 11
	outline := make(shape, cornerCount)
	for index := range outline {
		outline[index].XY = newDirection(2 * math.Pi * (float64(index) + l.drawNumber(-0.3, 0.3)) / cornerCount).Scale(radius)
	}
	l.divideDistrict(outline, l.drawNumber(0.4, 1.1))
	return l.plots
}

func (l *layout) drawNumber(low, high float64) float64 { return low + l.random.Float64()*(high-low) }

// divideDistrict runs a street across the longer side of district, roughly aligned with the enclosing street's angle.
func (l *layout) divideDistrict(district shape, angle float64) {
	centroid, area := district.measureCentroidAndArea()
	isRural := centroid.Length() > 0.74*l.radius
	maxBlockArea := l.drawNumber(10_000, 19_000)
	if isRural {
		maxBlockArea *= 2
	}
	if area < maxBlockArea {
		l.blockCount++
		if isRural {
			l.divideYard(district, 5000)
		} else {
			l.divideBlock(district)
		}
		return
	}

	alongLow, alongHigh := district.measureExtent(newDirection(angle))
	acrossLow, acrossHigh := district.measureExtent(newDirection(angle + math.Pi/2))
	if (alongHigh-alongLow)*l.drawNumber(0.7, 1.1) > acrossHigh-acrossLow {
		angle += math.Pi / 2
	}
	angle += l.drawNumber(-0.24, 0.24)
	width := min(6+math.Sqrt(area)/110, 14)
	divider := &street{name: getStreetName(l.streetCount, width), widthM: width, angle: angle}
	l.streetCount++
	normal := newDirection(angle + math.Pi/2)
	low, high := district.measureExtent(normal)
	before, after := district.split(normal, low+(high-low)*l.drawNumber(0.38, 0.62), divider)
	l.divideDistrict(before, angle)
	l.divideDistrict(after, angle)
}

// divideBlock takes a row of plots off each street in turn. What remains in the middle becomes gardens.
func (l *layout) divideBlock(block shape) {
	for front := block.findFrontage(); front >= 0; front = block.findFrontage() {
		angle := block.getEdgeAngle(front)
		inward := newDirection(angle + math.Pi/2)
		low, high := block.measureExtent(inward)
		depth := l.drawNumber(28, 46)
		if high-low < depth+14 {
			l.divideRow(block, angle)
			return
		}
		var row shape
		row, block = block.split(inward, low+depth, nil)
		l.divideRow(row, angle)
	}
	l.divideYard(block, 1100)
}

// divideRow cuts strips of uneven width across a street that runs at angle.
func (l *layout) divideRow(row shape, angle float64) {
	typicalWidth := l.drawNumber(8, 18)
	skew := l.drawNumber(-0.08, 0.08)
	for {
		direction := newDirection(angle + skew + l.drawNumber(-0.02, 0.02))
		low, high := row.measureExtent(direction)
		width := typicalWidth * l.drawNumber(0.6, 1.5)
		strip, rest := row.split(direction, low+width, nil)
		// A strip in a sharp corner widens until it has a usable area.
		for ; len(rest) > 0 && measureArea(strip) < 150; width += 3 {
			strip, rest = row.split(direction, low+width, nil)
		}
		if high-low < width+7 || measureArea(rest) < 150 {
			l.addStrip(row)
			return
		}
		l.addStrip(strip)
		row = rest
	}
}

// addStrip adds strip whole, or as a house plot with a garden behind it or wrapped around it in an L.
func (l *layout) addStrip(strip shape) {
	front := strip.findFrontage()
	if front < 0 || len(strip) != 4 {
		l.addPlot(strip)
		return
	}
	s := slices.Concat(strip[front:], strip[:front])
	depth := l.drawNumber(0.4, 0.62)
	left, right := s.locatePoint(0, depth), s.locatePoint(1, depth)
	switch choice := l.random.Float64(); {
	case choice < 0.3 && s.getEdge(0).Length() > 17:
		across := l.drawNumber(0.55, 0.75)
		gate, corner := s.locatePoint(across, 0), s.locatePoint(across, depth)
		l.addPlot(shape{s[0], {XY: gate}, {XY: corner}, {XY: left}})
		l.addPlot(shape{{gate, s[0].street}, s[1], s[2], s[3], {XY: left}, {XY: corner}})
	case choice > 0.82:
		l.addPlot(shape{s[0], s[1], {XY: right}, {XY: left}})
		l.addPlot(shape{{XY: left}, {XY: right}, s[2], s[3]})
	default:
		l.addPlot(s)
	}
}

// divideYard halves yard until its plots are near typicalArea.
func (l *layout) divideYard(yard shape, typicalArea float64) {
	if measureArea(yard) < typicalArea*l.drawNumber(0.6, 1.8) {
		l.addPlot(yard)
		return
	}
	direction := newDirection(yard.getEdgeAngle(yard.findLongestEdge(func(vertex) bool { return true })) + l.drawNumber(-0.06, 0.06))
	low, high := yard.measureExtent(direction)
	before, after := yard.split(direction, low+(high-low)*l.drawNumber(0.35, 0.65), nil)
	l.divideYard(before, typicalArea)
	l.divideYard(after, typicalArea)
}

func (l *layout) addPlot(outline shape) {
	l.plots = append(l.plots, plot{outline: outline, blockIndex: l.blockCount})
}

func measureArea(s shape) float64 {
	if len(s) < 3 {
		return 0
	}
	_, area := s.measureCentroidAndArea()
	return area
}

// findCentralPlot returns the index of a regular street-front plot near the origin whose area is close to areaM2.
func findCentralPlot(plots []plot, areaM2 float64) int {
	bestIndex, bestCost := 0, math.Inf(1)
	for index, candidate := range plots {
		outline := candidate.outline
		if len(outline) != 4 || outline.findFrontage() != 0 {
			continue
		}
		centroid, area := outline.measureCentroidAndArea()
		frontage := outline.getEdge(0).Length()
		taper := math.Abs(math.Log(outline.getEdge(1).Length() / outline.getEdge(3).Length()))
		cost := 3*math.Abs(math.Log(area/areaM2)) + math.Abs(area/frontage/frontage-1.8)/2 + 3*taper + centroid.Length()/120 - min(outline[0].street.widthM, 9)/3
		if cost < bestCost {
			bestIndex, bestCost = index, cost
		}
	}
	return bestIndex
}

// getStreetPoint returns a point on the road in front of a plot that has a frontage.
func (p plot) getStreetPoint() geom.XY {
	front := p.outline.findFrontage()
	start := p.outline[front]
	outward := newDirection(p.outline.getEdgeAngle(front) - math.Pi/2)
	return start.Add(p.outline.getEdge(front).Scale(0.5)).Add(outward.Scale(start.street.widthM * 0.4))
}
