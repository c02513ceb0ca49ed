package api

import (
	"context"
	"net/http"
	"strconv"
	"strings"

	"github.com/paulmach/orb/maptile"

	"lopin/internal/parcel"
)

func (h ParcelHandlers) GetParcelTile(ctx context.Context, input GetParcelTileRequestObject) (GetParcelTileResponseObject, error) {
	tile, err := h.Parcels.GetTile(ctx, maptile.New(uint32(input.X), uint32(input.Y), parcel.TileZoom))
	if err != nil {
		return nil, err
	}
	response := tileResponse{etag: tile.ETag}
	switch {
	case strings.Contains(getValueOrZero(input.Params.IfNoneMatch), strings.TrimPrefix(tile.ETag, "W/")):
		response.isNotModified = true
	case strings.Contains(getGinContext(ctx).GetHeader("Accept-Encoding"), "gzip"):
		response.body, response.isCompressed = tile.Gzip, true
	default:
		response.body, err = tile.Decompress()
	}
	return response, err
}

// tileResponse writes the cached bytes, which the generated response type would encode again.
type tileResponse struct {
	etag          string
	body          []byte
	isCompressed  bool
	isNotModified bool
}

func (r tileResponse) VisitGetParcelTileResponse(w http.ResponseWriter) error {
	w.Header().Set("ETag", r.etag)
	w.Header().Add("Vary", "Accept-Encoding")
	if r.isNotModified {
		w.WriteHeader(http.StatusNotModified)
		return nil
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(len(r.body)))
	if r.isCompressed {
		w.Header().Set("Content-Encoding", "gzip")
	}
	_, err := w.Write(r.body)
	return err
}
