package relay

import (
	"bytes"
	"errors"
	"io"
	"strings"

	"github.com/emersion/go-message/mail"
)

type Message struct {
	To          string       `json:"to"`
	Subject     string       `json:"subject"`
	Text        string       `json:"text"`
	Attachments []Attachment `json:"attachments"`
	Envelope    Envelope     `json:"-"`
	Header      mail.Header  `json:"-"`
}

type Attachment struct {
	Name        string `json:"name"`
	ContentType string `json:"contentType"`
	Content     []byte `json:"content"`
}

func parseMessage(envelope Envelope, content []byte) (Message, error) {
	reader, err := mail.CreateReader(bytes.NewReader(content))
	if err != nil {
		return Message{}, err
	}
	message := Message{To: envelope.Recipient, Attachments: []Attachment{}, Envelope: envelope, Header: reader.Header}
	if message.Subject, err = reader.Header.Subject(); err != nil {
		return Message{}, err
	}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return message, nil
		}
		if err != nil {
			return Message{}, err
		}
		if err := message.addPart(part); err != nil {
			return Message{}, err
		}
	}
}

func (m *Message) addPart(part *mail.Part) error {
	body, err := io.ReadAll(part.Body)
	if err != nil {
		return err
	}
	header, isAttachment := part.Header.(*mail.AttachmentHeader)
	if !isAttachment {
		m.Text += strings.ReplaceAll(string(body), "\r\n", "\n")
		return nil
	}
	name, nameErr := header.Filename()
	contentType, _, typeErr := header.ContentType()
	m.Attachments = append(m.Attachments, Attachment{Name: name, ContentType: contentType, Content: body})
	return errors.Join(nameErr, typeErr)
}
