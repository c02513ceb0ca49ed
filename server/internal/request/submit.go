package request

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lopin/internal/account"
	"lopin/internal/apperror"
	"lopin/internal/cerfa"
	"lopin/internal/credit"
	"lopin/internal/mail"
)

var (
	ErrDuplicate           = apperror.New(apperror.Conflict, "duplicate_request")
	ErrIdempotencyConflict = apperror.New(apperror.Conflict, "idempotency_conflict")
)

// Submit spends a credit, stores the filled form and queues the email, in one transaction.
// Repeating a call returns the stored request, whatever the state of the providers, the limits and the credits.
func (s *Service) Submit(ctx context.Context, userID uuid.UUID, input Input) (Request, error) {
	input = input.normalize()
	inputHash, err := input.computeHash()
	if err != nil {
		return Request{}, err
	}
	db := s.DB.WithContext(ctx)
	if stored, err := loadReplay(db, userID, input.ID, inputHash); !errors.Is(err, apperror.ErrNotFound) {
		return stored, err
	}

	request, form, err := s.prepareRequest(ctx, userID, input, submitAddressTimeout)
	if err != nil {
		return Request{}, err
	}
	request.InputHash = inputHash
	pdf, err := s.Forms.Fill(ctx, form)
	if err != nil {
		return Request{}, err
	}

	err = db.Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		// A concurrent call with this ID may have committed since the first check.
		if stored, err := loadReplay(tx, userID, input.ID, inputHash); !errors.Is(err, apperror.ErrNotFound) {
			request = stored
			return err
		}
		now := s.Clock.Now()
		if request.CreditSource, err = chargeUser(tx, user, input, now); err != nil {
			return err
		}
		return s.createRequest(ctx, tx, &request, pdf, now)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		// The ID is that of another user's request.
		return Request{}, apperror.ErrNotFound
	}
	return request, err
}

// loadReplay returns the user's request with this ID and input, or apperror.ErrNotFound when the user has no such ID.
func loadReplay(db *gorm.DB, userID, id uuid.UUID, inputHash []byte) (Request, error) {
	stored, err := loadRequest(db, userID, id)
	if err == nil && !bytes.Equal(stored.InputHash, inputHash) {
		return Request{}, ErrIdempotencyConflict
	}
	return stored, err
}

// chargeUser checks that the user may file the request, and spends a credit on it.
func chargeUser(tx *gorm.DB, user account.User, input Input, now time.Time) (credit.Source, error) {
	if err := checkLimits(tx, user, now); err != nil {
		return "", err
	}
	if !input.ConfirmDuplicate {
		submittedAt, err := loadRecentSubmission(tx, user.ID, input.ParcelID, now)
		if err != nil {
			return "", err
		}
		if submittedAt != nil {
			return "", ErrDuplicate
		}
	}
	if err := credit.GrantMonthly(tx, user, now); err != nil {
		return "", err
	}
	return credit.Spend(tx, user.ID, input.ID, now)
}

func (s *Service) createRequest(ctx context.Context, tx *gorm.DB, request *Request, pdf []byte, now time.Time) error {
	status := StatusReadyToPost
	if request.hasOfficeEmail() {
		status = StatusSubmitted
		request.ReportToken = new(mail.NewReportToken())
		if err := s.Queue.Enqueue(ctx, tx, mailArgs{UserID: request.UserID, RequestID: request.ID}, nil); err != nil {
			return err
		}
	}
	formHash := sha256.Sum256(pdf)
	request.FormSHA256 = formHash[:]
	request.MandateVersion = cerfa.MandateVersion
	request.CreatedAt = now
	request.CountedAt = now
	request.setStatus(status, now)
	request.Events = []StatusEvent{{ToStatus: status, Source: SourceUser, OccurredAt: now}}

	if err := tx.Create(request).Error; err != nil {
		return fmt.Errorf("store request %s: %w", request.ID, err)
	}
	if err := tx.Create(&requestForm{RequestID: request.ID, PDF: pdf}).Error; err != nil {
		return fmt.Errorf("store form of request %s: %w", request.ID, err)
	}
	return nil
}
