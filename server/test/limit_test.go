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

func newSubmitBodyWith(field string, value any) map[string]any {
	body := newSubmitBody(postalOfficeParcelID)
	body[field] = value
	return body
}

func TestInvalidInputIsRefused(t *testing.T) {
	user := startRequester(t)
	longStroke := slices.Repeat([]cerfa.Point{{X: 0.5, Y: 0.5}}, 2001)

	for _, test := range []struct {
		name, method, path string
		body               any
		status             int
		code               string
		field              *string
		limit              string
	}{
		{"oversized body", http.MethodPost, "/requests", bytes.Repeat([]byte(" "), 256<<10+1), 413, "body_too_large", nil, "256"},
		{"malformed JSON", http.MethodPost, "/requests", []byte(`{"id":`), 400, "invalid_input", nil, ""},
		{"overlong text", http.MethodPost, "/requests", newSubmitBodyWith("lotNumbers", strings.Repeat("1", 61)), 400, "text_too_long", new("lotNumbers"), "60"},
		{"overlong signature", http.MethodPost, "/requests", newSubmitBodyWith("signature", [][]cerfa.Point{longStroke}), 400, "too_many_items", new("signature"), "2000"},
		{"page size above 100", http.MethodGet, "/requests?limit=101", nil, 400, "value_out_of_range", new("limit"), "100"},
		{"tile zoom other than 17", http.MethodGet, "/tiles/parcels/10/510/369", nil, 400, "value_out_of_range", new("z"), "17"},
	} {
		t.Run(test.name, func(t *testing.T) {
			refusal := user.CloneFor(t).Send(test.method, test.path, test.body).RequireRefusal(test.status, test.code)

			assert.Equal(t, test.field, refusal.Field)
			assert.Contains(t, refusal.Message, test.limit)
		})
	}
}

func TestNULCharacterNeverCausesAServerError(t *testing.T) {
	user := startRequester(t)
	profile := map[string]any{"fullName": "A\x00B", "address": "1 rue Basse", "postcode": "02000", "city": "Laon", "acceptedTerms": true}
	responses := []apptest.Response{
		user.Send(http.MethodPut, "/me", profile),
		user.Send(http.MethodPut, "/me/push-token", map[string]string{"token": "ExponentPushToken[\x00]"}),
		user.Get("/search?q=rue%00des"),
		user.Post("/requests", newSubmitBodyWith("reasonText", "Je dois passer par ce terrain \x00 pour mon mur.")),
		user.Post("/requests", newSubmitBodyWith("lotNumbers", "1\x002")),
		user.Post("/requests", newSubmitBodyWith("officeId", "\x00")),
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
