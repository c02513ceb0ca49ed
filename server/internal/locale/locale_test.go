package locale

import (
	"encoding/json"
	"io/fs"
	"maps"
	"os"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func listKeys(t *testing.T, language Language) []string {
	paths, err := fs.Glob(messageFiles, "messages/*."+string(language)+".json")
	require.NoError(t, err)
	var keys []string
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		var messages map[string]any
		require.NoError(t, json.Unmarshal(content, &messages))
		keys = slices.AppendSeq(keys, maps.Keys(messages))
	}
	slices.Sort(keys)
	return keys
}

func listErrorCodes(t *testing.T) []string {
	declaration := regexp.MustCompile(`New\((?:apperror\.)?[A-Z]\w+, "([a-z_]+)"\)`)
	sources := os.DirFS("..")
	var codes []string
	err := fs.WalkDir(sources, ".", func(path string, _ fs.DirEntry, err error) error {
		if err != nil || !strings.HasSuffix(path, ".go") {
			return err
		}
		source, err := fs.ReadFile(sources, path)
		for _, match := range declaration.FindAllSubmatch(source, -1) {
			codes = append(codes, string(match[1]))
		}
		return err
	})
	require.NoError(t, err)
	return codes
}

func TestBothLanguagesHaveTheSameKeys(t *testing.T) {
	assert.Equal(t, listKeys(t, French), listKeys(t, English))
}

func TestNoKeyIsDefinedInTwoFiles(t *testing.T) {
	assert.Equal(t, slices.Compact(listKeys(t, French)), listKeys(t, French))
}

func TestEveryErrorCodeHasAText(t *testing.T) {
	codes := listErrorCodes(t)
	require.Contains(t, codes, "not_found")
	assert.Subset(t, listKeys(t, French), codes)
}

func TestMatchDefaultsToFrench(t *testing.T) {
	for header, expected := range map[string]Language{"": French, "de": French, "fr-CA": French, "en-GB,en;q=0.9": English, "de, en;q=0.5": English} {
		assert.Equal(t, expected, Match(header), header)
	}
}
