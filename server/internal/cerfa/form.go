// Package cerfa writes the PDFs of a request: the official form 11565*04 with its annex, and the follow-up letter.
package cerfa

import (
	"time"

	"lopin/internal/parcel"
)

// MandateVersion identifies the wording of the mandate. Change it with that wording, here and in the app.
const MandateVersion = "1"

// Point is a position on the signature pad, from 0 to 1, with the origin at the top left.
type Point struct {
	X float64 `json:"x"`
	Y float64 `json:"y"`
}

// Form holds the values of the official form and of its annex.
type Form struct {
	FullName, Address, Postcode, City, Email string

	Parcel parcel.Parcel
	// NearestAddress is optional, and may be a neighbour's.
	NearestAddress string
	LotNumbers     string
	ReasonLabel    string
	ReasonText     string
	Signature      [][]Point
	SignedAt       time.Time
	IsEmailReply   bool
	IsPreview      bool
}

// FollowUp holds the values of the letter sent to an office that did not answer.
type FollowUp struct {
	FullName, Address, Postcode, City, Email string

	// OfficeName and OfficeAddress are empty when the commune has no listed office.
	OfficeName string
	// OfficeAddress has one line of the envelope per line.
	OfficeAddress string
	Parcel        parcel.Parcel
	LotNumbers    string
	// RequestedAt is when the request was emailed or posted.
	RequestedAt time.Time
	IsEmailed   bool
	WrittenAt   time.Time
}
