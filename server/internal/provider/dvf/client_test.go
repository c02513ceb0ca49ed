package dvf_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/provider"
	"lopin/internal/provider/dvf"
	"lopin/internal/provider/providertest"
)

func listFileURLs(t *testing.T, description string) ([]string, error) {
	t.Helper()
	return dvf.NewClient(providertest.ServeBody(t, description).URL, nil).ListFileURLs(t.Context())
}

func TestListFileURLsKeepsTheMainNationalFiles(t *testing.T) {
	t.Parallel()
	urls, err := listFileURLs(t, `{"resources": [
		{"type": "main", "url": "https://files.example/1/full-2026-s1.csv.gz"},
		{"type": "main", "url": "https://files.example/1/full-2025.csv.gz"},
		{"type": "main", "url": "https://files.example/1/all.csv.gz"},
		{"type": "other", "url": "https://files.example/0/full-2024.csv.gz"}]}`)

	require.NoError(t, err)
	assert.Equal(t, []string{"https://files.example/1/full-2025.csv.gz", "https://files.example/1/full-2026-s1.csv.gz"}, urls)
}

func TestListFileURLsFailsWithoutANationalFile(t *testing.T) {
	t.Parallel()
	_, err := listFileURLs(t, `{"resources": []}`)

	assert.ErrorIs(t, err, provider.ErrUnavailable)
}
