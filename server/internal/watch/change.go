package watch

import (
	"slices"
	"strings"
	"time"

	"lopin/internal/locale"
	"lopin/internal/parcel"
	"lopin/internal/push"
	"lopin/internal/sale"
)

type Kind string

const (
	KindNewSale      Kind = "new_sale"
	KindZoningChange Kind = "zoning_change"
)

// Change is the subject of an alert, and a stored format. One of its fields is set.
// It holds no price, because a notification can appear over a reply that names an owner.
type Change struct {
	Zoning      *ZoningChange `json:"zoning,omitempty"`
	ParcelSales *SaleChange   `json:"parcelSales,omitempty"`
	NearbySales *SaleChange   `json:"nearbySales,omitempty"`
}

// ZoningChange holds zone codes. From is empty when a plan is first published.
type ZoningChange struct {
	From []string `json:"from"`
	To   []string `json:"to"`
}

type SaleChange struct {
	Count int `json:"count"`
	// LatestDate is midnight UTC.
	LatestDate time.Time `json:"latestDate"`
}

// listSaleChanges returns at most two changes for a release, since a block of flats alone can have dozens of sales.
func listSaleChanges(added []sale.Sale) []Change {
	var onParcel, nearby SaleChange
	for _, addedSale := range added {
		group := &nearby
		if addedSale.IsOnParcel {
			group = &onParcel
		}
		group.Count++
		if addedSale.Date.After(group.LatestDate) {
			group.LatestDate = addedSale.Date
		}
	}
	var changes []Change
	if nearby.Count > 0 {
		changes = append(changes, Change{NearbySales: &nearby})
	}
	if onParcel.Count > 0 {
		changes = append(changes, Change{ParcelSales: &onParcel})
	}
	return changes
}

func (c Change) getKind() Kind {
	if c.Zoning != nil {
		return KindZoningChange
	}
	return KindNewSale
}

// Summarize describes the change without naming the parcel.
func (c Change) Summarize(language locale.Language) string {
	return language.Translate(c.buildMessage())
}

func (c Change) buildNotification(target parcel.Parcel) push.Notification {
	key, data := c.buildMessage()
	data["Parcel"] = target.CommuneName + " · " + target.ID.FormatReference()
	return push.Notification{
		TitleKey: "alert_title_" + string(c.getKind()),
		BodyKey:  key,
		Data:     data,
		URL:      "lopin://parcels/" + string(target.ID),
	}
}

func (c Change) buildMessage() (key string, data map[string]any) {
	switch {
	case c.ParcelSales != nil:
		return "alert_parcel_sales", map[string]any{"Count": c.ParcelSales.Count, "Dates": formatDates(c.ParcelSales.LatestDate)}
	case c.NearbySales != nil:
		return "alert_nearby_sales", map[string]any{"Count": c.NearbySales.Count}
	}
	data = map[string]any{"From": strings.Join(c.Zoning.From, " + "), "To": strings.Join(c.Zoning.To, " + ")}
	switch {
	case len(c.Zoning.From) == 0:
		return "alert_zoning_published", data
	case slices.Equal(c.Zoning.From, c.Zoning.To):
		return "alert_zoning_reclassified", data
	default:
		return "alert_zoning_replaced", data
	}
}
