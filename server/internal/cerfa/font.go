package cerfa

import (
	"bytes"
	"compress/zlib"
	_ "embed"
	"encoding/json"
	"errors"
	"strings"
	"sync"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
	"golang.org/x/text/encoding/charmap"
)

// frenchCharacters is the repertoire of the prepared subsets. All of it is in Windows-1252.
const frenchCharacters = " !\"#$%&'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[\\]_abcdefghijklmnopqrstuvwxyz" +
	"àâçéèêëîïôœùûüÿÀÂÇÉÈÊËÎÏÔŒÙÛÜ«»’…–·°²€\u00a0"

var (
	//go:embed fonts/Inter-Regular.ttf
	regularFontFile []byte
	//go:embed fonts/Inter-SemiBold.ttf
	boldFontFile []byte

	regularFace = mustParseTypeface("Inter-Regular", regularFontFile)
	boldFace    = mustParseTypeface("Inter-SemiBold", boldFontFile)
)

// typeface is one weight of Inter.
//
// fpdf parses and subsets a Unicode font for each document, which costs more than all the rest of it.
// So French text uses a subset that is prepared once, and only other text uses the full font.
type typeface struct {
	name      string
	file      []byte
	parsed    *sfnt.Font
	getSubset func() (fontSubset, error)
}

// fontSubset holds the arguments of fpdf's AddFontFromBytes.
type fontSubset struct {
	definition, compressedFile []byte
}

func mustParseTypeface(name string, file []byte) *typeface {
	parsed, err := sfnt.Parse(file)
	if err != nil {
		panic(err)
	}
	face := &typeface{name: name, file: file, parsed: parsed}
	face.getSubset = sync.OnceValues(face.buildSubset)
	return face
}

// selectFont sets the font that prints text, and returns text in the encoding of that font.
func (f *typeface) selectFont(pdf *fpdf.Fpdf, size float64, text string) string {
	if strings.ContainsFunc(text, isOutsideSubset) {
		pdf.AddUTF8FontFromBytes(f.name, "", f.file)
		pdf.SetFont(f.name, "", size)
		return text
	}
	subset, subsetErr := f.getSubset()
	encoded, encodingErr := charmap.Windows1252.NewEncoder().String(text)
	pdf.SetError(errors.Join(subsetErr, encodingErr))
	family := f.name + "-French"
	pdf.AddFontFromBytes(family, "", subset.definition, subset.compressedFile)
	pdf.SetFont(family, "", size)
	return encoded
}

func isOutsideSubset(character rune) bool {
	return character != '\n' && !strings.ContainsRune(frenchCharacters, character)
}

func (f *typeface) buildSubset() (fontSubset, error) {
	// PDF font metrics are in thousandths of an em.
	em := fixed.I(1000)
	widths := make([]int, 256)
	for _, character := range frenchCharacters {
		glyphIndex, indexErr := f.parsed.GlyphIndex(nil, character)
		advance, advanceErr := f.parsed.GlyphAdvance(nil, glyphIndex, em, font.HintingNone)
		if err := errors.Join(indexErr, advanceErr); err != nil {
			return fontSubset{}, err
		}
		code, _ := charmap.Windows1252.EncodeRune(character)
		widths[code] = advance.Round()
	}

	descriptor := fpdf.FontDescType{Ascent: 969, Descent: -241, CapHeight: 728, StemV: 80, Flags: fpdf.FontFlagNonsymbolic}
	box := &descriptor.FontBBox
	box.Xmin, box.Ymin, box.Xmax, box.Ymax = -200, descriptor.Descent, 1100, descriptor.Ascent

	file := fpdf.UTF8CutFont(f.file, frenchCharacters)
	var compressed bytes.Buffer
	compressor := zlib.NewWriter(&compressed)
	_, compressionErr := compressor.Write(file)
	definition, err := json.Marshal(map[string]any{
		"Tp": "TrueType", "Name": "LOPINF+" + f.name, "File": f.name + ".z", "OriginalSize": len(file), "Cw": widths,
		"Desc": descriptor,
	})
	err = errors.Join(err, compressionErr, compressor.Close())
	return fontSubset{definition: definition, compressedFile: compressed.Bytes()}, err
}
