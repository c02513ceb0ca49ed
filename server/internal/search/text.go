package search

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	accentPattern       = regexp.MustCompile(`\p{Mn}`)
	separatorPattern    = regexp.MustCompile(`[^a-z0-9]+`)
	saintPattern        = regexp.MustCompile(`\bst(e?) `)
	spellingNormalizers = strings.NewReplacer("œ", "oe", "æ", "ae", "n°", " numero ", "nº", " numero ")
)

// normalizeText returns lower-case ASCII words separated by single spaces, with "St" spelled out.
func normalizeText(text string) string {
	text = accentPattern.ReplaceAllString(norm.NFD.String(spellingNormalizers.Replace(strings.ToLower(text))), "")
	text = strings.TrimSpace(separatorPattern.ReplaceAllString(text, " "))
	return saintPattern.ReplaceAllString(text, "saint$1 ")
}

// hasWordPrefix reports whether prefix occurs in text at the start of a word. Both are normalized.
func hasWordPrefix(text, prefix string) bool {
	return strings.Contains(" "+text, " "+prefix)
}
