package sale

import (
	"context"
	"errors"
	"io"
	"os"
	"path"
	"slices"
	"strings"
)

var (
	ErrImportRunning   = errors.New("another sales import is running")
	ErrReleaseTooSmall = errors.New("release is much smaller than the current one")
)

type ImportOptions struct {
	// Force imports a release that is much smaller than the current one, or is the current one.
	Force bool
	// OnProgress may be nil.
	OnProgress func(Progress)
}

type Progress struct {
	// FileName is empty once all files are read and the indexes are being built.
	FileName string
	// SaleCount counts the sales read so far, in all files.
	SaleCount int
}

// file is CSV text, which is gzipped when name ends in .gz.
type file struct {
	name string
	open func() (io.ReadCloser, error)
}

// ImportLatest imports the published release unless it is the current one, and returns the release that serves.
func (s *Service) ImportLatest(ctx context.Context, options ImportOptions) (Release, error) {
	urls, err := s.Source.ListFileURLs(ctx)
	if err != nil {
		return Release{}, err
	}
	var files []file
	for _, url := range urls {
		files = append(files, file{name: path.Base(url), open: func() (io.ReadCloser, error) { return s.Source.Download(ctx, url) }})
	}
	return s.importRelease(ctx, strings.Join(urls, " "), files, options)
}

// ImportFiles replaces the current release with the sales in local .csv or .csv.gz files. A repeated file is read once.
func (s *Service) ImportFiles(ctx context.Context, paths []string, options ImportOptions) (Release, error) {
	if len(paths) == 0 {
		return Release{}, errors.New("paths is empty")
	}
	var files []file
	var seenFiles []os.FileInfo
	for _, filePath := range paths {
		info, err := os.Stat(filePath)
		if err != nil {
			return Release{}, err
		}
		if slices.ContainsFunc(seenFiles, func(seen os.FileInfo) bool { return os.SameFile(seen, info) }) {
			continue
		}
		seenFiles = append(seenFiles, info)
		files = append(files, file{name: filePath, open: func() (io.ReadCloser, error) { return os.Open(filePath) }})
	}
	return s.importRelease(ctx, "", files, options)
}
