package search

import (
	"regexp"
	"strings"
)

const (
	codeExpression          = `\d{5}|2[ab]\d{3}`
	prefixExpression        = `(?:(?P<prefix>\d{3}) ?)?`
	letterSectionExpression = `(?P<section>0?[a-z]|[a-z]{2}) ?(?P<number>\d{1,4})`
)

var (
	idPattern = regexp.MustCompile(`^(?P<commune>` + codeExpression + `)(?P<prefix>\d{3})(?P<section>[0-9a-z]{2})(?P<number>\d{4})$`)
	// referencePatterns are tried in order: "ab 123", "bordeaux ab 123", "strasbourg 64 1", "ab 123 a bordeaux".
	referencePatterns = []*regexp.Regexp{
		regexp.MustCompile(`^` + prefixExpression + letterSectionExpression + `$`),
		regexp.MustCompile(`^(?P<commune>.+?) ` + prefixExpression + letterSectionExpression + `$`),
		regexp.MustCompile(`^(?P<commune>.+?) ` + prefixExpression + `(?P<section>\d{1,2}) (?P<number>\d{1,4})$`),
		regexp.MustCompile(`^` + prefixExpression + letterSectionExpression + ` (?:a |de )?(?P<commune>.+)$`),
	}
	// attachedCodePattern matches a code with the rest of a reference attached, as in "33063ab123".
	attachedCodePattern = regexp.MustCompile(`^(` + codeExpression + `)(\d*[a-z])`)
	// shortNumberLabelPattern needs "section" before "n" or "no", which are otherwise sections themselves.
	shortNumberLabelPattern = regexp.MustCompile(`\b(section \w{1,2}) no? `)
	labelPattern            = regexp.MustCompile(`\b(?:parcelle|parcel|cadastree?|cadastrale|commune(?: de)?|prefixe|section|numero|number)\b`)
)

// typedReference holds the parts of a parcel reference as typed. commune is a name, a code, both, or empty.
type typedReference struct {
	commune string
	// section starts with the prefix, when there is one.
	section string
	number  string
	// isID means that the text was a full ID, whose code is an INSEE code and never a postcode.
	isID bool
}

// parseReference reports whether text can be read as a parcel reference. It may be an address all the same.
func parseReference(text string) (typedReference, bool) {
	text = shortNumberLabelPattern.ReplaceAllString(normalizeText(text), "$1 ")
	words := strings.Fields(labelPattern.ReplaceAllString(text, " "))
	if reference, ok := matchReference(idPattern, strings.Join(words, "")); ok {
		reference.isID = true
		return reference, true
	}
	text = attachedCodePattern.ReplaceAllString(strings.Join(words, " "), "$1 $2")
	for _, pattern := range referencePatterns {
		if reference, ok := matchReference(pattern, text); ok {
			return reference, true
		}
	}
	return typedReference{}, false
}

func matchReference(pattern *regexp.Regexp, text string) (typedReference, bool) {
	match := pattern.FindStringSubmatch(text)
	if match == nil {
		return typedReference{}, false
	}
	parts := map[string]string{}
	for index, name := range pattern.SubexpNames() {
		parts[name] = match[index]
	}
	reference := typedReference{commune: parts["commune"], section: parts["prefix"] + parts["section"], number: parts["number"]}
	return reference, strings.Trim(reference.number, "0") != ""
}
