// Package dvftest writes synthetic sales in the format of the national files.
package dvftest

import (
	"bufio"
	"cmp"
	"io"
	"strconv"
	"strings"
	"time"

	"github.com/paulmach/orb"

	"lopin/internal/parcel"
	"lopin/internal/provider/dvf"
)

const Header = "id_mutation,date_mutation,numero_disposition,nature_mutation,valeur_fonciere,adresse_numero,adresse_suffixe," +
	"adresse_nom_voie,adresse_code_voie,code_postal,code_commune,nom_commune,code_departement,ancien_code_commune," +
	"ancien_nom_commune,id_parcelle,ancien_id_parcelle,numero_volume,lot1_numero,lot1_surface_carrez,lot2_numero," +
	"lot2_surface_carrez,lot3_numero,lot3_surface_carrez,lot4_numero,lot4_surface_carrez,lot5_numero,lot5_surface_carrez," +
	"nombre_lots,code_type_local,type_local,surface_reelle_bati,nombre_pieces_principales,code_nature_culture," +
	"nature_culture,code_nature_culture_speciale,nature_culture_speciale,surface_terrain,longitude,latitude\n"

var (
	premisesLabels = []string{"", "Maison", "Appartement", "Dépendance", "Local industriel. commercial ou assimilé"}
	landUseLabels  = map[string]string{"S": "sols", "AG": "terrains d'agrément", "AB": "terrains a bâtir", "T": "terres"}
)

// Sale and Row leave a column empty for a zero value.
type Sale struct {
	Date time.Time
	// Nature defaults to dvf.NatureSale.
	Nature   string
	PriceEur float64
	Rows     []Row
}

type Row struct {
	ParcelID       parcel.ID
	FormerParcelID parcel.ID
	Location       orb.Point
	Lot            int
	PremisesType   dvf.PremisesType
	BuiltAreaM2    int
	LandUse        string
	LandAreaM2     int
}

// Writer reports a write error at Flush.
type Writer struct {
	output  *bufio.Writer
	counter int
}

// NewWriter writes the header. The counter in id_mutation starts at firstCounter.
func NewWriter(output io.Writer, firstCounter int) *Writer {
	writer := &Writer{output: bufio.NewWriter(output), counter: firstCounter}
	_, _ = writer.output.WriteString(Header)
	return writer
}

func (w *Writer) WriteSale(sale Sale) {
	id := dvf.SaleID{Year: sale.Date.Year(), Counter: w.counter}.String()
	w.counter++
	date, nature, price := sale.Date.Format(time.DateOnly), cmp.Or(sale.Nature, dvf.NatureSale), formatDecimal(sale.PriceEur, -1)
	for _, row := range sale.Rows {
		inseeCode := row.ParcelID.InseeCode()
		fields := []string{
			id, date, "000001", nature, price, "12", "", "RUE DES TILLEULS", "0420", inseeCode,
			inseeCode, "Commune " + inseeCode, row.ParcelID.DepartmentCode(), "", "", string(row.ParcelID), string(row.FormerParcelID), "",
			formatInteger(row.Lot), "", "", "", "", "", "", "", "", "", strconv.Itoa(min(row.Lot, 1)),
			formatInteger(int(row.PremisesType)), premisesLabels[row.PremisesType], formatInteger(row.BuiltAreaM2), formatInteger(row.BuiltAreaM2 / 22),
			row.LandUse, landUseLabels[row.LandUse], "", "", formatInteger(row.LandAreaM2),
			formatDecimal(row.Location.Lon(), 6), formatDecimal(row.Location.Lat(), 6) + "\n",
		}
		_, _ = w.output.WriteString(strings.Join(fields, ","))
	}
}

func (w *Writer) Flush() error {
	return w.output.Flush()
}

// FormatSales returns a whole file.
func FormatSales(firstCounter int, sales ...Sale) string {
	var text strings.Builder
	writer := NewWriter(&text, firstCounter)
	for _, sale := range sales {
		writer.WriteSale(sale)
	}
	_ = writer.Flush() // A strings.Builder never fails.
	return text.String()
}

func formatInteger(value int) string {
	return formatDecimal(float64(value), 0)
}

func formatDecimal(value float64, precision int) string {
	if value == 0 {
		return ""
	}
	return strconv.FormatFloat(value, 'f', precision, 64)
}
