package fakegeocoder

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	accentPattern = regexp.MustCompile(`\p{Mn}`)
	wordPattern   = regexp.MustCompile(`[a-z0-9]+`)
	// optionalWords can be in a query without being in the name that it finds.
	optionalWords = []string{"a", "d", "de", "des", "du", "l", "la", "le", "les"}
)

func splitWords(text string) []string {
	return wordPattern.FindAllString(accentPattern.ReplaceAllString(norm.NFD.String(strings.ToLower(text)), ""), -1)
}

// matchesQuery requires each query word among words. The last one may be unfinished.
func matchesQuery(words, queryWords []string) bool {
	for index, queryWord := range queryWords {
		isLast := index == len(queryWords)-1
		isFound := slices.ContainsFunc(words, func(word string) bool {
			return word == queryWord || isLast && strings.HasPrefix(word, queryWord)
		})
		if !isFound && (index == 0 || !slices.Contains(optionalWords, queryWord)) {
			return false
		}
	}
	return len(queryWords) > 0
}
