package mail

import (
	"bytes"
	"io"
	"regexp"
	"strings"

	gomessage "github.com/emersion/go-message"
)

const (
	reportAddressPrefix = "dsn+"
	// maxReportBytes covers the status of any report, which precedes the returned message.
	maxReportBytes = 256 << 10
)

type Outcome string

const (
	// Delivered means that the recipient's server accepted the message. Failed can still follow.
	Delivered Outcome = "delivered"
	Delayed   Outcome = "delayed"
	Failed    Outcome = "failed"
)

// Report is all that is kept of a delivery report. The same report can arrive twice.
type Report struct {
	Token   string
	Outcome Outcome
	// StatusCode is an RFC 3463 code such as "5.1.1". A plain-text bounce may have none.
	StatusCode string
}

// outcomesByAction omits "deliverable", which is the result of an address probe.
var outcomesByAction = map[string]Outcome{
	"delivered": Delivered,
	"relayed":   Delivered,
	"expanded":  Delivered,
	"delayed":   Delayed,
	"failed":    Failed,
}

var (
	recipientPattern    = regexp.MustCompile(`^<?` + regexp.QuoteMeta(reportAddressPrefix) + `([a-z0-9]+)@`)
	mboxLinePattern     = regexp.MustCompile(`^From [^\n]*\n`)
	actionPattern       = regexp.MustCompile(`(?im)^Action:\s*([a-z]+)`)
	statusPattern       = regexp.MustCompile(`(?im)^Status:\s*([245]\.\d{1,3}\.\d{1,3})`)
	mailerDaemonPattern = regexp.MustCompile(`(?i)\b(mailer-daemon|postmaster)@`)
	textStatusPattern   = regexp.MustCompile(`[\s#]([45]\.\d{1,3}\.\d{1,3})[\s)]`)
)

// FormatReportAddress returns the envelope sender (VERP address) to which the reports for token are sent.
func FormatReportAddress(token, bounceDomain string) string {
	return reportAddressPrefix + token + "@" + bounceDomain
}

// ParseReport reads a message sent to recipient in the bounce domain.
// It returns false for anything but a delivery report, such as an automatic reply.
func ParseReport(recipient string, message io.Reader) (Report, bool) {
	token := findFirstGroup(recipientPattern, []byte(strings.ToLower(recipient)))
	content := mboxLinePattern.ReplaceAll(readAvailable(message), nil)
	entity, err := gomessage.Read(bytes.NewReader(content))
	if token == "" || (err != nil && !gomessage.IsUnknownCharset(err)) {
		return Report{}, false
	}

	var outcome Outcome
	var statusCode string
	if status := readStatusPart(entity); status != nil {
		// The action decides: a message that expires in the queue fails with a 4.x.x status.
		outcome = outcomesByAction[strings.ToLower(findFirstGroup(actionPattern, status))]
		statusCode = findFirstGroup(statusPattern, status)
	} else if isPlainTextBounce(entity.Header, content) {
		outcome, statusCode = Failed, findFirstGroup(textStatusPattern, content)
	}
	if outcome == "" {
		return Report{}, false
	}
	return Report{Token: token, Outcome: outcome, StatusCode: statusCode}, true
}

// readStatusPart returns the RFC 3464 status, or nil. It skips nested parts, which belong to a forwarded message.
func readStatusPart(entity *gomessage.Entity) []byte {
	parts := entity.MultipartReader()
	if parts == nil {
		return nil
	}
	for {
		part, err := parts.NextPart()
		if err != nil && !gomessage.IsUnknownCharset(err) {
			return nil
		}
		mediaType, _, _ := part.Header.ContentType()
		if mediaType == "message/delivery-status" || mediaType == "message/global-delivery-status" {
			return readAvailable(part.Body)
		}
	}
}

// isPlainTextBounce recognizes Exim and qmail. Auto-Submitted and a null sender also mark automatic replies.
func isPlainTextBounce(header gomessage.Header, content []byte) bool {
	return mailerDaemonPattern.MatchString(header.Get("From")) &&
		(header.Has("X-Failed-Recipients") || bytes.Contains(content, []byte("This is a permanent error")))
}

// readAvailable ignores read errors, because a truncated report still holds its status.
func readAvailable(reader io.Reader) []byte {
	content, _ := io.ReadAll(io.LimitReader(reader, maxReportBytes))
	return content
}

func findFirstGroup(pattern *regexp.Regexp, text []byte) string {
	if match := pattern.FindSubmatch(text); match != nil {
		return string(match[1])
	}
	return ""
}
