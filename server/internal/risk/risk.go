// Package risk rates the flood, clay and pollution risks of a parcel.
// Only clay has an official scale: the other two levels are Lopin's reading of the public records.
package risk

type Level string

const (
	// None means that nothing is recorded, not that there is no risk.
	None    Level = "none"
	Low     Level = "low"
	Medium  Level = "medium"
	High    Level = "high"
	Unknown Level = "unknown"
)

// Scope says whether a level concerns the parcel itself or its whole commune.
type Scope string

const (
	ParcelScope  Scope = "parcel"
	CommuneScope Scope = "commune"
)

// Basis is what a level rests on. The values are those of the API.
type Basis string

type Risk struct {
	Level Level `json:"level"`
	Scope Scope `json:"scope"`
	Basis Basis `json:"basis"`
}

// Set is cached as JSON.
type Set struct {
	Flood     Risk `json:"flood"`
	Clay      Risk `json:"clay"`
	Pollution Risk `json:"pollution"`
	// isPartial means that a call failed, even one that a high or medium level does not need.
	isPartial bool
}

var (
	providerFailure = Risk{Unknown, ParcelScope, "provider_failure"}
	nothingRecorded = Risk{None, ParcelScope, "nothing_recorded"}
)
