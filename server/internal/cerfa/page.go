package cerfa

import (
	"bytes"
	"fmt"

	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/model"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/types"
)

const (
	pageResourceName = "/OfficialForm"
	// Object 0 of a PDF is never in use, so its number is free for the page itself.
	pageObjectNumber = 0
)

// importedPage is the drawing of a page, with its fonts and images, as fpdf imports it.
// Fields and scripts are not part of the drawing, so none reaches a filled form.
type importedPage struct {
	objects map[string][]byte
	// references maps an object's key to the keys that it refers to, by byte offset.
	references map[string]map[int]string
}

func (p importedPage) draw(d document) {
	for key, object := range p.objects {
		// fpdf writes its object numbers into the slice.
		d.ImportObjects(map[string][]byte{key: bytes.Clone(object)})
	}
	d.ImportObjPos(p.references)
	d.ImportTemplates(map[string]string{pageResourceName: formatObjectKey(pageObjectNumber)})
	d.UseImportedTemplate(pageResourceName, 1, 1, 0, -pageHeight)
}

// importPage wraps the content of page in a form XObject.
func importPage(table *model.XRefTable, page types.Dict, attributes *model.InheritedPageAttrs) (importedPage, error) {
	content, err := table.PageContent(page, 1)
	if err != nil {
		return importedPage{}, err
	}
	stream, err := table.NewStreamDictForBuf(content)
	if err != nil {
		return importedPage{}, err
	}
	stream.InsertName("Type", "XObject")
	stream.InsertName("Subtype", "Form")
	stream.Insert("BBox", attributes.MediaBox.Array())
	stream.Insert("Resources", attributes.Resources)
	if err := stream.Encode(); err != nil {
		return importedPage{}, err
	}
	imported := importedPage{objects: map[string][]byte{}, references: map[string]map[int]string{}}
	return imported, imported.addObject(table, formatObjectKey(pageObjectNumber), *stream)
}

// addObject adds object under key, then the objects that it refers to.
func (p importedPage) addObject(table *model.XRefTable, key string, object types.Object) error {
	encoder := objectEncoder{references: map[int]types.IndirectRef{}}
	encoder.writeObject(object)
	encoder.WriteString("\nendobj")
	p.objects[key], p.references[key] = encoder.Bytes(), map[int]string{}

	for offset, reference := range encoder.references {
		targetKey := formatObjectKey(reference.ObjectNumber.Value())
		p.references[key][offset] = targetKey
		if p.objects[targetKey] != nil {
			continue
		}
		target, err := table.Dereference(reference)
		if err != nil {
			return err
		}
		if err := p.addObject(table, targetKey, target); err != nil {
			return err
		}
	}
	return nil
}

// formatObjectKey returns the 40 bytes that fpdf replaces with an object number.
func formatObjectKey(objectNumber int) string {
	return fmt.Sprintf("%040d", objectNumber)
}

// objectEncoder writes PDF syntax, and records the byte offset of each reference.
type objectEncoder struct {
	bytes.Buffer
	references map[int]types.IndirectRef
}

func (e *objectEncoder) writeObject(object types.Object) {
	switch value := object.(type) {
	case nil:
		e.WriteString("null")
	case types.IndirectRef:
		e.references[e.Len()] = value
		e.WriteString(formatObjectKey(value.ObjectNumber.Value()) + " 0 R")
	case types.Array:
		e.WriteString("[")
		for _, item := range value {
			e.writeObject(item)
			e.WriteString(" ")
		}
		e.WriteString("]")
	case types.Dict:
		e.WriteString("<<")
		for name, item := range value {
			e.WriteString(types.Name(name).PDFString() + " ")
			e.writeObject(item)
		}
		e.WriteString(">>")
	case types.StreamDict:
		value.Update("Length", types.Integer(len(value.Raw)))
		e.writeObject(value.Dict)
		e.WriteString("\nstream\n" + string(value.Raw) + "\nendstream")
	default:
		e.WriteString(value.PDFString())
	}
}
