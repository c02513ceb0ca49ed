package request

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCanvassingRuleMatchesTheCasesSharedWithTheApp(t *testing.T) {
	content, err := os.ReadFile("../../testdata/canvassing-cases.json")
	require.NoError(t, err)
	var cases []struct {
		Text         string
		IsCanvassing bool
	}
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)

	for _, testCase := range cases {
		assert.Equal(t, testCase.IsCanvassing, isCanvassing(testCase.Text), testCase.Text)
	}
}
