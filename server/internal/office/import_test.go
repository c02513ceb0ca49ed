package office_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lopin/dev/fakedirectory"
	"lopin/internal/clock/clocktest"
	"lopin/internal/office"
)

var (
	oldOffice         = newOffice("old", "old@impots.example", "5", "01053")
	replacementOffice = newOffice("new", "", "5", "01053")
)

func setDirectory(t *testing.T, service *office.Service, offices ...fakedirectory.Office) {
	t.Helper()
	service.Directory = newDirectory(t, fakedirectory.NewHandler(offices))
}

func TestImportReplacesTheOffices(t *testing.T) {
	t.Parallel()
	service := importOffices(t, oldOffice)
	setDirectory(t, service, replacementOffice)

	require.NoError(t, service.Import(t.Context()))

	assert.Equal(t, []string{"new"}, listIDs(t, service, "01053", nil))
}

func TestFailedImportKeepsTheOffices(t *testing.T) {
	t.Parallel()
	for name, causeFailure := range map[string]func(*testing.T, *office.Service){
		"directory error": func(t *testing.T, service *office.Service) {
			service.Directory = newDirectory(t, http.NotFoundHandler())
		},
		"database error": func(t *testing.T, service *office.Service) {
			setDirectory(t, service, replacementOffice, replacementOffice)
		},
		"no postal address": func(t *testing.T, service *office.Service) {
			withoutAddress := replacementOffice
			withoutAddress.Addresses = nil
			setDirectory(t, service, withoutAddress)
		},
		"too few offices":  func(_ *testing.T, service *office.Service) { service.MinOfficeCount = 2 },
		"too few communes": func(_ *testing.T, service *office.Service) { service.MinCommuneCount = 2 },
		"below the default thresholds": func(_ *testing.T, service *office.Service) {
			service.MinOfficeCount, service.MinCommuneCount = 0, 0
		},
	} {
		t.Run(name, func(t *testing.T) {
			service := importOffices(t, oldOffice)
			setDirectory(t, service, replacementOffice)
			causeFailure(t, service)

			require.Error(t, service.Import(t.Context()))

			assert.Equal(t, []string{"old"}, listIDs(t, service, "01053", nil))
		})
	}
}

func TestConcurrentImportsBothSucceed(t *testing.T) {
	t.Parallel()
	service := newService(t, oldOffice)
	var group errgroup.Group

	for range 2 {
		group.Go(func() error { return service.Import(t.Context()) })
	}

	assert.NoError(t, group.Wait())
}

func TestImportIsDueAtFirstStart(t *testing.T) {
	t.Parallel()
	service := newService(t, oldOffice)

	require.NoError(t, service.ImportIfDue(t.Context()))

	assert.Equal(t, []string{"old"}, listIDs(t, service, "01053", nil))
}

func TestImportIsDueAgainAfterAWeek(t *testing.T) {
	t.Parallel()
	for dayCount, expected := range map[time.Duration]string{6: "old", 7: "new"} {
		service := importOffices(t, oldOffice)
		setDirectory(t, service, replacementOffice)
		service.Clock.(*clocktest.Clock).Advance(dayCount * 24 * time.Hour)

		require.NoError(t, service.ImportIfDue(t.Context()))

		assert.Equal(t, []string{expected}, listIDs(t, service, "01053", nil))
	}
}

// BenchmarkNationalDirectory has 135 offices for 36,000 communes.
func BenchmarkNationalDirectory(b *testing.B) {
	var offices []fakedirectory.Office
	for index := range 135 {
		var inseeCodes []string
		for number := range 400 {
			inseeCodes = append(inseeCodes, fmt.Sprintf("%02d%03d", index%90, number))
		}
		offices = append(offices, newOffice(fmt.Sprintf("%036d", index), "", "5", inseeCodes...))
	}
	service := importOffices(b, offices...)

	b.Run("List", func(b *testing.B) {
		for b.Loop() {
			require.Len(b, listIDs(b, service, "33063", &orb.Point{0, 45}), 2)
		}
	})
	b.Run("Import", func(b *testing.B) {
		for b.Loop() {
			require.NoError(b, service.Import(b.Context()))
		}
	})
}
