package cerfa

// The signature keeps the 2:1 shape of the app's pad.
const (
	signatureWidth  = 156.0
	signatureHeight = signatureWidth / 2
)

func (d document) drawSignature(x, y float64, strokes [][]Point) {
	d.SetDrawColor(16, 36, 92)
	d.SetLineWidth(1.1)
	d.SetLineCapStyle("round")
	d.SetLineJoinStyle("round")
	cursorX, cursorY := d.GetXY()
	for _, stroke := range strokes {
		if len(stroke) == 0 {
			continue
		}
		d.MoveTo(x+stroke[0].X*signatureWidth, y+stroke[0].Y*signatureHeight)
		// The first segment has no length, so a stroke of one point prints as a dot.
		for _, point := range stroke {
			d.LineTo(x+point.X*signatureWidth, y+point.Y*signatureHeight)
		}
		d.DrawPath("D")
	}
	d.SetXY(cursorX, cursorY)
}
