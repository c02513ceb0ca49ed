//go:build longfault

package fault

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/dev/standin"
	"lopin/test/apptest"
)

// rescueTimeout exceeds the time that an instance takes to resume the mail job of a killed one.
const rescueTimeout = 4 * time.Minute

func init() {
	providerFailures = append(providerFailures, standin.Slow, standin.RateLimited)
}

// expireRunningJobs backdates the running jobs past every timeout, so that the next rescue resumes them.
func (c *cluster) expireRunningJobs() {
	require.NoError(c.t, c.services.DB.Exec("UPDATE river_job SET attempted_at = attempted_at - interval '1 day' WHERE state = 'running'").Error)
}

func TestSendKilledBeforeSMTPIsResumedByTheOtherInstance(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	// An attempt counts its email before it connects to the relay.
	unlock := c.lockTable("office_mail_counts")
	path := submit(c.newClient(0), newSubmitBody())

	c.killBlockedInstance("office_mail_counts")
	unlock()

	c.waitUntilSent(path, rescueTimeout)
	c.assertOutcome(outcome{Statuses: []string{"submitted"}, EmailCount: 1})
}

func TestSendKilledAfterSMTPIsRepeatedWithTheSameMessageID(t *testing.T) {
	t.Parallel()
	c, path := startWithInstanceKilledAfterSend(t)

	c.expireRunningJobs()

	c.waitUntilSent(path, rescueTimeout)
	require.NoError(t, c.sendReports())
	c.assertOutcome(outcome{Statuses: []string{"delivered"}, EmailCount: 2})
	emails := c.standIns.Relay.Messages(officeEmail)
	assert.Equal(t, emails[0].Header.Get("Message-Id"), emails[1].Header.Get("Message-Id"))
}

func TestKilledImportIsResumedByTheOtherInstance(t *testing.T) {
	t.Parallel()
	c, saleCount := startWithInstanceKilledInImport(t)

	c.expireRunningJobs()

	apptest.WaitUntil(t, rescueTimeout, "the new sale is listed", func() bool { return c.countSales() == saleCount+1 })
}
