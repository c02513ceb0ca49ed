package cerfa_test

import (
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/specimen"
	"lopin/internal/cerfa"
	"lopin/internal/parcel"
	"lopin/internal/sampletest"
)

const officialFormSample = "request/samples/form/6815-em-sd_31.pdf"

var specimenService = cerfa.NewService(specimen.Load)

func newOfficialService(t testing.TB) *cerfa.Service {
	t.Helper()
	return cerfa.NewService(cerfa.NewFileLoader(sampletest.GetPath(t, officialFormSample)))
}

func newForm() cerfa.Form {
	return cerfa.Form{
		FullName: "Camille Martin", Address: "12 rue des Érables", Postcode: "01230", City: "Tenay", Email: "camille@lopin.example",
		Parcel:         parcel.Parcel{ID: "49228073AL0048", CommuneName: "Noyant-Villages", DepartmentName: "Maine-et-Loire"},
		NearestAddress: "8 rue Haute",
		LotNumbers:     "12, 14",
		ReasonLabel:    "Projet d’achat",
		ReasonText:     "Je souhaite acheter le jardin voisin.",
		Signature:      [][]cerfa.Point{{{X: 0, Y: 0}, {X: 1, Y: 1}}},
		// In Paris this is already 1 March.
		SignedAt: time.Date(2027, time.February, 28, 23, 30, 0, 0, time.UTC),
	}
}

// newLongestForm has every text at the API's length limit.
func newLongestForm() cerfa.Form {
	form := newForm()
	form.FullName = strings.Repeat("Montmorency-Laval M.", 4)
	form.Address = strings.Repeat("RÉSIDENCE DU MOULIN,", 5)
	form.City = strings.Repeat("Saint-Remy-en-Bouzem", 3)
	form.LotNumbers = strings.Repeat("1024, ", 10)
	form.ReasonText = strings.Repeat("Mur mitoyen fissuré ", 25)
	form.IsEmailReply = true
	return form
}

func fillPages(t testing.TB, service *cerfa.Service, form cerfa.Form) []page {
	t.Helper()
	content, err := service.Fill(t.Context(), form)
	require.NoError(t, err)
	return readPages(t, content)
}

func TestFillWritesEachValueInItsBox(t *testing.T) {
	t.Parallel()
	for name, newService := range map[string]func(testing.TB) *cerfa.Service{
		"specimen":      func(testing.TB) *cerfa.Service { return specimenService },
		"official form": newOfficialService,
	} {
		t.Run(name, func(t *testing.T) {
			form := fillPages(t, newService(t), newForm())[0]

			for expected, box := range map[string][4]float64{
				"Camille Martin":                       {217, 676, 555, 692},
				"12 rue des Érables":                   {216, 645, 555, 663},
				"Tenay":                                {307, 628, 555, 646},
				"":                                     {217, 610, 555, 628},
				"Maine-et-Loire (49)":                  {217, 548, 555, 566},
				"Noyant-Villages (code INSEE 49228)":   {217, 524, 555, 542},
				"073 AL":                               {40, 459, 168, 474},
				"48":                                   {168, 459, 297, 474},
				"8 rue Haute (adresse la plus proche)": {299, 459, 555, 474},
				"12, 14":                               {169, 435, 555, 450},
				"01":                                   {324, 111, 348, 124},
				"03":                                   {360, 111, 384, 124},
				"2027":                                 {400, 111, 440, 124},
			} {
				assert.Equal(t, expected, form.findRuns(box[0], box[1], box[2], box[3]).getText())
			}
		})
	}
}

func TestFillWritesOnePostcodeDigitPerCell(t *testing.T) {
	t.Parallel()
	const left, cellWidth = 211, 17.4
	form := fillPages(t, specimenService, newForm())[0]

	for index, digit := range "01230" {
		x := left + cellWidth*float64(index)
		assert.Equal(t, string(digit), form.findRuns(x, 628, x+cellWidth/2, 646).getText())
	}
}

func TestFillDrawsTheSignatureTwiceAsWideAsHigh(t *testing.T) {
	t.Parallel()
	strokePattern := regexp.MustCompile(`(?s)([\d.]+) ([\d.]+) m\n[^\n]+ l\n([\d.]+) ([\d.]+) l\nS`)

	for _, page := range fillPages(t, specimenService, newForm()) {
		ends := strokePattern.FindStringSubmatch(page.content)
		require.NotNil(t, ends)
		assert.InDelta(t, 156, parseNumber(t, ends[3])-parseNumber(t, ends[1]), 0.1)
		assert.InDelta(t, 78, parseNumber(t, ends[2])-parseNumber(t, ends[4]), 0.1)
	}
}

func TestFillShrinksALongValueInsteadOfClippingIt(t *testing.T) {
	t.Parallel()
	// Inter's W is 0.985 em wide, and the box has 332 points between its paddings.
	form := newForm()
	form.FullName = strings.Repeat("W", 80)

	runs := fillPages(t, specimenService, form)[0].findRuns(217, 676, 555, 692).runs

	require.Len(t, runs, 1)
	assert.Equal(t, form.FullName, runs[0].text)
	assert.InDelta(t, 332, runs[0].size*0.985*80, 2)
}

func TestFillLeavesNoFieldOrScriptOfTheOfficialForm(t *testing.T) {
	t.Parallel()
	content, err := newOfficialService(t).Fill(t.Context(), newForm())

	require.NoError(t, err)
	assert.False(t, regexp.MustCompile(`/(AcroForm|Widget|JavaScript|JS|Perms|ObjStm)\b`).Match(content))
}

func TestFillKeepsTheDrawingOfTheOfficialForm(t *testing.T) {
	t.Parallel()
	blank := parsePDF(t, sampletest.Read(t, officialFormSample))
	blankPage, _, _, err := blank.PageDict(t.Context(), 1, false)
	require.NoError(t, err)
	expected, err := blank.PageContent(blankPage, 1)
	require.NoError(t, err)

	content, err := newOfficialService(t).Fill(t.Context(), newForm())

	require.NoError(t, err)
	filled := parsePDF(t, content)
	_, _, attributes, err := filled.PageDict(t.Context(), 1, false)
	require.NoError(t, err)
	drawing, _, err := filled.DereferenceStreamDict(attributes.Resources.DictEntry("XObject")["OfficialForm"])
	require.NoError(t, err)
	require.NoError(t, drawing.DecodeWithLimit(1<<20))
	assert.Equal(t, expected, drawing.Content)
}

func TestFillWatermarksEveryPageOfAPreviewOnly(t *testing.T) {
	t.Parallel()
	for _, isPreview := range []bool{true, false} {
		form := newForm()
		form.IsPreview = isPreview

		for _, page := range fillPages(t, specimenService, form) {
			assert.Equal(t, isPreview, strings.Contains(page.getText(), "APERÇU"))
		}
	}
}

func TestAnnexHoldsTheParcelTheReasonAndTheMandate(t *testing.T) {
	t.Parallel()
	annex := fillPages(t, specimenService, newForm())[1].getText()

	for _, expected := range []string{
		"49228073AL0048", "camille@lopin.example", "Projet d’achat", "Je souhaite acheter le jardin voisin.",
		"J’autorise Lopin à préparer et à transmettre en mon nom ma demande d’extrait pour la parcelle 073 AL 48 à Noyant-Villages. " +
			"La réponse me sera adressée directement.",
		"(version " + cerfa.MandateVersion + ") signé à l’écran le 1er mars 2027 à 00 h 30",
	} {
		assert.Contains(t, annex, expected)
	}
}

func TestAnnexStatesTheChosenReplyChannel(t *testing.T) {
	t.Parallel()
	for isEmailReply, expected := range map[bool]string{true: "l’extrait par voie électronique", false: "l’extrait par courrier"} {
		form := newForm()
		form.IsEmailReply = isEmailReply

		assert.Contains(t, fillPages(t, specimenService, form)[1].getText(), expected)
	}
}

func TestAnnexFitsTheLongestValuesOnOnePage(t *testing.T) {
	t.Parallel()
	assert.Len(t, fillPages(t, specimenService, newLongestForm()), 2)
}

func TestAnnexContinuesAReasonOfManyLinesOnAnotherPage(t *testing.T) {
	t.Parallel()
	form := newForm()
	form.ReasonText = strings.Repeat("Nguyễn\n", 60)
	form.IsPreview = true

	pages := fillPages(t, specimenService, form)

	require.Len(t, pages, 3)
	assert.Equal(t, 60, strings.Count(pages[1].getText()+pages[2].getText(), "Nguyễn"))
}
