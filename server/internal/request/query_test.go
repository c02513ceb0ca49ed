package request_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lopin/internal/apperror"
	"lopin/internal/request"
)

func (f *fixture) listPage(offset, limit int) request.Page {
	page, err := f.service.List(f.ctx, f.user.ID, offset, limit)
	require.NoError(f.t, err)
	return page
}

func TestListOrdersByStatusThenNewestAcrossPages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.grantCredits(3)
	older := f.submit(postalParcelID)
	f.clock.Advance(time.Hour)
	newer := f.submit(postalParcelID)
	f.clock.Advance(time.Hour)
	posted := f.setStatuses(f.submit(postalParcelID), request.StatusPosted)
	submitted := f.submit(emailParcelID)

	firstPage, secondPage := f.listPage(0, 3), f.listPage(3, 3)

	var ids []uuid.UUID
	for _, listed := range append(firstPage.Requests, secondPage.Requests...) {
		ids = append(ids, listed.ID)
	}
	assert.Equal(t, []uuid.UUID{newer.ID, older.ID, submitted.ID, posted.ID}, ids)
	assert.Equal(t, 4, secondPage.TotalCount)
	assert.Equal(t, map[string]int{"ready_to_post": 2, "submitted": 1, "posted": 1}, secondPage.CountByStatus)
}

func TestListQueryCountDoesNotGrowWithThePage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitMany(5)
	queryCount := 0
	require.NoError(t, f.db.Callback().Query().Register("count", func(*gorm.DB) { queryCount++ }))
	f.listPage(0, 1)
	singleRowQueryCount := queryCount
	require.Positive(t, singleRowQueryCount)

	f.listPage(0, 5)

	assert.Equal(t, 2*singleRowQueryCount, queryCount)
}

func TestAnotherUsersRequestIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.setStatuses(f.submit(postalParcelID), request.StatusPosted).ID
	other := f.addUser(t)

	_, getErr := f.service.Get(f.ctx, other.user.ID, id)
	_, formErr := f.service.GetForm(f.ctx, other.user.ID, id)
	_, statusErr := f.service.SetStatus(f.ctx, other.user.ID, id, request.StatusTakenInCharge)
	_, undoErr := f.service.Undo(f.ctx, other.user.ID, id)
	_, followUpErr := f.service.RenderFollowUp(f.ctx, other.user.ID, id)

	for _, err := range []error{getErr, formErr, statusErr, undoErr, followUpErr} {
		assert.ErrorIs(t, err, apperror.ErrNotFound)
	}
	assert.Zero(t, other.listPage(0, 10).TotalCount)
}
