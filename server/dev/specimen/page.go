package specimen

import "codeberg.org/go-pdf/fpdf"

const (
	pageWidth   = 595.0
	pageHeight  = 842.0
	leftEdge    = 38.0
	rightEdge   = 558.0
	textIndent  = leftEdge + 8
	titleHeight = 18.0
)

var usageRules = []string{
	"L’extrait contient des données personnelles. En signant, le demandeur s’engage :",
	"•  à respecter la vie privée, l’honneur et la réputation des personnes qui y figurent ;",
	"•  à ne s’en servir ni pour du démarchage, ni pour un publipostage ;",
	"•  à recueillir l’accord de la personne inscrite avant de réutiliser ce qui la concerne ;",
	"•  à ne constituer aucun fichier contraire à la loi Informatique et Libertés.",
	"",
	"Un usage détourné de ces informations est puni par les articles 226-21 et 226-22 du code pénal.",
	"Qui agit pour un tiers lui transmet ces règles avec l’extrait, et n’en garde pas de copie.",
}

// page draws in the coordinates of the fields, from the bottom left corner.
type page struct {
	*fpdf.Fpdf
	encodeText func(string) string
}

func drawPage() *fpdf.Fpdf {
	pdf := fpdf.NewCustom(&fpdf.InitType{UnitStr: fpdf.UnitPoint, Size: fpdf.SizeType{Wd: pageWidth, Ht: pageHeight}})
	p := page{Fpdf: pdf, encodeText: pdf.UnicodeTranslatorFromDescriptor("cp1252")}
	p.AddPage()
	p.SetLineWidth(0.6)
	p.drawHeader()

	p.drawSection("DEMANDEUR", 716, 602)
	p.drawSection("SITUATION DU BIEN", 591, 518)
	p.drawSection("1. RECHERCHE PAR PARCELLE", 512, 429)
	p.drawSection("2. RECHERCHE PAR PERSONNE", 423, 345)
	p.drawSection("RÈGLES D’UTILISATION", 334, 140)

	p.SetFont("Helvetica", "", 9.5)
	p.writeCentered(104, 480, "Section")
	p.writeCentered(233, 480, "Numéro de plan")
	p.writeCentered(427, 480, "Adresse ou lieu-dit")
	p.drawCheckbox(textIndent, 388, "Seule titulaire de droits")
	p.drawCheckbox(222, 388, "Titulaire avec d’autres personnes")
	p.writeText(448, 114, "Signature du demandeur")
	for _, field := range fields {
		p.drawField(field)
	}
	for index, rule := range usageRules {
		p.writeText(textIndent+8, 292-18*float64(index), rule)
	}
	p.SetFont("Helvetica", "I", 8)
	p.writeText(leftEdge, 40, "Spécimen sans valeur administrative : ne pas envoyer.")
	return pdf
}

func (p page) drawHeader() {
	p.SetFont("Helvetica", "B", 10)
	p.writeText(leftEdge, 800, "N° 11565*04")
	p.writeRightAligned(rightEdge, 800, "6815-EM-SD")
	p.SetFont("Helvetica", "B", 16)
	p.writeCentered(pageWidth/2, 754, "Demande d’extrait de matrice cadastrale")
	p.SetFont("Helvetica", "I", 9)
	p.writeCentered(pageWidth/2, 737, "Une demande par commune. L’extrait décrit la situation au 1er janvier de la dernière année d’imposition.")

	p.SetTextColor(176, 32, 40)
	p.SetDrawColor(176, 32, 40)
	p.SetFont("Helvetica", "B", 15)
	p.writeCentered(pageWidth/2, 798, "SPÉCIMEN")
	p.RoundedRect(pageWidth/2-56, pageHeight-817, 112, 26, 4, "1234", "D")
	p.SetTextColor(0, 0, 0)
	p.SetDrawColor(0, 0, 0)
}

func (p page) drawSection(title string, top, bottom float64) {
	p.SetFillColor(232, 234, 238)
	p.Rect(leftEdge, pageHeight-top, rightEdge-leftEdge, titleHeight, "FD")
	p.Rect(leftEdge, pageHeight-top, rightEdge-leftEdge, top-bottom, "D")
	p.SetFont("Helvetica", "B", 10)
	p.writeText(textIndent, top-12.5, title)
}

func (p page) drawField(field field) {
	baseline := (field.bottom+field.top)/2 - 3.5
	p.writeRightAligned(field.left-4, baseline, field.label)
	if field.name == postcodeFieldName {
		const cellCount = 5
		cellWidth := (field.right - field.left) / cellCount
		for index := range cellCount {
			p.Rect(field.left+float64(index)*cellWidth, pageHeight-field.top+1, cellWidth, field.top-field.bottom-2, "D")
		}
		return
	}
	p.SetDashPattern([]float64{0.6, 2}, 0)
	p.Line(field.left+3, pageHeight-baseline+1.5, field.right-3, pageHeight-baseline+1.5)
	p.SetDashPattern(nil, 0)
}

func (p page) drawCheckbox(x, baseline float64, label string) {
	p.Rect(x, pageHeight-baseline-8, 9, 9, "D")
	p.writeText(x+14, baseline, label)
}

func (p page) writeText(x, baseline float64, text string) {
	p.Text(x, pageHeight-baseline, p.encodeText(text))
}

func (p page) writeCentered(center, baseline float64, text string) {
	p.writeText(center-p.GetStringWidth(p.encodeText(text))/2, baseline, text)
}

func (p page) writeRightAligned(right, baseline float64, text string) {
	p.writeText(right-p.GetStringWidth(p.encodeText(text)), baseline, text)
}
