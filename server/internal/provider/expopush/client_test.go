package expopush_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lopin/internal/provider"
	"lopin/internal/provider/expopush"
	"lopin/internal/provider/providertest"
)

var unusableBodies = []string{"null", "{}", `{"errors":[{"code":"INTERNAL_SERVER_ERROR"}]}`}

func TestResponseWithoutTicketsIsAFailure(t *testing.T) {
	for _, body := range unusableBodies {
		client := expopush.NewClient(providertest.ServeBody(t, body).URL, nil, "")

		_, err := client.Send(t.Context(), []expopush.Message{{To: "ExponentPushToken[phone]"}})

		assert.ErrorIs(t, err, provider.ErrUnavailable, body)
	}
}

func TestResponseWithoutReceiptsIsAFailure(t *testing.T) {
	for _, body := range unusableBodies {
		client := expopush.NewClient(providertest.ServeBody(t, body).URL, nil, "")

		_, err := client.GetReceipts(t.Context(), []string{"ticket"})

		assert.ErrorIs(t, err, provider.ErrUnavailable, body)
	}
}
