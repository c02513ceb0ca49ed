package cerfa

import (
	"cmp"
	"fmt"
	"strings"
)

const recipientX = 310.0

// RenderFollowUp returns the letter that the user signs and posts to an office that did not answer.
func RenderFollowUp(letter FollowUp) ([]byte, error) {
	reference := letter.Parcel.ID.FormatReference()
	d := newDocument("Lettre de relance, parcelle "+reference, letter.WrittenAt)
	d.AddPage()
	d.SetY(pageMargin)
	d.writeParagraph(pageMargin, headingStyle, letter.FullName)
	d.writeParagraph(pageMargin, bodyStyle, formatAddress(letter.Address, letter.Postcode, letter.City)+"\n"+letter.Email)
	d.Ln(lineHeight)
	d.writeParagraph(recipientX, headingStyle, cmp.Or(letter.OfficeName, "Service des impôts fonciers"))
	// Without a listed office, the blank lines take a handwritten address.
	d.writeParagraph(recipientX, bodyStyle, cmp.Or(letter.OfficeAddress, " \n \n "))
	d.Ln(lineHeight)
	d.writeParagraph(recipientX, bodyStyle, letter.City+", le "+formatDate(letter.WrittenAt))
	d.Ln(1.5 * lineHeight)
	d.writeParagraph(pageMargin, headingStyle, "Objet\u00a0: relance de ma demande d’extrait de matrice cadastrale, parcelle "+reference)
	d.writeParagraph(pageMargin, labelStyle, "Pièce jointe\u00a0: copie de ma demande")
	d.Ln(lineHeight / 2)
	for _, paragraph := range formatFollowUpParagraphs(letter) {
		d.Ln(lineHeight / 2)
		d.writeParagraph(pageMargin, bodyStyle, paragraph)
	}
	d.Ln(lineHeight)
	d.writeParagraph(recipientX, bodyStyle, letter.FullName)
	return d.encode()
}

func formatFollowUpParagraphs(letter FollowUp) []string {
	channel, replyAddress := "par courrier", "à mon adresse postale"
	if letter.IsEmailed {
		channel, replyAddress = "par courriel", "par voie électronique, à l’adresse indiquée en tête de cette lettre"
	}
	details := letter.Parcel.CommuneName + ", identifiant " + string(letter.Parcel.ID)
	if lotNumbers := strings.TrimSpace(letter.LotNumbers); lotNumbers != "" {
		details += ", lots de copropriété\u00a0: " + lotNumbers
	}
	return []string{
		"Madame, Monsieur,",
		fmt.Sprintf("Le %s, je vous ai adressé %s une demande d’extrait de matrice cadastrale pour la parcelle %s "+
			"(%s). Sauf erreur de ma part, elle est restée sans réponse.",
			formatDate(letter.RequestedAt), channel, letter.Parcel.ID.FormatReference(), details),
		"L’article L.\u00a0107\u00a0A du livre des procédures fiscales permet à toute personne d’obtenir, à titre ponctuel, " +
			"les informations cadastrales relatives à un immeuble déterminé. Je vous remercie donc de bien vouloir me transmettre cet extrait " +
			replyAddress + ".",
		"Le silence gardé pendant un mois à compter de la réception d’une demande vaut refus (articles R*\u00a0311-12 et R.\u00a0311-13 " +
			"du code des relations entre le public et l’administration). À défaut de réponse, je me réserve la possibilité de saisir " +
			"la Commission d’accès aux documents administratifs (CADA) dans les deux mois qui suivent ce refus (article R.\u00a0343-1 du même code).",
		"Je vous prie d’agréer, Madame, Monsieur, l’expression de mes salutations distinguées.",
	}
}
