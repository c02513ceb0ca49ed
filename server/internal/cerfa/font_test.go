package cerfa

import (
	"bytes"
	"compress/zlib"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
)

func loadOutline(t *testing.T, font *sfnt.Font, character rune) sfnt.Segments {
	t.Helper()
	glyphIndex, err := font.GlyphIndex(nil, character)
	require.NoError(t, err)
	require.NotZero(t, glyphIndex, "%q", character)
	outline, err := font.LoadGlyph(nil, glyphIndex, fixed.I(1000), nil)
	require.NoError(t, err)
	return outline
}

func TestSubsetHasTheOutlineOfEveryFrenchCharacter(t *testing.T) {
	t.Parallel()
	for _, face := range []*typeface{regularFace, boldFace} {
		subset, err := face.getSubset()
		require.NoError(t, err)
		reader, err := zlib.NewReader(bytes.NewReader(subset.compressedFile))
		require.NoError(t, err)
		file, err := io.ReadAll(reader)
		require.NoError(t, err)
		parsed, err := sfnt.Parse(file)
		require.NoError(t, err)

		for _, character := range frenchCharacters {
			assert.Equal(t, loadOutline(t, face.parsed, character), loadOutline(t, parsed, character), "%q", character)
		}
	}
}
