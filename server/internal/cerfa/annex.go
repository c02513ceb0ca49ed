package cerfa

import (
	"fmt"
	"strings"

	"lopin/internal/clock"
)

const (
	// mandateFormat is the text that the app shows above the signature pad. See MandateVersion.
	mandateFormat = "«\u00a0J’autorise Lopin à préparer et à transmettre en mon nom ma demande d’extrait pour la parcelle %s à %s. " +
		"La réponse me sera adressée directement.\u00a0»"

	annexValueX = pageMargin + 120
	// mandateHeight covers the longest mandate, so that it stays on one page with its signature.
	mandateHeight = 10*lineHeight + signatureHeight
)

func (d document) writeAnnex(form Form) {
	d.AddPage()
	d.writeParagraph(pageMargin, titleStyle, "Annexe à la demande d’extrait de matrice cadastrale")
	d.Ln(5)
	d.writeParagraph(pageMargin, labelStyle, "Formulaire n°\u00a06815-EM-SD (cerfa n°\u00a011565*04) · article L.\u00a0107\u00a0A du livre des procédures fiscales")

	d.writeHeading("Demandeur")
	d.writeRow("Nom et prénom", form.FullName)
	d.writeRow("Adresse", formatAddress(form.Address, form.Postcode, form.City))
	d.writeRow("Adresse électronique", form.Email)

	d.writeHeading("Parcelle")
	d.writeRow("Identifiant", string(form.Parcel.ID))
	d.writeRow("Commune", formatCommune(form.Parcel))
	d.writeRow("Section et numéro", form.Parcel.ID.FormatReference())
	d.writeRow("Situation", formatNearestAddress(form.NearestAddress))
	d.writeRow("Lots de copropriété", form.LotNumbers)

	d.writeHeading("Motif de la demande")
	d.writeRow("Motif", form.ReasonLabel)
	d.writeRow("Précisions", form.ReasonText)

	d.writeHeading("Envoi de la réponse")
	d.writeParagraph(pageMargin, bodyStyle, formatReplyChoice(form))

	d.writeMandate(form)
}

func formatReplyChoice(form Form) string {
	if form.IsEmailReply {
		return "Je choisis de recevoir l’extrait par voie électronique (article R*\u00a0107\u00a0A-6 du livre des procédures fiscales), " +
			"à l’adresse suivante\u00a0: " + form.Email
	}
	return "Je souhaite recevoir l’extrait par courrier, à l’adresse postale indiquée ci-dessus."
}

func (d document) writeMandate(form Form) {
	if d.GetY()+mandateHeight > pageHeight-verticalMargin {
		d.AddPage()
	}
	d.writeHeading("Mandat")
	d.writeParagraph(pageMargin, bodyStyle, fmt.Sprintf(mandateFormat, form.Parcel.ID.FormatReference(), form.Parcel.CommuneName))
	d.Ln(5)
	d.writeParagraph(pageMargin, labelStyle, fmt.Sprintf(
		"Mandat (version %s) signé à l’écran le %s à %s, heure de Paris.\nLopin est un service privé, indépendant de l’administration fiscale.",
		MandateVersion, formatDate(form.SignedAt), form.SignedAt.In(clock.Paris).Format("15\u00a0h\u00a004")))
	d.Ln(8)
	x := pageWidth - pageMargin - signatureWidth
	d.writeParagraph(x, labelStyle, "Signature du demandeur")
	d.drawSignature(x, d.GetY(), form.Signature)
}

func (d document) writeHeading(text string) {
	d.Ln(12)
	d.writeParagraph(pageMargin, headingStyle, text)
	d.SetDrawColor(190, 190, 190)
	d.SetLineWidth(0.5)
	d.Line(pageMargin, d.GetY()+2, pageMargin+textWidth, d.GetY()+2)
	d.Ln(7)
}

// writeRow writes nothing for an empty value.
func (d document) writeRow(label, value string) {
	if value = strings.TrimSpace(value); value == "" {
		return
	}
	d.Cell(annexValueX-pageMargin, lineHeight, d.prepareText(labelStyle, label))
	d.writeParagraph(annexValueX, bodyStyle, value)
	d.Ln(1.5)
}
