package cerfa

import (
	"fmt"
	"strings"
	"unicode"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"

	"lopin/internal/apperror"
)

var ErrUnsupportedCharacter = apperror.New(apperror.Invalid, "unsupported_character")

// maxPrintableRune is the limit of fpdf, which encodes each character in two bytes.
const maxPrintableRune = 0xFFFF

// CheckText refuses text that holds a character which the font lacks, and names field and that character.
func CheckText(field, text string) error {
	var buffer sfnt.Buffer
	for _, character := range NormalizeText(text) {
		if character == '\n' {
			continue
		}
		glyphIndex, err := regularFace.parsed.GlyphIndex(&buffer, character)
		if err != nil || glyphIndex == 0 || character > maxPrintableRune || unicode.IsControl(character) {
			return ErrUnsupportedCharacter.WithField(field).WithData(map[string]any{
				"Character": string(character),
				"CodePoint": fmt.Sprintf("%U", character),
			})
		}
	}
	return nil
}

// NormalizeLine is NormalizeText on one line, with one space for each run of white space.
func NormalizeLine(text string) string {
	return strings.Join(strings.Fields(NormalizeText(text)), " ")
}

// NormalizeText composes accents, unifies line breaks and removes the invisible marks that come with pasted text.
func NormalizeText(text string) string {
	return norm.NFC.String(strings.Map(func(character rune) rune {
		switch {
		case strings.ContainsRune("\r\v\f\u0085\u2028\u2029", character):
			return '\n'
		case character == '\t':
			return ' '
		case unicode.In(character, unicode.Cf, unicode.Variation_Selector):
			return -1
		default:
			return character
		}
	}, strings.ReplaceAll(text, "\r\n", "\n")))
}
