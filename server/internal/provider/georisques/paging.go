package georisques

import (
	"context"
	"fmt"
	"net/url"
	"strconv"
)

const (
	pageSize     = 1000
	maxPageCount = 10
)

// page is either of the service's two envelopes. A response fills one group of fields.
type page[T any] struct {
	Data       []T `json:"data"`
	Page       int `json:"page"`
	TotalPages int `json:"total_pages"`

	Content           []T `json:"content"`
	ContentPageIndex  int `json:"pageNumber"`
	ContentTotalPages int `json:"totalPages"`
}

// unwrap returns the records, the 0-based index of the page and the page count.
func (p page[T]) unwrap() (records []T, index, pageCount int) {
	if p.Content != nil {
		return p.Content, p.ContentPageIndex, p.ContentTotalPages
	}
	// A route without paging sends no page number.
	return p.Data, max(0, p.Page-1), p.TotalPages
}

// listAll reads every page at path, and modifies query.
func listAll[T any](ctx context.Context, client *Client, path string, query url.Values) ([]T, error) {
	query.Set("page_size", strconv.Itoa(pageSize))
	var all []T
	for index := range maxPageCount {
		var response page[T]
		if err := client.http.GetJSON(ctx, path, query, &response); err != nil {
			return all, fmt.Errorf("get %s: %w", path, err)
		}
		records, responseIndex, pageCount := response.unwrap()
		if records == nil || responseIndex != index {
			return all, client.http.Fail(fmt.Errorf("%s: response is not page %d", path, index+1))
		}
		all = append(all, records...)
		if index+1 >= pageCount {
			return all, nil
		}
		query.Set("page", strconv.Itoa(index+2))
		if response.Content != nil {
			query.Set("pageNumber", strconv.Itoa(index+1))
		}
	}
	return all, client.http.Fail(fmt.Errorf("%s: more than %d pages", path, maxPageCount))
}
