package test

import (
	"bytes"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/cerfa"
	"lopin/test/apptest"
)

func sendCodeFrom(client *apptest.Client, forwardedFor string) apptest.Response {
	client.Header.Set("X-Forwarded-For", forwardedFor)
	return client.Post("/auth/code", map[string]string{"email": strings.ReplaceAll(forwardedFor, ", ", "-") + "@lopin.example"})
}

func submitWith(user requester, field string, value any) apptest.Response {
	body := newSubmitBody(postalOfficeParcelID)
	body[field] = value
	return user.Post("/requests", body)
}

func TestOversizedBodyIsRefusedWithItsLimit(t *testing.T) {
	response := startRequester(t).Post("/requests", bytes.Repeat([]byte(" "), 256<<10+1))
	assert.Contains(t, response.RequireRefusal(http.StatusRequestEntityTooLarge, "body_too_large").Message, "256")
}

func TestMalformedJSONIsRefused(t *testing.T) {
	startRequester(t).Post("/requests", []byte(`{"id":`)).RequireRefusal(http.StatusBadRequest, "invalid_input")
}

func TestOverlongTextIsRefusedWithItsFieldAndLimit(t *testing.T) {
	refusal := submitWith(startRequester(t), "lotNumbers", strings.Repeat("1", 61)).RequireRefusal(http.StatusBadRequest, "text_too_long")
	assert.Equal(t, new("lotNumbers"), refusal.Field)
	assert.Contains(t, refusal.Message, "60")
}

func TestOverlongSignatureIsRefused(t *testing.T) {
	stroke := slices.Repeat([]cerfa.Point{{X: 0.5, Y: 0.5}}, 2001)
	refusal := submitWith(startRequester(t), "signature", [][]cerfa.Point{stroke}).RequireRefusal(http.StatusBadRequest, "too_many_items")
	assert.Equal(t, new("signature"), refusal.Field)
}

func TestPageSizeAbove100IsRefused(t *testing.T) {
	refusal := startRequester(t).Get("/requests?limit=101").RequireRefusal(http.StatusBadRequest, "value_out_of_range")
	assert.Equal(t, new("limit"), refusal.Field)
}

func TestTileZoomOtherThan17IsRefused(t *testing.T) {
	refusal := startRequester(t).Get("/tiles/parcels/10/510/369").RequireRefusal(http.StatusBadRequest, "value_out_of_range")
	assert.Equal(t, new("z"), refusal.Field)
}

func TestNULCharacterNeverCausesAServerError(t *testing.T) {
	user := startRequester(t)
	profile := map[string]any{"fullName": "A\x00B", "address": "1 rue Basse", "postcode": "02000", "city": "Laon", "acceptedTerms": true}
	responses := []apptest.Response{
		user.Send(http.MethodPut, "/me", profile),
		user.Send(http.MethodPut, "/me/push-token", map[string]string{"token": "ExponentPushToken[\x00]"}),
		user.Get("/search?q=rue%00des"),
		submitWith(user, "reasonText", "Je dois passer par ce terrain \x00 pour mon mur."),
		submitWith(user, "lotNumbers", "1\x002"),
		submitWith(user, "officeId", "\x00"),
	}
	for index, response := range responses {
		assert.Less(t, response.Status, http.StatusInternalServerError, "call %d", index)
	}
}

func TestRequestRateIsLimitedForEachUser(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, apptest.WithSetting("REQUESTS_PER_SECOND", "1"))
	user := server.CreateUser("first@lopin.example")
	var response apptest.Response
	for count := 0; count < 100 && response.Status != http.StatusTooManyRequests; count++ {
		response = user.Get("/watches")
	}
	response.RequireRefusal(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, http.StatusOK, server.CreateUser("second@lopin.example").Get("/watches").Status)
}

func TestForgedForwardedForDoesNotLiftTheIPLimit(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, apptest.WithSetting("SIGN_INS_PER_IP_HOUR", "2")).NewClient()
	for index := range 2 {
		require.Equal(t, http.StatusNoContent, sendCodeFrom(client, fmt.Sprintf("192.0.2.%d", index)).Status)
	}
	sendCodeFrom(client, "192.0.2.9").RequireRefusal(http.StatusTooManyRequests, "rate_limited")
}

func TestOnlyTheAddressThatATrustedProxyAppendedIsCounted(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, apptest.WithSetting("SIGN_INS_PER_IP_HOUR", "1"), apptest.WithSetting("TRUSTED_PROXIES", "127.0.0.1")).NewClient()
	require.Equal(t, http.StatusNoContent, sendCodeFrom(client, "192.0.2.1").Status)

	sendCodeFrom(client, "192.0.2.7, 192.0.2.1").RequireRefusal(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, http.StatusNoContent, sendCodeFrom(client, "192.0.2.2").Status)
}
