package mail

import (
	"errors"
	"fmt"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

// classifySendError keeps only the codes of an SMTP reply, whose text can quote the recipient.
func classifySendError(err error) error {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	cause := fmt.Errorf("%s: SMTP reply %d %s", sendError.Reason, sendError.ErrorCode(), sendError.EnhancedStatusCode())
	if isRejection(sendError) {
		return fmt.Errorf("%w: %w", ErrRejected, cause)
	}
	return cause
}

func isRejection(err *gomail.SendError) bool {
	const authenticationRequired = 530
	if err.ErrorCode() < 500 || err.ErrorCode() == authenticationRequired {
		return false
	}
	switch err.Reason {
	case gomail.ErrSMTPRcptTo:
		// Class 5.7 is the relay refusing this client ("relay access denied"), which the operator can correct.
		return !strings.HasPrefix(err.EnhancedStatusCode(), "5.7.")
	case gomail.ErrSMTPData, gomail.ErrSMTPDataClose:
		return true
	default:
		return false
	}
}
