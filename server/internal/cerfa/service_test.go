package cerfa_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lopin/dev/specimen"
	"lopin/internal/cerfa"
	"lopin/internal/database/databasetest"
	"lopin/internal/provider/providertest"
)

// startTemplateServer serves the file at the returned path, which starts as the specimen.
func startTemplateServer(t *testing.T) (server *providertest.Server, path string) {
	t.Helper()
	path = filepath.Join(t.TempDir(), "form.pdf")
	writeSpecimen(t, path)
	server = providertest.NewServer(t, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		http.ServeFile(writer, request, path)
	}))
	return server, path
}

func writeSpecimen(t *testing.T, path string) {
	t.Helper()
	content, err := specimen.Load(t.Context())
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(path, content, 0o600))
}

func TestFillIsUnavailableWithoutAValidTemplate(t *testing.T) {
	t.Parallel()
	blank, err := specimen.Load(t.Context())
	require.NoError(t, err)
	withoutFields, err := cerfa.RenderFollowUp(newFollowUp(newForm()))
	require.NoError(t, err)

	for name, content := range map[string][]byte{
		"empty": nil, "HTML": []byte("<p>Maintenance</p>"), "truncated": blank[:len(blank)/2], "another PDF": withoutFields,
	} {
		t.Run(name, func(t *testing.T) {
			path := filepath.Join(t.TempDir(), "form.pdf")
			require.NoError(t, os.WriteFile(path, content, 0o600))

			_, err := cerfa.NewService(cerfa.NewFileLoader(path)).Fill(t.Context(), newForm())

			assert.ErrorIs(t, err, cerfa.ErrFormUnavailable)
		})
	}
}

func TestFillSucceedsOnceAnInvalidDownloadIsCorrected(t *testing.T) {
	t.Parallel()
	server, path := startTemplateServer(t)
	require.NoError(t, os.WriteFile(path, []byte("<p>Maintenance</p>"), 0o600))
	service := cerfa.NewService(cerfa.NewDownloadLoader(databasetest.New(t), server.URL, nil))
	require.ErrorIs(t, service.Prepare(t.Context()), cerfa.ErrFormUnavailable)

	writeSpecimen(t, path)

	assert.Len(t, fillPages(t, service, newForm()), 2)
}

func TestAnotherInstanceUsesTheStoredDownload(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	server, path := startTemplateServer(t)
	require.NoError(t, cerfa.NewService(cerfa.NewDownloadLoader(db, server.URL, nil)).Prepare(t.Context()))

	require.NoError(t, os.Remove(path))

	assert.NoError(t, cerfa.NewService(cerfa.NewDownloadLoader(db, server.URL, nil)).Prepare(t.Context()))
}

func TestFillWritesNoConfigurationDirectory(t *testing.T) {
	home := t.TempDir()
	t.Setenv("HOME", home)
	t.Setenv("XDG_CONFIG_HOME", home)

	fillPages(t, cerfa.NewService(specimen.Load), newForm())

	entries, err := os.ReadDir(home)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestConcurrentFillsKeepTheirOwnValues(t *testing.T) {
	t.Parallel()
	service := cerfa.NewService(specimen.Load)
	contents := make([][]byte, 8)
	var group errgroup.Group

	for index := range contents {
		group.Go(func() (err error) {
			form := newForm()
			form.FullName = "Nguyễn " + strconv.Itoa(index)
			contents[index], err = service.Fill(t.Context(), form)
			return err
		})
	}

	require.NoError(t, group.Wait())
	for index, content := range contents {
		assert.Contains(t, readPages(t, content)[0].listLines(), "Nguyễn "+strconv.Itoa(index))
	}
}
