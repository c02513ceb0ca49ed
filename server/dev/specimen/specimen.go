// Package specimen builds a stand-in for the official form, with the same fields at the same positions.
package specimen

import (
	"bytes"
	"context"

	"github.com/pdfcpu/pdfcpu/pkg/api"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/model"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/types"
)

// field is a text field. Positions are in points, from the bottom left corner of the page.
type field struct {
	name                     string
	left, bottom, right, top float64
	// label is printed to the left of the field.
	label string
}

const postcodeFieldName = "a3"

var fields = []field{
	{"a1", 217, 676, 555, 692, "Nom et prénom :"},
	{"a2", 217, 645, 555, 663, "Adresse :"},
	{postcodeFieldName, 211, 628, 298, 646, "Code postal et commune :"},
	{"a4", 308, 628, 555, 646, ""},
	{"a4b", 217, 610, 555, 628, "Pour le compte de :"},
	{"a5", 217, 548, 555, 566, "Département :"},
	{"a6", 217, 524, 555, 542, "Commune ou arrondissement :"},
	{"a8", 40, 459, 168, 474, ""},
	{"a9", 169, 459, 297, 474, ""},
	{"a10", 299, 459, 555, 474, ""},
	{"a11", 170, 435, 555, 450, "Lots de copropriété :"},
	{"a12", 222, 366, 555, 379, "Nom et prénom :"},
	{"a13", 222, 352, 555, 365, "Nom de naissance :"},
	{"a14", 324, 111, 348, 124, "Le"},
	{"a15", 360, 111, 384, 124, "/"},
	{"a16", 400, 111, 440, 124, "/"},
}

// Load is a cerfa.TemplateLoader.
func Load(ctx context.Context) ([]byte, error) {
	var drawing, form bytes.Buffer
	if err := drawPage().Output(&drawing); err != nil {
		return nil, err
	}
	document, err := api.ReadAndValidate(ctx, bytes.NewReader(drawing.Bytes()), model.NewStatelessConfiguration())
	if err != nil {
		return nil, err
	}
	if err := addFields(ctx, document); err != nil {
		return nil, err
	}
	if err := api.WriteContext(ctx, document, &form); err != nil {
		return nil, err
	}
	return form.Bytes(), nil
}

func addFields(ctx context.Context, document *model.Context) error {
	page, _, _, err := document.PageDict(ctx, 1, false)
	if err != nil {
		return err
	}
	var widgets types.Array
	for _, field := range fields {
		widget, err := document.IndRefForNewObject(types.Dict{
			"Type":    types.Name("Annot"),
			"Subtype": types.Name("Widget"),
			"FT":      types.Name("Tx"),
			"T":       types.StringLiteral(field.name),
			"DA":      types.StringLiteral("/Helv 9 Tf"),
			"Rect":    types.NewNumberArray(field.left, field.bottom, field.right, field.top),
		})
		if err != nil {
			return err
		}
		widgets = append(widgets, *widget)
	}
	page["Annots"] = widgets
	document.RootDict["AcroForm"] = types.Dict{"Fields": widgets}
	return nil
}
