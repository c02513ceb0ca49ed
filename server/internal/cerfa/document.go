package cerfa

import (
	"bytes"
	"fmt"
	"strings"
	"time"

	"codeberg.org/go-pdf/fpdf"

	"lopin/internal/clock"
	"lopin/internal/locale"
	"lopin/internal/parcel"
)

// Lengths are in points, from the top left corner of the page.
const (
	pageWidth      = 595.0
	pageHeight     = 842.0
	pageMargin     = 62.0
	verticalMargin = 42.0
	textWidth      = pageWidth - 2*pageMargin

	lineHeight = 13.5
)

type rectangle struct {
	x, y, width, height float64
}

type textStyle struct {
	face *typeface
	size float64
	// gray runs from 0 (black) to 255.
	gray int
}

var (
	titleStyle   = textStyle{face: boldFace, size: 15}
	headingStyle = textStyle{face: boldFace, size: 10.5}
	bodyStyle    = textStyle{face: regularFace, size: 10}
	labelStyle   = textStyle{face: regularFace, size: 9, gray: 85}
)

// document adds Lopin's text styles to fpdf, which keeps the first error until encode.
type document struct {
	*fpdf.Fpdf
}

func newDocument(title string, createdAt time.Time) document {
	pdf := fpdf.NewCustom(&fpdf.InitType{UnitStr: fpdf.UnitPoint, Size: fpdf.SizeType{Wd: pageWidth, Ht: pageHeight}})
	pdf.SetTitle(title, true)
	pdf.SetCreator("Lopin", false)
	pdf.SetLang("fr-FR")
	pdf.SetCreationDate(createdAt)
	pdf.SetModificationDate(createdAt)
	pdf.SetMargins(pageMargin, verticalMargin, pageMargin)
	pdf.SetAutoPageBreak(true, verticalMargin)
	pdf.SetCellMargin(0)
	return document{pdf}
}

// prepareText applies style, and returns text as fpdf's drawing methods expect it.
// It fails the document on a character that would print as an empty box.
func (d document) prepareText(style textStyle, text string) string {
	d.SetError(CheckText("", text))
	if d.Err() {
		return ""
	}
	d.SetTextColor(style.gray, style.gray, style.gray)
	return style.face.selectFont(d.Fpdf, style.size, NormalizeText(text))
}

// writeParagraph wraps text between x and the right margin, onto further pages if needed.
func (d document) writeParagraph(x float64, style textStyle, text string) {
	text = d.prepareText(style, text)
	if d.Err() {
		return
	}
	d.SetX(x)
	d.MultiCell(0, lineHeight, text, "", fpdf.AlignLeft, false)
}

func (d document) encode() ([]byte, error) {
	var buffer bytes.Buffer
	if err := d.Output(&buffer); err != nil {
		return nil, fmt.Errorf("write PDF: %w", err)
	}
	return buffer.Bytes(), nil
}

// formatDate returns the date in Paris, such as "1er mars 2027".
func formatDate(instant time.Time) string {
	return locale.French.FormatDate(instant.In(clock.Paris))
}

func formatCommune(source parcel.Parcel) string {
	return fmt.Sprintf("%s (code INSEE %s)", source.CommuneName, source.ID.InseeCode())
}

func formatAddress(street, postcode, city string) string {
	return strings.TrimSpace(street) + "\n" + postcode + " " + city
}
