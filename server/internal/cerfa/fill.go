package cerfa

import (
	"cmp"
	"fmt"

	"codeberg.org/go-pdf/fpdf"

	"lopin/internal/clock"
)

// The names of the official form's fields.
const (
	fullNameField      = "a1"
	addressField       = "a2"
	postcodeField      = "a3"
	cityField          = "a4"
	departmentField    = "a5"
	communeField       = "a6"
	sectionField       = "a8"
	numberField        = "a9"
	parcelAddressField = "a10"
	lotNumbersField    = "a11"
	dayField           = "a14"
	monthField         = "a15"
	yearField          = "a16"
)

var requiredFields = []string{
	fullNameField, addressField, postcodeField, cityField, departmentField, communeField, sectionField,
	numberField, parcelAddressField, lotNumbersField, dayField, monthField, yearField,
}

const (
	postcodeLength = 5
	fieldPadding   = 3.0
	// eraseMargin reaches the first dot of a line, and stops short of the table borders.
	eraseMargin = 3.6
	// capHeightRatio is the height of Inter's capitals for a font size of 1.
	capHeightRatio = 0.73
)

func fillTemplate(blank *template, form Form) ([]byte, error) {
	if err := checkForm(form); err != nil {
		return nil, err
	}
	// The nearest address is only a hint, which the user cannot correct.
	if CheckText("", form.NearestAddress) != nil {
		form.NearestAddress = ""
	}
	d := newDocument("Demande d’extrait de matrice cadastrale, parcelle "+form.Parcel.ID.FormatReference(), form.SignedAt)
	if form.IsPreview {
		d.SetFooterFunc(d.drawWatermark)
	}
	d.AddPage()
	blank.page.draw(d)
	d.writeFormValues(blank.fields, form)
	d.writeAnnex(form)
	return d.encode()
}

func checkForm(form Form) error {
	if len(form.Postcode) != postcodeLength {
		return fmt.Errorf("postcode has %d bytes: expected %d", len(form.Postcode), postcodeLength)
	}
	return cmp.Or(
		CheckText("fullName", form.FullName),
		CheckText("address", form.Address),
		CheckText("city", form.City),
		CheckText("email", form.Email),
		CheckText("lotNumbers", form.LotNumbers),
		CheckText("reasonText", form.ReasonText),
	)
}

func (d document) writeFormValues(fields map[string]rectangle, form Form) {
	id := form.Parcel.ID
	d.writeOnDottedLine(fields[fullNameField], fpdf.AlignLeft, form.FullName)
	d.writeOnDottedLine(fields[addressField], fpdf.AlignLeft, form.Address)
	d.writeOnDottedLine(fields[cityField], fpdf.AlignLeft, form.City)
	d.writeOnDottedLine(fields[departmentField], fpdf.AlignLeft, fmt.Sprintf("%s (%s)", form.Parcel.DepartmentName, id.DepartmentCode()))
	d.writeOnDottedLine(fields[communeField], fpdf.AlignLeft, formatCommune(form.Parcel))
	d.writeOnDottedLine(fields[sectionField], fpdf.AlignCenter, id.FormatSection())
	d.writeOnDottedLine(fields[numberField], fpdf.AlignCenter, id.FormatNumber())
	d.writeOnDottedLine(fields[parcelAddressField], fpdf.AlignLeft, formatNearestAddress(form.NearestAddress))
	d.writeOnDottedLine(fields[lotNumbersField], fpdf.AlignLeft, form.LotNumbers)

	cell := fields[postcodeField]
	cell.width /= postcodeLength
	for _, digit := range form.Postcode {
		d.writeCentered(cell, string(digit))
		cell.x += cell.width
	}

	signedAt := form.SignedAt.In(clock.Paris)
	d.writeCentered(fields[dayField], signedAt.Format("02"))
	d.writeCentered(fields[monthField], signedAt.Format("01"))
	d.writeCentered(fields[yearField], signedAt.Format("2006"))

	// The signature has no field. Its free area starts below the year.
	year := fields[yearField]
	d.drawSignature(year.x, year.y+year.height+6, form.Signature)
}

// writeOnDottedLine erases the dots behind text, which would read as punctuation.
func (d document) writeOnDottedLine(field rectangle, alignment, text string) {
	text = d.prepareText(bodyStyle, NormalizeLine(text))
	if text == "" {
		return
	}
	x, baseline, width := d.fitText(field, alignment, text)
	d.SetFillColor(255, 255, 255)
	d.Rect(x-eraseMargin, baseline-eraseMargin, width+2*eraseMargin, 2*eraseMargin, "F")
	d.Text(x, baseline, text)
}

func (d document) writeCentered(field rectangle, text string) {
	text = d.prepareText(bodyStyle, text)
	x, baseline, _ := d.fitText(field, fpdf.AlignCenter, text)
	d.Text(x, baseline, text)
}

// fitText reduces the font size until the prepared text fits field on one line, and returns the position of text.
func (d document) fitText(field rectangle, alignment, text string) (x, baseline, width float64) {
	width = d.GetStringWidth(text)
	if maxWidth := field.width - 2*fieldPadding; width > maxWidth {
		d.SetFontSize(bodyStyle.size * maxWidth / width)
		width = maxWidth
	}
	x = field.x + fieldPadding
	if alignment == fpdf.AlignCenter {
		x = field.x + (field.width-width)/2
	}
	return x, field.y + (field.height+bodyStyle.size*capHeightRatio)/2, width
}

func (d document) drawWatermark() {
	text := d.prepareText(textStyle{face: boldFace, size: 120}, "APERÇU")
	d.SetAlpha(0.09, "Normal")
	d.TransformBegin()
	d.TransformRotate(50, pageWidth/2, pageHeight/2)
	d.Text((pageWidth-d.GetStringWidth(text))/2, pageHeight/2+44, text)
	d.TransformEnd()
	d.SetAlpha(1, "Normal")
}

// formatNearestAddress qualifies the address, which can be that of a neighbouring parcel.
func formatNearestAddress(address string) string {
	if address == "" {
		return ""
	}
	return address + " (adresse la plus proche)"
}
