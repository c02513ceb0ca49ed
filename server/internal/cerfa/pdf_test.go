package cerfa_test

import (
	"bytes"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/pdfcpu/pdfcpu/pkg/api"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/model"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/types"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
)

// textRun is one line of text. Its position is in points, from the bottom left corner of the page.
type textRun struct {
	text       string
	x, y, size float64
}

// page holds what Lopin wrote on a page, without the template's own drawing.
type page struct {
	content string
	runs    []textRun
}

var textOperatorPattern = regexp.MustCompile(`(?s)([\d.]+) Tf|BT ([\d.-]+) ([\d.-]+) Td \(((?:\\.|[^\\)])*)\) ?Tj`)

func parsePDF(t testing.TB, content []byte) *model.Context {
	t.Helper()
	document, err := api.ReadAndValidate(t.Context(), bytes.NewReader(content), model.NewStatelessConfiguration())
	require.NoError(t, err)
	return document
}

func readPages(t testing.TB, content []byte) []page {
	t.Helper()
	document := parsePDF(t, content)
	pages := make([]page, document.PageCount)
	for index := range pages {
		dictionary, _, _, err := document.PageDict(t.Context(), index+1, false)
		require.NoError(t, err)
		stream, err := document.PageContent(dictionary, index+1)
		require.NoError(t, err)
		pages[index] = page{content: string(stream), runs: readTextRuns(t, string(stream))}
	}
	return pages
}

func readTextRuns(t testing.TB, content string) []textRun {
	t.Helper()
	var runs []textRun
	var size float64
	for _, match := range textOperatorPattern.FindAllStringSubmatch(content, -1) {
		if match[1] != "" {
			size = parseNumber(t, match[1])
			continue
		}
		encoded, err := types.Unescape(match[4])
		require.NoError(t, err)
		decoder := charmap.Windows1252.NewDecoder()
		if bytes.Contains(encoded, []byte{0}) {
			decoder = unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder()
		}
		text, err := decoder.Bytes(encoded)
		require.NoError(t, err)
		runs = append(runs, textRun{text: string(text), x: parseNumber(t, match[2]), y: parseNumber(t, match[3]), size: size})
	}
	return runs
}

func parseNumber(t testing.TB, text string) float64 {
	t.Helper()
	number, err := strconv.ParseFloat(text, 64)
	require.NoError(t, err)
	return number
}

func (p page) listLines() []string {
	var lines []string
	for _, run := range p.runs {
		lines = append(lines, run.text)
	}
	return lines
}

// getText joins the lines of the page, with plain spaces only.
func (p page) getText() string {
	return strings.Join(strings.Fields(strings.Join(p.listLines(), " ")), " ")
}

// findRuns returns the runs that start inside a rectangle.
func (p page) findRuns(left, bottom, right, top float64) page {
	var found page
	for _, run := range p.runs {
		if left <= run.x && run.x < right && bottom <= run.y && run.y < top {
			found.runs = append(found.runs, run)
		}
	}
	return found
}
