package fault

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/relay"
	"lopin/internal/api"
	"lopin/internal/database/databasetest"
	"lopin/internal/sale"
	"lopin/test/apptest"
)

func TestSubmitKilledBeforeItsCommitSpendsNothingAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	body := newSubmitBody()
	// The form is the last write of the transaction, after the credit and the job.
	unlock := c.lockTable("request_forms")
	status := c.submitInBackground(body)

	c.killBlockedInstance("request_forms")
	unlock()

	assert.Zero(t, <-status)
	c.assertOutcome(outcome{CreditCount: 1})
	c.waitUntilSent(submit(c.newClient(0), body), apptest.WaitTimeout)
	c.assertOutcome(outcome{Statuses: []string{"submitted"}, EmailCount: 1})
}

func TestReportDeliversARequestWhoseSenderWasKilled(t *testing.T) {
	t.Parallel()
	c, path := startWithInstanceKilledAfterSend(t)
	require.Nil(t, c.getRequest(path).SentAt)

	require.NoError(t, c.sendReports())

	c.assertOutcome(outcome{Statuses: []string{"delivered"}, EmailCount: 1})
}

// startWithInstanceKilledInImport kills the scheduled import of a release that has one more sale than saleCount.
func startWithInstanceKilledInImport(t *testing.T) (c *cluster, saleCount int) {
	c = newCluster(t, databasetest.NewURL(t), relay.Config{})
	c.standIns.ClearFailures()
	_, err := c.services.Sales.ImportLatest(t.Context(), sale.ImportOptions{})
	require.NoError(t, err)
	require.NoError(t, c.standIns.Sales.PublishSale(parcelID, time.Now().AddDate(0, -2, 0)))
	// The release is recorded once the new sales are copied and indexed.
	unlock := c.lockTable("sale_releases")
	saleCount = c.start().countSales()
	require.Positive(t, saleCount)

	c.killBlockedInstance("sale_releases")
	unlock()
	return c, saleCount
}

func (c *cluster) countSales() int {
	return apptest.Decode[api.SalesPage](c.newClient(0).Get("/parcels/" + parcelID + "/sales")).TotalCount
}

func TestKilledImportKeepsThePreviousSalesUntilTheNextImport(t *testing.T) {
	t.Parallel()
	c, saleCount := startWithInstanceKilledInImport(t)
	require.Equal(t, saleCount, c.countSales())

	output, err := newCommand(c.settings, "import-sales").CombinedOutput()

	require.NoError(t, err, string(output))
	assert.Equal(t, saleCount+1, c.countSales())
}
