package cerfa_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/apperror"
	"lopin/internal/cerfa"
)

func TestFillPrintsTextAsTyped(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"Œuvray-d’Été", "Nguyễn", "Łukasz Şahin", "100 %p", "%s {nb}", `C:\nouveau\`, "a) Tj (b", "<b>Martin</b> &amp;", "Dvořák ĨĩŜč",
	} {
		t.Run(text, func(t *testing.T) {
			form := newForm()
			form.FullName = text

			for _, page := range fillPages(t, specimenService, form) {
				assert.Contains(t, page.listLines(), text)
			}
		})
	}
}

func TestFillNormalizesText(t *testing.T) {
	t.Parallel()
	for name, typed := range map[string]string{
		"decomposed accents": "Zoe\u0301 Nguye\u0302\u0303n",
		"invisible marks":    "\u202aZoé\u200b Nguyễn\ufe0f",
		"line break":         "Zoé\r\nNguyễn",
		"tab":                "Zoé\tNguyễn",
	} {
		t.Run(name, func(t *testing.T) {
			form := newForm()
			form.FullName = typed

			assert.Contains(t, fillPages(t, specimenService, form)[0].listLines(), "Zoé Nguyễn")
		})
	}
}

func TestAnnexKeepsTheLineBreaksOfTheReason(t *testing.T) {
	t.Parallel()
	form := newForm()
	form.ReasonText = "Première ligne\r\nDeuxième ligne"

	assert.Subset(t, fillPages(t, specimenService, form)[1].listLines(), []string{"Première ligne", "Deuxième ligne"})
}

func TestCheckTextNamesTheFirstUnsupportedCharacter(t *testing.T) {
	t.Parallel()
	for text, codePoint := range map[string]string{"Wang 王明": "U+738B", "Merci 🙂": "U+1F642", "Lot 🄰": "U+1F130", "a\x00b": "U+0000"} {
		var refusal *apperror.Error

		require.ErrorAs(t, cerfa.CheckText("city", text), &refusal)
		assert.Equal(t, codePoint, refusal.Data["CodePoint"])
	}
}

func TestFillRefusesAnUnsupportedCharacterInItsField(t *testing.T) {
	t.Parallel()
	form := newForm()
	form.ReasonText = "Je suis le voisin 🙂"

	_, err := specimenService.Fill(t.Context(), form)

	assert.Equal(t, cerfa.ErrUnsupportedCharacter.WithField("reasonText").WithData(map[string]any{"Character": "🙂", "CodePoint": "U+1F642"}), err)
}

func TestFillOmitsAnUnprintableNearestAddress(t *testing.T) {
	t.Parallel()
	form := newForm()
	form.NearestAddress = "8 rue 王"

	assert.NotContains(t, fillPages(t, specimenService, form)[0].getText(), "la plus proche")
}
