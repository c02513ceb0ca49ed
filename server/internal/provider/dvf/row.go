package dvf

import (
	"errors"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/paulmach/orb"
)

// Values of the nature_mutation column.
const (
	NatureSale    = "Vente"
	NatureOffPlan = "Vente en l'état futur d'achèvement"
	NatureAuction = "Adjudication"
)

// natures is a closed list, because an unknown spelling would silently remove prices per m².
var natures = []string{NatureSale, NatureOffPlan, NatureAuction, "Vente terrain à bâtir", "Echange", "Expropriation"}

// PremisesType is the code_type_local column.
type PremisesType int

const (
	NoPremises PremisesType = iota
	House
	Apartment
	Outbuilding
	Commercial
)

const (
	headerPrefix = "id_mutation,date_mutation"
	maxPriceEur  = 1e13
	maxInteger   = 999_999_999
)

// Row crosses one parcel of a sale with one of its premises and one of its land uses.
// Its numbers are zero when their column is empty.
type Row struct {
	// SaleID changes with each release.
	SaleID SaleID
	Date   time.Time
	Nature string
	// PriceCents is the price of the whole sale.
	PriceCents int64
	ParcelID   string
	// FormerParcelID is the ID at the time of the sale, if the parcel has been renumbered since.
	FormerParcelID string
	Volume         string
	Lots           [5]string
	PremisesType   PremisesType
	BuiltAreaM2    int
	RoomCount      int
	LandUse        string
	SpecialLandUse string
	LandAreaM2     int
	// Location is the parcel's centre, or the zero point when the dataset has none.
	Location orb.Point
}

// SaleID is the id_mutation column.
type SaleID struct {
	Year, Counter int
}

func (id SaleID) String() string {
	return fmt.Sprintf("%d-%d", id.Year, id.Counter)
}

// rowParser holds the index of each column, and the first error of the current record.
type rowParser struct {
	saleID, date, nature, price, parcelID, formerParcelID, volume int
	lots                                                          [5]int
	premisesType, builtArea, roomCount                            int
	landUse, specialLandUse, landArea, longitude, latitude        int

	header []string
	record []string
	err    error
}

func newRowParser(header []string) (*rowParser, error) {
	var missing []string
	findColumn := func(name string) int {
		index := slices.Index(header, name)
		if index < 0 {
			missing = append(missing, name)
		}
		return index
	}
	parser := &rowParser{
		header:         slices.Clone(header),
		saleID:         findColumn("id_mutation"),
		date:           findColumn("date_mutation"),
		nature:         findColumn("nature_mutation"),
		price:          findColumn("valeur_fonciere"),
		parcelID:       findColumn("id_parcelle"),
		formerParcelID: findColumn("ancien_id_parcelle"),
		volume:         findColumn("numero_volume"),
		premisesType:   findColumn("code_type_local"),
		builtArea:      findColumn("surface_reelle_bati"),
		roomCount:      findColumn("nombre_pieces_principales"),
		landUse:        findColumn("code_nature_culture"),
		specialLandUse: findColumn("code_nature_culture_speciale"),
		landArea:       findColumn("surface_terrain"),
		longitude:      findColumn("longitude"),
		latitude:       findColumn("latitude"),
	}
	for index := range parser.lots {
		parser.lots[index] = findColumn(fmt.Sprintf("lot%d_numero", index+1))
	}
	switch line := strings.Join(header, ","); {
	case len(missing) == 0:
		return parser, nil
	case strings.Contains(line, "\r"):
		return nil, errors.New("lines end with CR: expected LF or CRLF")
	case len(missing) > 1 && !strings.HasPrefix(line, headerPrefix):
		return nil, fmt.Errorf("header is %.40q: expected comma-separated names that start with %q", line, headerPrefix)
	default:
		return nil, fmt.Errorf("header lacks column %s", strings.Join(missing, ", "))
	}
}

func (p *rowParser) parseRow(record []string) (Row, error) {
	if len(record) != len(p.header) {
		return Row{}, fmt.Errorf("row has %d fields, expected %d: the file is truncated or malformed", len(record), len(p.header))
	}
	p.record, p.err = record, nil
	row := Row{
		SaleID:         p.parseSaleID(),
		Date:           p.parseDate(),
		Nature:         p.parseNature(),
		PriceCents:     int64(math.Round(100 * p.parseDecimal(p.price, 0, maxPriceEur))),
		ParcelID:       p.parseParcelID(p.parcelID),
		Volume:         record[p.volume],
		PremisesType:   PremisesType(p.parseInteger(p.premisesType, int(Commercial))),
		BuiltAreaM2:    p.parseInteger(p.builtArea, maxInteger),
		RoomCount:      p.parseInteger(p.roomCount, maxInteger),
		LandUse:        record[p.landUse],
		SpecialLandUse: record[p.specialLandUse],
		LandAreaM2:     p.parseInteger(p.landArea, maxInteger),
	}
	for index, column := range p.lots {
		row.Lots[index] = record[column]
	}
	if record[p.formerParcelID] != "" {
		row.FormerParcelID = p.parseParcelID(p.formerParcelID)
	}
	if record[p.longitude] != "" && record[p.latitude] != "" {
		row.Location = orb.Point{p.parseDecimal(p.longitude, -180, 180), p.parseDecimal(p.latitude, -90, 90)}
	}
	return row, p.err
}

func (p *rowParser) rejectField(column int, expected string) {
	if p.err == nil {
		p.err = fmt.Errorf("%s is %.40q: expected %s", p.header[column], p.record[column], expected)
	}
}

func (p *rowParser) parseSaleID() SaleID {
	yearText, counterText, _ := strings.Cut(p.record[p.saleID], "-")
	year, yearError := strconv.ParseUint(yearText, 10, 16)
	counter, counterError := strconv.ParseUint(counterText, 10, 31)
	if yearError != nil || counterError != nil {
		p.rejectField(p.saleID, "YEAR-NUMBER")
	}
	return SaleID{Year: int(year), Counter: int(counter)}
}

func (p *rowParser) parseDate() time.Time {
	date, err := time.Parse(time.DateOnly, p.record[p.date])
	if err != nil || date.Year() < 2000 {
		p.rejectField(p.date, "a date as YYYY-MM-DD, from the year 2000")
	}
	return date
}

func (p *rowParser) parseNature() string {
	nature := p.record[p.nature]
	if nature != "" && !slices.Contains(natures, nature) {
		p.rejectField(p.nature, fmt.Sprintf("one of %q, in UTF-8", natures))
	}
	return nature
}

func (p *rowParser) parseParcelID(column int) string {
	id := p.record[column]
	isInvalid := func(character rune) bool {
		return (character < '0' || character > '9') && (character < 'A' || character > 'Z')
	}
	if len(id) != 14 || strings.ContainsFunc(id, isInvalid) {
		p.rejectField(column, "14 digits or capital letters")
	}
	return id
}

func (p *rowParser) parseDecimal(column int, minimum, maximum float64) float64 {
	if p.record[column] == "" {
		return 0
	}
	value, err := strconv.ParseFloat(p.record[column], 64)
	if err != nil || math.IsNaN(value) || value < minimum || value > maximum {
		p.rejectField(column, fmt.Sprintf("a number from %.0f to %.0f, with a decimal point", minimum, maximum))
	}
	return value
}

func (p *rowParser) parseInteger(column, maximum int) int {
	if p.record[column] == "" {
		return 0
	}
	value, err := strconv.Atoi(p.record[column])
	if err != nil || value < 0 || value > maximum {
		p.rejectField(column, fmt.Sprintf("an integer from 0 to %d", maximum))
	}
	return value
}
