package cerfa

import (
	"bytes"
	"context"
	"fmt"

	"github.com/pdfcpu/pdfcpu/pkg/api"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/model"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/types"
)

// template is the blank form, parsed once and then only read.
type template struct {
	page   importedPage
	fields map[string]rectangle
}

func parseTemplate(ctx context.Context, content []byte) (*template, error) {
	// The stateless configuration needs no configuration directory.
	source, err := api.ReadAndValidate(ctx, bytes.NewReader(content), model.NewStatelessConfiguration())
	if err != nil {
		return nil, fmt.Errorf("read template: %w", err)
	}
	page, _, attributes, err := source.PageDict(ctx, 1, false)
	if err != nil {
		return nil, fmt.Errorf("read page 1 of template: %w", err)
	}
	fields, err := readFields(source.XRefTable, page)
	if err != nil {
		return nil, fmt.Errorf("read fields of template: %w", err)
	}
	for _, name := range requiredFields {
		if _, ok := fields[name]; !ok {
			return nil, fmt.Errorf("template has no field %q on page 1: expected form 6815-EM-SD", name)
		}
	}
	imported, err := importPage(source.XRefTable, page, attributes)
	if err != nil {
		return nil, fmt.Errorf("import page 1 of template: %w", err)
	}
	return &template{page: imported, fields: fields}, nil
}

// readFields returns the rectangle of each named widget of page.
func readFields(table *model.XRefTable, page types.Dict) (map[string]rectangle, error) {
	annotations, err := table.DereferenceArray(page["Annots"])
	if err != nil {
		return nil, err
	}
	fields := map[string]rectangle{}
	for _, annotation := range annotations {
		widget, err := table.DereferenceDict(annotation)
		if err != nil {
			return nil, err
		}
		if widget["T"] == nil {
			continue
		}
		name, err := table.DereferenceText(widget["T"])
		if err != nil {
			return nil, err
		}
		corners, err := table.DereferenceArray(widget["Rect"])
		if err != nil {
			return nil, err
		}
		box, err := table.RectForArray(corners)
		if err != nil {
			return nil, err
		}
		fields[name] = rectangle{x: box.LL.X, y: pageHeight - box.UR.Y, width: box.Width(), height: box.Height()}
	}
	return fields, nil
}
