package request

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	ignoredCharacters = regexp.MustCompile(`[\x{0300}-\x{036f}-]`)
	canvassingTerms   = regexp.MustCompile(`prospection|demarchage|mailing|publipostage|canvassing`)
)

// isCanvassing looks for a banned term, ignoring case, accents and hyphens.
// The app restates this rule, and both run testdata/canvassing-cases.json.
func isCanvassing(text string) bool {
	folded := ignoredCharacters.ReplaceAllString(norm.NFD.String(strings.ToLower(text)), "")
	return canvassingTerms.MatchString(folded)
}
