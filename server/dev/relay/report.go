package relay

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/hashicorp/go-retryablehttp"
)

const relayDomain = "relay.lopin.example"

const reportFormat = `From: Mail Delivery System <MAILER-DAEMON@%[1]s>
To: %[2]s
Subject: Delivery Status Notification
Auto-Submitted: auto-replied
MIME-Version: 1.0
Content-Type: multipart/report; report-type=delivery-status; boundary="report"

--report
Content-Type: text/plain; charset=utf-8

Delivery to <%[3]s>: %[4]s.

--report
Content-Type: message/delivery-status

Reporting-MTA: dns; %[1]s

Final-Recipient: rfc822; %[3]s
Action: %[4]s
Status: %[5]s

--report
Content-Type: text/rfc822-headers

%[6]s

--report--
`

type report struct {
	recipient string
	content   string
}

// FormatReport returns an RFC 3464 report on the message sent with envelope. originalHeader may be empty.
func FormatReport(envelope Envelope, action, statusCode, originalHeader string) string {
	format := strings.ReplaceAll(reportFormat, "\n", "\r\n")
	return fmt.Sprintf(format, relayDomain, envelope.Sender, envelope.Recipient, action, statusCode, originalHeader)
}

// newReport fails an address that starts with "bounce", and relays any other.
func newReport(envelope Envelope, originalHeader string) report {
	action, statusCode := "relayed", "2.0.0"
	if strings.HasPrefix(envelope.Recipient, "bounce") {
		action, statusCode = "failed", "5.1.1"
	}
	return report{recipient: envelope.Sender, content: FormatReport(envelope, action, statusCode, originalHeader)}
}

// SendReports posts the waiting reports of a relay without Config.ReportURL to reportURL, oldest first.
func (r *Relay) SendReports(ctx context.Context, reportURL string) error {
	r.mutex.Lock()
	reports := r.pendingReports
	r.pendingReports = nil
	r.mutex.Unlock()
	for _, pending := range reports {
		if err := r.postReport(ctx, reportURL, pending); err != nil {
			return err
		}
	}
	return nil
}

func (r *Relay) queueReport(pending report) {
	if r.config.ReportURL == "" {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		r.pendingReports = append(r.pendingReports, pending)
		return
	}
	go func() {
		select {
		case <-time.After(r.config.ReportDelay):
			if err := r.postReport(r.stopped, r.config.ReportURL, pending); err != nil && r.stopped.Err() == nil {
				slog.Error("post delivery report", "error", err)
			}
		case <-r.stopped.Done():
		}
	}()
}

// postReport retries while the API is down, as a real mail server does.
func (r *Relay) postReport(ctx context.Context, reportURL string, pending report) error {
	request, err := retryablehttp.NewRequestWithContext(ctx, http.MethodPost, reportURL, []byte(pending.content))
	if err != nil {
		return err
	}
	request.Close = true
	request.Header.Set("Authorization", "Bearer "+r.config.ReportSecret)
	request.Header.Set("Content-Type", "message/rfc822")
	request.Header.Set("X-Envelope-Recipient", pending.recipient)
	client := retryablehttp.NewClient()
	client.Logger = nil
	response, err := client.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusNoContent {
		return fmt.Errorf("POST %s returned status %d: expected 204", reportURL, response.StatusCode)
	}
	return nil
}
