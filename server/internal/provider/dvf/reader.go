package dvf

import (
	"bufio"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// ReadSales calls handle with the rows of each sale in the CSV text of source. The slice is valid during the call only.
// An error starts with the line that caused it.
func ReadSales(source io.Reader, handle func(rows []Row) error) error {
	var rows []Row
	var firstLine int
	seenIDs := saleIDSet{}
	handleSale := func() error {
		return prefixLineNumber(firstLine, handle(rows))
	}
	err := readRows(source, func(line int, row Row) error {
		if len(rows) > 0 && row.SaleID != rows[0].SaleID {
			if err := handleSale(); err != nil {
				return err
			}
			rows = rows[:0]
		}
		if len(rows) == 0 {
			firstLine = line
			if !seenIDs.add(row.SaleID) {
				return prefixLineNumber(line, fmt.Errorf("the rows of sale %s are not contiguous: keep the published row order", row.SaleID))
			}
		}
		rows = append(rows, row)
		return nil
	})
	if err != nil {
		return err
	}
	if len(rows) == 0 {
		return errors.New("the file has no sale: it is empty or truncated")
	}
	return handleSale()
}

func readRows(source io.Reader, handle func(line int, row Row) error) error {
	text := &lastByteReader{source: transform.NewReader(source, unicode.BOMOverride(transform.Nop))}
	records := csv.NewReader(bufio.NewReaderSize(text, 64<<10))
	records.ReuseRecord = true
	records.FieldsPerRecord = -1

	var parser *rowParser
	var line int
	for {
		record, err := records.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return describeReadError(line+1, err)
		}
		line, _ = records.FieldPos(0)
		if isBlank(record) {
			continue
		}
		if parser == nil {
			if parser, err = newRowParser(record); err != nil {
				return prefixLineNumber(line, err)
			}
			continue
		}
		row, err := parser.parseRow(record)
		if err != nil {
			return prefixLineNumber(line, err)
		}
		if err := handle(line, row); err != nil {
			return err
		}
	}
	// A row that is cut inside its last field still parses, with a wrong latitude.
	if parser != nil && text.lastByte != '\n' {
		return prefixLineNumber(line, errors.New("the last row has no line break: the file may be truncated"))
	}
	return nil
}

func describeReadError(line int, err error) error {
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return prefixLineNumber(parseError.Line, fmt.Errorf("malformed CSV: %w", parseError.Err))
	}
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return prefixLineNumber(line, fmt.Errorf("the file is truncated: %w", err))
	}
	return prefixLineNumber(line, err)
}

func prefixLineNumber(line int, err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("line %d: %w", line, err)
}

func isBlank(record []string) bool {
	for _, field := range record {
		if strings.TrimSpace(field) != "" {
			return false
		}
	}
	return true
}

type lastByteReader struct {
	source   io.Reader
	lastByte byte
}

func (r *lastByteReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	if byteCount > 0 {
		r.lastByte = buffer[byteCount-1]
	}
	return byteCount, err
}

// saleIDSet is a sparse bit set: the millions of consecutive IDs in a national file take under a megabyte.
type saleIDSet map[SaleID]uint64

// add reports whether id is new.
func (s saleIDSet) add(id SaleID) bool {
	key, mask := SaleID{Year: id.Year, Counter: id.Counter / 64}, uint64(1)<<(id.Counter%64)
	word := s[key]
	s[key] = word | mask
	return word&mask == 0
}
