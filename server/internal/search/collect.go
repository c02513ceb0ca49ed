package search

import (
	"errors"
	"slices"
	"sync"
)

// collectInParallel returns the results of every call, in the order of inputs, along with the errors of those that failed.
func collectInParallel[Input, Output any](inputs []Input, find func(Input) ([]Output, error)) ([]Output, error) {
	results := make([][]Output, len(inputs))
	failures := make([]error, len(inputs))
	var group sync.WaitGroup
	for index, input := range inputs {
		group.Go(func() { results[index], failures[index] = find(input) })
	}
	group.Wait()
	return slices.Concat(results...), errors.Join(failures...)
}

func runInParallel[T any](lookups ...func() ([]T, error)) ([]T, error) {
	return collectInParallel(lookups, func(lookup func() ([]T, error)) ([]T, error) { return lookup() })
}

// removeDuplicates keeps the first item for each key.
func removeDuplicates[T any](items []T, getKey func(T) string) []T {
	isSeen := map[string]bool{}
	return slices.DeleteFunc(items, func(item T) bool {
		key := getKey(item)
		isDuplicate := isSeen[key]
		isSeen[key] = true
		return isDuplicate
	})
}

func takeFirst[T any](items []T, maxCount int) []T {
	return items[:min(len(items), maxCount)]
}
