package sale

import (
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"lopin/internal/provider/dvf"
)

func computeFirstID(rows ...dvf.Row) ID {
	fingerprints := fingerprinter{usedIDs: map[ID]struct{}{}}
	return fingerprints.computeID(rows)
}

func TestIDKeepsTheValueThatWatchesStore(t *testing.T) {
	t.Parallel()
	flat := newRow(dvf.Apartment, 40, "12")
	flat.Date = time.Date(2025, time.September, 22, 0, 0, 0, 0, time.UTC)

	assert.Equal(t, "7f029a3b48c9bf85", computeFirstID(flat).String())
}

func TestIDIgnoresWhatANewReleaseChanges(t *testing.T) {
	t.Parallel()
	original := newRow(dvf.House, 70, "")
	republished := original
	republished.SaleID.Counter++
	republished.Location = orb.Point{1, 45}
	republished.ParcelID, republished.FormerParcelID = "33063000ZZ0001", original.ParcelID

	assert.Equal(t, computeFirstID(original), computeFirstID(republished))
}

func TestIDIgnoresRowOrderAndRepeats(t *testing.T) {
	t.Parallel()
	flat, cellar := newRow(dvf.Apartment, 40, "12"), newRow(dvf.Outbuilding, 0, "112")

	assert.Equal(t, computeFirstID(flat, cellar), computeFirstID(cellar, flat, flat))
}

func TestIDDependsOnTheLot(t *testing.T) {
	t.Parallel()
	assert.NotEqual(t, computeFirstID(newRow(dvf.Apartment, 40, "12")), computeFirstID(newRow(dvf.Apartment, 40, "13")))
}
