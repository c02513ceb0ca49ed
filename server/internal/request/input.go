package request

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"lopin/internal/apperror"
	"lopin/internal/cerfa"
	"lopin/internal/parcel"
)

const (
	minReasonLength = 20
	maxReasonLength = 500
	minPointCount   = 10
	maxPointCount   = 2000
)

var (
	errCanvassing        = apperror.New(apperror.Conflict, "canvassing").WithField("reasonText")
	errReasonTooShort    = apperror.New(apperror.Invalid, "reason_too_short").WithField("reasonText").WithLimit(minReasonLength)
	errReasonTooLong     = apperror.New(apperror.Invalid, "reason_too_long").WithField("reasonText").WithLimit(maxReasonLength)
	errSignatureTooShort = apperror.New(apperror.Invalid, "signature_too_short").WithField("signature").WithLimit(minPointCount)
	errSignatureTooLong  = apperror.New(apperror.Invalid, "signature_too_long").WithField("signature").WithLimit(maxPointCount)
)

// Reason is one of the values of the OpenAPI schema of that name.
type Reason string

// Input is what the user submits. Its JSON encoding is hashed and stored, so a new field must be omitempty.
type Input struct {
	ID         uuid.UUID       `json:"id"`
	ParcelID   parcel.ID       `json:"parcelId"`
	Reason     Reason          `json:"reason"`
	ReasonText string          `json:"reasonText"`
	Signature  [][]cerfa.Point `json:"signature"`
	// OfficeID defaults to the nearest office of the commune.
	OfficeID         string `json:"officeId,omitempty"`
	LotNumbers       string `json:"lotNumbers,omitempty"`
	ConfirmDuplicate bool   `json:"-"`
}

// normalize gives the texts as the form prints them, so that the rules see no invisible character.
func (input Input) normalize() Input {
	input.ReasonText = strings.TrimSpace(cerfa.NormalizeText(input.ReasonText))
	input.LotNumbers = cerfa.NormalizeLine(input.LotNumbers)
	return input
}

func (input Input) validate() error {
	reasonLength := utf8.RuneCountInString(input.ReasonText)
	pointCount := 0
	for _, stroke := range input.Signature {
		pointCount += len(stroke)
	}
	switch {
	case isCanvassing(input.ReasonText):
		return errCanvassing
	case reasonLength < minReasonLength:
		return errReasonTooShort
	case reasonLength > maxReasonLength:
		return errReasonTooLong
	case pointCount < minPointCount:
		return errSignatureTooShort
	case pointCount > maxPointCount:
		return errSignatureTooLong
	}
	if err := cerfa.CheckText("reasonText", input.ReasonText); err != nil {
		return err
	}
	return cerfa.CheckText("lotNumbers", input.LotNumbers)
}

func (input Input) computeHash() ([]byte, error) {
	hash := sha256.New()
	if err := json.NewEncoder(hash).Encode(input); err != nil {
		return nil, fmt.Errorf("hash request input: %w", err)
	}
	return hash.Sum(nil), nil
}
