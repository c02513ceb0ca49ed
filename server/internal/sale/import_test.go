package sale_test

import (
	"bytes"
	"compress/gzip"
	"context"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/provider/dvf/dvftest"
	"lopin/internal/sale"
)

func compressText(t *testing.T, text string) string {
	t.Helper()
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, err := writer.Write([]byte(text))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.String()
}

// importWithHook imports three sales, and calls hook once they are copied and before the tables are swapped.
func importWithHook(t *testing.T, service *sale.Service, hook func()) error {
	t.Helper()
	path := writeFile(t, "next.csv", dvftest.FormatSales(1, newHouseSales(3)...))
	_, err := service.ImportFiles(t.Context(), []string{path}, sale.ImportOptions{OnProgress: func(progress sale.Progress) {
		if progress.FileName == "" {
			hook()
		}
	}})
	return err
}

func TestImportReadsPlainAndGzippedFilesIntoOneRelease(t *testing.T) {
	t.Parallel()
	service, sales := newService(t), newHouseSales(5)

	require.NoError(t, importFiles(t, service,
		writeFile(t, "a.csv", dvftest.FormatSales(1, sales[:2]...)),
		writeFile(t, "b.csv.gz", compressText(t, dvftest.FormatSales(3, sales[2:]...)))))

	assert.Len(t, listSales(t, service, target), 5)
}

func TestImportReplacesThePreviousRelease(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newSale("2025-01-01", 1, newHouse(neighbourID, 0, 10)))

	require.NoError(t, importSales(t, service, newSale("2025-01-01", 2, newHouse(neighbourID, 0, 10))))

	assert.Equal(t, []int64{2}, listPrices(listSales(t, service, target)))
}

func TestEqualFlatsSoldOnOneDayStayDistinct(t *testing.T) {
	t.Parallel()
	flat := newSale("2025-01-01", 90_000, newFlat(30, 0))

	assert.Len(t, listSales(t, newServiceWithSales(t, flat, flat, flat), target), 3)
}

func TestFileGivenTwiceIsReadOnce(t *testing.T) {
	t.Parallel()
	service := newService(t)
	path := writeFile(t, "sales.csv", dvftest.FormatSales(1, newHouseSales(3)...))

	require.NoError(t, importFiles(t, service, path, path))

	assert.Equal(t, 3, getRelease(t, service).SaleCount)
}

func TestFilesThatOverlapAreRefused(t *testing.T) {
	t.Parallel()
	sales := newHouseSales(3)

	err := importFiles(t, newService(t),
		writeFile(t, "spring.csv", dvftest.FormatSales(1, sales...)), writeFile(t, "autumn.csv", dvftest.FormatSales(50, sales[1:]...)))

	require.Error(t, err)
	assert.Regexp(t, `autumn\.csv: line 2: the sales of commune 33063 around 2025-01-02 are also in .*spring\.csv`, err.Error())
}

func TestBadFileIsNamedAndLeavesThePreviousReleaseServing(t *testing.T) {
	t.Parallel()
	text := dvftest.FormatSales(1, newHouseSales(700)...)
	compressed := compressText(t, text)
	service := newServiceWithSales(t, newHouseSales(2)...)
	for name, test := range map[string]struct{ content, expected string }{
		"truncated.csv":      {text[:len(text)-40], `line 701: .*truncated`},
		"truncated.csv.gz":   {compressed[:len(compressed)/2], `line \d+: the file is truncated`},
		"no-checksum.csv.gz": {compressed[:len(compressed)-4], `line \d+: the file is truncated`},
		"plain.csv.gz":       {text, `.*not in gzip format`},
		"no-price.csv":       {strings.Replace(text, "valeur_fonciere", "prix", 1), `line 1: header lacks column valeur_fonciere`},
	} {
		t.Run(name, func(t *testing.T) {
			err := importFiles(t, service, writeFile(t, name, test.content))

			require.Error(t, err)
			assert.Regexp(t, name+": "+test.expected, err.Error())
			assert.Len(t, listSales(t, service, target), 2)
		})
	}
}

func TestDatabaseErrorStopsTheImport(t *testing.T) {
	t.Parallel()
	service := newService(t)
	require.NoError(t, service.DB.Exec("ALTER TABLE sold_parcels ALTER price_eur TYPE smallint").Error)

	assert.ErrorContains(t, importSales(t, service, newHouseSales(20_000)...), "out of range for type smallint")
}

func TestInterruptedImportReportsTheInterruption(t *testing.T) {
	t.Parallel()
	sales := newHouseSales(4)
	paths := []string{writeFile(t, "a.csv", dvftest.FormatSales(1, sales[:2]...)), writeFile(t, "b.csv", dvftest.FormatSales(3, sales[2:]...))}
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	_, err := newService(t).ImportFiles(ctx, paths, sale.ImportOptions{OnProgress: func(sale.Progress) { cancel() }})

	assert.EqualError(t, err, "sales import interrupted: context canceled")
}

func TestMuchSmallerReleaseIsRefused(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newHouseSales(10)...)

	require.ErrorIs(t, importSales(t, service, newHouseSales(8)...), sale.ErrReleaseTooSmall)

	assert.Len(t, listSales(t, service, target), 10)
}

func TestForceAcceptsAMuchSmallerRelease(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newHouseSales(10)...)
	path := writeFile(t, "small.csv", dvftest.FormatSales(1, newHouseSales(1)...))

	_, err := service.ImportFiles(t.Context(), []string{path}, sale.ImportOptions{Force: true})

	require.NoError(t, err)
	assert.Len(t, listSales(t, service, target), 1)
}

func TestReadersSeeThePreviousReleaseDuringAnImport(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newHouseSales(2)...)
	var sales []sale.Sale

	require.NoError(t, importWithHook(t, service, func() { sales = listSales(t, service, target) }))

	assert.Len(t, sales, 2)
}

func TestSecondImportIsRefusedWhileOneRuns(t *testing.T) {
	t.Parallel()
	service := newService(t)
	var err error

	require.NoError(t, importWithHook(t, service, func() { err = importSales(t, service, newHouseSales(1)...) }))

	assert.ErrorIs(t, err, sale.ErrImportRunning)
}

func TestKilledImportDoesNotBreakTheNextOne(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newHouseSales(2)...)
	const terminateImport = `SELECT pg_terminate_backend(pid, 5000) FROM pg_locks
		WHERE locktype = 'advisory' AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`
	require.Error(t, importWithHook(t, service, func() { require.NoError(t, service.DB.Exec(terminateImport).Error) }))

	require.NoError(t, importSales(t, service, newHouseSales(4)...))

	assert.Len(t, listSales(t, service, target), 4)
}

func TestReadersAreServedWhileTheSwapWaitsForALongTransaction(t *testing.T) {
	t.Parallel()
	service := newServiceWithSales(t, newHouseSales(2)...)
	backup := service.DB.Begin()
	require.NoError(t, backup.Exec("LOCK sold_parcels IN ACCESS SHARE MODE").Error)
	result := make(chan error, 1)
	go func() { result <- importSales(t, service, newHouseSales(3)...) }()
	require.Eventually(t, func() bool {
		return service.DB.Exec("SELECT FROM pg_locks WHERE relation = 'sold_parcels'::regclass AND NOT granted").RowsAffected > 0
	}, time.Minute, 10*time.Millisecond)

	assert.Len(t, listSales(t, service, target), 2)

	require.NoError(t, backup.Rollback().Error)
	assert.NoError(t, <-result)
}
