// Package zoning reports the planning zones of a parcel and whether they are open to building.
package zoning

// Document is the kind of planning rules that apply to a parcel.
type Document string

const (
	LocalPlan     Document = "local_plan"
	CommunalMap   Document = "communal_map"
	NationalRules Document = "national_rules"
	// NoDocument means that no plan is online, not that none exists.
	NoDocument Document = "none"
)

// Buildability describes a zone in principle. It is not a right to build.
type Buildability string

const (
	Buildable    Buildability = "buildable"
	Conditional  Buildability = "conditional"
	NotBuildable Buildability = "not_buildable"
	Mixed        Buildability = "mixed"
	Unknown      Buildability = "unknown"
)

type Category string

// Zoning is cached as JSON.
type Zoning struct {
	Document Document `json:"document"`
	// Zones has the largest share first. It is empty for NationalRules and NoDocument.
	Zones []Zone `json:"zones"`
	// IsPointOnly means that the provider refused the outline, so Zones are those of one interior point.
	IsPointOnly bool `json:"isPointOnly"`
}

type Zone struct {
	Code  string `json:"code"`
	Label string `json:"label"`
	// Type is the national class in upper case, such as "AUC" or "01".
	Type string `json:"type"`
	// SharePercent is 0 when the zoning IsPointOnly.
	SharePercent  int    `json:"sharePercent"`
	RegulationURL string `json:"regulationUrl"`
}

// Classify reads the national class. A zone's code is free text and says nothing reliable.
func (z Zone) Classify() (Category, Buildability) {
	switch z.Type {
	case "U":
		return "urban", Buildable
	case "AUC", "AU":
		return "future_urban", Conditional
	case "AUS":
		return "future_urban_blocked", NotBuildable
	case "A":
		return "agricultural", NotBuildable
	case "N":
		return "natural", NotBuildable
	case "AH", "NH", "ND":
		return "limited", Conditional
	case "01":
		return "open_sector", Buildable
	case "02":
		return "business_sector", Conditional
	case "03":
		return "closed_sector", NotBuildable
	default:
		return "other", Unknown
	}
}

// GetBuildability returns the buildability that all zones share, or Mixed.
func (z Zoning) GetBuildability() Buildability {
	shared := Unknown
	for index, zone := range z.Zones {
		_, buildability := zone.Classify()
		if index > 0 && buildability != shared {
			return Mixed
		}
		shared = buildability
	}
	return shared
}
