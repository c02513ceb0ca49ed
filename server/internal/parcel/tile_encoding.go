package parcel

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/klauspost/compress/gzip"
	"github.com/paulmach/orb"
)

// Tile is the ParcelTile document of the API, encoded and compressed once, ready to be written to a response.
type Tile struct {
	Gzip []byte `json:"gzip"`
	// ETag is weak, because it stands for both the compressed and the plain document.
	ETag string `json:"etag"`
}

type tileDocument struct {
	Type      string        `json:"type"`
	Features  []tileFeature `json:"features"`
	FetchedAt time.Time     `json:"fetchedAt"`
}

type tileFeature struct {
	Type       string         `json:"type"`
	ID         ID             `json:"id"`
	Geometry   tileGeometry   `json:"geometry"`
	Properties tileProperties `json:"properties"`
}

type tileGeometry struct {
	Type        string           `json:"type"`
	Coordinates orb.MultiPolygon `json:"coordinates"`
}

type tileProperties struct {
	CommuneName    string    `json:"communeName"`
	DepartmentName string    `json:"departmentName"`
	AreaM2         *int      `json:"areaM2,omitempty"`
	Center         orb.Point `json:"center"`
}

func encodeTile(parcels []Parcel, fetchedAt time.Time) (Tile, error) {
	document := tileDocument{Type: "FeatureCollection", Features: make([]tileFeature, len(parcels)), FetchedAt: fetchedAt.UTC()}
	for index, source := range parcels {
		document.Features[index] = tileFeature{
			Type:     "Feature",
			ID:       source.ID,
			Geometry: tileGeometry{Type: "MultiPolygon", Coordinates: source.Geometry},
			Properties: tileProperties{
				CommuneName: source.CommuneName, DepartmentName: source.DepartmentName, AreaM2: source.AreaM2, Center: source.Center,
			},
		}
	}
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	if err := errors.Join(json.NewEncoder(writer).Encode(document), writer.Close()); err != nil {
		return Tile{}, fmt.Errorf("encode tile: %w", err)
	}
	hash := sha256.Sum256(compressed.Bytes())
	// The copy frees the spare capacity of the buffer, which the cache would retain.
	return Tile{Gzip: bytes.Clone(compressed.Bytes()), ETag: fmt.Sprintf(`W/"%x"`, hash[:12])}, nil
}

// Decompress returns the JSON document.
func (t Tile) Decompress() ([]byte, error) {
	reader, err := gzip.NewReader(bytes.NewReader(t.Gzip))
	if err != nil {
		return nil, fmt.Errorf("decompress tile: %w", err)
	}
	return io.ReadAll(reader)
}

func (t Tile) decodeParcels() ([]Parcel, error) {
	encoded, err := t.Decompress()
	if err != nil {
		return nil, err
	}
	var document tileDocument
	if err := json.Unmarshal(encoded, &document); err != nil {
		return nil, fmt.Errorf("decode tile: %w", err)
	}
	parcels := make([]Parcel, len(document.Features))
	for index, feature := range document.Features {
		parcels[index] = Parcel{
			ID:             feature.ID,
			CommuneName:    feature.Properties.CommuneName,
			DepartmentName: feature.Properties.DepartmentName,
			AreaM2:         feature.Properties.AreaM2,
			Center:         feature.Properties.Center,
			Geometry:       feature.Geometry.Coordinates,
		}
	}
	return parcels, nil
}
