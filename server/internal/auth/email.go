package auth

import (
	"net/mail"
	"strings"

	"lopin/internal/apperror"
)

const maxEmailLength = 254

var ErrInvalidEmail = apperror.New(apperror.Invalid, "invalid_email").WithField("email")

// normalizeEmail returns the bare, lower-case address. It must be ASCII, as the offices' mail servers may accept nothing else.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailLength {
		return "", ErrInvalidEmail
	}
	_, domain, _ := strings.Cut(email, "@")
	isASCII := !strings.ContainsFunc(email, func(character rune) bool { return character > '~' })
	if !isASCII || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrInvalidEmail
	}
	return email, nil
}
