package cerfa

import (
	"bytes"
	"fmt"
	"strings"
	"time"

	"codeberg.org/go-pdf/fpdf"

	"lopin/internal/clock"
	"lopin/internal/parcel"
)

// Lengths are in points, from the top left corner of the page.
const (
	pageWidth      = 595.0
	pageHeight     = 842.0
	pageMargin     = 62.0
	verticalMargin = 42.0
	textWidth      = pageWidth - 2*pageMargin

	fontFamily = "Inter"
	lineHeight = 13.5
)

type rectangle struct {
	x, y, width, height float64
}

type textStyle struct {
	fontStyle string
	size      float64
	// gray runs from 0 (black) to 255.
	gray int
}

var (
	titleStyle   = textStyle{fontStyle: "B", size: 15}
	headingStyle = textStyle{fontStyle: "B", size: 10.5}
	bodyStyle    = textStyle{size: 10}
	labelStyle   = textStyle{size: 9, gray: 85}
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
	pdf.AddUTF8FontFromBytes(fontFamily, "", regularFontFile)
	pdf.AddUTF8FontFromBytes(fontFamily, "B", boldFontFile)
	return document{pdf}
}

func (d document) setStyle(style textStyle) {
	d.SetFont(fontFamily, style.fontStyle, style.size)
	d.SetTextColor(style.gray, style.gray, style.gray)
}

// writeParagraph wraps text between x and the right margin, onto further pages if needed.
func (d document) writeParagraph(x float64, style textStyle, text string) {
	d.setStyle(style)
	d.SetX(x)
	d.MultiCell(0, lineHeight, d.prepareText(text), "", fpdf.AlignLeft, false)
}

// prepareText fails the document on a character that would print as an empty box.
func (d document) prepareText(text string) string {
	if err := CheckText("", text); err != nil {
		d.SetError(err)
		return ""
	}
	return normalizeText(text)
}

func (d document) encode() ([]byte, error) {
	var buffer bytes.Buffer
	if err := d.Output(&buffer); err != nil {
		return nil, fmt.Errorf("write PDF: %w", err)
	}
	return buffer.Bytes(), nil
}

var monthNames = [...]string{
	"janvier", "février", "mars", "avril", "mai", "juin", "juillet", "août", "septembre", "octobre", "novembre", "décembre",
}

// formatDate returns the date in Paris, such as "1er mars 2027".
func formatDate(instant time.Time) string {
	year, month, day := instant.In(clock.Paris).Date()
	if day == 1 {
		return fmt.Sprintf("1er %s %d", monthNames[month-1], year)
	}
	return fmt.Sprintf("%d %s %d", day, monthNames[month-1], year)
}

func formatCommune(source parcel.Parcel) string {
	return fmt.Sprintf("%s (code INSEE %s)", source.CommuneName, source.ID.InseeCode())
}

func formatAddress(street, postcode, city string) string {
	return strings.TrimSpace(street) + "\n" + postcode + " " + city
}
