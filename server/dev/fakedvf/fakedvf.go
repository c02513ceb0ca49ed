// Package fakedvf stands in for data.gouv.fr: it serves the description and the files of a synthetic sales dataset.
package fakedvf

import (
	"compress/gzip"
	"context"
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

	"github.com/gin-gonic/gin"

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
	router := gin.New()
	server := &Server{Handler: router, town: cadastre, createdAt: now, salesByFile: map[string][]dvftest.Sale{}}
	for _, generated := range generateSales(cadastre, now) {
		server.addSale(generated)
	}
	router.GET(dvf.DatasetPath, server.handleDataset)
	router.GET("/resources/:timestamp/:name", handleRedirect)
	router.GET("/objects/:timestamp/:name", server.handleFile)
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

func (s *Server) handleDataset(c *gin.Context) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	// RequestURI keeps the prefix that http.StripPrefix removes from the path.
	baseURL := "http://" + c.Request.Host + strings.TrimSuffix(c.Request.RequestURI, dvf.DatasetPath) + "/resources/" + s.formatTimestamp() + "/"
	resources := []map[string]string{{"type": "documentation", "format": "pdf", "url": baseURL + "notice.pdf"}}
	for _, name := range slices.Sorted(maps.Keys(s.salesByFile)) {
		resources = append(resources, map[string]string{"type": "main", "format": "csv.gz", "url": baseURL + name})
	}
	c.JSON(http.StatusOK, gin.H{"resources": resources})
}

// handleRedirect uses a relative location, which keeps any path prefix.
func handleRedirect(c *gin.Context) {
	c.Header("Location", "../../objects/"+c.Param("timestamp")+"/"+c.Param("name"))
	c.Status(http.StatusFound)
}

func (s *Server) handleFile(c *gin.Context) {
	s.mutex.Lock()
	sales, exists := s.salesByFile[c.Param("name")]
	isCurrent := c.Param("timestamp") == s.formatTimestamp()
	firstCounter := 1 + 7*s.releaseIndex
	s.mutex.Unlock()

	if !exists || !isCurrent {
		c.Data(http.StatusNotFound, "application/xml", []byte("<Error><Code>NoSuchKey</Code></Error>"))
		return
	}
	c.Header("Content-Type", "application/gzip")
	compressor := gzip.NewWriter(c.Writer)
	_, err := io.WriteString(compressor, dvftest.FormatSales(firstCounter, sales...))
	if err := errors.Join(err, compressor.Close()); err != nil {
		slog.Warn("write fake sales file", "error", err)
	}
}
