package request

import (
	_ "embed"
	"fmt"
	"strings"
	"text/template"

	"lopin/internal/mail"
)

//go:embed letter.txt
var letterText string

var letterTemplate = template.Must(template.New("letter").Parse(letterText))

// buildMessage writes the email to the office. Replies go to replyAddress, so that they never reach the server.
func buildMessage(request *Request, replyAddress string, pdf []byte) (mail.Message, error) {
	var text strings.Builder
	err := letterTemplate.Execute(&text, struct {
		*Request
		ReplyAddress string
	}{request, replyAddress})
	if err != nil {
		return mail.Message{}, fmt.Errorf("write letter of request %s: %w", request.ID, err)
	}
	return mail.Message{
		To:          request.Office.Email,
		FromName:    request.Requester.FullName + " via Lopin",
		ReplyTo:     replyAddress,
		Subject:     fmt.Sprintf("Demande d’extrait de matrice cadastrale – %s, parcelle %s", request.Parcel.CommuneName, request.ParcelID.FormatReference()),
		Text:        text.String(),
		ReportToken: *request.ReportToken,
		Attachment:  &mail.Attachment{Name: "cerfa-11565-" + string(request.ParcelID) + ".pdf", Content: pdf},
	}, nil
}
