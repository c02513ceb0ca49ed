// Package dvf finds, downloads and parses the national property sales files (DVF géolocalisées).
package dvf

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"path"
	"regexp"
	"slices"

	"lopin/internal/provider"
)

const (
	DefaultURL = "https://www.data.gouv.fr"
	// DatasetPath is the description of the dataset, which lists the files of the current release.
	DatasetPath = "/api/1/datasets/5cc1b94a634f4165e96436c1/"
)

// A national file holds one year, or one half-year at each end of an autumn release.
var nationalFileName = regexp.MustCompile(`^full-\d{4}(-s[12])?\.csv\.gz$`)

type Client struct {
	http *provider.Client
}

func NewClient(baseURL string, transport http.RoundTripper) *Client {
	return &Client{http: provider.NewClient(provider.Config{
		Name: "data.gouv.fr", BaseURL: baseURL, Transport: transport, RequestsPerSecond: 50,
	})}
}

// ListFileURLs returns the sorted URLs of the national files. They hold a timestamp, so each release has its own.
func (c *Client) ListFileURLs(ctx context.Context) ([]string, error) {
	var dataset struct {
		Resources []struct {
			Type string `json:"type"`
			URL  string `json:"url"`
		} `json:"resources"`
	}
	if err := c.http.GetJSON(ctx, DatasetPath, nil, &dataset); err != nil {
		return nil, fmt.Errorf("load sales dataset description: %w", err)
	}
	var urls []string
	for _, resource := range dataset.Resources {
		if resource.Type == "main" && nationalFileName.MatchString(path.Base(resource.URL)) {
			urls = append(urls, resource.URL)
		}
	}
	if len(urls) == 0 {
		return nil, c.http.WrapFailure(errors.New("the sales dataset lists no main resource named full-YEAR.csv.gz"))
	}
	slices.Sort(urls)
	return urls, nil
}

// Download streams the file at fileURL, still compressed.
func (c *Client) Download(ctx context.Context, fileURL string) (io.ReadCloser, error) {
	return c.http.Download(ctx, fileURL)
}
