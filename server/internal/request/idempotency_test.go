package request_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/apperror"
	"lopin/internal/credit"
	"lopin/internal/provider"
	"lopin/internal/request"
)

const concurrentCallCount = 20

// submitConcurrently returns the errors of the calls that failed.
func (f *fixture) submitConcurrently(getInput func() request.Input) (errs []error) {
	var (
		group sync.WaitGroup
		mutex sync.Mutex
	)
	for range concurrentCallCount {
		group.Go(func() {
			if _, err := f.trySubmit(getInput()); err != nil {
				mutex.Lock()
				defer mutex.Unlock()
				errs = append(errs, err)
			}
		})
	}
	group.Wait()
	return errs
}

func TestConcurrentSubmitsWithOneCreditCreateOneRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	errs := f.submitConcurrently(func() request.Input { return newInput(emailParcelID) })

	assert.Equal(t, 1, f.countRows("requests"))
	require.Len(t, errs, concurrentCallCount-1)
	for _, err := range errs {
		assert.ErrorIs(t, err, credit.ErrNoCredit)
	}
}

func TestConcurrentSubmitsWithSpareCreditsStopAtTheWeeklyLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.grantCredits(concurrentCallCount)

	errs := f.submitConcurrently(func() request.Input { return newInput(emailParcelID) })

	assert.Equal(t, 5, f.countRows("requests"))
	require.Len(t, errs, concurrentCallCount-5)
	for _, err := range errs {
		assert.ErrorIs(t, err, request.ErrWeeklyLimit)
	}
}

func TestConcurrentReplaysAllSucceedAndSpendOneCredit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.grantCredits(3)
	input := newInput(emailParcelID)

	errs := f.submitConcurrently(func() request.Input { return input })

	assert.Empty(t, errs)
	assert.Equal(t, 3, f.countCredits())
	assert.Equal(t, 1, f.countRows("river_job"))
}

func TestReplaySucceedsWithProvidersDownAndTheLimitReached(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := newInput(emailParcelID)
	first, err := f.trySubmit(input)
	require.NoError(t, err)
	f.submitMany(4)
	f.providers.parcelErr = provider.ErrUnavailable

	replayed, err := f.trySubmit(input)

	require.NoError(t, err)
	assert.Equal(t, f.reloadRequest(first), replayed)
}

func TestReplayMayChangeConfirmDuplicate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := newInput(emailParcelID)
	_, err := f.trySubmit(input)
	require.NoError(t, err)
	input.ConfirmDuplicate = false

	_, err = f.trySubmit(input)

	assert.NoError(t, err)
}

func TestSameIDWithAnotherBodyIsAConflict(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := newInput(emailParcelID)
	_, err := f.trySubmit(input)
	require.NoError(t, err)
	input.Signature = newSignature(11)

	_, err = f.trySubmit(input)

	assert.ErrorIs(t, err, request.ErrIdempotencyConflict)
}

func TestAnotherUsersIDIsNotFoundAndCostsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := newInput(emailParcelID)
	_, err := f.trySubmit(input)
	require.NoError(t, err)
	other := f.addUser(t)
	other.grantCredits(1)

	result, err := other.trySubmit(input)

	require.ErrorIs(t, err, apperror.ErrNotFound)
	assert.Zero(t, result)
	assert.Equal(t, 1, other.countCredits())
}
