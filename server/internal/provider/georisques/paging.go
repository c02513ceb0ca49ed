package georisques

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
)

const (
	pageSize     = 1000
	maxPageCount = 10
)

// envelope is either of the service's two formats. A response fills one group of fields.
type envelope[T any] struct {
	Data         []T `json:"data"`
	Results      int `json:"results"`
	Page         int `json:"page"`
	TotalPages   int `json:"total_pages"`
	ResponseCode int `json:"response_code"`

	Content              []T `json:"content"`
	ContentTotalElements int `json:"totalElements"`
	ContentPageIndex     int `json:"pageNumber"`
	ContentTotalPages    int `json:"totalPages"`
}

type page[T any] struct {
	records []T
	// index starts at 0. pageCount and recordCount cover all pages.
	index, pageCount, recordCount int
}

func (e envelope[T]) toPage() page[T] {
	if e.Content != nil {
		return page[T]{records: e.Content, index: e.ContentPageIndex, pageCount: e.ContentTotalPages, recordCount: e.ContentTotalElements}
	}
	// A route without paging sends no page number.
	return page[T]{records: e.Data, index: max(0, e.Page-1), pageCount: e.TotalPages, recordCount: e.Results}
}

// listRecords reads every page at path, and modifies query.
func listRecords[T any](ctx context.Context, client *Client, path string, query url.Values) ([]T, error) {
	query.Set("page_size", strconv.Itoa(pageSize))
	var all []T
	for index := range maxPageCount {
		var response envelope[T]
		if err := client.http.GetJSON(ctx, path, query, &response); err != nil {
			return all, fmt.Errorf("get %s: %w", path, err)
		}
		if response.ResponseCode >= http.StatusBadRequest {
			return all, client.http.WrapFailure(fmt.Errorf("%s: response_code is %d", path, response.ResponseCode))
		}
		current := response.toPage()
		if current.records == nil || current.index != index {
			return all, client.http.WrapFailure(fmt.Errorf("%s: response is not page %d", path, index+1))
		}
		all = append(all, current.records...)

		if index+1 >= current.pageCount {
			if len(all) < current.recordCount {
				return all, client.http.WrapFailure(fmt.Errorf("%s: received %d of %d records", path, len(all), current.recordCount))
			}
			return all, nil
		}
		query.Set("page", strconv.Itoa(index+2))
		if response.Content != nil {
			query.Set("pageNumber", strconv.Itoa(index+1))
		}
	}
	return all, client.http.WrapFailure(fmt.Errorf("%s: more than %d pages", path, maxPageCount))
}
