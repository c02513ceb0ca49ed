package cerfa_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/cerfa"
)

func newFollowUp(form cerfa.Form) cerfa.FollowUp {
	return cerfa.FollowUp{
		FullName: form.FullName, Address: form.Address, Postcode: form.Postcode, City: form.City, Email: form.Email,
		OfficeName: "SDIF de Saumur", OfficeAddress: "12 quai des Closeries\n49400 Saumur",
		Parcel: form.Parcel, LotNumbers: form.LotNumbers,
		RequestedAt: form.SignedAt, WrittenAt: form.SignedAt.AddDate(0, 0, 40),
	}
}

func renderFollowUpPages(t *testing.T, letter cerfa.FollowUp) []page {
	t.Helper()
	content, err := cerfa.RenderFollowUp(letter)
	require.NoError(t, err)
	return readPages(t, content)
}

func TestFollowUpRecallsTheRequestAndTheLaw(t *testing.T) {
	t.Parallel()
	text := renderFollowUpPages(t, newFollowUp(newForm()))[0].getText()

	for _, expected := range []string{
		"Camille Martin 12 rue des Érables 01230 Tenay", "SDIF de Saumur 12 quai des Closeries 49400 Saumur", "le 10 avril 2027",
		"Le 1er mars 2027, je vous ai adressé par courrier", "49228073AL0048", "L. 107 A", "vaut refus", "(CADA)",
	} {
		assert.Contains(t, text, expected)
	}
}

func TestFollowUpOfAnEmailAsksForAnElectronicReply(t *testing.T) {
	t.Parallel()
	letter := newFollowUp(newForm())
	letter.IsEmailed = true

	assert.Regexp(t, "adressé par courriel .* par voie électronique", renderFollowUpPages(t, letter)[0].getText())
}

func TestFollowUpWithoutAnOfficeHasAGenericRecipient(t *testing.T) {
	t.Parallel()
	letter := newFollowUp(newForm())
	letter.OfficeName, letter.OfficeAddress = "", ""

	assert.Contains(t, renderFollowUpPages(t, letter)[0].listLines(), "Service des impôts fonciers")
}

func TestFollowUpRefusesAnUnsupportedCharacter(t *testing.T) {
	t.Parallel()
	letter := newFollowUp(newForm())
	letter.FullName = "Camille 🙂"

	_, err := cerfa.RenderFollowUp(letter)

	assert.ErrorIs(t, err, cerfa.ErrUnsupportedCharacter)
}

func TestFollowUpFitsTheLongestValuesOnOnePage(t *testing.T) {
	t.Parallel()
	letter := newFollowUp(newLongestForm())
	letter.OfficeName = strings.Repeat("Service foncier ", 10)
	letter.OfficeAddress = strings.Repeat("Centre des finances publiques\n", 5)

	assert.Len(t, renderFollowUpPages(t, letter), 1)
}
