package sale

import (
	"cmp"
	"crypto/sha256"
	"encoding/binary"
	"slices"
	"strconv"
	"time"

	"lopin/internal/provider/dvf"
)

// fingerprinter gives IDs to the sales of one file.
// Watches store these IDs, so a change to the hashed text would report every sale as new.
type fingerprinter struct {
	usedIDs map[ID]struct{}
	// assets and text are reused buffers.
	assets []string
	text   []byte
}

// computeID hashes the date, the price and the original parcels with their volumes and lots.
// Sales that share all of these differ by their occurrence index.
func (f *fingerprinter) computeID(rows []dvf.Row) ID {
	f.assets = f.assets[:0]
	for index := range rows {
		row := &rows[index]
		parcelID := cmp.Or(row.FormerParcelID, row.ParcelID)
		f.assets = append(f.assets, parcelID)
		if row.Volume != "" {
			f.assets = append(f.assets, parcelID+" volume "+row.Volume)
		}
		for _, lot := range row.Lots {
			if lot != "" {
				f.assets = append(f.assets, parcelID+" lot "+lot)
			}
		}
	}
	slices.Sort(f.assets)

	f.text = append(rows[0].Date.AppendFormat(f.text[:0], time.DateOnly), ',')
	f.text = append(strconv.AppendInt(f.text, rows[0].PriceCents, 10), ',')
	for _, asset := range slices.Compact(f.assets) {
		f.text = append(append(f.text, asset...), ',')
	}
	for occurrenceIndex := int64(0); ; occurrenceIndex++ {
		digest := sha256.Sum256(strconv.AppendInt(f.text, occurrenceIndex, 10))
		id := ID(binary.BigEndian.Uint64(digest[:]))
		if _, isUsed := f.usedIDs[id]; !isUsed {
			f.usedIDs[id] = struct{}{}
			return id
		}
	}
}
