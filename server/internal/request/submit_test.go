package request_test

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/apperror"
	"lopin/internal/cerfa"
	"lopin/internal/credit"
	"lopin/internal/provider"
	"lopin/internal/request"
)

func TestSubmitToAnEmailOfficeQueuesOneJob(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	stored := f.reloadRequest(f.submit(emailParcelID))

	assert.Equal(t, request.StatusSubmitted, stored.Status)
	assert.Equal(t, request.ChannelEmail, stored.Channel)
	assert.Equal(t, 1, f.countRows("river_job"))
}

func TestSubmitSpendsTheMonthlyCredit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	stored := f.reloadRequest(f.submit(emailParcelID))

	assert.Equal(t, credit.SourceMonthlyFree, stored.CreditSource)
	assert.Zero(t, f.countCredits())
}

func TestSubmitToAPostalOfficeIsReadyToPost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	stored := f.reloadRequest(f.submit(postalParcelID))

	assert.Equal(t, request.StatusReadyToPost, stored.Status)
	assert.Equal(t, request.ChannelPost, stored.Channel)
	assert.Equal(t, "SDIF de la Gironde", stored.Office.Name)
	assert.Zero(t, f.countRows("river_job"))
}

func TestSubmitWithoutAListedOfficeIsReadyToPost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	stored := f.reloadRequest(f.submit(noOfficeParcelID))

	assert.Equal(t, request.StatusReadyToPost, stored.Status)
	assert.Nil(t, stored.Office)
}

func TestSubmitUsesTheChosenOffice(t *testing.T) {
	t.Parallel()
	input := newInput(twoOfficesParcelID)
	input.OfficeID = "far"

	submitted, err := newFixture(t).trySubmit(input)

	require.NoError(t, err)
	assert.Equal(t, "far", submitted.Office.ID)
}

func TestSubmitDefaultsToTheNearestOffice(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "near", newFixture(t).submit(twoOfficesParcelID).Office.ID)
}

func TestSubmitFillsTheFormWithNormalizedText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := newInput(emailParcelID)
	input.ReasonText = "  Une haie a\u0300 tailler\r\nchez le voisin. "
	input.LotNumbers = " 12,\n 14 "

	submitted, err := f.trySubmit(input)

	require.NoError(t, err)
	form := f.loadForm(submitted)
	assert.Equal(t, "Une haie à tailler\nchez le voisin.", form.ReasonText)
	assert.Equal(t, "12, 14", form.LotNumbers)
	assert.Equal(t, "Voisinage", form.ReasonLabel)
	assert.Equal(t, "12 rue des Tilleuls", form.NearestAddress)
	assert.Equal(t, input.Signature, form.Signature)
	assert.False(t, form.IsPreview)
}

func TestSubmitRecordsTheMandateVersionAndTheFormHash(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	stored := f.reloadRequest(f.submit(postalParcelID))

	pdf, err := f.service.GetForm(f.ctx, f.user.ID, stored.ID)
	require.NoError(t, err)
	expectedHash := sha256.Sum256(pdf)
	assert.Equal(t, expectedHash[:], stored.FormSHA256)
	assert.Equal(t, cerfa.MandateVersion, stored.MandateVersion)
}

func TestSubmitRefusesInvalidInputByField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for name, testCase := range map[string]struct {
		change      func(*request.Input)
		code, field string
	}{
		"canvassing":      {func(input *request.Input) { input.ReasonText = "publipostage de voisins" }, "canvassing", "reasonText"},
		"soft hyphen":     {func(input *request.Input) { input.ReasonText = "publi\u00adpostage de voisins" }, "canvassing", "reasonText"},
		"invisible text":  {func(input *request.Input) { input.ReasonText = strings.Repeat("\u200b", 20) }, "reason_too_short", "reasonText"},
		"19 characters":   {func(input *request.Input) { input.ReasonText = "  " + strings.Repeat("e\u0301", 19) }, "reason_too_short", "reasonText"},
		"501 characters":  {func(input *request.Input) { input.ReasonText = strings.Repeat("a", 501) }, "reason_too_long", "reasonText"},
		"9 points":        {func(input *request.Input) { input.Signature = newSignature(9) }, "signature_too_short", "signature"},
		"2,001 points":    {func(input *request.Input) { input.Signature = newSignature(2001) }, "signature_too_long", "signature"},
		"emoji in reason": {func(input *request.Input) { input.ReasonText += "🌳" }, "unsupported_character", "reasonText"},
		"NUL in lots":     {func(input *request.Input) { input.LotNumbers = "1\x002" }, "unsupported_character", "lotNumbers"},
		"foreign office":  {func(input *request.Input) { input.OfficeID = "ain" }, "unknown_office", "officeId"},
	} {
		t.Run(name, func(t *testing.T) {
			input := newInput(postalParcelID)
			testCase.change(&input)

			_, err := f.trySubmit(input)

			var refusal *apperror.Error
			require.ErrorAs(t, err, &refusal)
			assert.Equal(t, testCase.code, refusal.Code)
			assert.Equal(t, testCase.field, refusal.Field)
		})
	}
}

func TestSubmitAcceptsInputAtEachLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.grantCredits(1)
	for reasonLength, pointCount := range map[int]int{20: 10, 500: 2000} {
		input := newInput(postalParcelID)
		input.ReasonText = strings.Repeat("é", reasonLength)
		input.Signature = newSignature(pointCount)

		_, err := f.trySubmit(input)

		assert.NoError(t, err)
	}
}

func TestSubmitNeedsACompleteProfile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.db.Model(&f.user).Update("accepted_terms_at", nil).Error)

	_, err := f.trySubmit(newInput(postalParcelID))

	assert.ErrorIs(t, err, request.ErrProfileIncomplete)
}

func TestSubmitNeedsACredit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submit(postalParcelID)

	_, err := f.trySubmit(newInput(emailParcelID))

	assert.ErrorIs(t, err, credit.ErrNoCredit)
}

func TestSubmitCostsNothingWithoutTheForm(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.grantCredits(1)
	f.providers.fillErr = cerfa.ErrFormUnavailable

	_, err := f.trySubmit(newInput(emailParcelID))

	require.ErrorIs(t, err, cerfa.ErrFormUnavailable)
	assert.Equal(t, 1, f.countCredits())
	assert.Zero(t, f.countRows("requests"))
}

func TestSubmitRollsBackWhenItsLastWriteFails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.grantCredits(1)
	require.NoError(t, f.db.Exec("ALTER TABLE request_forms ADD CHECK (false)").Error)

	_, err := f.trySubmit(newInput(emailParcelID))

	require.Error(t, err)
	assert.Equal(t, 1, f.countCredits())
	assert.Zero(t, f.countRows("requests"))
	assert.Zero(t, f.countRows("river_job"))
}

func TestSubmitOmitsTheAddressWhenItsLookupFails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.providers.getAddress = func(context.Context) (string, error) { return "", provider.ErrUnavailable }

	assert.Empty(t, f.loadForm(f.submit(postalParcelID)).NearestAddress)
}

func TestSubmitDoesNotWaitForAnAddressLookupThatHangs(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.providers.getAddress = func(ctx context.Context) (string, error) {
		<-ctx.Done()
		return "", ctx.Err()
	}

	assert.Empty(t, f.loadForm(f.submit(postalParcelID)).NearestAddress)
}

func TestRepeatWithin30DaysNeedsAConfirmation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submit(postalParcelID)
	input := newInput(postalParcelID)
	input.ConfirmDuplicate = false

	f.clock.Advance(30*day - time.Second)
	_, err := f.trySubmit(input)
	require.ErrorIs(t, err, request.ErrDuplicate)

	f.clock.Advance(time.Second)
	_, err = f.trySubmit(input)
	assert.NoError(t, err)
}

func TestPreviewIsMarkedAndSpendsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.grantCredits(1)

	pdf, err := f.service.Preview(f.ctx, f.user.ID, newInput(emailParcelID))

	require.NoError(t, err)
	var form cerfa.Form
	require.NoError(t, json.Unmarshal(pdf, &form))
	assert.True(t, form.IsPreview)
	assert.Equal(t, 1, f.countCredits())
	assert.Zero(t, f.countRows("requests"))
}
