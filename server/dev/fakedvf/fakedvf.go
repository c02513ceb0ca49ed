// Package fakedvf stands in for data.gouv.fr: it serves the description and the files of a synthetic sales dataset.
package fakedvf

import (
	"compress/gzip"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"maps"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"lopin/dev/town"
	"lopin/internal/parcel"
	"lopin/internal/provider/dvf"
	"lopin/internal/provider/dvf/dvftest"
	"lopin/internal/sale"
)

// Server is an http.Handler for the routes below dvf.DefaultURL. It may be mounted under a path prefix.
type Server struct {
	http.Handler
	town      *town.Town
	createdAt time.Time

	mutex        sync.Mutex
	releaseIndex int
	salesByFile  map[string][]dvftest.Sale
}

// New publishes the sales of the five years before the month of now. A given month always has the same sales.
func New(cadastre *town.Town, now time.Time) *Server {
	mux := http.NewServeMux()
	server := &Server{Handler: mux, town: cadastre, createdAt: now, salesByFile: map[string][]dvftest.Sale{}}
	for _, generated := range generateSales(cadastre, now) {
		server.addSale(generated)
	}
	mux.HandleFunc("GET "+dvf.DatasetPath, server.handleDataset)
	mux.HandleFunc("GET /resources/{timestamp}/{name}", handleRedirect)
	mux.HandleFunc("GET /objects/{timestamp}/{name}", server.handleFile)
	return server
}

// PublishSale makes a new release, with renumbered IDs and one more sale: a house on parcelID.
func (s *Server) PublishSale(parcelID parcel.ID, date time.Time) error {
	sold, err := s.town.Get(context.Background(), parcelID)
	if err != nil {
		return fmt.Errorf("load parcel %s: %w", parcelID, err)
	}
	if !sale.IsCovered(parcelID) {
		return fmt.Errorf("parcel %s is in a department that the sales dataset excludes", parcelID)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.releaseIndex++
	s.addSale(newGenerator(string(parcelID), date).sellHouse(sold, date))
	return nil
}

func (s *Server) addSale(added dvftest.Sale) {
	name := fmt.Sprintf("full-%d.csv.gz", added.Date.Year())
	s.salesByFile[name] = append(s.salesByFile[name], added)
}

func (s *Server) formatTimestamp() string {
	return s.createdAt.Add(time.Duration(s.releaseIndex) * time.Second).Format("20060102-150405")
}

func (s *Server) handleDataset(writer http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	// RequestURI keeps the prefix that http.StripPrefix removes from the path.
	baseURL := "http://" + request.Host + strings.TrimSuffix(request.RequestURI, dvf.DatasetPath) + "/resources/" + s.formatTimestamp() + "/"
	resources := []map[string]string{{"type": "documentation", "format": "pdf", "url": baseURL + "notice.pdf"}}
	for _, name := range slices.Sorted(maps.Keys(s.salesByFile)) {
		resources = append(resources, map[string]string{"type": "main", "format": "csv.gz", "url": baseURL + name})
	}
	writer.Header().Set("Content-Type", "application/json")
	logWriteError(json.NewEncoder(writer).Encode(map[string]any{"resources": resources}))
}

// handleRedirect uses a relative location, which keeps any path prefix.
func handleRedirect(writer http.ResponseWriter, request *http.Request) {
	writer.Header().Set("Location", "../../objects/"+request.PathValue("timestamp")+"/"+request.PathValue("name"))
	writer.WriteHeader(http.StatusFound)
}

func (s *Server) handleFile(writer http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	sales, exists := s.salesByFile[request.PathValue("name")]
	isCurrent := request.PathValue("timestamp") == s.formatTimestamp()
	firstCounter := 1 + 7*s.releaseIndex
	s.mutex.Unlock()

	if !exists || !isCurrent {
		writer.Header().Set("Content-Type", "application/xml")
		writer.WriteHeader(http.StatusNotFound)
		_, err := io.WriteString(writer, "<Error><Code>NoSuchKey</Code></Error>")
		logWriteError(err)
		return
	}
	writer.Header().Set("Content-Type", "application/gzip")
	compressor := gzip.NewWriter(writer)
	_, err := io.WriteString(compressor, dvftest.FormatSales(firstCounter, sales...))
	logWriteError(errors.Join(err, compressor.Close()))
}

func logWriteError(err error) {
	if err != nil {
		slog.Warn("fake sales dataset: write response", "error", err)
	}
}
