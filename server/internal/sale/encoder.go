package sale

import (
	"bufio"
	"fmt"
	"io"
	"strconv"
	"strings"
	"time"

	"github.com/klauspost/compress/gzip"
	"github.com/paulmach/orb"

	"lopin/internal/parcel"
	"lopin/internal/provider/dvf"
)

const (
	// copyColumns is the order in which appendSaleColumns and appendParcelColumns write.
	copyColumns      = "sale_id, date, type, unit_count, price_eur, built_area_m2, land_area_m2, price_per_m2, parcel_id, location"
	copyNull         = `\N`
	progressInterval = 250_000
)

// encoder turns the files of a release into the text that COPY reads, and measures the release.
type encoder struct {
	output     *bufio.Writer
	onProgress func(Progress)
	saleCount  int
	// extents has, for each INSEE code, one item for each file that holds sales of that commune.
	extents map[string][]extent
}

type extent struct {
	file   *file
	period Period
}

func (e *encoder) encodeFiles(files []file) error {
	for index := range files {
		if err := e.encodeFile(&files[index]); err != nil {
			return fmt.Errorf("%s: %w", files[index].name, err)
		}
	}
	return e.output.Flush()
}

func (e *encoder) encodeFile(file *file) error {
	content, err := file.open()
	if err != nil {
		return err
	}
	defer content.Close()
	var text io.Reader = content
	if strings.HasSuffix(strings.ToLower(file.name), ".gz") {
		if text, err = gzip.NewReader(content); err != nil {
			return fmt.Errorf("the file is truncated or not in gzip format: %w", err)
		}
	}

	fingerprints := fingerprinter{usedIDs: map[ID]struct{}{}}
	var line []byte
	err = dvf.ReadSales(text, func(rows []dvf.Row) error {
		sale := summarizeRows(rows)
		sale.ID = fingerprints.computeID(rows)
		line = appendSaleColumns(line[:0], sale)
		if e.saleCount++; e.saleCount%progressInterval == 0 {
			e.onProgress(Progress{FileName: file.name, SaleCount: e.saleCount})
		}
		return e.encodeParcels(file, line, rows)
	})
	if err == nil {
		e.onProgress(Progress{FileName: file.name, SaleCount: e.saleCount})
	}
	return err
}

// encodeParcels writes one line for each distinct parcel in rows.
func (e *encoder) encodeParcels(file *file, saleColumns []byte, rows []dvf.Row) error {
	seenParcels := map[string]bool{}
	for index := range rows {
		row := &rows[index]
		if seenParcels[row.ParcelID] {
			continue
		}
		seenParcels[row.ParcelID] = true
		if err := e.recordExtent(file, row.ParcelID[:5], rows[0].Date); err != nil {
			return err
		}
		if _, err := e.output.Write(appendParcelColumns(saleColumns, row)); err != nil {
			return err
		}
	}
	return nil
}

// recordExtent refuses two files with sales of one commune over one period: they are copies, or two releases.
func (e *encoder) recordExtent(file *file, inseeCode string, date time.Time) error {
	extents := e.extents[inseeCode]
	if len(extents) == 0 || extents[len(extents)-1].file != file {
		extents = append(extents, extent{file: file})
		e.extents[strings.Clone(inseeCode)] = extents
	}
	current := &extents[len(extents)-1]
	current.period = current.period.extend(date)
	for _, earlier := range extents[:len(extents)-1] {
		if earlier.period.overlaps(current.period) {
			return fmt.Errorf("the sales of commune %s around %s are also in %s: give only one of these files",
				inseeCode, date.Format(time.DateOnly), earlier.file.name)
		}
	}
	return nil
}

// computeCoverage returns, for each department code, the whole months from its first sale to its last.
func (e *encoder) computeCoverage() map[string]Period {
	periods := map[string]Period{}
	for inseeCode, extents := range e.extents {
		code := parcel.GetDepartmentCode(inseeCode)
		for _, extent := range extents {
			periods[code] = periods[code].extend(extent.period.Start).extend(extent.period.End)
		}
	}
	for code, period := range periods {
		start, end := period.Start, period.End
		periods[code] = Period{Start: start.AddDate(0, 0, 1-start.Day()), End: end.AddDate(0, 0, 1-end.Day()).AddDate(0, 1, -1)}
	}
	return periods
}

func appendSaleColumns(line []byte, sale Sale) []byte {
	line = append(strconv.AppendInt(line, int64(sale.ID), 10), '\t')
	line = append(sale.Date.AppendFormat(line, time.DateOnly), '\t')
	line = append(append(line, sale.Type...), '\t')
	line = append(strconv.AppendInt(line, int64(sale.UnitCount), 10), '\t')
	for _, value := range []int64{sale.PriceEur, int64(sale.BuiltAreaM2), int64(sale.LandAreaM2), int64(sale.PricePerM2)} {
		if value == 0 {
			line = append(line, copyNull+"\t"...)
		} else {
			line = append(strconv.AppendInt(line, value, 10), '\t')
		}
	}
	return line
}

// appendParcelColumns escapes nothing, because the parser accepts only digits and letters in a parcel ID.
func appendParcelColumns(line []byte, row *dvf.Row) []byte {
	line = append(append(line, row.ParcelID...), '\t')
	if row.Location == (orb.Point{}) {
		return append(line, copyNull+"\n"...)
	}
	line = append(strconv.AppendFloat(line, row.Location.Lon(), 'f', -1, 64), ',')
	return append(strconv.AppendFloat(line, row.Location.Lat(), 'f', -1, 64), '\n')
}
